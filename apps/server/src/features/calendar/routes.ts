import { calendarRoutes } from '@timesheet/core/api/calendar';
import { done, implement, type Feature } from '../../http/feature';
import { createFeed, getFeed, revokeFeed, setReminder } from './feed-settings';
import { writeFeed } from './write-feed';

export const calendar: Feature = {
  handlers: [
    implement(calendarRoutes.get, getFeed),
    implement(calendarRoutes.create, (ctx, { body }) => createFeed(ctx, body.reminderMin)),
    implement(calendarRoutes.update, (ctx, { body }) => done(setReminder(ctx, body.reminderMin))),
    implement(calendarRoutes.revoke, (ctx) => done(revokeFeed(ctx))),
    implement(calendarRoutes.feed, (services, { query }) => writeFeed(services, query.key)),
  ],
};
