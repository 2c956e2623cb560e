import type { LocalDate } from '../time/dates';
import type { LocalTime } from '../time/zones';

/** Minutes beyond `afterMin` cost `percent` more. Tiers are listed in rising order. */
export interface OvertimeTier {
  afterMin: number;
  percent: number;
}

export interface NightWindow {
  from: LocalTime;
  to: LocalTime;
}

export interface MealRule {
  mealMin: number;
  firstAfterMin: number;
  secondAfterMin: number;
  /** The longest days in which a signed waiver lifts the first, and the second, meal. */
  firstWaivableMin: number;
  secondWaivableMin: number;
  /** Paid once for a day with a missed, short or late meal. */
  premiumMin: number;
}

/** A country's working-time law, as data. A limit that is null is not checked. */
export interface RuleSet {
  /** Workdays, and so workweeks, start at this time. */
  dayStartsAt: LocalTime;
  weeklyOvertime: OvertimeTier[];
  dailyOvertime: OvertimeTier[];
  /** Replaces the daily tiers on the last day of a week worked on all seven. */
  seventhDayOvertime: OvertimeTier[];
  leaveCountsForOvertime: boolean;
  /** Overtime is priced at the week's average rate rather than at each entry's own. */
  averagesRates: boolean;
  /** Breaks of up to this length are paid time. */
  paidBreakMaxMin: number | null;

  night: NightWindow | null;
  nightPercent: number;
  sundayPercent: number;
  holidayPercent: number;
  /** A country or a part of one, such as `FR` or `DE-BY`. */
  holidayRegion: string | null;
  addedHolidays: LocalDate[];
  removedHolidays: LocalDate[];
  /** Holidays, as `MM-DD`, on which work is paid at least double. */
  doublePayHolidays: string[];

  /** A day longer than `afterMin` needs breaks of `breakMin` in all. In rising order. */
  breaks: { afterMin: number; breakMin: number }[];
  /** The break is due on reaching `afterMin`, not only beyond it. */
  breakDueOnReaching: boolean;
  /** Shorter pauses do not count as breaks. */
  shortestBreakMin: number;
  meals: MealRule | null;
  maxContinuousMin: number | null;
  maxDailyMin: number | null;
  minDailyRestMin: number | null;
  minWeeklyRestMin: number | null;
  maxWeeklyMin: number | null;
  maxAverageWeeklyMin: number | null;
  averageWeeks: number;
  /** A new starter's average runs from their first week. */
  averagesSinceStart: boolean;
}
