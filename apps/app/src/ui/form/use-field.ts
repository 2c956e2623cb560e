import { useEffect, useId } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorText } from '../../i18n/error-text';
import type { FieldFrame } from './Field';

export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<NoInfer<Input>>;
  label: string;
  hint?: string;
}

/** The type of an error whose message is a sentence already, and not a problem's name. */
export const WORDED = 'worded';

const shownByForm = new WeakMap<object, Set<string>>();

/** The fields on screen. An error on any other must be shown elsewhere, or it would be silent. */
export function shownFields(control: object): Set<string> {
  const shown = shownByForm.get(control) ?? new Set();
  shownByForm.set(control, shown);
  return shown;
}

interface BoundField<Value> extends Pick<ControllerRenderProps, 'ref' | 'onBlur'> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  invalid: boolean;
  frame: FieldFrame;
}

export function useField<Value, Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  const errorText = useErrorText();
  const noteId = useId();
  useEffect(() => {
    shownFields(control).add(name);
    return () => void shownFields(control).delete(name);
  }, [control, name]);
  const failure = fieldState.error;
  const error =
    failure &&
    (failure.type === WORDED ? failure.message : errorText(failure.message ?? 'invalid'));
  const { value, onChange, onBlur, ref } = field;
  return {
    value,
    onChange,
    onBlur,
    ref,
    invalid: fieldState.invalid,
    frame: { label, hint, error, noteId },
  };
}
