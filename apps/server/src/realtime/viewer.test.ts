import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Viewer } from './viewer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function framesAfter(punches, everyMs) {
  const frames = [];
  const viewer = new Viewer({ bufferedAmount: 0, send: (frame) => frames.push(JSON.parse(frame)) });
  for (let punch = 0; punch < punches; punch++) {
    viewer.notify('entries');
    vi.advanceTimersByTime(everyMs);
  }
  vi.runAllTimers();
  return frames;
}

test('a burst of 500 punches causes one refresh', () => {
  expect(framesAfter(500, 3)).toEqual([{ type: 'changed', topics: ['entries'] }]);
});

test('punches that never pause still refresh every two seconds', () => {
  expect(framesAfter(950, 10)).toHaveLength(5);
});
