import { addMinutes } from '@timesheet/core/time/instants';
import type { Context } from '../../http/context';

/** A shift that started this long ago can still be on someone's Home. */
const RECENT_MIN = 3 * 24 * 60;

/** Tells the site's office, and the people who have the mission's checklist. */
export async function announceMission(
  { db, now, announce }: Context,
  mission: { id: string; siteId: string },
): Promise<void> {
  const crew = await db
    .selectFrom('shifts')
    .select('userId')
    .distinct()
    .where('missionId', '=', mission.id)
    .where('status', '=', 'published')
    .where('startAt', '>', addMinutes(now, -RECENT_MIN))
    .execute();
  announce('missions', {
    siteIds: [mission.siteId],
    userIds: crew.flatMap(({ userId }) => userId ?? []),
  });
}
