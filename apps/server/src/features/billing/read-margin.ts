import type { Margin, MarginQuery, MarginRow } from '@timesheet/core/api/billing';
import { only } from '@timesheet/core/lists';
import { minorDigits } from '@timesheet/core/money/amounts';
import { sql } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import type { Context } from '../../http/context';
import { siteScope } from '../sites/scope';

const GROUPINGS = {
  client: { key: sql`sites.client_id`, names: sql`SELECT id, name, sort_name FROM clients` },
  mission: {
    key: sql`entry.mission_id`,
    names: sql`SELECT id, title AS name, sort_name FROM missions`,
  },
  person: { key: sql`entry.user_id`, names: sql`SELECT id, name, sort_name FROM users` },
};

/** Travel to a client's site costs and earns nothing, so it lowers that client's margin. */
export async function readMargin(
  { db, actor, company }: Context,
  query: MarginQuery,
): Promise<{ total: Margin; rows: MarginRow[] }> {
  const { key, names } = GROUPINGS[query.by];
  const digits = minorDigits(company.currency);
  const { rows } = await sql<MarginRow & { isTotal: boolean }>`
    WITH premiums AS MATERIALIZED (
      SELECT (line #>> '{entry,id}')::uuid AS paid_id, sum((line ->> 'premiumCost')::numeric) AS premium
      FROM pay_sheets, jsonb_array_elements(lines) AS line
      WHERE first_date <= ${query.to} AND last_date >= ${query.from} AND (line ->> 'premiumCost')::numeric <> 0
      GROUP BY 1),
    sums AS (
      SELECT ${key} AS id, sum(worked_min) AS worked_min,
        coalesce(sum(cost), 0) + coalesce(sum(premium), 0) AS cost,
        coalesce(sum(CASE WHEN billed.minutes = worked_min THEN billed.amount ELSE rebill_amount END), 0) AS rebilled,
        sum(worked_min - coalesce(billed.minutes, 0)) FILTER (WHERE kind = 'work') AS unbilled_min,
        sum(worked_min) FILTER (WHERE cost IS NULL OR (kind = 'work' AND bill_rate IS NULL)) AS unpriced_min
      FROM time_entries AS entry
      JOIN sites ON sites.id = entry.site_id AND sites.client_id IS NOT NULL
      LEFT JOIN billed_entries AS billed ON entry_id = entry.id AND billed.client_id = sites.client_id
      LEFT JOIN premiums ON paid_id = entry.id
      WHERE status = 'validated' AND entry.work_date BETWEEN ${query.from} AND ${query.to}
        AND ${siteScope(actor, 'entry.siteId')} AND ${equalsIfGiven('sites.clientId', query.clientId)}
      GROUP BY 1),
    with_total AS (
      SELECT false AS is_total, * FROM sums
      UNION ALL
      SELECT true, NULL, sum(worked_min)::bigint, coalesce(sum(cost), 0), coalesce(sum(rebilled), 0),
        sum(unbilled_min)::bigint, sum(unpriced_min)::bigint FROM sums)
    SELECT is_total, id, name, coalesce(worked_min, 0) AS worked_min,
      coalesce(unbilled_min, 0) AS unbilled_min, coalesce(unpriced_min, 0) AS unpriced_min,
      round(rebilled, ${digits}) AS rebilled, round(cost, ${digits}) AS cost,
      round(rebilled - cost, ${digits}) AS margin
    FROM with_total LEFT JOIN (${names}) AS names USING (id)
    ORDER BY rebilled DESC, sort_name, id`.execute(db);
  return {
    total: only(rows.filter(({ isTotal }) => isTotal)),
    rows: rows.filter(({ isTotal }) => !isTotal),
  };
}
