import * as v from 'valibot';

const Hours = v.object({
  siteName: v.string(),
  timeZone: v.string(),
  clockIn: v.string(),
  clockOut: v.nullable(v.string()),
  breakMin: v.number(),
  workedMin: v.number(),
});
export type NoticedHours = v.InferOutput<typeof Hours>;

const deed = { byName: v.string(), workDate: v.string(), reason: v.string() };

/** Tells a worker what someone else did to their hours. */
export const HoursNotice = v.variant('kind', [
  v.object({
    kind: v.picklist(['hours_added', 'hours_corrected', 'hours_rejected', 'punch_dismissed']),
    ...deed,
    entryId: v.string(),
    before: v.optional(Hours),
    after: Hours,
  }),
  v.object({ kind: v.literal('hours_adjusted'), ...deed, minutes: v.number() }),
]);
export type HoursNotice = v.InferOutput<typeof HoursNotice>;
