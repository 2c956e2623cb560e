import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workedTime } from '../entries/worked-time';
import { addMinutes } from '../time/instants';
import { spanAt, wallClock } from '../time/zones';
import { paidMinutes, sumMinutes } from './categories';
import { checkWorkingTime } from './check-working-time';
import { countPay } from './count-pay';
import { RULE_SET_NAMES, type RuleSetName } from './rule-set-names';
import { STATUTORY_RULES } from './statutory-rules';
import type { Terms, Work } from './work';

const termsOf = (name: RuleSetName, more = {}): Terms => ({
  rules: STATUTORY_RULES[name],
  weekStartsOn: 1,
  currency: 'EUR',
  isHoliday: () => false,
  ...more,
});

function shift(when: string, breakMin = 0): Work {
  const [date, from, to] = when.split(' ');
  const { start, end } = spanAt(date, from, to, 'UTC');
  const time = workedTime({ clockIn: start, clockOut: end, confirmedBreakMin: breakMin });
  return { id: when, start, end, timeZone: 'UTC', rate: '20.00', ...time };
}

const seconds = (hours: number) => fc.nat(hours * 3600).map((count) => count / 60);
const zones = fc.constantFrom(
  'Europe/Paris',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
);

/** Punches with seconds, overlaps and odd breaks, in weeks when the clocks change. */
const punches = fc
  .array(
    fc.record({
      at: seconds(24 * 16),
      length: seconds(20),
      timeZone: zones,
      pauses: fc.array(fc.tuple(seconds(12), seconds(1)), { maxLength: 3 }),
      confirmedBreakMin: fc.option(fc.nat(120), { freq: 2 }),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map((drafts) =>
    drafts.map(({ at, length, timeZone, pauses, confirmedBreakMin }, index): Work => {
      const start = addMinutes('2026-10-19T00:00:00Z', at);
      const end = addMinutes(start, length);
      const breaks = pauses.map(([after, minutes]) => ({
        start: addMinutes(start, after),
        end: addMinutes(start, after + minutes),
      }));
      const time = workedTime({ clockIn: start, clockOut: end, breaks, confirmedBreakMin });
      return { id: String(index), start, end, breaks, timeZone, rate: `${15 + index}.37`, ...time };
    }),
  );

test('regular and overtime minutes add up to the worked minutes plus paid breaks, in any order', () => {
  fc.assert(
    fc.property(punches, fc.constantFrom(...RULE_SET_NAMES), (work, name) => {
      const pay = countPay(work, termsOf(name));
      for (const { id, workedMin } of work) {
        const minutes = pay.get(id)?.minutes ?? {};
        expect(paidMinutes(minutes)).toBe(workedMin + (minutes.paidBreak ?? 0));
        expect(Math.min(1, ...Object.values<number | undefined>(minutes).map(Number))).toBe(1);
      }
      expect(countPay(work.toReversed(), termsOf(name))).toEqual(pay);
    }),
  );
});

test('night minutes are those that a wall clock shows, also when it is changed', () => {
  fc.assert(
    fc.property(fc.nat(14 * 1440), fc.nat(1500), zones, (at, workedMin, timeZone) => {
      const start = addMinutes('2026-10-22T00:00:00Z', at);
      const times = Array.from(
        { length: workedMin },
        (_, minute) => wallClock(addMinutes(start, minute), timeZone).time,
      );
      const work = {
        id: 'a',
        start,
        end: addMinutes(start, workedMin),
        timeZone,
        workedMin,
        breakMin: 0,
      };
      expect(countPay([work], termsOf('france')).get('a')?.minutes.night ?? 0).toBe(
        times.filter((time) => time >= '21:00' || time < '06:00').length,
      );
    }),
  );
});

test('work on 1 May is paid double in France, up to midnight', () => {
  const night = shift('2026-05-01 22:00 02:00');
  const pay = countPay([night], termsOf('france', { isHoliday: (date) => date === '2026-05-01' }));
  expect(pay.get(night.id)).toEqual({
    minutes: { regular: 240, night: 240, holiday: 120 },
    premiumCost: '40.00',
  });
});

test('entries either side of midnight are one day’s work, not a rest cut short', () => {
  const work = [shift('2026-06-01 18:00 23:30'), shift('2026-06-02 00:00 05:00')];
  expect(checkWorkingTime(work, termsOf('france'))).toMatchObject([
    { code: 'daily_max', date: '2026-06-01', actualMin: 630 },
  ]);
});

test('break minutes with no times count as meals taken in time', () => {
  const mealPremium = (breakMin) =>
    sumMinutes(
      [
        ...countPay([shift('2026-06-01 07:00 20:00', breakMin)], termsOf('us-california')).values(),
      ].map(({ minutes }) => minutes),
    ).mealPremium;
  expect([mealPremium(60), mealPremium(59)]).toEqual([undefined, 60]);
});

test('an entry of decades keeps every minute, without a warning for each of its weeks', () => {
  const [start, end] = ['1970-01-01T00:00:00.000Z', '2026-06-01T17:00:00.000Z'];
  const time = workedTime({ clockIn: start, clockOut: end });
  const work = [{ id: 'a', start, end, timeZone: 'Europe/Paris', ...time }];
  const terms = termsOf('france');
  expect(paidMinutes(countPay(work, terms).get('a')?.minutes ?? {})).toBe(time.workedMin);
  const warnings = checkWorkingTime(work, terms);
  expect(warnings.filter(({ code }) => code === 'weekly_max')).toHaveLength(5);
});
