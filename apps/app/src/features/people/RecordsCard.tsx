import type { Person } from '@timesheet/core/api/people';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import List from 'lucide-react-native/icons/list';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { usePeopleText } from './text';

export function RecordsCard({ person: { id: userId, name } }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const go = useGo();
  const isPlanner = hasRole(useSession().user, PLANNERS);
  return (
    <Card flush>
      <ListRow
        icon={CalendarDays}
        title={t('shifts')}
        onPress={() => go('schedule', { search: name })}
      />
      <ListRow
        icon={ClipboardCheck}
        title={t('hours')}
        onPress={() => go('attendance', { userId, status: 'all' })}
      />
      {isPlanner && (
        <ListRow
          icon={TreePalm}
          title={t('absences')}
          onPress={() => go('absences', { tab: 'all', userId })}
        />
      )}
      <ListRow icon={List} title={t('activity')} onPress={() => go('activity', { userId })} />
    </Card>
  );
}
