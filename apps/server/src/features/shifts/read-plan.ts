/** Reads shifts as planners see them: with their unpublished changes applied. */
import type { PlanShift } from '@timesheet/core/api/plan';
import { createPlanShift, isPlannedWithin } from '@timesheet/core/shifts/edits';
import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { hasSite, siteScope } from '../sites/scope';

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
  return rows.map((row) => {
    const state = row.pending ?? (row.status === 'planned' ? 'draft' : row.status);
    return row.pendingValues
      ? createPlanShift(row, state, row.pendingValues, row)
      : createPlanShift(row, state, row);
  });
}

/** Unscoped. In batches, because PostgreSQL scans the whole table for a long list of ids. */
export async function readPlanByIds(db: Db, ids: string[]): Promise<Map<string, PlanShift>> {
  const shifts = new Map<string, PlanShift>();
  for (const batch of inBatches(ids)) {
    for (const shift of await readPlan(db, isAnyOf('id', batch))) shifts.set(shift.id, shift);
  }
  return shifts;
}

/** The shifts that the actor can edit: those at their sites, both as published and as planned. */
export async function readOwnPlan(
  { db, actor }: Context,
  ...conditions: Expression<SqlBool>[]
): Promise<PlanShift[]> {
  const shifts = await readPlan(db, siteScope(actor, 'siteId'), ...conditions);
  return shifts.filter(({ siteId }) => hasSite(actor, siteId));
}

/** The actor's shifts in `range`, and at `siteId` if given, as they will be once published. */
export async function readPlannedShifts(
  ctx: Context,
  range: DateRange,
  siteId?: string,
): Promise<PlanShift[]> {
  const shifts = await readOwnPlan(ctx, placedOn(range));
  return shifts.filter(
    (shift) => isPlannedWithin(range, shift) && (!siteId || shift.siteId === siteId),
  );
}
