import { clockRoutes } from '@timesheet/core/api/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { useClockText } from '../clock/text';
import { useClockSites } from '../clock/use-clock-sites';
import { CrewClock } from './CrewClock';
import { useCrewText } from './text';
import { useCrewSites } from './use-crew-sites';

export function CrewScreen(): ReactNode {
  const t = useCrewText();
  const clockText = useClockText();
  const { siteIds } = useSession().user;
  const setParams = useSetParams<'siteId'>();
  const { sites, likelyIds, keepChoice } = useCrewSites();
  const { source } = useClockSites();
  const id = useParams<'siteId'>().siteId ?? likelyIds[0] ?? '';
  const plan = useApiQuery(clockRoutes.plan);
  const crew = useApiQuery(clockRoutes.crew, { params: { id } }, { enabled: id !== '' });

  function choose(siteId: string | null): void {
    if (!siteId) return;
    keepChoice(siteId);
    setParams({ siteId });
  }
  const options = source.options.filter(({ value }) => siteIds?.includes(value) ?? true);
  const toolbar = sites.length > 1 && (
    <Select
      {...source}
      options={options}
      icon={MapPin}
      label={t('site')}
      value={id}
      onChange={choose}
    />
  );

  if (crew.data)
    return (
      <CrewClock key={id} roster={crew.data} readAtMs={crew.dataUpdatedAt} toolbar={toolbar} />
    );
  return (
    <Screen title={t('title')} toolbar={toolbar}>
      <QueryState<unknown> query={id || sites.length > 0 ? crew : plan}>
        {() => (
          <EmptyState
            icon={MapPin}
            title={clockText('noSites')}
            message={clockText('noSitesHint')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
