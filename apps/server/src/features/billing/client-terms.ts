import type { BillingTerms } from '@timesheet/core/api/billing';
import { NO_SURCHARGES } from '@timesheet/core/billing/surcharges';
import type { Context } from '../../http/context';
import { getClient } from '../clients/read-clients';

export async function readBillingTerms(ctx: Context, clientId: string): Promise<BillingTerms> {
  await getClient(ctx, clientId);
  const saved = await ctx.db
    .selectFrom('billingTerms')
    .selectAll()
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return { orderReference: saved?.orderReference ?? '', ...(saved?.surcharges ?? NO_SURCHARGES) };
}

export async function saveBillingTerms(
  ctx: Context,
  clientId: string,
  terms: BillingTerms,
): Promise<BillingTerms> {
  const { orderReference, ...surcharges } = terms;
  await getClient(ctx, clientId);
  await ctx.db
    .insertInto('billingTerms')
    .values({ clientId, orderReference, surcharges })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'clientId']).doUpdateSet({ orderReference, surcharges }),
    )
    .execute();
  ctx.announce('rates');
  return terms;
}
