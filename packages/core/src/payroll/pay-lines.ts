/**
 * A period pays the difference between what is due now and what earlier periods froze. That one
 * rule covers new hours, carried hours, and the overtime that either causes in a week that is
 * already partly paid, so all periods together always equal one count over all the hours.
 */
import Big from 'big.js';
import {
  categoriesIn,
  isOvertime,
  overtimePercent,
  subtractMinutes,
  sumMinutes,
  type PayCategory,
  isPaidAbsence,
} from '../labour/categories';
import { countPay, type Pay } from '../labour/count-pay';
import type { RuleSet } from '../labour/rule-set';
import type { AbsenceDay, Terms, Work } from '../labour/work';
import { getOrAdd } from '../lists';
import { priceMinutes, subtractMoney, sumMoney, toMoney, type Money } from '../money/amounts';
import type { LocalDate } from '../time/dates';
import type { PayLine } from './pay-sheet';

export type TermsOn = (date: LocalDate) => Terms;
type DatedWork = Work & { workDate: LocalDate };

/** Counts each entry among all of the person's work, under the rules that govern its own date. */
export function payCounter(
  work: readonly DatedWork[],
  absences: readonly AbsenceDay[],
  termsOn: TermsOn,
): (entry: DatedWork) => Pay {
  const counts = new Map<Terms, Map<string, Pay>>();
  return ({ id, workDate }) => {
    const terms = termsOn(workDate);
    const pay = getOrAdd(counts, terms, () => countPay(work, terms, absences)).get(id);
    if (!pay) throw new Error(`Entry ${id} is not among the work counted`);
    return pay;
  };
}

/** What is left of an entry's pay once its frozen lines are taken off. */
export function stillDue(pay: Pay, frozen: readonly PayLine[], currency: string): Pay {
  if (frozen.length === 0) return pay;
  const paid = sumMoney(
    frozen.map(({ premiumCost }) => premiumCost),
    currency,
  );
  return {
    minutes: subtractMinutes(pay.minutes, sumMinutes(frozen.map(({ minutes }) => minutes))),
    premiumCost: pay.premiumCost && subtractMoney(pay.premiumCost, paid, currency),
  };
}

export function isNothing({ minutes, premiumCost }: Pay): boolean {
  return categoriesIn(minutes).length === 0 && Number(premiumCost) === 0;
}

export interface Hours {
  date: LocalDate;
  category: PayCategory;
  minutes: number;
  hourlyCost: Money | null;
}

export function premiumPercent(category: PayCategory, rules: RuleSet): number {
  if (isOvertime(category)) return overtimePercent(category);
  const percents: Partial<Record<PayCategory, number>> = {
    night: rules.nightPercent,
    sunday: rules.sundayPercent,
    holiday: rules.holidayPercent,
    mealPremium: 100,
  };
  return percents[category] ?? 0;
}

/** Prices hours that come with no entry: a day of absence, or a correction. */
export function priceHours(
  { date, category, minutes, hourlyCost }: Hours,
  { rules, currency }: Terms,
): Omit<PayLine, 'kind'> {
  const isWork = category === 'regular' || isOvertime(category);
  const at = (percent: number): Money | null =>
    percent === 0
      ? toMoney(0, currency)
      : hourlyCost && priceMinutes(minutes, new Big(hourlyCost).times(percent).div(100), currency);
  return {
    date,
    workedMin: isWork ? minutes : 0,
    minutes: sumMinutes([{ [category]: minutes }]),
    hourlyCost,
    cost: at(isWork || isPaidAbsence(category) ? 100 : 0),
    premiumCost: at(premiumPercent(category, rules)),
  };
}
