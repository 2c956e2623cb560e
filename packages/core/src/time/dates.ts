/** A calendar date, `YYYY-MM-DD`. Dates compare as strings. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const DAY_MS = 86_400_000;

// Calendar arithmetic runs on UTC midnights, where every day lasts 24 hours.
const dateAt = (epochMs: number): LocalDate => new Date(epochMs).toISOString().slice(0, 10);

export function isLocalDate(input: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(input)) return false;
  const epochMs = Date.parse(input);
  return !isNaN(epochMs) && dateAt(epochMs) === input;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateAt(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}

export function covers({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}

/** From the earliest of these dates to the latest; null for none. */
export function spanning(dates: readonly LocalDate[]): DateRange | null {
  const [from, ...later] = [...new Set(dates)].sort();
  return from === undefined ? null : { from, to: later.at(-1) ?? from };
}

/** The range with this many more days at each end. */
export function widen({ from, to }: DateRange, days: number): DateRange {
  return { from: addDays(from, -days), to: addDays(to, days) };
}

/** Monday is 1, Sunday 7. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function weekOf(date: LocalDate, weekStartsOn: number): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date: LocalDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

/** An ISO week belongs to the year of its Thursday. */
export function isoWeekOf(date: LocalDate): { year: number; week: number } {
  const thursday = addDays(date, 4 - weekdayOf(date));
  const year = thursday.slice(0, 4);
  return { year: Number(year), week: Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1 };
}
