import type { Money } from '@timesheet/core/money/amounts';
import { PLANNERS } from '@timesheet/core/roles';
import type { Context } from '../../http/context';
import { getSite } from '../sites/read-sites';

export async function setBudget(
  ctx: Context,
  siteId: string,
  weeklyAmount: Money | null,
): Promise<void> {
  const { db, announce } = ctx;
  await getSite(ctx, siteId);
  if (weeklyAmount === null)
    await db.deleteFrom('siteBudgets').where('siteId', '=', siteId).execute();
  else {
    await db
      .insertInto('siteBudgets')
      .values({ siteId, weeklyAmount })
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'siteId']).doUpdateSet({ weeklyAmount }),
      )
      .execute();
  }
  announce('shifts', { siteIds: [siteId], roles: PLANNERS });
}
