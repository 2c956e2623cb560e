import {
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { LayoutRectangle } from 'react-native';
import { useTheme, type Theme } from '../../../ui/theme';
import { NoShifts } from '../NoShifts';
import type { BoardBodyProps } from '../props';
import { useBoardText } from '../text';
import type { Tile } from '../tiles';
import { ConcernPopover } from './ConcernPopover';
import { keyCommand } from './grid-keys';
import { GridFoot } from './GridFoot';
import { GridHead } from './GridHead';
import { GridLines } from './GridLines';
import { layOutGrid } from './layout';
import { SelectionBar } from './SelectionBar';
import { StatusBar } from './StatusBar';
import { timelineOf } from './timeline';
import { useGridEditing } from './use-grid-editing';
import { useGridMouse } from './use-grid-mouse';
import './grid.css';
import './slots.css';

const LINE_HEIGHT = 52;
const HEAD_HEIGHT = 40;

function themeVariables({ color, fontFamily }: Theme): Record<string, string | undefined> {
  return {
    fontFamily,
    '--base': color.surface.base,
    '--subtle': color.surface.subtle,
    '--sunken': color.surface.sunken,
    '--ink': color.text.primary,
    '--secondary': color.text.secondary,
    '--muted': color.text.muted,
    '--hairline': color.border.subtle,
    '--rule': color.border.default,
    '--strong': color.border.strong,
    '--brand': color.brand.solid,
    '--on-brand': color.brand.onSolid,
    '--brand-ink': color.brand.text,
    '--brand-soft': color.brand.soft,
    '--warning': color.warning.solid,
    '--on-warning': color.warning.onSolid,
    '--warning-ink': color.warning.text,
  };
}

/** The desktop board. It is plain DOM, for sticky axes and drag and drop, and draws only the lines in view. */
export function BoardGrid(props: BoardBodyProps): ReactNode {
  const { model, actions } = props;
  const t = useBoardText();
  const theme = useTheme();
  const id = useId();
  const scroller = useRef<HTMLDivElement>(null);
  const layout = useMemo(() => layOutGrid(model), [model]);
  const timeline = useMemo(
    () => (model.view.unit === 'day' ? timelineOf(model.drawn) : null),
    [model],
  );
  const editing = useGridEditing(props, layout);
  const mouse = useGridMouse(props, layout, editing, timeline);
  const [explained, setExplained] = useState<{ tile: Tile; anchor: LayoutRectangle } | null>(null);
  const cursorId = `${id}-${editing.cursor.line}-${editing.cursor.column}`;

  useEffect(() => {
    if (scroller.current?.matches(':focus-visible')) {
      document.getElementById(cursorId)?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    }
  }, [cursorId]);

  if (layout.lines.length === 0) return <NoShifts {...props} />;
  const style = {
    ...themeVariables(theme),
    '--line': `${LINE_HEIGHT}px`,
    '--head': `${HEAD_HEIGHT}px`,
    '--columns': layout.dates.length,
    '--hours': timeline && timeline.last - timeline.first,
  } as CSSProperties;

  return (
    <>
      <div
        ref={scroller}
        role="grid"
        aria-label={t('title')}
        aria-rowcount={layout.lines.length + 2}
        aria-multiselectable={!!actions}
        aria-readonly={!actions}
        aria-activedescendant={cursorId}
        tabIndex={0}
        className="board"
        data-unit={model.view.unit}
        data-pasting={editing.copiedCount > 0 || undefined}
        style={style}
        {...mouse}
        onKeyDown={(event) => {
          const command =
            event.target === event.currentTarget && keyCommand(event, layout, editing, actions);
          if (!command) return;
          event.preventDefault();
          command();
        }}
      >
        <GridHead {...props} dates={layout.dates} timeline={timeline} />
        <GridLines
          {...props}
          {...{ layout, timeline, editing, cursorId }}
          lineHeight={LINE_HEIGHT}
          onExplain={setExplained}
        />
        <GridFoot {...props} layout={layout} />
      </div>
      {actions && <StatusBar model={model} actions={actions} />}
      {actions && <SelectionBar editing={editing} actions={actions} />}
      {actions && explained && (
        <ConcernPopover {...explained} actions={actions} onClose={() => setExplained(null)} />
      )}
    </>
  );
}
