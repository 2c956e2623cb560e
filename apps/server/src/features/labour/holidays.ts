import { createRequire } from 'node:module';
import { getOrAdd } from '@timesheet/core/lists';
import type { RuleSet } from '@timesheet/core/labour/rule-set';
import type { Language } from '@timesheet/core/languages';
import type { LocalDate } from '@timesheet/core/time/dates';
import type Holidays from 'date-holidays';

/** Loaded on first use: its data takes 25 MB. */
function calendarOf(region?: string): Holidays {
  const Calendar = createRequire(import.meta.url)('date-holidays') as typeof Holidays;
  const [country, state] = region?.split('-') ?? [];
  return country ? new Calendar({ country, state }, { types: ['public'] }) : new Calendar();
}

export function publicHolidays(
  region: string,
  year: number,
  language?: Language,
): { date: LocalDate; name: string }[] {
  const holidays = calendarOf(region).getHolidays(year, language);
  const names = new Map(holidays.map(({ date, name }) => [date.slice(0, 10), name]));
  return [...names].map(([date, name]) => ({ date, name }));
}

/** Every country, each followed by its parts. */
export function holidayRegions(language: Language): { code: string; name: string }[] {
  const world = calendarOf();
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return Object.keys(world.getCountries())
    .map((code) => ({ code, name: names.of(code) ?? code }))
    .sort((a, b) => a.name.localeCompare(b.name, language))
    .flatMap((country) => [
      country,
      ...Object.entries({ ...world.getStates(country.code, language) }).map(([code, name]) => ({
        code: `${country.code}-${code}`,
        name: `${country.name} · ${name}`,
      })),
    ]);
}

const datesByRegionAndYear = new Map<string, Set<LocalDate>>();

function isPublicHoliday(region: string, date: LocalDate): boolean {
  const year = Number(date.slice(0, 4));
  const list = (): Set<LocalDate> => new Set(publicHolidays(region, year).map((day) => day.date));
  return getOrAdd(datesByRegionAndYear, `${region} ${year}`, list).has(date);
}

export function holidayTest({
  holidayRegion,
  addedHolidays,
  removedHolidays,
}: RuleSet): (date: LocalDate) => boolean {
  const answers = new Map<LocalDate, boolean>();
  for (const date of removedHolidays) answers.set(date, false);
  for (const date of addedHolidays) answers.set(date, true);
  return (date) =>
    getOrAdd(answers, date, () => holidayRegion !== null && isPublicHoliday(holidayRegion, date));
}
