import { getOrAdd } from '../lists';
import { addDays, type LocalDate } from './dates';
import { toInstant, type Instant, type Span } from './instants';

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

const DAY_MS = 86_400_000;
const MAX_CACHED_DAYS = 50_000;

// Asking for an offset costs about as much as storing a row, and it holds for a day at a time.
const steadyOffsets = new Map<string, number | null>();

const clocks = new Map<string, Intl.DateTimeFormat>();
const NUMERIC_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hourCycle: 'h23',
} as const;

/** Straight from `Intl`: a Temporal polyfill would add 27 kB to the first load for this alone. */
function exactOffsetMs(epochMs: number, timeZone: string): number {
  const clock = getOrAdd(
    clocks,
    timeZone.toLowerCase(),
    () => new Intl.DateTimeFormat('en-GB', { ...NUMERIC_FIELDS, timeZone }),
  );
  const parts = clock.formatToParts(epochMs);
  const read = (field: string): number => Number(parts.find(({ type }) => type === field)?.value);
  const wall = Date.UTC(
    read('year'),
    read('month') - 1,
    read('day'),
    read('hour'),
    read('minute'),
    read('second'),
  );
  return wall - Math.floor(epochMs / 1000) * 1000;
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
  // Some engines would also take a bare offset.
  if (!/^[A-Za-z][\w/+-]*$/.test(name)) return false;
  try {
    steadyOffsetMs(0, name);
    return true;
  } catch {
    return false;
  }
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : String(value));

export function wallClock(instant: Instant, zone: string): { date: LocalDate; time: LocalTime } {
  const epochMs = Date.parse(instant);
  const local = new Date(epochMs + (steadyOffsetMs(epochMs, zone) ?? exactOffsetMs(epochMs, zone)));
  // Faster than cutting up `toISOString`, which counts when a month is exported.
  return {
    date: `${local.getUTCFullYear()}-${twoDigits(local.getUTCMonth() + 1)}-${twoDigits(local.getUTCDate())}`,
    time: `${twoDigits(local.getUTCHours())}:${twoDigits(local.getUTCMinutes())}`,
  };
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
  const byOldOffset = asUtc - exactOffsetMs(asUtc - DAY_MS, zone);
  const byNewOffset = asUtc - exactOffsetMs(asUtc + DAY_MS, zone);
  const showsThatTime = (epochMs: number): boolean =>
    epochMs + exactOffsetMs(epochMs, zone) === asUtc;
  return toInstant([byOldOffset, byNewOffset].find(showsThatTime) ?? byOldOffset);
}

/** Times as a form gives them: an end earlier than the start means the next day. */
export function spanAt(date: LocalDate, start: LocalTime, end: LocalTime, zone: string): Span {
  return {
    start: instantAt(date, start, zone),
    end: instantAt(end < start ? addDays(date, 1) : date, end, zone),
  };
}
