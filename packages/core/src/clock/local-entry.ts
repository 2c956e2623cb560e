import type { ClockEntry, ClockShift, Roster } from '../api/clock';
import type { PunchUpload } from '../api/entries';
import { LONG_ENTRY_MIN } from '../entries/assess';
import type { Position } from '../sites/distance';
import { minutesBetween, type Instant } from '../time/instants';

/** An entry as a device holds it. It carries its names, so it can be read with nothing else. */
export interface LocalEntry extends Omit<ClockEntry, 'version'> {
  inPosition?: Position;
  outPosition?: Position;
  /** What the worker said of it. The server keeps the words with the highest revision. */
  statement?: { breakMin: number | null; note: string | null; revision: number };
  typed?: PunchUpload['typed'];
}

/** Where an entry is worked, and against which shift. */
export type Place = Pick<LocalEntry, 'siteId' | 'siteName' | 'timeZone' | 'shiftId' | 'plan'>;

export type SiteName = Roster['site'];

export function placeAt(site: SiteName, shift: ClockShift | null): Place {
  const plan = shift && {
    start: shift.start,
    end: shift.end,
    breakMin: shift.breakMin,
    plannedMin: shift.plannedMin,
  };
  return {
    siteId: site.id,
    siteName: site.name,
    timeZone: site.timeZone,
    shiftId: shift?.id ?? null,
    plan,
  };
}

export function placeOfShift(shift: ClockShift & { siteName: string }): Place {
  return placeAt({ id: shift.siteId, name: shift.siteName, timeZone: shift.timeZone }, shift);
}

/**
 * Adds what the server knows to what the device holds. The device's own times always stay, even
 * where a manager has set others: they may not have been sent yet, and the server must hear them.
 */
export function withServerCopy(local: LocalEntry | undefined, server: ClockEntry): LocalEntry {
  const { id, kind, userId, userName, siteId, siteName, timeZone, shiftId, plan } = server;
  const ends = new Map(server.breaks.map(({ start, end }) => [start, end]));
  for (const { start, end } of local?.breaks ?? []) ends.set(start, end ?? ends.get(start) ?? null);
  return {
    ...local,
    id,
    kind,
    userId,
    userName,
    siteId,
    siteName,
    timeZone,
    shiftId,
    plan,
    clockIn: local?.clockIn ?? server.clockIn,
    clockOut: local?.clockOut ?? server.clockOut,
    breaks: [...ends].map(([start, end]) => ({ start, end })),
  };
}

export function toUpload(entry: LocalEntry, sentAt: Instant): PunchUpload {
  const { userId, kind, siteId, shiftId, clockIn, clockOut, breaks, typed } = entry;
  return {
    userId,
    kind,
    siteId,
    shiftId,
    clockIn,
    clockOut,
    breaks,
    typed,
    sentAt,
    inLat: entry.inPosition?.lat,
    inLng: entry.inPosition?.lng,
    outLat: entry.outPosition?.lat,
    outLng: entry.outPosition?.lng,
    ...entry.statement,
  };
}

export function isForgotten({ clockIn, clockOut }: LocalEntry, now: Instant): boolean {
  return clockOut === null && minutesBetween(clockIn, now) > LONG_ENTRY_MIN;
}

export type ClockState =
  | { status: 'out'; entry: null }
  | { status: 'working' | 'on_break' | 'travelling' | 'forgotten'; entry: LocalEntry };

/** What one person is doing. Two devices can each have opened an entry: the later one counts. */
export function clockStateOf(entries: readonly LocalEntry[], now: Instant): ClockState {
  const [entry] = entries
    .filter(({ clockOut }) => clockOut === null)
    .sort((a, b) => minutesBetween(a.clockIn, b.clockIn));
  if (!entry) return { status: 'out', entry: null };
  if (isForgotten(entry, now)) return { status: 'forgotten', entry };
  if (entry.kind === 'travel') return { status: 'travelling', entry };
  return { status: entry.breaks.some(({ end }) => end === null) ? 'on_break' : 'working', entry };
}
