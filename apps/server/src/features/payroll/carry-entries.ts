import type { LocalDate } from '@timesheet/core/time/dates';
import { recordEvents } from '../../db/events';
import { equalsIfGiven, inBatches, isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { announceEntries, entryEvent, entryIsLocked } from '../entries/entry-rows';
import { entryFilter } from '../entries/scope';
import { repriceEntries } from '../rates/reprice-entries';

/**
 * Frees entries that a lock left unpaid, so that they can be validated and a later period can pay
 * them. The caller holds `lockPrices` or `lockDates`, either of which keeps the rates from changing.
 */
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
  // A rate that was set while they were locked has skipped them.
  await repriceEntries(
    ctx,
    isAnyOf(
      'timeEntries.id',
      carried.map(({ id }) => id),
    ),
  );
  announceEntries(ctx, carried);
  return carried.length;
}
