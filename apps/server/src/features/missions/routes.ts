import { missionRoutes } from '@timesheet/core/api/missions';
import { taskRoutes } from '@timesheet/core/api/tasks';
import { implement, type Feature } from '../../http/feature';
import { getMission, listMissions, listRounds } from './read-missions';
import { listChecklists } from './read-tasks';
import { createMission, updateMission } from './save-mission';
import { tickTask } from './tick-task';

export const missions: Feature = {
  handlers: [
    implement(missionRoutes.list, (ctx, { query }) => listMissions(ctx, query)),
    implement(missionRoutes.get, (ctx, { params }) => getMission(ctx, params.id)),
    implement(missionRoutes.rounds, (ctx, { params, query }) => listRounds(ctx, params.id, query)),
    implement(missionRoutes.create, async (ctx, { body }) =>
      getMission(ctx, await createMission(ctx, body)),
    ),
    implement(missionRoutes.update, async (ctx, { params, body }) => {
      await updateMission(ctx, params.id, body);
      return getMission(ctx, params.id);
    }),
    implement(taskRoutes.checklists, listChecklists),
    implement(taskRoutes.tick, (ctx, { params, body }) => tickTask(ctx, params.id, body)),
  ],
};
