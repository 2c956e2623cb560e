import { describe, expect, test } from 'vitest';
import { workedTime } from '../entries/worked-time';
import { priceMinutes, sumMoney } from '../money/amounts';
import { toInstant } from '../time/instants';
import { dateOf } from './calendar';
import { sumMinutes, type PayCategory } from './categories';
import { weeksOf } from './check-weeks';
import { checkWorkingTime } from './check-working-time';
import { countPay } from './count-pay';
import examples from './fixtures/worked-examples.json';
import type { RuleSetName } from './rule-set-names';
import { STATUTORY_RULES } from './statutory-rules';
import { layOut } from './timeline';
import type { AbsenceDay, Terms, Work } from './work';

interface Example {
  id: string;
  title: string;
  pack: RuleSetName;
  zone: string;
  weekStart: string;
  options?: {
    dayStartsAt?: string;
    firstMealWaiver?: boolean;
    employedSince?: string;
    optOut48?: boolean;
  };
  entries: {
    in: string;
    out: string;
    breakMin?: number;
    rateCents?: number;
    breaks?: { start: string; end: string }[];
  }[];
  absences?: { date: string; type: string; min: number }[];
  expect: Partial<
    Record<
      'regular' | 'ot125' | 'ot150' | 'ot200' | 'nightMin' | 'mealPremiumMin' | 'grossCents',
      number
    >
  > & {
    byWeek?: { weekStart: string; regular: number; ot125?: number; ot150?: number }[];
    violations: { code: string; date: string }[];
  };
}

const CATEGORY_BY_KEY = {
  regular: 'regular',
  ot125: 'ot125',
  ot150: 'ot150',
  ot200: 'ot200',
  nightMin: 'night',
  mealPremiumMin: 'mealPremium',
} satisfies Record<string, PayCategory>;

function workOf({ entries, zone }: Example): Work[] {
  return entries.map((entry, index) => {
    const [start, end] = [toInstant(entry.in), toInstant(entry.out)];
    const breaks = entry.breaks?.map((pause) => ({
      start: toInstant(pause.start),
      end: toInstant(pause.end),
    }));
    const time = workedTime({
      clockIn: start,
      clockOut: end,
      breaks,
      confirmedBreakMin: entry.breakMin,
    });
    const rate = entry.rateCents ? (entry.rateCents / 100).toFixed(2) : null;
    return { id: String(index), start, end, breaks, timeZone: zone, rate, ...time };
  });
}

function termsOf({ pack, weekStart, options = {} }: Example): Terms {
  return {
    rules: { ...STATUTORY_RULES[pack], dayStartsAt: options.dayStartsAt ?? '00:00' },
    weekStartsOn: new Date(weekStart).getUTCDay() || 7,
    currency: 'USD',
    isHoliday: () => false,
    firstMealWaived: options.firstMealWaiver,
    employedSince: options.employedSince,
    optedOutOfAverage: options.optOut48,
  };
}

describe.each(examples as Example[])('$id: $title', (example) => {
  const work = workOf(example);
  const terms = termsOf(example);
  const absences = (example.absences ?? []).map(({ date, type, min }): AbsenceDay => ({
    date,
    minutes: min,
    category: type === 'paidLeave' ? type : 'holidayLeave',
  }));

  test('is paid as expected', () => {
    const pay = [...countPay(work, terms, absences).values()];
    const minutes = sumMinutes(pay.map((item) => item.minutes));
    for (const [key, category] of Object.entries(CATEGORY_BY_KEY)) {
      const expected = example.expect[key as keyof typeof CATEGORY_BY_KEY];
      if (expected !== undefined) expect(minutes[category] ?? 0, key).toBe(expected);
    }

    const { grossCents, byWeek } = example.expect;
    if (grossCents) {
      const base = work.map(({ workedMin, rate }) => priceMinutes(workedMin, rate ?? 0, 'USD'));
      const gross = sumMoney([...base, ...pay.map((item) => item.premiumCost)], 'USD');
      expect(gross).toBe((grossCents / 100).toFixed(2));
    }
    if (byWeek) {
      expect(
        weeksOf(layOut(work, terms)).map((week) => [dateOf(week.firstDay), week.minutes]),
      ).toEqual(
        byWeek.map(({ weekStart, regular, ot125 = 0, ot150 = 0 }) => [
          weekStart,
          regular + ot125 + ot150,
        ]),
      );
    }
  });

  test('gives exactly the expected warnings', () => {
    const warnings = checkWorkingTime(work, terms, absences);
    expect(warnings.map(({ code, date }) => ({ code: code.toUpperCase(), date }))).toEqual(
      example.expect.violations,
    );
  });
});
