import type { Connectivity } from '../connectivity';

export const connectivity: Connectivity = {
  watch(report) {
    const onChange = (): void => report(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', onChange, { signal: watching.signal });
    window.addEventListener('offline', onChange, { signal: watching.signal });
    onChange();
    return () => watching.abort();
  },
};
