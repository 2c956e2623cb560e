import type { Actuals, Dashboard, Plan, ReportFilter } from '@timesheet/core/api/dashboard';
import { only } from '@timesheet/core/lists';
import { sumMoney } from '@timesheet/core/money/amounts';
import type { LocalDate } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { figures, JOIN_SEGMENTS, partialSums } from './sums';

interface Line extends Actuals, Plan {
  part: 'day' | 'segment' | 'total';
  date: LocalDate;
  id: string | null;
  name: string | null;
}

/** One statement, so that the total, the days and the segments agree whatever is written meanwhile. */
export async function readDashboard(ctx: Context, filter: ReportFilter): Promise<Dashboard> {
  const { rows } = await sql<Line>`
    SELECT work_date AS date, subject.id, subject.name, ${figures(ctx)},
      CASE grouping(work_date, subject.id) WHEN 1 THEN 'day' WHEN 2 THEN 'segment' ELSE 'total' END AS part
    FROM ${partialSums(ctx, filter, ['work_date', 'site_id', 'mission_id'])} ${JOIN_SEGMENTS}
    GROUP BY GROUPING SETS ((work_date), (subject.id, subject.name), ())
    ORDER BY work_date, actual_cost DESC, forecast_cost DESC, subject.name`.execute(ctx.db);

  const lines = (part: Line['part']): Line[] => rows.filter((row) => row.part === part);
  const total = only(lines('total'));
  return {
    ...total,
    projectedCost: sumMoney([total.actualCost, total.remainingCost], ctx.company.currency),
    days: lines('day'),
    segments: lines('segment'),
  };
}
