import type { Person } from '@timesheet/core/api/people';
import { privacyRoutes } from '@timesheet/core/api/privacy';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { PasswordField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ActionCard } from './ActionCard';
import { usePrivacyText } from './text';

function AnonymiseDialog({
  person: { id, name },
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactNode {
  const t = usePrivacyText();
  const form = useSchemaForm(privacyRoutes.anonymise.body, { currentPassword: '' });
  const anonymise = useApiMutation(privacyRoutes.anonymise);
  return (
    <FormDialog
      size="small"
      title={t('anonymiseTitle', { name })}
      form={form}
      submitLabel={t('anonymise')}
      submitVariant="danger"
      onSubmit={(body) => anonymise.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('anonymiseWarning')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password')}
        autoFocus
      />
    </FormDialog>
  );
}

/** For an admin, on a deactivated person's page. */
export function AnonymiseCard({ person }: { person: Person }): ReactNode {
  const t = usePrivacyText();
  const [isAsking, setAsking] = useState(false);
  if (person.anonymised) return <Banner message={t('anonymised')} />;
  return (
    <>
      <ActionCard title={t('anonymise')} hint={t('anonymiseHint')}>
        <Button variant="dangerOutline" label={t('anonymise')} onPress={() => setAsking(true)} />
      </ActionCard>
      {isAsking && <AnonymiseDialog person={person} onClose={() => setAsking(false)} />}
    </>
  );
}
