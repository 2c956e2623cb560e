import { entryRoutes, type Entry } from '@timesheet/core/api/entries';
import { toUpload, type LocalEntry } from '@timesheet/core/clock/local-entry';
import type { OutboxRecord, RecordKind } from '../../sync/record';

export type PunchRecord = OutboxRecord<LocalEntry, Entry>;

/** A record is an entry's whole state so far. The server merges whichever states reach it. */
export const punchKind: RecordKind<LocalEntry, Entry> = {
  name: 'punch',
  topics: ['entries'],
  keepSentDays: 7,
  // In order for each person, so that one entry is closed before the next opens.
  laneOf: (entry) => entry.userId,
  labelOf: (entry) => entry.siteName,
  async send(call, { id, payload }, now) {
    const entry = await call(entryRoutes.punch, { params: { id }, body: toUpload(payload, now) });
    if (entry.id !== id) throw new Error('The answer is not about this entry');
    // The outbox outlives the sign-in, so it holds no money.
    return { ...entry, cost: undefined, rebillAmount: undefined };
  },
};
