import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import type { Db } from '../../db/transaction';

/** The first (`asc`) or last (`desc`) date within `gap` on which `sites` has an unbilled entry. */
function selectUnbilledDate(direction: 'asc' | 'desc'): RawBuilder<unknown> {
  return sql`
    SELECT work_date FROM time_entries AS entry
    WHERE site_id = sites.id AND status = 'validated' AND kind = 'work'
      AND work_date >= gap.lower_bound AND work_date < gap.upper_bound
      AND (SELECT version FROM billed_entries WHERE client_id = sites.client_id AND entry_id = entry.id) IS NULL
    ORDER BY work_date ${sql.raw(direction)} LIMIT 1`;
}

/**
 * Lists, latest first, the date ranges with validated entries that no draft includes: they are
 * outside `from`..`to` and outside every statement in force of their client. Dates after both
 * `from` and the company's latest statement are not due yet.
 *
 * It makes two index probes for each site and gap, so its cost is independent of the entry count.
 * `gap` is materialized because row-level security excludes `lower()` and `upper()`, which are not
 * leakproof, from index conditions.
 */
export async function listSkippedDates(
  db: Db,
  { from, to, clientId }: DateRange & { clientId?: string },
): Promise<DateRange[]> {
  const { rows } = await sql<DateRange>`
    WITH covered AS (
      SELECT client_id, range_agg(daterange(from_date, to_date, '[]')) AS dates
      FROM statements WHERE voided_at IS NULL GROUP BY client_id),
    due AS (
      SELECT datemultirange(daterange('-infinity', greatest(${from}::date, max(upper(dates)))))
        - datemultirange(daterange(${from}, ${to}, '[]')) AS dates
      FROM covered),
    gap AS MATERIALIZED (
      SELECT clients.id AS client_id, lower(uncovered) AS lower_bound, upper(uncovered) AS upper_bound
      FROM due, clients LEFT JOIN covered ON client_id = clients.id,
        unnest(due.dates - coalesce(covered.dates, '{}')) AS uncovered
      WHERE ${equalsIfGiven('clients.id', clientId)}),
    skipped AS (
      SELECT unnest(range_agg(daterange(earliest.work_date, latest.work_date, '[]'))) AS dates
      FROM gap JOIN sites USING (client_id),
        LATERAL (${selectUnbilledDate('asc')}) AS earliest,
        LATERAL (${selectUnbilledDate('desc')}) AS latest)
    SELECT lower(dates) AS "from", upper(dates) - 1 AS "to" FROM skipped ORDER BY 1 DESC`.execute(
    db,
  );
  return rows;
}
