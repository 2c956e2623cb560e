import type { Activity } from '@timesheet/core/api/activity';
import type { Change } from '@timesheet/core/api/changes';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Coffee from 'lucide-react-native/icons/coffee';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { IconBadge, type IconType } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import type { Description } from './use-describe';

const MARKS: Partial<Record<Change['type'], [IconType, Tone]>> = {
  'entry.validated': [CheckCheck, 'success'],
  'entry.rejected': [X, 'danger'],
  'entry.conflict': [TriangleAlert, 'warning'],
  'plan.changed': [CalendarDays, 'brand'],
  'task.ticked': [ListChecks, 'neutral'],
};

function plainIcon(change: Change): IconType {
  if ('facts' in change) {
    const types = change.facts.map(({ type }) => type);
    return types.includes('clock_out')
      ? LogOut
      : types.some((type) => type.startsWith('break_')) && !types.includes('clock_in')
        ? Coffee
        : LogIn;
  }
  return change.type.startsWith('entry.') ? Pencil : Shield;
}

export function EventMark({ change }: { change: Change }): ReactNode {
  const [icon, tone] = MARKS[change.type] ?? [plainIcon(change), 'neutral'];
  return <IconBadge icon={icon} tone={tone} />;
}

export function Sentence({ who, deed }: Pick<Description, 'who' | 'deed'>): ReactNode {
  return (
    <Text tone="secondary">
      <Text weight="500" tone="primary">
        {who}
      </Text>{' '}
      {deed}
    </Text>
  );
}

/** Opens the record that an event is about. */
export function useOpenEvent(): (event: Activity) => void {
  const go = useGo();
  return ({ change, entryId, workDate, missionId, userId, userName }) => {
    if (entryId && workDate && userId)
      go('attendance', { status: 'all', from: workDate, to: workDate, userId, entry: entryId });
    else if (change.type === 'plan.changed')
      go('schedule', { date: change.from, search: userName ?? undefined });
    else if (missionId) go('mission', { id: missionId });
  };
}
