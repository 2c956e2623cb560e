import type { Outcome, ShiftEdit } from '@timesheet/core/api/plan';
import { byId } from '@timesheet/core/lists';
import { asPlanned, inverseOf } from '@timesheet/core/shifts/edits';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { toError } from './check-edit';
import { isUnpublishedRow, readOwnPlan } from './read-plan';
import { lockPlan, saveShifts, type SaveOptions } from './save-shifts';

/** Saves a bulk action, and says what it skipped and how to take it back. */
export async function saveMany(
  ctx: Context,
  edits: ShiftEdit[],
  options: SaveOptions,
): Promise<Outcome> {
  const { saved, refused, references, unsentMailCount } = await saveShifts(ctx, edits, options);
  const skipped = refused.flatMap(({ values, ...fault }) => {
    if (!options.skipRefused || !values || fault.problem === 'not_found') throw toError(fault);
    const { userId, siteId, start, end } = values;
    const userName = references.people.get(userId ?? '')?.name ?? null;
    return { problem: fault.problem, userName, start, end, timeZone: references.zoneOf(siteId) };
  });
  const undo = options.preview ? [] : saved.map(inverseOf);
  return { count: saved.length, skipped, unsentMailCount, undo };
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
    id: shift.id,
    version: named?.get(shift.id)?.version ?? shift.version,
    values: asPlanned(shift),
  }));
  return saveMany(ctx, edits, { publish: true, skipRefused: true });
}
