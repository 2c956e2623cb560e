import type { ClockEntry } from '@timesheet/core/api/clock';
import type { Entry } from '@timesheet/core/api/entries';
import { withServerCopy, type LocalEntry } from '@timesheet/core/clock/local-entry';
import { msBetween } from '@timesheet/core/time/instants';
import type { PunchRecord } from './punch-kind';

/** Reads of entries that leave out no open one. Two reads may each hold a version of one entry. */
export interface ServerEntries<E extends ClockEntry = ClockEntry> {
  items: readonly E[];
  /** On the device's clock. Zero when nothing has been read yet. */
  readAtMs: number;
}

export interface KnownEntry<E extends ClockEntry = Entry> {
  /** What the next punch builds on. */
  local: LocalEntry;
  server: E | Entry | null;
  record: PunchRecord | null;
}

/** Longer than a read can take: one that ended this long after an upload began after it. */
const READ_MARGIN_MS = 60_000;

function wasClosedElsewhere(record: PunchRecord, { readAtMs }: ServerEntries): boolean {
  const { sentAt, answer } = record;
  return !!sentAt && !answer?.clockOut && readAtMs > Date.parse(sentAt) + READ_MARGIN_MS;
}

/** Joins what the server last said to what this device holds, in order of clock-in. */
export function knownEntries<E extends ClockEntry>(
  server: ServerEntries<E>,
  records: readonly PunchRecord[],
): KnownEntry<E>[] {
  const known = new Map<string, KnownEntry<E>>();
  for (const item of server.items) {
    if (item.version < (known.get(item.id)?.server?.version ?? 0)) continue;
    known.set(item.id, { local: withServerCopy(undefined, item), server: item, record: null });
  }
  for (const record of records) {
    const { id, payload, answer } = record;
    const listed = known.get(id)?.server;
    if (!listed && wasClosedElsewhere(record, server)) continue;
    const newest = listed && listed.version >= (answer?.version ?? 0) ? listed : answer;
    known.set(id, {
      local: newest ? withServerCopy(payload, newest) : payload,
      server: newest,
      record,
    });
  }
  return [...known.values()].sort((a, b) => msBetween(b.local.clockIn, a.local.clockIn));
}
