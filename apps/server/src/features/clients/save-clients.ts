import { randomUUID } from 'node:crypto';
import type { ClientChanges, NewClient } from '@timesheet/core/api/clients';
import { notFound } from '@timesheet/core/api/error';
import { inBatches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { setRates } from '../rates/set-rates';

/** Returns the new ids, in order. */
export async function createClients(ctx: Context, clients: NewClient[]): Promise<string[]> {
  const created = clients.map(({ billRate, ...fields }) => ({
    billRate,
    row: { ...fields, id: randomUUID() },
  }));
  for (const batch of inBatches(created)) {
    await ctx.db
      .insertInto('clients')
      .values(batch.map(({ row }) => row))
      .execute();
  }
  await setRates(
    ctx,
    created.flatMap(({ row, billRate }) =>
      billRate ? { kind: 'bill', clientId: row.id, amount: billRate } : [],
    ),
  );
  ctx.announce('clients');
  return created.map(({ row }) => row.id);
}

export async function updateClient(
  ctx: Context,
  id: string,
  changes: ClientChanges,
): Promise<void> {
  const { billRate, effectiveFrom, ...fields } = changes;
  if (billRate)
    await setRates(ctx, [{ kind: 'bill', clientId: id, amount: billRate, effectiveFrom }]);
  const { numUpdatedRows } = await ctx.db
    .updateTable('clients')
    .set({ id, ...fields })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) notFound();
  ctx.announce('clients');
}
