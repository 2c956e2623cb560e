// date-holidays would stay resident at 23 MB, so it runs in a child process.
import type { RuleSet } from '@timesheet/core/labour/rule-set';
import type { Language } from '@timesheet/core/languages';
import { getOrAdd } from '@timesheet/core/lists';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { ScriptRunner } from '../../subprocess/script-runner';

/** The input of `scripts/list-holidays.ts`. */
export interface HolidayQuery {
  region: string;
  years: number[];
  language?: Language;
}

interface Holiday {
  date: LocalDate;
  name: string;
}

interface Region {
  code: string;
  name: string;
}

const regionsByLanguage = new Map<Language, Region[]>();
const datesByRegionAndDecade = new Map<string, Set<LocalDate>>();

export async function listPublicHolidays(
  scripts: ScriptRunner,
  region: string,
  year: number,
  language: Language,
): Promise<Holiday[]> {
  const query: HolidayQuery = { region, years: [year], language };
  const output = await scripts.run('list-holidays', JSON.stringify(query));
  return JSON.parse(output.toString()) as Holiday[];
}

/** Every country, each followed by its subdivisions. */
export async function listHolidayRegions(
  scripts: ScriptRunner,
  language: Language,
): Promise<Region[]> {
  let regions = regionsByLanguage.get(language);
  if (!regions) {
    const output = await scripts.run('list-holiday-regions', JSON.stringify({ language }));
    regions = JSON.parse(output.toString()) as Region[];
    regionsByLanguage.set(language, regions);
  }
  return regions;
}

/** Synchronous, as the rules engine is. Loading a decade at once makes that one call a region. */
function isPublicHoliday(scripts: ScriptRunner, region: string, date: LocalDate): boolean {
  const firstYear = Number(date.slice(0, 3)) * 10;
  const dates = getOrAdd(datesByRegionAndDecade, `${region} ${firstYear}`, () => {
    const years = Array.from({ length: 10 }, (_, index) => firstYear + index);
    const query: HolidayQuery = { region, years };
    const output = scripts.runSync('list-holidays', JSON.stringify(query));
    return new Set((JSON.parse(output.toString()) as Holiday[]).map((holiday) => holiday.date));
  });
  return dates.has(date);
}

export function createHolidayPredicate(
  scripts: ScriptRunner,
  { holidayRegion, addedHolidays, removedHolidays }: RuleSet,
): (date: LocalDate) => boolean {
  const cache = new Map<LocalDate, boolean>();
  for (const date of removedHolidays) cache.set(date, false);
  for (const date of addedHolidays) cache.set(date, true);
  return (date) =>
    getOrAdd(
      cache,
      date,
      () => holidayRegion !== null && isPublicHoliday(scripts, holidayRegion, date),
    );
}
