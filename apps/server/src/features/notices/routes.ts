import { noticeRoutes } from '@timesheet/core/api/notices';
import { implement, type Feature } from '../../http/feature';
import { announceSeen } from '../shifts/seen';
import { forgetNotices } from './forget-notices';
import { countUnread, listNotices, markRead } from './read-notices';

export const notices: Feature = {
  handlers: [
    implement(noticeRoutes.list, (ctx, { query }) => listNotices(ctx, query)),
    implement(noticeRoutes.unread, countUnread),
    implement(noticeRoutes.markRead, async (ctx, { body }) => {
      await announceSeen(ctx, await markRead(ctx, body.ids));
      return {};
    }),
  ],
  jobs: [forgetNotices],
};
