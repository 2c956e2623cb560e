// date-holidays would stay resident at 23 MB, so it runs in a child process.
import type { RuleSet } from '@timesheet/core/labour/rule-set';
import type { Terms } from '@timesheet/core/labour/work';
import type { Language } from '@timesheet/core/languages';
import { getOrAdd, unique } from '@timesheet/core/lists';
import { widen, type LocalDate } from '@timesheet/core/time/dates';
import { earliest, latest, type Span } from '@timesheet/core/time/instants';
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
/** Both are keyed by `getDecadeKey`. */
const holidayDates = new Map<string, Set<LocalDate>>();
const pendingLoads = new Map<string, Promise<Holiday[]>>();

export async function listHolidays(scripts: ScriptRunner, query: HolidayQuery): Promise<Holiday[]> {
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

const getDecade = (date: LocalDate): number => Number(date.slice(0, 3)) * 10;
const getDecadeKey = (region: string, decade: number): string => `${region} ${decade}`;

async function loadDecade(scripts: ScriptRunner, region: string, decade: number): Promise<void> {
  const key = getDecadeKey(region, decade);
  if (holidayDates.has(key)) return;
  const years = Array.from({ length: 10 }, (_, index) => decade + index);
  const holidays = await getOrAdd(pendingLoads, key, () =>
    listHolidays(scripts, { region, years }).finally(() => pendingLoads.delete(key)),
  );
  holidayDates.set(key, new Set(holidays.map(({ date }) => date)));
}

/** The rules engine is synchronous, so await this before counting the pay of `work` under `terms`. */
export async function loadHolidays(
  scripts: ScriptRunner,
  terms: readonly Pick<Terms, 'rules'>[],
  work: readonly Span[],
): Promise<void> {
  if (work.length === 0) return;
  const from = work
    .map(({ start }) => start)
    .reduce(earliest)
    .slice(0, 10);
  const to = work
    .map(({ end }) => end)
    .reduce(latest)
    .slice(0, 10);
  // A site's date is within a day of the UTC date.
  const range = widen({ from, to }, 1);
  for (const region of unique(terms.flatMap(({ rules }) => rules.holidayRegion ?? []))) {
    for (let decade = getDecade(range.from); decade <= getDecade(range.to); decade += 10) {
      await loadDecade(scripts, region, decade);
    }
  }
}

function isPublicHoliday(region: string, date: LocalDate): boolean {
  const dates = holidayDates.get(getDecadeKey(region, getDecade(date)));
  if (!dates) throw new Error(`loadHolidays was not called for region ${region} and date ${date}`);
  return dates.has(date);
}

export function createHolidayPredicate({
  holidayRegion,
  addedHolidays,
  removedHolidays,
}: RuleSet): (date: LocalDate) => boolean {
  const cache = new Map<LocalDate, boolean>();
  for (const date of removedHolidays) cache.set(date, false);
  for (const date of addedHolidays) cache.set(date, true);
  return (date) =>
    getOrAdd(cache, date, () => holidayRegion !== null && isPublicHoliday(holidayRegion, date));
}
