import type { Shift } from '@timesheet/core/api/shifts';
import { covers, weekOf, type DateRange } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text, TextOrView } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { ShownEntry } from '../clock/shown-entries';
import { STATUS_LOOKS } from '../entries/EntryStatusChip';
import { useHoursText } from './text';

const STATUSES = ['validated', 'submitted', 'rejected'] as const;

interface Hours {
  entries: readonly ShownEntry[];
  shifts: readonly Shift[];
}

export function WeekTotals({ week, entries, shifts }: Hours & { week: DateRange }): ReactNode {
  const { color } = useTheme();
  const t = useHoursText();
  const format = useFormat();
  const plannedMin = shifts
    .filter(({ workDate }) => covers(week, workDate))
    .reduce((sum, shift) => sum + shift.plannedMin, 0);
  const parts = STATUSES.map((status) => ({
    status,
    tone: STATUS_LOOKS[status].tone,
    value: entries
      .filter((entry) => entry.status === status && covers(week, entry.workDate))
      .reduce((sum, entry) => sum + entry.workedMin, 0),
  }));

  return (
    <>
      <Row wrap align="baseline">
        <Text variant="figure" tabular>
          {format.hours(parts.reduce((sum, { value }) => sum + value, 0))}
        </Text>
        <TextOrView variant="caption" tone="secondary">
          {plannedMin > 0 && t('ofPlanned', { hours: format.hours(plannedMin) })}
        </TextOrView>
      </Row>
      <ProgressBar label={t('title')} max={plannedMin} segments={parts} />
      <Row align="start">
        {parts.map(({ status, tone, value }) => (
          <Stack key={status} gap="none" grow>
            <Row>
              <Dot color={color[tone].solid} />
              <Text variant="caption" tone="secondary">
                {t(status)}
              </Text>
            </Row>
            <Text variant="strong" tabular>
              {format.hours(value)}
            </Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}

export function ThisWeek(hours: Hours): ReactNode {
  const t = useHoursText();
  const go = useGo();
  const week = weekOf(useToday(), useSession().company.weekStartsOn);
  return (
    <Card
      title={t('thisWeek')}
      action={<Button variant="link" label={t('title')} onPress={() => go('hours')} />}
    >
      <WeekTotals week={week} {...hours} />
    </Card>
  );
}
