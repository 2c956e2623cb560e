import type { Position } from '../sites/distance';
import { earliest, type Instant } from '../time/instants';

export interface Break {
  start: Instant;
  end: Instant | null;
}

/** A value that the worker can change, with the device's revision at the time. */
export interface Revised<Value> {
  value: Value;
  revision: number;
}

/** What a device knows of one entry. */
export interface Punch {
  clockIn: Instant;
  clockOut: Instant | null;
  inPosition: Position | null;
  outPosition: Position | null;
  breaks: Break[];
  confirmedBreakMin: Revised<number> | null;
  note: Revised<string> | null;
}

function either<T>(a: T | null, b: T | null, choose: (a: T, b: T) => T): T | null {
  return a === null || b === null ? (a ?? b) : choose(a, b);
}

/** Equal revisions fall back on the values, so that the order of arrival never decides. */
function newest<Value extends number | string>(
  a: Revised<Value>,
  b: Revised<Value>,
): Revised<Value> {
  if (a.revision !== b.revision) return a.revision > b.revision ? a : b;
  return a.value >= b.value ? a : b;
}

function uniteBreaks(breaks: Break[]): Break[] {
  const endByStart = new Map<Instant, Instant | null>();
  for (const { start, end } of breaks) {
    endByStart.set(start, either(endByStart.get(start) ?? null, end, earliest));
  }
  return [...endByStart]
    .map(([start, end]) => ({ start, end }))
    .sort((a, b) => (a.start < b.start ? -1 : 1));
}

/**
 * Merges two states of one entry. The merge is commutative, associative and idempotent, so uploads
 * can be lost, repeated and reordered and still end in the same entry.
 */
export function mergePunches(a: Punch, b: Punch): Punch {
  return {
    clockIn: earliest(a.clockIn, b.clockIn),
    clockOut: either(a.clockOut, b.clockOut, earliest),
    inPosition: a.inPosition ?? b.inPosition,
    outPosition: a.outPosition ?? b.outPosition,
    breaks: uniteBreaks([...a.breaks, ...b.breaks]),
    confirmedBreakMin: either(a.confirmedBreakMin, b.confirmedBreakMin, newest),
    note: either(a.note, b.note, newest),
  };
}
