import type { EntryFilter } from '@timesheet/core/api/entries';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven, matches } from '../../db/expressions';
import type { Actor } from '../../http/context';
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

const idOrNone = (id: string): RawBuilder<unknown> => (id === 'none' ? sql`IS NULL` : sql`= ${id}`);

/** An entry's segment is its mission's, else its site's. */
const segmentOfEntry = sql`coalesce(
  (SELECT segment_id FROM missions WHERE id = time_entries.mission_id),
  (SELECT segment_id FROM sites WHERE id = time_entries.site_id))`;

export function entryFilter(filter: EntryFilter): RawBuilder<boolean> {
  const { from, to, status, clientId, segmentId, flagged, flag, search } = filter;
  const conditions = [
    equalsIfGiven('timeEntries.userId', filter.userId),
    equalsIfGiven('timeEntries.siteId', filter.siteId),
    equalsIfGiven('timeEntries.missionId', filter.missionId),
    status === 'counted'
      ? sql`time_entries.status IN ('submitted', 'validated')`
      : equalsIfGiven('timeEntries.status', status),
    from && sql`time_entries.work_date >= ${from}`,
    to && sql`time_entries.work_date <= ${to}`,
    clientId &&
      sql`time_entries.site_id IN (SELECT id FROM sites WHERE client_id ${idOrNone(clientId)})`,
    segmentId && sql`${segmentOfEntry} ${idOrNone(segmentId)}`,
    flagged !== undefined &&
      (flagged ? sql`time_entries.flags <> '{}'` : sql`time_entries.flags = '{}'`),
    flag && sql`${flag} = ANY(time_entries.flags)`,
    search &&
      sql`time_entries.user_id IN (SELECT id FROM users WHERE ${matches('sortName', search)})`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` AND `)}`;
}
