import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPermission } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform';

/** Read again whenever the app comes back, since it can be changed in the device's settings. */
export function usePermission(): UseQueryResult<NotificationPermission> {
  return useQuery({
    queryKey: ['notification permission'],
    queryFn: usePlatform().notifications.permission,
    networkMode: 'always',
    staleTime: 0,
  });
}
