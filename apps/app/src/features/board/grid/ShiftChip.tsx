import { placeOf } from '@timesheet/core/shifts/place';
import { wallTimes } from '@timesheet/core/shifts/placing';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type MouseEvent, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useFormat } from '../../../i18n/format';
import type { IconType } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { useCandidateText } from '../../schedule/candidate-text';
import { useConcernText } from '../../schedule/concern-text';
import { shiftHue } from '../../schedule/shift-look';
import { useBoardText } from '../text';
import type { Tile } from '../tiles';
import type { BoardActions } from '../use-board-actions';
import type { BoardView } from '../use-board-view';
import { hoursOf, positionOn, type HourSpan } from './timeline';

export interface ShiftChipProps extends Tile {
  by: BoardView['by'];
  timeline: HourSpan | null;
  /** Left out for those who only read. */
  open?: BoardActions['open'];
  onExplain: (warned: { tile: Tile; anchor: LayoutRectangle }) => void;
}

interface MarkProps {
  icon: IconType;
  label: string;
  isWarning?: boolean;
  onPress: (anchor: LayoutRectangle) => void;
}

/** A shortcut for the mouse. The keyboard reaches the same through the shift's form, or with W. */
function Mark({ icon: Glyph, label, isWarning, onPress }: MarkProps): ReactNode {
  const press = (event: MouseEvent): void => {
    event.stopPropagation();
    onPress(event.currentTarget.getBoundingClientRect());
  };
  return (
    <button
      type="button"
      tabIndex={-1}
      className="board-mark"
      data-warning={isWarning}
      title={label}
      aria-label={label}
      onClick={press}
    >
      <Glyph size={13} color="currentColor" />
    </button>
  );
}

/** Takes its tile field by field, so that an edit redraws only the shifts that it changed. */
export const ShiftChip = memo(function ShiftChip({
  by,
  timeline,
  open,
  onExplain,
  ...tile
}: ShiftChipProps): ReactNode {
  const t = useBoardText();
  const candidateText = useCandidateText();
  const format = useFormat();
  const describe = useConcernText();
  const { shift, site, person, missionTitle, concerns } = tile;
  const hue = shiftHue(useTheme(), shift);
  const { startTime, endTime } = wallTimes(shift, site.timeZone);
  const name = person?.name ?? t('openShift');
  const place = placeOf({ missionTitle, siteName: site.name });
  const state = shift.state === 'published' ? '' : t(shift.state);
  const zone = format.zoneLabel(shift.start, site.timeZone);
  const summary = [
    name,
    format.timeRange(shift.start, shift.end, site.timeZone),
    format.hours(shift.plannedMin),
    place,
    state,
    shift.note,
  ];
  const style = {
    '--fill': hue.fill,
    '--edge': hue.border,
    color: hue.text,
    ...(timeline && positionOn(timeline, hoursOf(shift, site.timeZone))),
  };

  return (
    <div
      className="board-chip"
      data-state={shift.state}
      draggable={!!open}
      title={summary.filter(Boolean).join(' · ')}
      style={style}
    >
      <div className="board-chip-top">
        <b>
          <span>{startTime}</span>
          <span className="board-wide">–</span>
          <span>{endTime}</span>
          {zone && <small className="board-wide"> {zone}</small>}
        </b>
        {endTime < startTime && concerns.length === 0 && (
          <span className="board-night board-wide">
            <Moon size={10} color="currentColor" />
            +1
          </span>
        )}
        {concerns.length > 0 && (
          <Mark
            isWarning
            icon={TriangleAlert}
            label={concerns.map((concern) => describe(concern).sentence).join(' ')}
            onPress={(anchor) => onExplain({ tile, anchor })}
          />
        )}
        {open && !shift.userId && (
          <Mark
            icon={UserPlus}
            label={candidateText('title')}
            onPress={() => open({ kind: 'candidates', tile })}
          />
        )}
      </div>
      <div className="board-clip board-wide">{by === 'sites' ? name : place}</div>
      {state && <span className="board-spoken">{state}</span>}
    </div>
  );
});
