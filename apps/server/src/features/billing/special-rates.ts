import type { NewSpecialRate, SpecialRate } from '@timesheet/core/api/billing';
import { notFound } from '@timesheet/core/api/error';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { lockPrices } from '../../db/locks';
import type { Context } from '../../http/context';
import { getClient } from '../clients/read-clients';
import { billRateOn } from '../rates/rate-on';
import { repriceEntries } from '../rates/reprice-entries';
import { setRates } from '../rates/set-rates';
import { personScope, siteScope } from '../sites/scope';

export async function listSpecialRates(ctx: Context, clientId: string): Promise<SpecialRate[]> {
  const { db, actor } = ctx;
  await getClient(ctx, clientId);
  const { rows } = await sql<SpecialRate>`
    SELECT rates.id, 'person' AS subject, name, sort_name, amount, effective_from
    FROM rates JOIN users ON users.id = user_id
    WHERE rates.client_id = ${clientId} AND ${personScope(actor, 'users.id')}
    UNION ALL
    SELECT rates.id, 'mission', title, sort_name, amount, effective_from
    FROM rates JOIN missions ON missions.id = mission_id
    WHERE rates.client_id = ${clientId} AND ${siteScope(actor, 'missions.siteId')}
    ORDER BY subject, sort_name, effective_from DESC`.execute(db);
  return rows;
}

export async function setSpecialRate(
  ctx: Context,
  clientId: string,
  { subject, subjectId, ...rate }: NewSpecialRate,
): Promise<void> {
  await getClient(ctx, clientId);
  const isPerson = subject === 'person';
  const candidates = isPerson
    ? sql`SELECT FROM users WHERE id = ${subjectId} AND role <> 'client'`
    : sql`SELECT FROM missions JOIN sites ON sites.id = site_id
        WHERE missions.id = ${subjectId} AND client_id = ${clientId}`;
  if ((await candidates.execute(ctx.db)).rows.length === 0) notFound('subjectId');
  await setRates(ctx, [
    { ...rate, kind: 'bill', clientId, [isPerson ? 'userId' : 'missionId']: subjectId },
  ]);
}

export async function removeSpecialRate(ctx: Context, id: string): Promise<void> {
  const { db } = ctx;
  await lockPrices(db);
  const removed = await db
    .deleteFrom('rates')
    .where(sql<boolean>`id = ${id} AND kind = 'bill' AND coalesce(user_id, mission_id) IS NOT NULL`)
    .returning(['clientId', 'userId', 'missionId', 'effectiveFrom'])
    .executeTakeFirst();
  if (!removed) notFound();

  const { clientId, userId, missionId, effectiveFrom } = removed;
  await repriceEntries(ctx, sql`sites.client_id = ${clientId}`);
  // The audit trail shows a removal as a change to the rate that takes over.
  const { amount } = await db
    .selectNoFrom(billRateOn(effectiveFrom, removed).as('amount'))
    .executeTakeFirstOrThrow();
  if (amount) {
    await recordEvents(ctx, [
      {
        userId,
        missionId,
        change: { type: 'rate.changed', kind: 'bill', clientId, amount, effectiveFrom },
      },
    ]);
  }
  ctx.announce('rates');
}
