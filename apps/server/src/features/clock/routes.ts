import { clockRoutes } from '@timesheet/core/api/clock';
import { sql } from 'kysely';
import { onePage } from '../../db/paginate';
import { implement, type Feature } from '../../http/feature';
import { findEntries } from '../entries/read-entries';
import { clockWindow, readPlan } from './read-plan';
import { readCrew, readRoster } from './read-roster';

export const clock: Feature = {
  handlers: [
    implement(clockRoutes.plan, readPlan),
    implement(clockRoutes.entries, async (ctx) => {
      const ownAndRecent = sql<boolean>`time_entries.user_id = ${ctx.actor.id}
        AND (clock_out IS NULL OR work_date >= ${clockWindow(ctx).from})`;
      return onePage(await findEntries(ctx, ownAndRecent));
    }),
    implement(clockRoutes.crew, async (ctx, { params }) => ({
      ...(await readRoster(ctx, params.id)),
      people: await readCrew(ctx, params.id),
    })),
  ],
};
