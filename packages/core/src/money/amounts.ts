import Big from 'big.js';
import { getOrAdd } from '../lists';

/** A decimal string such as `"140.00"`. Money is never a float. */
export type Money = string;

const digitsByCurrency = new Map<string, number>();

/** Decimals of the currency's minor unit: 2 for EUR, 0 for JPY, 3 for KWD. */
export function minorDigits(currency: string): number {
  let digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digits = format.resolvedOptions().maximumFractionDigits ?? 2;
    digitsByCurrency.set(currency, digits);
  }
  return digits;
}

/** Rounds half up to the currency's minor unit. */
export function toMoney(amount: Big.BigSource, currency: string): Money {
  const digits = minorDigits(currency);
  return new Big(amount).round(digits, Big.roundHalfUp).toFixed(digits);
}

// A big.js constructor has its own precision, by default 20 decimals.
const constructorsByCurrency = new Map<string, Big.BigConstructor>();

/** Rounds the exact quotient half up to the currency's minor unit, and computes no further digits. */
function divideToMoney(dividend: Big, divisor: number, currency: string): Money {
  const digits = minorDigits(currency);
  const CurrencyBig = getOrAdd(constructorsByCurrency, currency, () =>
    Object.assign(Big(), { DP: digits, RM: Big.roundHalfUp }),
  );
  return new CurrencyBig(dividend).div(divisor).toFixed(digits);
}

/** Multiplies before dividing and rounds once: going through hours mis-rounds one row in 100. */
export function priceMinutes(minutes: number, hourlyRate: Big.BigSource, currency: string): Money {
  return divideToMoney(new Big(hourlyRate).times(minutes), 60, currency);
}

/** Missing amounts add nothing. */
export function sumMoney(amounts: Iterable<Money | null | undefined>, currency: string): Money {
  let total = new Big(0);
  for (const amount of amounts) if (amount) total = total.plus(amount);
  return toMoney(total, currency);
}

export function subtractMoney(minuend: Money, subtrahend: Money, currency: string): Money {
  return toMoney(new Big(minuend).minus(subtrahend), currency);
}

/** One spelling per rate: at least two decimals, and no zero after them. */
export function normaliseRate(rate: Big.BigSource): Money {
  return new Big(rate).toFixed(4).replace(/0{1,2}$/, '');
}

/** Minutes as hours with two decimals, for display only: nothing is priced from it. */
export function decimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}
