import { messageRoutes, type AttachmentType, type Message } from '@timesheet/core/api/messages';
import { toByteArray } from 'base64-js';
import type { RecordKind } from '../../sync/record';

export interface MessageContent {
  /** The words, or an attachment's file name. */
  body: string;
  attachment?: { type: AttachmentType; base64: string };
}

export interface OutgoingMessage extends MessageContent {
  threadId: string;
}

export const messageKind: RecordKind<OutgoingMessage, Message> = {
  name: 'message',
  topics: messageRoutes.send.topics,
  keepSentDays: 1 / 24,
  laneOf: ({ threadId }) => threadId,
  labelOf: ({ body }) => body,
  send(call, { id, payload: { threadId, body, attachment } }) {
    const params = { id: threadId, messageId: id };
    if (!attachment) return call(messageRoutes.send, { params, body: { body } });
    const query = { name: body, type: attachment.type };
    return call(messageRoutes.sendAttachment, {
      params,
      query,
      body: toByteArray(attachment.base64),
    });
  },
};
