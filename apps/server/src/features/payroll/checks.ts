import type { Page, PageRequest } from '@timesheet/core/api/paging';
import {
  CHECKS,
  type Check,
  type CheckResult,
  type Finding,
  type PayPeriod,
} from '@timesheet/core/api/pay-periods';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Context } from '../../http/context';

const EXAMPLES = 3;

type Found = Omit<Finding, 'name' | 'siteName'>;

const entries = (condition: RawBuilder<unknown>): RawBuilder<Found> => sql`(
  SELECT id, user_id, work_date AS date, site_id, worked_min AS minutes, status, carried
  FROM time_entries WHERE ${condition})`;

const people = (condition: RawBuilder<unknown>): RawBuilder<Found> => sql`(
  SELECT id, id AS user_id, NULL::date AS date, NULL::uuid AS site_id, NULL::integer AS minutes,
    NULL AS status, false AS carried
  FROM users WHERE ${condition})`;

function found(
  { now }: Context,
  { start, end, locked }: PayPeriod,
  check: Check,
): RawBuilder<Found> {
  const within = sql`work_date BETWEEN ${start} AND ${end}`;
  switch (check) {
    case 'submitted':
    case 'rejected':
    case 'open':
      return entries(sql`${within} AND status = ${check}`);
    case 'no_punch':
      return sql`(
        SELECT id, user_id, work_date AS date, site_id, planned_min AS minutes, NULL AS status, false AS carried
        FROM shifts
        WHERE ${within} AND status = 'published' AND user_id IS NOT NULL AND end_at <= ${now}
          AND NOT EXISTS (
            SELECT FROM time_entries WHERE shift_id = shifts.id
              AND work_date BETWEEN ${start}::date - 1 AND ${end}::date + 1)
          AND NOT EXISTS (
            SELECT FROM time_entries WHERE user_id = shifts.user_id AND work_date = shifts.work_date
              AND clock_in < end_at AND coalesce(clock_out, end_at) > start_at AND ${within})
          AND NOT EXISTS (
            SELECT FROM absences WHERE user_id = shifts.user_id AND status = 'approved'
              AND to_date >= ${start} AND shifts.work_date BETWEEN from_date AND to_date))`;
    case 'no_rate':
      // A first rate covers all the past, so a person has one for every date or for none.
      return people(sql`NOT EXISTS (SELECT FROM rates WHERE kind = 'cost' AND user_id = users.id)
        AND EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND ${within})`);
    case 'no_payroll_number':
      return people(
        sql`payroll_number IS NULL AND EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND ${within})`,
      );
    case 'unpaid': {
      // A carried entry is settled by its rejection, or once the period at hand would pay it.
      const waiting = sql`status <> 'validated' AND NOT (carried AND status = 'rejected')`;
      return locked
        ? entries(
            sql`${within} AND (${waiting} OR carried AND status = 'validated' AND paid_period_id IS NULL)`,
          )
        : entries(sql`work_date < ${start} AND ${waiting} AND EXISTS (
            SELECT FROM pay_periods WHERE locked_at IS NOT NULL AND work_date BETWEEN start_date AND end_date)`);
    }
    case 'no_period':
      return entries(sql`status <> 'rejected' AND work_date = ANY (ARRAY(
        SELECT last_end + generate_series(1, start_date - last_end - 1)
        FROM (SELECT start_date, lag(end_date) OVER (ORDER BY start_date) AS last_end FROM pay_periods) AS periods
        WHERE start_date <= ${start}))`);
  }
}

type Row = Finding & { sortName: string; sortDate: string; total: number };

function selectFindings(
  ctx: Context,
  period: PayPeriod,
  check: Check,
): SelectQueryBuilder<DB & { findings: Row }, 'findings', Row> {
  const findings = sql<Row>`(
    SELECT found.*, users.name, users.sort_name, sites.name AS site_name,
      coalesce(found.date, ${period.start}) AS sort_date, count(*) OVER () AS total
    FROM ${found(ctx, period, check)} AS found
    JOIN users ON users.id = found.user_id
    LEFT JOIN sites ON sites.id = found.site_id)`;
  return ctx.db.selectFrom(findings.as('findings')).selectAll();
}

export function listFindings(
  ctx: Context,
  period: PayPeriod,
  check: Check,
  page: PageRequest,
): Promise<Page<Row>> {
  return paginate(
    selectFindings(ctx, period, check),
    [
      ['sortName', 'sortName', 'text'],
      ['sortDate', 'sortDate', 'date'],
      ['id', 'id', 'id'],
    ],
    page,
  );
}

export async function runChecks(ctx: Context, period: PayPeriod): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const check of period.locked ? (['unpaid'] as const) : CHECKS) {
    const { items } = await listFindings(ctx, period, check, { limit: EXAMPLES });
    results.push({ check, count: items[0]?.total ?? 0, examples: items });
  }
  return results;
}
