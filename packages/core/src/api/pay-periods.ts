import * as v from 'valibot';
import { ENTRY_STATUSES } from '../entries/assess';
import { isOvertime, type PayCategory } from '../labour/categories';
import { RULE_SET_NAMES } from '../labour/rule-set-names';
import { PayFigures, PaySheet, PaySummary } from '../payroll/pay-sheet';
import { PAYROLL } from '../roles';
import { daysBetween } from '../time/dates';
import { ById, DateField, Done, Id, Reason, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { RuleSetFields } from './rule-sets';

const MAX_PERIOD_DAYS = 366;
const MAX_CORRECTION_MIN = 1000 * 60;

const PeriodTotals = v.object({ ...PayFigures.entries, people: v.number() });
export type PeriodTotals = v.InferOutput<typeof PeriodTotals>;

/** With the company's rule set: as frozen, once the period is locked. */
const PeriodReview = v.object({
  totals: PeriodTotals,
  ruleSet: v.picklist(RULE_SET_NAMES),
  rules: RuleSetFields,
});
export type PeriodReview = v.InferOutput<typeof PeriodReview>;

const PayPeriod = v.object({
  id: v.string(),
  start: v.string(),
  end: v.string(),
  locked: v.boolean(),
  lockedAt: v.nullable(v.string()),
  lockedByName: v.nullable(v.string()),
  /** The first download since the lock, which makes it final. */
  exportedAt: v.nullable(v.string()),
  /** Null until locked. */
  totals: v.nullable(PeriodTotals),
});
export type PayPeriod = v.InferOutput<typeof PayPeriod>;

const NewPeriod = v.pipe(
  v.object({ start: DateField, end: DateField }),
  v.forward(
    v.partialCheck([['start'], ['end']], ({ start, end }) => start <= end, 'end_before_start'),
    ['end'],
  ),
  v.forward(
    v.partialCheck(
      [['start'], ['end']],
      ({ start, end }) => daysBetween(start, end) < MAX_PERIOD_DAYS,
      'range_too_long',
    ),
    ['end'],
  ),
);

export const CHECKS = [
  'submitted',
  'rejected',
  'open',
  'no_punch',
  'no_rate',
  'no_payroll_number',
  // On locked dates, up to the period's end, and not paid by it.
  'unpaid',
  // Between two earlier periods, so that none will pay them.
  'no_period',
] as const;
export type Check = (typeof CHECKS)[number];

/** An entry, a shift or a person that a check has found. */
const Finding = v.object({
  id: v.string(),
  userId: v.string(),
  name: v.string(),
  date: v.nullable(v.string()),
  siteId: v.nullable(v.string()),
  siteName: v.nullable(v.string()),
  minutes: v.nullable(v.number()),
  status: v.nullable(v.picklist(ENTRY_STATUSES)),
  carried: v.boolean(),
});
export type Finding = v.InferOutput<typeof Finding>;

const CheckResult = v.object({
  check: v.picklist(CHECKS),
  count: v.number(),
  examples: v.array(Finding),
});
export type CheckResult = v.InferOutput<typeof CheckResult>;

/** Overtime at any rate can be corrected too. */
export const CORRECTABLE: PayCategory[] = [
  'regular',
  'night',
  'sunday',
  'holiday',
  'mealPremium',
  'paidLeave',
  'holidayLeave',
  'sickLeave',
  'unpaidLeave',
];

const isCorrectable = (name: unknown): boolean =>
  typeof name === 'string' &&
  (isOvertime(name) || CORRECTABLE.some((category) => category === name));

const NewCorrection = v.object({
  userId: Id,
  date: DateField,
  category: v.custom<PayCategory>(isCorrectable, 'invalid'),
  minutes: v.pipe(
    v.number('bad_correction'),
    v.integer('bad_correction'),
    v.check(
      (minutes) => minutes !== 0 && Math.abs(minutes) <= MAX_CORRECTION_MIN,
      'bad_correction',
    ),
  ),
  reason: Reason,
});
export type NewCorrection = v.InferOutput<typeof NewCorrection>;

const dates = { start: v.string(), end: v.string() };
export const PayrollChange = v.variant('type', [
  v.object({ type: v.literal('period.locked'), ...dates }),
  v.object({ type: v.literal('period.unlocked'), ...dates }),
  v.object({ type: v.literal('period.exported'), ...dates }),
  v.object({
    type: v.literal('period.corrected'),
    ...dates,
    minutes: v.number(),
    reason: v.string(),
  }),
]);

const ofPeriod = { roles: PAYROLL, params: ById } as const;
const change = { ...ofPeriod, method: 'POST', topics: ['payPeriods', 'entries'] } as const;
const figures = {
  ...ofPeriod,
  method: 'GET',
  topics: ['payPeriods', 'entries', 'absences', 'rates', 'people', 'company'],
} as const;

export const payPeriodRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/pay-periods',
    summary: 'List pay periods, newest first',
    roles: PAYROLL,
    topics: ['payPeriods'],
    query: v.object(pageQuery),
    response: pageOf(PayPeriod),
  }),
  get: defineRoute({
    ...ofPeriod,
    method: 'GET',
    path: '/pay-periods/:id',
    summary: 'Read one pay period',
    topics: ['payPeriods'],
    response: PayPeriod,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/pay-periods',
    summary: 'Add a pay period',
    roles: PAYROLL,
    topics: ['payPeriods'],
    body: NewPeriod,
    response: PayPeriod,
  }),
  remove: defineRoute({
    ...ofPeriod,
    method: 'DELETE',
    path: '/pay-periods/:id',
    summary: 'Delete a period that is not locked; its entries stay',
    topics: ['payPeriods'],
    response: Done,
  }),
  lock: defineRoute({
    ...change,
    path: '/pay-periods/:id/lock',
    summary: 'Freeze what a period pays; `carry` also carries what is not validated',
    body: v.object({ carry: v.optional(v.boolean(), false) }),
    response: PayPeriod,
  }),
  lockProgress: defineRoute({
    ...ofPeriod,
    method: 'GET',
    path: '/pay-periods/:id/lock-progress',
    summary: 'Tell how far a lock has come; null when none is under way',
    topics: [],
    response: v.object({ percent: v.nullable(v.number()) }),
  }),
  unlock: defineRoute({
    ...change,
    path: '/pay-periods/:id/unlock',
    summary: 'Undo a lock, until the period’s export is first downloaded',
    response: PayPeriod,
  }),
  carry: defineRoute({
    ...change,
    path: '/pay-periods/:id/carry',
    summary:
      'Let a later period pay one entry, or all, left unpaid on locked dates up to this period’s end',
    body: v.object({ entryId: v.optional(Id) }),
    response: v.object({ carried: v.number() }),
  }),
  checklist: defineRoute({
    ...figures,
    path: '/pay-periods/:id/checks',
    summary: 'Count what needs attention before locking, or what a lock left unpaid',
    topics: [...figures.topics, 'shifts'],
    response: pageOf(CheckResult),
  }),
  findings: defineRoute({
    ...figures,
    path: '/pay-periods/:id/checks/:check',
    summary: 'List what one check has found, by person',
    params: v.object({ id: Id, check: v.picklist(CHECKS) }),
    query: v.object(pageQuery),
    response: pageOf(Finding),
  }),
  totals: defineRoute({
    ...figures,
    path: '/pay-periods/:id/totals',
    summary: 'Add a period up; until it is locked, submitted entries count too',
    response: PeriodReview,
  }),
  people: defineRoute({
    ...figures,
    path: '/pay-periods/:id/people',
    summary: 'List each person’s hours and cost; until the lock, submitted entries count too',
    query: v.object({ ...pageQuery, search: v.optional(text(200)) }),
    response: pageOf(PaySummary),
  }),
  sheet: defineRoute({
    ...figures,
    path: '/pay-periods/:id/people/:userId',
    summary: 'Read what a period pays one person, line by line',
    params: v.object({ id: Id, userId: Id }),
    response: PaySheet,
  }),
  addCorrection: defineRoute({
    ...change,
    path: '/pay-periods/:id/corrections',
    summary: 'Have an open period add or take off hours, with a reason',
    topics: ['payPeriods'],
    body: NewCorrection,
    response: v.object({ id: v.string() }),
  }),
  removeCorrection: defineRoute({
    ...ofPeriod,
    method: 'DELETE',
    path: '/pay-periods/:id/corrections/:correctionId',
    summary: 'Withdraw a correction from an open period',
    topics: ['payPeriods'],
    params: v.object({ id: Id, correctionId: Id }),
    response: Done,
  }),
};
