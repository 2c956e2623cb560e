import { randomUUID } from 'node:crypto';
import { ApiError, notFound } from '@timesheet/core/api/error';
import type { PlanShift, ShiftEdit } from '@timesheet/core/api/plan';
import type { ParsedInput } from '@timesheet/core/api/route';
import type { Shift, shiftRoutes } from '@timesheet/core/api/shifts';
import { editOf, valuesOf } from '@timesheet/core/shifts/edits';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { hasSite } from '../sites/scope';
import { toError } from './check-edit';
import { readPlan } from './read-plan';
import { readSavedShift } from './read-shifts';
import { lockPlan, saveShifts } from './save-shifts';

/** A shift at one of the actor's sites, which nobody else can change until the transaction ends. */
export async function takeShift({ db, actor }: Context, id: string): Promise<PlanShift> {
  await lockPlan(db);
  const [shift] = await readPlan(db, isAnyOf('id', [id]));
  return shift && hasSite(actor, (shift.was ?? shift).siteId) ? shift : notFound();
}

export async function saveOne(ctx: Context, edit: ShiftEdit, publish: boolean): Promise<void> {
  const { refused } = await saveShifts(ctx, [edit], { publish });
  if (refused[0]) throw toError(refused[0]);
}

export async function createShift(
  ctx: Context,
  { status, ...values }: ParsedInput<typeof shiftRoutes.create>['body'],
): Promise<Shift> {
  const id = randomUUID();
  await saveOne(ctx, { id, values }, status === 'published');
  return readSavedShift(ctx.db, id);
}

export async function updateShift(
  ctx: Context,
  id: string,
  { version, status, ...changes }: ParsedInput<typeof shiftRoutes.update>['body'],
): Promise<Shift> {
  const shift = await takeShift(ctx, id);
  if (shift.state === 'cancelled' && shift.version === version) throw new ApiError('wrong_status');
  const publish = (status ?? shift.state) === 'published';
  await saveOne(ctx, { id, version, values: { ...valuesOf(shift), ...changes } }, publish);
  return readSavedShift(ctx.db, id);
}

export async function removeShift(ctx: Context, id: string): Promise<void> {
  const shift = await takeShift(ctx, id);
  if (shift.state !== 'cancelled') await saveOne(ctx, editOf(shift, null), true);
}
