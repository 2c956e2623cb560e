import { FullProof, PasswordProof } from '@timesheet/core/api/security';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form/FormDialog';
import { PasswordField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { SecondFactorField } from '../accounts/SecretFields';
import { useSecurityText } from './text';

interface ProofDialogProps<Proof> {
  title: string;
  submitLabel: string;
  onSubmit: (proof: Proof) => Promise<unknown>;
  onClose: () => void;
}

export function PasswordProofDialog({
  hint,
  ...dialog
}: ProofDialogProps<PasswordProof> & { hint?: string }): ReactNode {
  const t = useSecurityText();
  const form = useSchemaForm(PasswordProof, { currentPassword: '' });
  return (
    <FormDialog size="small" form={form} {...dialog}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('currentPassword')}
        hint={hint}
        autoFocus
      />
    </FormDialog>
  );
}

export function FullProofDialog(dialog: ProofDialogProps<FullProof>): ReactNode {
  const t = useSecurityText();
  const form = useSchemaForm(FullProof, { currentPassword: '', secondFactor: '' });
  return (
    <FormDialog size="small" form={form} {...dialog}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('currentPassword')}
        autoFocus
      />
      <SecondFactorField control={form.control} name="secondFactor" />
    </FormDialog>
  );
}
