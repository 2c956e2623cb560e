import type { EntryChange } from '@timesheet/core/api/entry-events';
import { paysEntry, type PaySheet } from '@timesheet/core/payroll/pay-sheet';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { Instant } from '@timesheet/core/time/instants';
import { actorNameOf } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';

const PRINTED = [
  'entry.corrected',
  'entry.added',
  'entry.rejected',
  'entry.reopened',
  'entry.carried',
] as const;

export interface PrintedChange {
  workDate: LocalDate;
  timeZone: string;
  at: Instant;
  actorName: string | null;
  change: Extract<EntryChange, { type: (typeof PRINTED)[number] }>;
}

/** What people did to a sheet's entries, other than punching and validating them. */
export function readChanges(db: Db, { lines }: PaySheet): Promise<PrintedChange[]> {
  return db
    .selectFrom('events')
    .innerJoin('timeEntries', 'timeEntries.id', 'entryId')
    .innerJoin('sites', 'sites.id', 'timeEntries.siteId')
    .select(['workDate', 'timeZone', 'at', 'change', actorNameOf('events.actorId').as('actorName')])
    .where(
      isAnyOf(
        'entryId',
        lines.filter(paysEntry).map(({ entry }) => entry.id),
      ),
    )
    .where('type', 'in', PRINTED)
    .orderBy('clockIn')
    .orderBy('events.id')
    .$narrowType<Pick<PrintedChange, 'change'>>()
    .execute();
}
