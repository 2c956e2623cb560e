import { Order, statementRoutes, type Draft } from '@timesheet/core/api/statements';
import { only } from '@timesheet/core/lists';
import type { DateRange } from '@timesheet/core/time/dates';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, useParams, useReplace } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { NothingToBill } from './DraftList';
import { isIssuable } from './drafts';
import { FactStrip } from './FactStrip';
import { LinesTable } from './LinesTable';
import { useBillingText } from './text';
import { useBillingDates } from './use-billing-dates';

interface DraftProps {
  draft: Draft;
  dates: DateRange;
}

function Warnings({
  draft: { clientId, unpricedMin, waitingCount },
  dates,
}: DraftProps): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const go = useGo();
  const isAdmin = useSession().user.role === 'admin';
  return (
    <>
      {unpricedMin > 0 && (
        <Banner
          tone="danger"
          message={t('unpricedHint', { hours: format.hours(unpricedMin) })}
          action={
            isAdmin && (
              <Button label={t('setRate')} onPress={() => go('client', { id: clientId })} />
            )
          }
        />
      )}
      {waitingCount > 0 && (
        <Banner
          tone="warning"
          title={t('waiting', { count: waitingCount })}
          message={t('waitingHint')}
          action={
            <Button label={t('review')} onPress={() => go('attendance', { ...dates, clientId })} />
          }
        />
      )}
    </>
  );
}

function IssueDialog({ draft, dates, onClose }: DraftProps & { onClose: () => void }): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const replace = useReplace();
  const { clientId, clientName, orderReference, total } = draft;
  const form = useSchemaForm(Order, { clientId, orderReference, expectedTotal: total });
  const issue = useApiMutation(statementRoutes.issue, {
    onSuccess: ({ items }) => replace('statement', { id: only(items).id }),
  });
  return (
    <FormDialog
      size="small"
      title={t('issue')}
      subtitle={clientName}
      form={form}
      submitLabel={t('issue')}
      onSubmit={(order) => issue.mutateAsync({ body: { ...dates, clients: [order] } })}
      onClose={onClose}
    >
      <Banner
        message={t('issueAllHint', {
          total: format.money(total),
          dates: format.range(dates, 'year'),
        })}
      />
      <TextField control={form.control} name="orderReference" label={t('orderReference')} />
    </FormDialog>
  );
}

export function DraftScreen(): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const dates = useBillingDates();
  const { id = '' } = useParams<'id'>();
  const preview = useApiQuery(
    statementRoutes.preview,
    { params: { id }, query: dates },
    { persist: false },
  );
  const [issuing, setIssuing] = useState<Draft>();
  const { data } = preview;
  return (
    <Screen
      scroll={false}
      title={data?.clientName ?? t('statement')}
      subtitle={t('preview')}
      primary={
        data &&
        isIssuable(data) && (
          <Button variant="primary" label={t('issue')} onPress={() => setIssuing(data)} />
        )
      }
    >
      <QueryState query={preview}>
        {(draft) => (
          <>
            <FactStrip
              facts={[
                [t('dates'), format.range(dates, 'year')],
                [t('orderReference'), draft.orderReference || '–'],
                [t('hours'), format.hours(draft.billedMin)],
                [t('beforeTax'), format.money(draft.total)],
              ]}
            >
              <Warnings draft={draft} dates={dates} />
            </FactStrip>
            {draft.isEmpty ? <NothingToBill /> : <LinesTable {...draft} />}
          </>
        )}
      </QueryState>
      {issuing && (
        <IssueDialog draft={issuing} dates={dates} onClose={() => setIssuing(undefined)} />
      )}
    </Screen>
  );
}
