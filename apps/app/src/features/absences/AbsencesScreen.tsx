import { absenceRoutes, type Absence } from '@timesheet/core/api/absences';
import type { RouteInput } from '@timesheet/core/api/route';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Spacer } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useTheme } from '../../ui/theme';
import { PersonFilter } from '../people/PersonFilter';
import { AbsenceDialog } from './AbsenceDialog';
import { AbsenceTable } from './AbsenceTable';
import { HandoverTable } from './HandoverTable';
import { useAbsenceText } from './text';
import { useWaitingRequests } from './use-waiting-requests';

const TABS = ['leave', 'handovers', 'coming', 'all'] as const;

type AbsenceQuery = RouteInput<typeof absenceRoutes.list>['query'];

function AbsenceList({ query, empty }: { query: AbsenceQuery; empty: ReactNode }): ReactNode {
  const pages = useApiPages(absenceRoutes.list, { query });
  return (
    <QueryState query={pages} empty={empty}>
      {(absences) => <AbsenceTable absences={absences} onEndReached={pages.loadMore} />}
    </QueryState>
  );
}

/** `?tab=` is one of `TABS`, and `?userId=` filters absences to one person. */
export function AbsencesScreen(): ReactNode {
  const t = useAbsenceText();
  const today = useToday();
  const { isPhone } = useTheme();
  const { leave, handovers } = useWaitingRequests();
  const [isRecording, setRecording] = useState(false);
  const { tab: requestedTab, userId } = useParams<'tab' | 'userId'>();
  const setParams = useSetParams<'tab' | 'userId'>();
  const tab = TABS.find((value) => value === requestedTab) ?? 'leave';
  const options = [
    { value: 'leave', label: t('leave'), count: leave.data?.length || undefined },
    { value: 'handovers', label: t('handovers'), count: handovers.data?.length || undefined },
    { value: 'coming', label: t('coming') },
    { value: 'all', label: t('all') },
  ];
  const noRequests = (
    <EmptyState icon={Inbox} title={t('nothingWaits')} message={t('nothingWaitsHint')} />
  );
  const noAbsences = (
    <EmptyState icon={TreePalm} title={t('noAbsences')} message={t('noAbsencesHint')} />
  );

  function showAbsence(absence: Absence): void {
    setParams({ tab: 'all', userId: userId ? absence.userId : undefined });
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={
        <>
          <Tabs
            label={t('title')}
            options={options}
            value={tab}
            onChange={(value) => setParams({ tab: value })}
          />
          {!isPhone && <Spacer />}
          {tab !== 'handovers' && (
            <PersonFilter value={userId} onChange={(id) => setParams({ userId: id })} />
          )}
        </>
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
        <AbsenceList query={{ userId, status: 'requested' }} empty={noRequests} />
      )}
      {tab === 'handovers' && (
        <QueryState query={handovers} empty={noRequests}>
          {(rows) => <HandoverTable handovers={rows} />}
        </QueryState>
      )}
      {tab === 'coming' && (
        <AbsenceList query={{ userId, from: today, status: 'approved' }} empty={noAbsences} />
      )}
      {tab === 'all' && <AbsenceList query={{ userId }} empty={noAbsences} />}
      {isRecording && (
        <AbsenceDialog
          forOthers
          defaultUserId={userId}
          onSaved={showAbsence}
          onClose={() => setRecording(false)}
        />
      )}
    </Screen>
  );
}
