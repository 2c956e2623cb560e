import { ApiError } from '@timesheet/core/api/error';
import { createContext, useRef, useState } from 'react';
import { useFormState, type FieldErrors, type FieldPath, type FieldValues } from 'react-hook-form';
import { useErrorText } from '../../i18n/error-text';
import { shownFields, WORDED } from './use-field';
import type { SchemaForm } from './use-schema-form';

/** What Enter does in a field. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export type OnSubmit<Output> = (values: Output) => unknown;

export interface Submission<Output> {
  /** Checks the form, then hands its values to `onSubmit`. */
  submitWith: (onSubmit: OnSubmit<Output>) => void;
  isBusy: boolean;
  /** A failure that belongs to no field on screen. */
  error: string | null;
}

export function useSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onDone?: () => void,
): Submission<Output> {
  const errorText = useErrorText();
  const [error, setError] = useState<string | null>(null);
  const { isSubmitting } = useFormState({ control: form.control });
  const isUnderWay = useRef(false);
  const shown = shownFields(form.control);
  const shownAround = (path: string): string | undefined =>
    [...shown].find((name) => `${path}.`.startsWith(`${name}.`));

  const showRefusal = (refusal: unknown): void => {
    const field = refusal instanceof ApiError && shownAround(refusal.details.field ?? '');
    const message = errorText(refusal);
    if (field)
      form.setError(field as FieldPath<Input>, { type: WORDED, message }, { shouldFocus: true });
    else setError(message);
  };
  const showUnseen = (errors: FieldErrors): void => {
    const isSeen = [...shown].some((name) => form.getFieldState(name as FieldPath<Input>).invalid);
    const message = Object.values(errors)[0]?.message;
    if (!isSeen) setError(errorText(typeof message === 'string' ? message : 'invalid'));
  };

  async function run(onSubmit: OnSubmit<Output>): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setError(null);
    try {
      await form.handleSubmit(async (values) => {
        try {
          if ((await onSubmit(values)) !== false) onDone?.();
        } catch (refusal) {
          showRefusal(refusal);
        }
      }, showUnseen)();
    } finally {
      isUnderWay.current = false;
    }
  }
  return { submitWith: (onSubmit) => void run(onSubmit), isBusy: isSubmitting, error };
}
