import { ApiError, notFound } from '@timesheet/core/api/error';
import type { Team } from '@timesheet/core/api/messages';
import { unique } from '@timesheet/core/lists';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { announceToMembers, findMembership } from './membership';

/** Teams are for staff: a client user in one would read about other clients. The caller always stays. */
async function setMembers(
  ctx: Context,
  thread: { id: string; messageCount: number },
  memberIds: string[],
): Promise<void> {
  const { db, actor } = ctx;
  const ids = unique([actor.id, ...memberIds]);
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', ids))
    .where('role', '<>', 'client')
    .execute();
  if (staff.length < ids.length) notFound('memberIds');

  await db
    .deleteFrom('threadMembers')
    .where('threadId', '=', thread.id)
    .where((eb) => eb.not(isAnyOf('userId', ids)))
    .execute();
  // A newcomer can read what came before, but is not told that it is all unread.
  const rows = ids.map((userId) => ({
    userId,
    threadId: thread.id,
    knownAs: thread.id,
    readUpTo: thread.messageCount,
  }));
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('threadMembers')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  ctx.announce('messages', { userIds: ids });
}

export async function createTeam(ctx: Context, { title, memberIds }: Team): Promise<string> {
  const thread = await ctx.db
    .insertInto('threads')
    .values({ title, createdBy: ctx.actor.id, activeAt: ctx.now })
    .returning(['id', 'messageCount'])
    .executeTakeFirstOrThrow();
  await setMembers(ctx, thread, memberIds);
  return thread.id;
}

export async function updateTeam(
  ctx: Context,
  id: string,
  { title, memberIds }: Team,
): Promise<void> {
  const { threadId, editable } = (await findMembership(ctx, id)) ?? notFound();
  if (!editable) throw new ApiError('forbidden');
  await announceToMembers(ctx, threadId);
  const thread = await ctx.db
    .updateTable('threads')
    .set({ title })
    .where('id', '=', threadId)
    .returning(['id', 'messageCount'])
    .executeTakeFirstOrThrow();
  await setMembers(ctx, thread, memberIds);
}

export async function leaveTeam({ db, actor, announce }: Context, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('threadMembers')
    .where((eb) => eb.and({ userId: actor.id, threadId: id, knownAs: id }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) notFound();
  announce('messages', { userIds: [actor.id] });
}
