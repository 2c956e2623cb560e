import type { Standing } from '@timesheet/core/clock/crew';
import { toInstant } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { STATUS_TONES } from './StatusChip';
import { useClockText } from './text';

function useSituation({ status, entry, shift, place }: Standing): string {
  const t = useClockText();
  const format = useFormat();
  if (!entry) {
    return shift
      ? t('plannedFor', { times: format.timeRange(shift.start, shift.end, shift.timeZone) })
      : t(status);
  }
  const start = entry.breaks.find(({ end }) => end === null)?.start ?? entry.clockIn;
  // Without its date, yesterday's missed clock-out would read as today's clock-in.
  const startedToday =
    dateIn(start, entry.timeZone) === dateIn(toInstant(Date.now()), entry.timeZone);
  const formatStart = startedToday ? format.time : format.dateTime;
  const since =
    status === 'forgotten'
      ? `· ${format.date(dateIn(entry.clockIn, entry.timeZone))}`
      : t('since', { time: formatStart(start, entry.timeZone) });
  return `${t(status)} ${since}${entry.siteId === place.siteId ? '' : ` · ${entry.siteName}`}`;
}

/** What someone is doing and since when, or else when they are due. */
export function Situation({ standing }: { standing: Standing }): ReactNode {
  const { entry, status } = standing;
  return (
    <Text variant={entry ? 'label' : 'caption'} tone={entry ? STATUS_TONES[status] : 'muted'}>
      {useSituation(standing)}
    </Text>
  );
}
