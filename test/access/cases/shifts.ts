import { boardRoutes } from '@timesheet/core/api/board';
import { planShift, shiftValues } from '../../support/planning';
import { EVERYONE, PLANNERS, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const cases: Cases = async ({ firm, api, shift, employee, site, mission }) => {
  const place = { siteId: site.id, missionId: mission.id };
  const times = { startTime: '09:00', endTime: '17:00', breakMin: 0 };
  const values = shiftValues(firm, employee, '2027-01-19 09:00 17:00', place);
  const { id, version } = shift;
  const params = { id };
  const draft = await planShift(firm, employee, '2027-01-20 09:00 17:00', { status: 'planned' });
  await api(boardRoutes.saveTemplate, { body: { name: 'Day', ...place, ...times } });
  const [template] = (await api(boardRoutes.templates, { query: {} })).items;
  const atSite = { query: { ...FORTNIGHT, siteId: site.id } };
  const planning = (input) => ({ roles: PLANNERS, input });

  return {
    'GET /shifts': {
      roles: EVERYONE,
      input: { query: { ...FORTNIGHT, ...place, userId: employee.id } },
    },
    'GET /rota.pdf': { roles: EVERYONE, input: atSite },
    'GET /board': planning({ query: FORTNIGHT }),
    'GET /candidates': planning({ query: { ...values, shiftId: id } }),
    'GET /shifts/:id': planning({ params }),
    'POST /shifts': planning({ body: values }),
    'PATCH /shifts/:id': planning({ params, body: { version, ...values } }),
    'DELETE /shifts/:id': planning({ params }),
    'POST /shifts/edits': planning({
      body: { edits: [{ id, version, values }], skipRefused: true },
    }),
    'POST /shifts/:id/following': planning({ params, body: { version, values } }),
    'POST /shifts/copy-week': planning({
      body: { from: '2027-01-18', to: '2027-01-25', siteId: site.id },
    }),
    'POST /shifts/repeat': planning({
      body: {
        userIds: [employee.id],
        from: '2027-01-25',
        until: '2027-01-26',
        weekdays: [1, 2],
        ...place,
        ...times,
      },
    }),
    'POST /shifts/publish': {
      ...planning({ body: { shifts: [{ id: draft.id, version: draft.version }] } }),
      skipped: ({ count }) => count === 0,
    },
    'PUT /sites/:id/budget': planning({ params: { id: site.id }, body: { weeklyBudget: '900' } }),
    'GET /shift-templates': planning({}),
    'POST /shift-templates': planning({ body: { name: 'Day', ...place, ...times } }),
    'DELETE /shift-templates/:id': planning({ params: { id: template.id } }),
  };
};

export default cases;
