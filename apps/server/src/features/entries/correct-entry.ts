import type { Correction } from '@timesheet/core/api/entries';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { changeFlags } from '@timesheet/core/entries/flags';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { dateIn } from '@timesheet/core/time/zones';
import { recordEvents } from '../../db/events';
import { holdDates } from '../../db/locks';
import type { Actor, Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { entryEvent, snapshotOf, type EntryRow } from './entry-rows';
import { notifyWorkers } from './notify-workers';
import { assertMissionAtSite, findShiftLink, findSite, withDistances } from './place-and-plan';
import { saveEntry } from './save-entry';
import { obstacleTo, takeEntries } from './take-entries';

function correctableStatuses(actor: Actor, entry: EntryRow): EntryRow['status'][] {
  if (hasRole(actor, PLANNERS) && hasSite(actor, entry.siteId))
    return ['open', 'submitted', 'rejected'];
  if (entry.userId === actor.id) return ['rejected'];
  throw new ApiError('forbidden');
}

async function applyCorrection(
  { db, actor }: Context,
  before: EntryRow,
  correction: Correction,
): Promise<EntryRow> {
  const {
    siteId = before.siteId,
    clockIn = before.clockIn,
    clockOut = before.clockOut,
  } = correction;
  const movesSite = siteId !== before.siteId;
  if (movesSite && !hasSite(actor, siteId)) notFound('siteId');
  const site = await findSite(db, siteId);

  let entry: EntryRow = {
    ...before,
    siteId,
    clockIn,
    clockOut,
    workDate:
      movesSite || clockIn !== before.clockIn ? dateIn(clockIn, site.timeZone) : before.workDate,
    correctedBreakMin: correction.breakMin ?? before.correctedBreakMin,
    // While the clock runs, the worker's breaks and clock-out must still get through.
    corrected: clockOut ? 'everything' : 'clock_in',
    flags: changeFlags(before.flags, { edited: true, conflict: false }),
  };
  if (movesSite) {
    entry = withDistances(
      { ...entry, missionId: null, inDistanceM: null, outDistanceM: null },
      site,
    );
  }
  if (movesSite || entry.workDate !== before.workDate) {
    entry = { ...entry, shiftId: null, plan: null, ...(await findShiftLink(db, entry, null)) };
  }
  if (correction.missionId) await assertMissionAtSite(db, correction.missionId, siteId);
  return correction.missionId === undefined ? entry : { ...entry, missionId: correction.missionId };
}

export async function correctEntry(
  ctx: Context,
  id: string,
  correction: Correction,
): Promise<void> {
  const [before = notFound()] = await takeEntries(ctx, [id]);
  const statuses = correctableStatuses(ctx.actor, before);
  const draft = await applyCorrection(ctx, before, correction);

  const lockedDates = await holdDates(ctx.db, [before.workDate, draft.workDate]);
  const onLockedDate = lockedDates.has(draft.workDate);
  if (onLockedDate && draft.workDate !== before.workDate) throw new ApiError('period_locked');
  // A forgotten clock-out can be closed after the lock, like a late punch.
  const closesAfterLock = onLockedDate && !before.clockOut && !!draft.clockOut;
  const expected = { version: correction.version, statuses };
  const obstacle = obstacleTo(before, expected, closesAfterLock ? new Set() : lockedDates);
  if (obstacle) throw new ApiError(obstacle);
  assertTypedTimes(draft.clockIn, draft.clockOut, draft.correctedBreakMin);

  const flags = changeFlags(draft.flags, { after_lock: closesAfterLock || undefined });
  const after = await saveEntry(ctx, { ...draft, flags, carried: onLockedDate }, before);
  await recordEvents(ctx, [
    entryEvent(after, {
      type: 'entry.corrected',
      before: snapshotOf(before),
      after: snapshotOf(after),
      reason: correction.reason,
    }),
  ]);
  await notifyWorkers(ctx, [
    { kind: 'hours_corrected', entry: after, before, reason: correction.reason },
  ]);
}
