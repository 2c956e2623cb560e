import { ACTIVITY_KINDS, activityRoutes, type Activity } from '@timesheet/core/api/activity';
import { isLocalDate, weekOf } from '@timesheet/core/time/dates';
import ActivityIcon from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams, type Params } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { DateRangePicker } from '../../ui/DateRangePicker';
import { EmptyState } from '../../ui/EmptyState';
import { Filters } from '../../ui/Filters';
import { knownOption } from '../../ui/OptionList';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Tabs } from '../../ui/Tabs';
import { useMissionOptions } from '../missions/use-mission-options';
import { PersonFilter } from '../people/PersonFilter';
import { SiteFilter } from '../sites/SiteFilter';
import { EventTable } from './EventTable';
import { useActivityText } from './text';

const FILTERS = ['siteId', 'clientId', 'segmentId', 'missionId', 'userId', 'from', 'to'] as const;
type Name = (typeof FILTERS)[number] | 'kind';

function ActivityFilters({
  params,
  latest,
}: {
  params: Params<Name>;
  latest: Activity | undefined;
}): ReactNode {
  const t = useActivityText();
  const set = useSetParams<Name>();
  const today = useToday();
  const { weekStartsOn } = useSession().company;
  const missions = useMissionOptions(params.siteId);
  const { from = '', to = '' } = params;
  const range = isLocalDate(from) && isLocalDate(to) ? { from, to } : null;
  const count = FILTERS.filter((name) => name !== 'to' && params[name]).length;
  return (
    <Filters count={count}>
      {count > 0 && (
        <Button
          variant="link"
          label={t('clear')}
          onPress={() => set(Object.fromEntries(FILTERS.map((name) => [name, undefined])))}
        />
      )}
      <DateRangePicker
        label={range ? undefined : t('anyDate')}
        value={range ?? weekOf(today, weekStartsOn)}
        onChange={set}
        today={today}
        weekStartsOn={weekStartsOn}
      />
      <SiteFilter
        value={params.siteId}
        onChange={(siteId) => set({ siteId, missionId: undefined })}
      />
      {(missions.hasAny || !!params.missionId) && (
        <Select
          {...missions}
          label={t('mission')}
          noneLabel={t('everyMission')}
          known={knownOption(latest?.missionId, latest?.missionTitle)}
          value={params.missionId}
          onChange={(id) => set({ missionId: id ?? undefined })}
        />
      )}
      <PersonFilter value={params.userId} onChange={(userId) => set({ userId })} />
    </Filters>
  );
}

export function ActivityScreen(): ReactNode {
  const t = useActivityText();
  const params = useParams<Name>();
  const set = useSetParams<Name>();
  const seesAudit = useSession().user.role !== 'manager';
  const kind = ACTIVITY_KINDS.find((value) => value === params.kind);
  const events = useApiPages(activityRoutes.list, { query: { ...params, kind } });
  const kinds = (['all', ...ACTIVITY_KINDS] as const).filter(
    (value) => seesAudit || value !== 'admin',
  );
  const isFiltered = FILTERS.some((name) => params[name]);
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<ActivityFilters params={params} latest={events.data?.[0]} />}
      toolbar={
        <Tabs
          label={t('title')}
          options={kinds.map((value) => ({ value, label: t(value) }))}
          value={kind ?? 'all'}
          onChange={(value) => set({ kind: value === 'all' ? undefined : value })}
        />
      }
    >
      <QueryState
        query={events}
        empty={
          <EmptyState
            icon={ActivityIcon}
            title={t(isFiltered ? 'noResult' : 'empty')}
            message={t('emptyMessage')}
          />
        }
      >
        {(items) => (
          <EventTable events={items} isAudit={kind === 'admin'} onEndReached={events.loadMore} />
        )}
      </QueryState>
    </Screen>
  );
}
