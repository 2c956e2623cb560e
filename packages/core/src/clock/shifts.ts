import type { ClockShift } from '../api/clock';
import { addMinutes, earliest, minutesBetween, msBetween, type Instant } from '../time/instants';
import { dateIn } from '../time/zones';
import type { LocalEntry } from './local-entry';

/** Someone who comes at 23:50 for midnight is early, not unplanned. */
const EARLY_MIN = 120;

/** Today's shifts in order, with a night shift that still runs and one that is about to start. */
export function todaysShifts<S extends ClockShift>(shifts: readonly S[], now: Instant): S[] {
  return shifts
    .filter(
      (shift) =>
        shift.workDate === dateIn(now, shift.timeZone) ||
        (now < shift.end && minutesBetween(now, shift.start) <= EARLY_MIN),
    )
    .sort((a, b) => msBetween(b.start, a.start));
}

/** In the last minutes of a shift, someone who clocks in has come for the next. */
const HANDOVER_MS = 30 * 60_000;

function remoteness({ start, end }: ClockShift, now: Instant): number {
  const handover = Math.min(HANDOVER_MS, msBetween(start, end) / 2);
  return Math.max(0, msBetween(now, start), msBetween(end, now) + handover);
}

/** Whether it is time for the person to be there, or nearly. */
export function isDue(shift: ClockShift, now: Instant): boolean {
  return now < shift.start
    ? minutesBetween(now, shift.start) <= EARLY_MIN
    : remoteness(shift, now) === 0;
}

/** The shift that a punch made now belongs to. */
export function nearestShift<S extends ClockShift>(shifts: readonly S[], now: Instant): S | null {
  const ranked = todaysShifts(shifts, now).sort((a, b) => remoteness(a, now) - remoteness(b, now));
  return ranked[0] ?? null;
}

/** Where someone on the road is probably heading: the nearest shift that they have not begun. */
export function nextShift<S extends ClockShift>(
  shifts: readonly S[],
  entries: readonly { shiftId: string | null }[],
  now: Instant,
): S | null {
  const begun = new Set(entries.map(({ shiftId }) => shiftId));
  return nearestShift(
    shifts.filter(({ id }) => !begun.has(id)),
    now,
  );
}

/** A clock that still runs this long after its shift has ended brings a reminder. */
export const CLOCK_OUT_REMINDER_MIN = 15;
const USUAL_MIN = { work: 8 * 60, travel: 30 };

type Started = Pick<LocalEntry, 'clockIn' | 'shiftId' | 'plan'>;

/** When an entry's shift ends, as last heard. Null for work that began after it, or with none. */
export function plannedEnd(
  { clockIn, shiftId, plan }: Started,
  shifts: readonly ClockShift[] = [],
): Instant | null {
  const end = (shifts.find(({ id }) => id === shiftId) ?? plan)?.end;
  return end && end > clockIn ? end : null;
}

/** What to offer as the end of an entry that was left running. */
export function likelyEnd(entry: LocalEntry, now: Instant): Instant {
  return earliest(plannedEnd(entry) ?? addMinutes(entry.clockIn, USUAL_MIN[entry.kind]), now);
}
