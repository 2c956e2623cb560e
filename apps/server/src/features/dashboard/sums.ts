/**
 * Every figure of a report comes from here. Entries and shifts are each added up by a few of their
 * own columns, which PostgreSQL does from an index or from `month_sums`, and only those partial
 * sums are joined to names and added up again.
 */
import type { Actuals, Plan, ReportFilter } from '@timesheet/core/api/dashboard';
import type { PlaceFilter } from '@timesheet/core/api/fields';
import { splitAtMonths } from '@timesheet/core/dashboard/split-at-months';
import { minorDigits } from '@timesheet/core/money/amounts';
import { addDays } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../http/context';
import { entryFilter, entryScope } from '../entries/scope';
import { shiftScope } from '../shifts/scope';
import { atPlace } from '../sites/place-filter';
import { siteScope } from '../sites/scope';

type Sql = RawBuilder<unknown>;
export type Grain = readonly ('work_date' | 'user_id' | 'site_id' | 'mission_id')[];

const columnsOf = (table: string, grain: Grain): Sql =>
  sql.join(grain.map((column) => sql.id(table, column)));

/** Reads rows named `time_entries`, so that the entry list's own scope applies to them. */
function actualSums(
  { actor }: Context,
  place: PlaceFilter,
  grain: Grain,
  counts: Sql,
  source: Sql,
): Sql {
  // A manager sees their own hours at any site, but amounts only at their sites.
  const seesAmounts = siteScope(actor, 'siteId');
  return sql`
    SELECT ${columnsOf('time_entries', grain)}, ${counts}, sum(worked_min)::bigint AS worked_min,
      sum(cost) FILTER (WHERE ${seesAmounts}) AS actual_cost,
      sum(rebill_amount) FILTER (WHERE ${seesAmounts}) AS rebill_amount,
      0 AS planned_min, 0 AS forecast_minor, 0 AS unpriced_shifts, 0 AS remaining_min, 0 AS remaining_minor
    ${source} AND ${entryScope(actor)} AND ${atPlace('timeEntries', place)}
    GROUP BY ${columnsOf('time_entries', grain)}`;
}

function entrySums(ctx: Context, filter: ReportFilter, grain: Grain): Sql {
  const counts = sql`
    count(*) AS entry_count, count(*) - count(cost) AS unpriced_entries, count(shift_id) AS planned_entries,
    count(shift_id) FILTER (WHERE 'late' = ANY (flags)) AS late_entries`;
  const counted = entryFilter({ from: filter.from, to: filter.to, status: 'counted' });
  return actualSums(ctx, filter, grain, counts, sql`FROM time_entries WHERE ${counted}`);
}

/** The same as `entrySums`, for whole months. */
function monthSums(ctx: Context, filter: ReportFilter, grain: Grain): Sql {
  const counts = sql`
    sum(entry_count) AS entry_count, sum(unpriced_entries) AS unpriced_entries,
    sum(planned_entries) AS planned_entries, sum(late_entries) AS late_entries`;
  const source = sql`FROM month_sums AS time_entries WHERE month BETWEEN ${filter.from} AND ${filter.to} AND entry_count > 0`;
  return actualSums(ctx, filter, grain, counts, source);
}

/** Hourly costs in ten-thousandths, which is exact, each with the dates that it covers. */
const costSpans = sql`
  SELECT user_id, (amount * 10000)::bigint AS units, coalesce(effective_from, '-infinity') AS since,
    lead(effective_from, 1, 'infinity') OVER (PARTITION BY user_id ORDER BY effective_from NULLS FIRST) AS until
  FROM rates WHERE kind = 'cost'`;

function shiftSums({ actor, company, now }: Context, filter: ReportFilter, grain: Grain): Sql {
  // `priceMinutes` in whole minor units: integers add up several times faster than decimals.
  const divisor = 60 * 10 ** (4 - minorDigits(company.currency));
  const price = sql`(planned_min * cost.units + ${sql.lit(divisor / 2)}) / ${sql.lit(divisor)}`;
  // No shift that is still running, in any zone, has an earlier work date.
  const lately = addDays(now.slice(0, 10), -2);
  const remains = sql`
    work_date >= ${lately}
    AND (end_at > ${now} OR shifts.id IN (SELECT shift_id FROM time_entries WHERE clock_out IS NULL))
    AND shifts.id NOT IN (
      SELECT shift_id FROM time_entries
      WHERE shift_id IS NOT NULL AND ${entryFilter({ from: lately, status: 'counted' })})`;
  return sql`
    SELECT ${columnsOf('planned', grain)}, 0, 0, 0, 0, 0, 0, 0, minutes, minor, unpriced,
      CASE WHEN remains THEN minutes END, CASE WHEN remains THEN minor END
    FROM (
      SELECT ${columnsOf('shifts', grain)}, ${remains} AS remains,
        sum(planned_min) AS minutes, count(*) - count(cost.units) AS unpriced,
        sum(${price}) FILTER (WHERE ${siteScope(actor, 'siteId')})::bigint AS minor
      FROM shifts LEFT JOIN (${costSpans}) AS cost
        ON cost.user_id = shifts.user_id AND work_date >= cost.since AND work_date < cost.until
      WHERE ${shiftScope(actor, filter)} AND status = 'published' AND ${atPlace('shifts', filter)}
      GROUP BY ${columnsOf('shifts', grain)}, remains
    ) AS planned`;
}

/** A table named `sums`, with the columns of `grain`, for `figures` to add up. */
export function partialSums(
  ctx: Context,
  filter: ReportFilter,
  grain: Grain,
  withPlan = true,
): Sql {
  const parts = grain.includes('work_date')
    ? [entrySums(ctx, filter, grain)]
    : splitAtMonths(filter).map(({ isWholeMonths, ...range }) =>
        (isWholeMonths ? monthSums : entrySums)(ctx, { ...filter, ...range }, grain),
      );
  if (withPlan) parts.push(shiftSums(ctx, filter, grain));
  return sql`(${sql.join(parts, sql` UNION ALL `)}) AS sums`;
}

export function figures({ company }: Context, withPlan = true): Sql {
  const digits = minorDigits(company.currency);
  const whole = (column: string): string => `coalesce(sum(sums.${column}), 0)::bigint`;
  const money = (amount: string): string => `round(coalesce(${amount}, 0), ${digits})`;
  const fromMinor = (column: string): string => money(`sum(sums.${column}) * 1e-${digits}`);
  const actuals: Record<keyof Actuals, string> = {
    entryCount: whole('entry_count'),
    workedMin: whole('worked_min'),
    actualCost: money('sum(sums.actual_cost)'),
    rebillAmount: money('sum(sums.rebill_amount)'),
    unpricedEntries: whole('unpriced_entries'),
    plannedEntries: whole('planned_entries'),
    lateEntries: whole('late_entries'),
  };
  const plan: Record<keyof Plan, string> = {
    plannedMin: whole('planned_min'),
    forecastCost: fromMinor('forecast_minor'),
    unpricedShifts: whole('unpriced_shifts'),
    remainingMin: whole('remaining_min'),
    remainingCost: fromMinor('remaining_minor'),
  };
  const columns = Object.entries(withPlan ? { ...actuals, ...plan } : actuals);
  return sql.join(columns.map(([name, sum]) => sql`${sql.raw(sum)} AS ${sql.ref(name)}`));
}

/** For partial sums by site and mission. */
export const JOIN_SEGMENTS = sql`
  JOIN sites ON sites.id = sums.site_id
  LEFT JOIN missions ON missions.id = sums.mission_id
  LEFT JOIN segments AS subject ON subject.id = coalesce(missions.segment_id, sites.segment_id)`;
