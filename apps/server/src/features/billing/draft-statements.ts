import { notFound } from '@timesheet/core/api/error';
import type { Draft, StatementLine } from '@timesheet/core/api/statements';
import { outstandingCharges } from '@timesheet/core/billing/charges';
import { linesOf, totalsOf, type Line } from '@timesheet/core/billing/lines';
import { CHARGE_KINDS, NO_SURCHARGES, type Surcharges } from '@timesheet/core/billing/surcharges';
import { unique } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { loadTerms } from '../labour/rulebook';
import { readLedger, type Ledger } from './ledger';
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

/** Gives lines today's names, and the order in which they are printed: by person, adjustments last. */
export async function nameLines(db: Db, lines: Line[]): Promise<(Line & StatementLine)[]> {
  const isNamed = isAnyOf(
    'id',
    unique(lines.flatMap(({ userId, siteId, missionId }) => [userId, siteId, missionId ?? siteId])),
  );
  const { rows } = await sql<{ id: string; name: string }>`
    SELECT id, name, sort_name FROM users WHERE ${isNamed}
    UNION ALL SELECT id, name, sort_name FROM sites WHERE ${isNamed}
    UNION ALL SELECT id, title, sort_name FROM missions WHERE ${isNamed}
    ORDER BY sort_name, id`.execute(db);
  const known = new Map<string | null, { name: string; rank: number }>(
    rows.map(({ id, name }, rank) => [id, { name, rank }]),
  );
  const rankOf = (id: string | null): number => known.get(id)?.rank ?? -1;

  return lines
    .map((line) => ({
      ...line,
      personName: known.get(line.userId)?.name ?? '',
      siteName: known.get(line.siteId)?.name ?? '',
      missionTitle: known.get(line.missionId)?.name ?? null,
    }))
    .sort(
      (a, b) =>
        Number(a.adjustment) - Number(b.adjustment) ||
        rankOf(a.userId) - rankOf(b.userId) ||
        rankOf(a.siteId) - rankOf(b.siteId) ||
        rankOf(a.missionId) - rankOf(b.missionId) ||
        CHARGE_KINDS.indexOf(a.kind) - CHARGE_KINDS.indexOf(b.kind) ||
        Number(a.rate) - Number(b.rate) ||
        b.minutes - a.minutes,
    );
}

export async function previewStatement(
  ctx: Context,
  clientId: string,
  range: DateRange,
): Promise<Draft & { lines: StatementLine[] }> {
  const { value: draft = notFound() } = await draftStatements(ctx, range, [clientId]).next();
  return { ...draft, lines: await nameLines(ctx.db, draft.lines) };
}
