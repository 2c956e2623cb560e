import * as v from 'valibot';
import { PLANNERS, STAFF } from '../roles';
import { daysBetween } from '../time/dates';
import { ById, DateField, Id, Minutes, Reason, text, Weekdays } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

export const ABSENCE_KINDS = ['paid_leave', 'sick', 'unpaid', 'public_holiday'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

const MAX_ABSENCE_DAYS = 3 * 366;
const AbsenceStatus = v.picklist(['requested', 'approved', 'declined', 'cancelled']);

export const Absence = v.object({
  id: v.string(),
  userId: v.string(),
  userName: v.string(),
  kind: v.picklist(ABSENCE_KINDS),
  from: v.string(),
  to: v.string(),
  /** The person is away on every date, but only these weekdays count `dailyMin`. */
  weekdays: v.array(v.number()),
  dailyMin: v.number(),
  status: AbsenceStatus,
  note: v.string(),
  declineReason: v.string(),
  /** The person's published shifts on these dates, within the caller's scope. */
  shiftCount: v.number(),
});
export type Absence = v.InferOutput<typeof Absence>;

export const NewAbsence = v.pipe(
  v.object({
    userId: Id,
    kind: v.picklist(ABSENCE_KINDS),
    from: DateField,
    to: DateField,
    weekdays: Weekdays,
    dailyMin: v.pipe(Minutes, v.maxValue(24 * 60, 'absence_day_too_long')),
    note: v.optional(text(500), ''),
  }),
  v.forward(
    v.partialCheck([['from'], ['to']], ({ from, to }) => from <= to, 'end_before_start'),
    ['to'],
  ),
  v.forward(
    v.partialCheck(
      [['from'], ['to']],
      ({ from, to }) => daysBetween(from, to) < MAX_ABSENCE_DAYS,
      'range_too_long',
    ),
    ['to'],
  ),
);
export type NewAbsence = v.InferOutput<typeof NewAbsence>;

const write = { method: 'POST', topics: ['absences'], response: Absence } as const;

export const absenceRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/absences',
    summary: 'List absences: from a date on, soonest first, or else latest first',
    roles: STAFF,
    topics: ['absences', 'shifts'],
    query: v.object({
      userId: v.optional(Id),
      status: v.optional(AbsenceStatus),
      from: v.optional(DateField),
      ...pageQuery,
    }),
    response: pageOf(Absence),
  }),
  create: defineRoute({
    ...write,
    path: '/absences',
    summary: 'Ask for leave, or as a planner record an absence, which is approved at once',
    roles: STAFF,
    body: NewAbsence,
  }),
  approve: defineRoute({
    ...write,
    path: '/absences/:id/approve',
    summary: 'Approve a request for leave',
    roles: PLANNERS,
    params: ById,
  }),
  decline: defineRoute({
    ...write,
    path: '/absences/:id/decline',
    summary: 'Decline a request for leave, with a reason',
    roles: PLANNERS,
    params: ById,
    body: v.object({ reason: Reason }),
  }),
  cancel: defineRoute({
    ...write,
    path: '/absences/:id/cancel',
    summary: 'Withdraw your own request, or as a planner cancel an absence',
    roles: STAFF,
    params: ById,
  }),
};
