import { randomUUID } from 'node:crypto';
import { ApiError, notFound } from '@timesheet/core/api/error';
import type { MissionChanges, NewMission, TaskDraft } from '@timesheet/core/api/missions';
import { withHueNumber } from '@timesheet/core/missions/hue-number';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { getSite } from '../sites/read-sites';
import { hasSite } from '../sites/scope';
import { announceMission } from './announce-mission';
import { findMission } from './read-missions';

async function replaceTasks(db: Db, missionId: string, drafts: TaskDraft[]): Promise<void> {
  const stored = await db
    .selectFrom('tasks')
    .select('id')
    .where('missionId', '=', missionId)
    .execute();
  const leftOut = new Set(stored.map(({ id }) => id));
  if (drafts.some(({ id }) => id && !leftOut.delete(id))) notFound('tasks');
  await db
    .deleteFrom('tasks')
    .where(isAnyOf('id', [...leftOut]))
    .execute();
  if (drafts.length === 0) return;

  const tasks = drafts.map(({ id = randomUUID(), ...task }, position) => ({
    ...task,
    id,
    missionId,
    position,
  }));
  await db
    .insertInto('tasks')
    .values(tasks)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'id']).doUpdateSet(({ ref }) => ({
        label: ref('excluded.label'),
        repeats: ref('excluded.repeats'),
        position: ref('excluded.position'),
      })),
    )
    .execute();
  // A task that now repeats is no longer done once and for all.
  const repeatingIds = tasks.flatMap(({ id, repeats }) => (repeats ? id : []));
  await db
    .deleteFrom('taskTicks')
    .where('shiftId', 'is', null)
    .where(isAnyOf('taskId', repeatingIds))
    .execute();
}

async function assertUnused(db: Db, id: string): Promise<void> {
  const { rows } = await sql`
    SELECT FROM shifts WHERE mission_id = ${id} OR pending_values ->> 'missionId' = ${id}
    UNION ALL SELECT FROM shift_templates WHERE mission_id = ${id}
    UNION ALL SELECT FROM time_entries WHERE mission_id = ${id}
    LIMIT 1`.execute(db);
  if (rows.length > 0) throw new ApiError('mission_in_use', { field: 'siteId' });
}

/** Returns the new id. */
export async function createMission(
  ctx: Context,
  { tasks, ...columns }: NewMission,
): Promise<string> {
  if (!hasSite(ctx.actor, columns.siteId)) notFound('siteId');
  const { count } = await ctx.db
    .selectFrom('missions')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const id = withHueNumber(randomUUID(), count);
  await ctx.db
    .insertInto('missions')
    .values({ ...columns, id })
    .execute();
  if (tasks) await replaceTasks(ctx.db, id, tasks);
  ctx.announce('missions', { siteIds: [columns.siteId] });
  return id;
}

export async function updateMission(
  ctx: Context,
  id: string,
  { tasks, ...columns }: MissionChanges,
): Promise<void> {
  await takeTurn(ctx.db, `mission ${id}`);
  const mission = await findMission(ctx, id);
  const { siteId = mission.siteId } = columns;
  if (siteId !== mission.siteId) {
    await getSite(ctx, siteId);
    await assertUnused(ctx.db, id);
    ctx.announce('missions', { siteIds: [siteId] });
  }
  await ctx.db
    .updateTable('missions')
    .set({ id, ...columns })
    .where('id', '=', id)
    .execute();
  if (tasks) await replaceTasks(ctx.db, id, tasks);
  await announceMission(ctx, mission);
}
