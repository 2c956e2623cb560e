import type { Outcome, PlanShift, ShiftEdit } from '@timesheet/core/api/plan';
import { byId } from '@timesheet/core/lists';
import { asPlanned, editOf, inverseOf } from '@timesheet/core/shifts/edits';
import type { Expression, SqlBool } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { hasSite, siteScope } from '../sites/scope';
import { toError } from './check-edit';
import { isUnpublishedRow, readPlan } from './plan-rows';
import { lockPlan, saveShifts, type SaveOptions } from './save-shifts';

/** The shifts that the planner can edit: at their sites, both as published and as planned. */
export async function readOwnPlan(
  { db, actor }: Context,
  ...conditions: Expression<SqlBool>[]
): Promise<PlanShift[]> {
  const shifts = await readPlan(db, siteScope(actor, 'siteId'), ...conditions);
  return shifts.filter(({ siteId }) => hasSite(actor, siteId));
}

/** Saves a bulk action, and says what it skipped and how to take it back. */
export async function saveMany(
  ctx: Context,
  edits: ShiftEdit[],
  options: SaveOptions,
): Promise<Outcome> {
  const { saved, refused, references } = await saveShifts(ctx, edits, options);
  const skipped = refused.flatMap(({ values, ...fault }) => {
    if (!options.skipRefused || !values || fault.problem === 'not_found') throw toError(fault);
    const { userId, siteId, start, end } = values;
    const userName = references.people.get(userId ?? '')?.name ?? null;
    return { problem: fault.problem, userName, start, end, timeZone: references.zoneOf(siteId) };
  });
  return { count: saved.length, skipped, undo: options.preview ? [] : saved.map(inverseOf) };
}

/** A shift named with an older version is skipped: its planner has not seen what it would publish. */
export async function publishChanges(
  ctx: Context,
  seen?: { id: string; version: number }[],
): Promise<Outcome> {
  await lockPlan(ctx.db);
  const named = seen && byId(seen);
  const shifts = await readOwnPlan(
    ctx,
    isUnpublishedRow,
    ...(named ? [isAnyOf('id', [...named.keys()])] : []),
  );
  const edits = shifts.map((shift) => ({
    ...editOf(shift, asPlanned(shift)),
    ...named?.get(shift.id),
  }));
  return saveMany(ctx, edits, { publish: true, skipRefused: true });
}
