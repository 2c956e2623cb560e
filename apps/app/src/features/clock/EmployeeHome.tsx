import { CLOCK_WINDOW_DAYS } from '@timesheet/core/api/clock';
import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { makeStyles, useTheme } from '../../ui/theme';
import { ChangeBanner } from '../hours/ChangeBanner';
import { RejectedBanner } from '../hours/RejectedBanner';
import { ThisWeek } from '../hours/WeekTotals';
import { SyncBadge } from '../sync/SyncBadge';
import { ClockButtons } from './ClockButtons';
import { LocationNote, OfflineNote } from './ClockNote';
import { ClockOutSummary } from './ClockOutSummary';
import { ClockQuestion } from './ClockQuestion';
import { LooseEnds } from './LooseEnds';
import { PunchError } from './PunchError';
import { RestOfDay } from './RestOfDay';
import { RunningCard } from './RunningCard';
import { ShiftCard } from './ShiftCard';
import { ComingShifts } from './ShiftLists';
import { useClockText } from './text';
import { useClock, type Clock } from './use-clock';

function NextShift({ clock: { plan, suggested, now } }: { clock: Clock }): ReactNode {
  const t = useClockText();
  if (suggested) {
    const site = plan.data?.sites.find(({ id }) => id === suggested.siteId);
    return <ShiftCard shift={suggested} site={site} now={now} />;
  }
  // The cached plan ends CLOCK_WINDOW_DAYS after it was fetched, so a later shift may exist.
  const isPlanStale = now > addMinutes(toInstant(plan.dataUpdatedAt), CLOCK_WINDOW_DAYS * 24 * 60);
  const textKey = isPlanStale ? 'stalePlan' : 'noShift';
  return (
    <Card>
      <QueryState query={plan}>
        {() => <EmptyState icon={CalendarOff} title={t(textKey)} message={t(`${textKey}Hint`)} />}
      </QueryState>
    </Card>
  );
}

export function EmployeeHome(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const t = useClockText();
  const today = useFormat().date(useToday(), 'long');
  const [name = ''] = useSession().user.name.split(' ');
  const clock = useClock();
  const { status, plan } = clock;
  const running = status === 'forgotten' ? null : clock.running;
  const runningShift = plan.data?.shifts.find(({ id }) => id === running?.shiftId);

  const controls = (
    <Stack gap="sm" style={!isPhone && styles.buttonsFirst}>
      <PunchError error={clock.error} />
      {clock.error === null && <OfflineNote />}
      <LocationNote clock={clock} />
      <ClockButtons clock={clock} />
    </Stack>
  );

  return (
    <Screen
      title={running ? t(status) : t('hello', { name })}
      subtitle={today}
      actions={<SyncBadge />}
      footer={isPhone && controls}
    >
      <Row wrap align="start" gap={isPhone ? 'md' : 'xl'} style={styles.columns}>
        <Stack style={styles.main}>
          <LooseEnds clock={clock} />
          <ChangeBanner />
          {!running && <RejectedBanner entries={clock.entries} />}
          {isPhone && <ClockOutSummary clock={clock} />}
          {running ? (
            <RunningCard entry={running} shift={runningShift} />
          ) : (
            <NextShift clock={clock} />
          )}
          {!isPhone && controls}
          {!isPhone && <ClockOutSummary clock={clock} />}
          <RestOfDay clock={clock} />
        </Stack>
        {!isPhone && (
          <Stack style={styles.side}>
            <ThisWeek entries={clock.entries} shifts={plan.data?.shifts ?? []} />
            <ComingShifts clock={clock} />
          </Stack>
        )}
      </Row>
      <ClockQuestion clock={clock} />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  columns: { width: '100%', maxWidth: 1040, alignSelf: 'center' },
  main: { flexGrow: 3, flexShrink: 1, flexBasis: 420, maxWidth: '100%' },
  side: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
  buttonsFirst: { flexDirection: 'column-reverse' },
}));
