import { useId, useLayoutEffect } from 'react';
import { createSignal, useSignal } from './signal';

const openModals = createSignal<readonly string[]>([]);

/** Whether a later modal lies over the calling one, which a screen reader should then skip. */
export function useIsCovered(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    openModals.set([...openModals.get(), id]);
    return () => openModals.set(openModals.get().filter((other) => other !== id));
  }, [id]);
  return useSignal(openModals).slice(0, -1).includes(id);
}
