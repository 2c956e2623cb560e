import * as v from 'valibot';
import { OFFICE } from '../roles';
import { Id } from './fields';
import { pageOf } from './paging';
import { defineRoute } from './route';

export const RATE_KINDS = ['cost', 'bill'] as const;

const Rate = v.object({
  amount: v.string(),
  /** Null for the first rate, which covers all the past. */
  effectiveFrom: v.nullable(v.string()),
});
export type Rate = v.InferOutput<typeof Rate>;

export const RateChange = v.object({
  type: v.literal('rate.changed'),
  kind: v.picklist(RATE_KINDS),
  clientId: v.nullable(v.string()),
  ...Rate.entries,
});

const history = {
  method: 'GET',
  roles: OFFICE,
  params: v.object({ id: Id }),
  response: pageOf(Rate),
} as const;

export const rateRoutes = {
  ofPerson: defineRoute({
    ...history,
    path: '/users/:id/rates',
    summary: 'List a person’s hourly costs, newest first',
    topics: ['rates', 'people'],
  }),
  ofClient: defineRoute({
    ...history,
    path: '/clients/:id/rates',
    summary: 'List a client’s default bill rates, newest first',
    topics: ['rates', 'clients'],
  }),
};
