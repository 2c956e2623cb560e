import { missionRoutes, type MissionDetail } from '@timesheet/core/api/missions';
import type { Checklist } from '@timesheet/core/api/tasks';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { dateIn } from '@timesheet/core/time/zones';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Menu } from '../../ui/Menu';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { SyncBadge } from '../sync/SyncBadge';
import { TaskCard } from '../tasks/TaskCard';
import { useChecklists } from '../tasks/use-checklists';
import { Briefing } from './Briefing';
import { MissionDialog } from './MissionDialog';
import { MissionOverview } from './MissionOverview';
import { useMissionsText } from './text';

function PlannerActions({ mission }: { mission: MissionDetail }): ReactNode {
  const t = useMissionsText();
  const { isPhone } = useTheme();
  const [isEditing, setEditing] = useState(false);
  const update = useApiMutation(missionRoutes.update, { onError: toastError });
  const { id, active } = mission;
  const switchOver = {
    label: t(active ? 'deactivate' : 'reactivate'),
    hint: active ? t('deactivateHint') : undefined,
    onPress: (): void => update.mutate({ params: { id }, body: { active: !active } }),
  };
  return (
    <>
      <Button icon={Pencil} iconOnly={isPhone} label={t('edit')} onPress={() => setEditing(true)} />
      <Menu iconOnly icon={Ellipsis} label={t('more')} items={[switchOver]} />
      {isEditing && <MissionDialog mission={mission} onClose={() => setEditing(false)} />}
    </>
  );
}

function WholeMission({ id }: { id: string }): ReactNode {
  const t = useMissionsText();
  const isPlanner = hasRole(useSession().user, PLANNERS);
  const query = useApiQuery(missionRoutes.get, { params: { id } });
  const { data } = query;
  return (
    <Screen
      title={data?.title ?? t('mission')}
      subtitle={data?.active === false ? t('inactive') : data?.siteName}
      actions={isPlanner && data && <PlannerActions mission={data} />}
    >
      <QueryState query={query}>{(mission) => <MissionOverview mission={mission} />}</QueryState>
    </Screen>
  );
}

/** Drawn from the last sync alone, so a reminder opens it with no network. */
function MissionOnMyShift({ checklist }: { checklist: Checklist }): ReactNode {
  const format = useFormat();
  const { title, start, end, timeZone, shiftId, tasks } = checklist;
  const when = `${format.date(dateIn(start, timeZone))} · ${format.timeRange(start, end, timeZone)}`;
  return (
    <Screen narrow title={title} subtitle={when} actions={<SyncBadge />}>
      <TaskCard tasks={tasks} shiftId={shiftId} timeZone={timeZone} />
      <Briefing mission={checklist} />
      <ReminderOffer />
    </Screen>
  );
}

export function MissionScreen(): ReactNode {
  const { id = '', shift } = useParams<'id' | 'shift'>();
  const isEmployee = useSession().user.role === 'employee';
  const mine = useChecklists().filter(({ missionId }) => missionId === id);
  const checklist =
    mine.find(({ shiftId }) => shiftId === shift) ??
    mine.find(({ end }) => isEmployee && Date.parse(end) > Date.now());
  return checklist ? <MissionOnMyShift checklist={checklist} /> : <WholeMission id={id} />;
}
