import type { PlaceFilter } from '@timesheet/core/api/fields';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';

const idOrNone = (id: string): RawBuilder<unknown> => (id === 'none' ? sql`IS NULL` : sql`= ${id}`);

/**
 * Narrows entries, shifts, events or missions. Their client is their site's, and their segment is
 * their mission's, else their site's.
 */
export function atPlace(table: string, filter: PlaceFilter): RawBuilder<boolean> {
  const { siteId, clientId, segmentId } = filter;
  const site = sql.ref(`${table}.siteId`);
  const mission = sql.ref(table === 'missions' ? 'missions.id' : `${table}.missionId`);
  const conditions = [
    equalsIfGiven(`${table}.siteId`, siteId),
    clientId && sql`${site} IN (SELECT id FROM sites WHERE client_id ${idOrNone(clientId)})`,
    segmentId &&
      sql`CASE WHEN ${mission} IN (SELECT id FROM missions WHERE segment_id IS NOT NULL)
        THEN ${mission} IN (SELECT id FROM missions WHERE segment_id ${idOrNone(segmentId)})
        ELSE ${site} IN (SELECT id FROM sites WHERE segment_id ${idOrNone(segmentId)}) END`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` AND `)}`;
}
