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
import { ClockButtons, PunchError } from './ClockButtons';
import { LocationNote } from './ClockNote';
import { ClockQuestion } from './ClockQuestion';
import { LooseEnds } from './LooseEnds';
import { StatusChip } from './StatusChip';
import { useClockText } from './text';
import { useClock } from './use-clock';

/** The clock in brief, for the Home of office roles. It leads to the full one. */
export function ClockCard(): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const go = useGo();
  const { user } = useSession();
  const clock = useClock();
  const { running, suggested, status, plan } = clock;
  const span = running ? { ...running, start: running.clockIn, end: null } : suggested;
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
        <Text tone="secondary">
          {span
            ? `${format.timeRange(span.start, span.end, span.timeZone)} · ${span.siteName}`
            : t('noShift')}
        </Text>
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
