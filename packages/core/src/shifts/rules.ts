import type { Problem } from '../problems/catalogue';
import { minutesBetween, type Span } from '../time/instants';

const MAX_SHIFT_MIN = 16 * 60;

export interface ShiftTimes extends Span {
  breakMin: number;
}

export interface BrokenRule {
  problem: Problem;
  field: 'end' | 'breakMin';
}

/** The rules that a shift keeps on its own. Overlaps need its neighbours: see `findOverlaps`. */
export function checkShiftTimes({ start, end, breakMin }: ShiftTimes): BrokenRule | null {
  const elapsedMin = minutesBetween(start, end);
  if (elapsedMin <= 0) return { problem: 'end_before_start', field: 'end' };
  if (elapsedMin > MAX_SHIFT_MIN) return { problem: 'shift_too_long', field: 'end' };
  if (breakMin < 0 || breakMin > elapsedMin) {
    return { problem: 'shift_break_too_long', field: 'breakMin' };
  }
  return null;
}

/** Elapsed time less the break, so a night across a clock change is an hour shorter or longer. */
export function plannedMinutes({ start, end, breakMin }: ShiftTimes): number {
  return Math.round(minutesBetween(start, end)) - breakMin;
}

export function sumPlanned(shifts: readonly { plannedMin: number }[]): number {
  return shifts.reduce((sum, { plannedMin }) => sum + plannedMin, 0);
}
