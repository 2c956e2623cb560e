import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { timesheetRoutes } from '@timesheet/core/api/timesheets';
import {
  categoriesIn,
  inPayOrder,
  paidAbsenceMinutes,
  paidMinutes,
} from '@timesheet/core/labour/categories';
import { categoryLabel, RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { totalCost, type PaySheet, type PaySummary } from '@timesheet/core/payroll/pay-sheet';
import { datesOf } from '@timesheet/core/payroll/periods';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { DetailPanel } from '../../ui/DetailPanel';
import { Divider, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { toastError } from '../../ui/toast';
import { useShortcuts } from '../../ui/use-shortcuts';
import { PanelStepper } from '../entries/PanelStepper';
import { AdjustmentDialog } from './AdjustmentDialog';
import { SheetLine } from './SheetLine';
import { usePayrollText } from './text';

function Figures({ sheet: { figures, rules } }: { sheet: PaySheet }): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const language = useLanguage();
  const { currency } = useSession().company;
  const { minutes, cost, leaveCost, premiumCost, missingRate } = figures;
  const money = (amount: string): string => (missingRate ? t('noRate') : format.money(amount));
  return (
    <Stack gap="sm">
      <Fact label={t('lockRules')}>{RULE_SET_LABELS[rules][language]}</Fact>
      {inPayOrder(categoriesIn(minutes)).map((category) => (
        <Fact key={category} label={categoryLabel(category, language)}>
          {format.hours(minutes[category] ?? 0)}
        </Fact>
      ))}
      <Divider />
      <Fact label={t('paidHours')}>{format.hours(paidMinutes(minutes))}</Fact>
      <Fact label={t('baseCost')}>{money(cost)}</Fact>
      {!!paidAbsenceMinutes(minutes) && <Fact label={t('leaveCost')}>{money(leaveCost)}</Fact>}
      <Fact label={t('premiumCost')}>{money(premiumCost)}</Fact>
      <Fact label={t('totalCost')}>{money(totalCost(figures, currency))}</Fact>
    </Stack>
  );
}

interface SheetPanelProps {
  period: PayPeriod;
  userId: string;
  /** The loaded rows of the review, in order. */
  people: PaySummary[];
  onOpen: (userId: string) => void;
  onClose: () => void;
}

export function SheetPanel({
  period,
  userId,
  people,
  onOpen,
  onClose,
}: SheetPanelProps): ReactNode {
  const t = usePayrollText();
  const go = useGo();
  const [isAdjusting, setAdjusting] = useState(false);
  const params = { id: period.id, userId };
  const query = useApiQuery(payPeriodRoutes.sheet, { params });
  const warnings = useApiQuery(timesheetRoutes.get, { params: { userId }, query: datesOf(period) })
    .data?.warnings;
  const { download, isPending } = useDownload({ onError: toastError });
  const index = people.findIndex((person) => person.userId === userId);
  const previous = people[index - 1];
  const next = people[index + 1];
  useShortcuts({ Escape: onClose });
  const openEntries = (): void => go('attendance', { ...datesOf(period), status: 'all', userId });

  return (
    <DetailPanel
      title={query.data?.name ?? t('person')}
      onClose={onClose}
      actions={
        <PanelStepper
          previous={{
            label: t('previousPerson'),
            onPress: previous && (() => onOpen(previous.userId)),
          }}
          next={{ label: t('nextPerson'), onPress: next && (() => onOpen(next.userId)) }}
        />
      }
      footer={
        <>
          {!period.locked && <Button grow label={t('adjust')} onPress={() => setAdjusting(true)} />}
          <Button
            grow
            icon={period.locked ? FileText : undefined}
            label={t('pdf')}
            loading={isPending}
            onPress={() => download(timesheetRoutes.periodPdf, { params })}
          />
        </>
      }
    >
      <QueryState query={query}>
        {(sheet) => (
          <>
            <Figures sheet={sheet} />
            <Section
              title={t('lines')}
              action={<Button variant="link" label={t('viewEntries')} onPress={openEntries} />}
            >
              {sheet.lines.map((line) => (
                <SheetLine
                  key={line.entry?.id ?? line.correction?.id ?? line.date}
                  period={period}
                  line={line}
                  warnings={warnings?.filter(({ workId }) => workId === line.entry?.id)}
                />
              ))}
            </Section>
            {isAdjusting && (
              <AdjustmentDialog
                period={period}
                person={sheet}
                onClose={() => setAdjusting(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </DetailPanel>
  );
}
