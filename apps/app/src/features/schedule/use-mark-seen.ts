import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { noticeRoutes } from '@timesheet/core/api/notices';
import type { DateRange } from '@timesheet/core/time/dates';
import { useEffect } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';

/** Looking at a week reads the notices about it, which tells managers that it was seen. */
export function useMarkSeen(week: DateRange, isShown: boolean): void {
  const isLooking = useIsFocused() && focusManager.isFocused() && isShown;
  const unread = useApiList(noticeRoutes.list, { query: { read: false } }, { persist: false }).data;
  const { mutate } = useApiMutation(noticeRoutes.markRead);
  const { from, to } = week;

  useEffect(() => {
    const ids = (unread ?? []).flatMap(({ id, content }) =>
      content.kind === 'schedule_changed' && content.from <= to && content.to >= from ? id : [],
    );
    if (isLooking && ids.length > 0) mutate({ body: { ids } });
  }, [unread, from, to, isLooking, mutate]);
}
