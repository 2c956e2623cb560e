import { noticeRoutes, type Notice } from '@timesheet/core/api/notices';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { isHoursNotice, useHoursNoticeWording } from '../hours/hours-notices';
import { usePlanNoticeWording } from './plan-notices';
import { useUnreadNotices } from './use-unread-notices';

const useText = defineText('notices', {
  en: {
    title: 'Notifications',
    readAll: 'Mark all as read',
    unread: 'New',
    more: 'Show older',
    none: 'Nothing new',
    noneWhy: 'Changes to your schedule, hours and requests show here.',
  },
  fr: {
    title: 'Notifications',
    readAll: 'Tout marquer comme lu',
    unread: 'Nouveau',
    more: 'Afficher les précédentes',
    none: 'Rien de nouveau',
    noneWhy: 'Les changements de votre planning, de vos heures et de vos demandes s’affichent ici.',
  },
});

function NoticeRow({ notice, onRead }: { notice: Notice; onRead: () => void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const go = useGo();
  const { content } = notice;
  const wordHours = useHoursNoticeWording();
  const wordPlan = usePlanNoticeWording();
  const wording = isHoursNotice(content) ? wordHours(content) : wordPlan(content);
  const details = (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary">
        {wording.lines.join('\n')}
      </Text>
      <Row>
        <Text variant="caption" tone="muted">
          {format.dateTime(notice.sentAt)}
        </Text>
        {!notice.read && <Chip tone="brand" label={t('unread')} />}
      </Row>
    </Stack>
  );
  const open = (): void => {
    if (!notice.read) onRead();
    go(wording.screen, wording.params);
  };
  return <ListRow icon={wording.icon} title={wording.title} subtitle={details} onPress={open} />;
}

export function NoticesScreen(): ReactNode {
  const t = useText();
  const { isPhone } = useTheme();
  const pages = useApiPages(noticeRoutes.list, { query: { limit: 30 } });
  const markRead = useApiMutation(noticeRoutes.markRead);
  const readAll = useUnreadNotices() > 0 && (
    <Button
      label={t('readAll')}
      icon={CheckCheck}
      iconOnly={isPhone}
      onPress={() => markRead.mutate({ body: {} }, { onError: toastError })}
    />
  );
  return (
    <Screen narrow title={t('title')} actions={readAll}>
      <QueryState
        query={pages}
        empty={<EmptyState icon={Bell} title={t('none')} message={t('noneWhy')} />}
      >
        {(notices) => (
          <Card flush>
            {notices.map((notice) => (
              <NoticeRow
                key={notice.id}
                notice={notice}
                onRead={() => markRead.mutate({ body: { ids: [notice.id] } })}
              />
            ))}
          </Card>
        )}
      </QueryState>
      {pages.hasNextPage && (
        <Button
          variant="link"
          label={t('more')}
          loading={pages.isFetchingNextPage}
          onPress={pages.loadMore}
        />
      )}
    </Screen>
  );
}
