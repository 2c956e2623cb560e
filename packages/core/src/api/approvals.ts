import * as v from 'valibot';
import { OFFICE } from '../roles';
import { Entry } from './entries';
import { ById, DateField, Id, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

const PersonWeek = v.object({
  id: v.string(),
  name: v.string(),
  entries: v.array(Entry),
  shifts: v.array(
    v.object({
      workDate: v.string(),
      plannedMin: v.number(),
      /** It has started, and no punch has been received for it. */
      unpunched: v.boolean(),
    }),
  ),
});
export type PersonWeek = v.InferOutput<typeof PersonWeek>;

const WeekQuery = v.object({
  /** Any day of the week. */
  date: DateField,
  siteId: v.optional(Id),
  clientId: v.optional(Id),
  search: v.optional(text(200)),
  ...pageQuery,
});
export type WeekQuery = v.InferOutput<typeof WeekQuery>;

const WaitingWeek = v.object({
  from: v.string(),
  to: v.string(),
  count: v.number(),
  workedMin: v.number(),
});
export type WaitingWeek = v.InferOutput<typeof WaitingWeek>;

const ClientBacklog = v.object({
  clientId: v.string(),
  clientName: v.string(),
  count: v.number(),
  workedMin: v.number(),
  /** Entries of weeks that have ended. */
  overdueCount: v.number(),
  oldestDate: v.string(),
  /** Whether the client has a user who could be reminded. */
  hasUsers: v.boolean(),
  remindedAt: v.nullable(v.string()),
});
export type ClientBacklog = v.InferOutput<typeof ClientBacklog>;

export const approvalRoutes = {
  week: defineRoute({
    method: 'GET',
    path: '/approvals/week',
    summary: 'List people with their planned and clocked hours of one week',
    roles: [...OFFICE, 'client'],
    topics: ['entries', 'shifts'],
    query: WeekQuery,
    response: pageOf(PersonWeek),
  }),
  waitingWeeks: defineRoute({
    method: 'GET',
    path: '/approvals/waiting',
    summary: 'List the weeks in which entries can be validated, oldest first',
    roles: [...OFFICE, 'client'],
    topics: ['entries'],
    response: pageOf(WaitingWeek),
  }),
  backlog: defineRoute({
    method: 'GET',
    path: '/approvals/by-client',
    summary: 'List the clients at whose sites entries wait, longest wait first',
    roles: OFFICE,
    topics: ['entries', 'clients', 'people'],
    response: pageOf(ClientBacklog),
  }),
  remind: defineRoute({
    method: 'POST',
    path: '/clients/:id/remind',
    summary: 'Mail a client’s users about the entries that await them',
    roles: OFFICE,
    topics: ['clients'],
    params: ById,
    response: v.object({ sent: v.number() }),
  }),
};
