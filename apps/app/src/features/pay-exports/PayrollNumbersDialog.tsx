import { ApiError } from '@timesheet/core/api/error';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useExportText } from './text';

/** Payroll numbers by user id. An empty field leaves that person unchanged. */
const NumbersForm = v.object({
  numbers: v.record(
    v.string(),
    v.nullish(payExportRoutes.setPayrollNumber.body.entries.payrollNumber),
  ),
});

interface PayrollNumbersDialogProps {
  people: { userId: string; name: string }[];
  /** Called for each person whose number was saved. */
  onSaved?: (userId: string) => void;
  onClose: () => void;
  /** Rendered after the fields. */
  children?: ReactNode;
}

export function PayrollNumbersDialog({
  people,
  onSaved,
  onClose,
  children,
}: PayrollNumbersDialogProps): ReactNode {
  const t = useExportText();
  const form = useSchemaForm(NumbersForm, { numbers: {} });
  const update = useApiMutation(payExportRoutes.setPayrollNumber);

  async function saveNumber(userId: string, payrollNumber: string): Promise<void> {
    try {
      await update.mutateAsync({ params: { id: userId }, body: { payrollNumber } });
      onSaved?.(userId);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The server reports `payrollNumber`; the form needs the path of this person's field.
      throw new ApiError(error.problem, { field: `numbers.${userId}` });
    }
  }

  async function saveNumbers({ numbers }: v.InferOutput<typeof NumbersForm>): Promise<void> {
    for (const { userId } of people) {
      const payrollNumber = numbers[userId];
      if (payrollNumber) await saveNumber(userId, payrollNumber);
    }
  }

  return (
    <FormDialog
      size="small"
      title={t('payrollNumbers')}
      subtitle={t('payrollNumbersHint')}
      form={form}
      onSubmit={saveNumbers}
      onClose={onClose}
    >
      {people.map(({ userId, name }, index) => (
        <TextField
          key={userId}
          control={form.control}
          name={`numbers.${userId}`}
          label={name}
          nullable
          autoCorrect={false}
          autoFocus={index === 0}
        />
      ))}
      {children}
    </FormDialog>
  );
}
