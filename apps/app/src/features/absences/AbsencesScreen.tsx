import { absenceRoutes } from '@timesheet/core/api/absences';
import type { LocalDate } from '@timesheet/core/time/dates';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { AbsenceDialog } from './AbsenceDialog';
import { AbsenceTable } from './AbsenceTable';
import { HandoverTable } from './HandoverTable';
import { useAbsenceText } from './text';
import { useWaitingRequests } from './use-waiting-requests';

function AbsencePages({ from }: { from?: LocalDate }): ReactNode {
  const t = useAbsenceText();
  const pages = useApiPages(absenceRoutes.list, {
    query: from ? { from, status: 'approved' } : {},
  });
  return (
    <QueryState query={pages} empty={<EmptyState icon={TreePalm} title={t('noAbsences')} />}>
      {(absences) => <AbsenceTable absences={absences} onEndReached={pages.loadMore} />}
    </QueryState>
  );
}

export function AbsencesScreen(): ReactNode {
  const t = useAbsenceText();
  const today = useToday();
  const { leave, handovers } = useWaitingRequests();
  const [isRecording, setRecording] = useState(false);
  const params = useParams<'tab'>();
  const setParams = useSetParams<'tab'>();
  const options = [
    { value: 'leave', label: t('leave'), count: leave.data?.length },
    { value: 'handovers', label: t('handovers'), count: handovers.length },
    { value: 'coming', label: t('coming') },
    { value: 'all', label: t('all') },
  ];
  const tab = options.find(({ value }) => value === params.tab)?.value ?? 'leave';
  const nothingWaits = <EmptyState icon={Inbox} title={t('nothingWaits')} />;

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={
        <Tabs
          label={t('title')}
          options={options}
          value={tab}
          onChange={(value) => setParams({ tab: value })}
        />
      }
      primary={
        <Button
          label={t('record')}
          icon={Plus}
          variant="primary"
          onPress={() => setRecording(true)}
        />
      }
    >
      {tab === 'leave' && (
        <QueryState query={leave} empty={nothingWaits}>
          {(absences) => <AbsenceTable absences={absences} />}
        </QueryState>
      )}
      {tab === 'handovers' &&
        (handovers.length > 0 ? <HandoverTable handovers={handovers} /> : nothingWaits)}
      {tab === 'coming' && <AbsencePages from={today} />}
      {tab === 'all' && <AbsencePages />}
      {isRecording && <AbsenceDialog forOthers onClose={() => setRecording(false)} />}
    </Screen>
  );
}
