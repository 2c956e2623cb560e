import { isDeepStrictEqual } from 'node:util';
import type { Entry, PunchUpload } from '@timesheet/core/api/entries';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { changeFlags, hasClockSkew } from '@timesheet/core/entries/flags';
import type { Punch } from '@timesheet/core/entries/punch';
import {
  receiveFirstUpload,
  receiveUpload,
  toPunch,
  type Reception,
} from '@timesheet/core/entries/receive-upload';
import { dateIn } from '@timesheet/core/time/zones';
import { recordEvents } from '../../db/events';
import { holdDates, lockPeople } from '../../db/locks';
import { prepare } from '../../db/prepare';
import type { Context } from '../../http/context';
import { blankEntry, entryEvent, isLocked, type EntryRow } from './entry-rows';
import {
  findShiftLink,
  findOptionalSite,
  findSite,
  withDistances,
  type EntrySite,
} from './place-and-plan';
import { checkAuthority } from './punch-authority';
import { getAuthorisedEntry } from './read-entries';
import { saveEntry, saveMarks } from './save-entry';

interface Upload extends PunchUpload {
  id: string;
  userId: string;
  punch: Punch;
  site: EntrySite;
  afterDeactivation: boolean;
}

/** Notes how a punch arrived. One for a locked date is kept, and carried to a later period. */
function withArrival(
  { actor, now }: Context,
  entry: EntryRow,
  upload: Upload,
  afterLock: boolean,
): EntryRow {
  const flags = changeFlags(entry.flags, {
    clock_skew: hasClockSkew(upload.punch, upload.sentAt, now) || undefined,
    after_deactivation: upload.afterDeactivation || undefined,
    revoked_kiosk: !!actor.revokedAt || undefined,
    typed_end: (upload.typed === 'clock_out' && upload.clockOut === entry.clockOut) || undefined,
    after_lock: afterLock || undefined,
    no_location: entry.inPosition ? false : undefined,
  });
  const punchedBy = entry.punchedBy ?? (actor.id === entry.userId ? null : actor.id);
  return { ...entry, flags, punchedBy, carried: entry.carried || afterLock };
}

function recordReception(
  ctx: Context,
  entry: EntryRow,
  { news, conflicts }: Reception,
): Promise<void> {
  const changes = [
    { type: 'entry.punched', facts: news },
    { type: 'entry.conflict', facts: conflicts },
  ] as const;
  return recordEvents(
    ctx,
    changes.filter(({ facts }) => facts.length > 0).map((change) => entryEvent(entry, change)),
  );
}

async function startEntry(ctx: Context, upload: Upload): Promise<void> {
  const { id, userId, siteId, site, clockIn } = upload;
  const shiftId = upload.kind === 'travel' ? null : upload.shiftId;
  const isClaim = upload.typed === 'entry';
  const workDate = dateIn(clockIn, site.timeZone);

  const reception = receiveFirstUpload(upload.punch);
  const punched = {
    ...blankEntry({ id, userId, siteId, workDate, clockIn }),
    ...reception.punch,
    kind: upload.kind ?? 'work',
    seen: reception.seen,
  };
  const [lockedDates, link] = await Promise.all([
    holdDates(ctx.db, [workDate]),
    shiftId ? findShiftLink(ctx.db, punched, shiftId) : null,
  ]);
  const flags = changeFlags([], {
    stale_shift: !!shiftId && !link,
    claimed: isClaim,
    // A kiosk stands at its site.
    no_location: ctx.company.locationEnabled && !isClaim && ctx.actor.role !== 'kiosk',
  });
  const entry = withArrival(ctx, { ...punched, ...link, flags }, upload, lockedDates.has(workDate));
  await Promise.all([
    saveEntry(ctx, withDistances(entry, site)),
    recordReception(ctx, entry, reception),
  ]);
}

/** Returns a refusal, rather than throwing it, so that the refused time stays in the history. */
async function mergeInto(ctx: Context, known: EntryRow, upload: Upload): Promise<ApiError | null> {
  const { site } = upload;
  const uploadedDate = dateIn(upload.clockIn, site.timeZone);
  const lockedDates = await holdDates(ctx.db, [known.workDate, uploadedDate]);
  const closedAndLocked = known.status !== 'open' && isLocked(known, lockedDates);
  const settled = closedAndLocked || known.decidedAt ? 'everything' : known.corrected;

  const reception = receiveUpload({ punch: known, seen: known.seen }, upload.punch, settled);
  const merged = { ...known, ...reception.punch, seen: reception.seen };
  if (isDeepStrictEqual(merged, known)) return null;

  const hasConflict = reception.conflicts.length > 0;
  const flagged = {
    ...merged,
    flags: changeFlags(known.flags, { conflict: hasConflict || undefined }),
  };
  if (settled === 'everything') {
    await Promise.all([saveMarks(ctx, flagged), recordReception(ctx, known, reception)]);
  } else {
    const workDate = merged.clockIn === known.clockIn ? known.workDate : uploadedDate;
    const afterLock = lockedDates.has(known.workDate) || lockedDates.has(workDate);
    // The shift may have been lengthened or shortened while the clock ran.
    const link = known.shiftId ? await findShiftLink(ctx.db, merged, known.shiftId) : null;
    const entry = withArrival(
      ctx,
      { ...flagged, workDate, plan: link?.plan ?? known.plan },
      upload,
      afterLock,
    );
    await Promise.all([
      saveEntry(ctx, withDistances(entry, site), known),
      recordReception(ctx, known, reception),
    ]);
  }
  return closedAndLocked && hasConflict ? new ApiError('period_locked') : null;
}

const selectKnown = prepare((db, { id }: { id: string }) =>
  db.selectFrom('timeEntries').selectAll().where('id', '=', id),
);

export async function recordPunch(
  ctx: Context,
  id: string,
  body: PunchUpload,
): Promise<Entry | ApiError> {
  const { db, actor, company } = ctx;
  const userId = body.userId ?? actor.id;
  const punch = {
    ...toPunch(body),
    ...(!company.locationEnabled && { inPosition: null, outPosition: null }),
  };

  // Pipelined in this order, so the entry is read under the lock.
  const [, [known], uploadedSite] = await Promise.all([
    lockPeople(db, [userId]),
    selectKnown(db, { id }),
    findOptionalSite(db, body.siteId),
  ]);
  const authority = await checkAuthority(ctx, { ...body, userId }, known);
  if (known && known.userId !== userId) notFound();
  // A correction may have moved the entry to another site.
  const wasMoved = known && known.siteId !== body.siteId;
  const site = wasMoved ? await findSite(db, known.siteId) : (uploadedSite ?? notFound('siteId'));

  const upload = { ...body, ...authority, id, userId, punch, site };
  if (!known) {
    await startEntry(ctx, upload);
    return getAuthorisedEntry(ctx, id);
  }
  return (await mergeInto(ctx, known, upload)) ?? getAuthorisedEntry(ctx, id);
}
