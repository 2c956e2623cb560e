import { useIsFocused } from '@react-navigation/native';
import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { datesOf } from '@timesheet/core/payroll/periods';
import Diff from 'lucide-react-native/icons/diff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { usePacedQuery } from '../../api/use-paced-query';
import { useFormat } from '../../i18n/format';
import { useParams, useSetParams } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Menu } from '../../ui/Menu';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { ExportMenu } from '../pay-exports/ExportMenu';
import { AdjustmentDialog } from './AdjustmentDialog';
import { Checklist } from './Checklist';
import { LockDialog } from './LockDialog';
import { LockNotice } from './LockNotice';
import { ReviewCard } from './ReviewCard';
import { SheetPanel } from './SheetPanel';
import { usePayrollText } from './text';
import { usePeriodLength } from './use-period-length';
import { usePeriodPeople } from './use-period-people';

const COSTLY_FROM_PEOPLE = 500;

function Period({ period, onClose }: { period: PayPeriod; onClose: () => void }): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const { isPhone } = useTheme();
  // On a phone the panel is a modal, which would cover a screen opened from it.
  const isFocused = useIsFocused();
  const { person } = useParams<'person'>();
  const setParams = useSetParams<'person'>();
  const [dialog, setDialog] = useState<'lock' | 'adjust' | null>(null);
  const params = { id: period.id };
  const checklist = useApiQuery(payPeriodRoutes.checklist, { params });
  const list = usePeriodPeople(period.id);
  const openPerson = (userId?: string): void => setParams({ person: userId });
  const read = usePacedQuery(
    payPeriodRoutes.totals,
    { params },
    ({ totals }) => !period.locked && totals.people > COSTLY_FROM_PEOPLE,
  ).data;
  const review = read && { ...read, totals: period.totals ?? read.totals };
  const remove = useApiMutation(payPeriodRoutes.remove, {
    onSuccess: onClose,
    onError: toastError,
  });

  async function askToRemove(): Promise<void> {
    const question = {
      title: t('removeQuestion'),
      message: t('removeHint'),
      confirmLabel: t('remove'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params });
  }

  const checks = checklist.data?.items ?? [];
  const count = review?.totals.people;
  const facts = [
    usePeriodLength()(period),
    count && t('people', { count, figure: format.number(count) }),
  ];
  const more = [
    { label: t('adjust'), icon: Diff, onPress: (): void => setDialog('adjust') },
    { label: t('remove'), icon: Trash, danger: true, onPress: (): void => void askToRemove() },
  ];
  return (
    <Screen
      title={format.range(datesOf(period), 'year')}
      subtitle={facts.filter(Boolean).join(' · ')}
      onBack={isPhone ? onClose : undefined}
      actions={
        !period.locked && (
          <>
            <Menu iconOnly icon={Ellipsis} label={t('more')} items={more} />
            <ExportMenu period={period} />
          </>
        )
      }
      primary={
        period.locked ? (
          <ExportMenu period={period} />
        ) : (
          <Button
            variant="primary"
            icon={Lock}
            label={t('lock')}
            onPress={() => setDialog('lock')}
          />
        )
      }
      detail={
        isFocused &&
        person && (
          <SheetPanel
            period={period}
            userId={person}
            people={list.people.data ?? []}
            onOpen={openPerson}
            onClose={() => openPerson()}
          />
        )
      }
    >
      <LockNotice period={period} />
      <QueryState query={checklist}>
        {({ items }) => <Checklist period={period} results={items} />}
      </QueryState>
      <ReviewCard
        period={period}
        review={review}
        list={list}
        toValidate={checks.find(({ check }) => check === 'submitted')?.count ?? 0}
        openId={person}
        onOpen={openPerson}
      />
      {dialog === 'lock' && (
        <LockDialog period={period} checks={checks} onClose={() => setDialog(null)} />
      )}
      {dialog === 'adjust' && <AdjustmentDialog period={period} onClose={() => setDialog(null)} />}
    </Screen>
  );
}

export function PeriodPane({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const t = usePayrollText();
  const { isPhone } = useTheme();
  const period = useApiQuery(payPeriodRoutes.get, { params: { id } });
  if (period.data) return <Period period={period.data} onClose={onClose} />;
  return (
    <Screen title={t('periods')} onBack={isPhone ? onClose : undefined}>
      <QueryState query={period}>{() => null}</QueryState>
    </Screen>
  );
}
