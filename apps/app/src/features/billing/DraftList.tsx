import { statementRoutes, type Draft } from '@timesheet/core/api/statements';
import { sumMoney } from '@timesheet/core/money/amounts';
import type { DateRange } from '@timesheet/core/time/dates';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { toast, toastError } from '../../ui/toast';
import { useBillingText } from './text';

export const isIssuable = (draft: Draft): boolean => !draft.isEmpty && draft.unpricedMin === 0;

function useTotal(): (drafts: Draft[]) => string {
  const format = useFormat();
  const { currency } = useSession().company;
  return (drafts) =>
    format.money(
      sumMoney(
        drafts.map(({ total }) => total),
        currency,
      ),
    );
}

export function IssueAllButton({
  dates,
  onIssued,
}: {
  dates: DateRange;
  onIssued: () => void;
}): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const totalOf = useTotal();
  const ready = useApiList(statementRoutes.drafts, { query: dates }).data?.filter(isIssuable) ?? [];
  const issue = useApiMutation(statementRoutes.issue, {
    onSuccess({ items }) {
      toast(t('issued', { count: items.length }));
      onIssued();
    },
    onError: toastError,
  });
  if (ready.length === 0) return null;

  const label = t('issueAll', { count: ready.length });
  async function issueAll(): Promise<void> {
    const message = t('issueAllHint', {
      total: totalOf(ready),
      dates: format.range(dates, 'year'),
    });
    if (!(await confirm({ title: label, message, confirmLabel: label }))) return;
    const clients = ready.map(({ clientId, total }) => ({ clientId, expectedTotal: total }));
    issue.mutate({ body: { ...dates, clients } });
  }
  return (
    <Button
      variant="primary"
      icon={ReceiptText}
      label={label}
      loading={issue.isPending}
      onPress={() => void issueAll()}
    />
  );
}

function Notes({
  draft: { unpricedMin, waitingCount, hasAdjustments },
}: {
  draft: Draft;
}): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  return (
    <Row wrap gap="xs">
      {unpricedMin > 0 && (
        <Chip tone="danger" label={t('unpriced', { hours: format.hours(unpricedMin) })} />
      )}
      {waitingCount > 0 && <Chip tone="warning" label={t('waiting', { count: waitingCount })} />}
      {hasAdjustments && <Chip label={t('adjustments')} />}
    </Row>
  );
}

export function NothingToBill(): ReactNode {
  const t = useBillingText();
  return (
    <EmptyState icon={ReceiptText} title={t('nothingToBill')} message={t('nothingToBillHint')} />
  );
}

export function DraftList({ dates }: { dates: DateRange }): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const go = useGo();
  const totalOf = useTotal();
  return (
    <QueryState
      query={useApiList(statementRoutes.drafts, { query: dates })}
      empty={<NothingToBill />}
    >
      {(drafts) => (
        <DataTable
          label={t('drafts')}
          rows={drafts}
          keyOf={({ clientId }) => clientId}
          onRowPress={({ clientId }) => go('statementDraft', { id: clientId, ...dates })}
          columns={[
            {
              title: t('client'),
              flex: 2,
              render: ({ clientName }) => clientName,
              footer: t('beforeTax'),
            },
            {
              title: t('orderReference'),
              flex: 1.5,
              render: ({ orderReference }) => orderReference,
            },
            {
              title: t('notes'),
              hideTitle: true,
              flex: 3,
              render: (draft) => <Notes draft={draft} />,
            },
            {
              title: t('hours'),
              width: 110,
              align: 'right',
              render: ({ billedMin }) => format.hours(billedMin),
              footer: format.hours(drafts.reduce((sum, { billedMin }) => sum + billedMin, 0)),
            },
            {
              title: t('total'),
              width: 130,
              align: 'right',
              render: ({ total }) => format.money(total),
              footer: totalOf(drafts),
            },
          ]}
        />
      )}
    </QueryState>
  );
}
