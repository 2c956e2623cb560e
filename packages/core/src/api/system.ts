import * as v from 'valibot';
import { defineRoute } from './route';

export const systemRoutes = {
  health: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the database does',
    roles: 'public',
    topics: [],
    response: v.object({ status: v.literal('ok') }),
  }),
  openApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe every route',
    roles: 'public',
    topics: [],
    response: v.record(v.string(), v.unknown()),
  }),
};
