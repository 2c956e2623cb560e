import { absenceRoutes } from '@timesheet/core/api/absences';
import { availabilityRoutes } from '@timesheet/core/api/availability';
import { implement, type Feature } from '../../http/feature';
import { getAvailability, setAvailability } from './availability';
import { listAbsences } from './read-absences';
import { createAbsence, decideAbsence } from './save-absence';

export const absences: Feature = {
  handlers: [
    implement(absenceRoutes.list, (ctx, { query }) => listAbsences(ctx, query)),
    implement(absenceRoutes.create, (ctx, { body }) => createAbsence(ctx, body)),
    implement(absenceRoutes.approve, (ctx, { params }) =>
      decideAbsence(ctx, params.id, 'approved'),
    ),
    implement(absenceRoutes.decline, (ctx, { params, body }) =>
      decideAbsence(ctx, params.id, 'declined', body.reason),
    ),
    implement(absenceRoutes.cancel, (ctx, { params }) =>
      decideAbsence(ctx, params.id, 'cancelled'),
    ),
    implement(availabilityRoutes.get, (ctx, { params }) => getAvailability(ctx, params.id)),
    implement(availabilityRoutes.set, (ctx, { params, body }) =>
      setAvailability(ctx, params.id, body.limits),
    ),
  ],
};
