import { expect, test } from 'vitest';
import { frequencyOf, proposePeriod } from './periods';

const today = { today: '2027-01-20', weekStartsOn: 7 };

test.each([
  ['2026-12-21', '2026-12-27', '2026-12-28', '2027-01-03'],
  ['2027-01-04', '2027-01-17', '2027-01-18', '2027-01-31'],
  ['2027-02-01', '2027-02-15', '2027-02-16', '2027-02-28'],
  ['2027-02-16', '2027-02-28', '2027-03-01', '2027-03-15'],
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-01-21', '2027-02-20', '2027-02-21', '2027-03-20'],
])('after %s to %s comes %s to %s', (lastStart, lastEnd, start, end) => {
  const last = { start: lastStart, end: lastEnd };
  expect(proposePeriod(last, frequencyOf([last]), today)).toEqual({ start, end });
});

test('the second half of a leap February is not taken for a fortnight', () => {
  expect(
    frequencyOf([
      { start: '2028-02-16', end: '2028-02-29' },
      { start: '2028-02-01', end: '2028-02-15' },
    ]),
  ).toBe('twice-monthly');
});

test('a first period holds today', () => {
  expect(proposePeriod(undefined, frequencyOf([]), today)).toEqual({
    start: '2027-01-01',
    end: '2027-01-31',
  });
  expect(proposePeriod(undefined, 'weekly', today)).toEqual({
    start: '2027-01-17',
    end: '2027-01-23',
  });
  expect(proposePeriod(undefined, 'twice-monthly', today)).toEqual({
    start: '2027-01-16',
    end: '2027-01-31',
  });
});
