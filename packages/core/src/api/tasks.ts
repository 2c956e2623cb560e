import * as v from 'valibot';
import { STAFF } from '../roles';
import { ById, Id, InstantField } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';

/** A task as it stands: for the whole mission, or on one shift if it repeats. */
export const Task = v.object({
  id: v.string(),
  label: v.string(),
  /** Ticked anew on every shift, rather than once. */
  repeats: v.boolean(),
  done: v.boolean(),
  /** When it was last ticked or unticked, and by whom. */
  tickedAt: v.nullable(v.string()),
  tickedBy: v.nullable(v.string()),
});
export type Task = v.InferOutput<typeof Task>;

/** All that a person needs of a shift's mission, so that it can be shown offline alone. */
const Checklist = v.object({
  shiftId: v.string(),
  start: v.string(),
  end: v.string(),
  timeZone: v.string(),
  missionId: v.string(),
  title: v.string(),
  instructions: v.string(),
  siteName: v.string(),
  siteAddress: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  tasks: v.array(Task),
});
export type Checklist = v.InferOutput<typeof Checklist>;

const Tick = v.object({
  /** Needed for a task that repeats. */
  shiftId: v.nullish(Id, null),
  done: v.boolean(),
  /** When the person ticked, by their device. The latest tick wins. */
  at: InstantField,
});
export type Tick = v.InferOutput<typeof Tick>;

export const TaskChange = v.object({
  type: v.literal('task.ticked'),
  label: v.string(),
  done: v.boolean(),
});

export const taskRoutes = {
  checklists: defineRoute({
    method: 'GET',
    path: '/checklists',
    summary: 'List the missions and tasks of one’s own shifts, from yesterday to a month ahead',
    roles: STAFF,
    topics: ['missions', 'shifts', 'sites'],
    response: pageOf(Checklist),
  }),
  tick: defineRoute({
    method: 'PUT',
    path: '/tasks/:id/tick',
    summary: 'Tick or untick a task; safe to repeat, in any order',
    roles: STAFF,
    topics: ['missions'],
    params: ById,
    body: Tick,
    response: Task,
  }),
};
