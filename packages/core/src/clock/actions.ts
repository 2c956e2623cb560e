import type { ClockPerson } from '../api/clock';
import { MAX_BREAKS } from '../api/entries';
import { ApiError } from '../api/error';
import type { Position } from '../sites/distance';
import type { Instant, Span } from '../time/instants';
import { clockStateOf, isForgotten, type LocalEntry, type Place } from './local-entry';

export type ClockAction =
  | { type: 'clock_in' | 'arrive'; place: Place }
  | { type: 'start_break' | 'end_break' | 'clock_out' | 'leave' }
  /** The real end of an entry that was left running. */
  | { type: 'close'; entryId: string; clockOut: Instant }
  | { type: 'confirm'; entryId: string; breakMin: number | null; note: string | null }
  /** Hours that were worked and never punched. */
  | { type: 'claim'; place: Place; span: Span; breakMin: number; note: string }
  /** The fix that came for the punches made at this moment. */
  | { type: 'locate'; position: Position };

interface Moment {
  person: ClockPerson;
  at: Instant;
  newId: () => string;
}

function begin(place: Place, { person, at, newId }: Moment): LocalEntry {
  const who = { userId: person.id, userName: person.name };
  return { id: newId(), kind: 'work', ...who, ...place, clockIn: at, clockOut: null, breaks: [] };
}

function travelFrom({ siteId, siteName, timeZone }: Place, moment: Moment): LocalEntry {
  const origin = { siteId, siteName, timeZone, shiftId: null, plan: null };
  return { ...begin(origin, moment), kind: 'travel' };
}

function startBreak(entry: LocalEntry, at: Instant): LocalEntry {
  // Half the server's limit, so that two devices' breaks together still fit in an upload.
  if (entry.breaks.length >= MAX_BREAKS / 2) throw new ApiError('too_many_breaks');
  return { ...entry, breaks: [...entry.breaks, { start: at, end: null }] };
}

function endBreaks(entry: LocalEntry, at: Instant): LocalEntry[] {
  if (entry.breaks.every(({ end }) => end !== null)) return [];
  return [{ ...entry, breaks: entry.breaks.map(({ start, end }) => ({ start, end: end ?? at })) }];
}

function locate(entry: LocalEntry, at: Instant, position: Position): LocalEntry[] {
  if (entry.clockIn === at) return [{ ...entry, inPosition: position }];
  // A journey is filed under the site that it left, and is meant to end far from there.
  if (entry.clockOut === at && entry.kind === 'work') return [{ ...entry, outPosition: position }];
  return [];
}

/** Follows the time, so that of two devices the one that spoke last wins. */
function nextRevision({ statement }: LocalEntry, at: Instant): number {
  return Math.max((statement?.revision ?? 0) + 1, Date.parse(at));
}

/**
 * The entries of one person that an action changes or creates. An action that has already had its
 * effect changes nothing, so a repeated tap or a second tab is harmless.
 */
export function applyAction(
  entries: readonly LocalEntry[],
  action: ClockAction,
  moment: Moment,
): LocalEntry[] {
  const { at } = moment;
  const state = clockStateOf(entries, at);
  const running = entries.filter((entry) => entry.clockOut === null && !isForgotten(entry, at));
  const stopped = running.map((entry) => ({ ...entry, clockOut: at }));

  switch (action.type) {
    case 'clock_in':
      if (state.status !== 'out') throw new ApiError('entry_already_open');
      return [begin(action.place, moment)];
    case 'start_break':
      return state.status === 'working' ? [startBreak(state.entry, at)] : [];
    case 'end_break':
      return running.flatMap((entry) => endBreaks(entry, at));
    case 'clock_out':
      return stopped;
    case 'leave':
      if (state.status !== 'working' && state.status !== 'on_break') return [];
      return [...stopped, travelFrom(state.entry, moment)];
    case 'arrive':
      return state.status === 'travelling' ? [...stopped, begin(action.place, moment)] : [];
    case 'close':
      return entries
        .filter(({ id, clockOut }) => id === action.entryId && clockOut === null)
        .map((entry) => ({ ...entry, clockOut: action.clockOut, typed: 'clock_out' }));
    case 'confirm':
      return entries
        .filter(({ id }) => id === action.entryId)
        .map((entry) => ({
          ...entry,
          statement: {
            breakMin: action.breakMin ?? entry.statement?.breakMin ?? null,
            note: action.note ?? entry.statement?.note ?? null,
            revision: nextRevision(entry, at),
          },
        }));
    case 'claim': {
      const { place, span, breakMin, note } = action;
      const entry = { ...begin(place, moment), clockIn: span.start, clockOut: span.end };
      return [
        {
          ...entry,
          typed: 'entry',
          statement: { breakMin, note, revision: nextRevision(entry, at) },
        },
      ];
    }
    case 'locate':
      return entries.flatMap((entry) => locate(entry, at, action.position));
  }
}
