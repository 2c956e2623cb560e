import { planRoutes } from '@timesheet/core/api/plan';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { done, implement, type Feature } from '../../http/feature';
import { copyWeek, repeatShift } from './draft-many';
import { editFollowing } from './edit-following';
import { getShift, listShifts } from './read-shifts';
import { publishChanges, saveMany } from './save-many';
import { createShift, removeShift, updateShift } from './save-one';

export const shifts: Feature = {
  handlers: [
    implement(shiftRoutes.list, (ctx, { query }) => listShifts(ctx, query)),
    implement(shiftRoutes.get, (ctx, { params }) => getShift(ctx, params.id)),
    implement(shiftRoutes.create, (ctx, { body }) => createShift(ctx, body)),
    implement(shiftRoutes.update, (ctx, { params, body }) => updateShift(ctx, params.id, body)),
    implement(shiftRoutes.remove, (ctx, { params }) => done(removeShift(ctx, params.id))),
    implement(planRoutes.edit, (ctx, { body: { edits, ...options } }) =>
      saveMany(ctx, edits, options),
    ),
    implement(planRoutes.repeat, (ctx, { body }) => repeatShift(ctx, body)),
    implement(planRoutes.copyWeek, (ctx, { body }) => copyWeek(ctx, body)),
    implement(planRoutes.editFollowing, (ctx, { params, body }) =>
      editFollowing(ctx, params.id, body),
    ),
    implement(planRoutes.publish, (ctx, { body }) => publishChanges(ctx, body.shifts)),
  ],
};
