import { missionRoutes } from '@timesheet/core/api/missions';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useListFilter } from '../../ui/use-list-filter';
import { SiteFilter } from '../sites/SiteFilter';
import { MissionDialog } from './MissionDialog';
import { MissionTable } from './MissionTable';
import { useMissionsText } from './text';

export function MissionsScreen(): ReactNode {
  const t = useMissionsText();
  const isPlanner = hasRole(useSession().user, PLANNERS);
  const [isAdding, setAdding] = useState(false);
  const { siteId } = useParams<'siteId'>();
  const setParams = useSetParams<'siteId'>();
  const filter = useListFilter();
  const query = { ...filter.query, siteId, progress: true, limit: 30 };
  const missions = useApiPages(missionRoutes.list, { query }, filter.readOptions);
  const empty = filter.renderEmpty({ icon: Briefcase, title: t('empty'), message: t('emptyHint') });
  return (
    <Screen
      title={t('missions')}
      scroll={false}
      primary={
        isPlanner && (
          <Button variant="primary" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
        )
      }
      toolbar={filter.renderToolbar(
        <SiteFilter value={siteId} onChange={(id) => setParams({ siteId: id })} />,
      )}
    >
      <QueryState query={missions} empty={empty}>
        {(rows) => <MissionTable missions={rows} onEndReached={missions.loadMore} />}
      </QueryState>
      {isAdding && <MissionDialog defaultSiteId={siteId} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
