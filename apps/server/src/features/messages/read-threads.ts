import type { Thread, ThreadDetail, Unread } from '@timesheet/core/api/messages';
import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import { sql } from 'kysely';
import { paginate } from '../../db/paginate';
import type { Context } from '../../http/context';
import { getContact } from './contacts';
import { findMembership, membershipScope, membersOf } from './membership';

const PREVIEW_LENGTH = 140;

const unreadCount = sql<number>`(
  SELECT count(*) FROM messages AS newer
  WHERE newer.thread_id = thread_members.thread_id
    AND newer.number > read_up_to AND newer.sender_id <> thread_members.user_id)`;

const title = sql<string>`coalesce(threads.title, (SELECT name FROM users WHERE id = known_as))`;

export function listThreads(
  { db, actor }: Context,
  query: NamedListRequest & { onlyUnread?: boolean },
): Promise<Page<Thread>> {
  const threads = db
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .leftJoin('messages', (join) =>
      join
        .onRef('messages.threadId', '=', 'threads.id')
        .onRef('messages.number', '=', 'threads.messageCount'),
    )
    .select([
      'knownAs as id',
      'activeAt',
      title.as('title'),
      unreadCount.as('unread'),
      sql<Thread['kind']>`CASE WHEN pair IS NULL THEN 'team' ELSE 'direct' END`.as('kind'),
      sql<string | null>`left(messages.body, ${PREVIEW_LENGTH})`.as('lastBody'),
      sql<string | null>`(SELECT name FROM users WHERE id = sender_id)`.as('lastSenderName'),
    ])
    .where(membershipScope(actor))
    .$if(!!query.search, (qb) =>
      qb.where(sql<boolean>`strpos(fold(${title}), fold(${query.search})) > 0`),
    )
    .$if(!!query.onlyUnread, (qb) => qb.where(unreadCount, '>', 0));
  return paginate(
    threads,
    [
      ['activeAt', 'activeAt', 'instant'],
      ['knownAs', 'id', 'id'],
    ],
    { ...query, order: 'desc' },
  );
}

export async function countUnread(ctx: Context): Promise<Unread> {
  const { count } = await ctx.db
    .selectFrom('threadMembers')
    .select(sql<number>`coalesce(sum(${unreadCount}), 0)::int`.as('count'))
    .where(membershipScope(ctx.actor))
    .executeTakeFirstOrThrow();
  const [latest = null] =
    count > 0 ? (await listThreads(ctx, { limit: 1, onlyUnread: true })).items : [];
  return { count, latest };
}

export async function getThread(ctx: Context, id: string): Promise<ThreadDetail> {
  const thread = await findMembership(ctx, id);
  const members = thread
    ? await membersOf(ctx, thread.threadId)
    : [await getContact(ctx, id), ctx.actor];
  const other = members.find((member) => member.id === id);
  return {
    id,
    members,
    kind: other ? 'direct' : 'team',
    title: thread?.title ?? other?.name ?? '',
    editable: thread?.editable ?? false,
  };
}
