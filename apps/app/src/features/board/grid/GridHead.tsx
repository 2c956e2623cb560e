import { weekdayOf, type LocalDate } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../session/use-today';
import type { BoardBodyProps } from '../props';
import { useBoardText } from '../text';
import type { HourSpan } from './timeline';

function DayHead({
  date,
  isToday,
  isNarrow,
}: {
  date: LocalDate;
  isToday: boolean;
  isNarrow: boolean;
}): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const weekday = format.date(date, 'weekday');
  return (
    <div
      role="columnheader"
      aria-label={format.date(date, 'long')}
      aria-current={isToday ? 'date' : undefined}
      data-shaded={weekdayOf(date) > 5 || undefined}
    >
      <span>{isNarrow ? weekday.charAt(0).toUpperCase() : weekday}</span>
      <b>{Number(date.slice(8))}</b>
      {isToday && <small className="board-end board-clip board-wide">{t('todayShort')}</small>}
    </div>
  );
}

export function GridHead({
  model: { view },
  actions,
  dates,
  timeline,
}: BoardBodyProps & { dates: LocalDate[]; timeline: HourSpan | null }): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const today = useToday();
  const bySite = view.by === 'sites';
  const totalsLabel = t(bySite ? 'againstBudget' : 'againstContract');
  return (
    <div role="row" aria-rowindex={1} className="board-head">
      <div role="columnheader">
        <small>{t(bySite ? 'site' : 'person')}</small>
        {actions && (
          <small className="board-end">{view.unit === 'day' ? t('wholeWeek') : totalsLabel}</small>
        )}
      </div>
      {timeline ? (
        <div
          role="columnheader"
          aria-label={format.date(view.date, 'long')}
          className="board-scale"
        >
          {Array.from({ length: timeline.last - timeline.first }, (_, index) => (
            <small key={index}>{String((timeline.first + index) % 24).padStart(2, '0')}</small>
          ))}
        </div>
      ) : (
        dates.map((date) => (
          <DayHead
            key={date}
            date={date}
            isToday={date === today}
            isNarrow={view.unit === 'month'}
          />
        ))
      )}
    </div>
  );
}
