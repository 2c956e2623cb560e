import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { entryRoutes } from '../api/entries';
import { addMinutes } from '../time/instants';
import { applyAction } from './actions';
import { clockStateOf, placeAt, toUpload, withServerCopy } from './local-entry';

const person = { id: crypto.randomUUID(), name: 'Amira' };
const place = placeAt({ id: crypto.randomUUID(), name: 'Depot', timeZone: 'UTC' }, null);
const at = (time, day = 11) => new Date(`2027-01-${day}T${time}Z`).toISOString();
const CLOCK_IN = { type: 'clock_in', place };
const timesOf = (entries) => entries.map(({ clockIn, clockOut }) => [clockIn, clockOut]);

function play(steps, known = []) {
  const entries = new Map(known.map((entry) => [entry.id, entry]));
  for (const [time, action] of steps) {
    const moment = { person, at: time, newId: () => crypto.randomUUID() };
    for (const entry of applyAction([...entries.values()], action, moment))
      entries.set(entry.id, entry);
  }
  return [...entries.values()];
}

test('Clock out tapped three times gives one clock-out, at the first tap', () => {
  const taps = ['17:00:00', '17:00:01', '17:00:02'].map((time) => [
    at(time),
    { type: 'clock_out' },
  ]);
  expect(timesOf(play([[at('09:00'), CLOCK_IN], ...taps]))).toEqual([[at('09:00'), at('17:00')]]);
});

test('in, out and in within a second give a closed entry and an open one that can be closed', () => {
  const entries = play([
    [at('09:00:00.100'), CLOCK_IN],
    [at('09:00:00.400'), { type: 'clock_out' }],
    [at('09:00:00.900'), CLOCK_IN],
  ]);
  expect(entries.map(({ clockOut }) => clockOut)).toEqual([at('09:00:00.400'), null]);
  expect(play([[at('17:00'), { type: 'clock_out' }]], entries)[1].clockOut).toBe(at('17:00'));
});

test('a forgotten entry is never closed by a tap: it takes a typed end between its start and now', () => {
  const monday = play([[at('09:00'), CLOCK_IN]]);
  const tuesday = at('09:05', 12);
  const close = (clockOut) => [tuesday, { type: 'close', entryId: monday[0].id, clockOut }];

  expect(clockStateOf(monday, at('01:00', 12)).status).toBe('working');
  expect(clockStateOf(monday, tuesday).status).toBe('forgotten');
  expect(play([[tuesday, { type: 'clock_out' }]], monday)).toEqual(monday);
  expect(() => play([[tuesday, CLOCK_IN]], monday)).toThrow('Already clocked in');
  expect(() => play([close(at('08:00'))], monday)).toThrow('after the start');
  expect(() => play([close(at('17:00', 12))], monday)).toThrow('not come yet');
  expect(timesOf(play([close(at('17:00')), [tuesday, CLOCK_IN]], monday))).toEqual([
    [at('09:00'), at('17:00')],
    [tuesday, null],
  ]);
});

test('a late fix goes to the punch that asked for it, and never to the end of a journey', () => {
  const locate = (time, lat) => [at(time), { type: 'locate', position: { lat, lng: 0 } }];
  const entries = play([
    [at('09:00'), CLOCK_IN],
    [at('11:00'), { type: 'leave' }],
    [at('11:30'), { type: 'arrive', place }],
    locate('11:30', 2),
    locate('11:00', 1),
  ]);
  expect(
    entries.map(({ kind, inPosition, outPosition }) => [kind, inPosition?.lat, outPosition?.lat]),
  ).toEqual([
    ['work', undefined, 1],
    ['travel', 1, undefined],
    ['work', 2, undefined],
  ]);
});

test('an unsent clock-out outlives the news that a manager closed the entry earlier', () => {
  const [local] = play([
    [at('09:00'), CLOCK_IN],
    [at('19:00'), { type: 'clock_out' }],
  ]);
  expect(withServerCopy(local, { ...local, clockOut: at('16:00'), version: 2 }).clockOut).toBe(
    at('19:00'),
  );
});

test('any taps leave entries that never overlap, journeys with no gap, and uploads that the server can read', () => {
  const type = fc.constantFrom(
    'clock_in',
    'start_break',
    'end_break',
    'clock_out',
    'leave',
    'arrive',
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(type, fc.integer({ min: 1, max: 120 })), { maxLength: 40, size: 'max' }),
      (taps) => {
        let [entries, now] = [[], at('06:00')];
        for (const [name, minutes] of taps) {
          now = addMinutes(now, minutes);
          const isBlocked = name === 'clock_in' && clockStateOf(entries, now).status !== 'out';
          if (!isBlocked) entries = play([[now, { type: name, place }]], entries);
        }
        for (const [index, entry] of entries.entries()) {
          const previousEnd = index === 0 ? '' : entries[index - 1].clockOut;
          expect(previousEnd !== null && previousEnd <= entry.clockIn).toBe(true);
          expect(entry.kind === 'work' || previousEnd === entry.clockIn).toBe(true);
          expect(v.is(entryRoutes.punch.body, toUpload(entry, now))).toBe(true);
        }
      },
    ),
  );
});
