import type { PunchUpload } from '../api/entries';
import { toPosition } from '../sites/distance';
import type { Instant } from '../time/instants';
import { mergePunches, type Punch } from './punch';

export const TIME_FACT_TYPES = ['clock_in', 'break_start', 'break_end', 'clock_out'] as const;

interface TimeFact {
  type: (typeof TIME_FACT_TYPES)[number];
  at: Instant;
}

/** One thing that a device said about an entry. */
export type PunchFact =
  | TimeFact
  | { type: 'break_min'; minutes: number; revision: number }
  | { type: 'note'; text: string; revision: number };

/** How much of an entry a person has settled, by correcting, deciding or locking it. */
export type Settled = 'nothing' | 'clock_in' | 'everything';

export interface Received {
  punch: Punch;
  /** Keys of every fact received so far, applied or not. */
  seen: string[];
}

export interface Reception extends Received {
  /** Facts heard for the first time, for the history. */
  news: PunchFact[];
  /** Times that were punched and do not count, for a manager to look at. */
  conflicts: PunchFact[];
}

export function toPunch(upload: PunchUpload): Punch {
  const revision = upload.revision ?? 0;
  return {
    clockIn: upload.clockIn,
    clockOut: upload.clockOut ?? null,
    inPosition: toPosition(upload.inLat, upload.inLng),
    outPosition: toPosition(upload.outLat, upload.outLng),
    breaks: (upload.breaks ?? []).map(({ start, end }) => ({ start, end: end ?? null })),
    confirmedBreakMin: upload.breakMin == null ? null : { value: upload.breakMin, revision },
    note: upload.note == null ? null : { value: upload.note, revision },
  };
}

function timesOf({ clockIn, breaks, clockOut }: Punch): TimeFact[] {
  const facts: TimeFact[] = [{ type: 'clock_in', at: clockIn }];
  for (const { start, end } of breaks) {
    facts.push({ type: 'break_start', at: start });
    if (end) facts.push({ type: 'break_end', at: end });
  }
  if (clockOut) facts.push({ type: 'clock_out', at: clockOut });
  // One tap can end two breaks, which two devices had each begun.
  return [...new Map(facts.map((fact) => [keyOf(fact), fact])).values()];
}

function statementsOf({ confirmedBreakMin, note }: Punch): PunchFact[] {
  const facts: PunchFact[] = [];
  if (confirmedBreakMin) {
    const { value, revision } = confirmedBreakMin;
    facts.push({ type: 'break_min', minutes: value, revision });
  }
  if (note?.value) facts.push({ type: 'note', text: note.value, revision: note.revision });
  return facts;
}

function keyOf(fact: PunchFact): string {
  if (fact.type === 'note') return `note ${fact.revision} ${fact.text.length}`;
  if (fact.type === 'break_min') return `break_min ${fact.revision} ${fact.minutes}`;
  return `${fact.type} ${fact.at}`;
}

function holds(punch: Punch, fact: PunchFact): boolean {
  if (fact.type === 'note') return punch.note?.value === fact.text;
  if (fact.type === 'break_min') return punch.confirmedBreakMin?.value === fact.minutes;
  return timesOf(punch).some(({ type, at }) => type === fact.type && at === fact.at);
}

export function receiveFirstUpload(upload: Punch): Reception {
  const punch = mergePunches(upload, upload);
  const news = [...timesOf(upload), ...statementsOf(upload)];
  return { punch, seen: news.map(keyOf), news, conflicts: [] };
}

/**
 * Takes a further upload of an entry. What a person has settled stays as it is, yet no time is
 * dropped in silence: one that is new and does not count, or that counted and was pushed out by an
 * earlier one, comes back as a conflict. A repeat or an older state gives neither news nor conflict.
 */
export function receiveUpload(known: Received, upload: Punch, settled: Settled): Reception {
  const merged = mergePunches(known.punch, upload);
  const punch = {
    nothing: merged,
    clock_in: { ...merged, clockIn: known.punch.clockIn },
    everything: known.punch,
  }[settled];

  const news = [...timesOf(upload), ...statementsOf(merged)].filter(
    (fact) => !known.seen.includes(keyOf(fact)) && !holds(known.punch, fact),
  );
  const conflicts = [...timesOf(known.punch), ...news].filter(
    (fact) => fact.type !== 'note' && !holds(punch, fact),
  );
  return { punch, seen: [...known.seen, ...news.map(keyOf)], news, conflicts };
}
