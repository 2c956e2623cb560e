import type { KeyboardEvent } from 'react';
import type { KeyActions } from '../../../ui/keys';
import type { BoardActions } from '../use-board-actions';
import { tileAt, type GridLayout } from './layout';
import type { GridEditing } from './use-grid-editing';

const PAGE_LINES = 12;

const STEPS: Partial<Record<string, [lines: number, columns: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_LINES, 0],
  PageDown: [PAGE_LINES, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

/** What a key does on the grid, if anything. Those who only read can only move the cursor. */
export function keyCommand(
  event: KeyboardEvent,
  layout: GridLayout,
  editing: GridEditing,
  actions: BoardActions | undefined,
): (() => void) | undefined {
  const { cursor, targets } = editing;
  const step = STEPS[event.key];
  if (step) {
    const spot = { line: cursor.line + step[0], column: cursor.column + step[1] };
    if (actions && event.altKey) return () => editing.nudge(...step);
    return () => (actions && event.shiftKey ? editing.extendTo(spot) : editing.goTo(spot));
  }
  if (!actions) return undefined;

  const tile = tileAt(layout, cursor);
  const commands: KeyActions =
    event.ctrlKey || event.metaKey
      ? {
          a: editing.selectAll,
          c: () => editing.copy('copy'),
          x: () => editing.copy('move'),
          v: editing.paste,
          z: event.shiftKey ? undefined : actions.undo,
        }
      : {
          enter: () => editing.open(cursor),
          n: () => editing.add(cursor),
          w: tile && (() => actions.open({ kind: 'candidates', tile })),
          ' ': () => editing.toggle(cursor),
          delete: () => actions.remove(targets),
          backspace: () => actions.remove(targets),
          escape: editing.clear,
        };
  return commands[event.key.toLowerCase()];
}
