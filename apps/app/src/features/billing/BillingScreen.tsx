import { hasRole, PAYROLL } from '@timesheet/core/roles';
import { MAX_REPORT_DAYS } from '@timesheet/core/api/dashboard';
import type { ReactNode } from 'react';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { DateRangePicker } from '../../ui/DateRangePicker';
import { Filters } from '../../ui/Filters';
import { Spacer } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Tabs } from '../../ui/Tabs';
import { useTheme } from '../../ui/theme';
import { ClientBacklogTable } from '../approvals/ClientBacklogTable';
import { ClientFilter } from '../clients/ClientFilter';
import { DraftList } from './DraftList';
import { IssueAllButton } from './IssueAllButton';
import { MarginReport } from './MarginReport';
import { SkippedDatesNotice } from './SkippedDatesNotice';
import { StatementList } from './StatementList';
import { useBillingText } from './text';
import { useBillingDates } from './use-billing-dates';
import { XeroButton } from './XeroDialog';

const TABS = ['drafts', 'statements', 'validations', 'margin'] as const;
type Param = 'tab' | 'from' | 'to' | 'clientId' | 'search';

function AgencyBilling(): ReactNode {
  const t = useBillingText();
  const { isPhone } = useTheme();
  const { user, company } = useSession();
  const today = useToday();
  const dates = useBillingDates();
  const { tab: asked, clientId, search = '' } = useParams<Param>();
  const set = useSetParams<Param>();
  const issues = hasRole(user, PAYROLL);
  const tabs = TABS.filter((name) => issues || name !== 'drafts');
  const tab = tabs.find((name) => name === asked) ?? (issues ? 'drafts' : 'validations');
  const filters = (
    <Filters count={[clientId, tab === 'margin' && search].filter(Boolean).length}>
      <ClientFilter value={clientId} onChange={(id) => set({ clientId: id })} />
      {tab === 'margin' && (
        <SearchField
          narrow
          value={search}
          onChange={(text) => set({ search: text || undefined })}
        />
      )}
    </Filters>
  );

  return (
    <Screen
      scroll={false}
      title={t('title')}
      actions={
        <>
          {tab === 'statements' && issues && <XeroButton />}
          {isPhone && filters}
        </>
      }
      primary={
        tab === 'drafts' && (
          <IssueAllButton
            filter={{ dates, clientId }}
            onIssued={() => set({ tab: 'statements', clientId: undefined })}
          />
        )
      }
      toolbar={
        <>
          <Tabs
            label={t('title')}
            options={tabs.map((value) => ({ value, label: t(value) }))}
            value={tab}
            onChange={(name) => set({ tab: name })}
          />
          {!isPhone && <Spacer />}
          {(tab === 'drafts' || tab === 'margin') && (
            <DateRangePicker
              value={dates}
              onChange={set}
              today={today}
              weekStartsOn={company.weekStartsOn}
              maxDays={MAX_REPORT_DAYS}
            />
          )}
          {!isPhone && filters}
        </>
      }
    >
      {tab === 'drafts' && <SkippedDatesNotice filter={{ dates, clientId }} onSelect={set} />}
      {tab === 'drafts' && <DraftList filter={{ dates, clientId }} />}
      {tab === 'statements' && <StatementList clientId={clientId} />}
      {tab === 'validations' && <ClientBacklogTable filterClientId={clientId} />}
      {tab === 'margin' && <MarginReport dates={dates} clientId={clientId} search={search} />}
    </Screen>
  );
}

export function BillingScreen(): ReactNode {
  const t = useBillingText();
  if (useSession().user.role !== 'client') return <AgencyBilling />;
  return (
    <Screen scroll={false} title={t('statements')}>
      <StatementList />
    </Screen>
  );
}
