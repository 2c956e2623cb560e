import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { expect, test } from 'vitest';
import { sourceScripts } from '../../../../../dev/source-scripts';
import { createHolidayPredicate } from './holidays';

const createPredicate = (holidayRegion) =>
  createHolidayPredicate(sourceScripts, { ...STATUTORY_RULES.none, holidayRegion });

test.each([
  ['Chinese New Year', 'SG', '2027-02-06'],
  ['the spring equinox', 'JP', '2026-03-20'],
])('%s, an astronomical date, is a holiday in %s', (_name, region, date) => {
  expect(createPredicate(region)(date)).toBe(true);
});

test('holidays are known on both sides of a decade’s end', () => {
  const dates = ['2029-12-25', '2029-12-31', '2030-01-01'];
  expect(dates.map(createPredicate('FR'))).toEqual([true, false, true]);
});
