import { Temporal } from 'temporal-polyfill';
import { addDays, type LocalDate } from './dates';
import { toInstant, type Instant, type Span } from './instants';

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

const DAY_MS = 86_400_000;
const MAX_CACHED_DAYS = 50_000;

// Asking for an offset costs about as much as storing a row, and it holds for a day at a time.
const steadyOffsets = new Map<string, number | null>();

function exactOffsetMs(epochMs: number, zone: string): number {
  const moment = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
  return moment.offsetNanoseconds / 1e6;
}

/** The offset that holds from the day before to the day after; null near a clock change. */
function steadyOffsetMs(epochMs: number, zone: string): number | null {
  const day = Math.floor(epochMs / DAY_MS);
  const key = `${zone} ${day}`;
  let offset = steadyOffsets.get(key);
  if (offset === undefined) {
    const before = exactOffsetMs((day - 1) * DAY_MS, zone);
    offset = before === exactOffsetMs((day + 2) * DAY_MS, zone) ? before : null;
    if (steadyOffsets.size >= MAX_CACHED_DAYS) steadyOffsets.clear();
    steadyOffsets.set(key, offset);
  }
  return offset;
}

export function isTimeZone(name: string): boolean {
  // Temporal would also take a bare offset or a whole timestamp.
  if (!/^[A-Za-z][\w/+-]*$/.test(name)) return false;
  try {
    steadyOffsetMs(0, name);
    return true;
  } catch {
    return false;
  }
}

export function wallClock(instant: Instant, zone: string): { date: LocalDate; time: LocalTime } {
  const epochMs = Date.parse(instant);
  const local = toInstant(
    epochMs + (steadyOffsetMs(epochMs, zone) ?? exactOffsetMs(epochMs, zone)),
  );
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

/** The local date of an instant: today's date, or the work date of a start. */
export function dateIn(instant: Instant, zone: string): LocalDate {
  return wallClock(instant, zone).date;
}

/** A time skipped by a clock change moves forward; a repeated one means its first occurrence. */
export function instantAt(date: LocalDate, time: LocalTime, zone: string): Instant {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const offset = steadyOffsetMs(asUtc, zone);
  if (offset !== null) return toInstant(asUtc - offset);
  const moment = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone);
  return toInstant(moment.epochMilliseconds);
}

/** Times as a form gives them: an end earlier than the start means the next day. */
export function spanAt(date: LocalDate, start: LocalTime, end: LocalTime, zone: string): Span {
  return {
    start: instantAt(date, start, zone),
    end: instantAt(end < start ? addDays(date, 1) : date, end, zone),
  };
}
