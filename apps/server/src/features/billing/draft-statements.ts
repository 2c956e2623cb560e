import { notFound } from '@timesheet/core/api/error';
import type { Draft, StatementLine } from '@timesheet/core/api/statements';
import { outstandingCharges } from '@timesheet/core/billing/charges';
import { linesOf, totalsOf, type Line } from '@timesheet/core/billing/lines';
import { hasSurcharges, NO_SURCHARGES, type Surcharges } from '@timesheet/core/billing/surcharges';
import { unique } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { loadHolidays } from '../labour/holidays';
import { loadTerms } from '../labour/rulebook';
import { readLedger, type Ledger } from './ledger';
import { nameLines } from './name-lines';
import { findUnbilled } from './unbilled-entries';

export interface FullDraft extends Draft {
  surcharges: Surcharges;
  lines: Line[];
  ledger: Ledger;
}

async function countWaiting(db: Db, { from, to }: DateRange): Promise<Map<string, number>> {
  const { rows } = await sql<{ clientId: string; count: number }>`
    SELECT client_id, count(*) FROM time_entries JOIN sites ON sites.id = site_id
    WHERE status = 'submitted' AND kind = 'work' AND work_date BETWEEN ${from} AND ${to}
    GROUP BY client_id`.execute(db);
  return new Map(rows.map(({ clientId, count }) => [clientId, count]));
}

/** One client at a time, by name, so that a large agency's week is never in memory at once. */
export async function* draftStatements(
  ctx: Context,
  range: DateRange,
  clientIds?: string[],
): AsyncGenerator<FullDraft, undefined> {
  const { db, company } = ctx;
  const clients = await db
    .selectFrom('clients')
    .leftJoin('billingTerms', 'billingTerms.clientId', 'clients.id')
    .select(['id', 'name', 'orderReference', 'surcharges'])
    .where(clientIds ? isAnyOf('id', clientIds) : sql<boolean>`true`)
    .orderBy('sortName')
    .execute();
  if (clientIds && clients.length < unique(clientIds).length) notFound('clientId');
  const calendar = (await loadTerms(ctx))({ rules: null, labourTerms: {} });
  const getUnbilled = await findUnbilled(db, range, clientIds);
  const waiting = await countWaiting(db, range);

  for (const client of clients) {
    const surcharges = client.surcharges ?? NO_SURCHARGES;
    const ledger = await readLedger(ctx, { id: client.id, surcharges }, getUnbilled(client.id));
    if ([surcharges, ...ledger.billed.map((charge) => charge.surcharges)].some(hasSurcharges)) {
      await loadHolidays(ctx.services.scripts, [calendar], ledger.validated);
    }
    const entryIds = new Set(ledger.dueEntries.map(({ entryId }) => entryId));
    const { charges, unpricedMin } = outstandingCharges({
      ...ledger,
      entryIds,
      surcharges,
      calendar,
    });
    const lines = linesOf(charges, range, company.currency);
    yield {
      ...totalsOf(lines, company.currency),
      clientId: client.id,
      clientName: client.name,
      orderReference: client.orderReference ?? '',
      unpricedMin,
      hasAdjustments: lines.some(({ adjustment }) => adjustment),
      isEmpty: lines.length === 0,
      waitingCount: waiting.get(client.id) ?? 0,
      surcharges,
      lines,
      ledger,
    };
  }
}

export async function listDrafts(ctx: Context, range: DateRange): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for await (const { lines, ledger: _ledger, ...draft } of draftStatements(ctx, range)) {
    if (lines.length + draft.unpricedMin + draft.waitingCount > 0) drafts.push(draft);
  }
  return drafts;
}

export async function previewStatement(
  ctx: Context,
  clientId: string,
  range: DateRange,
): Promise<Draft & { lines: StatementLine[] }> {
  const { value: draft = notFound() } = await draftStatements(ctx, range, [clientId]).next();
  return { ...draft, lines: await nameLines(ctx.db, draft.lines) };
}
