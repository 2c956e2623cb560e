import { missionRoutes } from '@timesheet/core/api/missions';
import { OFFICE, PLANNERS, STAFF, type Cases } from '../case';

const cases: Cases = async ({ api, site, segment, mission, shift }) => {
  const params = { id: mission.id };
  const { tasks } = await api(missionRoutes.update, {
    params,
    body: { tasks: [{ label: 'Lock up', repeats: true }] },
  });
  const body = { siteId: site.id, segmentId: segment.id, title: 'Stocktaking' };
  return {
    'GET /missions': { roles: STAFF, input: { query: { siteId: site.id, progress: true } } },
    'GET /missions/:id': { roles: STAFF, input: { params } },
    'GET /missions/:id/rounds': { roles: OFFICE, input: { params } },
    'POST /missions': { roles: PLANNERS, input: { body } },
    'PATCH /missions/:id': { roles: PLANNERS, input: { params, body: { ...body, tasks } } },
    'GET /checklists': { roles: STAFF },
    'PUT /tasks/:id/tick': {
      roles: STAFF,
      input: {
        params: { id: tasks[0].id },
        body: { shiftId: shift.id, done: true, at: '2027-01-14T10:00:00Z' },
      },
      // They have no shift on the mission, and do not plan it.
      refusals: { payroll: 'not_found' },
    },
  };
};
export default cases;
