import { ApiError } from '@timesheet/core/api/error';
import {
  MAX_SHIFTS_AT_ONCE,
  type PlanShift,
  type ShiftEdit,
  type ShiftValues,
} from '@timesheet/core/api/plan';
import { unique } from '@timesheet/core/lists';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { applyEdit, asPublished, type Transition } from '@timesheet/core/shifts/edits';
import { getEffects, rangeOf } from '@timesheet/core/shifts/effects';
import { findOverlaps } from '@timesheet/core/shifts/overlaps';
import { widen } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import { mapInBatches } from '../../event-loop';
import type { Context } from '../../http/context';
import { checkEdit, type Fault } from './check-edit';
import { notifyStaff } from './notify-staff';
import { propagateChanges } from './propagate-changes';
import { placedOn, readPlan, readPlanByIds } from './read-plan';
import { readReferences, type References } from './references';
import { writePlan } from './write-plan';

export interface SaveOptions {
  publish: boolean;
  /** Checks everything and writes nothing. */
  preview?: boolean;
  /** Saves the other edits when some are refused. */
  skipRefused?: boolean;
  /** The caller's own reason to refuse a shift that keeps the rules. */
  veto?: (shift: PlanShift) => Problem | null;
}

export interface SaveResult {
  /** The edits that keep the rules. They are written only if the options allow. */
  saved: Transition[];
  refused: (Fault & { index: number; values: ShiftValues | null })[];
  references: References;
  unsentMailCount: number;
}

/** One writer of a company's plan at a time. Take it before reading what an edit depends on. */
export function lockPlan(db: Db): Promise<void> {
  return takeTurn(db, 'planning');
}

/** A night shift, or a site in a distant zone, can meet a shift of another work date. */
const OVERLAP_REACH_DAYS = 2;

/** The stored shifts that `transitions` leave unchanged and could overlap. */
async function readNeighbours(db: Db, transitions: Transition[]): Promise<PlanShift[]> {
  const shifts = transitions.map(({ after }) => after).filter((shift) => shift !== null);
  const userIds = unique(shifts.map(({ userId }) => userId)).filter((id) => id !== null);
  if (userIds.length === 0) return [];
  const changedIds = transitions.filter(({ before }) => before).map(({ id }) => id);
  return readPlan(
    db,
    placedOn(widen(rangeOf(shifts), OVERLAP_REACH_DAYS), userIds),
    sql`NOT ${isAnyOf('id', changedIds)}`,
  );
}

/** The one way to write shifts: the form, the board, bulk actions, claims and imports all end here. */
export async function saveShifts(
  ctx: Context,
  edits: ShiftEdit[],
  { publish, preview, skipRefused, veto }: SaveOptions,
): Promise<SaveResult> {
  const { db, actor } = ctx;
  const ids = edits.map(({ id }) => id);
  if (ids.length > MAX_SHIFTS_AT_ONCE) throw new ApiError('too_many_shifts');
  if (new Set(ids).size < ids.length) throw new ApiError('invalid', { field: 'edits' });
  if (!preview) await lockPlan(db);

  const stored = await readPlanByIds(db, ids);
  const references = await readReferences(ctx, [
    ...edits.map(({ values }) => values).filter((values) => values !== null),
    ...Array.from(stored.values(), (shift) => shift.was ?? shift),
  ]);

  const faults = new Map<string, Fault>();
  const refuseEdit = (id: string, fault: Fault): undefined => void faults.set(id, fault);
  const checked = await mapInBatches(edits, (edit): Transition | undefined => {
    const before = stored.get(edit.id) ?? null;
    const fault = checkEdit(actor, edit, before, references);
    if (fault) return refuseEdit(edit.id, fault);
    const zone = references.zoneOf(edit.values?.siteId ?? '');
    const after = applyEdit(before, edit, { publish, zone });
    const problem = after && veto?.(after);
    return problem ? refuseEdit(edit.id, { problem }) : { id: edit.id, before, after };
  });
  const valid = checked.filter((transition) => transition !== undefined);
  const neighbours = await readNeighbours(db, valid);
  for (const [id, problem] of findOverlaps(valid, neighbours)) refuseEdit(id, { problem });

  const saved = valid.filter(({ id }) => !faults.has(id));
  let unsentMailCount = 0;
  if (saved.length > 0 && !preview && (skipRefused || faults.size === 0)) {
    await writePlan(db, saved);
    const effects = saved.flatMap(getEffects);
    await propagateChanges(ctx, saved, effects);
    unsentMailCount = await notifyStaff(ctx, effects, references);
  }
  const refused = edits.flatMap(({ id, values }, index) => {
    const fault = faults.get(id);
    return fault ? { index, values: values ?? asPublished(stored.get(id) ?? null), ...fault } : [];
  });
  return { saved, refused, references, unsentMailCount };
}
