import { ApiError } from '@timesheet/core/api/error';
import {
  MAX_SHIFTS_AT_ONCE,
  type PlanShift,
  type ShiftEdit,
  type ShiftValues,
} from '@timesheet/core/api/plan';
import { byId, unique } from '@timesheet/core/lists';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { applyEdit, asPublished, type Transition } from '@timesheet/core/shifts/edits';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { findOverlaps } from '@timesheet/core/shifts/overlaps';
import { widen } from '@timesheet/core/time/dates';
import { isAnyOf } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { checkEdit, type Fault } from './check-edit';
import { placedOn, readPlan, writePlan } from './plan-rows';
import { readReferences, type References } from './references';
import { spreadChanges } from './spread-changes';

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
}

/** One writer of a company's plan at a time. Take it before reading what an edit depends on. */
export function lockPlan(db: Db): Promise<void> {
  return takeTurn(db, 'planning');
}

/** A night shift, or a site in a distant zone, can meet a shift of another work date. */
const OVERLAP_REACH_DAYS = 2;

async function readNeighbours(db: Db, shifts: PlanShift[]): Promise<PlanShift[]> {
  const userIds = unique(shifts.flatMap(({ userId }) => userId ?? []));
  if (userIds.length === 0) return [];
  return readPlan(db, placedOn(widen(rangeOf(shifts), OVERLAP_REACH_DAYS), userIds));
}

/** The one way to write shifts: the form, the board, bulk actions, claims and imports all end here. */
export async function saveShifts(
  ctx: Context,
  edits: ShiftEdit[],
  options: SaveOptions,
): Promise<SaveResult> {
  const { db, actor } = ctx;
  const ids = edits.map(({ id }) => id);
  if (ids.length > MAX_SHIFTS_AT_ONCE) throw new ApiError('too_many_shifts');
  if (unique(ids).length < ids.length) throw new ApiError('invalid', { field: 'edits' });
  if (!options.preview) await lockPlan(db);

  const stored = byId(await readPlan(db, isAnyOf('id', ids)));
  const references = await readReferences(ctx, [
    ...edits.flatMap(({ values }) => values ?? []),
    ...[...stored.values()].map((shift) => shift.was ?? shift),
  ]);

  const faults = new Map<string, Fault>();
  const sound = edits.flatMap((edit): Transition | [] => {
    const before = stored.get(edit.id) ?? null;
    let fault = checkEdit(actor, edit, before, references);
    if (!fault) {
      const zone = references.zoneOf(edit.values?.siteId ?? '');
      const after = applyEdit(before, edit, { publish: options.publish, zone });
      const problem = after && options.veto?.(after);
      if (!problem) return { id: edit.id, before, after };
      fault = { problem };
    }
    faults.set(edit.id, fault);
    return [];
  });

  const neighbours = await readNeighbours(
    db,
    sound.flatMap(({ after }) => after ?? []),
  );
  const untouched = neighbours.filter(({ id }) => !stored.has(id) || faults.has(id));
  for (const [id, problem] of findOverlaps(sound, untouched)) faults.set(id, { problem });

  const saved = sound.filter(({ id }) => !faults.has(id));
  if (saved.length > 0 && !options.preview && (options.skipRefused || faults.size === 0)) {
    await writePlan(db, saved);
    await spreadChanges(ctx, saved, references);
  }
  const refused = edits.flatMap(({ id, values }, index) => {
    const fault = faults.get(id);
    return fault ? { ...fault, index, values: values ?? asPublished(stored.get(id) ?? null) } : [];
  });
  return { saved, refused, references };
}
