import { messageRoutes } from '@timesheet/core/api/messages';
import { useEffect } from 'react';
import { useApiPages } from '../../api/queries';

/** Fetches the conversation list once at start-up, so that Messages opens offline on its first visit. */
export function usePrefetchThreads(): void {
  const input = { query: { search: '' } };
  const { refetch } = useApiPages(messageRoutes.threads, input, { enabled: false });
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
}
