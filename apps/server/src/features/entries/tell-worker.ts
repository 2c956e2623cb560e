import type { HoursNotice, NoticedHours } from '@timesheet/core/api/hours-notices';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';
import type { EntryRow } from './entry-rows';

async function hoursOf(
  db: Db,
  { siteId, clockIn, clockOut, breakMin, workedMin }: EntryRow,
): Promise<NoticedHours> {
  const site = await db
    .selectFrom('sites')
    .select(['name as siteName', 'timeZone'])
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
  return { ...site, clockIn, clockOut, breakMin, workedMin };
}

interface News {
  kind: Exclude<HoursNotice['kind'], 'hours_adjusted'>;
  reason: string;
  before?: EntryRow;
}

export async function tellWorker(
  ctx: Context,
  entry: EntryRow,
  { before, ...news }: News,
): Promise<void> {
  const content = {
    ...news,
    byName: ctx.actor.name,
    entryId: entry.id,
    workDate: entry.workDate,
    before: before && (await hoursOf(ctx.db, before)),
    after: await hoursOf(ctx.db, entry),
  };
  await notify(ctx, [{ userId: entry.userId, content }]);
}
