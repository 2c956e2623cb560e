import type { Entry } from '@timesheet/core/api/entries';
import type { DatedMinutes } from '@timesheet/core/labour/check-weeks';
import { checkWorkingTime } from '@timesheet/core/labour/check-working-time';
import type { LabourWarning } from '@timesheet/core/labour/warning';
import type { Terms } from '@timesheet/core/labour/work';
import { groupBy, unique } from '@timesheet/core/lists';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { addDays, covers, spanning, weekOf, type DateRange } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import {
  isCounted,
  readAbsenceHours,
  sharingWeeks,
  WORKER_COLUMNS,
  workReader,
  type PersonWork,
} from './read-work';
import type { Books } from './rulebook';

/**
 * Each person's weekly totals before a date, as far back as their longest average reaches. Leave
 * and sickness count at their length, so that they do not lower an average.
 */
export async function readEarlierWeeks(
  { db, company }: Books,
  userIds: readonly string[],
  before: string,
  terms: readonly Terms[],
): Promise<(userId: string) => DatedMinutes[]> {
  const weeks = Math.max(
    0,
    ...unique(terms.map(({ rules }) => (rules.maxAverageWeeklyMin ? rules.averageWeeks : 0))),
  );
  if (weeks === 0) return () => [];
  const range = {
    from: addDays(weekOf(before, company.weekStartsOn).from, -7 * weeks),
    to: addDays(before, -1),
  };
  const worked = await db
    .selectFrom('timeEntries')
    .select([
      'userId',
      sql<string>`work_date - (work_date - ${range.from}::date) % 7`.as('date'),
      sql<number>`sum(worked_min)`.as('minutes'),
    ])
    .where(isAnyOf('userId', userIds))
    .where('workDate', '>=', range.from)
    .where('workDate', '<=', range.to)
    .where('status', 'in', ['submitted', 'validated'])
    .groupBy(['userId', 'date'])
    .execute();
  const workedByPerson = groupBy(worked, ({ userId }) => userId);
  const absences = await readAbsenceHours(db, range, userIds);
  return (userId) => [
    ...(workedByPerson.get(userId) ?? []),
    ...neutralAbsences(absences.get(userId) ?? []),
  ];
}

function neutralAbsences(absences: PersonWork['absences']): DatedMinutes[] {
  return absences.filter(({ category }) => category === 'paidLeave' || category === 'sickLeave');
}

/** The warnings on entries within `range`, and on weeks that start in it. `works` was read for that range. */
export async function readWarnings(
  ctx: Books,
  works: readonly PersonWork[],
  range: DateRange,
): Promise<LabourWarning[]> {
  const earlierWeeksOf = await readEarlierWeeks(
    ctx,
    works.map(({ person }) => person.id),
    sharingWeeks(range, ctx.company.weekStartsOn).from,
    works.flatMap(({ termsOn }) => [termsOn(range.from), termsOn(range.to)]),
  );

  return works.flatMap(({ person, entries, absences, termsOn }) => {
    const counted = entries.filter(isCounted);
    const forAverages = [...earlierWeeksOf(person.id), ...neutralAbsences(absences)];
    return [...groupBy(counted, ({ workDate }) => termsOn(workDate))].flatMap(
      ([terms, governed]) => {
        const dates = new Map(governed.map(({ id, workDate }) => [id, workDate]));
        return checkWorkingTime(counted, terms, forAverages).filter(({ workId, date }) => {
          const workDate = dates.get(workId);
          return workDate !== undefined && (covers(range, workDate) || covers(range, date));
        });
      },
    );
  });
}

/** Adds its warnings to each entry of a page. Clients get none: they would tell of other placements. */
export async function withWarnings(ctx: Context, entries: Entry[]): Promise<Entry[]> {
  const range = spanning(entries.map(({ workDate }) => workDate));
  if (!range || !hasRole(ctx.actor, OFFICE)) return entries;
  const people = await ctx.db
    .selectFrom('users')
    .select(WORKER_COLUMNS)
    .where(
      isAnyOf(
        'id',
        entries.map(({ userId }) => userId),
      ),
    )
    .execute();
  const works = await (await workReader(ctx)).readForWarnings(people, range);
  const warnings = groupBy(await readWarnings(ctx, works, range), ({ workId }) => workId);
  return entries.map((entry) => ({ ...entry, warnings: warnings.get(entry.id) ?? [] }));
}
