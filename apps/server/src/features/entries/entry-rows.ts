import type { EntrySnapshot } from '@timesheet/core/api/entry-events';
import type { Change } from '@timesheet/core/api/changes';
import { unique } from '@timesheet/core/lists';
import { OFFICE } from '@timesheet/core/roles';
import type { LocalDate } from '@timesheet/core/time/dates';
import { sql, type Selectable } from 'kysely';
import type { NewEvent } from '../../db/events';
import type { TimeEntries } from '../../db/schema.generated';
import type { CompanyContext } from '../../http/context';

export type EntryRow = Omit<Selectable<TimeEntries>, 'companyId'>;

/** An entry before its first save, which derives the rest. */
export function blankEntry(
  start: Pick<EntryRow, 'id' | 'userId' | 'siteId' | 'workDate' | 'clockIn'>,
): EntryRow {
  return {
    kind: 'work',
    missionId: null,
    shiftId: null,
    plan: null,
    clockOut: null,
    breaks: [],
    confirmedBreakMin: null,
    note: null,
    punchedBy: null,
    seen: [],
    corrected: 'nothing',
    correctedBreakMin: null,
    inPosition: null,
    outPosition: null,
    inDistanceM: null,
    outDistanceM: null,
    breakMin: 0,
    breakSource: 'none',
    workedMin: 0,
    hourlyCost: null,
    cost: null,
    billRate: null,
    rebillAmount: null,
    flags: [],
    status: 'open',
    decidedBy: null,
    decidedAt: null,
    rejectReason: null,
    proposal: null,
    carried: false,
    paidPeriodId: null,
    version: 0,
    ...start,
  };
}

export function isLocked(
  entry: Pick<EntryRow, 'paidPeriodId' | 'carried' | 'workDate'>,
  lockedDates: Set<LocalDate>,
): boolean {
  return entry.paidPeriodId !== null || (!entry.carried && lockedDates.has(entry.workDate));
}

/** `isLocked` for reads, which hold no dates. */
export const entryIsLocked = sql<boolean>`(time_entries.paid_period_id IS NOT NULL OR (
  NOT time_entries.carried AND time_entries.work_date <@ (
    SELECT coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}')
    FROM pay_periods WHERE locked_at IS NOT NULL)))`;

export function greatestDistanceM({
  inDistanceM,
  outDistanceM,
}: Pick<EntryRow, 'inDistanceM' | 'outDistanceM'>): number | null {
  return inDistanceM === null ? outDistanceM : Math.max(inDistanceM, outDistanceM ?? 0);
}

export function snapshotOf(entry: EntryRow): EntrySnapshot {
  const { clockIn, clockOut, breakMin, workedMin, siteId, missionId } = entry;
  return { clockIn, clockOut, breakMin, workedMin, siteId, missionId };
}

export function entryEvent(
  { id, userId, siteId, missionId }: Pick<EntryRow, 'id' | 'userId' | 'siteId' | 'missionId'>,
  change: Change,
): NewEvent {
  return { entryId: id, userId, siteId, missionId, change };
}

export function announceEntries(
  { announce }: CompanyContext,
  entries: Pick<EntryRow, 'kind' | 'userId' | 'siteId'>[],
): void {
  announce('entries', {
    userIds: unique(entries.map(({ userId }) => userId)),
    siteIds: unique(entries.map(({ siteId }) => siteId)),
    roles: entries.every(({ kind }) => kind === 'travel') ? OFFICE : undefined,
  });
}
