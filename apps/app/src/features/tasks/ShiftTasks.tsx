import type { Checklist } from '@timesheet/core/api/tasks';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import type { IconType } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { TaskCard } from './TaskCard';
import { useTasksText } from './text';
import { useChecklists } from './use-checklists';

interface MissionLinkProps {
  checklist: Checklist;
  icon: IconType;
  title: string;
  detail?: string;
}

function MissionLink({
  checklist,
  detail = checklist.instructions,
  ...row
}: MissionLinkProps): ReactNode {
  const go = useGo();
  const subtitle = detail !== '' && (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {detail}
    </Text>
  );
  const open = (): void => go('mission', { id: checklist.missionId, shift: checklist.shiftId });
  return <ListRow {...row} subtitle={subtitle} onPress={open} />;
}

/** Undefined for a shift whose mission has nothing to read or tick. */
export function useShiftChecklist(shiftId: string | null | undefined): Checklist | undefined {
  return useChecklists().find(
    (list) => list.shiftId === shiftId && (list.tasks.length > 0 || list.instructions),
  );
}

/** A shift's tasks in one line of its card. */
export function TasksRow({ checklist }: { checklist: Checklist }): ReactNode {
  const t = useTasksText();
  const open = checklist.tasks.filter(({ done }) => !done);
  if (checklist.tasks.length === 0) {
    return <MissionLink checklist={checklist} icon={FileText} title={t('instructions')} />;
  }
  return (
    <MissionLink
      checklist={checklist}
      icon={ListChecks}
      title={open[0] ? t('open', { count: open.length }) : t('allDone')}
      detail={open[0] && t('next', { label: open[0].label })}
    />
  );
}

/** The checklist of the shift under way. */
export function ShiftTasks({ shiftId }: { shiftId: string | null | undefined }): ReactNode {
  const t = useTasksText();
  const checklist = useShiftChecklist(shiftId);
  if (!checklist) return null;
  return (
    <TaskCard tasks={checklist.tasks} shiftId={checklist.shiftId} timeZone={checklist.timeZone}>
      {checklist.instructions !== '' && (
        <MissionLink checklist={checklist} icon={FileText} title={t('instructions')} />
      )}
    </TaskCard>
  );
}
