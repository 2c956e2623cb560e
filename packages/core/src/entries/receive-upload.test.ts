import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes } from '../time/instants';
import { receiveFirstUpload, receiveUpload, toPunch } from './receive-upload';

const time = fc.nat(8).map((hour) => addMinutes('2027-01-11T09:00:00.000Z', hour * 60));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const punch = fc
  .record({
    clockIn: time,
    clockOut: maybe(time),
    breaks: fc.uniqueArray(fc.record({ start: time, end: maybe(time) }), {
      maxLength: 2,
      selector: ({ start }) => start,
    }),
    breakMin: maybe(fc.nat(60)),
    note: maybe(fc.constantFrom('', 'gate', 'dock')),
    revision: fc.nat(3),
  })
  .map(toPunch);
const punches = fc.array(punch, { minLength: 1, maxLength: 5 });
const settled = fc.constantFrom('nothing', 'clock_in', 'everything');

function receiveAll([first, ...rest], howSettled = 'nothing') {
  const receptions = [receiveFirstUpload(first)];
  for (const upload of rest) receptions.push(receiveUpload(receptions.at(-1), upload, howSettled));
  return { ...receptions.at(-1), conflicts: receptions.flatMap(({ conflicts }) => conflicts) };
}

test('uploads give the same entry, and the same verdict on conflicts, in any order', () => {
  const twoOrders = punches.chain((list) =>
    fc.tuple(
      fc.constant(list),
      fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(twoOrders, ([one, other]) => {
      expect(receiveAll(other).punch).toEqual(receiveAll(one).punch);
      expect(receiveAll(other).conflicts.length > 0).toBe(receiveAll(one).conflicts.length > 0);
    }),
    { numRuns: 500 },
  );
});

test('every clock-in and clock-out uploaded either counts or was raised as a conflict', () => {
  fc.assert(
    fc.property(punches, settled, (uploads, howSettled) => {
      const { punch: kept, conflicts } = receiveAll(uploads, howSettled);
      const raised = (type) => conflicts.filter((fact) => fact.type === type).map(({ at }) => at);
      for (const { clockIn, clockOut } of uploads) {
        expect([kept.clockIn, ...raised('clock_in')]).toContain(clockIn);
        expect([null, kept.clockOut, ...raised('clock_out')]).toContain(clockOut);
      }
    }),
    { numRuns: 500 },
  );
});

test('a repeat changes nothing and raises nothing, however settled the entry is', () => {
  fc.assert(
    fc.property(punches, settled, (uploads, howSettled) => {
      const known = receiveAll(uploads, howSettled);
      for (const upload of uploads) {
        expect(receiveUpload(known, upload, howSettled)).toEqual({
          ...known,
          news: [],
          conflicts: [],
        });
      }
    }),
    { numRuns: 500 },
  );
});
