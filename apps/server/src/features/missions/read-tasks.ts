import type { Page } from '@timesheet/core/api/paging';
import type { Checklist, Task } from '@timesheet/core/api/tasks';
import { groupBy, unique } from '@timesheet/core/lists';
import { boxOf, tickKey } from '@timesheet/core/missions/ticks';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { isAnyOf } from '../../db/expressions';
import { onePage } from '../../db/paginate';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';

/** Yesterday at a site far to the west is two days back at the head office. */
const DAYS_BACK = 2;
const DAYS_AHEAD = 31;

type TasksOf = (missionId: string, shiftId: string | null) => Task[];

/** Reads once what it takes to give these missions' tasks, as they stand on any of these shifts. */
export async function readTasks(
  db: Db,
  missionIds: string[],
  shiftIds: string[],
): Promise<TasksOf> {
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'missionId', 'label', 'repeats'])
    .where(isAnyOf('missionId', missionIds))
    .orderBy('position')
    .execute();
  const taskIds = tasks.map(({ id }) => id);
  const ticks = await db
    .selectFrom('taskTicks')
    .innerJoin('users', 'users.id', 'taskTicks.userId')
    .select(['taskId', 'shiftId', 'done', 'tickedAt', 'users.name as tickedBy'])
    .where(isAnyOf('taskId', taskIds))
    .where((eb) => eb('shiftId', 'is', null).or(isAnyOf('shiftId', shiftIds)))
    .execute();

  const byMission = groupBy(tasks, ({ missionId }) => missionId);
  const byKey = new Map(ticks.map((tick) => [tickKey(tick.taskId, tick.shiftId), tick]));
  const untouched = { done: false, tickedAt: null, tickedBy: null };
  return (missionId, shiftId) =>
    (byMission.get(missionId) ?? []).map((task) => ({
      ...task,
      ...(byKey.get(boxOf(task, shiftId)) ?? untouched),
    }));
}

export async function listChecklists(ctx: Context): Promise<Page<Checklist>> {
  const today = dateIn(ctx.now, ctx.company.timeZone);
  const shifts = await ctx.db
    .selectFrom('shifts')
    .innerJoin('missions', 'missions.id', 'shifts.missionId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .select(['shifts.id as shiftId', 'shifts.startAt as start', 'shifts.endAt as end'])
    .select(['missions.id as missionId', 'missions.title', 'missions.instructions'])
    .select(['sites.name as siteName', 'sites.address as siteAddress'])
    .select(['sites.lat', 'sites.lng', 'sites.timeZone'])
    .where('shifts.userId', '=', ctx.actor.id)
    .where('shifts.status', '=', 'published')
    .where('shifts.workDate', '>=', addDays(today, -DAYS_BACK))
    .where('shifts.workDate', '<=', addDays(today, DAYS_AHEAD))
    .orderBy('shifts.startAt')
    .execute();
  const tasksOf = await readTasks(
    ctx.db,
    unique(shifts.map(({ missionId }) => missionId)),
    shifts.map(({ shiftId }) => shiftId),
  );
  return onePage(
    shifts.map((shift) => ({ ...shift, tasks: tasksOf(shift.missionId, shift.shiftId) })),
  );
}
