import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Leaves the focus alone when a field, or a dialog that has just opened, has taken it. */
function returnFocus(opener: Element): void {
  const holder = document.activeElement?.closest('input, textarea, [aria-modal]');
  if (opener instanceof HTMLElement && (!holder || holder.contains(opener))) opener.focus();
}

/**
 * Gives the browser's focus back to whatever opened a dialog. `Modal` tries to, but looks for the
 * opener only once the focus has moved, so this runs after it and has the last word.
 */
export function useReturnFocus(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      if (opener) queueMicrotask(() => returnFocus(opener));
    },
    [opener],
  );
}
