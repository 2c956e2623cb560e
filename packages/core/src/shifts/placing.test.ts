import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../time/dates';
import { spanAt } from '../time/zones';
import { followChange, moveShift, wallTimes } from './placing';
import { plannedMinutes } from './rules';

// Each site is named after its zone.
const zoneOf = (siteId: string) => siteId;
const shiftAt = (date: string, start: string, end: string, siteId = 'Europe/Paris') => ({
  ...spanAt(date, start, end, siteId),
  siteId,
  userId: 'ana',
  missionId: null,
  breakMin: 0,
  note: '',
});

it('keeps the wall-clock times of a shift moved to any date and site', () => {
  const zone = fc.constantFrom(
    'Europe/Paris',
    'America/Los_Angeles',
    'Asia/Dubai',
    'Australia/Sydney',
  );
  const times = fc.constantFrom(['09:00', '17:00'], ['22:00', '06:00'], ['16:00', '00:00']);
  fc.assert(
    fc.property(
      zone,
      zone,
      times,
      fc.integer({ min: -400, max: 400 }),
      (from, siteId, [startTime, endTime], days) => {
        const moved = moveShift(
          shiftAt('2026-03-23', startTime, endTime, from),
          { days, siteId },
          zoneOf,
        );
        expect(wallTimes(moved, siteId)).toEqual({
          date: addDays('2026-03-23', days),
          startTime,
          endTime,
        });
      },
    ),
  );
});

it('plans 7 or 9 hours for a night across a clock change', () => {
  expect(plannedMinutes(shiftAt('2026-03-28', '22:00', '06:00'))).toBe(420);
  expect(plannedMinutes(shiftAt('2026-10-24', '22:00', '06:00'))).toBe(540);
});

it('passes on to a later shift only what was changed', () => {
  const [before, after] = [
    shiftAt('2026-03-23', '09:00', '17:00'),
    shiftAt('2026-03-23', '08:00', '17:00'),
  ];
  expect(followChange(shiftAt('2026-03-30', '09:00', '15:00'), before, after, zoneOf)).toEqual(
    shiftAt('2026-03-30', '08:00', '15:00'),
  );
});
