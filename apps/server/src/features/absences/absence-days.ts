import type { Absence, AbsenceKind } from '@timesheet/core/api/absences';
import { countedDates } from '@timesheet/core/shifts/absences';
import type { DateRange, LocalDate } from '@timesheet/core/time/dates';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';

type StandingAbsence = Pick<
  Absence,
  'id' | 'userId' | 'kind' | 'from' | 'to' | 'weekdays' | 'dailyMin' | 'status'
>;

/** Requested and approved absences that touch these dates. Unscoped. */
export function readAbsencesOn(
  db: Db,
  range: DateRange,
  userIds?: readonly string[],
): Promise<StandingAbsence[]> {
  const absences = db
    .selectFrom('absences')
    .select([
      'id',
      'userId',
      'kind',
      'fromDate as from',
      'toDate as to',
      'weekdays',
      'dailyMin',
      'status',
    ])
    .where('status', 'in', ['requested', 'approved'])
    .where('toDate', '>=', range.from)
    .where('fromDate', '<=', range.to)
    .orderBy('fromDate');
  return (userIds ? absences.where(isAnyOf('userId', userIds)) : absences).execute();
}

interface AbsenceDay {
  userId: string;
  date: LocalDate;
  kind: AbsenceKind;
  minutes: number;
}

/** The hours of approved absences, day by day. Unscoped. */
export async function readAbsenceDays(
  db: Db,
  range: DateRange,
  userIds?: readonly string[],
): Promise<AbsenceDay[]> {
  return (await readAbsencesOn(db, range, userIds)).flatMap(
    ({ userId, kind, status, ...absence }) =>
      status === 'approved'
        ? countedDates(absence, range).map((date) => ({
            userId,
            date,
            kind,
            minutes: absence.dailyMin,
          }))
        : [],
  );
}
