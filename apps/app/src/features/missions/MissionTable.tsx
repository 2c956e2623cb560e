import type { Mission } from '@timesheet/core/api/missions';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { hueOf, useTheme } from '../../ui/theme';
import { useTasksText } from '../tasks/text';
import { HoursBar } from './HoursUsed';
import { useMissionsText } from './text';

const NONE = '–';

function Title({ mission }: { mission: Mission }): ReactNode {
  const theme = useTheme();
  return (
    <Row gap="md">
      <Dot shape="square" color={hueOf(theme, mission.id).border} />
      <Stack gap="none" grow>
        <Text weight="600" numberOfLines={theme.isPhone ? 2 : 1}>
          {mission.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {[mission.siteName, mission.segmentName].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}

interface MissionTableProps {
  missions: Mission[];
  onEndReached: () => void;
}

export function MissionTable({ missions, onEndReached }: MissionTableProps): ReactNode {
  const t = useMissionsText();
  const tasksText = useTasksText();
  const format = useFormat();
  const go = useGo();
  const hasBudgets = missions.some(({ plannedMin }) => plannedMin);
  const open = ({ id }: Mission): void => go('mission', { id });
  const used = ({ progress }: Mission): string => format.hours(progress?.workedMin ?? 0);
  const planned = ({ plannedMin }: Mission): string =>
    plannedMin ? format.hours(plannedMin) : NONE;
  function tasks({ progress }: Mission): string {
    const { taskCount = 0, doneCount = 0, repeatingCount = 0 } = progress ?? {};
    const parts = [
      taskCount > 0 && tasksText('doneOf', { count: doneCount, total: taskCount }),
      repeatingCount > 0 && t('repeating', { count: repeatingCount }),
    ];
    return parts.filter(Boolean).join(' · ') || NONE;
  }

  return (
    <DataTable
      label={t('missions')}
      rows={missions}
      keyOf={({ id }) => id}
      onRowPress={open}
      onEndReached={onEndReached}
      columns={[
        { title: t('mission'), flex: 3, render: (mission) => <Title mission={mission} /> },
        { title: t('tasks'), flex: 2, render: tasks },
        hasBudgets && {
          title: t('progress'),
          flex: 2,
          render: (mission) => <HoursBar mission={mission} />,
        },
        { title: t('hoursUsed'), width: 140, align: 'right', render: used },
        hasBudgets && { title: t('plannedHours'), width: 140, align: 'right', render: planned },
      ]}
      renderCard={(mission) => (
        <Card onPress={() => open(mission)}>
          <Title mission={mission} />
          <Stack gap="xs">
            <Fact label={t('tasks')}>{tasks(mission)}</Fact>
            <Fact label={t('hoursUsed')}>{used(mission)}</Fact>
            <HoursBar mission={mission} />
          </Stack>
        </Card>
      )}
    />
  );
}
