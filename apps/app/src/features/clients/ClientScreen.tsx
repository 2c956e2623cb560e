import { clientRoutes, type Client } from '@timesheet/core/api/clients';
import { peopleRoutes } from '@timesheet/core/api/people';
import { rateRoutes } from '@timesheet/core/api/rates';
import { siteRoutes } from '@timesheet/core/api/sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList, useApiQuery } from '../../api/queries';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BillingTermsCard } from '../billing/BillingTermsCard';
import { SpecialRatesCard } from '../billing/SpecialRatesCard';
import { PersonRow } from '../people/PeopleTable';
import { PersonDialog } from '../people/PersonDialog';
import { useInviteOutcome } from '../people/use-invite-outcome';
import { RatesCard } from '../rates/RatesCard';
import { ClientDialog } from './ClientDialog';
import { useClientsText } from './text';

interface CardProps {
  client: Client;
  isAdmin: boolean;
}

function NoneYet({ message }: { message: string }): ReactNode {
  return (
    <Stack padding="lg">
      <Text tone="muted">{message}</Text>
    </Stack>
  );
}

function BillRateCard({ client, isAdmin }: CardProps): ReactNode {
  const t = useClientsText();
  const params = { id: client.id };
  const update = useApiMutation(clientRoutes.update);
  return (
    <RatesCard
      title={t('billRate')}
      rates={useApiList(rateRoutes.ofClient, { params })}
      whenMissing={t('rateMissing')}
      onSave={
        isAdmin
          ? ({ amount, effectiveFrom }) =>
              update.mutateAsync({ params, body: { billRate: amount, effectiveFrom } })
          : undefined
      }
    />
  );
}

function SitesCard({ client }: Pick<CardProps, 'client'>): ReactNode {
  const t = useClientsText();
  const go = useGo();
  const query = useApiList(siteRoutes.list, { query: { clientId: client.id, active: true } });
  return (
    <Card flush title={t('sites')}>
      <QueryState query={query} empty={<NoneYet message={t('noSites')} />}>
        {(sites) =>
          sites.map(({ id, name, address }) => (
            <ListRow
              key={id}
              icon={MapPin}
              title={name}
              subtitle={address}
              onPress={() => go('sites', { siteId: id })}
            />
          ))
        }
      </QueryState>
    </Card>
  );
}

function UsersCard({ client, isAdmin }: CardProps): ReactNode {
  const t = useClientsText();
  // A URL parameter, so that Billing can link to the open dialog.
  const isInviting = useParams<'invite'>().invite !== undefined && isAdmin;
  const setParams = useSetParams<'invite'>();
  const [inviteDialog, showInvite] = useInviteOutcome();
  const users = useApiList(peopleRoutes.list, { query: { clientId: client.id, active: true } });
  return (
    <>
      <Card
        flush
        title={t('users')}
        action={
          isAdmin &&
          client.active && (
            <Button label={t('inviteUser')} onPress={() => setParams({ invite: 'true' })} />
          )
        }
      >
        <QueryState query={users} empty={<NoneYet message={t('noUsers')} />}>
          {(people) =>
            people.map((person) => (
              <PersonRow key={person.id} person={person} subtitle={person.email} />
            ))
          }
        </QueryState>
      </Card>
      {isInviting ? (
        <PersonDialog
          person={{ role: 'client', clientId: client.id, clientName: client.name }}
          onInvited={showInvite}
          onClose={() => setParams({ invite: undefined })}
        />
      ) : (
        inviteDialog
      )}
    </>
  );
}

export function ClientScreen(): ReactNode {
  const t = useClientsText();
  const isAdmin = useSession().user.role === 'admin';
  const [isEditing, setEditing] = useState(false);
  const { id = '' } = useParams<'id'>();
  const query = useApiQuery(clientRoutes.get, { params: { id } });
  const { data } = query;
  return (
    <Screen
      narrow
      title={data?.name ?? t('title')}
      subtitle={data?.active === false ? t('inactive') : undefined}
      actions={isAdmin && data && <Button label={t('edit')} onPress={() => setEditing(true)} />}
    >
      <QueryState query={query}>
        {(client) => (
          <>
            <BillRateCard client={client} isAdmin={isAdmin} />
            <SpecialRatesCard clientId={client.id} isAdmin={isAdmin} />
            <BillingTermsCard clientId={client.id} isAdmin={isAdmin} />
            <SitesCard client={client} />
            <UsersCard client={client} isAdmin={isAdmin} />
            {isEditing && <ClientDialog client={client} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
