import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@timesheet/core/api/error';
import { assessEntry } from '@timesheet/core/entries/assess';
import { changeFlags } from '@timesheet/core/entries/flags';
import { only } from '@timesheet/core/lists';
import { earliest, latest, type Span } from '@timesheet/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { holdDates } from '../../db/locks';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { CompanyContext } from '../../http/context';
import { billRateOn, hourlyCostOn } from '../rates/rate-on';
import { priceEntry } from '../rates/reprice-entries';
import { announceEntries, greatestDistanceM, isLocked, type EntryRow } from './entry-rows';

interface Surroundings extends Span, Pick<EntryRow, 'id' | 'userId' | 'shiftId'> {
  oldShiftId: string | null;
}

// The subqueries hide null shift ids from PostgreSQL, which would plan again for each punch.
const selectNeighbours = prepare(
  (db, { id, userId, start, end, shiftId, oldShiftId }: Surroundings) =>
    db
      .selectFrom('timeEntries')
      .selectAll()
      .where(
        sql<boolean>`id <> ${id} AND (
        (user_id = ${userId} AND clock_out IS NULL)
        OR (user_id = ${userId} AND clock_out > ${start} AND clock_in < ${end})
        OR (shift_id IN ((SELECT ${shiftId}::uuid), (SELECT ${oldShiftId}::uuid)) AND user_id = ${userId}))`,
      ),
);

/** The person's other entries that are open, or share time or a shift with either state of this one. */
function findNeighbours(db: Db, entry: EntryRow, before = entry): Promise<EntryRow[]> {
  const start = earliest(entry.clockIn, before.clockIn);
  const end = latest(entry.clockOut ?? start, before.clockOut ?? start);
  const { id, userId, shiftId } = entry;
  return selectNeighbours(db, { id, userId, start, end, shiftId, oldShiftId: before.shiftId });
}

const selectTerms = prepare((db, { kind, siteId, workDate, userId, missionId }: EntryRow) => {
  const clientId = sql`CASE WHEN ${kind} = 'work' THEN sites.client_id END`;
  return db
    .selectFrom('sites')
    .select([
      'radiusM',
      hourlyCostOn(workDate, userId).as('hourlyCost'),
      billRateOn(workDate, { clientId, missionId, userId }).as('billRate'),
    ])
    .where('id', '=', siteId);
});

/** Fills in what follows from the entry's times: minutes, flags and money. */
async function derive(
  { db, company }: CompanyContext,
  entry: EntryRow,
  neighbours: EntryRow[],
): Promise<EntryRow> {
  const { radiusM, ...rates } = only(await selectTerms(db, entry));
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

type Stored = EntryRow & { breaksJson: string };
type Columns = Omit<EntryRow, 'breaks' | 'paidPeriodId'> & {
  breaks: RawBuilder<EntryRow['breaks']>;
  paidPeriodId: undefined;
};

/** Locking a period stamps carried entries without the person's lock, so the stamp is left out. */
const columnsOf = ({ breaksJson, ...entry }: Stored): Columns => ({
  ...entry,
  breaks: sql`${breaksJson}::jsonb`,
  paidPeriodId: undefined,
});
const insert = prepare((db, entry: Stored) =>
  db.insertInto('timeEntries').values(columnsOf(entry)),
);
const update = prepare((db, entry: Stored) =>
  db.updateTable('timeEntries').set(columnsOf(entry)).where('id', '=', entry.id),
);

async function write(ctx: CompanyContext, entry: EntryRow, isNew = false): Promise<void> {
  await (isNew ? insert : update)(ctx.db, { ...entry, breaksJson: JSON.stringify(entry.breaks) });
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
    proposal: null,
    version: draft.version + 1,
  };
  await write(ctx, entry, !before);
  if (before && before.siteId !== entry.siteId) announceEntries(ctx, [before]);
  for (const neighbour of neighbours) if (neighbour !== open) await reassess(ctx, neighbour);
  return entry;
}
