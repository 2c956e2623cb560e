import type { OvertimeTier, RuleSet } from './rule-set';
import type { Slice } from './timeline';

/** Minutes at one rate; 0 percent is regular time. */
interface Share {
  minutes: number;
  percent: number;
}

/** Shares out the minutes that take a running count from `counted` onward. */
function shareOut(counted: number, minutes: number, tiers: readonly OvertimeTier[]): Share[] {
  const shares: Share[] = [];
  const end = counted + minutes;
  let from = counted;
  let percent = 0;
  for (const tier of tiers) {
    if (tier.afterMin >= end) break;
    if (tier.afterMin > from) {
      shares.push({ minutes: tier.afterMin - from, percent });
      from = tier.afterMin;
    }
    percent = tier.percent;
  }
  shares.push({ minutes: end - from, percent });
  return shares;
}

/**
 * Counts one week: give it the week's slices in time order. Daily overtime comes first, and only
 * what is left counts toward the weekly threshold, so that no minute is overtime twice.
 */
export function overtimeCounter(
  rules: RuleSet,
  week: { daysWorked: number; paidLeaveMin: number },
): (slice: Slice) => Share[] {
  const countedByDay = [0, 0, 0, 0, 0, 0, 0];
  let countedInWeek = rules.leaveCountsForOvertime ? week.paidLeaveMin : 0;

  return (slice) => {
    const dayOfWeek = slice.workday - slice.week;
    const seventh = week.daysWorked === 7 && dayOfWeek === 6 && rules.seventhDayOvertime.length > 0;
    const countedInDay = countedByDay[dayOfWeek] ?? 0;
    countedByDay[dayOfWeek] = countedInDay + slice.minutes;

    const shares: Share[] = [];
    const dailyTiers = seventh ? rules.seventhDayOvertime : rules.dailyOvertime;
    for (const share of shareOut(countedInDay, slice.minutes, dailyTiers)) {
      if (share.percent > 0) {
        shares.push(share);
      } else {
        shares.push(...shareOut(countedInWeek, share.minutes, rules.weeklyOvertime));
        countedInWeek += share.minutes;
      }
    }
    return shares;
  };
}
