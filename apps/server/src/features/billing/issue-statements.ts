import { ApiError } from '@timesheet/core/api/error';
import type { Order } from '@timesheet/core/api/statements';
import { unique } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { markBilled } from './billed-entries';
import { draftStatements, type FullDraft } from './draft-statements';
import { announceStatement } from './read-statements';
import { storeLines } from './store-lines';

async function issueStatement(ctx: Context, range: DateRange, draft: FullDraft): Promise<string> {
  const { db, company, now } = ctx;
  const { clientId, clientName, orderReference, surcharges, billedMin, total } = draft;
  const siteIds = unique(draft.lines.map(({ siteId }) => siteId));
  const { id, number } = await db
    .insertInto('statements')
    .values({
      // Not a sequence: a transaction that fails must leave no gap.
      number: sql`(SELECT coalesce(max(number), 0) + 1 FROM statements)`,
      clientId,
      clientName,
      orderReference,
      surcharges,
      billedMin,
      total,
      siteIds,
      fromDate: range.from,
      toDate: range.to,
      companyName: company.name,
      currency: company.currency,
      issuedAt: now,
      issuedOn: dateIn(now, company.timeZone),
    })
    .returning(['id', 'number'])
    .executeTakeFirstOrThrow();
  await storeLines(ctx, id, draft);
  await markBilled(db, { id, clientId }, draft.ledger.dueEntries);
  await recordEvents(ctx, [{ change: { type: 'statement.issued', number, clientName } }]);
  announceStatement(ctx, siteIds);
  return id;
}

/** Returns the new statements' ids. A client with nothing to bill gets none. */
export async function issueStatements(
  ctx: Context,
  range: DateRange,
  orders: Order[],
): Promise<string[]> {
  await takeTurn(ctx.db, 'statements');
  const ordersByClient = new Map(orders.map((order) => [order.clientId, order]));
  const ids: string[] = [];
  for await (const draft of draftStatements(ctx, range, [...ordersByClient.keys()])) {
    const { expectedTotal = draft.total, orderReference = draft.orderReference } =
      ordersByClient.get(draft.clientId) ?? {};
    if (draft.unpricedMin > 0)
      throw new ApiError('bill_rate_missing', { values: { client: draft.clientName } });
    if (draft.isEmpty) continue;
    if (Number(expectedTotal) !== Number(draft.total)) throw new ApiError('stale_version');
    ids.push(await issueStatement(ctx, range, { ...draft, orderReference }));
  }
  if (ids.length === 0) throw new ApiError('nothing_to_bill');
  return ids;
}
