import * as v from 'valibot';
import type { RuleSet } from '../labour/rule-set';
import { RULE_SET_NAMES } from '../labour/rule-set-names';
import { ADMINS, OFFICE, PAYROLL } from '../roles';
import { ById, DateField, TimeField } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';

const WEEK_MIN = 7 * 24 * 60;
export const MAX_TIERS = 5;

function whole(min: number, max: number, problem: string): v.GenericSchema<number> {
  return v.pipe(
    v.number(problem),
    v.integer(problem),
    v.minValue(min, problem),
    v.maxValue(max, problem),
  );
}

const Threshold = whole(0, WEEK_MIN, 'bad_duration');
const Length = whole(1, WEEK_MIN, 'bad_duration');
const Limit = v.nullable(Length);
export const Percent = whole(0, 400, 'bad_percent');
const Dates = v.pipe(v.array(DateField), v.maxLength(1000));
const Region = v.pipe(v.string(), v.regex(/^[A-Z]{2}(-\w{1,20})?$/, 'bad_region'));

function rising<Tier extends { afterMin: number }>(
  tier: v.GenericSchema<Tier>,
): v.GenericSchema<Tier[]> {
  return v.pipe(
    v.array(tier),
    v.maxLength(MAX_TIERS),
    v.check(
      (tiers) =>
        tiers.every(({ afterMin }, index) => afterMin > (tiers[index - 1]?.afterMin ?? -1)),
      'tiers_not_rising',
    ),
  );
}

export const Overtime = rising(
  v.object({ afterMin: Threshold, percent: whole(1, 400, 'bad_percent') }),
);

export const RuleSetFields: v.GenericSchema<RuleSet> = v.object({
  dayStartsAt: TimeField,
  weeklyOvertime: Overtime,
  dailyOvertime: Overtime,
  seventhDayOvertime: Overtime,
  leaveCountsForOvertime: v.boolean(),
  averagesRates: v.boolean(),
  paidBreakMaxMin: Limit,
  night: v.nullable(v.object({ from: TimeField, to: TimeField })),
  nightPercent: Percent,
  sundayPercent: Percent,
  holidayPercent: Percent,
  holidayRegion: v.nullable(Region),
  addedHolidays: Dates,
  removedHolidays: Dates,
  doublePayHolidays: v.pipe(v.array(v.pipe(v.string(), v.regex(/^\d\d-\d\d$/))), v.maxLength(50)),
  breaks: rising(v.object({ afterMin: Threshold, breakMin: Length })),
  breakDueOnReaching: v.boolean(),
  shortestBreakMin: Length,
  meals: v.nullable(
    v.object({
      mealMin: Length,
      firstAfterMin: Length,
      secondAfterMin: Length,
      firstWaivableMin: Threshold,
      secondWaivableMin: Threshold,
      premiumMin: Threshold,
    }),
  ),
  maxContinuousMin: Limit,
  maxDailyMin: Limit,
  minDailyRestMin: Limit,
  minWeeklyRestMin: Limit,
  maxWeeklyMin: Limit,
  maxAverageWeeklyMin: Limit,
  averageWeeks: whole(1, 52, 'bad_weeks'),
  averagesSinceStart: v.boolean(),
});

const RuleSetRecord = v.object({
  name: v.picklist(RULE_SET_NAMES),
  rules: RuleSetFields,
  /** False while it has its statutory values. */
  edited: v.boolean(),
});
export type RuleSetRecord = v.InferOutput<typeof RuleSetRecord>;

const PersonRules = v.object({
  /** Null follows the company's set. */
  rules: v.nullable(v.picklist(RULE_SET_NAMES)),
  employedSince: v.nullish(DateField, null),
  optedOutOfAverage: v.optional(v.boolean(), false),
  firstMealWaived: v.optional(v.boolean(), false),
  secondMealWaived: v.optional(v.boolean(), false),
});
export type PersonRules = v.InferOutput<typeof PersonRules>;

/** About a person when the event names one; null is then the company's set. */
export const RulesChange = v.object({
  type: v.literal('rules.changed'),
  name: v.nullable(v.picklist(RULE_SET_NAMES)),
});

const ofSet = {
  path: '/rule-sets/:name',
  topics: ['company'],
  params: v.object({ name: v.picklist(RULE_SET_NAMES) }),
  response: RuleSetRecord,
} as const;
const ofPerson = {
  path: '/users/:id/rules',
  topics: ['people'],
  params: ById,
  response: PersonRules,
} as const;

export const ruleSetRoutes = {
  get: defineRoute({
    ...ofSet,
    method: 'GET',
    summary: 'Read the company’s version of a rule set',
    roles: OFFICE,
  }),
  save: defineRoute({
    ...ofSet,
    method: 'PUT',
    summary: 'Change a rule set for every week that no locked period has touched',
    roles: ADMINS,
    body: RuleSetFields,
  }),
  reset: defineRoute({
    ...ofSet,
    method: 'DELETE',
    summary: 'Give a rule set its statutory values again',
    roles: ADMINS,
  }),
  ofPerson: defineRoute({
    ...ofPerson,
    method: 'GET',
    summary: 'Read a person’s own rule set and waivers',
    roles: PAYROLL,
  }),
  setForPerson: defineRoute({
    ...ofPerson,
    method: 'PUT',
    summary: 'Set a person’s own rule set and waivers',
    roles: ADMINS,
    body: PersonRules,
  }),
  regions: defineRoute({
    method: 'GET',
    path: '/holiday-regions',
    summary: 'List the countries and regions whose public holidays are known',
    roles: OFFICE,
    topics: [],
    response: pageOf(v.object({ code: v.string(), name: v.string() })),
  }),
  holidays: defineRoute({
    method: 'GET',
    path: '/holidays',
    summary: 'List a region’s public holidays in a year',
    roles: OFFICE,
    topics: [],
    query: v.object({
      region: Region,
      year: v.pipe(v.string(), v.regex(/^2\d{3}$/), v.transform(Number)),
    }),
    response: pageOf(v.object({ date: v.string(), name: v.string() })),
  }),
};
