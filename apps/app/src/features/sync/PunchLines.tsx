import type { LocalEntry } from '@timesheet/core/clock/local-entry';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useClockText } from '../clock/text';
import { useSyncText } from './text';

/** All that a manager needs to enter these hours by hand. */
export function PunchLines({ entry }: { entry: LocalEntry }): ReactNode {
  const t = useSyncText();
  const clockText = useClockText();
  const format = useFormat();
  const { clockIn, clockOut, timeZone, statement } = entry;
  const breaks =
    statement?.breakMin == null
      ? entry.breaks.map(({ start, end }) => format.timeRange(start, end, timeZone)).join(', ')
      : format.minutes(statement.breakMin);
  const details = [
    entry.userName,
    entry.kind === 'travel' && clockText('travel'),
    entry.siteName,
    breaks && t('breakAt', { times: breaks }),
  ];
  return (
    <Stack gap="none">
      <Text variant="strong" tabular>
        {`${format.date(dateIn(clockIn, timeZone))} · ${format.timeRange(clockIn, clockOut, timeZone)}`}
      </Text>
      <Text variant="caption" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
