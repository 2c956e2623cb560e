/** A person has seen their schedule once they have read the notices about its dates. */
import type { Notice } from '@timesheet/core/api/notices';
import { PLANNERS } from '@timesheet/core/roles';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../http/context';

export function hasUnseenChanges(userColumn: string, { from, to }: DateRange): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM notices
    WHERE notices.user_id = ${sql.ref(userColumn)} AND NOT read
      AND content ->> 'kind' = 'schedule_changed'
      AND content ->> 'from' <= ${to} AND content ->> 'to' >= ${from})`;
}

/** Refreshes the boards of the sites where the reader is planned. */
export async function announceSeen(
  { db, actor, now, announce }: Context,
  read: Pick<Notice, 'content'>[],
): Promise<void> {
  if (!read.some(({ content }) => content.kind === 'schedule_changed')) return;
  const coming = await db
    .selectFrom('shifts')
    .select('siteId')
    .distinct()
    .where('userId', '=', actor.id)
    .where('status', '=', 'published')
    .where('endAt', '>', now)
    .execute();
  announce('shifts', { roles: PLANNERS, siteIds: coming.map(({ siteId }) => siteId) });
}
