import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLimiter } from './limiter';

test('no more than maxConcurrency tasks run at once', async () => {
  const runLimited = createLimiter(2, 2);
  const runningCounts = [];
  let runningCount = 0;
  const task = async () => {
    runningCounts.push(++runningCount);
    await setImmediate();
    runningCount--;
  };
  await Promise.all(Array.from({ length: 4 }, () => runLimited(task)));
  expect(runningCounts).toEqual([1, 2, 2, 2]);
});

test('a task that fails lets the next one start', async () => {
  const runLimited = createLimiter(1, 1);
  const results = await Promise.allSettled([
    runLimited(() => Promise.reject(new Error('Task failed'))),
    runLimited(() => Promise.resolve()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a task is refused while the queue is full', async () => {
  const runLimited = createLimiter(1, 1);
  const accepted = [runLimited(() => setImmediate()), runLimited(() => setImmediate())];
  await expect(runLimited(() => setImmediate())).rejects.toMatchObject({ problem: 'rate_limited' });
  await Promise.all(accepted);
});
