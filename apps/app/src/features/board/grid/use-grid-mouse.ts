import { useRef, type DOMAttributes, type DragEvent, type MouseEvent } from 'react';
import type { BoardBodyProps } from '../props';
import { pickUp, putDown, type Armful } from './carry';
import { tileAt, type GridLayout, type Spot } from './layout';
import { SNAP_MIN, type HourSpan } from './timeline';
import type { GridEditing } from './use-grid-editing';

function cellOf({ target }: MouseEvent): (Spot & { element: HTMLElement }) | null {
  const element = target instanceof Element ? target.closest<HTMLElement>('[data-column]') : null;
  return (
    element && {
      element,
      line: Number(element.dataset.line),
      column: Number(element.dataset.column),
    }
  );
}

const effectOf = (event: DragEvent): 'copy' | 'move' =>
  event.ctrlKey || event.altKey || event.metaKey ? 'copy' : 'move';

/** One set of handlers for the whole grid. The drop target is marked in the DOM, so dragging renders nothing. */
export function useGridMouse(
  { model, actions }: BoardBodyProps,
  layout: GridLayout,
  editing: GridEditing,
  timeline: HourSpan | null,
): DOMAttributes<HTMLElement> {
  const dragged = useRef<{ armful: Armful; fromX: number } | null>(null);
  const marked = useRef<HTMLElement | undefined>(undefined);

  function mark(element?: HTMLElement): void {
    if (element === marked.current) return;
    marked.current?.removeAttribute('data-drop');
    element?.setAttribute('data-drop', '');
    marked.current = element;
  }

  return {
    onClick(event) {
      const cell = cellOf(event);
      if (!cell) return;
      event.currentTarget.focus({ preventScroll: true });
      if (actions && event.shiftKey) return editing.extendTo(cell);
      const isSelecting = editing.selection.size > 0;
      if (actions && (event.ctrlKey || event.metaKey || (isSelecting && tileAt(layout, cell))))
        return editing.toggle(cell);
      editing.goTo(cell);
      if (isSelecting) editing.clear();
      else if (editing.copiedCount === 0) editing.open(cell);
    },
    onDragStart(event) {
      const cell = cellOf(event);
      const id = cell && tileAt(layout, cell)?.shift.id;
      if (!id) return;
      // The cursor's line stays in the DOM however far the drag scrolls.
      editing.goTo(cell);
      const ids = editing.selection.has(id) ? [...editing.selection] : [id];
      dragged.current = { armful: pickUp(layout, ids, id), fromX: event.clientX };
      event.dataTransfer.effectAllowed = 'copyMove';
      event.dataTransfer.setData('application/x-shift', id);
    },
    onDragOver(event) {
      const cell = dragged.current && cellOf(event);
      mark(cell?.element);
      if (!cell) return;
      event.preventDefault();
      event.dataTransfer.dropEffect = effectOf(event);
    },
    onDragEnd() {
      dragged.current = null;
      mark();
    },
    onDrop(event) {
      const [drag, cell] = [dragged.current, cellOf(event)];
      const [line, date] = cell ? [layout.lines[cell.line], layout.dates[cell.column]] : [];
      dragged.current = null;
      mark();
      if (!drag || !cell || !line || !date) return;
      event.preventDefault();
      event.currentTarget.focus({ preventScroll: true });

      const share = (event.clientX - drag.fromX) / cell.element.clientWidth;
      const minutes = timeline
        ? Math.trunc((share * (timeline.last - timeline.first) * 60) / SNAP_MIN) * SNAP_MIN
        : 0;
      const placements = putDown(drag.armful, { rowIndex: line.rowIndex, date, minutes }, model);
      actions?.place(placements, effectOf(event));
    },
  };
}
