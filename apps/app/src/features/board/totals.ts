import { sumMoney, type Money } from '@timesheet/core/money/amounts';
import { isInPlan } from '@timesheet/core/shifts/edits';
import { sumPlanned } from '@timesheet/core/shifts/rules';
import type { Tile } from './tiles';

export interface Totals {
  /** Of assigned shifts. */
  minutes: number;
  people: number;
  shifts: number;
  open: number;
  openMinutes: number;
  cost: Money;
  premium: Money;
  /** Assigned shifts that the cost leaves out for want of a rate. */
  unpriced: number;
}

export function totalsOf(tiles: Tile[], currency: string): Totals {
  const planned = tiles.filter(({ shift }) => isInPlan(shift));
  const assigned = planned.filter(({ shift }) => shift.userId !== null);
  const minutesOf = (some: Tile[]): number => sumPlanned(some.map(({ shift }) => shift));
  return {
    minutes: minutesOf(assigned),
    people: new Set(assigned.map(({ shift }) => shift.userId)).size,
    shifts: planned.length,
    open: planned.length - assigned.length,
    openMinutes: minutesOf(planned) - minutesOf(assigned),
    cost: sumMoney(
      assigned.flatMap(({ cost }) => cost ?? []),
      currency,
    ),
    premium: sumMoney(
      assigned.flatMap(({ premium }) => premium ?? []),
      currency,
    ),
    unpriced: assigned.filter(({ cost }) => cost === null).length,
  };
}
