import { ApiError } from '@timesheet/core/api/error';

export type Limiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs `maxConcurrency` tasks at once, queues up to `maxQueueLength` more, and refuses the rest. */
export function createLimiter(maxConcurrency: number, maxQueueLength: number): Limiter {
  const queue: (() => void)[] = [];
  let taskCount = 0;
  return async (task) => {
    if (taskCount >= maxConcurrency + maxQueueLength) throw new ApiError('rate_limited');
    taskCount += 1;
    if (taskCount > maxConcurrency) await new Promise<void>((resolve) => queue.push(resolve));
    try {
      return await task();
    } finally {
      taskCount -= 1;
      queue.shift()?.();
    }
  };
}
