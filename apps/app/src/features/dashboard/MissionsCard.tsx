import type { PlaceFilter } from '@timesheet/core/api/fields';
import { missionRoutes, type Mission } from '@timesheet/core/api/missions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { hueOf, makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDashboardText } from './text';

/** Hours used against those planned. A mission with no planned hours goes by its tasks. */
function MissionLine({ mission }: { mission: Mission }): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const go = useGo();
  const { id, title, plannedMin } = mission;
  const { workedMin = 0, doneCount = 0, taskCount = 0 } = mission.progress ?? {};
  const share = plannedMin ? workedMin / plannedMin : taskCount > 0 ? doneCount / taskCount : null;
  const hours = [workedMin, plannedMin].flatMap((minutes, index) =>
    minutes || index === 0 ? format.number((minutes ?? 0) / 60) : [],
  );
  const facts = [
    taskCount > 0 && t('tasksDone', { done: doneCount, count: taskCount }),
    `${hours.join(' / ')} h`,
  ];
  return (
    <Touchable onPress={() => go('mission', { id })} style={useStyles().line}>
      <Row align="baseline">
        <Text grow weight="500" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {facts
            .filter(Boolean)
            .slice(useTheme().isPhone ? -1 : 0)
            .join(' · ')}
        </Text>
        {share !== null && (
          <Text weight="600" tone={share > 1 ? 'warning' : 'primary'} tabular>
            {format.percent(share)}
          </Text>
        )}
      </Row>
      <ProgressBar label={title} value={share ?? 0} color={hueOf(useTheme(), id).border} />
    </Touchable>
  );
}

export function MissionsCard({ place }: { place: PlaceFilter }): ReactNode {
  const t = useDashboardText();
  const go = useGo();
  const missions = useApiPages(missionRoutes.list, {
    query: { ...place, active: true, progress: true, limit: 5 },
  });
  const viewAll = (
    <Button
      variant="link"
      label={t('viewAll')}
      onPress={() => go('missions', { siteId: place.siteId })}
    />
  );
  return (
    <Card title={t('missionProgress')} action={viewAll} style={useStyles().card}>
      <QueryState
        query={missions}
        empty={<EmptyState title={t('noMissions')} message={t('noMissionsMessage')} />}
      >
        {(items) => (
          <View>
            {items.map((mission) => (
              <MissionLine key={mission.id} mission={mission} />
            ))}
          </View>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  card: { flexGrow: 1 },
  line: {
    gap: space.sm,
    marginHorizontal: -space.sm,
    padding: space.sm,
    paddingBottom: 10,
    borderRadius: radius.control,
  },
}));
