import { ApiError } from '@timesheet/core/api/error';
import type { Outcome, SeriesEdit } from '@timesheet/core/api/plan';
import { editOf, isInPlan, sameValues } from '@timesheet/core/shifts/edits';
import { followChange } from '@timesheet/core/shifts/placing';
import { equalsIfGiven } from '../../db/expressions';
import { mapInBatches } from '../../event-loop';
import type { Context } from '../../http/context';
import { checkEdit, toError } from './check-edit';
import { readOwnPlan } from './read-plan';
import { readReferences } from './references';
import { saveMany } from './save-many';
import { takeShift } from './save-one';

export async function editFollowing(
  ctx: Context,
  id: string,
  { version, values, everyone, preview }: SeriesEdit,
): Promise<Outcome> {
  const first = await takeShift(ctx, id);
  const series = first.seriesId
    ? await readOwnPlan(ctx, equalsIfGiven('seriesId', first.seriesId))
    : [first];
  const following = series.filter(
    (shift) =>
      isInPlan(shift) &&
      shift.workDate >= first.workDate &&
      (everyone || shift.userId === first.userId),
  );
  const references = await readReferences(ctx, values ? [...following, values] : following);
  const fault = checkEdit(ctx.actor, { id, version, values }, first, references);
  if (fault) throw toError(fault);
  if (!isInPlan(first)) throw new ApiError('wrong_status');

  const edits = await mapInBatches(following, (shift) => {
    if (!values) return editOf(shift, null);
    // A new person takes over from this shift's person, not from the whole team.
    const userId = shift.userId === first.userId ? values.userId : first.userId;
    const changed = followChange(shift, first, { ...values, userId }, references.zoneOf);
    return sameValues(shift, changed) ? null : editOf(shift, changed);
  });
  const changes = edits.filter((edit) => edit !== null);
  return saveMany(ctx, changes, { publish: false, skipRefused: true, preview });
}
