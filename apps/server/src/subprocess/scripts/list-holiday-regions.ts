import { json } from 'node:stream/consumers';
import Holidays from 'date-holidays';

const { language } = (await json(process.stdin)) as { language: string };
const calendar = new Holidays();
const countryNames = new Intl.DisplayNames(language, { type: 'region' });
const regions = Object.keys(calendar.getCountries())
  .map((code) => ({ code, name: countryNames.of(code) ?? code }))
  .sort((a, b) => a.name.localeCompare(b.name, language))
  .flatMap((country) => [
    country,
    ...Object.entries({ ...calendar.getStates(country.code, language) }).map(([code, name]) => ({
      code: `${country.code}-${code}`,
      name: `${country.name} · ${name}`,
    })),
  ]);
process.stdout.write(JSON.stringify(regions));
