import type { Draft } from '@timesheet/core/api/statements';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Chip } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { sumDrafts, useDrafts, type DraftFilter } from './drafts';
import { useBillingText } from './text';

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

export function DraftList({ filter }: { filter: DraftFilter }): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const go = useGo();
  const { currency } = useSession().company;
  return (
    <QueryState query={useDrafts(filter)} empty={<NothingToBill />}>
      {(drafts) => (
        <DataTable
          label={t('drafts')}
          rows={drafts}
          keyOf={({ clientId }) => clientId}
          onRowPress={({ clientId }) => go('statementDraft', { id: clientId, ...filter.dates })}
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
              footer: format.money(sumDrafts(drafts, currency)),
            },
          ]}
        />
      )}
    </QueryState>
  );
}
