import { entryRoutes, type Correction, type Entry } from '@timesheet/core/api/entries';
import { ApiError } from '@timesheet/core/api/error';
import type { OutboxRecord, RecordKind } from '../../sync/record';

const CORRECTED_FIELDS = ['clockIn', 'clockOut', 'breakMin', 'siteId', 'missionId'] as const;

interface Resubmission {
  entryId: string;
  correction: Correction;
  /** The corrected date and times, formatted for the list of unsent records. */
  label: string;
}

export type ResubmissionRecord = OutboxRecord<Resubmission, null>;

function isCorrectionApplied(entry: Entry, correction: Correction): boolean {
  return (
    entry.status !== 'rejected' &&
    CORRECTED_FIELDS.every(
      (field) => correction[field] === undefined || correction[field] === entry[field],
    )
  );
}

/**
 * A worker's correction of a rejected entry, with the entry's id as its record id. It names the
 * entry's version, so the server applies it at most once and never over someone else's change.
 */
export const resubmissionKind: RecordKind<Resubmission, null> = {
  name: 'resubmission',
  topics: entryRoutes.correct.topics,
  keepSentDays: 7,
  laneOf: ({ entryId }) => entryId,
  labelOf: ({ label }) => label,
  async send(call, { payload: { entryId, correction } }) {
    const params = { id: entryId };
    try {
      await call(entryRoutes.correct, { params, body: correction });
    } catch (error) {
      // A retry after a lost response conflicts with its own first attempt.
      const isConflict = error instanceof ApiError && error.problem === 'stale_version';
      if (!isConflict) throw error;
      const entry = await call(entryRoutes.get, { params });
      if (!isCorrectionApplied(entry, correction)) throw error;
    }
    return null;
  },
};
