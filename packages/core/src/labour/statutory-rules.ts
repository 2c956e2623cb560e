// Statutory defaults for adult, hourly staff. docs/working-time-rules.md cites the sources.
import type { NightWindow, RuleSet } from './rule-set';
import type { RuleSetName } from './rule-set-names';

const HOUR = 60;

/** Offered where the law names no night window. */
export const USUAL_NIGHT: NightWindow = { from: '22:00', to: '06:00' };

const none: RuleSet = {
  dayStartsAt: '00:00',
  weeklyOvertime: [],
  dailyOvertime: [],
  seventhDayOvertime: [],
  leaveCountsForOvertime: false,
  averagesRates: false,
  paidBreakMaxMin: null,
  night: null,
  nightPercent: 0,
  sundayPercent: 0,
  holidayPercent: 0,
  holidayRegion: null,
  addedHolidays: [],
  removedHolidays: [],
  doublePayHolidays: [],
  breaks: [],
  breakDueOnReaching: false,
  shortestBreakMin: 1,
  meals: null,
  maxContinuousMin: null,
  maxDailyMin: null,
  minDailyRestMin: null,
  minWeeklyRestMin: null,
  maxWeeklyMin: null,
  maxAverageWeeklyMin: null,
  averageWeeks: 17,
  averagesSinceStart: false,
};

const eu: RuleSet = {
  ...none,
  night: { from: '23:00', to: '06:00' },
  // The directive asks for a break and leaves its length to each country.
  breaks: [{ afterMin: 6 * HOUR, breakMin: 1 }],
  minDailyRestMin: 11 * HOUR,
  minWeeklyRestMin: 35 * HOUR,
  maxAverageWeeklyMin: 48 * HOUR,
};

const france: RuleSet = {
  ...eu,
  weeklyOvertime: [
    { afterMin: 35 * HOUR, percent: 25 },
    { afterMin: 43 * HOUR, percent: 50 },
  ],
  leaveCountsForOvertime: true,
  night: { from: '21:00', to: '06:00' },
  holidayRegion: 'FR',
  doublePayHolidays: ['05-01'],
  breaks: [{ afterMin: 6 * HOUR, breakMin: 20 }],
  breakDueOnReaching: true,
  shortestBreakMin: 20,
  maxDailyMin: 10 * HOUR,
  maxWeeklyMin: 48 * HOUR,
  maxAverageWeeklyMin: 44 * HOUR,
  averageWeeks: 12,
};

const germany: RuleSet = {
  ...eu,
  holidayRegion: 'DE',
  breaks: [
    { afterMin: 6 * HOUR, breakMin: 30 },
    { afterMin: 9 * HOUR, breakMin: 45 },
  ],
  shortestBreakMin: 15,
  maxContinuousMin: 6 * HOUR,
  maxDailyMin: 10 * HOUR,
  averageWeeks: 24,
};

const uk: RuleSet = {
  ...eu,
  holidayRegion: 'GB-ENG',
  breaks: [{ afterMin: 6 * HOUR, breakMin: 20 }],
  shortestBreakMin: 20,
  minWeeklyRestMin: 24 * HOUR,
  averagesSinceStart: true,
};

const usFederal: RuleSet = {
  ...none,
  weeklyOvertime: [{ afterMin: 40 * HOUR, percent: 50 }],
  averagesRates: true,
  paidBreakMaxMin: 20,
  holidayRegion: 'US',
};

const usCalifornia: RuleSet = {
  ...usFederal,
  dailyOvertime: [
    { afterMin: 8 * HOUR, percent: 50 },
    { afterMin: 12 * HOUR, percent: 100 },
  ],
  seventhDayOvertime: [
    { afterMin: 0, percent: 50 },
    { afterMin: 8 * HOUR, percent: 100 },
  ],
  holidayRegion: 'US-CA',
  meals: {
    mealMin: 30,
    firstAfterMin: 5 * HOUR,
    secondAfterMin: 10 * HOUR,
    firstWaivableMin: 6 * HOUR,
    secondWaivableMin: 12 * HOUR,
    premiumMin: HOUR,
  },
};

export const STATUTORY_RULES: Record<RuleSetName, RuleSet> = {
  none,
  france,
  germany,
  uk,
  eu,
  'us-federal': usFederal,
  'us-california': usCalifornia,
};
