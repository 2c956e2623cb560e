import * as v from 'valibot';
import { TIME_FACT_TYPES } from '../entries/receive-upload';

const facts = v.array(
  v.variant('type', [
    v.object({ type: v.picklist(TIME_FACT_TYPES), at: v.string() }),
    v.object({ type: v.literal('break_min'), minutes: v.number() }),
    v.object({ type: v.literal('note'), text: v.string() }),
  ]),
);

const EntrySnapshot = v.object({
  clockIn: v.string(),
  clockOut: v.nullable(v.string()),
  breakMin: v.number(),
  workedMin: v.number(),
  // Absent when that site is not the viewer's.
  siteId: v.optional(v.string()),
  missionId: v.nullish(v.string()),
});
export type EntrySnapshot = v.InferOutput<typeof EntrySnapshot>;

/** The times that whoever rejected an entry would accept. */
export const Proposal = v.object({
  clockIn: v.string(),
  clockOut: v.string(),
  breakMin: v.number(),
});
export type Proposal = v.InferOutput<typeof Proposal>;

const reason = v.string();

export const EntryChange = v.variant('type', [
  v.object({ type: v.literal('entry.punched'), facts }),
  /** Times that were punched and do not count. */
  v.object({ type: v.literal('entry.conflict'), facts }),
  v.object({ type: v.literal('entry.conflict_dismissed'), reason }),
  v.object({ type: v.literal('entry.added'), after: EntrySnapshot, reason }),
  v.object({
    type: v.literal('entry.corrected'),
    before: EntrySnapshot,
    after: EntrySnapshot,
    reason,
  }),
  v.object({ type: v.literal('entry.validated') }),
  v.object({ type: v.literal('entry.rejected'), reason, proposal: v.optional(Proposal) }),
  v.object({ type: v.literal('entry.reopened'), reason: v.optional(reason) }),
  v.object({ type: v.literal('entry.carried') }),
]);
export type EntryChange = v.InferOutput<typeof EntryChange>;

export const EntryEvent = v.object({
  id: v.number(),
  /** When the server received it. */
  at: v.string(),
  actorId: v.nullable(v.string()),
  actorName: v.nullable(v.string()),
  change: EntryChange,
});
export type EntryEvent = v.InferOutput<typeof EntryEvent>;
