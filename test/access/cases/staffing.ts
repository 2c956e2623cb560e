import { calendarRoutes } from '@timesheet/core/api/calendar';
import { skillRoutes } from '@timesheet/core/api/skills';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { addAbsence, planShift } from '../../support/planning';
import { PLANNERS, STAFF, type Cases } from '../case';

const cases: Cases = async ({ firm, api, callers, employee, mission }) => {
  const on = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
  const [ownShifts, ownRequests] = [{}, {}];
  for (const role of STAFF) {
    ownShifts[role] = await planShift(firm, callers[role], '2027-01-21 09:00 12:00');
    ownRequests[role] = await addAbsence(callers[role], callers[role], '2027-02-01');
  }
  const request = await addAbsence(employee, employee, '2027-02-02');
  const open = await planShift(firm, null, '2027-01-22 09:00 12:00');
  const offered = await planShift(firm, employee, '2027-01-23 09:00 12:00');
  await employee.api(staffingRoutes.offer, on(offered));
  await callers.payroll.api(staffingRoutes.claim, on(offered));
  const handover = { roles: PLANNERS, input: on(offered, { takerId: callers.payroll.id }) };

  const forklift = { name: 'Forklift' };
  await api(skillRoutes.grant, { params: employee, body: forklift });
  const skill = await api(skillRoutes.require, { params: mission, body: forklift });
  const reminder = { body: { reminderMin: 30 } };
  const { path } = await employee.api(calendarRoutes.create, reminder);
  const leave = {
    kind: 'sick',
    from: '2027-02-08',
    to: '2027-02-08',
    weekdays: [1],
    dailyMin: 420,
  };

  return {
    'GET /open-shifts': { roles: STAFF },
    'POST /shifts/:id/claim': { roles: STAFF, input: on(open), sharedWith: ['employee'] },
    'GET /shift-offers': { roles: STAFF },
    'POST /shifts/:id/offer': { roles: STAFF, input: (me) => on(ownShifts[me.role] ?? offered) },
    'DELETE /shifts/:id/offer': { roles: STAFF, input: (me) => on(ownShifts[me.role] ?? offered) },
    'POST /shifts/:id/offer/approve': handover,
    'POST /shifts/:id/offer/decline': handover,

    'GET /absences': { roles: STAFF, input: { query: { userId: employee.id } } },
    'POST /absences': { roles: STAFF, input: (me) => ({ body: { userId: me.id, ...leave } }) },
    'POST /absences/:id/approve': { roles: PLANNERS, input: on(request) },
    'POST /absences/:id/decline': { roles: PLANNERS, input: on(request, { reason: 'Too busy' }) },
    'POST /absences/:id/cancel': {
      roles: STAFF,
      input: (me) => on(ownRequests[me.role] ?? request),
    },
    'GET /users/:id/availability': { roles: STAFF, input: (me) => on(me) },
    'PUT /users/:id/availability': { roles: STAFF, input: (me) => on(me, { limits: [] }) },

    'GET /skills': { roles: PLANNERS },
    'GET /users/:id/skills': { roles: STAFF, input: (me) => on(me) },
    'POST /users/:id/skills': { roles: PLANNERS, input: on(employee, forklift) },
    'DELETE /users/:id/skills/:skillId': {
      roles: PLANNERS,
      input: { params: { id: employee.id, skillId: skill.id } },
    },
    'GET /missions/:id/skills': { roles: PLANNERS, input: on(mission) },
    'POST /missions/:id/skills': { roles: PLANNERS, input: on(mission, forklift) },
    'DELETE /missions/:id/skills/:skillId': {
      roles: PLANNERS,
      input: { params: { id: mission.id, skillId: skill.id } },
    },

    'GET /notices': { roles: STAFF },
    'GET /notices/unread': { roles: STAFF },
    'POST /notices/read': { roles: STAFF, input: { body: {} } },
    'GET /calendar-feed': { roles: STAFF },
    'POST /calendar-feed': { roles: STAFF, input: reminder },
    'PATCH /calendar-feed': { roles: STAFF, input: reminder },
    'DELETE /calendar-feed': { roles: STAFF },
    'GET /calendar.ics': { roles: 'anyone', input: { query: { key: path.split('=')[1] } } },
  };
};

export default cases;
