import { notFound } from '@timesheet/core/api/error';
import type { PresetName, PresetSettings } from '@timesheet/core/api/pay-exports';
import { PRESETS } from '@timesheet/core/payroll/presets';
import type { Context } from '../../http/context';

export async function getPresetSettings(
  { db }: Context,
  preset: PresetName,
): Promise<PresetSettings> {
  const saved = await db
    .selectFrom('payrollSoftware')
    .select('settings')
    .where('preset', '=', preset)
    .executeTakeFirst();
  return saved?.settings ?? { codes: PRESETS[preset].usualCodes, identifiers: {} };
}

export async function savePresetSettings(
  { db, announce }: Context,
  preset: PresetName,
  settings: PresetSettings,
): Promise<PresetSettings> {
  await db
    .insertInto('payrollSoftware')
    .values({ preset, settings })
    .onConflict((conflict) => conflict.columns(['companyId', 'preset']).doUpdateSet({ settings }))
    .execute();
  announce('payPeriods');
  return settings;
}

/** The one detail of a person that payroll can change without an admin. */
export async function setPayrollNumber(
  { db, announce }: Context,
  userId: string,
  payrollNumber: string,
): Promise<void> {
  const update = db
    .updateTable('users')
    .set({ payrollNumber })
    .where('id', '=', userId)
    .where('role', '<>', 'client');
  if (!(await update.returning('id').executeTakeFirst())) notFound();
  announce('people');
}
