import { ApiError } from '@timesheet/core/api/error';
import type { ExportGap, PresetName, PresetSettings } from '@timesheet/core/api/pay-exports';
import { categoriesIn, inPayOrder, minutesIn } from '@timesheet/core/labour/categories';
import { groupBy } from '@timesheet/core/lists';
import { decimalHours } from '@timesheet/core/money/amounts';
import { exportGaps } from '@timesheet/core/payroll/export-gaps';
import type { PaySummary } from '@timesheet/core/payroll/pay-sheet';
import { LEFT_OUT, PRESETS, type Preset } from '@timesheet/core/payroll/presets';
import { describeGap } from '@timesheet/core/payroll/words';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { selectSummaries } from '../payroll/frozen-sheets';
import { rulebookOf } from '../payroll/periods';
import { PRESET_LAYOUTS, type CodedPerson } from './preset-layouts';
import { getPresetSettings } from './settings';
import { startExport } from './start-export';

const GAPS_IN_MESSAGE = 10;
const GAPS_LISTED = 100;

function refusal({ actor }: Context, gaps: ExportGap[]): ApiError {
  const named = gaps.slice(0, GAPS_IN_MESSAGE).map((gap) => describeGap(gap, actor.language));
  if (gaps.length > named.length) named.push('…');
  return new ApiError('export_incomplete', {
    values: { gaps: named.join(' ') },
    gaps: gaps.slice(0, GAPS_LISTED),
    gapCount: gaps.length,
  });
}

/** Categories that share a code are added up: some programs keep only a code's last row. */
function withCodes(
  { name, payrollNumber, figures: { minutes } }: PaySummary,
  preset: Preset,
  { codes }: PresetSettings,
): CodedPerson {
  const categories = inPayOrder(categoriesIn(minutes)).filter(
    (category) => !preset.columns.includes(category),
  );
  const coded = [...groupBy(categories, (category) => codes[category] ?? '')]
    .filter(([code]) => code !== '' && code !== LEFT_OUT)
    .map(([code, shared]): [string, string] => [code, decimalHours(minutesIn(minutes, shared))]);
  return { name, payrollNumber: payrollNumber ?? '', minutes, coded };
}

/** Frozen hours under today's codes and payroll numbers, so that a wrong one can be put right. */
export async function exportPayrollFile(
  ctx: Context,
  periodId: string,
  name: PresetName,
): Promise<Download> {
  const period = await startExport(ctx, periodId);
  if (!period.locked) throw new ApiError('period_not_locked');
  const preset = PRESETS[name];
  const settings = await getPresetSettings(ctx, name);
  const frozen = await selectSummaries(ctx.db, period.id)
    .select(
      sql<string | null>`(SELECT payroll_number FROM users WHERE id = user_id)`.as('presentNumber'),
    )
    .orderBy('sortName')
    .orderBy('userId')
    .execute();
  const people = frozen.map((person) => ({
    ...person,
    payrollNumber: person.presentNumber ?? person.payrollNumber,
  }));

  const gaps = exportGaps(preset, settings, people, (await rulebookOf(ctx, period)).sets);
  if (gaps.length > 0) throw refusal(ctx, gaps);
  return PRESET_LAYOUTS[name](
    people.map((person) => withCodes(person, preset, settings)),
    period,
    settings.identifiers,
  );
}
