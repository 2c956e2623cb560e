import * as v from 'valibot';
import { PLANNERS, ROLES } from '../roles';
import { daysBetween } from '../time/dates';
import { Absence } from './absences';
import { DayLimit } from './availability';
import { ById, DateField, Done, Id, Minutes, Name, RateField, text, TimeField } from './fields';
import { pageOf, pageQuery } from './paging';
import { PlanShift } from './plan';
import { defineRoute } from './route';
import { Concern } from './staffing';

const MAX_DAYS = 31;

const BoardPerson = v.object({
  id: v.string(),
  name: v.string(),
  contractMin: v.nullable(v.number()),
  /** An admin, a manager or a payroll clerk. */
  isOffice: v.boolean(),
  limits: v.array(DayLimit),
  /** They have not yet looked at what was published for these dates. */
  unseen: v.boolean(),
  /** Hourly costs, latest first. Absent for someone outside a narrowed manager's sites. */
  rates: v.optional(v.array(v.object({ from: v.nullable(v.string()), amount: v.string() }))),
});
export type BoardPerson = v.InferOutput<typeof BoardPerson>;

const BoardSite = v.object({
  id: v.string(),
  name: v.string(),
  timeZone: v.string(),
  weeklyBudget: v.nullable(v.string()),
});
export type BoardSite = v.InferOutput<typeof BoardSite>;

const BoardAbsence = v.object({
  ...v.pick(Absence, ['id', 'userId', 'from', 'to', 'weekdays', 'dailyMin', 'status']).entries,
  /** Absent for someone outside a narrowed manager's sites. */
  kind: v.optional(Absence.entries.kind),
});
export type BoardAbsence = v.InferOutput<typeof BoardAbsence>;

/** That a person works then, and nothing of where or for whom. */
const BusyTime = v.pick(PlanShift, ['userId', 'start', 'end', 'workDate', 'plannedMin']);
export type BusyTime = v.InferOutput<typeof BusyTime>;

const Board = v.object({
  people: v.array(BoardPerson),
  /** The company has more people than a board holds. A site or a search brings the others. */
  truncated: v.boolean(),
  sites: v.array(BoardSite),
  missions: v.array(v.object({ id: v.string(), title: v.string() })),
  shifts: v.array(PlanShift),
  /** Work at sites that are not the caller's. */
  elsewhere: v.array(BusyTime),
  absences: v.array(BoardAbsence),
  /** By shift id. */
  concerns: v.record(v.string(), v.array(Concern)),
  /** Overtime, night, Sunday and holiday cost on top of the base, by shift id. */
  premiums: v.record(v.string(), v.string()),
  /** On all dates. */
  unpublishedCount: v.number(),
});
export type Board = v.InferOutput<typeof Board>;

const BoardQuery = v.pipe(
  v.object({
    from: DateField,
    to: DateField,
    siteId: v.optional(Id),
    search: v.optional(text(200)),
  }),
  v.forward(
    v.check(({ from, to }) => from <= to, 'end_before_start'),
    ['to'],
  ),
  v.forward(
    v.check(({ from, to }) => daysBetween(from, to) < MAX_DAYS, 'range_too_long'),
    ['to'],
  ),
);
export type BoardQuery = v.InferOutput<typeof BoardQuery>;

const ShiftTemplate = v.object({
  id: v.string(),
  name: v.string(),
  siteId: v.string(),
  siteName: v.string(),
  missionId: v.nullable(v.string()),
  missionTitle: v.nullable(v.string()),
  startTime: v.string(),
  endTime: v.string(),
  breakMin: v.number(),
});
export type ShiftTemplate = v.InferOutput<typeof ShiftTemplate>;

export const boardRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/board',
    summary:
      'Read up to a month of the plan for up to 1,000 people, with drafts, warnings and costs',
    roles: PLANNERS,
    topics: ['shifts', 'absences', 'skills', 'people', 'sites', 'missions', 'rates', 'company'],
    query: BoardQuery,
    response: Board,
  }),
  rota: defineRoute({
    method: 'GET',
    path: '/rota.pdf',
    summary: 'Download the published shifts that you can see, to print, a table a week',
    roles: ROLES,
    topics: ['shifts'],
    query: BoardQuery,
    response: 'file',
  }),
  setBudget: defineRoute({
    method: 'PUT',
    path: '/sites/:id/budget',
    summary: 'Set or clear a site’s weekly budget',
    roles: PLANNERS,
    topics: ['shifts'],
    params: ById,
    body: v.object({ weeklyBudget: v.nullable(RateField) }),
    response: Done,
  }),
  templates: defineRoute({
    method: 'GET',
    path: '/shift-templates',
    summary: 'List shift templates by name',
    roles: PLANNERS,
    topics: ['shifts', 'sites', 'missions'],
    query: v.object({ search: v.optional(text(200)), ...pageQuery }),
    response: pageOf(ShiftTemplate),
  }),
  saveTemplate: defineRoute({
    method: 'POST',
    path: '/shift-templates',
    summary: 'Save a shift’s place and times under a name',
    roles: PLANNERS,
    topics: ['shifts'],
    body: v.object({
      name: Name,
      siteId: Id,
      missionId: v.nullish(Id, null),
      startTime: TimeField,
      endTime: TimeField,
      breakMin: Minutes,
    }),
    response: Done,
  }),
  removeTemplate: defineRoute({
    method: 'DELETE',
    path: '/shift-templates/:id',
    summary: 'Delete a shift template',
    roles: PLANNERS,
    topics: ['shifts'],
    params: ById,
    response: Done,
  }),
};
