import { randomUUID } from 'node:crypto';
import type { ClientChanges, NewClient } from '@timesheet/core/api/clients';
import { notFound } from '@timesheet/core/api/error';
import { inBatches } from '../../db/expressions';
import { patchRows } from '../../db/patch-rows';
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

export async function updateClients(
  ctx: Context,
  updates: (ClientChanges & { id: string })[],
): Promise<void> {
  await setRates(
    ctx,
    updates.flatMap(({ id, billRate, effectiveFrom }) =>
      billRate ? { kind: 'bill', clientId: id, amount: billRate, effectiveFrom } : [],
    ),
  );
  const patches = updates.map(({ billRate: _rate, effectiveFrom: _date, ...fields }) => fields);
  if ((await patchRows(ctx.db, 'clients', patches)) < updates.length) notFound();
  ctx.announce('clients');
}
