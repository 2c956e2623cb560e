import { notFound } from '@timesheet/core/api/error';
import type { Page } from '@timesheet/core/api/paging';
import { rateRoutes, type Rate } from '@timesheet/core/api/rates';
import { sql, type Expression } from 'kysely';
import { onePage } from '../../db/paginate';
import type { Db } from '../../db/transaction';
import { implement, type Feature } from '../../http/feature';
import { getClient } from '../clients/read-clients';
import { personScope } from '../sites/scope';

async function history(db: Db, whose: Expression<boolean>): Promise<Page<Rate>> {
  const newestFirst = db
    .selectFrom('rates')
    .select(['amount', 'effectiveFrom'])
    .where(whose)
    .orderBy('effectiveFrom', (order) => order.desc().nullsLast());
  return onePage(await newestFirst.execute());
}

export const rates: Feature = {
  handlers: [
    implement(rateRoutes.ofPerson, async ({ db, actor }, { params: { id } }) => {
      const person = db
        .selectFrom('users')
        .select('id')
        .where('id', '=', id)
        .where(personScope(actor, 'users.id'));
      if (!(await person.executeTakeFirst())) notFound();
      return history(db, sql`kind = 'cost' AND user_id = ${id}`);
    }),
    implement(rateRoutes.ofClient, async (ctx, { params }) => {
      const { id } = await getClient(ctx, params.id);
      return history(ctx.db, sql`client_id = ${id} AND user_id IS NULL AND mission_id IS NULL`);
    }),
  ],
};
