import * as v from 'valibot';
import { STAFF } from '../roles';
import { Done, QueryFlag } from './fields';
import { HoursNotice } from './hours-notices';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from './paging';
import { PlanNotice } from './plan-notices';
import { defineRoute } from './route';

/** What a notice can say. Each feature adds its own kinds, and the app words them. */
// prettier-ignore
const NoticeContent = v.variant('kind', [
  HoursNotice,
  PlanNotice,
]);
export type NoticeContent = v.InferOutput<typeof NoticeContent>;

const Notice = v.object({
  id: v.number(),
  sentAt: v.string(),
  read: v.boolean(),
  content: NoticeContent,
});
export type Notice = v.InferOutput<typeof Notice>;

const own = { roles: STAFF, topics: ['notices'] } as const;

export const noticeRoutes = {
  list: defineRoute({
    ...own,
    method: 'GET',
    path: '/notices',
    summary: 'List your notices, newest first',
    query: v.object({ read: v.optional(QueryFlag), ...pageQuery }),
    response: pageOf(Notice),
  }),
  unread: defineRoute({
    ...own,
    method: 'GET',
    path: '/notices/unread',
    summary: 'Count your unread notices',
    response: v.object({ count: v.number() }),
  }),
  markRead: defineRoute({
    ...own,
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark the notices named, or all of yours, as read',
    body: v.object({
      ids: v.optional(
        v.pipe(v.array(v.pipe(v.number(), v.safeInteger())), v.maxLength(MAX_PAGE_SIZE)),
      ),
    }),
    response: Done,
  }),
};
