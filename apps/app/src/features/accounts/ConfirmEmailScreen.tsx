import { accountRoutes } from '@timesheet/core/api/accounts';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useErrorText } from '../../i18n/error-text';
import { useParams, useReplace } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { toast } from '../../ui/toast';
import { Doorway } from './Doorway';
import { useAccountsText } from './text';

/** It takes a tap, so that a mail scanner that opens the link confirms nothing. */
export function ConfirmEmailScreen(): ReactNode {
  const t = useAccountsText();
  const errorText = useErrorText();
  const replace = useReplace();
  const { code = '' } = useParams<'code'>();
  const confirm = useApiMutation(accountRoutes.confirmEmail, {
    onSuccess() {
      toast(t('confirmed'));
      replace('home');
    },
  });
  return (
    <Doorway
      title={t('confirmTitle')}
      hint={t('confirmHint')}
      links={
        confirm.isError && (
          <Button variant="link" label={t('continue')} onPress={() => replace('home')} />
        )
      }
    >
      {confirm.isError && <Banner tone="danger" message={errorText(confirm.error)} />}
      <Button
        variant="primary"
        size="large"
        label={t('confirm')}
        loading={confirm.isPending}
        onPress={() => confirm.mutate({ body: { code } })}
      />
    </Doorway>
  );
}
