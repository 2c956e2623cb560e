import type { MissionDetail } from '@timesheet/core/api/missions';
import { withTicks } from '@timesheet/core/missions/ticks';
import { hasRole, OFFICE, PLANNERS } from '@timesheet/core/roles';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Columns, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { MissionSkills } from '../skills/MissionSkills';
import { TaskCard } from '../tasks/TaskCard';
import { useLocalTicks } from '../tasks/use-ticks';
import { Briefing } from './Briefing';
import { HoursCard } from './HoursUsed';
import { Rounds } from './Rounds';
import { useMissionsText } from './text';

export function MissionOverview({ mission }: { mission: MissionDetail }): ReactNode {
  const t = useMissionsText();
  const go = useGo();
  const { user } = useSession();
  const inOffice = hasRole(user, OFFICE);
  const isPlanner = hasRole(user, PLANNERS);
  const tasks = withTicks(mission.tasks, null, useLocalTicks());
  const once = tasks.filter(({ repeats }) => !repeats);
  const repeating = tasks.filter(({ repeats }) => repeats);
  const showSchedule = (): void => go('schedule', { siteId: mission.siteId });
  const showActivity = (): void => go('activity', { missionId: mission.id });

  return (
    <Columns shares={[2, 1]}>
      <Stack>
        <HoursCard mission={mission} />
        <TaskCard
          tasks={once}
          shiftId={null}
          timeZone={mission.timeZone}
          readOnly={user.role === 'payroll'}
        />
        {inOffice && repeating.length > 0 && <Rounds mission={mission} repeating={repeating} />}
        {tasks.length === 0 && (
          <Card>
            <EmptyState
              icon={ListChecks}
              title={t('noTasks')}
              message={isPlanner ? t('noTasksHint') : undefined}
            />
          </Card>
        )}
      </Stack>
      <Stack>
        {repeating.length > 0 && (
          <Card flush title={t('everyShift')}>
            {repeating.map(({ id, label }) => (
              <ListRow key={id} icon={Repeat} title={<Text>{label}</Text>} />
            ))}
          </Card>
        )}
        <Briefing mission={mission}>
          {Boolean(mission.segmentName) && (
            <ListRow icon={Tag} title={t('segment')} trailing={mission.segmentName} />
          )}
          {inOffice && <ListRow icon={CalendarDays} title={t('schedule')} onPress={showSchedule} />}
          {inOffice && <ListRow icon={Activity} title={t('activity')} onPress={showActivity} />}
        </Briefing>
        {isPlanner && <MissionSkills missionId={mission.id} />}
      </Stack>
    </Columns>
  );
}
