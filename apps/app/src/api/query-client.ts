import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../platform/connectivity';
import { NetworkError } from './client';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5000,
        // Reads must outlive weeks without a signal, so they are dropped by size instead of by age.
        gcTime: Infinity,
        retry: (failures, error) => error instanceof NetworkError && failures < 2,
      },
      mutations: { gcTime: 0 },
    },
  });
}

/** Makes reads pause offline, and refresh when the network or the app comes back. */
export function followDevice(connectivity: Connectivity): void {
  onlineManager.setEventListener((setOnline) => connectivity.watch(setOnline));
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watch.remove();
  });
}
