import type { EntryFilter } from '@timesheet/core/api/entries';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven, matches } from '../../db/expressions';
import type { Actor } from '../../http/context';
import { atPlace } from '../sites/place-filter';
import { siteScope } from '../sites/scope';

/** The entries that the actor may see. Lists, totals, exports and writes all go through it. */
export function entryScope(actor: Actor): RawBuilder<boolean> {
  const own = sql<boolean>`time_entries.user_id = ${actor.id}`;
  const atTheirSites = siteScope(actor, 'timeEntries.siteId');
  switch (actor.role) {
    case 'admin':
    case 'payroll':
      return sql`true`;
    case 'manager':
      return sql`(${atTheirSites} OR ${own})`;
    case 'client':
    case 'kiosk':
      return sql`(${atTheirSites} AND time_entries.kind = 'work')`;
    case 'employee':
      return own;
  }
}

function hasStatus(status: EntryFilter['status']): RawBuilder<boolean> {
  if (status === 'counted') return sql`time_entries.status IN ('submitted', 'validated')`;
  if (status === 'unsettled') return sql`time_entries.status <> 'validated'`;
  return equalsIfGiven('timeEntries.status', status);
}

export function entryFilter(filter: EntryFilter): RawBuilder<boolean> {
  const { from, to, status, missionId, hasClient, flagged, flag, search } = filter;
  const conditions = [
    equalsIfGiven('timeEntries.userId', filter.userId),
    atPlace('timeEntries', filter),
    missionId === 'none'
      ? sql`time_entries.mission_id IS NULL`
      : equalsIfGiven('timeEntries.missionId', missionId),
    hasClient !== undefined &&
      sql`time_entries.site_id IN (SELECT id FROM sites WHERE (client_id IS NOT NULL) = ${hasClient})`,
    hasStatus(status),
    from && sql`time_entries.work_date >= ${from}`,
    to && sql`time_entries.work_date <= ${to}`,
    flagged !== undefined &&
      (flagged ? sql`time_entries.flags <> '{}'` : sql`time_entries.flags = '{}'`),
    flag && sql`${flag} = ANY(time_entries.flags)`,
    search &&
      sql`time_entries.user_id IN (SELECT id FROM users WHERE ${matches('sortName', search)})`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` AND `)}`;
}
