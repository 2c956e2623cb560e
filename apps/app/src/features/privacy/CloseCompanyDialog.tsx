import { privacyRoutes, type Closure } from '@timesheet/core/api/privacy';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession, useSessionActions } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { FormDialog } from '../../ui/form/FormDialog';
import { PasswordField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { ArchiveButton } from './ArchiveButton';
import { usePrivacyText } from './text';

export function CloseCompanyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = usePrivacyText();
  const { name } = useSession().company;
  const { signOut } = useSessionActions();
  const form = useSchemaForm(privacyRoutes.closeCompany.body, {
    companyName: '',
    currentPassword: '',
  });
  const close = useApiMutation(privacyRoutes.closeCompany);

  async function submit(body: Closure): Promise<void> {
    await close.mutateAsync({ body });
    await signOut();
    toast(t('closed'));
  }

  return (
    <FormDialog
      title={t('close')}
      form={form}
      submitLabel={t('closeAction')}
      submitVariant="danger"
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>{t('closeHint')}</Text>
      <Banner tone="warning" message={t('closeWarning')} action={<ArchiveButton />} />
      <TextField
        control={form.control}
        name="companyName"
        label={t('closeName', { name })}
        autoComplete="off"
      />
      <PasswordField control={form.control} name="currentPassword" label={t('password')} />
    </FormDialog>
  );
}
