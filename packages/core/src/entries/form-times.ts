import type { LocalDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { spanAt, wallClock, type LocalTime } from '../time/zones';

/** An entry's times as a form holds them, in the site's zone. */
export interface TypedTimes {
  date: LocalDate;
  clockIn: LocalTime;
  clockOut: LocalTime | null;
}

interface Times {
  clockIn: Instant;
  clockOut: Instant | null;
}

export function toTypedTimes({ clockIn, clockOut }: Times, zone: string): TypedTimes {
  const { date, time } = wallClock(clockIn, zone);
  return { date, clockIn: time, clockOut: clockOut && wallClock(clockOut, zone).time };
}

/**
 * Times left as they were shown stay exactly as punched, since a form cannot spell a repeated hour
 * or a third day. Once one is retyped both lose their seconds, so that what is shown adds up.
 */
export function fromTypedTimes(typed: TypedTimes, zone: string, punched?: Times): Times {
  const { start, end } = spanAt(typed.date, typed.clockIn, typed.clockOut ?? typed.clockIn, zone);
  const retyped = { clockIn: start, clockOut: typed.clockOut && end };
  if (!punched) return retyped;

  const shown = toTypedTimes(punched, zone);
  if (shown.date !== typed.date || shown.clockIn !== typed.clockIn) return retyped;
  if (shown.clockOut === typed.clockOut)
    return { clockIn: punched.clockIn, clockOut: punched.clockOut };
  return { ...retyped, clockIn: `${punched.clockIn.slice(0, 16)}:00.000Z` };
}
