import { getOrAdd } from '../lists';
import type { LocalDate } from '../time/dates';
import { dateOf, DAY_MIN, dayOf, weekOfDay } from './calendar';
import type { Duty } from './duties';
import type { Timeline } from './timeline';
import type { LabourWarning } from './warning';
import type { Terms } from './work';

/** Minutes that count toward the average of the week that holds `date`. */
export interface DatedMinutes {
  date: LocalDate;
  minutes: number;
}

interface Week {
  firstDay: number;
  minutes: number;
  last: Timeline;
}

export function weeksOf(timelines: readonly Timeline[]): Week[] {
  const weeks = new Map<number, Week>();
  for (const timeline of timelines) {
    for (const { week: firstDay, minutes } of timeline.slices) {
      const week = getOrAdd(weeks, firstDay, () => ({ firstDay, minutes: 0, last: timeline }));
      week.minutes += minutes;
      week.last = timeline;
    }
  }
  return [...weeks.values()];
}

function warningOn(
  week: Week,
  code: LabourWarning['code'],
  actualMin: number,
  limitMin: number,
): LabourWarning {
  return { code, date: dateOf(week.firstDay), workId: week.last.work.id, actualMin, limitMin };
}

export function checkWeeklyMax(weeks: readonly Week[], { rules }: Terms): LabourWarning[] {
  const limitMin = rules.maxWeeklyMin ?? Infinity;
  return weeks
    .filter(({ minutes }) => minutes > limitMin)
    .map((week) => warningOn(week, 'weekly_max', week.minutes, limitMin));
}

/** A rest serves a week that holds a whole day of it, or else the greater part of it. */
export function checkWeeklyRest(
  weeks: readonly Week[],
  duties: readonly Duty[],
  { rules }: Terms,
): LabourWarning[] {
  const limitMin = rules.minWeeklyRestMin;
  if (limitMin === null) return [];
  const rests = [...duties, undefined].map((duty, index) => ({
    start: duties[index - 1]?.end ?? -Infinity,
    end: duty?.start ?? Infinity,
  }));

  return weeks.flatMap((week) => {
    const from = week.last.calendar.day(week.firstDay).workdayStart;
    const to = week.last.calendar.day(week.firstDay + 7).workdayStart;
    let longest = 0;
    for (const { start, end } of rests) {
      const within = Math.min(end, to) - Math.max(start, from);
      if (within >= Math.min(DAY_MIN, (end - start) / 2)) longest = Math.max(longest, end - start);
    }
    return longest < limitMin ? [warningOn(week, 'weekly_rest', longest, limitMin)] : [];
  });
}

/** An average is judged on a full window that ends in a worked week, or since a new starter began. */
export function checkAverages(
  weeks: readonly Week[],
  others: readonly DatedMinutes[],
  terms: Terms,
): LabourWarning[] {
  const { maxAverageWeeklyMin: limitMin, averageWeeks, averagesSinceStart } = terms.rules;
  if (limitMin === null || terms.optedOutOfAverage) return [];

  const weekHolding = (date: LocalDate): number => weekOfDay(dayOf(date), terms.weekStartsOn);
  const totals = new Map(weeks.map(({ firstDay, minutes }) => [firstDay, minutes]));
  for (const { date, minutes } of others) {
    const week = weekHolding(date);
    totals.set(week, (totals.get(week) ?? 0) + minutes);
  }
  const firstKnown = Math.min(...totals.keys());
  const hired =
    averagesSinceStart && terms.employedSince ? weekHolding(terms.employedSince) : -Infinity;

  // A new starter's windows share their first week: the latest one speaks for them all.
  const byFirstWeek = new Map<number, LabourWarning>();
  for (const week of weeks) {
    const first = Math.max(week.firstDay - 7 * (averageWeeks - 1), hired);
    if (first > week.firstDay || (first < firstKnown && first !== hired)) continue;
    let total = 0;
    for (let day = first; day <= week.firstDay; day += 7) total += totals.get(day) ?? 0;
    const count = (week.firstDay - first) / 7 + 1;
    if (total <= limitMin * count) continue;
    const warning = warningOn(week, 'avg_weekly_max', Math.ceil(total / count), limitMin);
    byFirstWeek.set(first, { ...warning, date: dateOf(first), weeks: count });
  }
  return [...byFirstWeek.values()];
}
