/**
 * Every figure of a report comes from here. Entries and shifts are each added up by a few of their
 * own columns, which PostgreSQL does from an index and in parallel, and only those few partial sums
 * are joined to names and added up again.
 */
import type { Actuals, Plan, ReportFilter } from '@timesheet/core/api/dashboard';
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

function entrySums({ actor }: Context, filter: ReportFilter, grain: Grain): Sql {
  const { from, to, siteId, clientId, segmentId } = filter;
  const counted = entryFilter({ from, to, siteId, clientId, segmentId, status: 'counted' });
  // A manager sees their own hours at any site, but amounts only at their sites.
  const seesAmounts = siteScope(actor, 'siteId');
  return sql`
    SELECT ${columnsOf('time_entries', grain)},
      count(*) AS entry_count, sum(worked_min) AS worked_min,
      sum(cost) FILTER (WHERE ${seesAmounts}) AS actual_cost,
      sum(rebill_amount) FILTER (WHERE ${seesAmounts}) AS rebill_amount,
      count(*) - count(cost) AS unpriced_entries, count(shift_id) AS planned_entries,
      count(shift_id) FILTER (WHERE 'late' = ANY (flags)) AS late_entries,
      0 AS planned_min, 0 AS forecast_minor, 0 AS unpriced_shifts, 0 AS remaining_min, 0 AS remaining_minor
    FROM time_entries WHERE ${entryScope(actor)} AND ${counted}
    GROUP BY ${columnsOf('time_entries', grain)}`;
}

// Hourly costs in ten-thousandths, which is exact, each with the dates that it covers. A window
// function would be shorter, but would keep the shifts from being read in parallel.
const costSpans = sql`
  SELECT rate.user_id, (rate.amount * 10000)::bigint AS units,
    coalesce(rate.effective_from, '-infinity') AS since, coalesce(min(later.effective_from), 'infinity') AS until
  FROM rates AS rate LEFT JOIN rates AS later
    ON (later.kind, later.user_id) = ('cost', rate.user_id)
    AND later.effective_from > coalesce(rate.effective_from, '-infinity')
  WHERE rate.kind = 'cost' GROUP BY rate.user_id, rate.effective_from, rate.amount`;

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
        sum(${price}) FILTER (WHERE ${siteScope(actor, 'siteId')}) AS minor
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
  const entries = entrySums(ctx, filter, grain);
  return withPlan
    ? sql`(${entries} UNION ALL ${shiftSums(ctx, filter, grain)}) AS sums`
    : sql`(${entries}) AS sums`;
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
