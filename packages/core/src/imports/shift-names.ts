import { ANSWERS } from '../api/imports';
import type { Person } from '../api/people';
import type { Site } from '../api/sites';
import { byId, getOrAdd, groupBy } from '../lists';
import { indexStaff, nameReader, personNameOf, soleMatch, toOptions } from './directory';
import { identify } from './match-people';
import { cellOf, type Reading, type Row } from './reading';
import type { Slot } from './slots';
import { nameKey, titleKey, wordsOf } from './text';
import { readRotaWord } from './words';

/** Gives a row's person: null for an open shift, undefined for a row that is left out or in doubt. */
export function personReader(
  reading: Reading,
  people: Person[],
): (row: Row) => string | null | undefined {
  const staff = indexStaff(people);
  const ids = byId(people);
  const byWord = groupBy(
    people.flatMap((person) => wordsOf(person.name).map((word) => ({ word, person }))),
    ({ word }) => word,
  );

  /** Those whom "Éloïse" or "E. Lecœur" could mean. */
  const resembling = (name: string): Person[] => {
    const words = wordsOf(name).sort((a, b) => b.length - a.length);
    return (byWord.get(words[0] ?? '') ?? [])
      .map(({ person }) => person)
      .filter(
        (person) =>
          person.active &&
          words.every((word) => wordsOf(person.name).some((own) => own.startsWith(word))),
      );
  };

  const find = (row: Row): string | null | undefined => {
    const known = identify(row, staff, reading);
    if (known !== undefined) return known?.id;
    const text = personNameOf(row) || row.email?.text || row.payrollNumber?.text || '';
    const namesakes = staff.named(text);
    const sole = soleMatch(namesakes);
    const hasAnotherNumber = sole?.payrollNumber && row.payrollNumber?.text;
    if (sole && !hasAnotherNumber) return sole.id;
    if (readRotaWord(text) === 'openShift') return null;

    const options = toOptions(namesakes.length > 0 ? namesakes : resembling(text));
    const answer = reading.ask(
      { ...cellOf({ ...row, times: undefined }, 'name'), text },
      {
        kind: 'person',
        subject: [nameKey(text), row.payrollNumber?.text].filter(Boolean).join(' '),
        options,
        suggestion: options.length === 1 ? options[0]?.value : undefined,
        accepts: (given) => ids.has(given) || given === ANSWERS.none || given === ANSWERS.skip,
      },
    );
    return answer === ANSWERS.none ? null : ids.get(answer ?? '')?.id;
  };

  // A rota names the same few people thousands of times.
  const found = new Map<string, { userId: string | null | undefined }>();
  return (row) => {
    const cells = [
      row.name,
      row.firstName,
      row.lastName,
      row.email,
      row.payrollNumber,
      row.signInName,
    ];
    return getOrAdd(found, cells.map((cell) => cell?.text).join('\t'), () => ({
      userId: find(row),
    })).userId;
  };
}

/** Gives a shift's site. With none in its row it asks, and suggests one that the title names. */
export function siteReader(reading: Reading, sites: Site[]): (slot: Slot) => Site | undefined {
  const readNamed = nameReader(reading, 'site', sites, { optional: false });
  const ids = byId(sites);
  const active = sites.filter((site) => site.active).sort((a, b) => b.name.length - a.name.length);
  const suggestions = new Map<string, string>();
  const suggest = (title: string): string => {
    const words = ` ${titleKey(title)} `;
    return (
      (active.find(({ name }) => words.includes(` ${titleKey(name)} `)) ?? soleMatch(active))?.id ??
      ''
    );
  };

  return ({ row, title }) => {
    if (row.siteId?.text) return readNamed(row.siteId);
    const suggestion = getOrAdd(suggestions, title, () => suggest(title));
    const [firstSuggestion] = suggestions.values();
    const answer = reading.ask(
      { row: row.number, column: row.siteId?.column ?? '', text: '' },
      {
        kind: 'site',
        // A table further down that is headed by another site gets a question of its own.
        subject: suggestion === firstSuggestion ? undefined : ids.get(suggestion)?.name,
        options: toOptions(active.filter(({ id }) => id === suggestion)),
        suggestion: suggestion || undefined,
        accepts: (given) => ids.has(given),
      },
    );
    return ids.get(answer ?? '');
  };
}
