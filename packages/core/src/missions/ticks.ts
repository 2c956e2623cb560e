import type { Task, Tick } from '../api/tasks';

/** Names one box of a checklist. A task that is done once has no shift. */
export function tickKey(taskId: string, shiftId: string | null): string {
  return shiftId ? `${taskId} ${shiftId}` : taskId;
}

export interface LocalTick extends Tick {
  taskId: string;
}

/** The tasks of a shift as the server will have them once it has these ticks. */
export function withTicks(tasks: Task[], shiftId: string | null, ticks: LocalTick[]): Task[] {
  return tasks.map((stored) =>
    ticks
      .filter((tick) => tick.taskId === stored.id && (!stored.repeats || tick.shiftId === shiftId))
      .reduce(
        (task, { done, at }) =>
          task.tickedAt && at <= task.tickedAt
            ? task
            : { ...task, done, tickedAt: at, tickedBy: null },
        stored,
      ),
  );
}
