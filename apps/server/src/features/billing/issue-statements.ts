import { ApiError } from '@timesheet/core/api/error';
import type { Order } from '@timesheet/core/api/statements';
import { byId, unique } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { dateIn, wallClock } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { inBatches, isAnyOf, jsonb } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { lookAgainAt, markBilled } from './billed-entries';
import { draftStatements, nameLines, type FullDraft } from './draft-statements';
import type { ValidatedEntry } from './ledger';
import { announceStatement } from './read-statements';

function detailOf({
  start,
  end,
  timeZone,
  breakMin,
  validatorId,
  validatorName,
}: ValidatedEntry): object {
  const times = `${wallClock(start, timeZone).time}–${wallClock(end, timeZone).time}`;
  return { times, breakMin, validatorId, validatorName };
}

async function storeLines(db: Db, statementId: string, draft: FullDraft): Promise<void> {
  const entries = byId(draft.validated);
  const lines = (await nameLines(db, draft.lines)).map((line, position) => ({ ...line, position }));
  const charges = lines.flatMap(({ position, ...line }) =>
    line.charges.map((charge) => {
      const entry = entries.get(charge.entryId);
      return { ...charge, position, ...(entry && detailOf(entry)) };
    }),
  );

  for (const batch of inBatches(lines.map((line) => ({ ...line, charges: undefined })))) {
    await sql`
      INSERT INTO statement_lines (statement_id, position, user_id, site_id, mission_id, person_name,
        site_name, mission_title, kind, percent, adjustment, minutes, rate, amount)
      SELECT ${statementId}, * FROM jsonb_to_recordset(${jsonb(batch)}) AS (
        position integer, "userId" uuid, "siteId" uuid, "missionId" uuid, "personName" text,
        "siteName" text, "missionTitle" text, kind text, percent integer, adjustment boolean,
        minutes integer, rate numeric, amount numeric)`.execute(db);
  }
  for (const batch of inBatches(charges)) {
    await sql`
      INSERT INTO statement_charges (statement_id, position, entry_id, work_date, bill_rate, minutes,
        amount, times, break_min, validator_id, validator_name)
      SELECT ${statementId}, * FROM jsonb_to_recordset(${jsonb(batch)}) AS (
        position integer, "entryId" uuid, "workDate" date, "billRate" numeric, minutes integer,
        amount numeric, times text, "breakMin" integer, "validatorId" uuid, "validatorName" text)`.execute(
      db,
    );
  }
}

async function issue(ctx: Context, range: DateRange, draft: FullDraft): Promise<string> {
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
  await storeLines(db, id, draft);
  await markBilled(db, { id, clientId }, draft.unbilled);
  await lookAgainAt(db, clientId, isAnyOf('entryId', draft.provisionalIds));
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
    ids.push(await issue(ctx, range, { ...draft, orderReference }));
  }
  if (ids.length === 0) throw new ApiError('nothing_to_bill');
  return ids;
}
