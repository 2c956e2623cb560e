import * as v from 'valibot';
import { OFFICE } from '../roles';
import { Change } from './changes';
import { DateField, Id, placeFilter } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

/** `admin` is the audit trail: accounts, roles, settings, rates and locks. */
export const ACTIVITY_KINDS = ['punches', 'decisions', 'plan', 'tasks', 'admin'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const optionalText = v.nullable(v.string());

const Activity = v.object({
  id: v.number(),
  /** When the server received it. */
  at: v.string(),
  change: Change,
  actorId: optionalText,
  actorName: optionalText,
  /** The person whom it concerns. */
  userId: optionalText,
  userName: optionalText,
  siteName: optionalText,
  timeZone: optionalText,
  missionId: optionalText,
  missionTitle: optionalText,
  entryId: optionalText,
  workDate: optionalText,
});
export type Activity = v.InferOutput<typeof Activity>;

const ActivityQuery = v.object({
  ...pageQuery,
  ...placeFilter,
  /** With none, every kind but `admin`. */
  kind: v.optional(v.picklist(ACTIVITY_KINDS)),
  missionId: v.optional(Id),
  userId: v.optional(Id),
  /** Dates in the company's zone. */
  from: v.optional(DateField),
  to: v.optional(DateField),
});
export type ActivityQuery = v.InferOutput<typeof ActivityQuery>;

export const activityRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/activity',
    summary: 'List punches, decisions, plan changes and ticks, the latest first',
    roles: OFFICE,
    topics: ['entries', 'shifts', 'missions', 'rates', 'people', 'company', 'payPeriods'],
    query: ActivityQuery,
    response: pageOf(Activity),
  }),
};
