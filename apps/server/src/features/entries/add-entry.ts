import { randomUUID } from 'node:crypto';
import type { ManualEntry } from '@timesheet/core/api/entries';
import { notFound } from '@timesheet/core/api/error';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { dateIn } from '@timesheet/core/time/zones';
import { recordEvents } from '../../db/events';
import { lockPeople } from '../../db/locks';
import type { Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { blankEntry, entryEvent, snapshotOf, type EntryRow } from './entry-rows';
import { assertMissionAtSite, findShiftLink, findSite } from './place-and-plan';
import { findWorker } from './punch-authority';
import { saveEntry } from './save-entry';
import { tellWorker } from './tell-worker';

/** A manager's entry for hours that were not punched. The database refuses one on a locked date. */
export async function addEntry(ctx: Context, typed: ManualEntry): Promise<string> {
  const { db, actor } = ctx;
  const { userId, siteId, missionId, clockIn, clockOut, breakMin, reason } = typed;
  assertTypedTimes(clockIn, clockOut, breakMin);
  if (!hasSite(actor, siteId)) notFound('siteId');
  const site = await findSite(db, siteId);
  if (missionId) await assertMissionAtSite(db, missionId, siteId);
  await findWorker(db, userId);

  await lockPeople(db, [userId]);
  const draft: EntryRow = {
    ...blankEntry({
      id: randomUUID(),
      userId,
      siteId,
      clockIn,
      workDate: dateIn(clockIn, site.timeZone),
    }),
    clockOut,
    correctedBreakMin: breakMin,
    corrected: 'everything',
    flags: ['manual'],
  };
  const link = await findShiftLink(db, draft, null);
  const entry = await saveEntry(ctx, {
    ...draft,
    ...link,
    missionId: missionId ?? link?.missionId ?? null,
  });
  await recordEvents(ctx, [
    entryEvent(entry, { type: 'entry.added', after: snapshotOf(entry), reason }),
  ]);
  await tellWorker(ctx, entry, { kind: 'hours_added', reason });
  return entry.id;
}
