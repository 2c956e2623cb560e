import { groupBy } from '@timesheet/core/lists';
import type { DateRange, LocalDate } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { EntryVersion } from './billed-entries';

interface ChangedEntry extends EntryVersion {
  clientId: string;
  userId: string;
  /** Its work date when it was last billed. */
  billedDate: LocalDate;
}

interface UnbilledDate {
  clientId: string;
  workDate: LocalDate;
}

/** What a client's next statement must bring up to date. */
export interface Unbilled {
  /** The dates whose never-billed entries are due. */
  dates: LocalDate[];
  changedEntries: ChangedEntry[];
}

function filterByClient(column: string, clientIds?: string[]): RawBuilder<boolean> {
  return clientIds ? isAnyOf(column, clientIds) : sql`${sql.ref(column)} IS NOT NULL`;
}

/** Searches `range`, and the earlier dates that a statement in force covers. */
async function findUnbilledDates(
  db: Db,
  { from, to }: DateRange,
  clientIds?: string[],
): Promise<UnbilledDate[]> {
  // As a subquery, this bound would make the planner expect far too few entries.
  const { firstDate } = await db
    .selectFrom('statements')
    .select(sql<LocalDate>`least(${from}::date, min(from_date))`.as('firstDate'))
    .where('voidedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const { rows } = await sql<UnbilledDate>`
    SELECT client_id, work_date
    FROM (
      SELECT DISTINCT sites.client_id, entry.work_date
      FROM time_entries AS entry JOIN sites ON sites.id = entry.site_id
      WHERE ${filterByClient('sites.clientId', clientIds)} AND entry.status = 'validated'
        AND entry.kind = 'work' AND entry.work_date BETWEEN ${firstDate} AND ${to}
        AND NOT EXISTS (
          SELECT FROM billed_entries WHERE entry_id = entry.id AND client_id = sites.client_id)
    ) AS unbilled
    LEFT JOIN (
      SELECT client_id, range_agg(daterange(from_date, to_date, '[]')) AS dates
      FROM statements WHERE voided_at IS NULL GROUP BY client_id
    ) AS covered USING (client_id)
    WHERE work_date >= ${from} OR work_date <@ covered.dates`.execute(db);
  return rows;
}

function findChangedEntries(db: Db, clientIds?: string[]): Promise<ChangedEntry[]> {
  return db
    .selectFrom('billedEntries as billed')
    .innerJoin('timeEntries as entry', 'entry.id', 'entryId')
    .select(['clientId', 'entryId', 'userId', 'entry.version', 'entry.workDate'])
    .select('billed.workDate as billedDate')
    .where(filterByClient('clientId', clientIds))
    .whereRef('entry.version', '<>', 'billed.version')
    .execute();
}

/** Returns dates rather than entries, so that its memory does not grow with the staff. */
export async function findUnbilled(
  db: Db,
  range: DateRange,
  clientIds?: string[],
): Promise<(clientId: string) => Unbilled> {
  const dates = groupBy(await findUnbilledDates(db, range, clientIds), ({ clientId }) => clientId);
  const changed = groupBy(await findChangedEntries(db, clientIds), ({ clientId }) => clientId);
  return (clientId) => ({
    dates: dates.get(clientId)?.map(({ workDate }) => workDate) ?? [],
    changedEntries: changed.get(clientId) ?? [],
  });
}
