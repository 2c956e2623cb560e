import type { Billable, BilledCharge } from '@timesheet/core/billing/charges';
import { hasOvertime, type Surcharges } from '@timesheet/core/billing/surcharges';
import { byId, getOrAdd, groupBy, unique } from '@timesheet/core/lists';
import { addDays, weekOf, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { CompanyContext } from '../../http/context';
import type { Unbilled } from './unbilled-entries';

export interface ValidatedEntry extends Billable {
  validatorId: string | null;
  validatorName: string | null;
  isBilled: boolean;
}

interface Ledger {
  entryIds: Set<string>;
  validated: ValidatedEntry[];
  billed: BilledCharge[];
  /** Entries whose overtime rests on hours that stay unbilled, and could change unnoticed. */
  provisionalIds: string[];
}

interface Span {
  userId: string;
  first: LocalDate;
  last: LocalDate;
}

/** The dates whose overtime is bound up with an entry's, night shifts at a week's ends included. */
function weeksAround(date: LocalDate, weekStartsOn: number): DateRange {
  return {
    from: addDays(weekOf(date, weekStartsOn).from, -1),
    to: weekOf(addDays(date, 1), weekStartsOn).to,
  };
}

/** Joins ranges that come in order into runs that do not overlap. */
function toSpans(userId: string, ranges: DateRange[]): Span[] {
  const spans: Span[] = [];
  for (const { from, to } of ranges) {
    const previous = spans.at(-1);
    if (previous && from <= previous.last) previous.last = to;
    else spans.push({ userId, first: from, last: to });
  }
  return spans;
}

function restingOnUnbilled(
  validated: ValidatedEntry[],
  entryIds: Set<string>,
  weekStartsOn: number,
): string[] {
  const leftOut = groupBy(
    validated.filter(({ id, isBilled }) => !isBilled && !entryIds.has(id)),
    ({ userId }) => userId,
  );
  const precedes = (earlier: Billable, entry: Billable): boolean =>
    earlier.start < entry.start &&
    dateIn(earlier.end, earlier.timeZone) >= weekOf(entry.workDate, weekStartsOn).from;
  return validated
    .filter(
      (entry) =>
        entryIds.has(entry.id) &&
        leftOut.get(entry.userId)?.some((other) => precedes(other, entry)),
    )
    .map(({ id }) => id);
}

async function readValidated(db: Db, clientId: string, spans: Span[]): Promise<ValidatedEntry[]> {
  const { rows } = await sql<ValidatedEntry>`
    SELECT entry.id, user_id, site_id, mission_id, work_date, clock_in AS start, clock_out AS end,
      sites.time_zone, worked_min, break_min, breaks, bill_rate, decided_by AS validator_id,
      (SELECT name FROM users WHERE id = decided_by) AS validator_name,
      billed.entry_id IS NOT NULL AS is_billed
    FROM jsonb_to_recordset(${jsonb(spans)}) AS span ("userId" uuid, first date, last date)
    JOIN time_entries AS entry ON user_id = span."userId" AND work_date BETWEEN first AND last
    JOIN sites ON sites.id = site_id
    LEFT JOIN (SELECT entry_id FROM billed_entries WHERE client_id = ${clientId}) AS billed ON entry_id = entry.id
    WHERE sites.client_id = ${clientId} AND status = 'validated' AND kind = 'work'`.execute(db);
  return rows;
}

async function readBilled(
  db: Db,
  statements: { id: string; surcharges: Surcharges }[],
  entryIds: string[],
): Promise<BilledCharge[]> {
  const charges = await db
    .selectFrom('statementCharges as charge')
    .innerJoin('statementLines as line', (join) =>
      join
        .onRef('line.statementId', '=', 'charge.statementId')
        .onRef('line.position', '=', 'charge.position'),
    )
    .select(['charge.statementId', 'entryId', 'workDate', 'billRate', 'charge.minutes'])
    .select(['userId', 'siteId', 'missionId', 'kind', 'percent'])
    .where(isAnyOf('entryId', entryIds))
    .execute();
  const byStatement = groupBy(charges, ({ statementId }) => statementId);
  return statements.flatMap(({ id, surcharges }) =>
    (byStatement.get(id) ?? []).map((charge) => ({ ...charge, surcharges })),
  );
}

/** What is validated and what is billed around a client's unbilled entries. */
export async function readLedger(
  { db, company }: CompanyContext,
  client: { id: string; surcharges: Surcharges },
  unbilled: Unbilled[],
): Promise<Ledger> {
  if (unbilled.length === 0)
    return { entryIds: new Set(), validated: [], billed: [], provisionalIds: [] };
  const statements = await db
    .selectFrom('statements')
    .select(['id', 'surcharges'])
    .where('clientId', '=', client.id)
    .where('voidedAt', 'is', null)
    .orderBy('number')
    .execute();
  const countsOvertime = [client, ...statements].some(({ surcharges }) => hasOvertime(surcharges));
  const reaches = new Map<LocalDate, DateRange>();
  const reachOf = (date: LocalDate): DateRange =>
    getOrAdd(reaches, date, () =>
      countsOvertime ? weeksAround(date, company.weekStartsOn) : { from: date, to: date },
    );

  const people = byId(
    [...groupBy(unbilled, ({ userId }) => userId)].map(([id, entries]) => ({
      id,
      dates: unique(
        entries.flatMap(({ workDate, billedDate }) => [workDate, billedDate ?? workDate]),
      ),
    })),
  );
  const spans = [...people.values()].flatMap(({ id, dates }) =>
    toSpans(id, dates.toSorted().map(reachOf)),
  );
  const validated = await readValidated(db, client.id, spans);
  const follows = ({ userId, workDate }: Billable): boolean =>
    !!people.get(userId)?.dates.some((date) => date <= workDate && workDate <= reachOf(date).to);
  const affected = validated
    .filter((entry) => entry.isBilled && follows(entry))
    .map(({ id }) => id);
  const changed = unbilled.filter(({ billedDate }) => billedDate).map(({ entryId }) => entryId);

  const entryIds = new Set([...unbilled.map(({ entryId }) => entryId), ...affected]);
  return {
    entryIds,
    provisionalIds: countsOvertime
      ? restingOnUnbilled(validated, entryIds, company.weekStartsOn)
      : [],
    validated,
    billed: await readBilled(db, statements, [...changed, ...affected]),
  };
}
