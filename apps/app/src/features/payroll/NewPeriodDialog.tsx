import { payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import {
  FREQUENCIES,
  frequencyOf,
  proposePeriod,
  type Frequency,
} from '@timesheet/core/payroll/periods';
import type { LocalDate } from '@timesheet/core/time/dates';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { DateField } from '../../ui/form/DateField';
import { Field, FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Select } from '../../ui/Select';
import { usePayrollText } from './text';

interface NewPeriodDialogProps {
  /** Newest first. */
  latest: PayPeriod[];
  /** The work date of the company's earliest entry, which its first period should cover. */
  firstWorkDate: LocalDate | undefined;
  onCreated: (id: string) => void;
  onClose: () => void;
}

/** Proposes the period that follows the last one, at the same rhythm. */
export function NewPeriodDialog({
  latest,
  firstWorkDate,
  onCreated,
  onClose,
}: NewPeriodDialogProps): ReactNode {
  const t = usePayrollText();
  const today = useToday();
  const calendar = {
    today: firstWorkDate ?? today,
    weekStartsOn: useSession().company.weekStartsOn,
  };
  const [frequency, setFrequency] = useState(frequencyOf(latest));
  const form = useSchemaForm(
    payPeriodRoutes.create.body,
    proposePeriod(latest[0], frequency, calendar),
  );
  const create = useApiMutation(payPeriodRoutes.create, { onSuccess: ({ id }) => onCreated(id) });

  function propose(chosen: Frequency | null): void {
    if (!chosen) return;
    setFrequency(chosen);
    form.reset(proposePeriod(latest[0], chosen, calendar));
  }

  return (
    <FormDialog
      size="small"
      title={t('newPeriod')}
      form={form}
      submitLabel={t('create')}
      onSubmit={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <Field label={t('frequency')}>
        <Select
          look="field"
          label={t('frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(value) }))}
          value={frequency}
          onChange={propose}
        />
      </Field>
      <FieldRow>
        <DateField control={form.control} name="start" label={t('start')} />
        <DateField control={form.control} name="end" label={t('end')} />
      </FieldRow>
    </FormDialog>
  );
}
