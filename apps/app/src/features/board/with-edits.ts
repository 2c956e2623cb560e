import type { Board } from '@timesheet/core/api/board';
import type { PlanShift, ShiftEdit } from '@timesheet/core/api/plan';
import { byId } from '@timesheet/core/lists';
import { applyEdit, isUnpublished } from '@timesheet/core/shifts/edits';

/** The board as it will be once the edits are saved. Those that it already holds are passed over. */
export function withEdits(board: Board, edits: ShiftEdit[]): Board {
  if (edits.length === 0) return board;
  const [shifts, sites] = [byId(board.shifts), byId(board.sites)];
  const [concerns, premiums] = [{ ...board.concerns }, { ...board.premiums }];
  for (const edit of edits) {
    const before = shifts.get(edit.id) ?? null;
    if (before?.version !== edit.version) continue;
    const zone = sites.get(edit.values?.siteId ?? '')?.timeZone ?? 'UTC';
    const after = applyEdit(before, edit, { publish: false, zone });
    if (after) shifts.set(edit.id, after);
    else shifts.delete(edit.id);
    // These were worked out for the shift's old place.
    delete concerns[edit.id];
    delete premiums[edit.id];
  }
  const inOrder = (a: PlanShift, b: PlanShift): number =>
    a.start + a.id < b.start + b.id ? -1 : 1;
  const edited = [...shifts.values()].sort(inOrder);
  const added = edited.filter(isUnpublished).length - board.shifts.filter(isUnpublished).length;
  return {
    ...board,
    concerns,
    premiums,
    shifts: edited,
    unpublishedCount: board.unpublishedCount + added,
  };
}
