import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Route, RouteArgs, RouteInput, RouteOutput } from '@timesheet/core/api/route';
import { NetworkError } from './client';
import { useApi } from './use-api';

export function requireNetwork(): void {
  if (!onlineManager.isOnline()) throw new NetworkError('offline');
}

/** A write that needs the network. Offline it fails at once: only the outbox queues. */
export function useApiMutation<R extends Route, Snapshot = unknown>(
  route: R,
  options?: UseMutationOptions<RouteOutput<R>, Error, RouteInput<R>, Snapshot>,
): UseMutationResult<RouteOutput<R>, Error, RouteInput<R>, Snapshot> {
  const call = useApi();
  return useMutation({
    ...options,
    networkMode: 'always',
    mutationFn: async (input) => {
      requireNetwork();
      return call(route, ...([input] as RouteArgs<R>));
    },
  });
}
