import type { DatedValues, PlanShift, ShiftEdit, ShiftValues } from '../api/plan';
import { byId } from '../lists';
import { covers, type DateRange } from '../time/dates';
import { dateIn } from '../time/zones';
import { plannedMinutes } from './rules';

/** One shift before and after an edit. Null is a shift that does not exist. */
export interface Transition {
  id: string;
  before: PlanShift | null;
  after: PlanShift | null;
}

const FIELDS = ['userId', 'siteId', 'missionId', 'start', 'end', 'breakMin', 'note'] as const;

export function valuesOf({
  userId,
  siteId,
  missionId,
  start,
  end,
  breakMin,
  note,
}: ShiftValues): ShiftValues {
  return { userId, siteId, missionId, start, end, breakMin, note };
}

export function sameValues(a: ShiftValues, b: ShiftValues): boolean {
  return FIELDS.every((field) => a[field] === b[field]);
}

export function dated(values: ShiftValues, zone: string): DatedValues {
  const { userId, siteId, missionId, start, end, breakMin, note } = values;
  const workDate = dateIn(start, zone);
  const plannedMin = plannedMinutes(values);
  return { userId, siteId, missionId, start, end, breakMin, note, workDate, plannedMin };
}

export function datedValuesOf(shift: DatedValues): DatedValues {
  return { workDate: shift.workDate, plannedMin: shift.plannedMin, ...valuesOf(shift) };
}

/** Lists each field because object spread is several times slower, and a week can hold 50,000 shifts. */
export function createPlanShift(
  identity: Pick<PlanShift, 'id' | 'version' | 'seriesId'>,
  state: PlanShift['state'],
  values: DatedValues,
  was: DatedValues | null = null,
): PlanShift {
  return {
    id: identity.id,
    version: identity.version,
    seriesId: identity.seriesId,
    state,
    userId: values.userId,
    siteId: values.siteId,
    missionId: values.missionId,
    start: values.start,
    end: values.end,
    breakMin: values.breakMin,
    note: values.note,
    workDate: values.workDate,
    plannedMin: values.plannedMin,
    was: was && datedValuesOf(was),
  };
}

export function isInPlan({ state }: PlanShift): boolean {
  return state !== 'removed' && state !== 'cancelled';
}

export function isPlannedWithin(range: DateRange, shift: PlanShift): boolean {
  return isInPlan(shift) && covers(range, shift.workDate);
}

export function isUnpublished({ state }: PlanShift): boolean {
  return state !== 'published' && state !== 'cancelled';
}

/** What the shift will be once everything is published. */
export function asPlanned(shift: PlanShift | null): DatedValues | null {
  return shift && isInPlan(shift) ? shift : null;
}

/** What staff see of the shift now. */
export function asPublished(shift: PlanShift | null): DatedValues | null {
  if (!shift || shift.state === 'draft' || shift.state === 'cancelled') return null;
  return shift.was ?? shift;
}

export function editOf({ id, version }: PlanShift, values: ShiftValues | null): ShiftEdit {
  return { id, version, values: values && valuesOf(values) };
}

/** The server saves this, and the board shows it before the server has answered. */
export function applyEdit(
  before: PlanShift | null,
  edit: ShiftEdit,
  { publish, zone }: { publish: boolean; zone: string },
): PlanShift | null {
  const published = asPublished(before);
  const identity = {
    id: edit.id,
    // A draft that an undo brings back must not reuse a version that another planner may hold.
    version: (before?.version ?? edit.restores ?? 0) + 1,
    seriesId: before?.seriesId ?? edit.seriesId ?? null,
  };
  if (!edit.values)
    return published && createPlanShift(identity, publish ? 'cancelled' : 'removed', published);

  const values = dated(edit.values, zone);
  if (publish || (published && sameValues(published, values)))
    return createPlanShift(identity, 'published', values);
  return createPlanShift(identity, published ? 'changed' : 'draft', values, published);
}

/** The edit that puts the plan back as it was. */
export function inverseOf({ id, before, after }: Transition): ShiftEdit {
  const planned = asPlanned(before);
  return {
    id,
    version: after?.version,
    values: planned && valuesOf(planned),
    seriesId: before?.seriesId,
    restores: before?.version,
  };
}

/**
 * The stack of undos once its last one has been applied. That gave old values a new version: a
 * shift's next undo follows it if it expects those values, and otherwise stays stale, so that it
 * cannot erase another planner's change.
 */
export function afterUndo(stack: ShiftEdit[][]): ShiftEdit[][] {
  const [last = [], ...earlier] = [...stack].reverse();
  const undone = byId(last);
  const follow = (edit: ShiftEdit): ShiftEdit => {
    const { restores, version = restores } = undone.get(edit.id) ?? {};
    undone.delete(edit.id);
    return version && restores && restores === edit.version
      ? { ...edit, version: version + 1 }
      : edit;
  };
  return earlier.map((edits) => edits.map(follow)).reverse();
}
