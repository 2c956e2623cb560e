import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { categoriesIn, inPayOrder } from '@timesheet/core/labour/categories';
import type { LabourWarning } from '@timesheet/core/labour/warning';
import { categoryLabel } from '@timesheet/core/labour/words';
import { clockedTimes, isAdjustment, type PayLine } from '@timesheet/core/payroll/pay-sheet';
import { LINE_KIND_LABELS } from '@timesheet/core/payroll/words';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { Divider, Row, Stack } from '../../ui/Layout';
import { Text, TextOrView } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { LabourWarnings } from '../labour/LabourWarnings';
import { usePayrollText } from './text';

function WithdrawButton(params: { id: string; correctionId: string }): ReactNode {
  const t = usePayrollText();
  const withdraw = useApiMutation(payPeriodRoutes.removeCorrection, { onError: toastError });
  async function ask(): Promise<void> {
    if (await confirm({ title: t('withdrawQuestion'), confirmLabel: t('withdraw'), danger: true }))
      withdraw.mutate({ params });
  }
  return (
    <IconButton
      size="small"
      variant="ghost"
      icon={Trash}
      label={t('withdraw')}
      loading={withdraw.isPending}
      onPress={() => void ask()}
    />
  );
}

interface SheetLineProps {
  period: PayPeriod;
  line: PayLine;
  warnings: LabourWarning[] | undefined;
}

export function SheetLine({ period, line, warnings }: SheetLineProps): ReactNode {
  const t = usePayrollText();
  const format = useFormat();
  const language = useLanguage();
  const { entry, correction, minutes, workedMin } = line;
  const split = inPayOrder(categoriesIn(minutes)).filter(
    (category) => category !== 'regular' || minutes.regular !== workedMin,
  );

  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Row justify="between">
          <Text weight="500" tabular>
            {[format.date(line.date), entry && clockedTimes(entry)].filter(Boolean).join(' · ')}
          </Text>
          {workedMin !== 0 && (
            <Text variant="strong" tabular>
              {format.hours(workedMin)}
            </Text>
          )}
        </Row>
        <TextOrView variant="caption" tone="muted">
          {entry?.site ?? correction?.reason}
        </TextOrView>
        {split.length > 0 && (
          <Stack gap="none">
            {split.map((category) => (
              <Row key={category} justify="between">
                <Text variant="caption" tone="secondary">
                  {categoryLabel(category, language)}
                </Text>
                <Text variant="caption" tone="secondary" tabular>
                  {format.hours(minutes[category] ?? 0)}
                </Text>
              </Row>
            ))}
          </Stack>
        )}
        {entry?.validatorId === null && <Chip tone="warning" label={t('waiting')} />}
        {isAdjustment(line) && (
          <Row justify="between">
            <Chip tone="brand" label={LINE_KIND_LABELS[line.kind][language]} />
            {correction && !period.locked && (
              <WithdrawButton id={period.id} correctionId={correction.id} />
            )}
          </Row>
        )}
        <LabourWarnings warnings={warnings} />
      </Stack>
    </>
  );
}
