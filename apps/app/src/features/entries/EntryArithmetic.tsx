import type { Entry } from '@timesheet/core/api/entries';
import { minutesBetween } from '@timesheet/core/time/instants';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Divider, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useEntriesText } from './text';

type Counted = Pick<
  Entry,
  'clockIn' | 'clockOut' | 'timeZone' | 'breakMin' | 'breakSource' | 'workedMin'
>;

/** Time clocked, less the break, gives the time worked. */
export function EntryArithmetic({ entry }: { entry: Counted }): ReactNode {
  const t = useEntriesText();
  const format = useFormat();
  const { clockIn, clockOut, timeZone, breakMin, breakSource, workedMin } = entry;
  if (!clockOut) return <Text tone="muted">{t('stillOpen')}</Text>;

  // Seconds are rounded once, on the result. Rounding the elapsed time too could miss by a minute.
  const elapsedMin =
    workedMin > 0 ? workedMin + breakMin : Math.round(minutesBetween(clockIn, clockOut));
  return (
    <Stack gap="xs">
      <Fact label={`${t('clocked')} ${format.timeRange(clockIn, clockOut, timeZone)}`}>
        {format.duration(elapsedMin)}
      </Fact>
      <Fact label={t(breakSource)}>{format.duration(-breakMin)}</Fact>
      <Divider />
      <Fact
        label={t('worked')}
      >{`${format.duration(workedMin)} = ${format.hours(workedMin)}`}</Fact>
    </Stack>
  );
}
