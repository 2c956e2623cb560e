type RunLimited = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `maxConcurrency` tasks at once, and the others in order of arrival. */
export function createLimiter(maxConcurrency: number): RunLimited {
  const queue: (() => void)[] = [];
  let taskCount = 0;
  return async (task) => {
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
