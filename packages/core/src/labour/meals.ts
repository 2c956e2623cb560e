import { gapsOf, type Duty } from './duties';
import type { LabourWarning } from './warning';
import type { Terms } from './work';

/** Meals that were missed, short or late. */
export function checkMeals(duty: Duty, terms: Terms): LabourWarning[] {
  const { meals } = terms.rules;
  if (!meals) return [];

  // Break minutes with no times prove nothing late: they count as meals taken in time.
  const [first = Infinity, second = Infinity] = gapsOf(duty).flatMap((gap) => {
    if (gap.untimed)
      return Array.from({ length: Math.min(2, gap.minutes / meals.mealMin) }, () => 0);
    return gap.minutes >= meals.mealMin ? [gap.workedBefore] : [];
  });
  const firstWaived = terms.firstMealWaived && duty.minutes <= meals.firstWaivableMin;
  const secondWaived =
    terms.secondMealWaived && duty.minutes <= meals.secondWaivableMin && first !== Infinity;

  const check = (
    code: LabourWarning['code'],
    takenAfter: number,
    limitMin: number,
  ): LabourWarning[] => {
    const actualMin = Math.min(takenAfter, duty.minutes);
    return actualMin > limitMin
      ? [{ code, date: duty.date, workId: duty.last.work.id, actualMin, limitMin }]
      : [];
  };
  return [
    ...(firstWaived ? [] : check('meal_1', first, meals.firstAfterMin)),
    ...(secondWaived ? [] : check('meal_2', second, meals.secondAfterMin)),
  ];
}
