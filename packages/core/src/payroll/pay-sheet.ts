import * as v from 'valibot';
import { paidAbsenceMinutes, sumMinutes, type PayMinutes } from '../labour/categories';
import { RULE_SET_NAMES } from '../labour/rule-set-names';
import { unique } from '../lists';
import { sumMoney, type Money } from '../money/amounts';
import { daysBetween } from '../time/dates';

export const PayMinutesField = v.record(v.string(), v.number()) as v.GenericSchema<PayMinutes>;

/** Null when the rate is missing. */
const Amount = v.nullable(v.string());

const ADJUSTMENT_KINDS = [
  // Hours of an earlier, locked period that it did not pay.
  'carried',
  // The change that later hours or leave in its week make to an entry that is already paid.
  'recount',
  // Payroll's own plus or minus.
  'correction',
] as const;

const EntryFacts = v.object({
  id: v.string(),
  /** Site-local, `YYYY-MM-DD HH:mm`. */
  clockIn: v.string(),
  clockOut: v.string(),
  breakMin: v.number(),
  site: v.string(),
  mission: v.nullable(v.string()),
  segment: v.nullable(v.string()),
  client: v.nullable(v.string()),
  rebillAmount: Amount,
  /** Null while it waits for validation. */
  validatorId: v.nullable(v.string()),
});
export type EntryFacts = v.InferOutput<typeof EntryFacts>;

const PayLine = v.object({
  kind: v.picklist(['entry', 'absence', ...ADJUSTMENT_KINDS]),
  date: v.string(),
  workedMin: v.number(),
  minutes: PayMinutesField,
  hourlyCost: Amount,
  /** Worked minutes, or paid leave, times the hourly cost. */
  cost: Amount,
  premiumCost: Amount,
  entry: v.optional(EntryFacts),
  correction: v.optional(v.object({ id: v.string(), reason: v.string() })),
});
export type PayLine = v.InferOutput<typeof PayLine>;

export const PayFigures = v.object({
  workedMin: v.number(),
  minutes: PayMinutesField,
  cost: v.string(),
  leaveCost: v.string(),
  premiumCost: v.string(),
  /** Some hours have no rate, and the amounts leave them out. */
  missingRate: v.boolean(),
});
export type PayFigures = v.InferOutput<typeof PayFigures>;

export const PaySummary = v.object({
  userId: v.string(),
  name: v.string(),
  payrollNumber: v.nullable(v.string()),
  rules: v.picklist(RULE_SET_NAMES),
  figures: PayFigures,
  hourlyCosts: v.array(v.string()),
  adjustments: v.number(),
  /** Entries that wait for validation, and those that are open or rejected. None once locked. */
  toValidate: v.number(),
  toResolve: v.number(),
});
export type PaySummary = v.InferOutput<typeof PaySummary>;

/** What one period pays one person. Every screen and file is drawn from these. */
export const PaySheet = v.object({
  ...PaySummary.entries,
  lines: v.array(PayLine),
  /** Names by id. */
  validators: v.record(v.string(), v.string()),
});
export type PaySheet = v.InferOutput<typeof PaySheet>;

export function isAdjustment({ kind }: PayLine): boolean {
  return ADJUSTMENT_KINDS.some((adjustment) => adjustment === kind);
}

/** Whether the line pays its entry's hours, rather than recounting them. */
export function paysEntry(line: PayLine): line is PayLine & { entry: EntryFacts } {
  return line.kind === 'entry' || line.kind === 'carried';
}

export function summarise(
  lines: readonly PayLine[],
  currency: string,
): Pick<PaySummary, 'figures' | 'hourlyCosts' | 'adjustments'> {
  const sum = (amountOf: (line: PayLine) => Money | null): Money =>
    sumMoney(lines.map(amountOf), currency);
  return {
    figures: {
      workedMin: lines.reduce((total, { workedMin }) => total + workedMin, 0),
      minutes: sumMinutes(lines.map(({ minutes }) => minutes)),
      cost: sum(({ cost, minutes }) => (paidAbsenceMinutes(minutes) ? null : cost)),
      leaveCost: sum(({ cost, minutes }) => (paidAbsenceMinutes(minutes) ? cost : null)),
      premiumCost: sum(({ premiumCost }) => premiumCost),
      missingRate: lines.some(({ cost, premiumCost }) => cost === null || premiumCost === null),
    },
    hourlyCosts: unique(lines.flatMap(({ hourlyCost }) => hourlyCost ?? [])),
    adjustments: lines.filter(isAdjustment).length,
  };
}

export function sumFigures(parts: readonly PayFigures[], currency: string): PayFigures {
  const sum = (amount: 'cost' | 'leaveCost' | 'premiumCost'): Money =>
    sumMoney(
      parts.map((part) => part[amount]),
      currency,
    );
  return {
    workedMin: parts.reduce((total, { workedMin }) => total + workedMin, 0),
    minutes: sumMinutes(parts.map(({ minutes }) => minutes)),
    cost: sum('cost'),
    leaveCost: sum('leaveCost'),
    premiumCost: sum('premiumCost'),
    missingRate: parts.some(({ missingRate }) => missingRate),
  };
}

export function totalCost({ cost, leaveCost, premiumCost }: PayFigures, currency: string): Money {
  return sumMoney([cost, leaveCost, premiumCost], currency);
}

/** "22:00–06:00 +1" */
export function clockedTimes({ clockIn, clockOut }: EntryFacts): string {
  const days = daysBetween(clockIn.slice(0, 10), clockOut.slice(0, 10));
  return `${clockIn.slice(11)}–${clockOut.slice(11)}${days > 0 ? ` +${days}` : ''}`;
}
