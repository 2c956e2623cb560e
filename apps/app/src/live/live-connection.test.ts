import { TOPICS } from '@timesheet/core/api/topics';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { followChanges } from './live-connection';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function follow() {
  const sockets = [];
  const changes = [];
  function openSocket(url) {
    sockets.push(Object.assign(new EventTarget(), { url, send: vi.fn(), close: vi.fn() }));
    return sockets.at(-1);
  }
  const stop = followChanges({
    server: { url: 'https://time.example', openSocket },
    token: () => 'secret',
    onChange: (topics) => changes.push(topics),
  });
  const emit = (type, frame) =>
    sockets.at(-1).dispatchEvent(new MessageEvent(type, { data: JSON.stringify(frame) }));
  return { sockets, stop, emit, take: () => changes.splice(0) };
}

test('the token travels in the first frame, never in the address', () => {
  const { sockets, emit } = follow();
  emit('open');
  expect(sockets[0].url).toBe('wss://time.example/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('it polls every 30 s only while the socket is down, and catches up on reconnecting', () => {
  const { sockets, emit, take, stop } = follow();
  emit('message', { type: 'ready' });
  emit('message', { type: 'changed', topics: ['shifts'] });
  vi.advanceTimersByTime(60_000);
  expect(take()).toEqual([TOPICS, ['shifts']]);

  emit('close');
  vi.advanceTimersByTime(60_000);
  expect(take()).toEqual([['account'], TOPICS, TOPICS]);
  expect(sockets).toHaveLength(2);

  emit('message', { type: 'ready' });
  vi.advanceTimersByTime(60_000);
  expect(take()).toEqual([TOPICS]);

  stop();
  emit('close');
  expect(vi.getTimerCount()).toBe(0);
});
