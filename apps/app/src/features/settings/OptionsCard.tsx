import { companyRoutes, type CompanyChanges } from '@timesheet/core/api/company';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useErrorText } from '../../i18n/error-text';
import { useGo } from '../../navigation/hooks';
import { useSession, useSessionActions } from '../../session/session';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { toast, toastError } from '../../ui/toast';
import { Switch } from '../../ui/Toggles';
import { useSettingsText } from './text';

/** Each switch takes effect at once. */
export function OptionsCard(): ReactNode {
  const t = useSettingsText();
  const errorText = useErrorText();
  const go = useGo();
  const { user, company } = useSession();
  const update = useApiMutation(companyRoutes.update, {
    onSuccess: useSessionActions().verify,
    onError: toastError,
  });
  const shown = { ...company, ...(update.isPending && update.variables.body) };
  const change = (body: CompanyChanges): void => update.mutate({ body });

  async function setAgencyMode(isOn: boolean): Promise<void> {
    const question = {
      title: t('directTitle'),
      message: t('directMessage'),
      confirmLabel: t('directConfirm'),
    };
    if (isOn || (await confirm(question))) change({ mode: isOn ? 'agency' : 'direct' });
  }

  function setTwoStep(twoStepRequired: boolean): void {
    if (user.twoStepEnabled) change({ twoStepRequired });
    else
      toast(errorText('own_two_step_first'), {
        label: t('myAccount'),
        onPress: () => go('account'),
      });
  }

  return (
    <Card title={t('options')}>
      <Switch
        label={t('mode')}
        hint={t('agencyHint')}
        checked={shown.mode === 'agency'}
        onChange={(isOn) => void setAgencyMode(isOn)}
      />
      <Switch
        label={t('locationEnabled')}
        hint={t('locationHint')}
        checked={shown.locationEnabled}
        onChange={(locationEnabled) => change({ locationEnabled })}
      />
      <Switch
        label={t('twoStepRequired')}
        hint={t('twoStepHint')}
        checked={shown.twoStepRequired}
        onChange={setTwoStep}
      />
    </Card>
  );
}
