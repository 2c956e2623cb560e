import * as v from 'valibot';

const WARNING_CODES = [
  'break',
  'continuous_work',
  'daily_max',
  'daily_rest',
  'weekly_rest',
  'weekly_max',
  'avg_weekly_max',
  'meal_1',
  'meal_2',
] as const;

export const LabourWarning = v.object({
  code: v.picklist(WARNING_CODES),
  /** The day's date, or the first of the week or weeks concerned. */
  date: v.string(),
  /** The entry or shift to show it on. */
  workId: v.string(),
  actualMin: v.number(),
  limitMin: v.number(),
  /** How many weeks an average covers. */
  weeks: v.optional(v.number()),
});
export type LabourWarning = v.InferOutput<typeof LabourWarning>;
