import { approvalRoutes } from '@timesheet/core/api/approvals';
import { entryRoutes } from '@timesheet/core/api/entries';
import { hasRole, OFFICE, VALIDATORS } from '@timesheet/core/roles';
import { covers, isLocalDate, weekOf } from '@timesheet/core/time/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { useHasClients } from '../../navigation/use-has-clients';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Filters } from '../../ui/Filters';
import { Spacer } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { DecisionsProvider } from '../attendance/DecisionsProvider';
import { EntryPanel } from '../attendance/EntryPanel';
import { tally } from '../attendance/tally';
import { useAttendanceText } from '../attendance/text';
import { useOpenEntry } from '../attendance/use-open-entry';
import { ValidateCleanButton } from '../attendance/ValidateCleanButton';
import { ClientFilter } from '../clients/ClientFilter';
import { SiteFilter } from '../sites/SiteFilter';
import { useApprovalsText } from './text';
import { Legend, WeekGrid } from './WeekGrid';

type Param = 'date' | 'siteId' | 'clientId' | 'search' | 'entry';

const PEOPLE_PER_PAGE = 50;

function WeekFilters(): ReactNode {
  const { user } = useSession();
  const { siteId, clientId, search = '' } = useParams<Param>();
  const set = useSetParams<Param>();
  const hasClients = useHasClients() && hasRole(user, OFFICE);
  return (
    <>
      {hasClients && <ClientFilter value={clientId} onChange={(id) => set({ clientId: id })} />}
      <SiteFilter value={siteId} onChange={(id) => set({ siteId: id })} />
      <SearchField
        narrow
        value={search}
        onChange={(typed) => set({ search: typed || undefined })}
      />
    </>
  );
}

export function WeekScreen(): ReactNode {
  const t = useApprovalsText();
  const attendanceText = useAttendanceText();
  const format = useFormat();
  const go = useGo();
  const { isPhone } = useTheme();
  const { user, company } = useSession();
  const today = useToday();
  const { date = '', siteId, clientId, search } = useParams<Param>();
  const set = useSetParams<Param>();
  const week = weekOf(isLocalDate(date) ? date : today, company.weekStartsOn);
  const filter = { ...week, siteId, clientId, search };

  const query = { date: week.from, siteId, clientId, search, limit: PEOPLE_PER_PAGE };
  const people = useApiPages(approvalRoutes.week, { query });
  const summary = useApiQuery(entryRoutes.summary, {
    query: { ...filter, status: 'submitted' },
  }).data;
  const entries = people.data?.flatMap((person) => person.entries) ?? [];
  const opened = useOpenEntry(entries);
  const { count } = tally(summary);
  const flagged = tally(summary, { flagged: true }).count;
  const waiting = summary && (count > 0 ? t('toValidate', { count }) : t('allValidated'));
  const stepper = (
    <PeriodStepper
      unit="week"
      arrowsOnly={isPhone}
      value={week}
      onChange={({ from }) => set({ date: from, entry: undefined })}
    />
  );
  const reviewButton = flagged > 0 && (
    <Button
      icon={TriangleAlert}
      label={t('reviewFlagged', { count: flagged })}
      onPress={() => go('attendance', { ...filter, flagged: 'true' })}
    />
  );
  const validateButton = count > flagged && hasRole(user, VALIDATORS) && (
    <ValidateCleanButton filter={filter} count={count - flagged} shown={entries} />
  );
  const filterCount = [siteId, clientId, search].filter(Boolean).length;
  const clearFilters = (): void =>
    set({ siteId: undefined, clientId: undefined, search: undefined });

  return (
    <DecisionsProvider onDecided={opened.moveOn}>
      <Screen
        scroll={false}
        title={t('title')}
        subtitle={isPhone ? format.range(week) : waiting}
        actions={
          isPhone ? (
            <>
              {stepper}
              <Filters count={filterCount}>
                <WeekFilters />
              </Filters>
            </>
          ) : (
            reviewButton
          )
        }
        primary={validateButton || (isPhone && reviewButton)}
        toolbar={
          !isPhone && (
            <>
              {stepper}
              {!covers(week, today) && (
                <Button label={t('thisWeek')} onPress={() => set({ date: undefined })} />
              )}
              <Spacer />
              <WeekFilters />
            </>
          )
        }
        footer={<Legend />}
        detail={!!opened.id && <EntryPanel {...opened} id={opened.id} total={entries.length} />}
      >
        <QueryState
          query={people}
          empty={
            <EmptyState
              icon={CalendarCheck}
              title={t('emptyWeek')}
              message={t('emptyWeekHint')}
              action={
                filterCount > 0 && (
                  <Button label={attendanceText('clearFilters')} onPress={clearFilters} />
                )
              }
            />
          }
        >
          {(rows) => (
            <WeekGrid
              week={week}
              people={rows}
              openId={opened.id}
              onOpen={opened.open}
              onEndReached={people.loadMore}
            />
          )}
        </QueryState>
      </Screen>
    </DecisionsProvider>
  );
}
