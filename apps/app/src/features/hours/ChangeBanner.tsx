import { noticeRoutes } from '@timesheet/core/api/notices';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useGo } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { toastError } from '../../ui/toast';
import { isHoursNotice, useHoursNoticeWording } from './hours-notices';
import { useHoursText } from './text';

/** Brings unread changes to Home. A rejection has its own banner, which stays until it is fixed. */
export function ChangeBanner(): ReactNode {
  const t = useHoursText();
  const go = useGo();
  const word = useHoursNoticeWording();
  const markRead = useApiMutation(noticeRoutes.markRead, { onError: toastError });
  const unread =
    useApiQuery(noticeRoutes.list, { query: { read: false, limit: 30 } }).data?.items ?? [];
  const [latest, ...earlier] = unread.flatMap(({ id, content }) =>
    isHoursNotice(content) && content.kind !== 'hours_rejected' ? { id, ...word(content) } : [],
  );
  if (!latest) return null;
  if (earlier.length > 0) {
    const review = <Button label={t('review')} onPress={() => go('notices')} />;
    return (
      <Banner tone="brand" message={t('changes', { total: earlier.length + 1 })} action={review} />
    );
  }
  const gotIt = (
    <Button label={t('gotIt')} onPress={() => markRead.mutate({ body: { ids: [latest.id] } })} />
  );
  return (
    <Banner tone="brand" title={latest.title} message={latest.lines.join('\n')} action={gotIt} />
  );
}
