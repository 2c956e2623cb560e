import { earliest, latest, MINUTE_MS, msBetween, type Instant, type Span } from '../time/instants';
import type { Break } from './punch';

export const BREAK_SOURCES = ['corrected', 'confirmed', 'punched', 'assumed', 'none'] as const;
export type BreakSource = (typeof BREAK_SOURCES)[number];

/** The shift that an entry was punched against. */
export interface Plan extends Span {
  breakMin: number;
  plannedMin: number;
}

export interface EntryTimes {
  clockIn: Instant;
  clockOut: Instant | null;
  breaks?: readonly Break[];
  correctedBreakMin?: number | null;
  confirmedBreakMin?: number | null;
  /** Given only while this is its shift's one entry: a break is then assumed from it. */
  solePlan?: Pick<Plan, 'breakMin' | 'plannedMin'> | null;
}

export interface WorkedTime {
  workedMin: number;
  breakMin: number;
  breakSource: BreakSource;
}

/** The punched breaks that fall within the entry, in order, with no moment counted twice. */
export function breakSpans(breaks: readonly Break[], entry: Span): Span[] {
  const spans: Span[] = [];
  for (const pause of [...breaks].sort((a, b) => (a.start < b.start ? -1 : 1))) {
    const start = latest(pause.start, spans.at(-1)?.end ?? entry.start);
    const end = earliest(pause.end ?? entry.end, entry.end);
    if (start < end) spans.push({ start, end });
  }
  return spans;
}

function chooseBreak(times: EntryTimes, entry: Span): [BreakSource, ms: number] {
  if (times.correctedBreakMin != null) return ['corrected', times.correctedBreakMin * MINUTE_MS];
  if (times.confirmedBreakMin != null) return ['confirmed', times.confirmedBreakMin * MINUTE_MS];
  if (times.breaks?.length) {
    const spans = breakSpans(times.breaks, entry);
    return ['punched', spans.reduce((sum, { start, end }) => sum + msBetween(start, end), 0)];
  }
  if (!times.solePlan) return ['none', 0];

  // The break grows in from three quarters of the plan, so staying longer never pays less.
  const excess = msBetween(entry.start, entry.end) - 0.75 * times.solePlan.plannedMin * MINUTE_MS;
  const assumed = Math.min(excess, times.solePlan.breakMin * MINUTE_MS);
  return assumed > 0 ? ['assumed', assumed] : ['none', 0];
}

/** Elapsed time less the break, rounded once to the nearest minute. An open entry counts nothing yet. */
export function workedTime(times: EntryTimes): WorkedTime {
  const entry = { start: times.clockIn, end: times.clockOut ?? times.clockIn };
  const [breakSource, breakMs] = chooseBreak(times, entry);
  const workedMs = Math.max(0, msBetween(entry.start, entry.end) - breakMs);
  return {
    workedMin: Math.round(workedMs / MINUTE_MS),
    breakMin: Math.round(breakMs / MINUTE_MS),
    breakSource,
  };
}
