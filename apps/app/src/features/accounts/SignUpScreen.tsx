import { accountRoutes, SignUp } from '@timesheet/core/api/accounts';
import { currencyForZone } from '@timesheet/core/money/currencies';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useErrorText } from '../../i18n/error-text';
import { useLanguage } from '../../i18n/language';
import { useGoBack } from '../../navigation/hooks';
import { usePlatform } from '../../platform/platform';
import { useSessionActions } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Doorway } from './Doorway';
import { EMAIL_INPUT } from './input-kinds';
import { NewPasswordField } from './SecretFields';
import { useAccountsText } from './text';

function SignUpForm(): ReactNode {
  const t = useAccountsText();
  const language = useLanguage();
  const { timeZone, currency } = usePlatform().device;
  const { start } = useSessionActions();
  const signUp = useApiMutation(accountRoutes.signUp);
  const form = useSchemaForm(SignUp, {
    companyName: '',
    name: '',
    email: '',
    password: '',
    timeZone,
    currency: currencyForZone(timeZone) ?? currency ?? undefined,
  });
  const submit = async (values: SignUp): Promise<void> =>
    start(await signUp.mutateAsync({ body: { ...values, language } }));

  const { control } = form;
  return (
    <Form wide form={form} onSubmit={submit} submitLabel={t('signUp')}>
      <TextField
        control={control}
        name="companyName"
        label={t('companyName')}
        autoComplete="organization"
        autoFocus
      />
      <TextField
        control={control}
        name="name"
        label={t('yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        autoComplete="email"
      />
      <NewPasswordField control={control} name="password" label={t('password')} />
    </Form>
  );
}

export function SignUpScreen(): ReactNode {
  const t = useAccountsText();
  const errorText = useErrorText();
  const goBack = useGoBack('signIn');
  const isClosed = useApiQuery(accountRoutes.service).data?.signUpOpen === false;
  return (
    <Doorway
      title={t('signUpTitle')}
      hint={isClosed ? undefined : t('signUpHint')}
      links={<Button variant="link" label={t('haveAccount')} onPress={goBack} />}
    >
      {isClosed ? <Banner message={errorText('sign_up_closed')} /> : <SignUpForm />}
    </Doorway>
  );
}
