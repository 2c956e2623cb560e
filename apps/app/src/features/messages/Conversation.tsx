import { messageRoutes } from '@timesheet/core/api/messages';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { Composer } from './Composer';
import { CallButton } from './ContactActions';
import { MessageList } from './MessageList';
import { TeamPanel } from './TeamPanel';
import { useMessagesText } from './text';
import { useContact } from './use-contact';

interface ConversationProps {
  threadId: string;
  /** From the list, for a thread that is first opened offline. */
  listedTitle?: string;
  onClose: () => void;
}

export function Conversation({ threadId, listedTitle, onClose }: ConversationProps): ReactNode {
  const t = useMessagesText();
  const { isPhone } = useTheme();
  const [showsMembers, setShowsMembers] = useState(false);
  const thread = useApiQuery(messageRoutes.thread, { params: { id: threadId } }).data;
  const team = thread?.kind === 'team' ? thread : undefined;
  const contact = useContact(threadId, thread?.kind === 'direct');

  return (
    <Screen
      scroll={false}
      title={thread?.title ?? listedTitle ?? contact?.name ?? t('title')}
      subtitle={team && t('memberCount', { count: team.members.length })}
      onBack={isPhone ? onClose : undefined}
      actions={
        team ? (
          <IconButton
            icon={Users}
            label={t('members')}
            onPress={() => setShowsMembers(!showsMembers)}
          />
        ) : (
          contact && <CallButton {...contact} />
        )
      }
      detail={
        team &&
        showsMembers && (
          <TeamPanel team={team} onClose={() => setShowsMembers(false)} onLeft={onClose} />
        )
      }
      footer={<Composer threadId={threadId} />}
    >
      <MessageList threadId={threadId} isTeam={!!team} />
    </Screen>
  );
}
