import { accountRoutes, PasswordChange } from '@timesheet/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useNavigationText } from '../../navigation/text';
import { useSession } from '../../session/session';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormDialog } from '../../ui/form/FormDialog';
import { PasswordField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ButtonRow, Row, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { NewPasswordField } from '../accounts/SecretFields';
import { useSecurityText } from './text';

function PhoneDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useSecurityText();
  const update = useApiMutation(accountRoutes.updateProfile);
  const form = useSchemaForm(accountRoutes.updateProfile.body, { phone: useSession().user.phone });
  return (
    <FormDialog
      size="small"
      title={t('changePhone')}
      form={form}
      onSubmit={(body) => update.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        nullable
        autoFocus
      />
    </FormDialog>
  );
}

function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useSecurityText();
  const change = useApiMutation(accountRoutes.changePassword, {
    onSuccess: () => toast(t('passwordChanged')),
  });
  const form = useSchemaForm(PasswordChange, { currentPassword: '', password: '' });
  return (
    <FormDialog
      size="small"
      title={t('changePassword')}
      form={form}
      onSubmit={(body) => change.mutateAsync({ body })}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('currentPassword')}
        autoFocus
      />
      <NewPasswordField control={form.control} name="password" label={t('newPassword')} />
    </FormDialog>
  );
}

export function ProfileCard(): ReactNode {
  const t = useSecurityText();
  const roleName = useNavigationText();
  const { user, company } = useSession();
  const [open, setOpen] = useState<'phone' | 'password'>();
  const close = (): void => setOpen(undefined);
  return (
    <Card title={t('profile')}>
      <Row gap="md">
        <Avatar inverse name={user.name} size={44} />
        <Stack gap="none" grow>
          <Text variant="heading">{user.name}</Text>
          <Text variant="caption" tone="muted">{`${roleName(user.role)} · ${company.name}`}</Text>
        </Stack>
      </Row>
      <Fact label={t('signInWith')}>{user.email ?? user.signInName}</Fact>
      <Fact label={t('phone')}>{user.phone ?? t('noPhone')}</Fact>
      <ButtonRow>
        <Button label={t('changePhone')} onPress={() => setOpen('phone')} />
        <Button label={t('changePassword')} onPress={() => setOpen('password')} />
      </ButtonRow>
      {open === 'phone' && <PhoneDialog onClose={close} />}
      {open === 'password' && <PasswordDialog onClose={close} />}
    </Card>
  );
}
