import { workedTime } from '@timesheet/core/entries/worked-time';
import { dateIn } from '@timesheet/core/time/zones';
import type { ShownEntry } from '../clock/shown-entries';
import type { ResubmissionRecord } from './resubmission-kind';

function applyResubmission(entry: ShownEntry, resubmission: ResubmissionRecord): ShownEntry {
  if (resubmission.state === 'refused') return { ...entry, resubmission };
  const {
    clockIn = entry.clockIn,
    clockOut = entry.clockOut,
    breakMin,
  } = resubmission.payload.correction;
  // A correction that leaves the times unchanged has no breakMin, and keeps the entry's minutes.
  const minutes =
    breakMin === undefined ? {} : workedTime({ clockIn, clockOut, correctedBreakMin: breakMin });
  return {
    ...entry,
    ...minutes,
    clockIn,
    clockOut,
    resubmission,
    workDate: dateIn(clockIn, entry.timeZone),
    status: 'submitted',
    flags: ['edited'],
  };
}

/** Shows each entry as its owner resubmitted it, until a later version is read from the server. */
export function applyResubmissions(
  entries: readonly ShownEntry[],
  records: readonly ResubmissionRecord[],
): ShownEntry[] {
  return entries.map((entry) => {
    const resubmission = records.find(
      ({ id, payload }) => id === entry.id && payload.correction.version === entry.server?.version,
    );
    return resubmission ? applyResubmission(entry, resubmission) : entry;
  });
}
