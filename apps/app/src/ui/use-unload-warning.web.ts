import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads, closes or leaves the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    if (isEnabled) window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
