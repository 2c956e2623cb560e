import type { Mission } from '@timesheet/core/api/missions';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row, Spacer, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { hueOf, useTheme } from '../../ui/theme';
import { useMissionsText } from './text';

const FULL_WIDTH = { width: '100%' } as const;
const PERCENT_COLUMN = { minWidth: 44 };

/** Nothing for a mission with no planned hours. */
export function HoursBar({
  mission: { id, plannedMin, progress },
}: {
  mission: Mission;
}): ReactNode {
  const t = useMissionsText();
  const format = useFormat();
  const theme = useTheme();
  if (!plannedMin || !progress) return null;
  const { workedMin } = progress;
  return (
    <Row style={FULL_WIDTH}>
      <Stack grow>
        <ProgressBar
          label={t('hoursUsed')}
          value={workedMin}
          max={plannedMin}
          color={hueOf(theme, id).border}
        />
      </Stack>
      <Text
        variant="label"
        weight="600"
        tabular
        align="right"
        tone={workedMin > plannedMin ? 'warning' : undefined}
        style={PERCENT_COLUMN}
      >
        {format.percent(workedMin / plannedMin)}
      </Text>
    </Row>
  );
}

export function HoursCard({ mission }: { mission: Mission }): ReactNode {
  const t = useMissionsText();
  const format = useFormat();
  const go = useGo();
  const { id, plannedMin, progress } = mission;
  if (!progress) return null;
  const leftMin = (plannedMin ?? 0) - progress.workedMin;
  const hours = format.hours(Math.abs(leftMin));
  const showEntries = (): void => go('attendance', { missionId: id, status: 'counted' });
  return (
    <Card
      title={t('hoursUsed')}
      action={<Button variant="link" label={t('entries')} onPress={showEntries} />}
    >
      <Row wrap align="baseline">
        <Text variant="figure" tabular>
          {format.hours(progress.workedMin)}
        </Text>
        {plannedMin ? (
          <>
            <Text tone="muted">{t('ofPlanned', { hours: format.hours(plannedMin) })}</Text>
            <Spacer />
            <Chip
              tone={leftMin < 0 ? 'warning' : 'neutral'}
              label={t(leftMin < 0 ? 'over' : 'left', { hours })}
            />
          </>
        ) : null}
      </Row>
      <HoursBar mission={mission} />
    </Card>
  );
}
