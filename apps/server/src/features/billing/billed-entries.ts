import { sql, type Expression } from 'kysely';
import { inBatches, isAnyOf, jsonb } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Unbilled } from './unbilled-entries';

/** No entry ever has this version, so the next statement looks at the entry again. */
const LOOK_AGAIN = 0;
/** An entry can change the overtime of the rest of its week, and of the next if it runs past midnight. */
const REACH_DAYS = 7;

interface Issued {
  id: string;
  clientId: string;
}

async function addCharges(db: Db, { id, clientId }: Issued, sign: 1 | -1): Promise<string[]> {
  const { rows } = await sql<{ entryId: string }>`
    INSERT INTO billed_entries AS billed (entry_id, client_id, version, work_date, minutes, amount)
    SELECT entry_id, ${clientId}, ${LOOK_AGAIN}, min(work_date),
      ${sign} * coalesce(sum(minutes) FILTER (WHERE position IN (
        SELECT position FROM statement_lines WHERE statement_id = ${id} AND kind = 'hours')), 0),
      ${sign} * sum(amount)
    FROM statement_charges WHERE statement_id = ${id} GROUP BY entry_id
    ON CONFLICT (company_id, entry_id, client_id) DO UPDATE
    SET minutes = billed.minutes + excluded.minutes, amount = billed.amount + excluded.amount
    RETURNING entry_id`.execute(db);
  return rows.map(({ entryId }) => entryId);
}

/** `settled` holds versions read before the charges were: an entry changed meanwhile stays due. */
export async function markBilled(db: Db, statement: Issued, settled: Unbilled[]): Promise<void> {
  for (const batch of inBatches(settled)) {
    await sql`
      INSERT INTO billed_entries (entry_id, client_id, version, work_date, minutes, amount)
      SELECT *, 0, 0 FROM jsonb_to_recordset(${jsonb(batch)})
        AS ("entryId" uuid, "clientId" uuid, version integer, "workDate" date)
      ON CONFLICT (company_id, entry_id, client_id) DO UPDATE
      SET version = excluded.version, work_date = excluded.work_date`.execute(db);
  }
  await addCharges(db, statement, 1);
}

export async function lookAgainAt(
  db: Db,
  clientId: string,
  which: Expression<boolean>,
): Promise<void> {
  await db
    .updateTable('billedEntries')
    .set({ version: LOOK_AGAIN })
    .where('clientId', '=', clientId)
    .where(which)
    .execute();
}

/** Takes a void statement's charges back. Returns the entries that are now on no statement. */
export async function unmarkBilled(db: Db, statement: Issued): Promise<string[]> {
  const entryIds = await addCharges(db, statement, -1);
  const isConcerned = sql<boolean>`client_id = ${statement.clientId} AND ${isAnyOf('entryId', entryIds)}`;
  const mayRestOnThem = sql`work_date IN (
    SELECT work_date + generate_series(0, ${REACH_DAYS}::integer)
    FROM (SELECT DISTINCT work_date FROM statement_charges WHERE statement_id = ${statement.id}) AS days)`;
  await lookAgainAt(db, statement.clientId, sql`(${isConcerned} OR ${mayRestOnThem})`);
  const freed = await db
    .deleteFrom('billedEntries')
    .where(isConcerned)
    .where(
      sql<boolean>`entry_id NOT IN (
        SELECT entry_id FROM statement_charges JOIN statements ON statements.id = statement_id
        WHERE voided_at IS NULL AND ${isConcerned})`,
    )
    .returning('entryId')
    .execute();
  return freed.map(({ entryId }) => entryId);
}
