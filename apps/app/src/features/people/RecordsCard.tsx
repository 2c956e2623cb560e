import type { Person } from '@timesheet/core/api/people';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { usePeopleText } from './text';

export function RecordsCard({ person: { id: userId, name } }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const go = useGo();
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
      <ListRow icon={List} title={t('activity')} onPress={() => go('activity', { userId })} />
    </Card>
  );
}
