import type { Page } from '@timesheet/core/api/paging';
import type { ParsedInput } from '@timesheet/core/api/route';
import type { SheetRow, weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { groupBy } from '@timesheet/core/lists';
import { addDays } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { equalsIfGiven, isAnyOf, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { entryFilter, entryScope } from '../entries/scope';
import { selectShifts } from '../shifts/read-shifts';
import { siteScope } from '../sites/scope';

// The CASE keeps these as two index look-ups a shift, and the first settles nearly all of them.
const hasNoHours = sql<boolean>`CASE
  WHEN (SELECT true FROM time_entries WHERE shift_id = shifts.id LIMIT 1) THEN false
  ELSE NOT EXISTS (
    SELECT FROM time_entries
    WHERE user_id = shifts.user_id AND clock_out > shifts.start_at AND clock_in < shifts.end_at)
  END`;

export async function readSheet(
  { db, actor, now }: Context,
  query: ParsedInput<typeof weekSheetRoutes.read>['query'],
): Promise<Page<SheetRow>> {
  const week = { from: query.from, to: addDays(query.from, 6) };
  const isUnfilled = sql<boolean>`shifts.work_date BETWEEN ${week.from} AND ${week.to}
    AND shifts.status = 'published' AND shifts.end_at <= ${now}
    AND ${siteScope(actor, 'shifts.siteId')} AND ${equalsIfGiven('shifts.siteId', query.siteId)}
    AND ${hasNoHours}`;

  const people = await paginate(
    db
      .selectFrom('users')
      .select(['id', 'name', 'sortName'])
      .where(matches('sortName', query.search))
      .where(sql<boolean>`id = ANY(ARRAY(SELECT user_id FROM shifts WHERE ${isUnfilled}))`),
    byName('users'),
    query,
  );
  const userIds = people.items.map(({ id }) => id);
  const shifts = await selectShifts(db)
    .where(isAnyOf('shifts.userId', userIds))
    .where(isUnfilled)
    .orderBy('shifts.startAt')
    .execute();
  const days = await db
    .selectFrom('timeEntries')
    .select(['userId', 'workDate', sql<number>`sum(worked_min)`.as('workedMin')])
    .where(isAnyOf('userId', userIds))
    .where(entryScope(actor))
    .where(entryFilter({ ...week, status: 'counted' }))
    .groupBy(['userId', 'workDate'])
    .execute();

  const unfilled = groupBy(shifts, ({ userId }) => userId);
  const recorded = groupBy(days, ({ userId }) => userId);
  return {
    ...people,
    items: people.items.map((person) => ({
      ...person,
      unfilled: unfilled.get(person.id) ?? [],
      recorded: recorded.get(person.id) ?? [],
    })),
  };
}
