import * as v from 'valibot';
import { PLANNERS, STAFF } from '../roles';
import { Entry } from './entries';
import { ById } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';
import { Shift } from './shifts';

/** How far these reads look back and ahead: two weeks with no signal, and a week to spare. */
export const CLOCK_WINDOW_DAYS = 21;

/** Past this, a site where the person has neither worked nor been planned is searched online. */
export const SITES_ON_DEVICE = 200;

export const ClockPerson = v.object({ id: v.string(), name: v.string() });
export type ClockPerson = v.InferOutput<typeof ClockPerson>;

const ClockSite = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  radiusM: v.number(),
  timeZone: v.string(),
  /** Whom to call from there. Given for the sites where the caller is planned. */
  leader: v.nullable(v.object({ ...ClockPerson.entries, phone: v.nullable(v.string()) })),
});
export type ClockSite = v.InferOutput<typeof ClockSite>;

const ClockPlan = v.object({ shifts: v.array(Shift), sites: v.array(ClockSite) });
export type ClockPlan = v.InferOutput<typeof ClockPlan>;

const ClockShift = v.object({
  ...v.pick(Shift, [
    'id',
    'siteId',
    'timeZone',
    'start',
    'end',
    'breakMin',
    'plannedMin',
    'workDate',
  ]).entries,
  userId: v.nullable(v.string()),
});
export type ClockShift = v.InferOutput<typeof ClockShift>;

/** As much of an entry as it takes to go on punching it. */
const ClockEntry = v.pick(Entry, [
  'id',
  'kind',
  'userId',
  'userName',
  'siteId',
  'siteName',
  'timeZone',
  'shiftId',
  'plan',
  'clockIn',
  'clockOut',
  'breaks',
  'version',
]);
export type ClockEntry = v.InferOutput<typeof ClockEntry>;

export const Roster = v.object({
  site: v.pick(ClockSite, ['id', 'name', 'timeZone']),
  people: v.array(ClockPerson),
  shifts: v.array(ClockShift),
  /** The site's entries since yesterday, and every open one of its people that the caller may see. */
  entries: v.array(ClockEntry),
});
export type Roster = v.InferOutput<typeof Roster>;

// These take no dates, so that a device finds yesterday's answer in its cache today.
export const clockRoutes = {
  plan: defineRoute({
    method: 'GET',
    path: '/clock/plan',
    summary: 'Read the caller’s shifts around today, and the sites where they are likely to clock',
    roles: STAFF,
    topics: ['shifts', 'sites', 'missions', 'people'],
    response: ClockPlan,
  }),
  entries: defineRoute({
    method: 'GET',
    path: '/clock/entries',
    summary: 'List the caller’s recent entries, and an open one of any age',
    roles: STAFF,
    topics: ['entries'],
    response: pageOf(Entry),
  }),
  crew: defineRoute({
    method: 'GET',
    path: '/sites/:id/crew',
    summary: 'Read who works at a site, with their coming shifts and running entries there',
    roles: PLANNERS,
    topics: ['entries', 'shifts', 'people', 'sites'],
    params: ById,
    response: Roster,
  }),
};
