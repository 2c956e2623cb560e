import type { ActorRole } from '../roles';
import { covers, datesIn, weekdayOf, type DateRange, type LocalDate } from '../time/dates';

interface CountedAbsence extends DateRange {
  weekdays: number[];
  dailyMin: number;
}

/** As with hours, only an admin decides on their own. */
export function mayDecideLeave(actor: { id: string; role: ActorRole }, userId: string): boolean {
  return actor.role === 'admin' || (actor.role === 'manager' && actor.id !== userId);
}

/** The dates of a range on which the absence counts its hours. */
export function countedDates(absence: CountedAbsence, within: DateRange = absence): LocalDate[] {
  return datesIn(within).filter(
    (date) => covers(absence, date) && absence.weekdays.includes(weekdayOf(date)),
  );
}

export function absenceMinutes(absence: CountedAbsence, within?: DateRange): number {
  return countedDates(absence, within).length * absence.dailyMin;
}
