import type { BulkOutcome, SeenEntry } from '@timesheet/core/api/decisions';
import type { EntryChange } from '@timesheet/core/api/entry-events';
import { entriesOverlap } from '@timesheet/core/entries/assess';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import { holdDates } from '../../db/locks';
import type { Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { announceEntries, entryEvent, type EntryRow } from './entry-rows';
import { notifyWorkers } from './notify-workers';
import { reassessNeighbours } from './save-entry';
import { obstacleTo, takeEntries } from './take-entries';

const TRANSITIONS = {
  'entry.validated': { from: ['submitted'], to: 'validated' },
  'entry.rejected': { from: ['submitted'], to: 'rejected' },
  'entry.reopened': { from: ['validated', 'rejected'], to: 'submitted' },
} as const;

export type Decision = Extract<EntryChange, { type: keyof typeof TRANSITIONS }>;

async function obstacleToValidating(
  { db, actor }: Context,
  entry: EntryRow,
  accepted: EntryRow[],
): Promise<Problem | null> {
  if (entry.userId === actor.id && actor.role !== 'admin') return 'own_hours';
  if (entry.flags.includes('end_before_start')) return 'entry_needs_correction';
  if (!entry.flags.includes('overlap')) return null;

  const validated = await db
    .selectFrom('timeEntries')
    .select(['clockIn', 'clockOut'])
    .where('userId', '=', entry.userId)
    .where('clockOut', '>', entry.clockIn)
    .where('status', '=', 'validated')
    .execute();
  const rivals = [...validated, ...accepted.filter(({ userId }) => userId === entry.userId)];
  return rivals.some((rival) => entriesOverlap(entry, rival)) ? 'entry_overlap' : null;
}

async function apply(ctx: Context, entries: EntryRow[], decision: Decision): Promise<void> {
  const status = TRANSITIONS[decision.type].to;
  await ctx.db
    .updateTable('timeEntries')
    .set({
      status,
      decidedBy: status === 'submitted' ? null : ctx.actor.id,
      decidedAt: status === 'submitted' ? null : ctx.now,
      rejectReason: decision.type === 'entry.rejected' ? decision.reason : null,
      proposal: (decision.type === 'entry.rejected' && decision.proposal) || null,
      version: sql`version + 1`,
    })
    .where(
      isAnyOf(
        'id',
        entries.map(({ id }) => id),
      ),
    )
    .execute();
  await recordEvents(
    ctx,
    entries.map((entry) => entryEvent(entry, decision)),
  );
  announceEntries(ctx, entries);
  for (const entry of entries) {
    if (status === 'rejected' || entry.status === 'rejected') await reassessNeighbours(ctx, entry);
    if (decision.type === 'entry.rejected') {
      await notifyWorkers(ctx, [{ kind: 'hours_rejected', entry, reason: decision.reason }]);
    }
  }
}

/** Validates, rejects or reopens the entries that allow it, and says why the others do not. */
export async function decideEntries(
  ctx: Context,
  seen: SeenEntry[],
  decision: Decision,
  { onlyUnflagged = false } = {},
): Promise<BulkOutcome> {
  const versions = new Map(seen.map(({ id, version }) => [id, version]));
  const taken = await takeEntries(ctx, [...versions.keys()]);
  const entries = new Map(taken.map((entry) => [entry.id, entry]));
  const lockedDates = await holdDates(
    ctx.db,
    taken.map(({ workDate }) => workDate),
  );

  const accepted: EntryRow[] = [];
  const skipped: BulkOutcome['skipped'] = [];
  for (const [id, version] of versions) {
    const entry = entries.get(id);
    if (!entry || !hasSite(ctx.actor, entry.siteId)) {
      skipped.push({ id, problem: 'not_found' });
      continue;
    }
    let problem = obstacleTo(
      entry,
      { version, statuses: TRANSITIONS[decision.type].from },
      lockedDates,
    );
    // A neighbour can raise a flag without a new version.
    if (onlyUnflagged && entry.flags.length > 0) problem ??= 'stale_version';
    if (decision.type === 'entry.validated')
      problem ??= await obstacleToValidating(ctx, entry, accepted);
    if (problem) skipped.push({ id, problem });
    else accepted.push(entry);
  }

  if (accepted.length > 0) await apply(ctx, accepted, decision);
  return { done: accepted.map(({ id, version }) => ({ id, version: version + 1 })), skipped };
}
