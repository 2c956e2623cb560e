import type { LocalDate } from '@timesheet/core/time/dates';
import { use, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DateInputProps } from '../date-input-props';
import { DateInput } from '../DateInput';
import { Field } from './Field';
import { useField, type FieldProps } from './use-field';
import { SubmitContext } from './use-submit';

interface DateOptions extends Pick<DateInputProps, 'min' | 'max' | 'disabled'> {
  /** The date can be left out, and is then null. */
  nullable?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  nullable,
  min,
  max,
  disabled,
  ...props
}: FieldProps<Values, Output> & DateOptions): ReactNode {
  const { value, onChange, invalid, frame } = useField<LocalDate, Values, Output>(props);
  return (
    <Field {...frame}>
      <DateInput
        label={props.label}
        value={value ?? ''}
        onChange={(date) => onChange(nullable && date === '' ? null : date)}
        onSubmit={use(SubmitContext)}
        clearable={nullable}
        {...{ min, max, disabled, invalid }}
      />
    </Field>
  );
}
