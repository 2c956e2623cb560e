import * as v from 'valibot';
import { RULE_SET_NAMES } from '../labour/rule-set-names';
import { LabourWarning } from '../labour/warning';
import { PayMinutesField } from '../payroll/pay-sheet';
import { STAFF } from '../roles';
import { daysBetween } from '../time/dates';
import { DateField, Id } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

const MAX_DAYS = 400;

const Dates = v.pipe(
  v.object({ from: DateField, to: DateField }),
  v.forward(
    v.check(({ from, to }) => from <= to, 'end_before_start'),
    ['to'],
  ),
  v.forward(
    v.check(({ from, to }) => daysBetween(from, to) < MAX_DAYS, 'range_too_long'),
    ['to'],
  ),
);

const Timesheet = v.object({
  userId: v.string(),
  name: v.string(),
  rules: v.picklist(RULE_SET_NAMES),
  workedMin: v.number(),
  /** `regular` and the rules' overtime rates. They add up to `workedMin` plus `paidBreakMin`. */
  minutes: PayMinutesField,
  nightMin: v.number(),
  sundayMin: v.number(),
  holidayMin: v.number(),
  travelMin: v.number(),
  paidBreakMin: v.number(),
  mealPremiumMin: v.number(),
  paidAbsenceMin: v.number(),
  sickMin: v.number(),
  unpaidAbsenceMin: v.number(),
  warnings: v.array(LabourWarning),
  // Absent for those who may not see money; null when a rate is missing.
  cost: v.nullish(v.string()),
  premiumCost: v.nullish(v.string()),
});
export type Timesheet = v.InferOutput<typeof Timesheet>;

const PaidPeriod = v.object({
  id: v.string(),
  start: v.string(),
  end: v.string(),
  minutes: PayMinutesField,
});
export type PaidPeriod = v.InferOutput<typeof PaidPeriod>;

const ofPerson = {
  method: 'GET',
  roles: STAFF,
  topics: ['entries', 'absences', 'company', 'people'],
  params: v.object({ userId: Id }),
  query: Dates,
} as const;

export const timesheetRoutes = {
  get: defineRoute({
    ...ofPerson,
    path: '/timesheets/:userId',
    summary: 'Sort a person’s submitted and validated hours into pay categories, with warnings',
    response: Timesheet,
  }),
  pdf: defineRoute({
    ...ofPerson,
    path: '/timesheets/:userId/timesheet.pdf',
    summary: 'Download a person’s submitted and validated hours',
    response: 'file',
  }),
  paidPeriods: defineRoute({
    method: 'GET',
    path: '/timesheets',
    summary: 'List the locked periods that paid the caller, newest first',
    roles: STAFF,
    topics: ['entries', 'payPeriods'],
    query: v.object(pageQuery),
    response: pageOf(PaidPeriod),
  }),
  periodPdf: defineRoute({
    method: 'GET',
    path: '/pay-periods/:id/people/:userId/timesheet.pdf',
    summary:
      'Download the hours that a period pays a person, as payroll or, once locked, as that person',
    roles: STAFF,
    topics: [],
    params: v.object({ id: Id, userId: Id }),
    response: 'file',
  }),
};
