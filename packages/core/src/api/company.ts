import * as v from 'valibot';
import { RULE_SET_NAMES } from '../labour/rule-set-names';
import { CURRENCIES } from '../money/currencies';
import { ADMINS } from '../roles';
import { Name, text, TimeZoneField } from './fields';
import { defineRoute } from './route';

const COMPANY_MODES = ['direct', 'agency'] as const;

export const Company = v.object({
  id: v.string(),
  name: v.string(),
  mode: v.picklist(COMPANY_MODES),
  timeZone: v.string(),
  /** Monday is 1, Sunday 7. */
  weekStartsOn: v.number(),
  currency: v.string(),
  rules: v.picklist(RULE_SET_NAMES),
  /** Whether punches read the device's position. */
  locationEnabled: v.boolean(),
  /** Whether admins and payroll must use two-step sign-in. */
  twoStepRequired: v.boolean(),
  /** Until an admin has confirmed their address, the company sends little mail. */
  emailConfirmed: v.boolean(),
});
export type Company = v.InferOutput<typeof Company>;

export const CompanyChanges = v.partial(
  v.object({
    name: Name,
    mode: v.picklist(COMPANY_MODES),
    timeZone: TimeZoneField,
    weekStartsOn: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7)),
    currency: v.pipe(text(16), v.toUpperCase(), v.values(CURRENCIES, 'bad_currency')),
    rules: v.picklist(RULE_SET_NAMES),
    locationEnabled: v.boolean(),
    twoStepRequired: v.boolean(),
  }),
);
export type CompanyChanges = v.InferOutput<typeof CompanyChanges>;

const SetUpProgress = v.object({
  hasSite: v.boolean(),
  hasPeople: v.boolean(),
  hasShift: v.boolean(),
  hasEntry: v.boolean(),
});
export type SetUpProgress = v.InferOutput<typeof SetUpProgress>;

export const companyRoutes = {
  update: defineRoute({
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company’s settings',
    roles: ADMINS,
    topics: ['company'],
    body: CompanyChanges,
    response: Company,
  }),
  setUpProgress: defineRoute({
    method: 'GET',
    path: '/company/set-up',
    summary: 'Tell which first steps the company has taken',
    roles: ADMINS,
    topics: ['sites', 'people', 'shifts', 'entries'],
    response: SetUpProgress,
  }),
};
