import type { Notice } from '@timesheet/core/api/notices';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import { equalsIfGiven } from '../../db/expressions';
import { paginate } from '../../db/paginate';
import type { Context } from '../../http/context';

export function listNotices(
  { db, actor }: Context,
  query: PageRequest & { read?: boolean },
): Promise<Page<Notice>> {
  const own = db
    .selectFrom('notices')
    .select(['id', 'sentAt', 'read', 'content'])
    .where('userId', '=', actor.id)
    .where(equalsIfGiven('read', query.read));
  return paginate(own, [['id', 'id', 'number']], { ...query, order: 'desc' });
}

export function countUnread({ db, actor }: Context): Promise<{ count: number }> {
  return db
    .selectFrom('notices')
    .select(db.fn.countAll<number>().as('count'))
    .where('userId', '=', actor.id)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
}

/** Returns the notices that were unread until now. */
export async function markRead(
  { db, actor, announce }: Context,
  ids?: number[],
): Promise<Pick<Notice, 'content'>[]> {
  if (ids?.length === 0) return [];
  announce('notices', { userIds: [actor.id] });
  const unread = db
    .updateTable('notices')
    .set({ read: true })
    .where('userId', '=', actor.id)
    .where('read', '=', false)
    .returning('content');
  return (ids ? unread.where('id', 'in', ids) : unread).execute();
}
