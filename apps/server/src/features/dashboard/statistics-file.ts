import type { StatisticsFilter, StatisticsRow } from '@timesheet/core/api/dashboard';
import { knownCost, punctuality } from '@timesheet/core/dashboard/figures';
import { decimalHours } from '@timesheet/core/money/amounts';
import { CSV_TYPE, csvFile, type CsvColumn } from '../../files/csv';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import { selectStatistics } from './read-statistics';

function percentOnTime(row: StatisticsRow): number | null {
  const share = punctuality(row);
  return share === null ? null : Math.round(share * 100);
}

const FIGURES: CsvColumn<StatisticsRow>[] = [
  { title: 'planned_hours', figure: (row) => decimalHours(row.plannedMin ?? 0) },
  { title: 'worked_hours', figure: (row) => decimalHours(row.workedMin) },
  { title: 'planned_min', figure: (row) => row.plannedMin },
  { title: 'worked_min', figure: (row) => row.workedMin },
  { title: 'forecast_cost', figure: (row) => knownCost(row.forecastCost, row.unpricedShifts) },
  { title: 'cost', figure: (row) => knownCost(row.actualCost, row.unpricedEntries) },
  { title: 'rebill_amount', figure: (row) => row.rebillAmount },
  { title: 'entries', figure: (row) => row.entryCount },
  { title: 'entries_without_cost', figure: (row) => row.unpricedEntries },
  { title: 'late_entries', figure: (row) => row.lateEntries },
  { title: 'on_time_percent', figure: percentOnTime },
];

export async function statisticsFile(ctx: Context, filter: StatisticsFilter): Promise<Download> {
  const rows = await selectStatistics(ctx, filter).orderBy('sortKey').execute();
  const subject: CsvColumn<StatisticsRow> = { title: filter.by, text: (row) => row.name };
  return {
    name: `statistics-by-${filter.by}-${filter.from}-${filter.to}.csv`,
    type: CSV_TYPE,
    body: streamed(ctx, () => csvFile([subject, ...FIGURES], [rows], ctx.actor.language)),
  };
}
