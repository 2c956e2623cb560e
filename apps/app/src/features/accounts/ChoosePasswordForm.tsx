import { PasswordByCode, type accountRoutes } from '@timesheet/core/api/accounts';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useLanguage } from '../../i18n/language';
import { useReplace } from '../../navigation/hooks';
import { useSessionActions, useSessionState } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Form } from '../../ui/form/Form';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { NewPasswordField, SecondFactorField } from './SecretFields';
import { useAccountsText } from './text';
import { useSecondStep } from './use-second-step';

interface ChoosePasswordFormProps {
  route: (typeof accountRoutes)['acceptInvite' | 'resetPassword'];
  code: string;
  submitLabel: string;
  children?: ReactNode;
}

/** Spends an invite's or a reset link's code on a new password, then signs in. */
export function ChoosePasswordForm({
  route,
  code,
  submitLabel,
  children,
}: ChoosePasswordFormProps): ReactNode {
  const t = useAccountsText();
  const language = useLanguage();
  const replace = useReplace();
  const { session } = useSessionState();
  const { start } = useSessionActions();
  const choose = useApiMutation(route);
  const form = useSchemaForm(PasswordByCode, { code, password: '' });
  const [needsCode, askOrThrow] = useSecondStep();

  async function submit(values: PasswordByCode): Promise<void> {
    const signedIn = await choose.mutateAsync({ body: { ...values, language } });
    replace('home');
    await start(signedIn);
  }

  return (
    <Form
      wide
      form={form}
      onSubmit={(values) => submit(values).catch(askOrThrow)}
      submitLabel={submitLabel}
    >
      {session && <Banner message={t('replacesSession', { name: session.user.name })} />}
      {children}
      <NewPasswordField control={form.control} name="password" label={t('newPassword')} autoFocus />
      {needsCode && <SecondFactorField control={form.control} name="secondFactor" autoFocus />}
    </Form>
  );
}
