import * as v from 'valibot';
import { isProblem, type Problem } from '../problems/catalogue';
import { PLANNERS, VALIDATORS } from '../roles';
import { Entry } from './entries';
import { ById, Id, InstantField, Minutes, Reason, Version } from './fields';
import { defineRoute } from './route';

export const MAX_DECISIONS = 1000;

/** An entry as the validator saw it. */
const SeenEntry = v.object({ id: Id, version: Version });
export type SeenEntry = v.InferOutput<typeof SeenEntry>;

const SeenEntries = v.pipe(v.array(SeenEntry), v.maxLength(MAX_DECISIONS));

const BulkOutcome = v.object({
  /** With their new versions, ready for an undo. */
  done: v.array(v.object({ id: v.string(), version: v.number() })),
  skipped: v.array(v.object({ id: v.string(), problem: v.custom<Problem>(isProblem) })),
});
export type BulkOutcome = v.InferOutput<typeof BulkOutcome>;

const onOneEntry = { method: 'POST', topics: ['entries'], params: ById, response: Entry } as const;
const onManyEntries = { method: 'POST', topics: ['entries'], response: BulkOutcome } as const;

export const decisionRoutes = {
  validate: defineRoute({
    ...onOneEntry,
    path: '/time-entries/:id/validate',
    summary: 'Validate a submitted entry',
    roles: VALIDATORS,
    body: v.object({ version: Version }),
  }),
  reject: defineRoute({
    ...onOneEntry,
    path: '/time-entries/:id/reject',
    summary: 'Reject a submitted entry, with a reason and perhaps the right times',
    roles: VALIDATORS,
    body: v.object({
      version: Version,
      reason: Reason,
      proposal: v.optional(
        v.object({ clockIn: InstantField, clockOut: InstantField, breakMin: Minutes }),
      ),
    }),
  }),
  reopen: defineRoute({
    ...onOneEntry,
    path: '/time-entries/:id/reopen',
    summary: 'Take back a validation or a rejection',
    roles: VALIDATORS,
    body: v.object({ version: Version, reason: v.optional(Reason) }),
  }),
  dismissConflict: defineRoute({
    ...onOneEntry,
    path: '/time-entries/:id/dismiss-conflict',
    summary: 'Keep an entry as it is despite a conflicting punch, with a reason',
    roles: PLANNERS,
    body: v.object({ version: Version, reason: Reason }),
  }),
  validateMany: defineRoute({
    ...onManyEntries,
    path: '/time-entries/validate',
    summary: 'Validate many entries, skipping those that cannot be',
    roles: VALIDATORS,
    body: v.object({ entries: SeenEntries, onlyUnflagged: v.optional(v.boolean(), false) }),
  }),
  reopenMany: defineRoute({
    ...onManyEntries,
    path: '/time-entries/reopen',
    summary: 'Take back many decisions, skipping those that cannot be',
    roles: VALIDATORS,
    body: v.object({ entries: SeenEntries }),
  }),
};
