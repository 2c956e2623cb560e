import type { LocalDate } from '@timesheet/core/time/dates';
import { recordEvents } from '../../db/events';
import { equalsIfGiven, inBatches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { announceEntries, entryEvent, entryIsLocked } from '../entries/entry-rows';
import { entryFilter } from '../entries/scope';

/** Frees entries that a lock left unpaid, so that they can be validated and a later period can pay them. */
export async function carryEntries(
  ctx: Context,
  { entryId, ...dates }: { from?: LocalDate; to: LocalDate; entryId?: string },
): Promise<number> {
  const carried = await ctx.db
    .updateTable('timeEntries')
    .set({ carried: true })
    .where('status', '<>', 'validated')
    .where(entryIsLocked)
    .where(entryFilter(dates))
    .where(equalsIfGiven('id', entryId))
    .returning(['id', 'kind', 'userId', 'siteId', 'missionId'])
    .execute();
  for (const batch of inBatches(carried)) {
    await recordEvents(
      ctx,
      batch.map((entry) => entryEvent(entry, { type: 'entry.carried' })),
    );
  }
  announceEntries(ctx, carried);
  return carried.length;
}
