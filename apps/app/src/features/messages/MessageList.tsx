import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { dateIn } from '@timesheet/core/time/zones';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { usePlatform } from '../../platform/platform';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { capitalised, Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { RING_INSIDE } from '../../ui/Touchable';
import { MessageBubble } from './MessageBubble';
import { useMessagesText } from './text';
import { useConversation, type ShownMessage } from './use-conversation';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({
  threadId,
  isTeam,
}: {
  threadId: string;
  isTeam: boolean;
}): ReactNode {
  const t = useMessagesText();
  const format = useFormat();
  const styles = useStyles();
  const { timeZone } = usePlatform().device;
  const { history, messages } = useConversation(threadId);

  const list = useRef<FlashListRef<ShownMessage>>(null);
  const justWritten = messages.at(-1)?.record?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  function renderMessage({ item, index }: { item: ShownMessage; index: number }): ReactElement {
    const previous = messages[index - 1];
    const day = dateIn(item.sentAt, timeZone);
    const startsDay = !previous || dateIn(previous.sentAt, timeZone) !== day;
    return (
      <View style={styles.line}>
        {startsDay && (
          <Text variant="label" tone="muted" align="center" style={styles.day}>
            {capitalised(format.date(day, 'long'))}
          </Text>
        )}
        <MessageBubble
          threadId={threadId}
          message={item}
          namesSender={isTeam && (startsDay || previous.senderId !== item.senderId)}
        />
      </View>
    );
  }

  return (
    <QueryState
      query={{ ...history, data: history.data || messages.length > 0 ? messages : undefined }}
      empty={<EmptyState icon={MessageSquare} title={t('noThreads')} message={t('firstMessage')} />}
    >
      {(shown) => (
        <View role="log" aria-label={t('title')} style={styles.log}>
          <FlashList
            ref={list}
            data={shown}
            keyExtractor={({ id }) => id}
            renderItem={renderMessage}
            onStartReached={history.loadMore}
            maintainVisibleContentPosition={FOLLOW_THE_END}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            {...RING_INSIDE}
          />
        </View>
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ space, gutter }) => ({
  log: { flex: 1 },
  line: { paddingHorizontal: gutter, paddingBottom: space.md },
  day: { paddingVertical: space.md },
}));
