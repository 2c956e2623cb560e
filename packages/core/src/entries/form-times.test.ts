import { expect, test } from 'vitest';
import { fromTypedTimes, toTypedTimes } from './form-times';
import { workedTime } from './worked-time';

const ZONE = 'Europe/Paris';
const retype = (punched, changes) =>
  fromTypedTimes({ ...toTypedTimes(punched, ZONE), ...changes }, ZONE, punched);

test('times that are not retyped stay as punched, even over several days', () => {
  const punched = { clockIn: '2027-01-11T08:00:50.000Z', clockOut: '2027-01-13T09:00:05.000Z' };
  expect(retype(punched, {})).toEqual(punched);
});

test('retyping one time leaves no hidden seconds in the other', () => {
  const punched = { clockIn: '2027-01-11T12:00:50.000Z', clockOut: '2027-01-11T13:10:45.000Z' };
  expect(workedTime(retype(punched, { clockOut: '14:00' })).workedMin).toBe(60);
  expect(workedTime(retype(punched, { clockIn: '13:10' })).workedMin).toBe(60);
});

test('an end earlier than the start is on the next day', () => {
  const open = { clockIn: '2027-01-11T21:00:00.000Z', clockOut: null };
  expect(retype(open, { clockOut: '06:00' }).clockOut).toBe('2027-01-12T05:00:00.000Z');
});

test('a clock-in during the repeated hour of a clock change is not moved to the first one', () => {
  const open = { clockIn: '2026-10-25T01:30:00.000Z', clockOut: null };
  expect(workedTime(retype(open, { clockOut: '06:30' })).workedMin).toBe(240);
});
