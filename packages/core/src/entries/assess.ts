import { minutesBetween, overlaps, type Instant } from '../time/instants';
import type { DERIVED_FLAGS } from './flags';
import { workedTime, type EntryTimes, type Plan, type WorkedTime } from './worked-time';

export const ENTRY_STATUSES = ['open', 'submitted', 'validated', 'rejected'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const ENTRY_KINDS = ['work', 'travel'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Past this, the clock-out was probably forgotten. */
export const LONG_ENTRY_MIN = 16 * 60;
export const LATE_AFTER_MIN = 15;
const OVER_PLAN_AFTER_MIN = 30;

interface Clocked {
  clockIn: Instant;
  clockOut: Instant | null;
}

/** Another entry of the same person. */
interface Neighbour extends Clocked {
  shiftId: string | null;
  status: EntryStatus;
  workedMin: number;
}

export interface EntryFacts extends Omit<EntryTimes, 'solePlan'> {
  kind: EntryKind;
  shiftId: string | null;
  plan: Plan | null;
  distanceM: number | null;
  radiusM: number;
}

export interface Assessment extends WorkedTime {
  flags: Record<(typeof DERIVED_FLAGS)[number], boolean>;
}

/** An open entry overlaps nothing until its end is known. */
export function entriesOverlap(a: Clocked, b: Clocked): boolean {
  if (!a.clockOut || !b.clockOut) return false;
  return overlaps({ start: a.clockIn, end: a.clockOut }, { start: b.clockIn, end: b.clockOut });
}

/** Everything that follows from an entry's times, its place, its plan and the person's other entries. */
export function assessEntry(entry: EntryFacts, neighbours: readonly Neighbour[]): Assessment {
  const { clockIn, clockOut, plan } = entry;
  const others = neighbours.filter(({ status }) => status !== 'rejected');
  const sameShift = others.filter(({ shiftId }) => shiftId !== null && shiftId === entry.shiftId);
  const earlier = sameShift.filter((other) => other.clockIn < clockIn);

  const time = workedTime({ ...entry, solePlan: sameShift.length === 0 ? plan : null });
  const shiftWorkedMin = earlier.reduce((sum, other) => sum + other.workedMin, time.workedMin);
  return {
    ...time,
    flags: {
      end_before_start: clockOut !== null && clockOut < clockIn,
      overlap: others.some((other) => entriesOverlap(entry, other)),
      off_site: entry.distanceM !== null && entry.distanceM > entry.radiusM,
      too_long: clockOut !== null && minutesBetween(clockIn, clockOut) > LONG_ENTRY_MIN,
      late: !!plan && earlier.length === 0 && minutesBetween(plan.start, clockIn) > LATE_AFTER_MIN,
      over_plan: !!plan && shiftWorkedMin > plan.plannedMin + OVER_PLAN_AFTER_MIN,
      unplanned: !plan && entry.kind === 'work',
      open_break:
        clockOut !== null &&
        time.breakSource !== 'corrected' &&
        !!entry.breaks?.some(({ end }) => end === null),
      partial_break: !!plan && time.breakSource === 'assumed' && time.breakMin < plan.breakMin,
    },
  };
}
