import type { PersonWeek, WeekQuery } from '@timesheet/core/api/approvals';
import type { Page } from '@timesheet/core/api/paging';
import { groupBy } from '@timesheet/core/lists';
import { addDays, weekOf } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { findEntries } from '../entries/read-entries';
import { entryFilter, entryScope } from '../entries/scope';
import { shiftScope } from '../shifts/scope';
import { shiftIsUnpunched } from '../shifts/unpunched';
import { atPlace } from '../sites/place-filter';

/** Everyone who was planned or clocked at the actor's sites in a week, a page of people at a time. */
export async function readWeek(ctx: Context, query: WeekQuery): Promise<Page<PersonWeek>> {
  const { db, actor, company, now } = ctx;
  const week = weekOf(query.date, company.weekStartsOn);
  const place = { siteId: query.siteId, clientId: query.clientId };
  const clocked = entryFilter({ ...week, ...place });
  const planned = sql<boolean>`${shiftScope(actor, week)} AND ${atPlace('shifts', place)} AND shifts.status = 'published'`;

  const people = db
    .selectFrom('users')
    .select(['id', 'name', 'sortName'])
    .where(matches('sortName', query.search))
    .where(
      sql<boolean>`id IN (
        SELECT user_id FROM time_entries WHERE ${entryScope(actor)} AND ${clocked}
        UNION ALL SELECT user_id FROM shifts WHERE ${planned})`,
    );
  const { items, nextCursor } = await paginate(people, byName('users'), query);
  const ids = items.map(({ id }) => id);

  const entries = await findEntries(ctx, sql`${clocked} AND ${isAnyOf('timeEntries.userId', ids)}`);
  const shifts = await db
    .selectFrom('shifts')
    .select(['userId', 'workDate', 'plannedMin'])
    .select(shiftIsUnpunched(now, addDays(week.from, -1)).as('unpunched'))
    .where(planned)
    .where(isAnyOf('shifts.userId', ids))
    .execute();

  const entriesOf = groupBy(entries, ({ userId }) => userId);
  const shiftsOf = groupBy(shifts, ({ userId }) => userId);
  return {
    nextCursor,
    items: items.map(({ id, name }) => ({
      id,
      name,
      entries: entriesOf.get(id) ?? [],
      shifts: shiftsOf.get(id) ?? [],
    })),
  };
}
