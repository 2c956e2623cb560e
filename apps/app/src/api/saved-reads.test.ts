import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openSqliteHandle } from '../../../../test/support/sqlite-handle';
import { createSqlStore } from '../platform/native/sql-store';
import { keepSavingReads, restoreReads } from './saved-reads';

const AMIRA = { userId: 'amira', scope: 'manager' };
const DAY_MS = 86_400_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function device() {
  const { kv } = createSqlStore(openSqliteHandle());
  const client = new QueryClient();
  keepSavingReads(client, kv, AMIRA);
  return {
    async read(name, answer, persist = true) {
      await client.prefetchQuery({ queryKey: [name], queryFn: answer, meta: { persist } });
      await vi.advanceTimersByTimeAsync(1000);
    },
    async namesAfterRestart(owner = AMIRA) {
      const restarted = new QueryClient();
      await restoreReads(restarted, kv, owner);
      return restarted.getQueriesData({}).map(([[name]]) => name);
    },
  };
}

test('reads outlive a failed refresh and three weeks offline, for that user with those rights alone', async () => {
  const { read, namesAfterRestart } = device();
  await read('shifts', () => ['Monday']);
  await read('shifts', () => Promise.reject(new Error('No signal')));
  await read('secret', () => ['code'], false);
  vi.setSystemTime(Date.now() + 21 * DAY_MS);

  expect(await namesAfterRestart()).toEqual(['shifts']);
  expect(await namesAfterRestart({ ...AMIRA, userId: 'farid' })).toEqual([]);
  expect(await namesAfterRestart({ ...AMIRA, scope: 'employee' })).toEqual([]);
});

test('large tables are bounded, and never push out the small reads that clocking needs', async () => {
  const { read, namesAfterRestart } = device();
  await read('shifts', () => ['Monday']);
  for (const week of [1, 2, 3, 4]) await read(`week ${week}`, () => ['x'.repeat(200_000)]);
  await read('huge board', () => ['x'.repeat(2_000_000)]);
  expect(await namesAfterRestart()).toEqual(['shifts', 'week 3', 'week 4']);
});
