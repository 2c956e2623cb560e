import { entryRoutes } from '@timesheet/core/api/entries';
import { hasRole, PLANNERS, VALIDATORS } from '@timesheet/core/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Filters } from '../../ui/Filters';
import { Spacer } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tabs, type Choice } from '../../ui/Tabs';
import { useTheme } from '../../ui/theme';
import { ListNotice } from '../entries/ListNotice';
import { DecisionsProvider } from './DecisionsProvider';
import { EntryPanel } from './EntryPanel';
import { EntryTable } from './EntryTable';
import { ActiveFilters, FilterControls } from './Filters';
import { HeaderActions } from './HeaderActions';
import { tally } from './tally';
import { useAttendanceText } from './text';
import { useAttendanceFilter, type AttendanceFilter, type View } from './use-attendance-filter';
import { useEntryList } from './use-entry-list';
import { useOpenEntry } from './use-open-entry';
import { ValidateCleanButton } from './ValidateCleanButton';
import { ValidateFlaggedButton } from './ValidateFlaggedButton';

const TABS = ['submitted', 'validated', 'rejected', 'open'] as const;

/** A conflict can sit on an entry validated or paid long ago, where no tab would bring it up. */
function ConflictNotice({ filter }: { filter: AttendanceFilter }): ReactNode {
  const t = useAttendanceText();
  const { count } = tally(useApiQuery(entryRoutes.summary, { query: { flag: 'conflict' } }).data);
  if (count === 0 || filter.asked.flag === 'conflict') return null;
  const review = (): void => {
    filter.clear();
    filter.change({ status: 'all', flag: 'conflict' });
  };
  return (
    <ListNotice
      message={t('conflicts', { count })}
      action={<Button size="small" label={t('review')} onPress={review} />}
    />
  );
}

function NoEntries({ filter }: { filter: AttendanceFilter }): ReactNode {
  const t = useAttendanceText();
  const isFiltered = Object.keys(filter.asked).length > 0;
  const state = filter.view === 'submitted' && !isFiltered ? 'allDone' : 'noEntries';
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t(state)}
      message={t(`${state}Hint`)}
      action={isFiltered && <Button label={t('clearFilters')} onPress={filter.clear} />}
    />
  );
}

export function AttendanceScreen(): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  const { user } = useSession();
  const { isPhone } = useTheme();
  const filter = useAttendanceFilter();
  const { view, asked, query } = filter;
  const list = useEntryList(query);
  const opened = useOpenEntry(list.data);

  const unsettled = useApiQuery(entryRoutes.summary, {
    query: { ...asked, status: 'unsettled' },
  }).data;
  const isUnsettled = view === 'submitted' || view === 'rejected' || view === 'open';
  const others = useApiQuery(entryRoutes.summary, { query }, { enabled: !isUnsettled }).data;
  const shown = isUnsettled ? tally(unsettled, { status: view }) : tally(others);
  const cleanCount = tally(unsettled, { status: 'submitted', flagged: false }).count;

  const tabs: Choice<View>[] = TABS.map((status) => ({
    value: status,
    label: t(status),
    count:
      (!isPhone && (status === view ? shown : tally(unsettled, { status })).count) || undefined,
  }));
  if (!TABS.some((status) => status === view))
    tabs.push({ value: view, label: t(view), count: shown.count });

  const hours = format.hours(shown.workedMin);
  const waiting = isPhone
    ? t('tally', { count: shown.count, flagged: shown.count - cleanCount })
    : t('waiting', { hours });
  const subtitle = view === 'submitted' ? waiting : t('group', { count: shown.count, hours });
  const offersBulk = view === 'submitted' && !!unsettled && hasRole(user, VALIDATORS);

  return (
    <DecisionsProvider onDecided={opened.moveOn}>
      <Screen
        title={t('title')}
        subtitle={shown.count > 0 && view !== 'open' ? subtitle : undefined}
        scroll={false}
        actions={
          <>
            <HeaderActions filter={asked} />
            {isPhone && (
              <Filters count={Object.keys(asked).length}>
                <FilterControls filter={filter} />
              </Filters>
            )}
          </>
        }
        primary={
          offersBulk &&
          (cleanCount > 0 ? (
            <ValidateCleanButton filter={asked} count={cleanCount} shown={list.data ?? []} />
          ) : (
            <ValidateFlaggedButton shown={list.data ?? []} />
          ))
        }
        toolbar={
          <>
            <Tabs
              label={t('status')}
              options={tabs}
              value={view}
              onChange={(status) => filter.change({ status })}
            />
            {!isPhone && <Spacer />}
            {!isPhone && <FilterControls filter={filter} />}
            <ActiveFilters filter={filter} sample={list.data?.[0]} />
          </>
        }
        detail={!!opened.id && <EntryPanel {...opened} id={opened.id} total={shown.count} />}
      >
        {hasRole(user, PLANNERS) && <ConflictNotice filter={filter} />}
        <QueryState query={list} empty={<NoEntries filter={filter} />}>
          {(entries) => (
            <EntryTable
              entries={entries}
              waiting={view === 'submitted' ? (unsettled ?? { groups: [] }) : undefined}
              openId={opened.id}
              onOpen={opened.open}
              onEndReached={list.loadMore}
            />
          )}
        </QueryState>
      </Screen>
    </DecisionsProvider>
  );
}
