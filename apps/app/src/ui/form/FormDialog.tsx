import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { Dialog } from '../Dialog';
import type { SheetProps } from '../Sheet';
import { useTheme } from '../theme';
import { useKitText } from '../words';
import type { FormProps } from './Form';
import { SubmitContext, useSubmit } from './use-submit';

type FormDialogProps<Input extends FieldValues, Output> = FormProps<Input, Output> &
  Pick<SheetProps, 'title' | 'subtitle' | 'size' | 'onClose'>;

/** Closes once `onSubmit` succeeds, unless that returns false, and asks before discarding typing. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitVariant = 'primary',
  renderActions,
  onClose,
  children,
  ...dialog
}: FormDialogProps<Input, Output>): ReactNode {
  const { isPhone } = useTheme();
  const t = useKitText();
  const { dirtyFields } = useFormState({ control: form.control });
  const { submitWith, isBusy, error } = useSubmit(form, onClose);
  const submit = (): void => submitWith(onSubmit);

  async function leave(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    };
    if (Object.keys(dirtyFields).length === 0 || (await confirm(question))) onClose();
  }

  const footer = (
    <>
      {error !== null && (
        <View style={{ width: '100%' }}>
          <Banner tone="danger" message={error} />
        </View>
      )}
      {!isPhone && <Button label={t('cancel')} variant="ghost" onPress={() => void leave()} />}
      {renderActions?.(submitWith)}
      <Button
        label={submitLabel ?? t('save')}
        variant={submitVariant}
        loading={isBusy}
        onPress={submit}
      />
    </>
  );
  return (
    <Dialog {...dialog} onClose={() => void leave()} footer={footer}>
      <SubmitContext value={submit}>{children}</SubmitContext>
    </Dialog>
  );
}
