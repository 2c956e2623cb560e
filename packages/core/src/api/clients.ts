import * as v from 'valibot';
import { ADMINS, OFFICE } from '../roles';
import { ById, DateField, Name, RateField } from './fields';
import { namedListQuery, pageOf } from './paging';
import { defineRoute } from './route';

const Client = v.object({
  id: v.string(),
  name: v.string(),
  active: v.boolean(),
  /** Today's default rate; null while it is missing. */
  billRate: v.nullable(v.string()),
  siteCount: v.number(),
});
export type Client = v.InferOutput<typeof Client>;

export const NewClient = v.object({ name: Name, billRate: v.optional(RateField) });
export type NewClient = v.InferOutput<typeof NewClient>;

const ClientChanges = v.partial(
  v.object({ ...NewClient.entries, active: v.boolean(), effectiveFrom: DateField }),
);
export type ClientChanges = v.InferOutput<typeof ClientChanges>;

export const clientRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/clients',
    summary: 'List clients by name',
    roles: OFFICE,
    topics: ['clients', 'sites', 'rates'],
    query: v.object(namedListQuery),
    response: pageOf(Client),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/clients/:id',
    summary: 'Read one client',
    roles: OFFICE,
    topics: ['clients', 'sites', 'rates'],
    params: ById,
    response: Client,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/clients',
    summary: 'Create a client',
    roles: ADMINS,
    topics: ['clients'],
    body: NewClient,
    response: Client,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/clients/:id',
    summary: 'Rename or deactivate a client, or change its bill rate from a date',
    roles: ADMINS,
    topics: ['clients', 'rates', 'entries'],
    params: ById,
    body: ClientChanges,
    response: Client,
  }),
};
