import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { createSignal, useSignal } from './signal';
import { TextOrView } from './Text';
import { useKitText } from './words';

interface Question {
  title: string;
  message?: string;
  /** A verb that names the deed, never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const pending = createSignal<(Question & { answer: (yes: boolean) => void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  pending.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      pending.set(null);
      resolve(yes);
    };
    pending.set({ ...question, answer });
  });
}

export function PendingQuestion(): ReactNode {
  const question = useSignal(pending);
  const t = useKitText();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), danger, answer } = question;
  const buttons = (
    <>
      <Button label={cancelLabel} onPress={() => answer(false)} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Sheet title={title} size="small" onClose={() => answer(false)} footer={buttons}>
      <TextOrView tone="secondary">{message}</TextOrView>
    </Sheet>
  );
}
