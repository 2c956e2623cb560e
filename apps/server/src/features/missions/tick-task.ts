import { ApiError, notFound } from '@timesheet/core/api/error';
import type { Task, Tick } from '@timesheet/core/api/tasks';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { earliest } from '@timesheet/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { recordEvents } from '../../db/events';
import { takeTurn } from '../../db/locks';
import type { Actor, Context } from '../../http/context';
import { siteScope } from '../sites/scope';
import { announceMission } from './announce-mission';
import { readTasks } from './read-tasks';
import { isPlannedOnMission } from './scope';

const plansAt = (actor: Actor, siteColumn: string): RawBuilder<boolean> =>
  hasRole(actor, PLANNERS) ? siteScope(actor, siteColumn) : sql`false`;

/** One's own shift on the mission; a planner may tick for anyone's. */
async function findShift(
  { db, actor }: Context,
  missionId: string,
  shiftId: string | null,
): Promise<string> {
  if (!shiftId) throw new ApiError('required', { field: 'shiftId' });
  const shift = await db
    .selectFrom('shifts')
    .select('id')
    .where('id', '=', shiftId)
    .where('missionId', '=', missionId)
    .where('status', '=', 'published')
    .where((eb) => eb('userId', '=', actor.id).or(plansAt(actor, 'siteId')))
    .executeTakeFirst();
  return shift?.id ?? notFound('shiftId');
}

/** The latest tick wins, whenever it arrives. Returns the task as it then stands. */
export async function tickTask(ctx: Context, taskId: string, tick: Tick): Promise<Task> {
  const { db, actor } = ctx;
  await takeTurn(db, `task ${taskId}`);
  const { repeats, ...mission } =
    (await db
      .selectFrom('tasks')
      .innerJoin('missions', 'missions.id', 'tasks.missionId')
      .select(['missions.id', 'missions.siteId', 'tasks.repeats'])
      .where('tasks.id', '=', taskId)
      .where(({ or }) => or([isPlannedOnMission(actor), plansAt(actor, 'missions.siteId')]))
      .executeTakeFirst()) ?? notFound();
  const shiftId = repeats ? await findShift(ctx, mission.id, tick.shiftId) : null;
  const tasksOf = await readTasks(db, [mission.id], shiftId ? [shiftId] : []);
  const task = tasksOf(mission.id, shiftId).find(({ id }) => id === taskId) ?? notFound();

  // A device whose clock runs ahead must not outrank every later tick.
  const tickedAt = earliest(tick.at, ctx.now);
  if (task.tickedAt && tickedAt < task.tickedAt) return task;

  const latest = { done: tick.done, tickedAt, userId: actor.id };
  await db
    .insertInto('taskTicks')
    .values({ taskId, shiftId, ...latest })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'shiftId', 'taskId']).doUpdateSet(latest),
    )
    .execute();
  if (tick.done !== task.done) {
    const change = { type: 'task.ticked', label: task.label, done: tick.done } as const;
    await recordEvents(ctx, [
      { change, userId: actor.id, siteId: mission.siteId, missionId: mission.id },
    ]);
    await announceMission(ctx, mission);
  }
  return { ...task, ...latest, tickedBy: actor.name };
}
