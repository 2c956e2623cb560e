/**
 * Rows written by a lock stay unseen until it commits, but its connection's name is seen at once by
 * every process, and goes away with the transaction however that ends. So progress is kept there.
 */
import { sql } from 'kysely';
import type { Db } from '../../db/transaction';

const prefixFor = (periodId: string): string => `locking ${periodId} `;

export async function reportProgress(db: Db, periodId: string, percent: number): Promise<void> {
  await sql`SELECT set_config('application_name', ${prefixFor(periodId) + String(Math.floor(percent))}, true)`.execute(
    db,
  );
}

export async function readProgress(db: Db, periodId: string): Promise<number | null> {
  const { rows } = await sql<{ percent: number }>`
    SELECT split_part(application_name, ' ', 3)::integer AS percent
    FROM pg_stat_activity WHERE starts_with(application_name, ${prefixFor(periodId)})`.execute(db);
  return rows[0]?.percent ?? null;
}
