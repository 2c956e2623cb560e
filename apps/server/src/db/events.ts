import type { Change } from '@timesheet/core/api/changes';
import type { Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { jsonb } from './expressions';
import { prepared, type Db } from './transaction';

/** The ids say what the event is about, and so who may see it. */
export interface NewEvent {
  change: Change;
  userId?: string | null;
  siteId?: string | null;
  missionId?: string | null;
  entryId?: string;
}

export async function recordEvents(
  { db, now, actor }: { db: Db; now: Instant; actor?: { id: string } },
  events: NewEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await db
    .insertInto('events')
    .columns(['at', 'actorId', 'change', 'userId', 'siteId', 'missionId', 'entryId'])
    .expression(
      sql`SELECT ${now}::timestamptz, ${actor?.id ?? null}::uuid, * FROM jsonb_to_recordset(${jsonb(events)})
        AS (change jsonb, "userId" uuid, "siteId" uuid, "missionId" uuid, "entryId" uuid)`,
    )
    .$call(prepared)
    .execute();
}
