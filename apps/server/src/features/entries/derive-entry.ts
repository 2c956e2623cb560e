import { assessEntry } from '@timesheet/core/entries/assess';
import { changeFlags } from '@timesheet/core/entries/flags';
import { only } from '@timesheet/core/lists';
import { earliest, latest, type Span } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { prepare } from '../../db/prepare';
import type { Db } from '../../db/transaction';
import type { CompanyContext } from '../../http/context';
import { billRateOn, hourlyCostOn } from '../rates/rate-on';
import { priceEntry } from '../rates/reprice-entries';
import { greatestDistanceM, type EntryRow } from './entry-rows';

type InputKeys = Span &
  Pick<EntryRow, 'id' | 'kind' | 'userId' | 'siteId' | 'missionId' | 'shiftId' | 'workDate'> & {
    oldShiftId: string | null;
  };

const selectInputs = prepare((db, keys: InputKeys) => {
  const { id, kind, userId, siteId, missionId, shiftId, oldShiftId, workDate, start, end } = keys;
  const clientId = sql`CASE WHEN ${kind} = 'work' THEN sites.client_id END`;
  // The scalar subqueries hide parameter values from the planner, which would replan on every call.
  const neighbourIds = sql<string[]>`ARRAY(
    SELECT id FROM time_entries WHERE user_id = ${userId} AND id <> ${id} AND (
      clock_out IS NULL
      OR (clock_out > (SELECT ${start}::timestamptz) AND clock_in < (SELECT ${end}::timestamptz))
      OR shift_id IN ((SELECT ${shiftId}::uuid), (SELECT ${oldShiftId}::uuid))))`;
  return db
    .selectFrom('sites')
    .select([
      'radiusM',
      neighbourIds.as('neighbourIds'),
      hourlyCostOn(workDate, userId).as('hourlyCost'),
      billRateOn(workDate, { clientId, missionId, userId }).as('billRate'),
    ])
    .where('id', '=', siteId);
});

async function findRows(db: Db, ids: string[]): Promise<EntryRow[]> {
  if (ids.length === 0) return [];
  return db.selectFrom('timeEntries').selectAll().where(isAnyOf('id', ids)).execute();
}

interface Derivation {
  derived: EntryRow;
  /** The person's other entries that are open, or share time or a shift with `entry` or `before`. */
  neighbours: EntryRow[];
}

/** Computes the columns that depend on the entry's times: minutes, flags and amounts. */
export async function deriveEntry(
  { db, company }: CompanyContext,
  entry: EntryRow,
  before = entry,
): Promise<Derivation> {
  const { id, kind, userId, siteId, missionId, shiftId, workDate } = entry;
  const start = earliest(entry.clockIn, before.clockIn);
  const end = latest(entry.clockOut ?? start, before.clockOut ?? start);
  const oldShiftId = before.shiftId;
  const keys = { id, kind, userId, siteId, missionId, shiftId, oldShiftId, workDate, start, end };
  const { radiusM, neighbourIds, ...rates } = only(await selectInputs(db, keys));
  const neighbours = await findRows(db, neighbourIds);

  const { flags, ...time } = assessEntry(
    {
      ...entry,
      confirmedBreakMin: entry.confirmedBreakMin?.value,
      distanceM: greatestDistanceM(entry),
      radiusM,
    },
    neighbours,
  );
  const prices = priceEntry(time.workedMin, rates, company.currency);
  const derived = { ...entry, ...time, ...prices, flags: changeFlags(entry.flags, flags) };
  return { derived, neighbours };
}
