import Big from 'big.js';
import type { Actuals, Dashboard, Plan } from '../api/dashboard';
import type { Money } from '../money/amounts';
import { datesIn, type DateRange, type LocalDate } from '../time/dates';

export function moneyLess(amount: Money, taken: Money): Money {
  return Big(amount).minus(taken).toFixed();
}

/** What the shifts that are over should have cost, which is what actual cost compares with. */
export function forecastToDate(plan: Pick<Plan, 'forecastCost' | 'remainingCost'>): Money {
  return moneyLess(plan.forecastCost, plan.remainingCost);
}

/** 0.1 is a tenth over. Null when nothing was expected. */
export function deviation(actual: Money | number, expected: Money | number): number | null {
  return Number(expected) === 0 ? null : Number(actual) / Number(expected) - 1;
}

/** The share of planned starts that were on time. Null when there were none. */
export function punctuality({ plannedEntries, lateEntries }: Actuals): number | null {
  return plannedEntries === 0 ? null : 1 - lateEntries / plannedEntries;
}

/** A sum of nothing but missing rates is missing, not zero. */
export function knownCost(sum: Money | undefined, unpriced = 0): Money | null {
  return sum === undefined || (unpriced > 0 && Number(sum) === 0) ? null : sum;
}

export interface CostPoint {
  date: LocalDate;
  actual: Money;
  forecast: Money;
  projected: Money;
}

/**
 * The running totals at the end of each date of the range. Today's forecast leaves out the shifts
 * that are not over, as actual cost does, or every morning would look like a saving.
 */
export function cumulativeCost(
  days: Dashboard['days'],
  range: DateRange,
  today: LocalDate,
): CostPoint[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  let [actual, forecast, remaining] = [Big(0), Big(0), Big(0)];
  return datesIn(range).map((date) => {
    const day = byDate.get(date);
    actual = actual.plus(day?.actualCost ?? 0);
    forecast = forecast.plus(day?.forecastCost ?? 0);
    remaining = remaining.plus(day?.remainingCost ?? 0);
    return {
      date,
      actual: actual.toFixed(),
      forecast: (date > today ? forecast : forecast.minus(remaining)).toFixed(),
      projected: actual.plus(remaining).toFixed(),
    };
  });
}
