import type { AbsenceKind } from '@timesheet/core/api/absences';
import type { AbsenceCategory } from '@timesheet/core/labour/categories';
import type { OwnRules, Rulebook } from '@timesheet/core/labour/rulebook';
import type { AbsenceDay, Work } from '@timesheet/core/labour/work';
import { groupBy, unique } from '@timesheet/core/lists';
import type { Money } from '@timesheet/core/money/amounts';
import type { TermsOn } from '@timesheet/core/payroll/pay-lines';
import { weekOf, widen, type DateRange } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import { readAbsenceDays } from '../absences/absence-days';
import type { EntryRow } from '../entries/entry-rows';
import { termsReader } from './governing-terms';
import { loadHolidays } from './holidays';
import { loadRulebook, type Books } from './rulebook';

export const WORKER_COLUMNS = [
  'users.id',
  'users.name',
  'users.payrollNumber',
  'users.rules',
  'users.labourTerms',
] as const;

export interface Worker extends OwnRules {
  id: string;
  name: string;
  payrollNumber: string | null;
}

type Recorded =
  | 'userId'
  | 'siteId'
  | 'missionId'
  | 'workDate'
  | 'status'
  | 'carried'
  | 'paidPeriodId'
  | 'decidedBy'
  | 'cost'
  | 'rebillAmount';
export type WorkedEntry = Work & Pick<EntryRow, Recorded> & { rate: Money | null };

/** All that the rules engine needs to know of one person. It is not scoped to an actor. */
export interface PersonWork {
  person: Worker;
  /** Of every status, in time order. */
  entries: WorkedEntry[];
  absences: AbsenceDay[];
  termsOn: TermsOn;
}

export interface WorkReader {
  rulebook: Rulebook;
  /** Reads as far beyond `range` as it takes to count the entries within it. */
  read: (people: readonly Worker[], range: DateRange) => Promise<PersonWork[]>;
  /** As `read`, without the public holidays that only pay depends on. */
  readForWarnings: WorkReader['read'];
}

const ABSENCE_CATEGORIES: Record<AbsenceKind, AbsenceCategory> = {
  paid_leave: 'paidLeave',
  public_holiday: 'holidayLeave',
  sick: 'sickLeave',
  unpaid: 'unpaidLeave',
};

export async function readAbsenceHours(
  db: Db,
  range: DateRange,
  userIds?: readonly string[],
): Promise<Map<string, AbsenceDay[]>> {
  const days = await readAbsenceDays(db, range, userIds);
  return groupBy(
    days.map((day) => ({ ...day, category: ABSENCE_CATEGORIES[day.kind] })),
    ({ userId }) => userId,
  );
}

export function isCounted({ status }: WorkedEntry): boolean {
  return status === 'submitted' || status === 'validated';
}

/** The dates whose entries can share a week with those of `range`, since work runs past midnight. */
export function sharingWeeks(range: DateRange, weekStartsOn: number): DateRange {
  const { from, to } = widen(range, 1);
  return widen({ from: weekOf(from, weekStartsOn).from, to: weekOf(to, weekStartsOn).to }, 1);
}

function readEntries(db: Db, userIds: string[], { from, to }: DateRange): Promise<WorkedEntry[]> {
  return db
    .selectFrom('timeEntries')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['timeEntries.id', 'userId', 'siteId', 'missionId', 'workDate', 'timeZone'])
    .select(['clockIn as start', sql<string>`coalesce(clock_out, clock_in)`.as('end')])
    .select(['workedMin', 'breakMin', 'breaks', sql<boolean>`kind = 'travel'`.as('travel')])
    .select(['status', 'carried', 'paidPeriodId', 'decidedBy'])
    .select(['hourlyCost as rate', 'cost', 'rebillAmount'])
    .where(isAnyOf('userId', userIds))
    .where('workDate', '>=', from)
    .where('workDate', '<=', to)
    .orderBy('clockIn')
    .orderBy('timeEntries.id')
    .execute();
}

export async function workReader(ctx: Books): Promise<WorkReader> {
  const rulebook = await loadRulebook(ctx);
  const readTerms = termsReader(ctx.db, rulebook);
  const readForWarnings: WorkReader['read'] = async (people, range) => {
    const ids = people.map(({ id }) => id);
    const dates = sharingWeeks(range, rulebook.weekStartsOn);
    const [termsOf, absences, allEntries] = await Promise.all([
      readTerms(people, dates),
      readAbsenceHours(ctx.db, dates, ids),
      readEntries(ctx.db, ids, dates),
    ]);
    const entries = groupBy(allEntries, ({ userId }) => userId);
    return people.map((person) => ({
      person,
      entries: entries.get(person.id) ?? [],
      absences: absences.get(person.id) ?? [],
      termsOn: termsOf(person),
    }));
  };
  return {
    rulebook,
    readForWarnings,
    async read(people, range) {
      const works = await readForWarnings(people, range);
      const terms = works.flatMap(({ entries, termsOn }) =>
        unique(entries.map(({ workDate }) => termsOn(workDate))),
      );
      await loadHolidays(
        ctx.services.scripts,
        terms,
        works.flatMap(({ entries }) => entries.filter(isCounted)),
      );
      return works;
    },
  };
}
