import { messageRoutes } from '@timesheet/core/api/messages';
import { done, implement, type Feature } from '../../http/feature';
import { getContact, listContacts } from './contacts';
import { listMessages, markRead, readAttachment } from './read-messages';
import { countUnread, getThread, listThreads } from './read-threads';
import { sendMessage } from './send-message';
import { createTeam, leaveTeam, updateTeam } from './teams';

export const messages: Feature = {
  handlers: [
    implement(messageRoutes.contacts, (ctx, { query }) => listContacts(ctx, query)),
    implement(messageRoutes.contact, (ctx, { params }) => getContact(ctx, params.id)),

    implement(messageRoutes.threads, (ctx, { query }) => listThreads(ctx, query)),
    implement(messageRoutes.unread, countUnread),
    implement(messageRoutes.thread, (ctx, { params }) => getThread(ctx, params.id)),
    implement(messageRoutes.createTeam, async (ctx, { body }) =>
      getThread(ctx, await createTeam(ctx, body)),
    ),
    implement(messageRoutes.updateTeam, async (ctx, { params, body }) => {
      await updateTeam(ctx, params.id, body);
      return getThread(ctx, params.id);
    }),
    implement(messageRoutes.leaveTeam, (ctx, { params }) => done(leaveTeam(ctx, params.id))),
    implement(messageRoutes.markRead, (ctx, { params, body }) =>
      done(markRead(ctx, params.id, body.number)),
    ),

    implement(messageRoutes.list, (ctx, { params, query }) => listMessages(ctx, params.id, query)),
    implement(messageRoutes.attachment, (ctx, { params }) =>
      readAttachment(ctx, params.id, params.messageId),
    ),
    implement(messageRoutes.send, (ctx, { params, body }) =>
      sendMessage(ctx, params.id, { id: params.messageId, ...body }),
    ),
    implement(messageRoutes.sendAttachment, (ctx, { params, query, body }) =>
      sendMessage(ctx, params.id, {
        id: params.messageId,
        body: query.name,
        attachmentType: query.type,
        attachment: Buffer.from(body),
      }),
    ),
  ],
};
