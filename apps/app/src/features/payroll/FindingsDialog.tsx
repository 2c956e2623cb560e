import {
  payPeriodRoutes,
  type Check,
  type CheckResult,
  type Finding,
  type PayPeriod,
} from '@timesheet/core/api/pay-periods';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { useKitText } from '../../ui/words';
import { EntryStatusChip } from '../entries/EntryStatusChip';
import { useCheckText } from './check-text';

const HINTS: Partial<Record<Check, 'noPunchHint' | 'noRateHint' | 'unpaidHint' | 'noPeriodHint'>> =
  {
    no_punch: 'noPunchHint',
    no_rate: 'noRateHint',
    unpaid: 'unpaidHint',
    no_period: 'noPeriodHint',
  };

export function useFindingFacts(): (finding: Finding) => string[] {
  const t = useCheckText();
  const format = useFormat();
  return ({ date, siteName, minutes, carried }) =>
    [
      date && format.date(date),
      siteName,
      minutes && format.hours(minutes),
      carried && t('carried'),
    ].flatMap((fact) => fact || []);
}

interface FindingsDialogProps {
  period: PayPeriod;
  result: CheckResult;
  onClose: () => void;
}

export function FindingsDialog({
  period: { id },
  result: { check, count },
  onClose,
}: FindingsDialogProps): ReactNode {
  const t = useCheckText();
  const kit = useKitText();
  const format = useFormat();
  const go = useGo();
  const factsOf = useFindingFacts();
  const isAdmin = useSession().user.role === 'admin';
  const findings = useApiPages(payPeriodRoutes.findings, { params: { id, check }, query: {} });
  const carry = useApiMutation(payPeriodRoutes.carry, { onError: toastError });
  const canBeCarried = ({ carried }: Finding): boolean => check === 'unpaid' && !carried;
  const canCarryAny =
    check === 'unpaid' && (findings.hasNextPage || !!findings.data?.some(canBeCarried));
  const hint = check === 'unpaid' && !canCarryAny ? 'carriedHint' : HINTS[check];

  function goToFix({ id: entry, userId, name, siteId, date, status }: Finding): void {
    onClose();
    if (!date || !siteId) go('person', { id: userId });
    else if (status) go('attendance', { status, userId, from: date, to: date, entry });
    else go(isAdmin ? 'weekSheet' : 'schedule', { date, siteId, search: name });
  }

  function row(finding: Finding): ReactNode {
    return (
      <ListRow
        key={finding.id}
        title={finding.name}
        subtitle={factsOf(finding).join(' · ') || undefined}
        trailing={finding.status && <EntryStatusChip status={finding.status} />}
        actions={
          canBeCarried(finding) && (
            <Button
              label={t('carry')}
              onPress={() => carry.mutate({ params: { id }, body: { entryId: finding.id } })}
            />
          )
        }
        onPress={() => goToFix(finding)}
      />
    );
  }

  return (
    <Dialog
      title={count > 0 ? t(check, { count, figure: format.number(count) }) : t(`${check}.done`)}
      onClose={onClose}
      footer={
        canCarryAny && (
          <Button
            variant="primary"
            label={t('carryAll')}
            loading={carry.isPending}
            onPress={() => carry.mutate({ params: { id }, body: {} })}
          />
        )
      }
    >
      {hint && <Text tone="secondary">{t(hint)}</Text>}
      <QueryState query={findings} empty={<EmptyState icon={CircleCheck} title={t('allDone')} />}>
        {(items) => <Card flush>{items.map(row)}</Card>}
      </QueryState>
      {findings.hasNextPage && (
        <Button variant="link" label={kit('showMore')} onPress={findings.loadMore} />
      )}
    </Dialog>
  );
}
