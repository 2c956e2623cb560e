import type { SeenEntry } from '@timesheet/core/api/decisions';
import { ApiError, notFound } from '@timesheet/core/api/error';
import { changeFlags } from '@timesheet/core/entries/flags';
import { recordEvents } from '../../db/events';
import type { Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { entryEvent } from './entry-rows';
import { notifyWorkers } from './notify-workers';
import { saveMarks } from './save-entry';
import { takeEntries } from './take-entries';

/** A named person refuses a conflicting punch. No hours change, so a locked entry allows it too. */
export async function dismissConflict(
  ctx: Context,
  seen: SeenEntry,
  reason: string,
): Promise<void> {
  const [entry = notFound()] = await takeEntries(ctx, [seen.id]);
  if (!hasSite(ctx.actor, entry.siteId)) throw new ApiError('forbidden');
  if (entry.version !== seen.version) throw new ApiError('stale_version');
  if (!entry.flags.includes('conflict')) throw new ApiError('wrong_status');

  await saveMarks(ctx, { ...entry, flags: changeFlags(entry.flags, { conflict: false }) });
  await recordEvents(ctx, [entryEvent(entry, { type: 'entry.conflict_dismissed', reason })]);
  await notifyWorkers(ctx, [{ kind: 'punch_dismissed', entry, reason }]);
}
