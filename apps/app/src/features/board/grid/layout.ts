import type { BoardAbsence, BoardSite, BusyTime } from '@timesheet/core/api/board';
import { isInPlan } from '@timesheet/core/shifts/edits';
import { covers, datesIn, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import type { BoardRow } from '../rows';
import type { Tile } from '../tiles';
import type { BoardModel } from '../use-board-model';
import type { BoardView } from '../use-board-view';

/** What a cell holds. An absence fills the cells of all its dates, and is drawn by the first. */
export type Slot =
  | { kind: 'shift'; tile: Tile }
  | { kind: 'busy'; time: BusyTime; site?: BoardSite }
  | { kind: 'absence'; absence: BoardAbsence; dates: DateRange; isFirst: boolean };

/** A row takes as many lines as its fullest day needs, so every cell holds one thing at most. */
export interface GridLine {
  row: BoardRow;
  rowIndex: number;
  lane: number;
  isLast: boolean;
  slots: (Slot | undefined)[];
}

export interface Spot {
  line: number;
  column: number;
}

export interface GridLayout {
  dates: LocalDate[];
  lines: GridLine[];
  /** By shift id. */
  spots: Map<string, Spot & { rowIndex: number; tile: Tile }>;
}

function slotsOf(row: BoardRow, { shown, siteId }: BoardView, dates: LocalDate[]): Slot[][] {
  const byDate = new Map(dates.map((date): [LocalDate, Slot[]] => [date, []]));
  for (const absence of row.absences) {
    const span = {
      from: absence.from > shown.from ? absence.from : shown.from,
      to: absence.to < shown.to ? absence.to : shown.to,
    };
    for (const [date, slots] of byDate) {
      if (covers(span, date))
        slots.push({ kind: 'absence', absence, dates: span, isFirst: date === span.from });
    }
  }
  for (const tile of row.tiles) byDate.get(tile.shift.workDate)?.push({ kind: 'shift', tile });
  for (const { shift, site } of siteId && row.person ? row.counted : []) {
    if (site.id !== siteId && isInPlan(shift))
      byDate.get(shift.workDate)?.push({ kind: 'busy', time: shift, site });
  }
  for (const time of row.elsewhere) byDate.get(time.workDate)?.push({ kind: 'busy', time });
  return [...byDate.values()];
}

export function layOutGrid({ rows, view }: BoardModel): GridLayout {
  const layout: GridLayout = { dates: datesIn(view.shown), lines: [], spots: new Map() };
  rows.forEach((row, rowIndex) => {
    const days = slotsOf(row, view, layout.dates);
    const lanes = Math.max(1, ...days.map((slots) => slots.length));
    for (let lane = 0; lane < lanes; lane += 1) {
      const slots = days.map((day) => day[lane]);
      const line =
        layout.lines.push({ row, rowIndex, lane, isLast: lane === lanes - 1, slots }) - 1;
      slots.forEach((slot, column) => {
        if (slot?.kind === 'shift')
          layout.spots.set(slot.tile.shift.id, { line, column, rowIndex, tile: slot.tile });
      });
    }
  });
  return layout;
}

export function tileAt({ lines }: GridLayout, { line, column }: Spot): Tile | undefined {
  const slot = lines[line]?.slots[column];
  return slot?.kind === 'shift' ? slot.tile : undefined;
}

/** The ids of the shifts in the rectangle that two spots span. */
export function idsBetween({ spots }: GridLayout, a: Spot, b: Spot): string[] {
  const isWithin = (spot: Spot, axis: keyof Spot): boolean =>
    (spot[axis] - a[axis]) * (spot[axis] - b[axis]) <= 0;
  return [...spots].flatMap(([id, spot]) =>
    isWithin(spot, 'line') && isWithin(spot, 'column') ? id : [],
  );
}
