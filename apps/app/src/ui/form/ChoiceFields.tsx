import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Segmented, type Choice } from '../Tabs';
import { Checkbox, Switch } from '../Toggles';
import { Field } from './Field';
import { useField, type FieldProps } from './use-field';

type ToggleFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  disabled?: boolean;
};

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: ToggleFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <Switch {...toggle} checked={Boolean(field.value)} onChange={field.onChange} />;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: ToggleFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <Checkbox {...toggle} checked={Boolean(field.value)} onChange={field.onChange} />;
}

export function SegmentedField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & { options: readonly Choice<string>[] }): ReactNode {
  const { value, onChange, frame } = useField<string, Values, Output>(props);
  return (
    <Field {...frame}>
      <Segmented label={props.label} options={options} value={value ?? ''} onChange={onChange} />
    </Field>
  );
}
