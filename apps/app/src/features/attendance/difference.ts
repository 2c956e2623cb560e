import type { Entry } from '@timesheet/core/api/entries';

/** Minutes worked beyond the plan. Null with no plan, or while the clock runs. */
export function differenceOf({ plan, clockOut, workedMin }: Entry): number | null {
  return plan && clockOut ? workedMin - plan.plannedMin : null;
}
