import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normaliseRate, priceMinutes, sumMoney } from './amounts';

test.each([
  [46, '48.00', 'EUR', '36.80'],
  [15, '27.50', 'EUR', '6.88'],
  [50, '1201', 'JPY', '1001'],
  [50, '2.125', 'KWD', '1.771'],
])('%i minutes at %s %s cost %s', (minutes, rate, currency, amount) => {
  expect(priceMinutes(minutes, rate, currency)).toBe(amount);
});

test('a price equals whole-number arithmetic rounded half up', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(50_000), (minutes, cents) => {
      const price = priceMinutes(minutes, (cents / 100).toFixed(2), 'EUR');
      expect(Number(price.replace('.', ''))).toBe(Math.floor((minutes * cents + 30) / 60));
    }),
    { numRuns: 2000 },
  );
});

test('sums are exact and rates have one spelling', () => {
  expect(sumMoney(['0.10', null, '0.20'], 'EUR')).toBe('0.30');
  expect(['18', '18.5', '18.1250', '0'].map(normaliseRate)).toEqual([
    '18.00',
    '18.50',
    '18.125',
    '0.00',
  ]);
});
