import { addDays, monthOf, weekOf, type DateRange, type LocalDate } from '../time/dates';

export const FREQUENCIES = ['weekly', 'two-weekly', 'twice-monthly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface PeriodDates {
  start: LocalDate;
  end: LocalDate;
}

export function datesOf({ start, end }: PeriodDates): DateRange {
  return { from: start, to: end };
}

const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));
const fifteenth = (date: LocalDate): LocalDate => `${date.slice(0, 8)}15`;

function periodEnd(start: LocalDate, frequency: Frequency): LocalDate {
  const monthEnd = monthOf(start).to;
  switch (frequency) {
    case 'weekly':
      return addDays(start, 6);
    case 'two-weekly':
      return addDays(start, 13);
    case 'twice-monthly':
      return start <= fifteenth(start) ? fifteenth(start) : monthEnd;
    case 'monthly': {
      // A month may run from the 21st to the 20th.
      const end = addDays(monthEnd, dayOfMonth(start) - 1);
      const nextMonthEnd = monthOf(addDays(monthEnd, 1)).to;
      return end < nextMonthEnd ? end : nextMonthEnd;
    }
  }
}

/** The rhythm that the latest periods keep, newest first. A company's first period is a month. */
export function frequencyOf(latest: readonly PeriodDates[]): Frequency {
  const fitting = (count: number): Frequency | undefined =>
    FREQUENCIES.find((frequency) =>
      latest.slice(0, count).every(({ start, end }) => periodEnd(start, frequency) === end),
    );
  // Two periods tell the second half of a leap February from a fortnight.
  return latest.length === 0 ? 'monthly' : (fitting(2) ?? fitting(1) ?? 'monthly');
}

function startAround(today: LocalDate, frequency: Frequency, weekStartsOn: number): LocalDate {
  if (frequency === 'weekly' || frequency === 'two-weekly') return weekOf(today, weekStartsOn).from;
  const inSecondHalf = frequency === 'twice-monthly' && today > fifteenth(today);
  return inSecondHalf ? addDays(fifteenth(today), 1) : monthOf(today).from;
}

/** The period that follows the last one, or else the one that holds today. */
export function proposePeriod(
  last: PeriodDates | undefined,
  frequency: Frequency,
  { today, weekStartsOn }: { today: LocalDate; weekStartsOn: number },
): PeriodDates {
  const start = last ? addDays(last.end, 1) : startAround(today, frequency, weekStartsOn);
  return { start, end: periodEnd(start, frequency) };
}
