import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { groupBy } from '@timesheet/core/lists';
import { toMoney } from '@timesheet/core/money/amounts';
import { isNothing, payCounter, priceHours, stillDue } from '@timesheet/core/payroll/pay-lines';
import { paysEntry, type PayLine, type PaySheet } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import { covers, spanning, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated';
import type { Db } from '../../db/transaction';
import { readPeopleInBatches } from '../labour/people-batches';
import {
  isCounted,
  sharingWeeks,
  WORKER_COLUMNS,
  workReader,
  type PersonWork,
  type WorkedEntry,
  type Worker,
  type WorkReader,
} from '../labour/read-work';
import type { Books } from '../labour/rulebook';
import { readCorrections } from './corrections';
import { readFrozenLines } from './frozen-sheets';
import { sheetWriter, type SheetWriter } from './write-sheet';

export interface Draft {
  db: Db;
  reader: WorkReader;
  period: PayPeriod;
  /** The dates of later periods that were locked out of turn. */
  lockedLater: DateRange[];
  /** A preview counts submitted entries too. A lock pays only those carried entries that it has stamped. */
  pays: 'submitted' | 'validated' | 'stamped';
}

export async function startDraft(
  ctx: Books,
  period: PayPeriod,
  pays: Draft['pays'],
): Promise<Draft> {
  const lockedLater = await ctx.db
    .selectFrom('payPeriods')
    .select(['startDate as from', 'endDate as to'])
    .where('startDate', '>', period.end)
    .where('lockedAt', 'is not', null)
    .execute();
  return { db: ctx.db, reader: await workReader(ctx), period, lockedLater, pays };
}

export interface Payee extends Worker {
  sortName: string;
  /** The period's start, or the date of the person's earliest carried entry. */
  since: LocalDate;
}

/** Everyone with an entry, an absence or a correction for an open period. */
export function selectPayees(
  db: Db,
  { id, start, end }: PayPeriod,
): SelectQueryBuilder<DB, 'users', Payee> {
  const carriedSince = sql`(
    SELECT min(work_date) FROM time_entries
    WHERE user_id = users.id AND carried AND paid_period_id IS NULL AND status IN ('submitted', 'validated'))`;
  return db
    .selectFrom('users')
    .select([
      ...WORKER_COLUMNS,
      'users.sortName',
      sql<LocalDate>`least(${start}::date, ${carriedSince})`.as('since'),
    ])
    .where(
      sql<boolean>`(
        EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND work_date BETWEEN ${start} AND ${end})
        OR ${carriedSince} < ${start}
        OR users.id IN (SELECT user_id FROM absences WHERE status = 'approved' AND from_date <= ${end} AND to_date >= ${start})
        OR users.id IN (SELECT user_id FROM pay_corrections WHERE period_id = ${id}))`,
    );
}

function isDue({ period, pays }: Draft, entry: WorkedEntry): boolean {
  if (pays === 'stamped' && entry.carried) return entry.paidPeriodId === period.id;
  const belongs = entry.workDate <= period.end && (entry.carried || entry.workDate >= period.start);
  return belongs && !entry.paidPeriodId && (entry.status === 'validated' || entry.status === pays);
}

function entryLines(
  draft: Draft,
  work: PersonWork,
  writer: SheetWriter,
  frozenByEntry: Map<string | undefined, PayLine[]>,
): PayLine[] {
  const { period, reader } = draft;
  const { currency } = reader.rulebook;
  // Earlier validated hours count toward overtime whichever period pays them; later ones only once paid.
  const isLockedLater = (date: LocalDate): boolean =>
    draft.lockedLater.some((dates) => covers(dates, date));
  const countsToo = ({ status, workDate, carried, paidPeriodId }: WorkedEntry): boolean =>
    status === 'validated' &&
    (workDate < period.start || (carried ? paidPeriodId !== null : isLockedLater(workDate)));
  const known = work.entries.filter((entry) => isDue(draft, entry) || countsToo(entry));
  const absences = work.absences.filter(({ date }) => date <= period.end || isLockedLater(date));
  const payOf = payCounter(known, absences, work.termsOn);

  return known.flatMap((entry): PayLine | [] => {
    const due = isDue(draft, entry);
    const frozen = frozenByEntry.get(entry.id) ?? [];
    if (!due && !frozen.some(paysEntry)) return [];
    const pay = stillDue(payOf(entry), frozen, currency);
    if (due)
      return writer.entryLine(entry.workDate < period.start ? 'carried' : 'entry', entry, pay);
    if (isNothing(pay)) return [];
    const line = writer.entryLine('entry', entry, pay);
    return {
      ...line,
      kind: 'recount',
      workedMin: 0,
      cost: toMoney(0, currency),
      entry: { ...line.entry, breakMin: 0, rebillAmount: null },
    };
  });
}

async function prepareSince(
  draft: Draft,
  since: LocalDate,
  people: Payee[],
): Promise<() => PaySheet[]> {
  const { db, reader, period } = draft;
  const ids = people.map(({ id }) => id);
  const due = { from: since, to: period.end };
  const [frozen, allCorrections] = await Promise.all([
    readFrozenLines(db, ids, sharingWeeks(due, reader.rulebook.weekStartsOn)),
    readCorrections(db, period.id, ids),
  ]);
  const frozenByEntry = groupBy(frozen, ({ entry }) => entry?.id);
  const counted = spanning([due.from, due.to, ...frozen.map(({ date }) => date)]) ?? due;
  const corrections = groupBy(allCorrections, ({ userId }) => userId);
  const works = await reader.read(people, counted);
  const writer = await sheetWriter(db, reader.rulebook, works, datesOf(period));

  const sheetOf = (work: PersonWork): PaySheet => {
    const corrected = (corrections.get(work.person.id) ?? []).map(
      ({ id, reason, ...hours }): PayLine => ({
        kind: 'correction',
        ...priceHours(hours, work.termsOn(hours.date)),
        correction: { id, reason },
      }),
    );
    const lines = [...entryLines(draft, work, writer, frozenByEntry), ...corrected];
    const unresolved = work.entries.filter(
      (entry) => !isCounted(entry) && covers(datesOf(period), entry.workDate),
    );
    return { ...writer.sheet(work, lines), toResolve: unresolved.length };
  };
  return () => works.map(sheetOf);
}

/** Does the reading for `draftSheets`, and returns the counting, which needs no database. */
async function prepareSheets(draft: Draft, people: Payee[]): Promise<() => PaySheet[]> {
  const groups: (() => PaySheet[])[] = [];
  // One person's old carried entry must not make everyone's history load.
  for (const [since, group] of groupBy(people, (person) => person.since)) {
    groups.push(await prepareSince(draft, since, group));
  }
  return () => {
    const sheets = groupBy(
      groups.flatMap((count) => count()),
      ({ userId }) => userId,
    );
    return people.flatMap(({ id }) => sheets.get(id) ?? []);
  };
}

/** What an open period would pay these people, in their order. */
export async function draftSheets(draft: Draft, people: Payee[]): Promise<PaySheet[]> {
  return (await prepareSheets(draft, people))();
}

/** As `prepareSheets`, for any number of people. It leaves out the sheets that have no lines. */
export function prepareSheetBatches(
  draft: Draft,
  people: Payee[],
): AsyncGenerator<() => PaySheet[]> {
  return readPeopleInBatches(people, datesOf(draft.period), async (batch) => {
    const countSheets = await prepareSheets(draft, batch);
    return () => countSheets().filter(({ lines }) => lines.length > 0);
  });
}
