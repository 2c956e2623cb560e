import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn, monthOf } from '../time/dates';
import { splitAtMonths } from './split-at-months';

test('the parts hold each date once, and a date is among the whole months when all its month is', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(100), (start, length) => {
      const from = addDays('2027-01-01', start);
      const range = { from, to: addDays(from, length) };
      const split = splitAtMonths(range).flatMap((part) =>
        datesIn(part).map((date) => [date, part.isWholeMonths]),
      );
      const isWhole = (date: string) => monthOf(date).from >= from && monthOf(date).to <= range.to;
      expect(split).toEqual(datesIn(range).map((date) => [date, isWhole(date)]));
    }),
  );
});
