import { Reason } from '@timesheet/core/api/fields';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { ButtonProps } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useEntriesText } from './text';

const ReasonForm = v.object({ reason: Reason });

interface ReasonDialogProps {
  title: string;
  subtitle: string;
  hint: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  onSubmit: (values: v.InferOutput<typeof ReasonForm>) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that requires a written reason. */
export function ReasonDialog({ hint, ...dialog }: ReasonDialogProps): ReactNode {
  const t = useEntriesText();
  const form = useSchemaForm(ReasonForm, { reason: '' });
  return (
    <FormDialog form={form} {...dialog}>
      <TextField control={form.control} name="reason" label={t('reason')} hint={hint} autoFocus />
    </FormDialog>
  );
}
