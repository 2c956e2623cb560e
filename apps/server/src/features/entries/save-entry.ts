import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@timesheet/core/api/error';
import { assessEntry } from '@timesheet/core/entries/assess';
import { changeFlags } from '@timesheet/core/entries/flags';
import { earliest, latest } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { jsonb } from '../../db/expressions';
import { holdDates } from '../../db/locks';
import { prepared, type Db } from '../../db/transaction';
import type { CompanyContext } from '../../http/context';
import { billRateOn, hourlyCostOn } from '../rates/rate-on';
import { priceEntry } from '../rates/reprice-entries';
import { announceEntries, greatestDistanceM, isLocked, type EntryRow } from './entry-rows';

/** The person's other entries that are open, or share time or a shift with either state of this one. */
function findNeighbours(db: Db, entry: EntryRow, before = entry): Promise<EntryRow[]> {
  const start = earliest(entry.clockIn, before.clockIn);
  const end = latest(entry.clockOut ?? start, before.clockOut ?? start);
  return db
    .selectFrom('timeEntries')
    .selectAll()
    .where(
      sql<boolean>`id <> ${entry.id} AND (
        (user_id = ${entry.userId} AND clock_out IS NULL)
        OR (user_id = ${entry.userId} AND clock_out > ${start} AND clock_in < ${end})
        OR (shift_id IN (${entry.shiftId}, ${before.shiftId}) AND user_id = ${entry.userId}))`,
    )
    .$call(prepared)
    .execute();
}

/** Fills in what follows from the entry's times: minutes, flags and money. */
async function derive(
  { db, company }: CompanyContext,
  entry: EntryRow,
  neighbours: EntryRow[],
): Promise<EntryRow> {
  const { workDate, userId, missionId } = entry;
  const clientId = entry.kind === 'work' ? sql.ref('sites.clientId') : null;
  const { radiusM, ...rates } = await db
    .selectFrom('sites')
    .select([
      'radiusM',
      hourlyCostOn(workDate, userId).as('hourlyCost'),
      billRateOn(workDate, { clientId, missionId, userId }).as('billRate'),
    ])
    .where('id', '=', entry.siteId)
    .$call(prepared)
    .executeTakeFirstOrThrow();

  const { flags, ...time } = assessEntry(
    {
      ...entry,
      confirmedBreakMin: entry.confirmedBreakMin?.value,
      distanceM: greatestDistanceM(entry),
      radiusM,
    },
    neighbours,
  );
  const prices = priceEntry(time.workedMin, rates, company.currency);
  return { ...entry, ...time, ...prices, flags: changeFlags(entry.flags, flags) };
}

async function write(ctx: CompanyContext, entry: EntryRow, isNew = false): Promise<void> {
  // Locking a period stamps carried entries without the person's lock, so the stamp is never written back.
  const values = { ...entry, breaks: jsonb(entry.breaks), paidPeriodId: undefined };
  await (isNew
    ? ctx.db.insertInto('timeEntries').values(values).$call(prepared).execute()
    : ctx.db
        .updateTable('timeEntries')
        .set(values)
        .where('id', '=', entry.id)
        .$call(prepared)
        .execute());
  announceEntries(ctx, [entry]);
}

async function reassess(ctx: CompanyContext, entry: EntryRow): Promise<void> {
  const derived = await derive(ctx, entry, await findNeighbours(ctx.db, entry));
  const isSettled =
    entry.status !== 'submitted' || isLocked(entry, await holdDates(ctx.db, [entry.workDate]));
  const next = isSettled
    ? { ...entry, flags: changeFlags(entry.flags, { overlap: derived.flags.includes('overlap') }) }
    : { ...derived, version: entry.version + Number(derived.workedMin !== entry.workedMin) };
  if (!isDeepStrictEqual(next, entry)) await write(ctx, next);
}

/** For when an entry starts or stops counting: its neighbours' overlaps and assumed breaks follow. */
export async function reassessNeighbours(ctx: CompanyContext, entry: EntryRow): Promise<void> {
  for (const neighbour of await findNeighbours(ctx.db, entry)) await reassess(ctx, neighbour);
}

/** Stores a new version whose hours and amounts stay as they are. */
export function saveMarks(ctx: CompanyContext, entry: EntryRow): Promise<void> {
  return write(ctx, { ...entry, version: entry.version + 1 });
}

/**
 * The one way in which an entry's times are stored. It comes out open or submitted, assessed and
 * priced. The caller holds the person's lock and the entry's old and new dates.
 */
export async function saveEntry(
  ctx: CompanyContext,
  draft: EntryRow,
  before?: EntryRow,
): Promise<EntryRow> {
  const neighbours = await findNeighbours(ctx.db, draft, before);
  const open = neighbours.find(({ status }) => status === 'open');
  if (open && !draft.clockOut) throw new ApiError('entry_already_open', { entryId: open.id });

  const entry: EntryRow = {
    ...(await derive(ctx, draft, neighbours)),
    status: draft.clockOut ? 'submitted' : 'open',
    decidedBy: null,
    decidedAt: null,
    rejectReason: null,
    version: draft.version + 1,
  };
  await write(ctx, entry, !before);
  if (before && before.siteId !== entry.siteId) announceEntries(ctx, [before]);
  for (const neighbour of neighbours) if (neighbour !== open) await reassess(ctx, neighbour);
  return entry;
}
