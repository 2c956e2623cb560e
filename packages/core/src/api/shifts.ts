import * as v from 'valibot';
import { PLANNERS, ROLES } from '../roles';
import {
  ById,
  DateField,
  datesInOrder,
  Done,
  Id,
  InstantField,
  Minutes,
  text,
  Version,
} from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

/** `planned` is a draft, which only planners see. */
const ShiftStatus = v.picklist(['planned', 'published', 'cancelled']);

/** A shift as staff see it. It carries its names and zone, so it can be shown offline alone. */
export const Shift = v.object({
  id: v.string(),
  /** Null for an open shift. */
  userId: v.nullable(v.string()),
  userName: v.nullable(v.string()),
  siteId: v.string(),
  siteName: v.string(),
  siteAddress: v.string(),
  timeZone: v.string(),
  missionId: v.nullable(v.string()),
  missionTitle: v.nullable(v.string()),
  start: v.string(),
  end: v.string(),
  breakMin: v.number(),
  plannedMin: v.number(),
  workDate: v.string(),
  /** The planner's word to the person. Absent for colleagues and clients. */
  note: v.optional(v.string()),
  status: ShiftStatus,
  version: v.number(),
});
export type Shift = v.InferOutput<typeof Shift>;

const ShiftNote = text(500);

export const shiftFields = {
  userId: v.nullable(Id),
  siteId: Id,
  missionId: v.nullish(Id, null),
  start: InstantField,
  end: InstantField,
  breakMin: Minutes,
  note: v.optional(ShiftNote, ''),
};

const SaveAs = v.picklist(['planned', 'published']);

export const shiftRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/shifts',
    summary: 'List shifts in order of start. Cancelled ones come only when asked for by status',
    roles: ROLES,
    topics: ['shifts', 'sites', 'missions', 'people'],
    query: datesInOrder(
      v.object({
        from: DateField,
        to: DateField,
        userId: v.optional(Id),
        siteId: v.optional(Id),
        missionId: v.optional(Id),
        status: v.optional(ShiftStatus),
        ...pageQuery,
      }),
    ),
    response: pageOf(Shift),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'Read one shift, and whether a change to it awaits publishing',
    roles: PLANNERS,
    topics: ['shifts'],
    params: ById,
    response: v.object({ ...Shift.entries, hasChange: v.boolean() }),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/shifts',
    summary: 'Plan a shift, published unless its status is `planned`',
    roles: PLANNERS,
    topics: ['shifts'],
    body: v.object({ ...shiftFields, status: v.optional(SaveAs, 'published') }),
    response: Shift,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Change a shift. With status `planned`, staff see the change only once published',
    roles: PLANNERS,
    topics: ['shifts'],
    params: ById,
    body: v.object({
      version: Version,
      userId: v.optional(v.nullable(Id)),
      siteId: v.optional(Id),
      missionId: v.optional(v.nullable(Id)),
      start: v.optional(InstantField),
      end: v.optional(InstantField),
      breakMin: v.optional(Minutes),
      note: v.optional(ShiftNote),
      status: v.optional(SaveAs),
    }),
    response: Shift,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/shifts/:id',
    summary: 'Delete a draft, or cancel a published shift',
    roles: PLANNERS,
    topics: ['shifts'],
    params: ById,
    response: Done,
  }),
};
