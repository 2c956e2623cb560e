import type { Billable, BilledCharge } from '@timesheet/core/billing/charges';
import { hasOvertime, type Surcharges } from '@timesheet/core/billing/surcharges';
import { groupBy, unique } from '@timesheet/core/lists';
import {
  addDays,
  covers,
  datesIn,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { CompanyContext } from '../../http/context';
import { STALE_VERSION, type EntryVersion } from './billed-entries';
import type { Unbilled } from './unbilled-entries';

export interface ValidatedEntry extends Billable {
  validatorId: string | null;
  validatorName: string | null;
  version: number;
  /** Null if it was never billed to this client. */
  billedVersion: number | null;
}

export interface Ledger {
  /** The entries to bring up to date, each with the version to record as billed. */
  dueEntries: EntryVersion[];
  validated: ValidatedEntry[];
  billed: BilledCharge[];
}

/** The dates whose overtime is counted with that of `date`, night shifts at a week's ends included. */
function getOvertimeRange(date: LocalDate, weekStartsOn: number): DateRange {
  return {
    from: addDays(weekOf(date, weekStartsOn).from, -1),
    to: weekOf(addDays(date, 1), weekStartsOn).to,
  };
}

/**
 * The unchanged, billed entries whose surcharges can be altered by the same person's `changes`.
 * `lastAffectedDates` maps the date of a change to the last date that it affects.
 */
function findAffectedEntries(
  validated: ValidatedEntry[],
  changes: { userId: string; workDate: LocalDate }[],
  lastAffectedDates: Map<LocalDate, LocalDate>,
): ValidatedEntry[] {
  const changesByUser = groupBy(changes, ({ userId }) => userId);
  const isAffected = (entry: ValidatedEntry, from: LocalDate): boolean =>
    covers({ from, to: lastAffectedDates.get(from) ?? from }, entry.workDate);
  return validated
    .filter(({ version, billedVersion }) => version === billedVersion)
    .filter((entry) =>
      changesByUser.get(entry.userId)?.some(({ workDate }) => isAffected(entry, workDate)),
    );
}

/** The due entries whose overtime depends on hours that stay unbilled, and so could change unnoticed. */
function findProvisionalIds(
  validated: ValidatedEntry[],
  dueEntries: EntryVersion[],
  weekStartsOn: number,
): string[] {
  const dueIds = new Set(dueEntries.map(({ entryId }) => entryId));
  const excludedByUser = groupBy(
    validated.filter(({ id, billedVersion }) => billedVersion === null && !dueIds.has(id)),
    ({ userId }) => userId,
  );
  const isEarlierInWeek = (other: Billable, entry: Billable): boolean =>
    other.start < entry.start &&
    dateIn(other.end, other.timeZone) >= weekOf(entry.workDate, weekStartsOn).from;
  return validated
    .filter(({ id }) => dueIds.has(id))
    .filter((entry) =>
      excludedByUser.get(entry.userId)?.some((other) => isEarlierInWeek(other, entry)),
    )
    .map(({ id }) => id);
}

/**
 * `billed_version` is a subquery, since issuing fills its table faster than the statistics follow:
 * a join would be planned for a single row, and rescan the client's rows for every entry.
 */
async function readValidatedEntries(
  db: Db,
  clientId: string,
  dates: LocalDate[],
): Promise<ValidatedEntry[]> {
  const { rows } = await sql<ValidatedEntry>`
    SELECT entry.id, entry.version, user_id, site_id, mission_id, work_date, clock_in AS start,
      clock_out AS end, sites.time_zone, worked_min, break_min, breaks, bill_rate,
      decided_by AS validator_id, (SELECT name FROM users WHERE id = decided_by) AS validator_name,
      (SELECT version FROM billed_entries WHERE client_id = ${clientId} AND entry_id = entry.id) AS billed_version
    FROM time_entries AS entry JOIN sites ON sites.id = site_id
    WHERE sites.client_id = ${clientId} AND work_date = ANY (${dates}::date[])
      AND status = 'validated' AND kind = 'work'
    ORDER BY clock_in`.execute(db);
  return rows;
}

async function readBilledCharges(
  db: Db,
  statements: { id: string; surcharges: Surcharges }[],
  entryIds: string[],
): Promise<BilledCharge[]> {
  if (entryIds.length === 0) return [];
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

function toEntryVersion({ id, version, workDate }: ValidatedEntry): EntryVersion {
  return { entryId: id, version, workDate };
}

/** What is validated and what is billed around a client's unbilled entries. */
export async function readLedger(
  { db, company: { weekStartsOn } }: CompanyContext,
  client: { id: string; surcharges: Surcharges },
  { dates, changedEntries }: Unbilled,
): Promise<Ledger> {
  const changedDates = changedEntries.flatMap(({ workDate, billedDate }) => [workDate, billedDate]);
  const dueDates = unique([...dates, ...changedDates]);
  if (dueDates.length === 0) return { dueEntries: [], validated: [], billed: [] };

  const statements = await db
    .selectFrom('statements')
    .select(['id', 'surcharges'])
    .where('clientId', '=', client.id)
    .where('voidedAt', 'is', null)
    .orderBy('number')
    .execute();
  const countsOvertime = [client, ...statements].some(({ surcharges }) => hasOvertime(surcharges));
  const getRelatedRange = (date: LocalDate): DateRange =>
    countsOvertime ? getOvertimeRange(date, weekStartsOn) : { from: date, to: date };
  const relatedDates = unique(dueDates.map(getRelatedRange).flatMap(datesIn));
  const validated = await readValidatedEntries(db, client.id, relatedDates);

  const unbilledDates = new Set(dates);
  const newEntries = validated.filter(
    ({ billedVersion, workDate }) => billedVersion === null && unbilledDates.has(workDate),
  );
  const affectedEntries = findAffectedEntries(
    validated,
    [
      ...newEntries,
      ...changedEntries,
      ...changedEntries.map(({ userId, billedDate }) => ({ userId, workDate: billedDate })),
    ],
    new Map(dueDates.map((date) => [date, getRelatedRange(date).to])),
  );
  const rebilledEntries = [...changedEntries, ...affectedEntries.map(toEntryVersion)];
  const dueEntries = [...newEntries.map(toEntryVersion), ...rebilledEntries];
  const provisionalIds = new Set(
    countsOvertime ? findProvisionalIds(validated, dueEntries, weekStartsOn) : [],
  );
  return {
    dueEntries: dueEntries.map((entry) =>
      provisionalIds.has(entry.entryId) ? { ...entry, version: STALE_VERSION } : entry,
    ),
    validated,
    billed: await readBilledCharges(
      db,
      statements,
      rebilledEntries.map(({ entryId }) => entryId),
    ),
  };
}
