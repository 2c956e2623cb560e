import { noticeRoutes } from '@timesheet/core/api/notices';
import { useApiQuery } from '../../api/queries';

export function useUnreadNotices(): number {
  return useApiQuery(noticeRoutes.unread).data?.count ?? 0;
}
