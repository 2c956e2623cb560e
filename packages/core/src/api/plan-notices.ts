import * as v from 'valibot';

/** A shift in a notice, as it was when the notice was sent. */
const ShiftLine = v.object({
  start: v.string(),
  end: v.string(),
  timeZone: v.string(),
  siteName: v.string(),
});
export type ShiftLine = v.InferOutput<typeof ShiftLine>;

const Effect = v.picklist(['added', 'changed', 'removed']);
export type Effect = v.InferOutput<typeof Effect>;

const dates = { from: v.string(), to: v.string() };
const Tally = v.object({ ...dates, added: v.number(), changed: v.number(), removed: v.number() });
export type Tally = v.InferOutput<typeof Tally>;

/** The event of one publication, for one person, site and mission. */
export const PlanChange = v.object({ type: v.literal('plan.changed'), ...Tally.entries });

export const PlanNotice = v.variant('kind', [
  v.object({
    kind: v.literal('schedule_changed'),
    ...Tally.entries,
    /** A few of them, or none of a batch of new ones. */
    shifts: v.array(v.object({ ...ShiftLine.entries, effect: Effect })),
  }),
  v.object({
    kind: v.picklist(['shift_claimed', 'handover_requested', 'handover_declined']),
    /** Who takes the shift, or asked to. */
    userName: v.string(),
    shift: ShiftLine,
  }),
  v.object({ kind: v.literal('leave_requested'), userName: v.string(), ...dates }),
  v.object({
    kind: v.picklist(['leave_approved', 'leave_declined', 'leave_cancelled']),
    reason: v.string(),
    ...dates,
  }),
]);
export type PlanNotice = v.InferOutput<typeof PlanNotice>;
