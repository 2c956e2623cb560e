import type { HoursNotice, NoticedHours } from '@timesheet/core/api/hours-notices';
import { byId, unique } from '@timesheet/core/lists';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';
import type { EntryRow } from './entry-rows';

interface HoursChange {
  kind: Exclude<HoursNotice['kind'], 'hours_adjusted'>;
  entry: EntryRow;
  before?: EntryRow;
  reason: string;
}

/** Sends each entry's user a notice of what the actor did to their hours. */
export async function notifyWorkers(ctx: Context, changes: HoursChange[]): Promise<void> {
  const entries = changes.flatMap(({ entry, before }) => (before ? [entry, before] : entry));
  const sites = byId(
    await ctx.db
      .selectFrom('sites')
      .select(['id', 'name', 'timeZone'])
      .where(isAnyOf('id', unique(entries.map(({ siteId }) => siteId))))
      .execute(),
  );
  const toHours = ({ siteId, clockIn, clockOut, breakMin, workedMin }: EntryRow): NoticedHours => {
    const site = sites.get(siteId);
    if (!site) throw new Error(`No site has id ${siteId}`);
    return { siteName: site.name, timeZone: site.timeZone, clockIn, clockOut, breakMin, workedMin };
  };
  await notify(
    ctx,
    changes.map(({ kind, entry, before, reason }) => ({
      userId: entry.userId,
      content: {
        kind,
        reason,
        byName: ctx.actor.name,
        entryId: entry.id,
        workDate: entry.workDate,
        before: before && toHours(before),
        after: toHours(entry),
      },
    })),
  );
}
