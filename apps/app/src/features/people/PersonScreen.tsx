import { peopleRoutes, type Person } from '@timesheet/core/api/people';
import { rateRoutes } from '@timesheet/core/api/rates';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList, useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { useParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { PersonAvailability } from '../absences/PersonAvailability';
import { PersonRulesCard } from '../labour/PersonRulesCard';
import { ContactActions } from '../messages/ContactActions';
import { RatesCard } from '../rates/RatesCard';
import { PersonSkills } from '../skills/PersonSkills';
import { AnonymiseCard } from '../privacy/AnonymiseCard';
import { AccessCard } from './AccessCard';
import { useRoleLine } from './PeopleTable';
import { PersonDialog } from './PersonDialog';
import { RecordsCard } from './RecordsCard';
import { usePeopleText } from './text';

interface CardProps {
  person: Person;
  isAdmin: boolean;
}

function DetailsCard({ person, isAdmin }: CardProps): ReactNode {
  const t = usePeopleText();
  const format = useFormat();
  const roleLine = useRoleLine();
  const [isEditing, setEditing] = useState(false);
  const { email, signInName, phone, language, payrollNumber, contractMin } = person;
  const facts = [
    ['role', roleLine(person)],
    ['email', email],
    ['signInName', signInName],
    ['phone', phone],
    ['language', language && LANGUAGE_NAMES[language]],
    ['payrollNumber', payrollNumber],
    ['contract', contractMin ? format.hours(contractMin) : null],
  ] as const;
  return (
    <Card
      title={t('details')}
      action={isAdmin && <Button label={t('edit')} onPress={() => setEditing(true)} />}
    >
      {facts.map(([label, value]) =>
        value ? (
          <Fact key={label} label={t(label)}>
            {value}
          </Fact>
        ) : null,
      )}
      {isEditing && <PersonDialog person={person} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function CostCard({ person, isAdmin }: CardProps): ReactNode {
  const t = usePeopleText();
  const params = { id: person.id };
  const update = useApiMutation(peopleRoutes.update);
  return (
    <RatesCard
      title={t('hourlyCost')}
      rates={useApiList(rateRoutes.ofPerson, { params })}
      whenMissing={t('costMissing')}
      onSave={
        isAdmin
          ? ({ amount, effectiveFrom }) =>
              update.mutateAsync({ params, body: { hourlyCost: amount, effectiveFrom } })
          : undefined
      }
    />
  );
}

export function PersonScreen(): ReactNode {
  const t = usePeopleText();
  const { user } = useSession();
  const isAdmin = user.role === 'admin';
  const { id = '' } = useParams<'id'>();
  const query = useApiQuery(peopleRoutes.get, { params: { id } });
  const { data } = query;
  return (
    <Screen
      title={data?.name ?? t('title')}
      subtitle={data?.active === false ? t('inactive') : undefined}
      actions={data?.active && data.id !== user.id && <ContactActions {...data} />}
    >
      <QueryState query={query}>
        {(person) => (
          <Columns shares={[1, 1]}>
            <Stack>
              <DetailsCard person={person} isAdmin={isAdmin && !person.anonymised} />
              {person.role !== 'client' && <RecordsCard person={person} />}
              {isAdmin && !person.anonymised && <AccessCard person={person} />}
              {isAdmin && !person.active && <AnonymiseCard person={person} />}
            </Stack>
            <Stack>
              {person.hourlyCost !== undefined && <CostCard person={person} isAdmin={isAdmin} />}
              {hasRole(user, PLANNERS) && person.hourlyCost !== undefined && (
                <>
                  <PersonSkills userId={person.id} />
                  <PersonAvailability userId={person.id} />
                </>
              )}
              {user.role !== 'manager' && person.role !== 'client' && (
                <PersonRulesCard userId={person.id} />
              )}
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
