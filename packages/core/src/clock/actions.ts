import type { ClockPerson } from '../api/clock';
import { MAX_BREAKS } from '../api/entries';
import { ApiError } from '../api/error';
import { assertTypedTimes } from '../entries/typed-times';
import type { Position } from '../sites/distance';
import type { Instant, Span } from '../time/instants';
import { clockStateOf, isForgotten, type LocalEntry, type Place } from './local-entry';

/** What a worker says of an entry. A null break leaves it as it is. */
interface Words {
  breakMin: number | null;
  note: string;
}

/** The actions that have a big button. */
export type PunchType = 'clock_in' | 'arrive' | 'start_break' | 'end_break' | 'clock_out';

export type ClockAction =
  | { type: 'clock_in' | 'arrive'; place: Place }
  | { type: 'start_break' | 'end_break' | 'clock_out' | 'leave' }
  /** The real end of an entry that was left running. */
  | { type: 'close'; entryId: string; clockOut: Instant }
  | ({ type: 'confirm'; entryId: string } & Words)
  /** Hours that were worked and never punched. */
  | ({ type: 'claim'; place: Place; span: Span } & Words)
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

function closeAt(entry: LocalEntry, clockOut: Instant, now: Instant): LocalEntry {
  assertTypedTimes(entry.clockIn, clockOut, null);
  if (clockOut > now) throw new ApiError('time_in_future', { field: 'clockOut' });
  return { ...entry, clockOut, typed: 'clock_out' };
}

function confirm(entry: LocalEntry, { breakMin, note }: Words, now: Instant): LocalEntry {
  if (breakMin) assertTypedTimes(entry.clockIn, entry.clockOut, breakMin);
  // The revision follows the time, so that of two devices the one that spoke last wins.
  const revision = Math.max((entry.statement?.revision ?? 0) + 1, Date.parse(now));
  return {
    ...entry,
    statement: { breakMin: breakMin ?? entry.statement?.breakMin ?? null, note, revision },
  };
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
        .map((entry) => closeAt(entry, action.clockOut, at));
    case 'confirm':
      return entries
        .filter(({ id }) => id === action.entryId)
        .map((entry) => confirm(entry, action, at));
    case 'claim': {
      const begun = begin(action.place, { ...moment, at: action.span.start });
      if (action.span.end === begun.clockIn)
        throw new ApiError('end_before_start', { field: 'clockOut' });
      return [{ ...confirm(closeAt(begun, action.span.end, at), action, at), typed: 'entry' }];
    }
    case 'locate':
      return entries.flatMap((entry) => locate(entry, at, action.position));
  }
}
