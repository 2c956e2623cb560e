import * as v from 'valibot';
import { ADMINS, OFFICE } from '../roles';
import { ById, Name, requiredText } from './fields';
import { namedListQuery, pageOf } from './paging';
import { defineRoute } from './route';

const Segment = v.object({
  id: v.string(),
  name: v.string(),
  code: v.string(),
  active: v.boolean(),
});
export type Segment = v.InferOutput<typeof Segment>;

export const NewSegment = v.object({ name: Name, code: requiredText(40) });

const SegmentChanges = v.partial(v.object({ ...NewSegment.entries, active: v.boolean() }));

export const segmentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/cost-segments',
    summary: 'List cost segments by name',
    roles: OFFICE,
    topics: ['segments'],
    query: v.object(namedListQuery),
    response: pageOf(Segment),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/cost-segments',
    summary: 'Create a cost segment',
    roles: ADMINS,
    topics: ['segments'],
    body: NewSegment,
    response: Segment,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/cost-segments/:id',
    summary: 'Change or deactivate a cost segment',
    roles: ADMINS,
    topics: ['segments'],
    params: ById,
    body: SegmentChanges,
    response: Segment,
  }),
};
