import { datesIn, weekdayOf, weekOf } from '@timesheet/core/time/dates';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';

export const WORKING_WEEK = [1, 2, 3, 4, 5];

/** The weekdays in the company's order, with their names. Monday is 1. */
export function useWeekdays(): { weekday: number; short: string; long: string }[] {
  const format = useFormat();
  return datesIn(weekOf(useToday(), useSession().company.weekStartsOn)).map((date) => ({
    weekday: weekdayOf(date),
    short: format.date(date, 'weekday'),
    long: format.date(date, 'weekdayLong'),
  }));
}
