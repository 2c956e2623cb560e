import * as v from 'valibot';
import { STAFF } from '../roles';
import { ById, TimeField, Weekday } from './fields';
import { defineRoute } from './route';

/** A weekday on which the person can work only between two times, or with no hours, not at all. */
export const DayLimit = v.object({
  weekday: v.number(),
  hours: v.nullable(v.object({ from: v.string(), to: v.string() })),
});
export type DayLimit = v.InferOutput<typeof DayLimit>;

const NewLimit = v.object({
  weekday: Weekday,
  hours: v.nullable(
    v.pipe(
      v.object({ from: TimeField, to: TimeField }),
      v.check(({ from, to }) => from !== to, 'end_before_start'),
    ),
  ),
});

const ofPerson = {
  path: '/users/:id/availability',
  roles: STAFF,
  topics: ['absences'],
  params: ById,
  response: v.object({ limits: v.array(DayLimit), contractMin: v.nullable(v.number()) }),
} as const;

export const availabilityRoutes = {
  get: defineRoute({
    ...ofPerson,
    method: 'GET',
    summary:
      'Read a person’s weekly availability and contract. A weekday that is not listed is free',
  }),
  set: defineRoute({
    ...ofPerson,
    method: 'PUT',
    summary: 'Set your weekly availability, or as a planner, someone’s',
    body: v.object({
      limits: v.pipe(
        v.array(NewLimit),
        v.check((limits) => new Set(limits.map(({ weekday }) => weekday)).size === limits.length),
      ),
    }),
  }),
};
