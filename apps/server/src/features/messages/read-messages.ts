import { notFound } from '@timesheet/core/api/error';
import type { AttachmentType, Message } from '@timesheet/core/api/messages';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { sql } from 'kysely';
import { onePage, paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { getContact } from './contacts';
import { findMembership } from './membership';

export const EXTENSIONS: Record<AttachmentType, string> = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'application/pdf': '.pdf',
};

export async function listMessages(
  ctx: Context,
  knownAs: string,
  page: PageRequest,
): Promise<Page<Message>> {
  const membership = await findMembership(ctx, knownAs);
  if (!membership) {
    await getContact(ctx, knownAs);
    return onePage([]);
  }
  const messages = ctx.db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select([
      'messages.id',
      'number',
      'senderId',
      'users.name as senderName',
      'sentAt',
      'body',
      'attachmentType',
    ])
    .where('threadId', '=', membership.threadId);
  return paginate(messages, [['number', 'number', 'number']], { ...page, order: 'desc' });
}

export async function readAttachment(
  ctx: Context,
  knownAs: string,
  messageId: string,
): Promise<Download> {
  const { threadId } = (await findMembership(ctx, knownAs)) ?? notFound();
  const file = await ctx.db
    .selectFrom('messages')
    .select(['body as name', 'attachmentType as type', 'attachment as body'])
    .where((eb) => eb.and({ id: messageId, threadId }))
    .executeTakeFirst();
  if (!file?.type || !file.body) return notFound();

  // Whatever the sender called it, the saved file must not open as a page or a program.
  const extension = EXTENSIONS[file.type];
  const name = file.name.toLowerCase().endsWith(extension) ? file.name : file.name + extension;
  return { name, type: file.type, body: file.body };
}

export async function markRead(ctx: Context, knownAs: string, number: number): Promise<void> {
  const { threadId } = (await findMembership(ctx, knownAs)) ?? notFound();
  const latest = sql`(SELECT message_count FROM threads WHERE id = thread_id)`;
  await ctx.db
    .updateTable('threadMembers')
    .set({ readUpTo: sql`greatest(read_up_to, least(${number}, ${latest}))` })
    .where((eb) => eb.and({ threadId, userId: ctx.actor.id }))
    .execute();
  ctx.announce('messages', { userIds: [ctx.actor.id] });
}
