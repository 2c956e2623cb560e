import type { Change } from '@timesheet/core/api/changes';
import type { Instant } from '@timesheet/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { prepare } from './prepare';
import type { Db } from './transaction';

/** The ids say what the event is about, and so who may see it. */
export interface NewEvent {
  change: Change;
  userId?: string | null;
  siteId?: string | null;
  missionId?: string | null;
  entryId?: string;
}

/** The name of the user or kiosk whose id is in a column. */
export function actorNameOf(column: string): RawBuilder<string | null> {
  const id = sql.ref(column);
  return sql`CASE WHEN ${id} IS NOT NULL THEN coalesce(
    (SELECT name FROM users WHERE id = ${id}), (SELECT name FROM kiosks WHERE id = ${id})) END`;
}

const insertEvents = prepare(
  (db, { at, actorId, json }: { at: Instant; actorId?: string; json: string }) =>
    db
      .insertInto('events')
      .columns(['at', 'actorId', 'change', 'userId', 'siteId', 'missionId', 'entryId'])
      .expression(
        sql`SELECT ${at}::timestamptz, ${actorId}::uuid, * FROM jsonb_to_recordset(${json}::jsonb)
        AS (change jsonb, "userId" uuid, "siteId" uuid, "missionId" uuid, "entryId" uuid)`,
      ),
);

export async function recordEvents(
  { db, now, actor }: { db: Db; now: Instant; actor?: { id: string } },
  events: NewEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await insertEvents(db, { at: now, actorId: actor?.id, json: JSON.stringify(events) });
}
