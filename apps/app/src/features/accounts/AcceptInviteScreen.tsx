import { accountRoutes } from '@timesheet/core/api/accounts';
import type { ReactNode } from 'react';
import { NetworkError } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { useErrorText } from '../../i18n/error-text';
import { useGoBack, useParams, useSetParams } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Input } from '../../ui/Input';
import { Loading } from '../../ui/QueryState';
import { ChoosePasswordForm } from './ChoosePasswordForm';
import { Doorway } from './Doorway';
import { CODE_INPUT } from './input-kinds';
import { useAccountsText } from './text';

interface CodeFormProps {
  code: string;
  failure: Error | null;
  onSubmit: (values: { code: string }) => unknown;
}

function CodeForm({ code, failure, onSubmit }: CodeFormProps): ReactNode {
  const t = useAccountsText();
  const errorText = useErrorText();
  const form = useSchemaForm(accountRoutes.previewInvite.body, { code });
  return (
    <Form wide form={form} onSubmit={onSubmit} submitLabel={t('continue')}>
      {failure && <Banner tone="danger" message={errorText(failure)} />}
      <TextField
        {...CODE_INPUT}
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoFocus
      />
    </Form>
  );
}

export function AcceptInviteScreen(): ReactNode {
  const t = useAccountsText();
  const { code = '' } = useParams<'code'>();
  const setParams = useSetParams<'code'>();
  const invite = useApiQuery(
    accountRoutes.previewInvite,
    { body: { code } },
    { enabled: code !== '', persist: false, staleTime: Infinity },
  );
  const back = <Button variant="link" label={t('backToSignIn')} onPress={useGoBack('signIn')} />;

  if (!invite.data) {
    return (
      <Doorway title={t('joinTitle')} links={back}>
        {invite.isLoading ? (
          <Loading />
        ) : (
          <CodeForm
            code={code}
            failure={invite.isPaused ? new NetworkError('offline') : invite.error}
            onSubmit={(typed) => (typed.code === code ? invite.refetch() : setParams(typed))}
          />
        )}
      </Doorway>
    );
  }

  const { name, companyName, signInWith } = invite.data;
  return (
    <Doorway
      title={t('welcome', { name })}
      hint={t('joinHint', { company: companyName })}
      links={back}
    >
      <ChoosePasswordForm route={accountRoutes.acceptInvite} code={code} submitLabel={t('join')}>
        {/* A real input, so that a password manager saves the two together. */}
        <Field label={t('signInWith')}>
          <Input label={t('signInWith')} value={signInWith} autoComplete="username" readOnly />
        </Field>
      </ChoosePasswordForm>
    </Doorway>
  );
}
