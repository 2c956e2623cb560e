import * as v from 'valibot';
import { STAFF } from '../roles';
import { Done, Minutes, text } from './fields';
import { defineRoute } from './route';

/** How long before each shift the calendar rings. Null is never. */
const Reminder = v.object({ reminderMin: v.nullable(v.pipe(Minutes, v.maxValue(7 * 24 * 60))) });

const own = { path: '/calendar-feed', roles: STAFF, topics: ['account'] } as const;

export const calendarRoutes = {
  get: defineRoute({
    ...own,
    method: 'GET',
    summary: 'See whether you have a calendar feed',
    response: v.object({ active: v.boolean(), reminderMin: v.nullable(v.number()) }),
  }),
  create: defineRoute({
    ...own,
    method: 'POST',
    summary:
      'Get a new secret address for your calendar feed. It is shown once, and ends the old one',
    body: Reminder,
    response: v.object({ path: v.string() }),
  }),
  update: defineRoute({
    ...own,
    method: 'PATCH',
    summary: 'Change your feed’s reminder',
    body: Reminder,
    response: Done,
  }),
  revoke: defineRoute({
    ...own,
    method: 'DELETE',
    summary: 'End your calendar feed',
    response: Done,
  }),
  feed: defineRoute({
    method: 'GET',
    path: '/calendar.ics',
    summary: 'A person’s published shifts, for calendar programs',
    roles: 'public',
    topics: [],
    query: v.object({ key: text(100) }),
    response: 'file',
  }),
};
