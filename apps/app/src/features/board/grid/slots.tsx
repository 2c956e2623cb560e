import type { DayLimit } from '@timesheet/core/api/availability';
import type { BoardAbsence, BoardSite, BusyTime } from '@timesheet/core/api/board';
import { absenceMinutes } from '@timesheet/core/shifts/absences';
import { daysBetween, type DateRange } from '@timesheet/core/time/dates';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/format';
import { useSession } from '../../../session/session';
import { useAbsenceName } from '../../absences/text';
import { useBoardText } from '../text';
import { hoursOf, positionOn, type HourSpan } from './timeline';

export function BusyChip({
  time,
  site,
  timeline,
}: {
  time: BusyTime;
  site?: BoardSite;
  timeline: HourSpan | null;
}): ReactNode {
  const t = useBoardText();
  const { company } = useSession();
  const zone = site?.timeZone ?? company.timeZone;
  const times = useFormat().timeRange(time.start, time.end, zone);
  const place = site?.name ?? t('elsewhere');
  return (
    <div
      className="board-chip board-busy"
      title={`${times} · ${place}`}
      style={timeline ? positionOn(timeline, hoursOf(time, zone)) : undefined}
    >
      <div className="board-clip board-wide">{times}</div>
      <div className="board-clip board-wide">{place}</div>
    </div>
  );
}

export function AbsenceBar({
  absence,
  dates,
}: {
  absence: BoardAbsence;
  dates: DateRange;
}): ReactNode {
  const format = useFormat();
  const name = useAbsenceName()(absence);
  const days = daysBetween(dates.from, dates.to) + 1;
  const Glyph = absence.kind === 'paid_leave' ? TreePalm : CalendarOff;
  return (
    <div
      className="board-absence"
      data-status={absence.status}
      style={{ width: `calc(${days} * (100% + 1px) - 9px)` }}
    >
      <Glyph size={16} color="currentColor" />
      <b className="board-clip">{name}</b>
      <span className="board-clip board-roomy">{format.range(absence)}</span>
      <span className="board-hours">{format.hours(absenceMinutes(absence, dates))}</span>
    </div>
  );
}

export function LimitNote({ limit }: { limit: DayLimit | undefined }): ReactNode {
  const t = useBoardText();
  if (!limit) return null;
  return (
    <div className="board-limit" data-off={!limit.hours || undefined}>
      <span className="board-clip board-wide">
        {limit.hours ? t('onlyHours', limit.hours) : t('unavailable')}
      </span>
    </div>
  );
}
