import type { PlanShift } from '@timesheet/core/api/plan';
import { datedValuesOf, type Transition } from '@timesheet/core/shifts/edits';
import { sql } from 'kysely';
import { inBatches, isAnyOf, jsonb } from '../../db/expressions';
import type { Db } from '../../db/transaction';

const COLUMN_TYPES = {
  id: 'uuid',
  version: 'integer',
  series_id: 'uuid',
  status: 'text',
  pending: 'text',
  pending_values: 'jsonb',
  user_id: 'uuid',
  site_id: 'uuid',
  mission_id: 'uuid',
  start_at: 'timestamptz',
  end_at: 'timestamptz',
  break_min: 'integer',
  note: 'text',
  work_date: 'date',
  planned_min: 'integer',
};

type ShiftRow = Record<keyof typeof COLUMN_TYPES, unknown>;

const COLUMNS_BY_STATE = {
  draft: { status: 'planned', pending: null },
  published: { status: 'published', pending: null },
  changed: { status: 'published', pending: 'changed' },
  removed: { status: 'published', pending: 'removed' },
  cancelled: { status: 'cancelled', pending: null },
};

/** The columns hold what staff see, and `pending_values` holds an unpublished change. */
function toRow(shift: PlanShift): ShiftRow {
  const { status, pending } = COLUMNS_BY_STATE[shift.state];
  const visible = shift.was ?? shift;
  return {
    id: shift.id,
    version: shift.version,
    series_id: shift.seriesId,
    status,
    pending,
    pending_values: shift.was && datedValuesOf(shift),
    user_id: visible.userId,
    site_id: visible.siteId,
    mission_id: visible.missionId,
    start_at: visible.start,
    end_at: visible.end,
    break_min: visible.breakMin,
    note: visible.note,
    work_date: visible.workDate,
    planned_min: visible.plannedMin,
  };
}

async function upsertRows(db: Db, rows: ShiftRow[]): Promise<void> {
  const columns = Object.keys(COLUMN_TYPES);
  const definitions = Object.entries(COLUMN_TYPES).map(([column, type]) => `${column} ${type}`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await sql`
    INSERT INTO shifts (${sql.raw(columns.join())})
    SELECT * FROM jsonb_to_recordset(${jsonb(rows)}) AS (${sql.raw(definitions.join())})
    ON CONFLICT (company_id, id) DO UPDATE SET ${sql.raw(assignments.join())}`.execute(db);
}

/** Writes in batches. Overlaps are checked after the last one, since a swap may span two batches. */
export async function writePlan(db: Db, transitions: Transition[]): Promise<void> {
  await sql`SET CONSTRAINTS shift_overlap DEFERRED`.execute(db);
  for (const batch of inBatches(transitions)) {
    const deletedIds = batch.filter(({ after }) => !after).map(({ id }) => id);
    const rows = batch.flatMap(({ after }) => (after ? toRow(after) : []));
    if (deletedIds.length > 0)
      await db.deleteFrom('shifts').where(isAnyOf('id', deletedIds)).execute();
    if (rows.length > 0) await upsertRows(db, rows);
  }
  await sql`SET CONSTRAINTS shift_overlap IMMEDIATE`.execute(db);
}
