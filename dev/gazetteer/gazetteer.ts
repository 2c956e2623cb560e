import type { Geocoder } from '@timesheet/server/ports/geocoder';
import { loadPlaces, toWords } from './places';

const MAX_WORDS_IN_NAME = 5;

// Streets are often named after towns, so among equals the name that comes last wins.
const BEST_MATCH = `
  WITH phrases AS (
    SELECT value ->> 'text' AS text, value ->> 'end' AS ending FROM json_each(?))
  SELECT lat, lng FROM phrases JOIN places ON name = text
  ORDER BY (SELECT count(*) FROM json_each(context) WHERE value IN (SELECT text FROM phrases)) DESC,
    population > 0 DESC, ending DESC, length(name) DESC, population DESC
  LIMIT 1`;

function phrasesOf(words: string[]): { text: string; end: number }[] {
  return words.flatMap((_word, last) =>
    Array.from({ length: Math.min(last + 1, MAX_WORDS_IN_NAME) }, (_phrase, before) => ({
      text: words.slice(last - before, last + 1).join(' '),
      end: last,
    })),
  );
}

/** Finds the town or postcode that an address names, with no network. */
export function createGazetteer(): Geocoder {
  let places: ReturnType<typeof loadPlaces> | undefined;
  return {
    async geocode(address) {
      places ??= loadPlaces();
      const match = (await places).get(BEST_MATCH, JSON.stringify(phrasesOf(toWords(address))));
      return match && { lat: Number(match.lat), lng: Number(match.lng), approximate: true };
    },
  };
}
