import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField, TextField } from '../../ui/form/TextField';
import type { FieldProps } from '../../ui/form/use-field';
import { CODE_INPUT } from './input-kinds';
import { useAccountsText } from './text';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { autoFocus?: boolean },
): ReactNode {
  return (
    <PasswordField
      {...props}
      hint={useAccountsText()('passwordHint')}
      autoComplete="new-password"
    />
  );
}

export function SecondFactorField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'> & { autoFocus?: boolean },
): ReactNode {
  const t = useAccountsText();
  return (
    <TextField {...CODE_INPUT} label={t('secondFactor')} hint={t('secondFactorHint')} {...props} />
  );
}
