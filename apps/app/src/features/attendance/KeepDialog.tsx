import { decisionRoutes } from '@timesheet/core/api/decisions';
import type { Entry } from '@timesheet/core/api/entries';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useEntriesText } from '../entries/text';
import { useDecisionText } from './decision-text';

/** Settles a conflict by leaving the entry as it is, which refuses punched time and so needs a reason. */
export function KeepDialog({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const t = useDecisionText();
  const words = useEntriesText();
  const dismiss = useApiMutation(decisionRoutes.dismissConflict);
  const form = useSchemaForm(decisionRoutes.dismissConflict.body, {
    version: entry.version,
    reason: '',
  });
  return (
    <FormDialog
      title={t('keepTitle')}
      subtitle={entry.userName}
      form={form}
      submitLabel={t('keep')}
      onSubmit={(body) => dismiss.mutateAsync({ params: { id: entry.id }, body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={words('reason')}
        hint={words('reasonHint')}
        autoFocus
      />
    </FormDialog>
  );
}
