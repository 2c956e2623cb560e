import { focusManager } from '@tanstack/react-query';
import { messageRoutes, type Message } from '@timesheet/core/api/messages';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { useOnline } from '../../api/use-api';
import { useSession } from '../../session/session';
import { useImmediateOutboxRecords } from '../../sync/hooks';
import type { OutboxRecord } from '../../sync/record';
import { messageKind, type OutgoingMessage } from './message-kind';

const PAGE_SIZE = 50;

export interface ShownMessage extends Omit<Message, 'number'> {
  /** This device's own copy, until the server's list holds the message. */
  record?: OutboxRecord<OutgoingMessage, Message>;
}

interface Conversation {
  history: ReturnType<typeof useApiPages<typeof messageRoutes.list>>;
  /** Oldest first. */
  messages: ShownMessage[];
}

const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

function useMarkRead(threadId: string, number: number | undefined): void {
  const { mutate } = useApiMutation(messageRoutes.markRead);
  const isWatched = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const online = useOnline();
  useEffect(() => {
    if (number && isWatched && online) mutate({ params: { id: threadId }, body: { number } });
  }, [mutate, threadId, number, isWatched, online]);
}

/** A thread's history followed by what this device has yet to send. Showing it marks it as read. */
export function useConversation(threadId: string): Conversation {
  const { user } = useSession();
  const history = useApiPages(messageRoutes.list, {
    params: { id: threadId },
    query: { limit: PAGE_SIZE },
  });
  const records = useImmediateOutboxRecords(messageKind);
  const received = history.data;
  useMarkRead(threadId, received?.find(({ senderId }) => senderId !== user.id)?.number);

  const messages = useMemo(() => {
    const newest = received?.[0]?.number ?? 0;
    const outgoing = records
      .filter(
        ({ payload, answer }) =>
          payload.threadId === threadId && (!answer || answer.number > newest),
      )
      .filter(({ id }) => !received?.some((message) => message.id === id))
      .map((record) => ({
        id: record.id,
        senderId: user.id,
        senderName: user.name,
        sentAt: record.savedAt,
        body: record.payload.body,
        attachmentType: record.payload.attachment?.type ?? null,
        record,
      }));
    return [...[...(received ?? [])].reverse(), ...outgoing];
  }, [received, records, threadId, user]);
  return { history, messages };
}
