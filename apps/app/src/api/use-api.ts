import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@timesheet/core/api/error';
import type { CallApi } from '@timesheet/core/api/route';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { refreshTopics } from './query-keys';

export const ApiContext = createContext<CallApi | null>(null);

/** The bare client, which refreshes nothing. */
export function useApiClient(): CallApi {
  const call = use(ApiContext);
  if (!call) throw new Error('The API is used outside its provider');
  return call;
}

/** Calls a route. A write, or a conflict that shows our copy is old, refreshes the route's topics. */
export function useApi(): CallApi {
  const call = useApiClient();
  const client = useQueryClient();
  return useCallback<CallApi>(
    async (route, ...args) => {
      const changed = route.method === 'GET' ? [] : route.topics;
      try {
        const output = await call(route, ...args);
        void refreshTopics(client, changed);
        return output;
      } catch (error) {
        if (error instanceof ApiError && error.status === 409) void refreshTopics(client, changed);
        throw error;
      }
    },
    [call, client],
  );
}

const onConnectivityChange = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectivityChange, () => onlineManager.isOnline());
}
