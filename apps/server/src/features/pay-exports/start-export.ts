import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { recordEvents } from '../../db/events';
import type { Context } from '../../http/context';
import { getPeriod } from '../payroll/periods';

/** The first download of a locked period makes its lock final. A draft's download changes nothing. */
export async function startExport(ctx: Context, id: string): Promise<PayPeriod> {
  const first = await ctx.db
    .updateTable('payPeriods')
    .set({ exportedAt: ctx.now })
    .where('id', '=', id)
    .where('lockedAt', 'is not', null)
    .where('exportedAt', 'is', null)
    .returning(['startDate as start', 'endDate as end'])
    .executeTakeFirst();
  if (first) {
    await recordEvents(ctx, [{ change: { type: 'period.exported', ...first } }]);
    ctx.announce('payPeriods');
  }
  return getPeriod(ctx.db, id);
}

export function fileName(
  { start, end, exportedAt }: PayPeriod,
  subject: string,
  extension: string,
): string {
  return `${subject}-${start}-to-${end}${exportedAt ? '' : '-draft'}.${extension}`;
}
