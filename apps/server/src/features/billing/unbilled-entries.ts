import { groupBy } from '@timesheet/core/lists';
import type { DateRange, LocalDate } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';

export interface Unbilled {
  clientId: string;
  entryId: string;
  version: number;
  userId: string;
  workDate: LocalDate;
  /** Its work date when it was last billed, if it was. */
  billedDate: LocalDate | null;
}

/**
 * By client, the entries that a statement for these dates must look at: those never billed, of
 * these dates or of earlier ones that a statement has covered, and those changed since they were.
 */
export async function findUnbilled(
  db: Db,
  { from, to }: DateRange,
  clientIds?: string[],
): Promise<Map<string, Unbilled[]>> {
  const isAsked = (column: string): RawBuilder<boolean> =>
    clientIds ? isAnyOf(column, clientIds) : sql`${sql.ref(column)} IS NOT NULL`;
  const { rows } = await sql<Unbilled>`
    WITH covered AS MATERIALIZED (
      SELECT client_id, range_agg(daterange(from_date, to_date, '[]')) AS dates
      FROM statements WHERE voided_at IS NULL GROUP BY client_id)
    SELECT sites.client_id, entry.id AS entry_id, entry.version, entry.user_id, entry.work_date,
      NULL::date AS billed_date
    FROM time_entries AS entry
    JOIN sites ON sites.id = entry.site_id
    LEFT JOIN covered ON covered.client_id = sites.client_id
    WHERE ${isAsked('sites.clientId')} AND entry.status = 'validated' AND entry.kind = 'work'
      AND entry.work_date BETWEEN least(${from}::date, (SELECT min(lower(dates)) FROM covered)) AND ${to}
      AND (entry.work_date >= ${from} OR entry.work_date <@ covered.dates)
      AND NOT EXISTS (
        SELECT FROM billed_entries WHERE entry_id = entry.id AND client_id = sites.client_id)
    UNION ALL
    SELECT billed.client_id, entry.id, entry.version, entry.user_id, entry.work_date, billed.work_date
    FROM billed_entries AS billed
    JOIN time_entries AS entry ON entry.id = billed.entry_id
    WHERE ${isAsked('billed.clientId')} AND entry.version <> billed.version`.execute(db);
  return groupBy(rows, ({ clientId }) => clientId);
}
