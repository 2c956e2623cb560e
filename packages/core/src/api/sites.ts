import * as v from 'valibot';
import { ADMINS, ROLES } from '../roles';
import { ById, Id, Latitude, Longitude, Name, requiredText, text, TimeZoneField } from './fields';
import { namedListQuery, pageOf } from './paging';
import { defineRoute } from './route';

export const DEFAULT_RADIUS_M = 150;

const Site = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  radiusM: v.number(),
  timeZone: v.string(),
  active: v.boolean(),
  // Absent for employees.
  clientId: v.nullish(v.string()),
  clientName: v.nullish(v.string()),
  // Absent for employees and clients.
  segmentId: v.nullish(v.string()),
  segmentName: v.nullish(v.string()),
});
export type Site = v.InferOutput<typeof Site>;

export const NewSite = v.object({
  name: Name,
  address: text(500),
  lat: v.nullish(Latitude),
  lng: v.nullish(Longitude),
  radiusM: v.optional(
    v.pipe(
      v.number('bad_radius'),
      v.integer('bad_radius'),
      v.minValue(10, 'bad_radius'),
      v.maxValue(100_000, 'bad_radius'),
    ),
  ),
  clientId: v.nullish(Id),
  segmentId: v.nullish(Id),
  timeZone: v.optional(TimeZoneField),
});
export type NewSite = v.InferOutput<typeof NewSite>;

const SiteChanges = v.partial(v.object({ ...NewSite.entries, active: v.boolean() }));
export type SiteChanges = v.InferOutput<typeof SiteChanges>;

const SiteQuery = v.object({ ...namedListQuery, clientId: v.optional(Id) });
export type SiteQuery = v.InferOutput<typeof SiteQuery>;

export const siteRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites',
    summary: 'List sites by name',
    roles: ROLES,
    topics: ['sites', 'clients', 'segments'],
    query: SiteQuery,
    response: pageOf(Site),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:id',
    summary: 'Read one site',
    roles: ROLES,
    topics: ['sites', 'clients', 'segments'],
    params: ById,
    response: Site,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites',
    summary: 'Create a site; with lat and lng left out, its address is looked up',
    roles: ADMINS,
    topics: ['sites'],
    body: NewSite,
    response: Site,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:id',
    summary: 'Change or deactivate a site',
    roles: ADMINS,
    topics: ['sites', 'shifts', 'entries'],
    params: ById,
    body: SiteChanges,
    response: Site,
  }),
  geocode: defineRoute({
    method: 'GET',
    path: '/geocode',
    summary: 'Look an address up',
    roles: ADMINS,
    topics: [],
    query: v.object({ address: requiredText(500) }),
    response: v.object({
      match: v.nullable(v.object({ lat: v.number(), lng: v.number(), approximate: v.boolean() })),
    }),
  }),
};
