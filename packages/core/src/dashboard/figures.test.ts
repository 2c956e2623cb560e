import { expect, test } from 'vitest';
import { cumulativeCost, deviation, knownCost } from './figures';

test('running totals carry over empty days, and today’s forecast waits for its shifts to end', () => {
  const days = [
    { date: '2027-01-11', actualCost: '0.10', forecastCost: '100.00', remainingCost: '0.00' },
    { date: '2027-01-13', actualCost: '0.20', forecastCost: '100.00', remainingCost: '60.00' },
    { date: '2027-01-14', actualCost: '0.00', forecastCost: '50.00', remainingCost: '50.00' },
  ];
  const points = cumulativeCost(days, { from: '2027-01-11', to: '2027-01-14' }, '2027-01-13');
  expect(points.map(({ actual, forecast, projected }) => [actual, forecast, projected])).toEqual([
    ['0.1', '100', '0.1'],
    ['0.1', '100', '0.1'],
    ['0.3', '140', '60.3'],
    ['0.3', '250', '110.3'],
  ]);
});

test('nothing expected gives no percentage, and no rate gives no cost', () => {
  expect(deviation('12.00', '0.00')).toBeNull();
  expect(knownCost('0.00', 3)).toBeNull();
  expect(knownCost('0.00', 0)).toBe('0.00');
});
