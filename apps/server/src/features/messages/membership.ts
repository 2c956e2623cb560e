import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Actor, Context } from '../../http/context';

interface Membership {
  threadId: string;
  /** Null for a direct thread. */
  title: string | null;
  editable: boolean;
}

/** Someone who has become a client user is out of the teams that they were in. */
export function membershipScope({ id, role }: Actor): RawBuilder<boolean> {
  const own = sql<boolean>`thread_members.user_id = ${id}`;
  return role === 'client' ? sql`${own} AND known_as <> thread_members.thread_id` : own;
}

/** Every way into a thread starts here, so only its members get in. */
export async function findMembership(
  { db, actor }: Context,
  knownAs: string,
): Promise<Membership | undefined> {
  const thread = await db
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .select(['threadId', 'title', 'createdBy'])
    .where(membershipScope(actor))
    .where('knownAs', '=', knownAs)
    .executeTakeFirst();
  if (!thread) return undefined;
  const leads = thread.createdBy === actor.id || hasRole(actor, PLANNERS);
  return { ...thread, editable: thread.title !== null && leads };
}

export function membersOf(
  { db }: Context,
  threadId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('threadMembers')
    .innerJoin('users', 'users.id', 'threadMembers.userId')
    .select(['users.id', 'users.name'])
    .where('threadId', '=', threadId)
    .orderBy('users.sortName')
    .execute();
}

export async function announceToMembers(
  { db, announce }: Context,
  threadId: string,
): Promise<void> {
  const members = await db
    .selectFrom('threadMembers')
    .select('userId')
    .where('threadId', '=', threadId)
    .execute();
  announce('messages', { userIds: members.map(({ userId }) => userId) });
}
