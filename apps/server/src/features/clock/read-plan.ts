import {
  CLOCK_WINDOW_DAYS,
  SITES_ON_DEVICE,
  type ClockPlan,
  type ClockSite,
} from '@timesheet/core/api/clock';
import { unique } from '@timesheet/core/lists';
import { addDays, type DateRange } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { CompanyContext, Context } from '../../http/context';
import { selectShifts } from '../shifts/read-shifts';
import { siteScope } from '../sites/scope';

export function clockWindow({ now, company }: CompanyContext): DateRange {
  const today = dateIn(now, company.timeZone);
  return { from: addDays(today, -CLOCK_WINDOW_DAYS), to: addDays(today, CLOCK_WINDOW_DAYS) };
}

export async function readPlan(ctx: Context): Promise<ClockPlan> {
  const { db, actor } = ctx;
  const { from, to } = clockWindow(ctx);
  const shifts = await selectShifts(db)
    .where('shifts.userId', '=', actor.id)
    .where('shifts.status', '=', 'published')
    .where('shifts.workDate', '>=', from)
    .where('shifts.workDate', '<=', to)
    .orderBy('shifts.startAt')
    .execute();

  const isPlanned = isAnyOf('sites.id', unique(shifts.map(({ siteId }) => siteId)));
  const wasWorked = sql<boolean>`sites.id IN (
    SELECT site_id FROM time_entries WHERE user_id = ${actor.id} AND work_date >= ${from})`;
  // The manager with the fewest sites is the closest to this one.
  const leader = sql<ClockSite['leader']>`CASE WHEN ${isPlanned} THEN (
    SELECT jsonb_build_object('id', id, 'name', name, 'phone', phone) FROM users
    WHERE role = 'manager' AND active AND id <> ${actor.id}
      AND (site_ids IS NULL OR sites.id = ANY(site_ids))
    ORDER BY cardinality(site_ids), sort_name LIMIT 1) END`;

  const sites = await db
    .selectFrom('sites')
    .select(['id', 'name', 'address', 'lat', 'lng', 'radiusM', 'timeZone', leader.as('leader')])
    .where(sql<boolean>`((active AND ${siteScope(actor, 'sites.id')}) OR ${isPlanned})`)
    .orderBy(sql`(${isPlanned} OR ${wasWorked})`, 'desc')
    .orderBy('sortName')
    .limit(SITES_ON_DEVICE)
    .execute();
  return { shifts, sites };
}
