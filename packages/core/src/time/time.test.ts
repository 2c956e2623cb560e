import './zone-data';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addDays, isLocalDate, isoWeekOf, monthOf, weekOf } from './dates';
import { minutesBetween, toInstant } from './instants';
import { parseTime } from './parse-time';
import { instantAt, isTimeZone, spanAt, wallClock } from './zones';

test('the week after 2026-W52 is 2026-W53, 28 December to 3 January', () => {
  const week = weekOf(addDays('2026-12-23', 7), 1);
  expect(week).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(isoWeekOf(week.to)).toEqual({ year: 2026, week: 53 });
});

test('a week can start on any day, and a month knows leap years', () => {
  expect(weekOf('2027-01-10', 7)).toEqual({ from: '2027-01-10', to: '2027-01-16' });
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each(['2027-02-29', '2027-13-01', '27-01-01', '0001-01-01', ''])(
  '%j is not a date',
  (input) => {
    expect(isLocalDate(input)).toBe(false);
  },
);

test.each([
  ['2026-03-28', 420],
  ['2026-08-03', 480],
  ['2026-10-24', 540],
])('22:00-06:00 in Paris on %s ends the next day and lasts %i minutes', (date, minutes) => {
  const { start, end } = spanAt(date, '22:00', '06:00', 'Europe/Paris');
  expect(minutesBetween(start, end)).toBe(minutes);
  expect(wallClock(end, 'Europe/Paris')).toEqual({ date: addDays(date, 1), time: '06:00' });
});

test('cached offsets agree with Temporal, also around clock changes', () => {
  const zones = fc.constantFrom(
    'Europe/Paris',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );
  const clockChanges = fc.constantFrom(
    '2026-03-08',
    '2026-03-29',
    '2026-04-05',
    '2026-10-04',
    '2026-10-25',
    '2026-11-01',
  );
  fc.assert(
    fc.property(zones, clockChanges, fc.integer({ min: -400, max: 400 }), (zone, day, quarters) => {
      const epochMs = Date.parse(day) + quarters * 900_000;
      const local = Temporal.Instant.fromEpochMilliseconds(epochMs)
        .toZonedDateTimeISO(zone)
        .toPlainDateTime();
      const { date, time } = wallClock(toInstant(epochMs), zone);
      expect(`${date}T${time}:00`).toBe(local.toString());
      expect(Date.parse(instantAt(date, time, zone))).toBe(
        local.toZonedDateTime(zone).epochMilliseconds,
      );
    }),
    { numRuns: 500 },
  );
});

test('only a zone’s name is a zone', () => {
  expect(
    ['UTC', 'Asia/Dubai', 'Asia/Calcutta', 'Mars/Olympus', '+01:00', ''].filter(isTimeZone),
  ).toEqual(['UTC', 'Asia/Dubai', 'Asia/Calcutta']);
});

test.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  ['9h', '09:00'],
  ['9H30', '09:30'],
  ['9:30 pm', '21:30'],
  ['12 a.m.', '00:00'],
  ['24:00', '00:00'],
  ['25', null],
  ['9:60', null],
  ['9:5', null],
  ['13pm', null],
  ['', null],
])('the typed time %j reads as %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});
