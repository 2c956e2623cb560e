import type { NoticeContent } from '@timesheet/core/api/notices';
import { PLANNERS } from '@timesheet/core/roles';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';

/** Tells the managers of these sites, or the admins when the sites have no other manager. */
export async function notifyPlanners(
  ctx: Context,
  siteIds: string[],
  content: NoticeContent,
): Promise<void> {
  const planners = await ctx.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('role', 'in', PLANNERS)
    .where('active', '=', true)
    .where('id', '<>', ctx.actor.id)
    .where(sql<boolean>`(site_ids IS NULL OR site_ids && ${siteIds}::uuid[])`)
    .execute();
  const managers = planners.filter(({ role }) => role === 'manager');
  await notify(
    ctx,
    (managers.length > 0 ? managers : planners).map(({ id }) => ({ userId: id, content })),
  );
}
