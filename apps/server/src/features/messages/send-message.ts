import { ApiError, notFound } from '@timesheet/core/api/error';
import type { AttachmentType, Message } from '@timesheet/core/api/messages';
import { sql } from 'kysely';
import { spend } from '../../db/throttle';
import type { Context } from '../../http/context';
import { getContact } from './contacts';
import { announceToMembers, findMembership } from './membership';

interface NewMessage {
  id: string;
  body: string;
  attachmentType?: AttachmentType;
  attachment?: Buffer;
}

const COLUMNS = ['id', 'number', 'senderId', 'sentAt', 'body', 'attachmentType'] as const;

const DAILY_ATTACHMENT_QUOTA_MB = 200;

async function spendAttachmentQuota(ctx: Context, byteCount: number): Promise<void> {
  const limit = {
    key: `attachment bytes ${ctx.actor.id}`,
    max: DAILY_ATTACHMENT_QUOTA_MB * 1024 * 1024,
    windowMin: 24 * 60,
  };
  if (!(await spend(ctx, limit, byteCount))) {
    throw new ApiError('attachment_quota_exceeded', {
      values: { megabytes: DAILY_ATTACHMENT_QUOTA_MB },
    });
  }
}

/** Two people who write to each other at the same moment get one thread. */
async function openDirectThread(ctx: Context, otherId: string): Promise<string> {
  const { db, actor, now } = ctx;
  await getContact(ctx, otherId);
  const { id: threadId } = await db
    .insertInto('threads')
    .values({ pair: [actor.id, otherId].sort(), createdBy: actor.id, activeAt: now })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'pair']).doUpdateSet({ activeAt: now }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('threadMembers')
    .values([
      { threadId, userId: actor.id, knownAs: otherId },
      { threadId, userId: otherId, knownAs: actor.id },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return threadId;
}

export async function sendMessage(
  ctx: Context,
  knownAs: string,
  message: NewMessage,
): Promise<Message> {
  const { db, actor, now } = ctx;
  const membership = await findMembership(ctx, knownAs);
  const threadId = membership?.threadId ?? (await openDirectThread(ctx, knownAs));

  // Senders take turns on the thread's row, so numbers have no gaps and a repeat sees the first.
  await db.selectFrom('threads').select('id').where('id', '=', threadId).forNoKeyUpdate().execute();
  const known = await db
    .selectFrom('messages')
    .select(COLUMNS)
    .where('id', '=', message.id)
    .executeTakeFirst();
  if (known) return known.senderId === actor.id ? { ...known, senderName: actor.name } : notFound();
  // Checked after the repeat, which must succeed even if the recipient has since been deactivated.
  if (membership && !membership.title) await getContact(ctx, knownAs);
  if (message.attachment) await spendAttachmentQuota(ctx, message.attachment.length);

  const { number } = await db
    .updateTable('threads')
    .set({ messageCount: sql`message_count + 1`, activeAt: now })
    .where('id', '=', threadId)
    .returning('messageCount as number')
    .executeTakeFirstOrThrow();
  const sent = await db
    .insertInto('messages')
    .values({ ...message, threadId, number, senderId: actor.id, sentAt: now })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await announceToMembers(ctx, threadId);
  return { ...sent, senderName: actor.name };
}
