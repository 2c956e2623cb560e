import type { Task, Tick } from '../api/tasks';
import { latest, toInstant, type Instant } from '../time/instants';

export interface LocalTick extends Tick {
  taskId: string;
}

/** Names one box of a checklist. A task that is done once has no shift. */
export function tickKey(taskId: string, shiftId: string | null): string {
  return shiftId ? `${taskId} ${shiftId}` : taskId;
}

/** The box that a task has on a shift. */
export function boxOf(task: Pick<Task, 'id' | 'repeats'>, shiftId: string | null): string {
  return tickKey(task.id, task.repeats ? shiftId : null);
}

/** Flips a task. It outranks the tick that the person saw, even if their device's clock is behind. */
export function nextTick(task: Task, shiftId: string | null, now: Instant): LocalTick {
  return {
    taskId: task.id,
    shiftId: task.repeats ? shiftId : null,
    done: !task.done,
    at: task.tickedAt ? latest(now, toInstant(Date.parse(task.tickedAt) + 1)) : now,
  };
}

/** The tasks of a shift as the server will have them once it has these ticks, one for each box. */
export function withTicks(tasks: Task[], shiftId: string | null, ticks: LocalTick[]): Task[] {
  const byBox = new Map(ticks.map((tick) => [tickKey(tick.taskId, tick.shiftId), tick]));
  return tasks.map((task) => {
    const tick = byBox.get(boxOf(task, shiftId));
    const isNewer = tick && tick.at > (task.tickedAt ?? '');
    return isNewer ? { ...task, done: tick.done, tickedAt: tick.at, tickedBy: null } : task;
  });
}
