import * as v from 'valibot';
import { ENTRY_KINDS, ENTRY_STATUSES } from '../entries/assess';
import { ENTRY_FLAGS } from '../entries/flags';
import { BREAK_SOURCES } from '../entries/worked-time';
import { LabourWarning } from '../labour/warning';
import { PLANNERS, ROLES, STAFF } from '../roles';
import { EntryEvent, Proposal } from './entry-events';
import {
  ById,
  DateField,
  datesInOrder,
  Id,
  IdOrNone,
  InstantField,
  Latitude,
  Longitude,
  Minutes,
  placeFilter,
  QueryFlag,
  Reason,
  text,
  Version,
} from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_BREAKS = 100;

export const Entry = v.object({
  id: v.string(),
  kind: v.picklist(ENTRY_KINDS),
  userId: v.string(),
  userName: v.string(),
  siteId: v.string(),
  siteName: v.string(),
  timeZone: v.string(),
  radiusM: v.number(),
  missionId: v.nullable(v.string()),
  missionTitle: v.nullable(v.string()),
  shiftId: v.nullable(v.string()),
  plan: v.nullable(
    v.object({ start: v.string(), end: v.string(), breakMin: v.number(), plannedMin: v.number() }),
  ),
  workDate: v.string(),
  clockIn: v.string(),
  clockOut: v.nullable(v.string()),
  breaks: v.array(v.object({ start: v.string(), end: v.nullable(v.string()) })),
  breakMin: v.number(),
  breakSource: v.picklist(BREAK_SOURCES),
  workedMin: v.number(),
  note: v.nullable(v.string()),
  distanceM: v.nullable(v.number()),
  inDistanceM: v.nullable(v.number()),
  outDistanceM: v.nullable(v.number()),
  status: v.picklist(ENTRY_STATUSES),
  flags: v.array(v.picklist(ENTRY_FLAGS)),
  version: v.number(),
  rejectReason: v.nullable(v.string()),
  proposal: v.nullish(Proposal),
  validatedBy: v.nullable(v.string()),
  /** Who validated or rejected it. */
  deciderName: v.nullable(v.string()),
  /** The team leader or kiosk that punched for the person. */
  punchedByName: v.nullable(v.string()),
  /** Read-only: paid, or left in a locked period and not carried. */
  locked: v.boolean(),
  carried: v.boolean(),
  paid: v.boolean(),
  // Absent for clients.
  inLat: v.nullish(v.number()),
  inLng: v.nullish(v.number()),
  outLat: v.nullish(v.number()),
  outLng: v.nullish(v.number()),
  // Absent for those who may not see money; null when the rate is missing.
  cost: v.nullish(v.string()),
  rebillAmount: v.nullish(v.string()),
  /** Working-time limits that it breaks; for office roles, on request. */
  warnings: v.optional(v.array(LabourWarning)),
});
export type Entry = v.InferOutput<typeof Entry>;

const PunchUpload = v.object({
  userId: v.nullish(Id),
  kind: v.nullish(v.picklist(ENTRY_KINDS)),
  /** What was typed afterwards rather than punched: a forgotten end, or a whole missed entry. */
  typed: v.nullish(v.picklist(['clock_out', 'entry'])),
  siteId: Id,
  shiftId: v.nullish(Id),
  clockIn: InstantField,
  clockOut: v.nullish(InstantField),
  breakMin: v.nullish(Minutes),
  breaks: v.nullish(
    v.pipe(
      v.array(v.object({ start: InstantField, end: v.nullish(InstantField) })),
      v.maxLength(MAX_BREAKS),
    ),
  ),
  note: v.nullish(text(MAX_NOTE_LENGTH)),
  inLat: v.nullish(Latitude),
  inLng: v.nullish(Longitude),
  outLat: v.nullish(Latitude),
  outLng: v.nullish(Longitude),
  sentAt: v.nullish(InstantField),
  revision: v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
});
export type PunchUpload = v.InferOutput<typeof PunchUpload>;

const Correction = v.object({
  version: Version,
  reason: Reason,
  clockIn: v.optional(InstantField),
  clockOut: v.optional(InstantField),
  breakMin: v.optional(Minutes),
  siteId: v.optional(Id),
  missionId: v.nullish(Id),
});
export type Correction = v.InferOutput<typeof Correction>;

const ManualEntry = v.object({
  userId: Id,
  siteId: Id,
  missionId: v.nullish(Id),
  clockIn: InstantField,
  clockOut: InstantField,
  breakMin: Minutes,
  reason: Reason,
});
export type ManualEntry = v.InferOutput<typeof ManualEntry>;

/** `counted` is what totals count: submitted and validated. `unsettled` is all but validated. */
const StatusFilter = v.picklist([...ENTRY_STATUSES, 'counted', 'unsettled']);

export const EntryFilter = v.object({
  from: v.optional(DateField),
  to: v.optional(DateField),
  status: v.optional(StatusFilter),
  userId: v.optional(Id),
  missionId: v.optional(IdOrNone),
  ...placeFilter,
  /** Whether the entry's site belongs to a client. */
  hasClient: v.optional(QueryFlag),
  flagged: v.optional(QueryFlag),
  flag: v.optional(v.picklist(ENTRY_FLAGS)),
  /** Part of a person's name. */
  search: v.optional(text(200)),
});
export type EntryFilter = v.InferOutput<typeof EntryFilter>;

const EntrySummary = v.object({
  groups: v.array(
    v.object({
      status: v.picklist(ENTRY_STATUSES),
      flagged: v.boolean(),
      count: v.number(),
      conflicts: v.number(),
      workedMin: v.number(),
    }),
  ),
});
export type EntrySummary = v.InferOutput<typeof EntrySummary>;

export const entryRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/time-entries',
    summary: 'List entries by work date and clock-in',
    roles: ROLES,
    topics: ['entries'],
    query: datesInOrder(
      v.object({
        ...EntryFilter.entries,
        ...pageQuery,
        order: v.optional(v.picklist(['asc', 'desc']), 'asc'),
        warnings: v.optional(QueryFlag),
      }),
    ),
    response: pageOf(Entry),
  }),
  summary: defineRoute({
    method: 'GET',
    path: '/time-entries/summary',
    summary: 'Count entries and their minutes by status, with and without flags',
    roles: ROLES,
    topics: ['entries'],
    query: datesInOrder(EntryFilter),
    response: EntrySummary,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/time-entries/:id',
    summary: 'Read one entry',
    roles: ROLES,
    topics: ['entries'],
    params: ById,
    response: Entry,
  }),
  history: defineRoute({
    method: 'GET',
    path: '/time-entries/:id/history',
    summary: 'List the punches, corrections and decisions of an entry, oldest first',
    roles: ROLES,
    topics: ['entries'],
    params: ById,
    response: pageOf(EntryEvent),
  }),
  punch: defineRoute({
    method: 'PUT',
    path: '/time-entries/:id',
    summary: 'Upload what a device knows of an entry; safe to repeat, in any order',
    roles: [...STAFF, 'kiosk'],
    topics: ['entries'],
    params: ById,
    body: PunchUpload,
    response: Entry,
    acceptsDeactivated: true,
  }),
  correct: defineRoute({
    method: 'PATCH',
    path: '/time-entries/:id',
    summary: 'Correct an entry, as a manager or as the owner of a rejected one',
    roles: STAFF,
    topics: ['entries'],
    params: ById,
    body: Correction,
    response: Entry,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/time-entries',
    summary: 'Enter hours that were not punched',
    roles: PLANNERS,
    topics: ['entries'],
    body: ManualEntry,
    response: Entry,
  }),
};
