import type { PersonWeek } from '@timesheet/core/api/approvals';
import type { Entry } from '@timesheet/core/api/entries';
import { datesIn, type DateRange } from '@timesheet/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { DataTable } from '../../ui/DataTable';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { LOOKS, useStandingText } from './day-marks';
import { DayCell } from './DayCell';
import { useApprovalsText } from './text';

const LEGEND = ['submitted', 'flagged', 'noPunch', 'validated', 'rejected'] as const;

export function Legend(): ReactNode {
  const standingText = useStandingText();
  return (
    <Row wrap justify="center" style={{ rowGap: 0 }}>
      {LEGEND.map((standing) => {
        const { icon, tone } = LOOKS[standing];
        return (
          <Row key={standing} gap="xxs">
            {icon && <Icon icon={icon} tone={tone} size={12} />}
            <Text variant="micro" weight="400" tone={tone}>
              {standingText(standing)}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

function WeekTotal({ person: { entries, shifts } }: { person: PersonWeek }): ReactNode {
  const t = useApprovalsText();
  const format = useFormat();
  const workedMin = entries.reduce(
    (sum, entry) => sum + (entry.status === 'rejected' ? 0 : entry.workedMin),
    0,
  );
  const plannedMin = shifts.reduce((sum, shift) => sum + shift.plannedMin, 0);
  return (
    <Stack gap="none" align="end">
      <Text variant="strong" tabular>
        {format.hours(workedMin)}
      </Text>
      {plannedMin > 0 && (
        <Text variant="caption" tone="muted" tabular>
          {t('ofPlanned', { hours: format.hours(plannedMin) })}
        </Text>
      )}
    </Stack>
  );
}

function Name({ person: { name } }: { person: PersonWeek }): ReactNode {
  return (
    <Row grow>
      <Avatar name={name} size={28} />
      <Text weight="600" numberOfLines={2}>
        {name}
      </Text>
    </Row>
  );
}

interface WeekGridProps {
  week: DateRange;
  people: PersonWeek[];
  openId: string | undefined;
  onOpen: (entry: Entry) => void;
  onEndReached: () => void;
}

export function WeekGrid({ week, people, onEndReached, ...opening }: WeekGridProps): ReactNode {
  const t = useApprovalsText();
  const format = useFormat();
  const dates = datesIn(week);

  const renderCard = (person: PersonWeek): ReactElement => (
    <Card flush>
      <Row padding="md">
        <Name person={person} />
        <WeekTotal person={person} />
      </Row>
      <Row gap="none" padding="sm" align="start">
        {dates.map((date) => (
          <Stack key={date} gap="xs" align="center" grow>
            <Text aria-hidden variant="micro" tone="muted">
              {format.date(date, 'weekday')}
            </Text>
            <DayCell person={person} date={date} {...opening} />
          </Stack>
        ))}
      </Row>
    </Card>
  );

  return (
    <DataTable
      label={t('grid')}
      columns={[
        { title: t('person'), flex: 2, render: (person) => <Name person={person} /> },
        ...dates.map((date) => ({
          title: format.date(date, 'day'),
          render: (person: PersonWeek) => <DayCell person={person} date={date} {...opening} />,
        })),
        {
          title: t('total'),
          width: 88,
          align: 'right',
          render: (person) => <WeekTotal person={person} />,
        },
      ]}
      rows={people}
      keyOf={({ id }) => id}
      renderCard={renderCard}
      onEndReached={onEndReached}
    />
  );
}
