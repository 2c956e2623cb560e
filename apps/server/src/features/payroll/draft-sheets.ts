import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { groupBy } from '@timesheet/core/lists';
import { toMoney } from '@timesheet/core/money/amounts';
import { isNothing, payCounter, priceHours, stillDue } from '@timesheet/core/payroll/pay-lines';
import type { PayLine, PaySheet } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import { covers, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated';
import type { Db } from '../../db/transaction';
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
  /** A preview counts submitted entries too. A lock pays exactly the entries that it has stamped. */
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
  if (pays === 'stamped') return entry.paidPeriodId === period.id;
  const belongs = entry.workDate <= period.end && (entry.carried || entry.workDate >= period.start);
  return belongs && !entry.paidPeriodId && (entry.status === 'validated' || entry.status === pays);
}

interface Sources {
  writer: SheetWriter;
  /** The dates whose paid entries share a week with this period's. */
  recounted: DateRange;
  frozenByEntry: Map<string | undefined, PayLine[]>;
}

function entryLines(
  draft: Draft,
  work: PersonWork,
  { writer, recounted, frozenByEntry }: Sources,
): PayLine[] {
  const { period, reader } = draft;
  const { currency } = reader.rulebook;
  // Earlier validated hours count toward overtime whichever period pays them; later ones only once paid.
  const known = work.entries.filter(
    (entry) =>
      entry.paidPeriodId !== null ||
      isDue(draft, entry) ||
      (entry.status === 'validated' && entry.workDate < period.start),
  );
  const absences = work.absences.filter(
    ({ date }) => date <= period.end || draft.lockedLater.some((dates) => covers(dates, date)),
  );
  const payOf = payCounter(known, absences, work.termsOn);

  return known.flatMap((entry): PayLine | [] => {
    const due = isDue(draft, entry);
    if (!due && !(entry.paidPeriodId && covers(recounted, entry.workDate))) return [];
    const pay = stillDue(payOf(entry), frozenByEntry.get(entry.id) ?? [], currency);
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

async function draftSince(draft: Draft, since: LocalDate, people: Payee[]): Promise<PaySheet[]> {
  const { db, reader, period } = draft;
  const ids = people.map(({ id }) => id);
  const recounted = sharingWeeks({ from: since, to: period.end }, reader.rulebook.weekStartsOn);
  const frozenByEntry = groupBy(
    await readFrozenLines(db, ids, recounted),
    ({ entry }) => entry?.id,
  );
  const corrections = groupBy(await readCorrections(db, period.id, ids), ({ userId }) => userId);
  const works = await reader.read(people, recounted);
  const writer = await sheetWriter(db, reader.rulebook, works, datesOf(period));

  return works.map((work) => {
    const corrected = (corrections.get(work.person.id) ?? []).map(
      ({ id, reason, ...hours }): PayLine => ({
        kind: 'correction',
        ...priceHours(hours, work.termsOn(hours.date)),
        correction: { id, reason },
      }),
    );
    const lines = [...entryLines(draft, work, { writer, recounted, frozenByEntry }), ...corrected];
    const unresolved = work.entries.filter(
      (entry) => !isCounted(entry) && covers(datesOf(period), entry.workDate),
    );
    return { ...writer.sheet(work, lines), toResolve: unresolved.length };
  });
}

/** What an open period would pay these people, in their order. */
export async function draftSheets(draft: Draft, people: Payee[]): Promise<PaySheet[]> {
  const sheets = new Map<string, PaySheet>();
  // One person's old carried entry must not make everyone's history load.
  for (const [since, group] of groupBy(people, (person) => person.since)) {
    for (const sheet of await draftSince(draft, since, group)) sheets.set(sheet.userId, sheet);
  }
  return people.flatMap(({ id }) => sheets.get(id) ?? []);
}
