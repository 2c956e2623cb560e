import { getOrAdd } from '../lists';
import { sumMoney, toMoney, type Money } from '../money/amounts';
import { dayOf, weekOfDay } from './calendar';
import { addToCategory, overtimeCategory, type PayMinutes } from './categories';
import { dutiesOf } from './duties';
import { checkMeals } from './meals';
import { overtimeCounter } from './overtime';
import { priceWeek, type Earning } from './premium-cost';
import { layOut, type Slice, type Timeline } from './timeline';
import type { AbsenceDay, Terms, Work } from './work';

export interface Pay {
  /** Regular and overtime minutes add up to the worked minutes plus the paid breaks. */
  minutes: PayMinutes;
  /** What is due on top of worked minutes times rate. Null when the rate is missing. */
  premiumCost: Money | null;
}

/** The part of an entry that falls in one week. */
interface Part extends Earning {
  pay: Pay;
  slices: Slice[];
}

const IN_FULL = 100;

/** The entries that earn a meal premium: at most one a workday. */
function withMissedMeal(timelines: readonly Timeline[], terms: Terms): Set<Timeline> {
  if (!terms.rules.meals) return new Set();
  const missed = dutiesOf(timelines).filter((duty) => checkMeals(duty, terms).length > 0);
  return new Set(new Map(missed.map(({ workday, last }) => [workday, last])).values());
}

function countUnsocialHours(
  part: Part,
  { minutes, night, day }: Slice,
  { rules, isHoliday }: Terms,
): void {
  const count = (category: 'night' | 'sunday' | 'holiday', percent: number): void => {
    addToCategory(part.pay.minutes, category, minutes);
    part.otherPoints += minutes * percent;
  };
  if (night) count('night', rules.nightPercent);
  if (day.sunday) count('sunday', rules.sundayPercent);
  if (isHoliday(day.date)) {
    const doubled = rules.doublePayHolidays.includes(day.date.slice(5));
    count('holiday', Math.max(rules.holidayPercent, doubled ? IN_FULL : 0));
  }
}

function countWeek(parts: Part[], paidLeaveMin: number, terms: Terms): void {
  const workdays = new Set<number>();
  for (const part of parts) for (const { workday } of part.slices) workdays.add(workday);
  const countOvertime = overtimeCounter(terms.rules, { daysWorked: workdays.size, paidLeaveMin });

  for (const part of parts) {
    for (const slice of part.slices) {
      part.minutes += slice.minutes;
      for (const { minutes, percent } of countOvertime(slice)) {
        addToCategory(part.pay.minutes, percent ? overtimeCategory(percent) : 'regular', minutes);
        part.overtimePoints += minutes * percent;
      }
      countUnsocialHours(part, slice, terms);
    }
  }

  const costs = priceWeek(parts, terms);
  parts.forEach(({ pay }, index) => {
    if (costs[index]) pay.premiumCost = sumMoney([pay.premiumCost, costs[index]], terms.currency);
  });
}

/**
 * Sorts one person's minutes into pay categories, by the id of their entry or shift. Each minute
 * counts, in time order, in the workday and week in which it falls, so give whole weeks and the day
 * before them, across all the sites that count together.
 */
export function countPay(
  work: readonly Work[],
  terms: Terms,
  absences: readonly AbsenceDay[] = [],
): Map<string, Pay> {
  const timelines = layOut(work, terms);
  const missedMeal = withMissedMeal(timelines, terms);
  const nothing = toMoney(0, terms.currency);
  const payById = new Map<string, Pay>();
  const weeks = new Map<number, Part[]>();

  for (const timeline of timelines) {
    const { id, rate, travel, workedMin } = timeline.work;
    const pay: Pay = { minutes: {}, premiumCost: rate == null ? null : nothing };
    payById.set(id, pay);
    const mealPremiumMin = missedMeal.has(timeline) ? (terms.rules.meals?.premiumMin ?? 0) : 0;
    addToCategory(pay.minutes, 'mealPremium', mealPremiumMin);
    addToCategory(pay.minutes, 'paidBreak', timeline.paidBreakMin);
    addToCategory(pay.minutes, 'travel', travel ? workedMin : 0);

    let extras = {
      overtimePoints: mealPremiumMin * IN_FULL,
      otherPoints: timeline.paidBreakMin * IN_FULL,
    };
    for (const slice of timeline.slices) {
      const parts = getOrAdd(weeks, slice.week, () => []);
      if (parts.at(-1)?.pay !== pay) {
        parts.push({ pay, rate, slices: [], minutes: 0, ...extras });
        extras = { overtimePoints: 0, otherPoints: 0 };
      }
      parts.at(-1)?.slices.push(slice);
    }
  }

  const leave = absences.filter(({ category }) => category === 'paidLeave');
  for (const [week, parts] of weeks) {
    const inWeek = leave.filter(({ date }) => weekOfDay(dayOf(date), terms.weekStartsOn) === week);
    countWeek(
      parts,
      inWeek.reduce((sum, { minutes }) => sum + minutes, 0),
      terms,
    );
  }
  return payById;
}
