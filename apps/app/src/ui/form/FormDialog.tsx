import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import type { SheetProps } from '../Sheet';
import { useTheme } from '../theme';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../use-unsaved-changes';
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
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const confirmDiscard = useConfirmDiscard(hasChanges);
  // `onSubmit` may navigate once it has saved, while the fields are still dirty.
  useUnsavedChangesGuard(hasChanges && !isBusy);

  async function requestClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  const footer = (
    <>
      {error !== null && (
        <View style={{ width: '100%' }}>
          <Banner tone="danger" message={error} />
        </View>
      )}
      {!isPhone && (
        <Button label={t('cancel')} variant="ghost" onPress={() => void requestClose()} />
      )}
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
    <Dialog {...dialog} onClose={() => void requestClose()} footer={footer}>
      <SubmitContext value={submit}>{children}</SubmitContext>
    </Dialog>
  );
}
