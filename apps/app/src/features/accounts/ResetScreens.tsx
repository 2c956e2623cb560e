import { accountRoutes } from '@timesheet/core/api/accounts';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useGoBack, useParams, useReplace } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ChoosePasswordForm } from './ChoosePasswordForm';
import { Doorway } from './Doorway';
import { EMAIL_INPUT } from './input-kinds';
import { useAccountsText } from './text';

export function ForgotPasswordScreen(): ReactNode {
  const t = useAccountsText();
  const isMailOff = useApiQuery(accountRoutes.service).data?.mailEnabled === false;
  const request = useApiMutation(accountRoutes.requestReset);
  const form = useSchemaForm(accountRoutes.requestReset.body, { email: '' });
  const back = <Button variant="link" label={t('backToSignIn')} onPress={useGoBack('signIn')} />;

  if (isMailOff) {
    return (
      <Doorway title={t('forgotTitle')} links={back}>
        <Banner message={t('mailOff')} />
      </Doorway>
    );
  }
  if (request.isSuccess) {
    return (
      <Doorway title={t('linkSent')} links={back}>
        <Banner tone="success" message={t('linkSentHint', request.variables.body)} />
      </Doorway>
    );
  }
  return (
    <Doorway title={t('forgotTitle')} hint={t('forgotHint')} links={back}>
      <Form
        wide
        form={form}
        onSubmit={(body) => request.mutateAsync({ body })}
        submitLabel={t('sendLink')}
      >
        <TextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('email')}
          hint={t('noEmail')}
          autoComplete="email"
          autoFocus
        />
      </Form>
    </Doorway>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const t = useAccountsText();
  const replace = useReplace();
  const { code } = useParams<'code'>();
  if (!code) return <ForgotPasswordScreen />;
  return (
    <Doorway
      title={t('resetTitle')}
      hint={t('resetHint')}
      links={
        <Button variant="link" label={t('newLink')} onPress={() => replace('forgotPassword')} />
      }
    >
      <ChoosePasswordForm
        route={accountRoutes.resetPassword}
        code={code}
        submitLabel={t('reset')}
      />
    </Doorway>
  );
}
