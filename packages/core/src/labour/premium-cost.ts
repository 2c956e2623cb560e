import Big from 'big.js';
import { subtractMoney, toMoney, type Money } from '../money/amounts';
import type { Terms } from './work';

/** What one entry earns in one week beyond its base cost, in minutes times percent. */
export interface Earning {
  rate: Money | null | undefined;
  minutes: number;
  /** Overtime and meal premiums: some laws price these at the week's average rate. */
  overtimePoints: number;
  /** Night, Sunday and holiday premiums, and paid breaks. */
  otherPoints: number;
}

const POINTS_AN_HOUR = 60 * 100;

/** Null when there is only one rate to average. */
function averageRate(earnings: readonly Earning[]): Big | null {
  if (new Set(earnings.flatMap(({ rate }) => rate ?? [])).size < 2) return null;
  let earned = new Big(0);
  let minutes = 0;
  for (const earning of earnings) {
    if (earning.rate == null) continue;
    earned = earned.plus(new Big(earning.rate).times(earning.minutes));
    minutes += earning.minutes;
  }
  return earned.div(minutes);
}

/**
 * Prices one week. Each entry gets the rise in the rounded running total, so that the week is
 * rounded once and its entries still add up to it. Null means that nothing is due.
 */
export function priceWeek(
  earnings: readonly Earning[],
  { rules, currency }: Terms,
): (Money | null)[] {
  const average = rules.averagesRates ? averageRate(earnings) : null;
  let points = new Big(0);
  let given: Money = '0';
  return earnings.map(({ rate, overtimePoints, otherPoints }) => {
    if (rate == null || overtimePoints + otherPoints === 0) return null;
    const ownRate = new Big(rate);
    points = points
      .plus((average ?? ownRate).times(overtimePoints))
      .plus(ownRate.times(otherPoints));
    const before = given;
    given = toMoney(points.div(POINTS_AN_HOUR), currency);
    return subtractMoney(given, before, currency);
  });
}
