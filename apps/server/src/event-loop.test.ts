import { expect, it } from 'vitest';
import { mapInBatches } from './event-loop';

const NUMBERS = Array.from({ length: 2500 }, (_, index) => index);

it('maps every item, in order', async () => {
  expect(await mapInBatches(NUMBERS, String)).toEqual(NUMBERS.map(String));
});

it('lets a pending callback run before it has mapped the last item', async () => {
  let hasCallbackRun = false;
  setImmediate(() => (hasCallbackRun = true));
  const results = await mapInBatches(NUMBERS, () => hasCallbackRun);
  expect(results.at(-1)).toBe(true);
});
