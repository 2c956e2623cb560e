import type { ClockSite } from '@timesheet/core/api/clock';
import type { Entry } from '@timesheet/core/api/entries';
import { assessEntry } from '@timesheet/core/entries/assess';
import { changeFlags } from '@timesheet/core/entries/flags';
import { metresBetween, toPosition, type Position } from '@timesheet/core/sites/distance';
import { dateIn } from '@timesheet/core/time/zones';
import type { ResubmissionRecord } from '../hours/resubmission-kind';
import type { KnownEntry } from './known-entries';

type Figures = Pick<
  Entry,
  | 'id'
  | 'kind'
  | 'siteName'
  | 'timeZone'
  | 'shiftId'
  | 'plan'
  | 'workDate'
  | 'clockIn'
  | 'clockOut'
  | 'breaks'
  | 'breakMin'
  | 'breakSource'
  | 'workedMin'
  | 'note'
  | 'distanceM'
  | 'status'
  | 'flags'
>;

/** An entry as its owner sees it: the server's figures, or the device's until they are sent. */
export interface ShownEntry extends KnownEntry, Figures {
  /** The owner's correction of this version of a rejected entry. */
  resubmission?: ResubmissionRecord;
}

interface Surroundings {
  sites: readonly ClockSite[];
  locationEnabled: boolean;
}

/** No upload changes an entry that a person has corrected, decided or locked. */
export function isSettled({ status, locked, flags }: Entry): boolean {
  return status !== 'open' && (status !== 'submitted' || locked || flags.includes('edited'));
}

function greatestDistance({ local, server }: KnownEntry, pin: Position | null): number | null {
  const measured = [local.inPosition, local.outPosition].map(
    (fix) => fix && pin && metresBetween(fix, pin),
  );
  const distances = [...measured, server?.distanceM].filter((metres) => metres != null);
  return distances.length > 0 ? Math.max(...distances) : null;
}

/** Applies the server's own rules to what it has not received yet. */
function foresee(entry: KnownEntry, all: readonly KnownEntry[], around: Surroundings): Figures {
  const { local, server } = entry;
  const site = around.sites.find(({ id }) => id === local.siteId);
  const statusOf = (known: KnownEntry): Entry['status'] =>
    known.local.clockOut ? 'submitted' : 'open';
  const facts = {
    ...local,
    clockIn: server?.clockIn ?? local.clockIn,
    confirmedBreakMin:
      local.statement?.breakMin ?? (server?.breakSource === 'confirmed' ? server.breakMin : null),
    distanceM: greatestDistance(entry, toPosition(site?.lat, site?.lng)),
    radiusM: site?.radiusM ?? server?.radiusM ?? Infinity,
  };
  const neighbours = all
    .filter((other) => other !== entry)
    .map((other) => ({ status: statusOf(other), workedMin: 0, ...other.server, ...other.local }));
  const { flags, ...time } = assessEntry(facts, neighbours);
  const needsLocation = !server && around.locationEnabled && local.typed !== 'entry';

  return {
    ...facts,
    ...time,
    workDate: dateIn(facts.clockIn, local.timeZone),
    note: local.statement?.note ?? server?.note ?? null,
    status: statusOf(entry),
    flags: changeFlags(server?.flags ?? [], {
      ...flags,
      no_location: local.inPosition ? false : needsLocation || undefined,
      claimed: local.typed === 'entry' || undefined,
      typed_end: local.typed === 'clock_out' || undefined,
    }),
  };
}

export function shownEntries(known: readonly KnownEntry[], around: Surroundings): ShownEntry[] {
  return known.map((entry) => {
    const { server, record } = entry;
    const isUnsent = record !== null && record.state !== 'sent';
    const figures =
      server && (!isUnsent || isSettled(server)) ? server : foresee(entry, known, around);
    return { ...figures, ...entry };
  });
}
