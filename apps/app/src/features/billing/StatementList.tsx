import { statementRoutes, type Statement } from '@timesheet/core/api/statements';
import { statementNumber } from '@timesheet/core/billing/words';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Chip } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { useBillingText } from './text';

function Total({ statement: { voidedAt, total } }: { statement: Statement }): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  if (voidedAt) return <Chip tone="danger" label={t('isVoid')} />;
  return (
    <Text weight="500" tabular>
      {format.money(total)}
    </Text>
  );
}

export function StatementRow({ statement }: { statement: Statement }): ReactElement {
  const format = useFormat();
  const go = useGo();
  const isOwn = useSession().user.role === 'client';
  const number = statementNumber(statement.number);
  const dates = format.range(statement);
  return (
    <ListRow
      title={isOwn ? number : statement.clientName}
      subtitle={isOwn ? dates : `${number} · ${dates}`}
      trailing={<Total statement={statement} />}
      onPress={() => go('statement', { id: statement.id })}
    />
  );
}

export function StatementList({ clientId }: { clientId?: string }): ReactNode {
  const t = useBillingText();
  const format = useFormat();
  const go = useGo();
  const isAgency = useSession().user.role !== 'client';
  const pages = useApiPages(statementRoutes.list, { query: { clientId } });
  return (
    <QueryState
      query={pages}
      empty={
        <EmptyState icon={ReceiptText} title={t('noStatements')} message={t('noStatementsHint')} />
      }
    >
      {(statements) => (
        <DataTable
          label={t('statements')}
          rows={statements}
          keyOf={({ id }) => id}
          onRowPress={({ id }) => go('statement', { id })}
          onEndReached={pages.loadMore}
          renderRow={(statement) => <StatementRow statement={statement} />}
          columns={[
            { title: t('number'), width: 100, render: ({ number }) => statementNumber(number) },
            isAgency && { title: t('client'), flex: 2, render: ({ clientName }) => clientName },
            {
              title: t('dates'),
              flex: 1.5,
              render: (statement) => format.range(statement, 'year'),
            },
            {
              title: t('orderReference'),
              flex: 1.5,
              render: ({ orderReference }) => orderReference,
            },
            { title: t('issuedOn'), render: ({ issuedOn }) => format.date(issuedOn, 'year') },
            {
              title: t('hours'),
              width: 110,
              align: 'right',
              render: ({ billedMin }) => format.hours(billedMin),
            },
            {
              title: t('total'),
              width: 130,
              align: 'right',
              render: (statement) => <Total statement={statement} />,
            },
          ]}
        />
      )}
    </QueryState>
  );
}
