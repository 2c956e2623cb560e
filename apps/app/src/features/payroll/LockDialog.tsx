import { payPeriodRoutes, type CheckResult, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { datesOf } from '@timesheet/core/payroll/periods';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useErrorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Checkbox } from '../../ui/Toggles';
import { useKitText } from '../../ui/words';
import { usePayrollText } from './text';

function LockProgress({ id }: { id: string }): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const { data } = useApiQuery(
    payPeriodRoutes.lockProgress,
    { params: { id } },
    { refetchInterval: 500, persist: false },
  );
  // The server stops reporting just before it answers.
  const [reached, setReached] = useState(0);
  if (data?.percent && data.percent !== reached) setReached(data.percent);
  const label = t('locking', { percent: format.percent(reached / 100) });
  return (
    <Stack gap="xs">
      <ProgressBar label={label} value={reached} max={100} />
      <Text variant="caption" tone="muted" tabular>
        {label}
      </Text>
    </Stack>
  );
}

interface LockDialogProps {
  period: PayPeriod;
  checks: CheckResult[];
  onClose: () => void;
}

export function LockDialog({ period, checks, onClose }: LockDialogProps): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const kitText = useKitText();
  const errorText = useErrorText();
  const language = useLanguage();
  const today = useToday();
  const { rules } = useSession().company;
  const [carry, setCarry] = useState(true);
  const lock = useApiMutation(payPeriodRoutes.lock, { onSuccess: onClose });
  const left = checks
    .filter(({ check }) => check === 'submitted' || check === 'rejected' || check === 'open')
    .reduce((sum, { count }) => sum + count, 0);

  return (
    <Dialog
      title={t('lockQuestion', { dates: format.range(datesOf(period), 'year') })}
      onClose={onClose}
      footer={
        <>
          {!lock.isPending && (
            <Button variant="ghost" label={kitText('cancel')} onPress={onClose} />
          )}
          <Button
            variant="primary"
            icon={Lock}
            label={t('lock')}
            loading={lock.isPending}
            onPress={() => lock.mutate({ params: { id: period.id }, body: { carry } })}
          />
        </>
      }
    >
      <Text tone="secondary">{t('lockHint')}</Text>
      <Fact label={t('lockRules')}>{RULE_SET_LABELS[rules][language]}</Fact>
      {rules === 'none' && <Banner message={t('noRulesHint')} />}
      {period.end >= today && <Banner tone="warning" message={t('notOver')} />}
      {left > 0 && (
        <>
          <Banner
            tone="warning"
            message={t('left', { count: left, figure: format.number(left) })}
          />
          <Checkbox
            label={t('carryLeft')}
            hint={t('carryLeftHint')}
            checked={carry}
            onChange={setCarry}
            disabled={lock.isPending}
          />
        </>
      )}
      {lock.isPending && <LockProgress id={period.id} />}
      {lock.error && <Banner tone="danger" message={errorText(lock.error)} />}
    </Dialog>
  );
}
