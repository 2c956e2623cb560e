import * as v from 'valibot';
import { isProblem, type Problem } from '../problems/catalogue';
import { PLANNERS } from '../roles';
import { ById, DateField, Id, Minutes, TimeField, Version, Weekdays } from './fields';
import { defineRoute } from './route';
import { shiftFields } from './shifts';

export const MAX_SHIFTS_AT_ONCE = 100_000;
const MAX_EDITS_BYTES = 16 * 1024 * 1024;

/** What a planner decides about a shift. */
const ShiftValues = v.object({
  userId: v.nullable(v.string()),
  siteId: v.string(),
  missionId: v.nullable(v.string()),
  start: v.string(),
  end: v.string(),
  breakMin: v.number(),
  note: v.string(),
});
export type ShiftValues = v.InferOutput<typeof ShiftValues>;

const DatedValues = v.object({
  ...ShiftValues.entries,
  workDate: v.string(),
  plannedMin: v.number(),
});
export type DatedValues = v.InferOutput<typeof DatedValues>;

/** A shift as planners see it: with its unpublished change, if it has one. */
export const PlanShift = v.object({
  ...DatedValues.entries,
  id: v.string(),
  version: v.number(),
  seriesId: v.nullable(v.string()),
  /** A `changed` or `removed` shift still looks to staff as it was last published. */
  state: v.picklist(['draft', 'published', 'changed', 'removed', 'cancelled']),
  /** What staff see of a `changed` shift. */
  was: v.nullable(DatedValues),
});
export type PlanShift = v.InferOutput<typeof PlanShift>;

const ShiftEdit = v.object({
  id: Id,
  /** The version that the planner saw. Left out for a new shift. */
  version: v.optional(Version),
  /** Null removes the shift. */
  values: v.nullable(v.object(shiftFields)),
  seriesId: v.nullish(Id),
  /** On an undo, the version whose values come back. */
  restores: v.optional(Version),
});
export type ShiftEdit = v.InferOutput<typeof ShiftEdit>;

const Skipped = v.object({
  problem: v.custom<Problem>(isProblem),
  userName: v.nullable(v.string()),
  start: v.string(),
  end: v.string(),
  timeZone: v.string(),
});
export type Skipped = v.InferOutput<typeof Skipped>;

const Outcome = v.object({
  /** How many shifts were, or in a preview would be, saved or removed. */
  count: v.number(),
  skipped: v.array(Skipped),
  /** E-mails not sent because the company's address is unconfirmed and they exceed its daily cap. */
  unsentMailCount: v.number(),
  /** The edits that take the action back. Empty in a preview. */
  undo: v.array(v.object({ ...ShiftEdit.entries, values: v.nullable(ShiftValues) })),
});
export type Outcome = v.InferOutput<typeof Outcome>;

const preview = v.optional(v.boolean(), false);

const Repeat = v.object({
  /** Each null stands for one open shift a day. */
  userIds: v.pipe(v.array(v.nullable(Id)), v.minLength(1, 'required'), v.maxLength(2000)),
  from: DateField,
  until: DateField,
  weekdays: Weekdays,
  startTime: TimeField,
  endTime: TimeField,
  breakMin: Minutes,
  siteId: Id,
  missionId: shiftFields.missionId,
  note: shiftFields.note,
  /** Extends this series: a person's days that it already covers are left alone. */
  seriesId: v.nullish(Id),
  preview,
});
export type Repeat = v.InferOutput<typeof Repeat>;

const CopyWeek = v.object({ from: DateField, to: DateField, siteId: v.optional(Id), preview });
export type CopyWeek = v.InferOutput<typeof CopyWeek>;

const SeriesEdit = v.object({
  version: Version,
  values: ShiftEdit.entries.values,
  /** Reaches everyone in the series, rather than this shift's person alone. */
  everyone: v.optional(v.boolean(), false),
  preview,
});
export type SeriesEdit = v.InferOutput<typeof SeriesEdit>;

const atOnce = <Item extends v.GenericSchema>(
  item: Item,
): v.GenericSchema<v.InferInput<Item>[], v.InferOutput<Item>[]> =>
  v.pipe(v.array(item), v.maxLength(MAX_SHIFTS_AT_ONCE, 'too_many_shifts'));

const bulk = { method: 'POST', roles: PLANNERS, topics: ['shifts'], response: Outcome } as const;

export const planRoutes = {
  edit: defineRoute({
    ...bulk,
    path: '/shifts/edits',
    summary: 'Add, change and remove shifts, as drafts unless `publish` is set',
    maxBodyBytes: MAX_EDITS_BYTES,
    body: v.object({
      edits: atOnce(ShiftEdit),
      publish: v.optional(v.boolean(), false),
      /** Saves what can be saved. Otherwise one refusal refuses them all. */
      skipRefused: v.optional(v.boolean(), false),
    }),
  }),
  repeat: defineRoute({
    ...bulk,
    path: '/shifts/repeat',
    summary: 'Draft the same shift for several people and weekdays, until a date',
    body: Repeat,
  }),
  copyWeek: defineRoute({
    ...bulk,
    path: '/shifts/copy-week',
    summary: 'Copy the week that holds `from` into the week that holds `to`, as drafts',
    body: CopyWeek,
  }),
  editFollowing: defineRoute({
    ...bulk,
    path: '/shifts/:id/following',
    summary: 'Change or remove a shift and the later ones of its series, as drafts',
    params: ById,
    body: SeriesEdit,
  }),
  publish: defineRoute({
    ...bulk,
    path: '/shifts/publish',
    summary: 'Publish the changes named, or all of them, and tell the people affected',
    maxBodyBytes: MAX_EDITS_BYTES,
    body: v.object({ shifts: v.optional(atOnce(v.object({ id: Id, version: Version }))) }),
    response: v.omit(Outcome, ['undo']),
  }),
};
