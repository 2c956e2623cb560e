import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { toast, toastError } from '../../ui/toast';
import { usePayrollText } from './text';

export function LockNotice({
  period: { id, lockedAt, lockedByName, exportedAt },
}: {
  period: PayPeriod;
}): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const unlock = useApiMutation(payPeriodRoutes.unlock, {
    onSuccess: () => toast(t('unlockedToast')),
    onError: toastError,
  });
  if (!lockedAt) return null;
  return (
    <Banner
      icon={Lock}
      title={t('lockedBy', { name: lockedByName ?? '', when: format.dateTime(lockedAt) })}
      message={t(exportedAt ? 'finalHint' : 'undoHint')}
      action={
        !exportedAt && (
          <Button
            label={t('unlock')}
            loading={unlock.isPending}
            onPress={() => unlock.mutate({ params: { id } })}
          />
        )
      }
    />
  );
}
