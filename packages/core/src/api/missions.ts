import * as v from 'valibot';
import { OFFICE, PLANNERS, STAFF } from '../roles';
import { ById, Id, Minutes, Name, placeFilter, QueryFlag, requiredText, text } from './fields';
import { namedListQuery, pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { Task } from './tasks';

export const MAX_TASKS = 200;
export const MAX_TASK_LENGTH = 300;

const MissionProgress = v.object({
  /** Of submitted and validated entries. */
  workedMin: v.number(),
  /** Tasks that are done once, and how many of them are. */
  taskCount: v.number(),
  doneCount: v.number(),
  repeatingCount: v.number(),
});
export type MissionProgress = v.InferOutput<typeof MissionProgress>;

const Mission = v.object({
  id: v.string(),
  title: v.string(),
  active: v.boolean(),
  siteId: v.string(),
  siteName: v.string(),
  // Absent for employees.
  segmentId: v.nullish(v.string()),
  segmentName: v.nullish(v.string()),
  plannedMin: v.nullish(v.number()),
  progress: v.optional(MissionProgress),
});
export type Mission = v.InferOutput<typeof Mission>;

const MissionDetail = v.object({
  ...Mission.entries,
  instructions: v.string(),
  siteAddress: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  timeZone: v.string(),
  tasks: v.array(Task),
});
export type MissionDetail = v.InferOutput<typeof MissionDetail>;

/** A task with no id is new. */
export const TaskDraft = v.object({
  id: v.optional(Id),
  label: requiredText(MAX_TASK_LENGTH),
  repeats: v.optional(v.boolean(), false),
});
export type TaskDraft = v.InferOutput<typeof TaskDraft>;

export const NewMission = v.object({
  siteId: Id,
  title: Name,
  segmentId: v.nullish(Id),
  plannedMin: v.nullish(Minutes),
  instructions: v.optional(text(10_000)),
  /** The whole checklist, in order: a task left out is removed. */
  tasks: v.optional(v.pipe(v.array(TaskDraft), v.maxLength(MAX_TASKS, 'too_many_tasks'))),
});
export type NewMission = v.InferOutput<typeof NewMission>;

const MissionChanges = v.partial(v.object({ ...NewMission.entries, active: v.boolean() }));
export type MissionChanges = v.InferOutput<typeof MissionChanges>;

const MissionQuery = v.object({
  ...namedListQuery,
  ...placeFilter,
  /** Adds up hours and tasks, which a picker has no use for. */
  progress: v.optional(QueryFlag),
});
export type MissionQuery = v.InferOutput<typeof MissionQuery>;

/** What was done of the repeating tasks on one shift. */
const Round = v.object({
  id: v.string(),
  userName: v.string(),
  start: v.string(),
  end: v.string(),
  workDate: v.string(),
  doneTaskIds: v.array(v.string()),
});
export type Round = v.InferOutput<typeof Round>;

export const missionRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/missions',
    summary: 'List missions by title; an employee gets those of their own shifts',
    roles: STAFF,
    topics: ['missions', 'sites', 'segments', 'entries'],
    query: MissionQuery,
    response: pageOf(Mission),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/missions/:id',
    summary: 'Read one mission, with its tasks',
    roles: STAFF,
    topics: ['missions', 'sites', 'segments', 'entries'],
    params: ById,
    response: MissionDetail,
  }),
  rounds: defineRoute({
    method: 'GET',
    path: '/missions/:id/rounds',
    summary: 'List a mission’s started shifts, latest first, with the repeating tasks done on each',
    roles: OFFICE,
    topics: ['missions', 'shifts'],
    params: ById,
    query: v.object(pageQuery),
    response: pageOf(Round),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/missions',
    summary: 'Create a mission',
    roles: PLANNERS,
    topics: ['missions'],
    body: NewMission,
    response: MissionDetail,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/missions/:id',
    summary: 'Change or close a mission',
    roles: PLANNERS,
    topics: ['missions', 'entries'],
    params: ById,
    body: MissionChanges,
    response: MissionDetail,
  }),
};
