import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@timesheet/core/api/error';
import { changeFlags } from '@timesheet/core/entries/flags';
import { sql, type RawBuilder } from 'kysely';
import { holdDates } from '../../db/locks';
import { prepare } from '../../db/prepare';
import type { CompanyContext } from '../../http/context';
import { deriveEntry } from './derive-entry';
import { announceEntries, isLocked, type EntryRow } from './entry-rows';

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
  const { derived } = await deriveEntry(ctx, entry);
  const isSettled =
    entry.status !== 'submitted' || isLocked(entry, await holdDates(ctx.db, [entry.workDate]));
  const next = isSettled
    ? { ...entry, flags: changeFlags(entry.flags, { overlap: derived.flags.includes('overlap') }) }
    : { ...derived, version: entry.version + Number(derived.workedMin !== entry.workedMin) };
  if (!isDeepStrictEqual(next, entry)) await write(ctx, next);
}

/** For when an entry starts or stops counting: its neighbours' overlaps and assumed breaks follow. */
export async function reassessNeighbours(ctx: CompanyContext, entry: EntryRow): Promise<void> {
  const { neighbours } = await deriveEntry(ctx, entry);
  for (const neighbour of neighbours) await reassess(ctx, neighbour);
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
  const { derived, neighbours } = await deriveEntry(ctx, draft, before);
  const open = neighbours.find(({ status }) => status === 'open');
  if (open && !draft.clockOut) throw new ApiError('entry_already_open', { entryId: open.id });

  const entry: EntryRow = {
    ...derived,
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
