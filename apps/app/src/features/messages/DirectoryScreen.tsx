import { messageRoutes } from '@timesheet/core/api/messages';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useNavigationText } from '../../navigation/text';
import { useSession } from '../../session/session';
import { Avatar } from '../../ui/Avatar';
import { DataTable } from '../../ui/DataTable';
import { DetailPanel } from '../../ui/DetailPanel';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { Fact, ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { ContactActions } from './ContactActions';
import { useMessagesText } from './text';
import { useContact } from './use-contact';

export function DirectoryScreen(): ReactNode {
  const t = useMessagesText();
  const roleText = useNavigationText();
  const seesPhones = useSession().user.role !== 'client';
  const setParams = useSetParams<'person'>();
  const person = useContact(useParams<'person'>().person);
  const [search, setSearch] = useState('');
  const contacts = useApiPages(
    messageRoutes.contacts,
    { query: { search } },
    { keepPrevious: true, persist: !search },
  );

  const profile = person && (
    <DetailPanel
      title={t('profile')}
      onClose={() => setParams({ person: undefined })}
      footer={<ContactActions {...person} worded />}
    >
      <Row gap="md">
        <Avatar name={person.name} size={44} />
        <Stack gap="none" grow>
          <Text variant="heading">{person.name}</Text>
          <Text tone="muted">{roleText(person.role)}</Text>
        </Stack>
      </Row>
      {seesPhones && <Fact label={t('phone')}>{person.phone ?? t('noPhone')}</Fact>}
    </DetailPanel>
  );
  const empty = search ? (
    <EmptyState title={t('noMatch')} />
  ) : (
    <EmptyState icon={BookUser} title={t('nobody')} message={t('nobodyHint')} />
  );
  return (
    <Screen
      scroll={false}
      title={t('directory')}
      toolbar={<SearchField value={search} onChange={setSearch} />}
      detail={profile}
    >
      <QueryState query={contacts} empty={empty}>
        {(rows) => (
          <DataTable
            label={t('directory')}
            rows={rows}
            keyOf={({ id }) => id}
            activeKey={person?.id}
            onRowPress={({ id }) => setParams({ person: id })}
            onEndReached={contacts.loadMore}
            columns={[
              {
                title: t('name'),
                flex: 2,
                render: ({ name }) => (
                  <Row>
                    <Avatar name={name} />
                    <Text grow weight="500" numberOfLines={1}>
                      {name}
                    </Text>
                  </Row>
                ),
              },
              { title: t('role'), render: ({ role }) => roleText(role) },
              seesPhones && { title: t('phone'), render: ({ phone }) => phone },
              {
                title: t('contact'),
                width: 100,
                render: (contact) => <ContactActions {...contact} />,
              },
            ]}
            renderRow={(contact) => (
              <ListRow
                leading={<Avatar name={contact.name} />}
                title={
                  <Text weight="600" numberOfLines={2}>
                    {contact.name}
                  </Text>
                }
                subtitle={roleText(contact.role)}
                actions={<ContactActions {...contact} />}
                onPress={() => setParams({ person: contact.id })}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
