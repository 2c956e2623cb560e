import type { DatedValues, PlanShift, ShiftEdit, ShiftValues } from '../api/plan';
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
  return {
    ...valuesOf(values),
    workDate: dateIn(values.start, zone),
    plannedMin: plannedMinutes(values),
  };
}

export function datedValuesOf(shift: DatedValues): DatedValues {
  return { ...valuesOf(shift), workDate: shift.workDate, plannedMin: shift.plannedMin };
}

export function isInPlan({ state }: PlanShift): boolean {
  return state !== 'removed' && state !== 'cancelled';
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
    was: null,
  };
  if (!edit.values) {
    return (
      published && {
        ...datedValuesOf(published),
        ...identity,
        state: publish ? 'cancelled' : 'removed',
      }
    );
  }
  const shift = { ...dated(edit.values, zone), ...identity };
  if (publish || (published && sameValues(published, shift)))
    return { ...shift, state: 'published' };
  return published
    ? { ...shift, state: 'changed', was: datedValuesOf(published) }
    : { ...shift, state: 'draft' };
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
 * An undo gives old values a new version. An earlier undo that expects those values follows it, and
 * one that expects anything else stays stale, so that it cannot erase another planner's change.
 */
export function afterUndo(earlier: ShiftEdit[], undone: ShiftEdit[]): ShiftEdit[] {
  const undoneById = new Map(undone.map((edit) => [edit.id, edit]));
  return earlier.map((edit) => {
    const { restores, version = restores } = undoneById.get(edit.id) ?? {};
    return version && restores && restores === edit.version
      ? { ...edit, version: version + 1 }
      : edit;
  });
}
