import { hasRole, PLANNERS } from '@timesheet/core/roles';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CrewButton } from '../crew/CrewButton';
import { SyncBadge } from '../sync/SyncBadge';
import { ClockButtons } from './ClockButtons';
import { LocationNote } from './ClockNote';
import { ClockQuestion } from './ClockQuestion';
import { LooseEnds } from './LooseEnds';
import { PunchError } from './PunchError';
import { StatusChip } from './StatusChip';
import { useClockText } from './text';
import { useClock, type Clock } from './use-clock';

function useClockSummary({ running, suggested, status }: Clock): string {
  const t = useClockText();
  const format = useFormat();
  if (running && status !== 'forgotten') {
    const time = format.time(running.clockIn, running.timeZone);
    return `${t('clockedInAt', { time })} · ${running.siteName}`;
  }
  if (!suggested) return t('noShift');
  const times = format.timeRange(suggested.start, suggested.end, suggested.timeZone);
  return `${t('plannedFor', { times })} · ${suggested.siteName}`;
}

/** The clock in brief, for the Home of office roles. It leads to the full one. */
export function ClockCard(): ReactNode {
  const t = useClockText();
  const go = useGo();
  const { user } = useSession();
  const clock = useClock();
  const { running, status, plan } = clock;
  const summary = useClockSummary(clock);
  if (!running && plan.data?.sites.length === 0) return null;

  return (
    <Card
      title={t('myClock')}
      action={
        <Button
          variant="link"
          label={t('open')}
          aria-label={t('openClock')}
          onPress={() => go('clock')}
        />
      }
    >
      <LooseEnds clock={clock} />
      <Row wrap>
        <StatusChip status={status} />
        <Text tone="secondary">{summary}</Text>
        <SyncBadge />
      </Row>
      <PunchError error={clock.error} />
      <ClockButtons small clock={clock}>
        {hasRole(user, PLANNERS) && <CrewButton />}
      </ClockButtons>
      <LocationNote clock={clock} />
      <ClockQuestion clock={clock} />
    </Card>
  );
}
