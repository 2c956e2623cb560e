import type { ClockSite } from '@timesheet/core/api/clock';
import type { Shift } from '@timesheet/core/api/shifts';
import { minutesBetween, type Instant } from '@timesheet/core/time/instants';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ContactActions } from '../messages/ContactActions';
import { shiftHue } from '../schedule/shift-look';
import { SiteRow } from '../sites/SiteRow';
import { TasksRow, useShiftChecklist } from '../tasks/ShiftTasks';
import { useClockText } from './text';

function Countdown({
  shift,
  now,
  color,
}: {
  shift: Shift;
  now: Instant;
  color: string;
}): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const ahead = Math.round(minutesBetween(now, shift.start));
  const size = Math.abs(ahead);
  const time =
    size < 60 ? format.minutes(size) : format.duration(size).replace(':', '\u00a0h\u00a0');
  const side = ahead > 0 ? 'startsIn' : 'startedAgo';
  const running = ahead === 0 ? 'startsNow' : side;
  return (
    <Text variant="label" weight="600" color={color}>
      {t(shift.end <= now ? 'ended' : running, { time })}
    </Text>
  );
}

interface ShiftCardProps {
  shift: Shift;
  site: ClockSite | undefined;
  now: Instant;
}

/** The shift that the big button starts. */
export function ShiftCard({ shift, site, now }: ShiftCardProps): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const hue = shiftHue(useTheme(), shift);
  const checklist = useShiftChecklist(shift.id);
  const facts = [
    t('planned', { hours: format.hours(shift.plannedMin) }),
    shift.breakMin > 0 && t('breakOf', { minutes: format.minutes(shift.breakMin) }),
  ];

  return (
    <Card flush>
      <Stack gap="xs" padding="lg" style={{ backgroundColor: hue.fill }}>
        <Row wrap justify="between">
          <Text variant="strong" color={hue.text} level={2}>
            {shift.missionTitle ?? t('shift')}
          </Text>
          <Countdown shift={shift} now={now} color={hue.text} />
        </Row>
        <Text variant="figure" tabular>
          {format.timeRange(shift.start, shift.end, shift.timeZone)}
        </Text>
        <Text variant="label" color={hue.text}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <SiteRow place={{ ...site, ...shift }} />
      {checklist && <TasksRow checklist={checklist} />}
      {shift.note ? <ListRow icon={StickyNote} title={<Text>{shift.note}</Text>} /> : null}
      {site?.leader && (
        <ListRow
          icon={UserRound}
          title={site.leader.name}
          subtitle={t('teamLeader')}
          actions={<ContactActions {...site.leader} />}
        />
      )}
    </Card>
  );
}
