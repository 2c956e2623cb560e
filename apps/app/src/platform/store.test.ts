import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { openSqliteHandle } from '../../../../test/support/sqlite-handle';
import { createSqlStore } from './native/sql-store';
import { openStore } from './web/store';

const persist = vi.fn(async () => true);
vi.stubGlobal('navigator', { storage: { persist } });

function sqliteDevice() {
  const handle = openSqliteHandle();
  return () => createSqlStore(handle);
}

function browserDevice() {
  const name = randomUUID();
  return () => openStore(name);
}

describe.each([
  ['SQLite', sqliteDevice],
  ['IndexedDB', browserDevice],
])('the %s store', (_name, newDevice) => {
  it('keeps what was written across a restart, each table apart', async () => {
    const open = newDevice();
    const text = `l'été "à" 🌙; DROP TABLE kv`;
    await open().kv.set('a', 'first');
    await open().kv.set('a', text);
    await open().outbox.set('b', 'kept');
    await open().kv.delete('b');

    expect(await open().kv.get('a')).toBe(text);
    expect(await open().outbox.get('a')).toBeNull();
    expect(await open().outbox.get('b')).toBe('kept');
  });

  it('lists by literal prefix, in key order', async () => {
    const { kv } = newDevice()();
    for (const key of ['a_/2', 'a_/1', 'ab/1', 'A_/1', 'a_']) await kv.set(key, key);

    expect((await kv.list('a_/')).map(([key]) => key)).toEqual(['a_/1', 'a_/2']);
  });

  it('reads several prefixes, writes and deletes in one change', async () => {
    const { outbox } = newDevice()();
    for (const key of ['a/1', 'b/1', 'c/1']) await outbox.set(key, key);

    await outbox.change(['a/', 'c/'], (rows) => [
      ['a/1', null],
      ['b/1', rows.map(([, value]) => value).join()],
    ]);

    expect(await outbox.list('')).toEqual([
      ['b/1', 'a/1,c/1'],
      ['c/1', 'c/1'],
    ]);
  });

  it('passes on the error of a change that fails, and goes on working', async () => {
    const { outbox } = newDevice()();
    const failing = outbox.change([''], () => {
      throw new Error('refused');
    });

    await expect(failing).rejects.toThrow('refused');
    await outbox.set('a', '1');
    expect(await outbox.list('')).toEqual([['a', '1']]);
  });

  it('loses no update when two copies of the app change a row at once', async () => {
    const open = newDevice();
    const copies = [open(), open()];

    await Promise.all(
      Array.from({ length: 40 }, (_, turn) =>
        copies[turn % 2].outbox.change(['n'], ([row]) => [['n', `${Number(row?.[1] ?? 0) + 1}`]]),
      ),
    );

    expect(await open().outbox.get('n')).toBe('40');
  });
});

it('writes none of a change that overflows a full SQLite file', async () => {
  const handle = openSqliteHandle();
  const { outbox } = createSqlStore(handle);
  handle.executeSync('PRAGMA max_page_count = 1');

  const overflowing = outbox.change([], () => [
    ['a', 'fits'],
    ['b', 'x'.repeat(100_000)],
  ]);

  await expect(overflowing).rejects.toThrow(/full/);
  expect(await outbox.list('')).toEqual([]);
});

it('tells other tabs of a write to the outbox, and asks the browser once to keep it', async () => {
  const open = browserDevice();
  const [writer, reader] = [open(), open()];
  const report = vi.fn();
  const stop = reader.watchOutbox(report);
  persist.mockClear();

  await writer.outbox.set('a', '1');
  await writer.outbox.set('a', '2');

  await vi.waitFor(() => expect(report).toHaveBeenCalledTimes(2));
  expect(persist).toHaveBeenCalledOnce();
  stop();
});
