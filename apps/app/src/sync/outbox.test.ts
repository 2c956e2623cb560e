import { ApiError } from '@timesheet/core/api/error';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openSqliteHandle } from '../../../../test/support/sqlite-handle';
import { NetworkError } from '../api/client';
import { createSqlStore } from '../platform/native/sql-store';
import { StoreError } from './ledger';
import { createOutbox } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const DAY_MS = 86_400_000;
const offline = new NetworkError('unreachable');
const wait = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const statesOf = (outbox) =>
  outbox
    .records()
    .map(({ id, state }) => `${id} ${state}`)
    .sort();

function createDevice() {
  const handle = openSqliteHandle();
  const send = vi.fn(async (record) => `got ${record.payload.text}`);
  const kind = {
    name: 'note',
    topics: [],
    keepSentDays: 1,
    laneOf: ({ lane }) => lane,
    labelOf: ({ text }) => text,
    send: (_call, record) => send(record),
  };
  async function open(actorId = 'amira', kinds = [kind]) {
    const outbox = createOutbox({
      actorId,
      kinds,
      store: createSqlStore(handle),
      now: () => new Date().toISOString(),
      schedule(task, delayMs) {
        const timer = setTimeout(task, delayMs);
        return () => clearTimeout(timer);
      },
    });
    await outbox.start();
    /** A record's lane is the first letter of its id. */
    const write = (id, text = id) => outbox.save(kind, { id, payload: { lane: id[0], text } });
    return { ...outbox, write };
  }
  return { handle, send, open, sentIds: () => send.mock.calls.map(([{ id }]) => id) };
}

test.each([
  offline,
  new ApiError('rate_limited'),
  new ApiError('internal'),
  new ApiError('unavailable'),
])('it backs off to a minute and never gives up on "$message"', async (failure) => {
  const { send, open } = createDevice();
  const triedAt = [];
  send.mockImplementation(() => (triedAt.push(Date.now()), Promise.reject(failure)));
  const outbox = await open();
  await outbox.write('a1');
  await wait(3_600_000);

  const gaps = triedAt.slice(1, 9).map((time, place) => (time - triedAt[place]) / 1000);
  expect(gaps).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  send.mockResolvedValue('at last');
  await wait(60_000);
  expect(outbox.records()).toMatchObject([{ state: 'sent', answer: 'at last' }]);
});

test('a lane goes in the order saved, also after a restart, and a stuck lane holds up no other', async () => {
  const { send, open, sentIds } = createDevice();
  send.mockRejectedValue(offline);
  const before = await open();
  for (const id of ['a9', 'b1', 'a1', 'b2', 'a5', 'a9']) await before.write(id);
  before.stop();

  send
    .mockClear()
    .mockImplementation(async ({ id }) => (id === 'b1' ? Promise.reject(offline) : 'ok'));
  const after = await open();
  await wait();

  expect(sentIds().filter((id) => id !== 'b1')).toEqual(['a9', 'a1', 'a5']);
  expect(statesOf(after)).toEqual(['a1 sent', 'a5 sent', 'a9 sent', 'b1 pending', 'b2 pending']);
});

test('a refusal is kept with its reason, blocks nothing, and can be retried', async () => {
  const { send, open } = createDevice();
  send.mockRejectedValueOnce(new ApiError('forbidden', { field: 'userId' }));
  const outbox = await open();
  await outbox.write('a1');
  await outbox.write('a2');
  await wait(60_000);

  const [refused] = outbox.records();
  expect(statesOf(outbox)).toEqual(['a1 refused', 'a2 sent']);
  expect(refused.refusal).toEqual({ problem: 'forbidden', details: { field: 'userId' } });
  await outbox.retry(refused);
  expect(statesOf(outbox)).toEqual(['a1 sent', 'a2 sent']);
});

test('after a 401 a record waits for its own user, and the next user neither sees nor sends it', async () => {
  const { send, open } = createDevice();
  send.mockRejectedValueOnce(new ApiError('unauthenticated'));
  const amira = await open();
  await amira.write('a1');
  await wait(DAY_MS);
  amira.stop();

  const paul = await open('paul');
  await paul.flush();
  expect(paul.records()).toEqual([]);
  expect(send).toHaveBeenCalledOnce();

  const again = await open();
  await wait();
  expect(statesOf(again)).toEqual(['a1 sent']);
});

test('the answer to an older state does not mark what another tab saved meanwhile as sent', async () => {
  const { send, open } = createDevice();
  const [first, second] = [await open(), await open()];
  send.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, 'got in')));
  await first.write('a1', 'in');
  second.stop();
  await second.write('a1', 'in and out');
  await wait(500);

  expect(first.records()).toMatchObject([{ state: 'sent', answer: 'got in and out' }]);
});

test('a full store fails the save, and neither shows nor sends the record', async () => {
  const { handle, send, open } = createDevice();
  const outbox = await open();
  handle.executeSync('PRAGMA max_page_count = 1');

  await expect(outbox.write('a1', 'x'.repeat(100_000))).rejects.toThrow(StoreError);
  expect(outbox.records()).toEqual([]);
  expect(send).not.toHaveBeenCalled();
});

test('only sent records expire, only refused ones can be removed, and an unknown kind is kept', async () => {
  const { send, open } = createDevice();
  const failures = { b1: new ApiError('forbidden'), c1: offline };
  send.mockImplementation(async ({ id }) => (failures[id] ? Promise.reject(failures[id]) : 'ok'));
  const outbox = await open();
  for (const id of ['a1', 'b1', 'c1']) await outbox.write(id);
  await wait();
  outbox.stop();
  vi.setSystemTime(Date.now() + 400 * DAY_MS);

  expect(statesOf(await open('amira', []))).toHaveLength(3);
  const later = await open();
  expect(statesOf(later)).toEqual(['b1 refused', 'c1 pending']);
  for (const record of later.records()) await later.discard(record);
  expect(statesOf(later)).toEqual(['c1 pending']);
});
