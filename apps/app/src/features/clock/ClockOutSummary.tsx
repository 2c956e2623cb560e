import { minutesBetween } from '@timesheet/core/time/instants';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { TextOrView } from '../../ui/Text';
import { EntryArithmetic } from '../entries/EntryArithmetic';
import { EntryFlags } from '../entries/EntryFlags';
import { AdjustButton } from './AdjustButton';
import { EntryStateChip } from './EntryStateChip';
import { useClockText } from './text';
import type { Clock } from './use-clock';

const SHOWN_FOR_MIN = 6 * 60;

/** What the last clock-out came to. It asks for nothing, so clocking out stays one tap. */
export function ClockOutSummary({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const entry = clock.entries.at(-1);
  if (
    clock.running ||
    !entry?.clockOut ||
    minutesBetween(entry.clockOut, clock.now) > SHOWN_FOR_MIN
  )
    return null;

  const dayEntries = clock.entries.filter(
    ({ workDate, status }) => workDate === entry.workDate && status !== 'rejected',
  );
  // Only one of two overlapping entries is paid, so their sum would mislead.
  const showsDayTotal =
    dayEntries.length > 1 && !dayEntries.some(({ flags }) => flags.includes('overlap'));
  const dayTotalMin = dayEntries.reduce((sum, { workedMin }) => sum + workedMin, 0);
  return (
    <Card
      title={t('clockedOutAt', { time: format.time(entry.clockOut, entry.timeZone) })}
      action={entry.kind === 'travel' && t('travel')}
    >
      <Row wrap gap="xs">
        <EntryStateChip entry={entry} />
        <EntryFlags entry={entry} />
      </Row>
      <EntryArithmetic entry={entry} />
      {showsDayTotal && <Fact label={t('dayTotal')}>{format.hours(dayTotalMin)}</Fact>}
      <TextOrView tone="secondary">{entry.note || undefined}</TextOrView>
      <AdjustButton entry={entry} save={clock.save} />
    </Card>
  );
}
