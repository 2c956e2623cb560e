import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Gives the browser's focus back to whatever opened a dialog. `Modal` tries to, but looks for the
 * opener only after a field inside has taken the focus.
 */
export function useReturnFocus(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      if (
        opener &&
        opener instanceof HTMLElement &&
        !document.activeElement?.matches('input, textarea')
      )
        opener.focus();
    },
    [opener],
  );
}
