import { accountRoutes } from '@timesheet/core/api/accounts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { toast, toastError } from '../../ui/toast';
import { useSetUpText } from './text';

export function ConfirmEmailBanner(): ReactNode {
  const t = useSetUpText();
  const { user, company, service } = useSession();
  const resend = useApiMutation(accountRoutes.resendConfirmation, {
    onSuccess: () => toast(t('resent')),
    onError: toastError,
  });
  if (company.emailConfirmed || !service.mailEnabled || !user.email) return null;
  return (
    <Banner
      tone="brand"
      icon={Mail}
      title={t('confirm')}
      message={t('confirmHint', { email: user.email })}
      action={
        <Button label={t('resend')} loading={resend.isPending} onPress={() => resend.mutate({})} />
      }
    />
  );
}
