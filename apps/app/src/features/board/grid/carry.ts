import type { PlanShift } from '@timesheet/core/api/plan';
import { moveShift, slideShift } from '@timesheet/core/shifts/placing';
import { daysBetween, type LocalDate } from '@timesheet/core/time/dates';
import type { Placement } from '../use-board-actions';
import type { BoardModel } from '../use-board-model';
import type { GridLayout } from './layout';

/** Shifts in hand, by a drag or on the clipboard, each placed relative to the cell they are held by. */
export type Armful = { shift: PlanShift; rows: number; days: number }[];

/** Held by the given shift, or else by their top left corner. */
export function pickUp({ spots }: GridLayout, ids: string[], heldBy?: string): Armful {
  const held = ids.flatMap((id) => spots.get(id) ?? []);
  const grip = spots.get(heldBy ?? '') ?? {
    rowIndex: held.reduce((top, { rowIndex }) => Math.min(top, rowIndex), Infinity),
    column: held.reduce((left, { column }) => Math.min(left, column), Infinity),
  };
  return held.map(({ tile, rowIndex, column }) => ({
    shift: tile.shift,
    rows: rowIndex - grip.rowIndex,
    days: column - grip.column,
  }));
}

/** Nothing is put down if any of it would fall off the board. */
export function putDown(
  armful: Armful,
  { rowIndex, date, minutes = 0 }: { rowIndex: number; date: LocalDate; minutes?: number },
  model: BoardModel,
): Placement[] {
  const placements = armful.flatMap(({ shift, rows, days }) => {
    const row = model.rows[rowIndex + rows];
    const move = { ...row?.place, days: daysBetween(shift.workDate, date) + days };
    return row ? { shift, values: slideShift(moveShift(shift, move, model.zoneOf), minutes) } : [];
  });
  return placements.length === armful.length ? placements : [];
}
