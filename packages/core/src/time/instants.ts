/** A moment, always spelled `2027-01-31T08:00:00.000Z`, so that instants compare as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;

export function toInstant(moment: Date | number | string): Instant {
  return new Date(moment).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function msBetween(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

/** Elapsed minutes, not rounded. */
export function minutesBetween(start: Instant, end: Instant): number {
  return msBetween(start, end) / MINUTE_MS;
}

export const earliest = (a: Instant, b: Instant): Instant => (a < b ? a : b);
export const latest = (a: Instant, b: Instant): Instant => (a > b ? a : b);

export interface Span {
  start: Instant;
  end: Instant;
}

/** Spans that only touch do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return latest(a.start, b.start) < earliest(a.end, b.end);
}
