import type { ManualEntry } from '@timesheet/core/api/entries';
import type { Shift } from '@timesheet/core/api/shifts';
import type { SheetRow } from '@timesheet/core/api/week-sheet';
import { workedTime } from '@timesheet/core/entries/worked-time';
import { useState } from 'react';

/** Hours about to be entered. One that comes from a shift has that shift's id. */
export interface SheetLine extends Omit<ManualEntry, 'reason'> {
  id: string;
  timeZone: string;
  isAbsent?: boolean;
}

export function lineOf(userId: string, shift: Shift): SheetLine {
  const { id, siteId, missionId, timeZone, breakMin } = shift;
  return {
    id,
    userId,
    siteId,
    missionId,
    timeZone,
    breakMin,
    clockIn: shift.start,
    clockOut: shift.end,
  };
}

export function minutesOf(line: SheetLine): number {
  return line.isAbsent ? 0 : workedTime({ ...line, correctedBreakMin: line.breakMin }).workedMin;
}

interface SheetLines {
  linesOf: (row: SheetRow) => SheetLine[];
  hasChanges: boolean;
  change: (line: SheetLine) => void;
  forget: (userIds: ReadonlySet<string>) => void;
}

/** The plan, with the manager's changes laid over it. */
export function useSheetLines(): SheetLines {
  const [changes, setChanges] = useState<SheetLine[]>([]);
  return {
    linesOf: (row) =>
      [
        ...row.unfilled
          .filter(({ id }) => !changes.some((line) => line.id === id))
          .map((shift) => lineOf(row.id, shift)),
        ...changes.filter(({ userId }) => userId === row.id),
      ].sort((a, b) => a.clockIn.localeCompare(b.clockIn)),
    hasChanges: changes.length > 0,
    change: (line) => setChanges((before) => [...before.filter(({ id }) => id !== line.id), line]),
    forget: (userIds) =>
      setChanges((before) => before.filter(({ userId }) => !userIds.has(userId))),
  };
}
