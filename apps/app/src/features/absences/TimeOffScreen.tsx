import { absenceRoutes } from '@timesheet/core/api/absences';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { AbsenceDialog } from './AbsenceDialog';
import { AbsenceTable } from './AbsenceTable';
import { useAbsenceText } from './text';

export function TimeOffScreen(): ReactNode {
  const t = useAbsenceText();
  const [isAsking, setAsking] = useState(false);
  const pages = useApiPages(absenceRoutes.list, { query: { userId: useSession().user.id } });
  return (
    <Screen
      title={t('timeOff')}
      scroll={false}
      primary={
        <Button label={t('ask')} icon={Plus} variant="primary" onPress={() => setAsking(true)} />
      }
    >
      <QueryState
        query={pages}
        empty={<EmptyState icon={TreePalm} title={t('none')} message={t('noneWhy')} />}
      >
        {(absences) => <AbsenceTable own absences={absences} onEndReached={pages.loadMore} />}
      </QueryState>
      {isAsking && <AbsenceDialog onClose={() => setAsking(false)} />}
    </Screen>
  );
}
