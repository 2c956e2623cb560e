import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useExportText } from './text';

interface PayrollNumberDialogProps {
  person: { userId: string; name: string };
  onSaved?: () => void;
  onClose: () => void;
}

export function PayrollNumberDialog({
  person,
  onSaved,
  onClose,
}: PayrollNumberDialogProps): ReactNode {
  const t = useExportText();
  const form = useSchemaForm(payExportRoutes.setPayrollNumber.body, { payrollNumber: '' });
  const save = useApiMutation(payExportRoutes.setPayrollNumber, { onSuccess: onSaved });
  return (
    <FormDialog
      size="small"
      title={person.name}
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { id: person.userId }, body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="payrollNumber"
        label={t('payrollNumber')}
        hint={t('payrollNumberHint')}
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}
