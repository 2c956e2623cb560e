import { checkDays } from './check-days';
import {
  checkAverages,
  checkWeeklyMax,
  checkWeeklyRest,
  weeksOf,
  type DatedMinutes,
} from './check-weeks';
import { dutiesOf } from './duties';
import { layOut } from './timeline';
import type { LabourWarning } from './warning';
import type { Terms, Work } from './work';

/**
 * The limits that one person's work breaks, by date. Give whole weeks and two days either side:
 * time outside `work` is taken to be rest. `forAverages` holds earlier weeks' totals and absences.
 */
export function checkWorkingTime(
  work: readonly Work[],
  terms: Terms,
  forAverages: readonly DatedMinutes[] = [],
): LabourWarning[] {
  const timelines = layOut(work, terms);
  const duties = dutiesOf(timelines);
  const weeks = weeksOf(timelines);
  return [
    ...checkAverages(weeks, forAverages, terms),
    ...checkWeeklyMax(weeks, terms),
    ...checkWeeklyRest(weeks, duties, terms),
    ...checkDays(duties, terms),
  ].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
