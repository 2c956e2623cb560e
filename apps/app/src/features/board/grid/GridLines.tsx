import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { unique } from '@timesheet/core/lists';
import { weekdayOf } from '@timesheet/core/time/dates';
import { memo, useState, type ReactNode } from 'react';
import type { BoardBodyProps } from '../props';
import { OPEN_ROW } from '../rows';
import type { GridLayout } from './layout';
import { RowHead } from './RowHead';
import { ShiftChip, type ShiftChipProps } from './ShiftChip';
import { AbsenceBar, BusyChip, LimitNote } from './slots';
import type { GridEditing } from './use-grid-editing';

interface GridLinesProps extends BoardBodyProps, Pick<ShiftChipProps, 'onExplain' | 'timeline'> {
  layout: GridLayout;
  editing: GridEditing;
  cursorId: string;
  lineHeight: number;
}

const Line = memo(function Line({
  index,
  ...props
}: GridLinesProps & { index: number }): ReactNode {
  const { layout, editing, model, actions, timeline, cursorId, lineHeight, onExplain } = props;
  const line = layout.lines[index];
  if (!line) return null;
  return (
    <div
      role="row"
      aria-rowindex={index + 2}
      className="board-line"
      data-last={line.isLast || undefined}
      data-shaded={line.row.key === OPEN_ROW || undefined}
      style={{ top: index * lineHeight }}
    >
      <RowHead line={line} model={model} actions={actions} />
      {layout.dates.map((date, column) => {
        const slot = line.slots[column];
        const isCursor = editing.cursor.line === index && editing.cursor.column === column;
        const weekday = weekdayOf(date);
        return (
          <div
            key={date}
            role="gridcell"
            id={isCursor ? cursorId : undefined}
            aria-selected={
              actions && slot?.kind === 'shift'
                ? editing.selection.has(slot.tile.shift.id)
                : undefined
            }
            data-line={index}
            data-column={column}
            data-cursor={isCursor || undefined}
            data-shaded={(!timeline && weekday > 5) || undefined}
          >
            {slot?.kind === 'shift' && (
              <ShiftChip
                {...slot.tile}
                {...{ timeline, onExplain }}
                by={model.view.by}
                open={actions?.open}
              />
            )}
            {slot?.kind === 'busy' && <BusyChip {...slot} timeline={timeline} />}
            {slot?.kind === 'absence' && slot.isFirst && <AbsenceBar {...slot} />}
            {!slot && line.lane === 0 && (
              <LimitNote
                limit={line.row.person?.limits.find((limit) => limit.weekday === weekday)}
              />
            )}
          </div>
        );
      })}
    </div>
  );
});

/** Scrolling renders this alone, and of its lines only those that come into view. */
export function GridLines(props: GridLinesProps): ReactNode {
  const [body, setBody] = useState<HTMLDivElement | null>(null);
  const cursorLine = props.editing.cursor.line;
  // oxlint-disable-next-line react/incompatible-library -- nothing of it reaches the memoised lines
  const lines = useVirtualizer({
    count: props.layout.lines.length,
    getScrollElement: () => body?.parentElement ?? null,
    estimateSize: () => props.lineHeight,
    overscan: 8,
    rangeExtractor: (range) =>
      unique([...defaultRangeExtractor(range), cursorLine]).sort((a, b) => a - b),
  });
  return (
    <div
      ref={setBody}
      role="rowgroup"
      className="board-lines"
      style={{ height: lines.getTotalSize() }}
    >
      {lines.getVirtualItems().map(({ index }) => (
        <Line key={index} index={index} {...props} />
      ))}
    </div>
  );
}
