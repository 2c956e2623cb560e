import type { ClockPerson } from '@timesheet/core/api/clock';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { PersonPicker } from '../people/PersonPicker';
import { useKiosksText } from './admin-text';
import { SecretDialog } from './SecretDialog';

export function SitePins({ siteId }: { siteId: string }): ReactNode {
  const t = useKiosksText();
  const [search, setSearch] = useState('');
  const [issued, setIssued] = useState<{ name: string; pin: string } | null>(null);
  const people = useApiPages(
    kioskRoutes.people,
    { params: { id: siteId }, query: { search, limit: 30 } },
    { keepPrevious: true },
  );
  const issuePin = useApiMutation(kioskRoutes.issuePin, { onError: toastError });

  async function issue({ id, name }: ClockPerson, mayHaveOne: boolean): Promise<void> {
    const question = {
      title: t('reissueTitle', { name }),
      message: t('reissueMessage'),
      confirmLabel: t('reissue'),
    };
    if (mayHaveOne && !(await confirm(question))) return;
    issuePin.mutate(
      { params: { id }, body: { siteId } },
      { onSuccess: ({ pin }) => setIssued({ name, pin }) },
    );
  }

  return (
    <Section title={t('pins')}>
      <Text variant="caption" tone="muted">
        {t('pinsHint')}
      </Text>
      {(people.hasNextPage || search !== '') && (
        <SearchField wide value={search} onChange={setSearch} />
      )}
      <QueryState query={people}>
        {(items) =>
          items.length > 0 && (
            <Card flush>
              {items.map((person) => {
                const label = t(person.hasPin ? 'reissue' : 'issue');
                return (
                  <ListRow
                    key={person.id}
                    title={person.name}
                    subtitle={t(person.hasPin ? 'hasPin' : 'noPin')}
                    actions={
                      <Button
                        label={label}
                        aria-label={`${label}, ${person.name}`}
                        onPress={() => void issue(person, person.hasPin)}
                      />
                    }
                  />
                );
              })}
            </Card>
          )
        }
      </QueryState>
      <PersonPicker label={t('someoneElse')} onPick={(person) => void issue(person, true)} />
      {issued && (
        <SecretDialog
          title={t('pinTitle', { name: issued.name })}
          steps={t('pinSteps')}
          secret={issued.pin}
          onClose={() => setIssued(null)}
        />
      )}
    </Section>
  );
}
