import { ApiError, notFound } from '@timesheet/core/api/error';
import { recordEvents } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import { lockPrices, takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { repriceEntries } from '../rates/reprice-entries';
import { unmarkBilled } from './billed-entries';
import { announceStatement } from './read-statements';

/** Its hours become unbilled again, and take up any rate that was changed while they were billed. */
export async function voidStatement(ctx: Context, id: string, reason: string): Promise<void> {
  const { db, now } = ctx;
  await takeTurn(db, 'statements');
  const statement =
    (await db.selectFrom('statements').selectAll().where('id', '=', id).executeTakeFirst()) ??
    notFound();
  if (statement.voidedAt) throw new ApiError('wrong_status');

  await db
    .updateTable('statements')
    .set({ voidedAt: now, voidReason: reason })
    .where('id', '=', id)
    .execute();
  const freedIds = await unmarkBilled(db, statement);
  await lockPrices(db);
  await repriceEntries(ctx, isAnyOf('timeEntries.id', freedIds));

  const { number, clientName, siteIds } = statement;
  await recordEvents(ctx, [{ change: { type: 'statement.voided', number, clientName, reason } }]);
  announceStatement(ctx, siteIds);
}
