import * as v from 'valibot';
import { LabourWarning } from '../labour/warning';
import { PLANNERS, STAFF } from '../roles';
import { DayLimit } from './availability';
import { ById, Done, Id, InstantField, Minutes, text } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';
import { Shift } from './shifts';

/** A reason against giving someone a shift. A planner is warned of it; for a claim it is a no. */
export const Concern = v.variant('kind', [
  v.object({ kind: v.picklist(['deactivated', 'busy', 'absent', 'leave_requested']) }),
  v.object({ kind: v.literal('unavailable'), limit: DayLimit }),
  v.object({ kind: v.literal('skill'), name: v.string(), expiredOn: v.nullable(v.string()) }),
  v.object({ kind: v.literal('working_time'), warning: LabourWarning }),
]);
export type Concern = v.InferOutput<typeof Concern>;

const Candidate = v.object({
  id: v.string(),
  name: v.string(),
  /** An admin, a manager or a payroll clerk. */
  isOffice: v.boolean(),
  concerns: v.array(Concern),
  /** The contract's minutes still unplanned that week. Null with no contract. */
  leftMin: v.nullable(v.number()),
  /** Their shifts at this site in the last 90 days. */
  siteShifts: v.number(),
  /** Absent for someone who has never worked at a narrowed manager's sites. */
  cost: v.nullish(v.string()),
});
export type Candidate = v.InferOutput<typeof Candidate>;

const CandidateQuery = v.object({
  /** The shift being filled, if it exists yet. It does not count against its own person. */
  shiftId: v.optional(Id),
  siteId: Id,
  missionId: v.optional(Id),
  start: InstantField,
  end: InstantField,
  breakMin: v.pipe(v.union([v.number(), v.string()]), v.transform(Number), Minutes),
  /** Assesses this person alone, even if busy. */
  userId: v.optional(Id),
  search: v.optional(text(200)),
});
export type CandidateQuery = v.InferOutput<typeof CandidateQuery>;

/** A shift that the caller could take. Whose it is, and its note, are not theirs to see yet. */
const Vacancy = v.object({
  ...v.omit(Shift, ['userId', 'userName', 'note']).entries,
  /** A colleague offers it, so a manager must approve. */
  offered: v.boolean(),
  /** The caller has asked for it and awaits that approval. */
  requested: v.boolean(),
});
export type Vacancy = v.InferOutput<typeof Vacancy>;

const Offer = v.object({
  shift: Shift,
  takerId: v.nullable(v.string()),
  takerName: v.nullable(v.string()),
});
export type Offer = v.InferOutput<typeof Offer>;

const onShift = {
  method: 'POST',
  topics: ['shifts', 'vacancies'],
  params: ById,
  response: Done,
} as const;
const decision = { ...onShift, roles: PLANNERS, body: v.object({ takerId: Id }) } as const;

export const staffingRoutes = {
  candidates: defineRoute({
    method: 'GET',
    path: '/candidates',
    summary: 'Rank the 30 people best placed to take a shift, with the reasons',
    roles: PLANNERS,
    topics: ['shifts', 'absences', 'skills', 'people', 'rates'],
    query: CandidateQuery,
    response: pageOf(Candidate),
  }),
  vacancies: defineRoute({
    method: 'GET',
    path: '/open-shifts',
    summary: 'List the open and offered shifts of the next 12 weeks that you can take',
    roles: STAFF,
    topics: ['shifts', 'vacancies', 'absences', 'skills'],
    response: pageOf(Vacancy),
  }),
  claim: defineRoute({
    ...onShift,
    path: '/shifts/:id/claim',
    summary: 'Take an open shift, or ask for one that a colleague offers',
    roles: STAFF,
  }),
  offers: defineRoute({
    method: 'GET',
    path: '/shift-offers',
    summary: 'List your offered shifts, and for a planner those at their sites',
    roles: STAFF,
    topics: ['shifts', 'vacancies'],
    response: pageOf(Offer),
  }),
  offer: defineRoute({
    ...onShift,
    path: '/shifts/:id/offer',
    summary: 'Offer a shift of yours to colleagues',
    roles: STAFF,
  }),
  withdraw: defineRoute({
    ...onShift,
    method: 'DELETE',
    path: '/shifts/:id/offer',
    summary: 'Withdraw your offer, or your request for an offered shift',
    roles: STAFF,
  }),
  approve: defineRoute({
    ...decision,
    path: '/shifts/:id/offer/approve',
    summary: 'Hand a shift over to its taker',
  }),
  decline: defineRoute({
    ...decision,
    path: '/shifts/:id/offer/decline',
    summary: 'Decline a hand-over, which ends the offer',
  }),
};
