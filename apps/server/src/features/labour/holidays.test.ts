import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { expect, test } from 'vitest';
import { sourceScripts } from '../../../../../dev/source-scripts';
import { createHolidayPredicate, loadHolidays } from './holidays';

const createRules = (holidayRegion) => ({ ...STATUTORY_RULES.none, holidayRegion });

async function loadPredicate(holidayRegion, instant, scripts = sourceScripts) {
  const rules = createRules(holidayRegion);
  await loadHolidays(scripts, [{ rules }], [{ start: instant, end: instant }]);
  return createHolidayPredicate(rules);
}

test('Chinese New Year, an astronomical date, is a holiday in Singapore', async () => {
  const isHoliday = await loadPredicate('SG', '2027-02-06T00:00:00.000Z');
  expect(['2027-02-05', '2027-02-06'].map(isHoliday)).toEqual([false, true]);
});

test('a holiday is known when its site is already in the next decade', async () => {
  const isHoliday = await loadPredicate('FR', '2029-12-31T23:30:00.000Z');
  expect(isHoliday('2030-01-01')).toBe(true);
});

test('a date that was not loaded throws rather than counting as a working day', () => {
  expect(() => createHolidayPredicate(createRules('BE'))('2027-01-01')).toThrow('loadHolidays');
});

test('a load that failed is tried again', async () => {
  const failingScripts = { run: () => Promise.reject(new Error('Timeout')) };
  await expect(loadPredicate('DE', '2027-01-01T12:00:00.000Z', failingScripts)).rejects.toThrow();
  const isHoliday = await loadPredicate('DE', '2027-01-01T12:00:00.000Z');
  expect(isHoliday('2027-01-01')).toBe(true);
});
