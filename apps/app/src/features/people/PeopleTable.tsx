import type { Person } from '@timesheet/core/api/people';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useNavigationText } from '../../navigation/text';
import { Avatar } from '../../ui/Avatar';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { AccessChip } from './AccessChip';
import { usePeopleText } from './text';

/** "Manager · 2 sites", "Client · Kestrel Events" */
export function useRoleLine(): (person: Person) => string {
  const t = usePeopleText();
  const roleName = useNavigationText();
  return ({ role, clientName, siteIds }) =>
    [roleName(role), clientName, siteIds && t('siteCount', { count: siteIds.length })]
      .filter(Boolean)
      .join(' · ');
}

export function PersonRow({
  person,
  subtitle,
}: {
  person: Person;
  subtitle: ReactNode;
}): ReactNode {
  const go = useGo();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={
        <Row wrap>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
          {person.inviteState !== 'joined' && <AccessChip person={person} />}
        </Row>
      }
      onPress={() => go('person', { id: person.id })}
    />
  );
}

function Identity({ name, email, signInName }: Person): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Stack gap="none" grow>
        <Text weight="500" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {email ?? signInName}
        </Text>
      </Stack>
    </Row>
  );
}

export function PeopleTable({
  people,
  onEndReached,
}: {
  people: Person[];
  onEndReached: () => void;
}): ReactNode {
  const t = usePeopleText();
  const format = useFormat();
  const go = useGo();
  const roleLine = useRoleLine();
  const someHave = (field: keyof Person): boolean => people.some((person) => person[field]);
  return (
    <DataTable
      label={t('title')}
      rows={people}
      keyOf={({ id }) => id}
      onRowPress={({ id }) => go('person', { id })}
      onEndReached={onEndReached}
      renderRow={(person) => <PersonRow person={person} subtitle={roleLine(person)} />}
      columns={[
        { title: t('name'), flex: 3, render: (person) => <Identity {...person} /> },
        { title: t('role'), flex: 2, render: roleLine },
        { title: t('access'), width: 150, render: (person) => <AccessChip person={person} /> },
        someHave('phone') && { title: t('phone'), width: 150, render: ({ phone }) => phone },
        someHave('payrollNumber') && {
          title: t('payrollNumber'),
          width: 124,
          render: ({ payrollNumber }) => payrollNumber,
        },
        someHave('contractMin') && {
          title: t('contract'),
          width: 124,
          align: 'right',
          render: ({ contractMin }) => (contractMin ? format.hours(contractMin) : null),
        },
        {
          title: t('hourlyCost'),
          width: 116,
          align: 'right',
          render: ({ hourlyCost }) => hourlyCost !== undefined && format.rate(hourlyCost),
        },
      ]}
    />
  );
}
