import * as v from 'valibot';
import { ROLES, STAFF } from '../roles';
import { ById, Done, Id, Name, QueryFlag, requiredText, text, Version } from './fields';
import { pageOf, pageQuery } from './paging';
import { Bytes, defineRoute } from './route';

export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_ATTACHMENT_MB = 10;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MB * 1024 * 1024;
const MAX_MEMBERS = 10_000;

const AttachmentType = v.picklist(['image/jpeg', 'image/png', 'application/pdf'], 'bad_attachment');
export type AttachmentType = v.InferOutput<typeof AttachmentType>;

const Contact = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  /** Absent for clients. */
  phone: v.nullish(v.string()),
});
export type Contact = v.InferOutput<typeof Contact>;

const Message = v.object({
  id: v.string(),
  /** Its place in the thread, from 1. */
  number: v.number(),
  senderId: v.string(),
  senderName: v.string(),
  sentAt: v.string(),
  /** The words, or an attachment's file name. */
  body: v.string(),
  attachmentType: v.nullable(AttachmentType),
});
export type Message = v.InferOutput<typeof Message>;

const Thread = v.object({
  /** A direct thread goes by the other person's id, so it can be written to offline before it exists. */
  id: v.string(),
  kind: v.picklist(['direct', 'team']),
  title: v.string(),
  unread: v.number(),
  activeAt: v.string(),
  lastSenderName: v.nullable(v.string()),
  lastBody: v.nullable(v.string()),
});
export type Thread = v.InferOutput<typeof Thread>;

const ThreadDetail = v.object({
  ...v.pick(Thread, ['id', 'kind', 'title']).entries,
  members: v.array(v.object({ id: v.string(), name: v.string() })),
  /** Whether the caller may rename the team and change its members. */
  editable: v.boolean(),
});
export type ThreadDetail = v.InferOutput<typeof ThreadDetail>;

const Unread = v.object({
  count: v.number(),
  /** The unread thread with the latest message. */
  latest: v.nullable(Thread),
});
export type Unread = v.InferOutput<typeof Unread>;

const Team = v.object({
  title: Name,
  memberIds: v.pipe(v.array(Id), v.nonEmpty('required'), v.maxLength(MAX_MEMBERS)),
});
export type Team = v.InferOutput<typeof Team>;

const ByMessage = v.object({ id: Id, messageId: Id });
const searchQuery = v.object({ ...pageQuery, search: v.optional(text(200)) });
const forMembers = { roles: ROLES, topics: ['messages'] } as const;
const forStaff = { roles: STAFF, topics: ['messages'] } as const;

export const messageRoutes = {
  contacts: defineRoute({
    method: 'GET',
    path: '/contacts',
    summary: 'List the people whom the caller can call or message',
    roles: ROLES,
    topics: ['people'],
    query: v.object({ ...searchQuery.entries, staff: v.optional(QueryFlag) }),
    response: pageOf(Contact),
  }),
  contact: defineRoute({
    method: 'GET',
    path: '/contacts/:id',
    summary: 'Read one contact',
    roles: ROLES,
    topics: ['people'],
    params: ById,
    response: Contact,
  }),
  threads: defineRoute({
    ...forMembers,
    method: 'GET',
    path: '/threads',
    summary: 'List the caller’s threads, latest first',
    query: searchQuery,
    response: pageOf(Thread),
  }),
  unread: defineRoute({
    ...forMembers,
    method: 'GET',
    path: '/threads/unread',
    summary: 'Count the caller’s unread messages',
    response: Unread,
  }),
  thread: defineRoute({
    ...forMembers,
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read a team thread, or by a person’s id the direct thread with them',
    params: ById,
    response: ThreadDetail,
  }),
  createTeam: defineRoute({
    ...forStaff,
    method: 'POST',
    path: '/threads',
    summary: 'Start a team thread',
    body: Team,
    response: ThreadDetail,
  }),
  updateTeam: defineRoute({
    ...forStaff,
    method: 'PATCH',
    path: '/threads/:id',
    summary: 'Rename a team thread and set its members',
    params: ById,
    body: Team,
    response: ThreadDetail,
  }),
  leaveTeam: defineRoute({
    ...forStaff,
    method: 'POST',
    path: '/threads/:id/leave',
    summary: 'Leave a team thread',
    params: ById,
    response: Done,
  }),
  markRead: defineRoute({
    ...forMembers,
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread as read up to a message',
    params: ById,
    body: v.object({ number: Version }),
    response: Done,
  }),
  list: defineRoute({
    ...forMembers,
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'List a thread’s messages, newest first',
    params: ById,
    query: v.object(pageQuery),
    response: pageOf(Message),
  }),
  send: defineRoute({
    ...forMembers,
    method: 'PUT',
    path: '/threads/:id/messages/:messageId',
    summary: 'Send a message; safe to repeat',
    params: ByMessage,
    body: v.object({ body: requiredText(MAX_MESSAGE_LENGTH) }),
    response: Message,
  }),
  sendAttachment: defineRoute({
    ...forMembers,
    method: 'PUT',
    path: '/threads/:id/attachments/:messageId',
    summary: 'Send a photo or a PDF as a message; safe to repeat',
    params: ByMessage,
    query: v.object({ name: requiredText(255), type: AttachmentType }),
    body: Bytes,
    maxBodyBytes: MAX_ATTACHMENT_BYTES,
    response: Message,
  }),
  attachment: defineRoute({
    method: 'GET',
    path: '/threads/:id/attachments/:messageId',
    summary: 'Download a message’s photo or PDF',
    roles: ROLES,
    topics: [],
    params: ByMessage,
    response: 'file',
  }),
};
