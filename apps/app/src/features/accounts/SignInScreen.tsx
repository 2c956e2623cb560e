import { accountRoutes, CompanyChoices, SignIn } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { NetworkError } from '../../api/client';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useOnline } from '../../api/use-api';
import { useErrorText } from '../../i18n/error-text';
import { useGo } from '../../navigation/hooks';
import { useSessionActions, useSessionState } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/form/Form';
import { SelectField } from '../../ui/form/SelectField';
import { PasswordField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { KioskLink } from '../kiosks/KioskLink';
import { LeftBehind } from '../sync/LeftBehind';
import { Doorway } from './Doorway';
import { EMAIL_INPUT } from './input-kinds';
import { SecondFactorField } from './SecretFields';
import { useAccountsText } from './text';
import { useSecondStep } from './use-second-step';

function Situation({ isUnreachable }: { isUnreachable: boolean }): ReactNode {
  const t = useAccountsText();
  const errorText = useErrorText();
  const { endedBy } = useSessionState();
  if (!useOnline() || isUnreachable) {
    return <Banner tone="warning" icon={WifiOff} title={t('offline')} message={t('offlineHint')} />;
  }
  return (
    endedBy && (
      <Banner message={endedBy === 'unauthenticated' ? t('sessionEnded') : errorText(endedBy)} />
    )
  );
}

function OtherWaysIn(): ReactNode {
  const t = useAccountsText();
  const go = useGo();
  const service = useApiQuery(accountRoutes.service);
  return (
    <>
      <Button variant="link" label={t('haveCode')} onPress={() => go('acceptInvite')} />
      {service.data?.signUpOpen !== false && (
        <Button variant="link" label={t('newCompany')} onPress={() => go('signUp')} />
      )}
      <KioskLink />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const t = useAccountsText();
  const go = useGo();
  const { start } = useSessionActions();
  const signIn = useApiMutation(accountRoutes.signIn);
  const form = useSchemaForm(SignIn, { email: '', password: '' });
  const [companies, setCompanies] = useState<CompanyChoices>([]);
  const [isUnreachable, setUnreachable] = useState(false);
  const [needsCode, askOrThrow] = useSecondStep();

  function offerCompanies(choices: CompanyChoices): void {
    setCompanies(choices);
    form.setValue('companyId', choices[0]?.id);
  }

  async function submit(values: SignIn): Promise<void> {
    // The companies on offer belong to the address that was tried last.
    const isSameLogin = values.email === signIn.variables?.body.email;
    if (!isSameLogin) offerCompanies([]);
    setUnreachable(false);
    try {
      const body = isSameLogin ? values : { ...values, companyId: undefined };
      await start(await signIn.mutateAsync({ body }));
    } catch (error) {
      if (error instanceof NetworkError) setUnreachable(true);
      else if (error instanceof ApiError && error.problem === 'choose_company') {
        offerCompanies(v.parse(CompanyChoices, error.details.companies));
      } else askOrThrow(error);
    }
  }

  const { control } = form;
  return (
    <Doorway title={t('signIn')} links={<OtherWaysIn />}>
      <Situation isUnreachable={isUnreachable} />
      <LeftBehind />
      <Form wide form={form} onSubmit={submit} submitLabel={t('signIn')}>
        <TextField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('login')}
          autoComplete="username"
        />
        <PasswordField control={control} name="password" label={t('password')} />
        {companies.length > 0 && (
          <SelectField
            control={control}
            name="companyId"
            label={t('chooseCompany')}
            hint={t('chooseCompanyHint')}
            options={companies.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        {needsCode && <SecondFactorField control={control} name="secondFactor" autoFocus />}
      </Form>
      <Button variant="link" label={t('forgot')} onPress={() => go('forgotPassword')} />
    </Doorway>
  );
}
