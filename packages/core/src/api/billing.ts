import * as v from 'valibot';
import { ADMINS, OFFICE } from '../roles';
import { overRange } from './dashboard';
import { ById, DateField, Done, Id, RateField, TimeField } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';
import { Overtime, Percent } from './rule-sets';
import { OrderReference } from './statements';

export const BillingTerms = v.object({
  orderReference: OrderReference,
  weeklyOvertime: Overtime,
  dailyOvertime: Overtime,
  night: v.object({ from: TimeField, to: TimeField }),
  nightPercent: Percent,
  sundayPercent: Percent,
  holidayPercent: Percent,
});
export type BillingTerms = v.InferOutput<typeof BillingTerms>;

/** A mission's or a placed person's own bill rate. */
const SpecialRate = v.object({
  id: v.string(),
  subject: v.picklist(['person', 'mission']),
  name: v.string(),
  amount: v.string(),
  effectiveFrom: v.nullable(v.string()),
});
export type SpecialRate = v.InferOutput<typeof SpecialRate>;

export const NewSpecialRate = v.object({
  subject: SpecialRate.entries.subject,
  subjectId: Id,
  amount: RateField,
  effectiveFrom: v.optional(DateField),
});
export type NewSpecialRate = v.InferOutput<typeof NewSpecialRate>;

export const MARGIN_GROUPINGS = ['client', 'mission', 'person'] as const;

const Margin = v.object({
  workedMin: v.number(),
  /** What statements hold, and for hours not yet billed their minutes at the bill rate. */
  rebilled: v.string(),
  cost: v.string(),
  margin: v.string(),
  unbilledMin: v.number(),
  /** Minutes that lack a cost or a bill rate, and so distort the margin. */
  unpricedMin: v.number(),
});
export type Margin = v.InferOutput<typeof Margin>;

const MarginRow = v.object({
  ...Margin.entries,
  /** Null for the hours with no mission. */
  id: v.nullable(v.string()),
  name: v.nullable(v.string()),
});
export type MarginRow = v.InferOutput<typeof MarginRow>;

const MarginQuery = overRange(
  v.object({
    from: DateField,
    to: DateField,
    by: v.picklist(MARGIN_GROUPINGS),
    clientId: v.optional(Id),
  }),
);
export type MarginQuery = v.InferOutput<typeof MarginQuery>;

export const billingRoutes = {
  terms: defineRoute({
    method: 'GET',
    path: '/clients/:id/billing-terms',
    summary: 'Read a client’s surcharges and order reference',
    roles: OFFICE,
    topics: ['rates'],
    params: ById,
    response: BillingTerms,
  }),
  setTerms: defineRoute({
    method: 'PUT',
    path: '/clients/:id/billing-terms',
    summary: 'Set a client’s surcharges and order reference, for hours not yet billed',
    roles: ADMINS,
    topics: ['rates'],
    params: ById,
    body: BillingTerms,
    response: BillingTerms,
  }),
  specialRates: defineRoute({
    method: 'GET',
    path: '/clients/:id/special-rates',
    summary: 'List the bill rates of a client’s missions and placed people',
    roles: OFFICE,
    topics: ['rates'],
    params: ById,
    response: pageOf(SpecialRate),
  }),
  setSpecialRate: defineRoute({
    method: 'POST',
    path: '/clients/:id/special-rates',
    summary: 'Give a mission or a placed person a bill rate from a date',
    roles: ADMINS,
    topics: ['rates', 'entries'],
    params: ById,
    body: NewSpecialRate,
    response: Done,
  }),
  removeSpecialRate: defineRoute({
    method: 'DELETE',
    path: '/special-rates/:id',
    summary: 'Remove a special rate; billed and locked hours keep it',
    roles: ADMINS,
    topics: ['rates', 'entries'],
    params: ById,
    response: Done,
  }),
  margin: defineRoute({
    method: 'GET',
    path: '/margin',
    summary: 'Compare what validated hours at clients’ sites earn and cost',
    roles: OFFICE,
    topics: ['statements', 'entries', 'rates'],
    query: MarginQuery,
    response: v.object({ total: Margin, rows: v.array(MarginRow) }),
  }),
};
