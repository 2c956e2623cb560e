import { useEffect, useId, type ReactNode } from 'react';
import { PendingQuestion } from './confirm';
import { createSignal, useSignal } from './signal';
import { CurrentToast } from './toast';

const openDialogs = createSignal<readonly string[]>([]);

/**
 * Where toasts and questions are drawn. The app has one and so has each dialog, and only the top
 * one draws, because iOS shows nothing over a modal unless it is inside that modal.
 */
export function Overlays({ inDialog = false }: { inDialog?: boolean }): ReactNode {
  const id = useId();
  useEffect(() => {
    if (inDialog) openDialogs.set([...openDialogs.get(), id]);
    return () => openDialogs.set(openDialogs.get().filter((other) => other !== id));
  }, [id, inDialog]);
  if (useSignal(openDialogs).at(-1) !== (inDialog ? id : undefined)) return null;
  return (
    <>
      <CurrentToast />
      <PendingQuestion />
    </>
  );
}
