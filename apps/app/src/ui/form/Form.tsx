import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Row, Stack } from '../Layout';
import { useTheme } from '../theme';
import { useKitText } from '../words';
import type { SchemaForm } from './use-schema-form';
import { SubmitContext, useSubmit, type OnSubmit, type Submission } from './use-submit';

export interface FormProps<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  /** What it throws is shown beside the field that it names, or else above the buttons. */
  onSubmit: OnSubmit<NoInfer<Output>>;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  /** More buttons. One that also submits, such as "Save as draft", calls `submitWith`. */
  renderActions?: (submitWith: Submission<NoInfer<Output>>['submitWith']) => ReactNode;
  children?: ReactNode;
}

/** A form on a page. With `wide` its button is large and fills the width, as for signing in. */
export function Form<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitVariant = 'primary',
  renderActions,
  wide,
  children,
}: FormProps<Input, Output> & { wide?: boolean }): ReactNode {
  const t = useKitText();
  const { submitWith, isBusy, error } = useSubmit(form);
  const submit = (): void => submitWith(onSubmit);
  const isWide = useTheme().isPhone || wide;
  return (
    <Stack gap="lg">
      <SubmitContext value={submit}>{children}</SubmitContext>
      {error !== null && <Banner tone="danger" message={error} />}
      <Row wrap justify="end">
        {renderActions?.(submitWith)}
        <Button
          label={submitLabel ?? t('save')}
          variant={submitVariant}
          size={isWide ? 'large' : 'control'}
          grow={isWide}
          loading={isBusy}
          onPress={submit}
        />
      </Row>
    </Stack>
  );
}
