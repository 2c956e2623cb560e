import Big from 'big.js';
import { getOrAdd } from '../lists';
import { normaliseRate, priceMinutes, sumMoney, toMoney, type Money } from '../money/amounts';
import { covers, type DateRange } from '../time/dates';
import type { Charge } from './charges';
import type { Share } from './surcharges';

export interface Line extends Share, Pick<Charge, 'userId' | 'siteId' | 'missionId'> {
  /** Late hours and corrections, which stay apart from the hours of the statement's own dates. */
  adjustment: boolean;
  /** The price of an hour on this line: for a surcharge, its percentage of the bill rate. */
  rate: Money;
  amount: Money;
  /** Each with its part of the amount, so that the parts add up to it exactly. */
  charges: (Charge & { amount: Money })[];
}

/** A line is priced from its total minutes, so that the client can check it with a calculator. */
export function linesOf(charges: readonly Charge[], range: DateRange, currency: string): Line[] {
  const lines = new Map<string, Line>();
  for (const charge of charges) {
    const { userId, siteId, missionId, kind, percent, billRate } = charge;
    const adjustment = charge.minutes < 0 || !covers(range, charge.workDate);
    const what = { userId, siteId, missionId, kind, percent, adjustment };
    const key = [...Object.values(what), billRate, charge.minutes < 0].join();
    const line = getOrAdd(lines, key, () => ({
      ...what,
      rate: normaliseRate(new Big(billRate).times(percent).div(100)),
      minutes: 0,
      amount: '0',
      charges: [],
    }));
    const before = line.amount;
    line.minutes += charge.minutes;
    line.amount = priceMinutes(line.minutes, line.rate, currency);
    line.charges.push({ ...charge, amount: toMoney(new Big(line.amount).minus(before), currency) });
  }
  return [...lines.values()];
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
