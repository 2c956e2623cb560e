import { clientRoutes, type Client } from '@timesheet/core/api/clients';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useListFilter } from '../../ui/use-list-filter';
import { TransferButtons } from '../imports/transfer';
import { ClientDialog } from './ClientDialog';
import { useClientsText } from './text';

function ClientTable({
  clients,
  onEndReached,
}: {
  clients: Client[];
  onEndReached: () => void;
}): ReactNode {
  const t = useClientsText();
  const format = useFormat();
  const go = useGo();
  const open = ({ id }: Client): void => go('client', { id });
  const rate = ({ billRate }: Client): ReactNode =>
    billRate ? format.rate(billRate) : <Chip tone="warning" label={t('noRate')} />;
  return (
    <DataTable
      label={t('title')}
      rows={clients}
      keyOf={({ id }) => id}
      onRowPress={open}
      onEndReached={onEndReached}
      columns={[
        { title: t('name'), render: ({ name }) => <Text weight="500">{name}</Text> },
        {
          title: t('sites'),
          width: 120,
          align: 'right',
          render: ({ siteCount }) => format.number(siteCount),
        },
        { title: t('billRate'), width: 180, align: 'right', render: rate },
      ]}
      renderRow={(client) => (
        <ListRow
          title={client.name}
          subtitle={t('siteCount', { count: client.siteCount })}
          trailing={rate(client)}
          onPress={() => open(client)}
        />
      )}
    />
  );
}

export function ClientsScreen(): ReactNode {
  const t = useClientsText();
  const isAdmin = useSession().user.role === 'admin';
  const [isAdding, setAdding] = useState(false);
  const filter = useListFilter();
  const clients = useApiPages(clientRoutes.list, { query: filter.query }, filter.readOptions);
  const empty = filter.renderEmpty({
    icon: Building,
    title: t('empty'),
    message: isAdmin ? t('emptyMessage') : undefined,
  });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<TransferButtons kind="clients" />}
      primary={
        isAdmin && (
          <Button variant="primary" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
        )
      }
      toolbar={filter.renderToolbar()}
    >
      <QueryState query={clients} empty={empty}>
        {(rows) => <ClientTable clients={rows} onEndReached={clients.loadMore} />}
      </QueryState>
      {isAdding && <ClientDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
