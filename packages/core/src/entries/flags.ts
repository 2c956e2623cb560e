import { minutesBetween, type Instant } from '../time/instants';
import type { Punch } from './punch';

/** Follow from the entry as it stands, and go away when it is put right. */
export const DERIVED_FLAGS = [
  'end_before_start',
  'overlap',
  'off_site',
  'too_long',
  'late',
  'over_plan',
  'unplanned',
  'open_break',
  'partial_break',
] as const;

/** Record how the entry came to be. */
const RECORDED_FLAGS = [
  'conflict',
  'no_location',
  'clock_skew',
  'stale_shift',
  'after_lock',
  'after_deactivation',
  'revoked_kiosk',
  'typed_end',
  'claimed',
  'manual',
  'edited',
] as const;

/** In the order in which they are stored and shown. */
export const ENTRY_FLAGS = [...DERIVED_FLAGS, ...RECORDED_FLAGS] as const;
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

/** True raises a flag, false lowers it, and undefined leaves it as it is. */
export type FlagChanges = Partial<Record<EntryFlag, boolean | undefined>>;

export function changeFlags(flags: readonly EntryFlag[], changes: FlagChanges): EntryFlag[] {
  return ENTRY_FLAGS.filter((flag) => changes[flag] ?? flags.includes(flag));
}

const CLOCK_TOLERANCE_MIN = 5;

export function hasClockSkew(
  punch: Punch,
  sentAt: Instant | null | undefined,
  now: Instant,
): boolean {
  if (sentAt && Math.abs(minutesBetween(now, sentAt)) > CLOCK_TOLERANCE_MIN) return true;
  return [punch.clockIn, punch.clockOut].some(
    (time) => time !== null && minutesBetween(now, time) > CLOCK_TOLERANCE_MIN,
  );
}
