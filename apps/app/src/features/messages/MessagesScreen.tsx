import { FlashList } from '@shopify/flash-list';
import { messageRoutes } from '@timesheet/core/api/messages';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { makeStyles, useTheme } from '../../ui/theme';
import { Conversation } from './Conversation';
import { TeamDialog } from './TeamDialog';
import { useMessagesText } from './text';
import { ThreadRow } from './ThreadRow';

/** The threads beside the open one on a desktop; one or the other on a phone. */
export function MessagesScreen(): ReactNode {
  const t = useMessagesText();
  const styles = useStyles();
  const { isPhone } = useTheme();
  const go = useGo();
  const { thread: openId } = useParams<'thread'>();
  const setParams = useSetParams<'thread'>();
  const isStaff = useSession().user.role !== 'client';
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const threads = useApiPages(
    messageRoutes.threads,
    { query: { search } },
    // The prefetched list may have missed a message that arrived while it loaded.
    { keepPrevious: true, persist: !search, staleTime: 0 },
  );

  const conversation = openId && (
    <Conversation
      key={openId}
      threadId={openId}
      listedTitle={threads.data?.find(({ id }) => id === openId)?.title}
      onClose={() => setParams({ thread: undefined })}
    />
  );
  if (isPhone && conversation) return conversation;

  const empty = search ? (
    <EmptyState title={t('noMatch')} />
  ) : (
    <EmptyState
      icon={MessageSquare}
      title={t('noThreads')}
      message={isStaff ? t('noThreadsHint') : undefined}
    />
  );
  const newMessage = {
    icon: SquarePen,
    label: t('newMessage'),
    onPress: (): void => go('directory'),
  };
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <Screen
          scroll={false}
          title={t('title')}
          actions={
            isStaff && (
              <IconButton icon={Users} label={t('newTeam')} onPress={() => setCreating(true)} />
            )
          }
          primary={
            <Button
              {...newMessage}
              iconOnly={!isPhone}
              variant={isPhone ? 'primary' : 'secondary'}
            />
          }
          toolbar={<SearchField wide value={search} onChange={setSearch} />}
        >
          <QueryState query={threads} empty={empty}>
            {(items) => (
              <FlashList
                data={items}
                extraData={openId}
                keyExtractor={({ id }) => id}
                onEndReached={threads.loadMore}
                renderItem={({ item }) => (
                  <ThreadRow
                    thread={item}
                    isOpen={item.id === openId}
                    onPress={() => setParams({ thread: item.id })}
                  />
                )}
              />
            )}
          </QueryState>
        </Screen>
      </View>
      {conversation ||
        (!isPhone && (
          <EmptyState
            icon={MessageSquare}
            title={t('chooseThread')}
            action={<Button {...newMessage} variant="primary" />}
          />
        ))}
      {creating && <TeamDialog onClose={() => setCreating(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ color, layout, isPhone }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: color.surface.base },
  list: isPhone
    ? { flex: 1 }
    : { width: layout.detailPanel, borderRightWidth: 1, borderColor: color.border.default },
}));
