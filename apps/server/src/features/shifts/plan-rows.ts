/** Between the table, whose columns hold what staff see, and the planner's view of a shift. */
import type { PlanShift } from '@timesheet/core/api/plan';
import { datedValuesOf, type Transition } from '@timesheet/core/shifts/edits';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Db } from '../../db/transaction';

export const isUnpublishedRow = sql<boolean>`(shifts.status = 'planned' OR shifts.pending IS NOT NULL)`;

/** Shifts that are on these dates, and these people's if given, either as published or as planned. */
export function placedOn(
  { from, to }: DateRange,
  userIds?: readonly string[],
): RawBuilder<boolean> {
  const isTheirs = (userId: RawBuilder<unknown>): RawBuilder<boolean> =>
    userIds ? sql`${userId} = ANY(${userIds}::uuid[])` : sql`true`;
  return sql`(shifts.status <> 'cancelled' AND (
    (shifts.work_date BETWEEN ${from} AND ${to} AND ${isTheirs(sql`shifts.user_id`)})
    OR (shifts.pending = 'changed' AND pending_values ->> 'workDate' BETWEEN ${from} AND ${to}
      AND ${isTheirs(sql`(pending_values ->> 'userId')::uuid`)})))`;
}

/** Unscoped: the caller decides what may leave the server. */
export async function readPlan(db: Db, ...conditions: Expression<SqlBool>[]): Promise<PlanShift[]> {
  const rows = await db
    .selectFrom('shifts')
    .select(['id', 'version', 'seriesId', 'status', 'pending', 'pendingValues'])
    .select(['userId', 'siteId', 'missionId', 'startAt as start', 'endAt as end'])
    .select(['breakMin', 'note', 'workDate', 'plannedMin'])
    .where(({ and }) => and(conditions))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    version: row.version,
    seriesId: row.seriesId,
    state: row.pending ?? (row.status === 'planned' ? 'draft' : row.status),
    was: row.pendingValues && datedValuesOf(row),
    ...datedValuesOf(row.pendingValues ?? row),
  }));
}

const COLUMNS_BY_STATE = {
  draft: { status: 'planned' },
  published: { status: 'published' },
  changed: { status: 'published', pending: 'changed' },
  removed: { status: 'published', pending: 'removed' },
  cancelled: { status: 'cancelled' },
};

function toRow({ state, was, ...shift }: PlanShift): object {
  return {
    ...shift,
    ...was,
    ...COLUMNS_BY_STATE[state],
    pendingValues: was && datedValuesOf(shift),
  };
}

/** Saves in one statement, after which the database checks for overlaps. */
export async function writePlan(db: Db, transitions: Transition[]): Promise<void> {
  const gone = transitions.flatMap(({ id, after }) => (after ? [] : id));
  if (gone.length > 0) await db.deleteFrom('shifts').where(isAnyOf('id', gone)).execute();

  const rows = transitions.flatMap(({ after }) => (after ? toRow(after) : []));
  const columns = [
    'version',
    'series_id',
    'status',
    'pending',
    'pending_values',
    'user_id',
    'site_id',
    'mission_id',
    'start_at',
    'end_at',
    'break_min',
    'note',
    'work_date',
    'planned_min',
  ];
  const list = (table = ''): RawBuilder<unknown> =>
    sql.join(columns.map((column) => sql.ref(table + column)));
  await sql`
    INSERT INTO shifts (id, ${list()})
    SELECT * FROM jsonb_to_recordset(${jsonb(rows)}) AS (
      id uuid, version integer, "seriesId" uuid, status text, pending text, "pendingValues" jsonb,
      "userId" uuid, "siteId" uuid, "missionId" uuid, start timestamptz, "end" timestamptz,
      "breakMin" integer, note text, "workDate" date, "plannedMin" integer)
    ON CONFLICT (company_id, id) DO UPDATE SET (${list()}) = (${list('excluded.')})`.execute(db);
}
