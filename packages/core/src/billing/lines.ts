import Big from 'big.js';
import { getOrAdd } from '../lists';
import { normaliseRate, priceMinutes, subtractMoney, sumMoney, type Money } from '../money/amounts';
import { covers, type DateRange } from '../time/dates';
import type { Charge } from './charges';
import type { Share } from './surcharges';

export interface Line extends Share, Pick<Charge, 'userId' | 'siteId' | 'missionId'> {
  /** Late hours and corrections, which stay apart from the hours of the statement's own dates. */
  adjustment: boolean;
  /** The price of an hour on this line: for a surcharge, its percentage of the bill rate. */
  rate: Money;
  amount: Money;
  charges: Charge[];
}

/** A line is priced from its total minutes, so that the client can check it with a calculator. */
export function linesOf(charges: readonly Charge[], range: DateRange, currency: string): Line[] {
  const lines = new Map<string, Omit<Line, 'amount'>>();
  for (const charge of charges) {
    const { userId, siteId, missionId, kind, percent, billRate } = charge;
    const isCredit = charge.minutes < 0;
    const adjustment = isCredit || !covers(range, charge.workDate);
    const key = [userId, siteId, missionId, kind, percent, billRate, adjustment, isCredit].join();
    const line = getOrAdd(lines, key, () => ({
      userId,
      siteId,
      missionId,
      kind,
      percent,
      adjustment,
      rate: normaliseRate(new Big(billRate).times(percent).div(100)),
      minutes: 0,
      charges: [],
    }));
    line.minutes += charge.minutes;
    line.charges.push(charge);
  }
  return [...lines.values()].map((line) => ({
    ...line,
    amount: priceMinutes(line.minutes, line.rate, currency),
  }));
}

/** Each charge's amount: the rise in the rounded running total, so they add up to the line's exactly. */
export function allocateAmount({ charges, rate }: Line, currency: string): Money[] {
  let runningMinutes = 0;
  let runningAmount: Money = '0';
  return charges.map(({ minutes }) => {
    const previousAmount = runningAmount;
    runningMinutes += minutes;
    runningAmount = priceMinutes(runningMinutes, rate, currency);
    return subtractMoney(runningAmount, previousAmount, currency);
  });
}

/** Surcharges describe minutes that the hours already count, so only their amounts are added. */
export function totalsOf(
  lines: readonly Pick<Line, 'kind' | 'minutes' | 'amount'>[],
  currency: string,
): { billedMin: number; total: Money } {
  return {
    billedMin: lines.reduce((sum, { kind, minutes }) => sum + (kind === 'hours' ? minutes : 0), 0),
    total: sumMoney(
      lines.map(({ amount }) => amount),
      currency,
    ),
  };
}
