import { calendarRoutes } from '@timesheet/core/api/calendar';
import { toHttpRequest } from '@timesheet/core/api/request';
import type { RouteOutput } from '@timesheet/core/api/route';
import type { Context } from '../../http/context';
import { hashCode, randomCode } from '../accounts/codes';

export async function getFeed({
  db,
  actor,
}: Context): Promise<RouteOutput<typeof calendarRoutes.get>> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('reminderMin')
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  return { active: feed !== undefined, reminderMin: feed?.reminderMin ?? null };
}

export async function createFeed(
  { db, actor }: Context,
  reminderMin: number | null,
): Promise<{ path: string }> {
  const key = randomCode(8);
  const feed = { tokenHash: hashCode(key), reminderMin };
  await db
    .insertInto('calendarFeeds')
    .values({ userId: actor.id, ...feed })
    .onConflict((conflict) => conflict.columns(['companyId', 'userId']).doUpdateSet(feed))
    .execute();
  return { path: toHttpRequest(calendarRoutes.feed, { query: { key } }).url };
}

export async function setReminder(
  { db, actor }: Context,
  reminderMin: number | null,
): Promise<void> {
  await db
    .updateTable('calendarFeeds')
    .set({ reminderMin })
    .where('userId', '=', actor.id)
    .execute();
}

export async function revokeFeed({ db, actor }: Context): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', actor.id).execute();
}
