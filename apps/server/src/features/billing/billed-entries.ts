import type { LocalDate } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Db } from '../../db/transaction';

/** No entry ever has this version, so the next statement recounts the entry. */
export const STALE_VERSION = 0;
/** An entry can change the overtime of the rest of its week, and of the next if it runs past midnight. */
const AFFECTED_DAY_COUNT = 7;

export interface EntryVersion {
  entryId: string;
  version: number;
  workDate: LocalDate;
}

interface Issued {
  id: string;
  clientId: string;
}

/** Only the hours count toward an entry's billed minutes: a surcharge prices the same minutes again. */
function selectCharges(statementId: string): RawBuilder<unknown> {
  return sql`
    SELECT entry_id, work_date, amount, CASE WHEN position IN (
      SELECT position FROM statement_lines WHERE statement_id = ${statementId} AND kind = 'hours'
    ) THEN minutes ELSE 0 END AS minutes
    FROM statement_charges WHERE statement_id = ${statementId}`;
}

/**
 * Adds a new statement's charges to `entries`, which include every entry that it charges. Their
 * versions were read no later than their hours, so an entry changed meanwhile stays due.
 */
export async function markBilled(
  db: Db,
  statement: Issued,
  entries: EntryVersion[],
): Promise<void> {
  await sql`
    INSERT INTO billed_entries AS billed (client_id, entry_id, version, work_date, minutes, amount)
    SELECT ${statement.clientId}, entry_id, max(version), max(work_date), sum(minutes), sum(amount)
    FROM (
      SELECT *, 0, 0
      FROM jsonb_to_recordset(${jsonb(entries)}) AS ("entryId" uuid, version integer, "workDate" date)
      UNION ALL
      SELECT entry_id, NULL, NULL, minutes, amount FROM (${selectCharges(statement.id)}) AS charges
    ) AS parts (entry_id, version, work_date, minutes, amount)
    GROUP BY entry_id
    ON CONFLICT (company_id, client_id, entry_id) DO UPDATE
    SET version = excluded.version, work_date = excluded.work_date,
      minutes = billed.minutes + excluded.minutes, amount = billed.amount + excluded.amount`.execute(
    db,
  );
}

async function subtractCharges(db: Db, statement: Issued): Promise<string[]> {
  const { rows } = await sql<{ entryId: string }>`
    INSERT INTO billed_entries AS billed (client_id, entry_id, version, work_date, minutes, amount)
    SELECT ${statement.clientId}, entry_id, ${STALE_VERSION}, min(work_date), -sum(minutes), -sum(amount)
    FROM (${selectCharges(statement.id)}) AS charges GROUP BY entry_id
    ON CONFLICT (company_id, client_id, entry_id) DO UPDATE
    SET minutes = billed.minutes + excluded.minutes, amount = billed.amount + excluded.amount
    RETURNING entry_id`.execute(db);
  return rows.map(({ entryId }) => entryId);
}

/** Takes a void statement's charges back. Returns the entries that are now on no statement. */
export async function unmarkBilled(db: Db, statement: Issued): Promise<string[]> {
  const entryIds = await subtractCharges(db, statement);
  const isOnStatement = sql<boolean>`client_id = ${statement.clientId} AND ${isAnyOf('entryId', entryIds)}`;
  const isOnAffectedDate = sql`work_date IN (
    SELECT work_date + generate_series(0, ${AFFECTED_DAY_COUNT}::integer)
    FROM (SELECT DISTINCT work_date FROM statement_charges WHERE statement_id = ${statement.id}) AS days)`;
  await db
    .updateTable('billedEntries')
    .set({ version: STALE_VERSION })
    .where('clientId', '=', statement.clientId)
    .where(sql<boolean>`(${isOnStatement} OR ${isOnAffectedDate})`)
    .execute();
  const freed = await db
    .deleteFrom('billedEntries')
    .where(isOnStatement)
    .where(
      sql<boolean>`entry_id NOT IN (
        SELECT entry_id FROM statement_charges JOIN statements ON statements.id = statement_id
        WHERE voided_at IS NULL AND ${isOnStatement})`,
    )
    .returning('entryId')
    .execute();
  return freed.map(({ entryId }) => entryId);
}
