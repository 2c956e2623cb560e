import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MultiSelect, Select, type PickerProps, type SelectProps } from '../Select';
import { Field } from './Field';
import { useField, type FieldProps } from './use-field';

type SelectFieldProps<Values extends FieldValues, Output, Value> = FieldProps<Values, Output> &
  PickerProps<Value> &
  Partial<Pick<SelectProps<Value>, 'noneLabel' | 'onChange'>>;

/** `onChange` is called as well, for a choice that affects other fields. */
export function SelectField<Values extends FieldValues, Output, Value = string>({
  control,
  name,
  hint,
  onChange,
  ...select
}: SelectFieldProps<Values, Output, Value>): ReactNode {
  const field = useField<Value, Values, Output>({ control, name, hint, label: select.label });
  const choose = (value: Value | null): void => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Field {...field.frame}>
      <Select<Value>
        {...select}
        look="field"
        value={field.value}
        onChange={choose}
        invalid={field.invalid}
      />
    </Field>
  );
}

export function MultiSelectField<Values extends FieldValues, Output, Value = string>({
  control,
  name,
  hint,
  ...select
}: FieldProps<Values, Output> & PickerProps<Value>): ReactNode {
  const { value, onChange, invalid, frame } = useField<Value[], Values, Output>({
    control,
    name,
    hint,
    label: select.label,
  });
  return (
    <Field {...frame}>
      <MultiSelect<Value>
        {...select}
        look="field"
        value={value ?? []}
        onChange={onChange}
        invalid={invalid}
      />
    </Field>
  );
}
