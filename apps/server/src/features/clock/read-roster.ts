import type { ClockPerson, Roster } from '@timesheet/core/api/clock';
import { notFound } from '@timesheet/core/api/error';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../http/context';
import { findEntries } from '../entries/read-entries';
import { selectShifts } from '../shifts/read-shifts';
import { siteScope } from '../sites/scope';
import { clockWindow } from './read-plan';

/** The users who are planned at a site around today, have lately worked there, or still do. */
export function worksAt(ctx: Context, siteId: string): RawBuilder<boolean> {
  const { from, to } = clockWindow(ctx);
  return sql`users.id = ANY(ARRAY(
    SELECT user_id FROM shifts
    WHERE site_id = ${siteId} AND status = 'published' AND work_date BETWEEN ${from} AND ${to}
    UNION SELECT user_id FROM time_entries
    WHERE site_id = ${siteId} AND (status = 'open' OR work_date >= ${from})))`;
}

export function readCrew(ctx: Context, siteId: string): Promise<ClockPerson[]> {
  return ctx.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('active', '=', true)
    .where(worksAt(ctx, siteId))
    .orderBy('sortName')
    .execute();
}

/** What a device needs in order to punch for a site's people with no network. */
export async function readRoster(ctx: Context, siteId: string): Promise<Omit<Roster, 'people'>> {
  const site =
    (await ctx.db
      .selectFrom('sites')
      .select(['id', 'name', 'timeZone'])
      .where('id', '=', siteId)
      .where(siteScope(ctx.actor, 'sites.id'))
      .executeTakeFirst()) ?? notFound();
  const yesterday = addDays(dateIn(ctx.now, site.timeZone), -1);

  const shifts = await selectShifts(ctx.db)
    .where('shifts.siteId', '=', siteId)
    .where('shifts.userId', 'is not', null)
    .where('shifts.status', '=', 'published')
    .where('shifts.workDate', '>=', yesterday)
    .where('shifts.workDate', '<=', clockWindow(ctx).to)
    .execute();
  const entries = await findEntries(
    ctx,
    sql`((time_entries.site_id = ${siteId} AND work_date >= ${yesterday})
      OR (status = 'open' AND (punched_by = ${ctx.actor.id}
        OR user_id IN (SELECT id FROM users WHERE ${worksAt(ctx, siteId)}))))`,
  );
  return { site, shifts, entries };
}
