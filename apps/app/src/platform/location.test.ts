import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FIX_DEADLINE_MS, locateWithTimeout } from './location';

const POSITION = { lat: 45.75, lng: 4.85 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a fix within the deadline is returned', async () => {
  expect(await locateWithTimeout({ locate: async () => POSITION })).toEqual(POSITION);
});

test('a locator that never responds gives null at the deadline', async () => {
  const result = locateWithTimeout({ locate: () => new Promise(() => {}) });
  await vi.advanceTimersByTimeAsync(FIX_DEADLINE_MS);
  expect(await result).toBeNull();
});

test('a fix that arrives after the app was suspended past the deadline is discarded', async () => {
  async function locate() {
    vi.setSystemTime(Date.now() + FIX_DEADLINE_MS + 1);
    return POSITION;
  }
  expect(await locateWithTimeout({ locate })).toBeNull();
});
