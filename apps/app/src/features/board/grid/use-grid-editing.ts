import type { PlanShift } from '@timesheet/core/api/plan';
import { useState } from 'react';
import { useSession } from '../../../session/session';
import { createSignal, useSignal } from '../../../ui/signal';
import type { BoardBodyProps } from '../props';
import { pickUp, putDown, type Armful } from './carry';
import { idsBetween, tileAt, type GridLayout, type Spot } from './layout';
import { SNAP_MIN } from './timeline';

/** Outside the grid, so that shifts can be pasted into another week. */
const clipboard = createSignal<{ armful: Armful; as: 'move' | 'copy'; userId: string } | null>(
  null,
);

export interface GridEditing {
  cursor: Spot;
  selection: ReadonlySet<string>;
  /** The selected shifts, or else the one under the cursor. */
  targets: PlanShift[];
  copiedCount: number;
  goTo: (spot: Spot) => void;
  /** Selects every shift between the spot and where the cursor last rested. */
  extendTo: (spot: Spot) => void;
  toggle: (spot: Spot) => void;
  selectAll: () => void;
  clear: () => void;
  add: (spot: Spot) => void;
  /** Edits the spot's shift, or adds one there. */
  open: (spot: Spot) => void;
  copy: (as: 'move' | 'copy') => void;
  paste: () => void;
  /** A step sideways is a day, or on the timeline a quarter of an hour. */
  nudge: (rows: number, steps: number) => void;
}

/** The cursor, the selection and the clipboard, which the mouse and the keyboard share. */
export function useGridEditing(
  { model, actions }: BoardBodyProps,
  layout: GridLayout,
): GridEditing {
  const userId = useSession().user.id;
  // After a move by keyboard, the cursor follows the shift rather than staying on its old cell.
  const [resting, setResting] = useState<Spot & { shiftId?: string }>({ line: 0, column: 0 });
  const [anchor, setAnchor] = useState<Spot>(resting);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const onClipboard = useSignal(clipboard);
  const copied = actions && onClipboard?.userId === userId ? onClipboard : null;

  const clamp = ({ line, column }: Spot): Spot => ({
    line: Math.max(0, Math.min(line, layout.lines.length - 1)),
    column: Math.max(0, Math.min(column, layout.dates.length - 1)),
  });
  const cursor = clamp(layout.spots.get(resting.shiftId ?? '') ?? resting);
  const selected = chosenIds.flatMap((id) => layout.spots.get(id)?.tile.shift ?? []);
  const targets = selected.length > 0 ? selected : [tileAt(layout, cursor)?.shift ?? []].flat();
  const targetIds = targets.map(({ id }) => id);

  function goTo(spot: Spot): void {
    setResting(clamp(spot));
    setAnchor(clamp(spot));
  }

  function add({ line, column }: Spot): void {
    const [row, date] = [layout.lines[line]?.row, layout.dates[column]];
    if (row && date) actions?.open({ kind: 'add', place: { ...row.place, date } });
  }

  return {
    cursor,
    targets,
    selection: new Set(selected.map(({ id }) => id)),
    copiedCount: copied?.armful.length ?? 0,
    goTo,
    add,
    extendTo(spot) {
      setResting(clamp(spot));
      setChosenIds(idsBetween(layout, anchor, clamp(spot)));
    },
    toggle(spot) {
      goTo(spot);
      const id = tileAt(layout, spot)?.shift.id;
      if (id)
        setChosenIds(
          chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
        );
    },
    selectAll: () => setChosenIds([...layout.spots.keys()]),
    clear() {
      setChosenIds([]);
      clipboard.set(null);
    },
    open(spot) {
      const tile = tileAt(layout, spot);
      if (tile) actions?.open({ kind: 'edit', tile });
      else add(spot);
    },
    copy(as) {
      if (targets.length > 0) clipboard.set({ armful: pickUp(layout, targetIds), as, userId });
      setChosenIds([]);
    },
    paste() {
      const [line, date] = [layout.lines[cursor.line], layout.dates[cursor.column]];
      if (!copied || !line || !date) return;
      const placements = putDown(copied.armful, { rowIndex: line.rowIndex, date }, model);
      actions?.place(placements, copied.as);
      if (copied.as === 'move' && placements.length > 0) clipboard.set(null);
    },
    nudge(rows, steps) {
      const [days, minutes] = model.view.unit === 'day' ? [0, steps * SNAP_MIN] : [steps, 0];
      const [shiftId = ''] = targetIds;
      const from = layout.spots.get(shiftId);
      const date = from && layout.dates[from.column + days];
      if (!date) return;
      const armful = pickUp(layout, targetIds, shiftId);
      actions?.place(
        putDown(armful, { rowIndex: from.rowIndex + rows, date, minutes }, model),
        'move',
      );
      setResting({ ...cursor, shiftId });
    },
  };
}
