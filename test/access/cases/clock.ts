import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { planShift } from '../../support/planning';
import { ADMIN, PLANNERS, STAFF, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const cases: Cases = async ({ api, firm, site, mission, employee }) => {
  const newKiosk = { body: { siteId: site.id, name: 'Gate' } };
  const { id, code } = await api(kioskRoutes.create, newKiosk);
  const unfilled = await planShift(firm, employee, '2027-01-12 09:00 17:00');
  const entry = {
    userId: employee.id,
    siteId: site.id,
    missionId: mission.id,
    clockIn: unfilled.start,
    clockOut: unfilled.end,
    breakMin: 0,
    reason: 'No phone',
  };
  const atSite = { params: { id: site.id } };

  return {
    'GET /clock/plan': { roles: STAFF },
    'GET /clock/entries': { roles: STAFF },
    'GET /sites/:id/crew': { roles: PLANNERS, input: atSite },
    'GET /week-sheet': {
      roles: PLANNERS,
      input: { query: { from: FORTNIGHT.from, siteId: site.id } },
    },
    'POST /week-sheet': { roles: PLANNERS, input: { body: { entries: [entry] } } },
    'GET /kiosks': { roles: ADMIN },
    'POST /kiosks': { roles: ADMIN, input: newKiosk },
    'POST /kiosks/:id/code': { roles: ADMIN, input: { params: { id } } },
    'POST /kiosks/:id/revoke': { roles: ADMIN, input: { params: { id } } },
    'GET /sites/:id/kiosk-people': { roles: ADMIN, input: atSite },
    'POST /users/:id/kiosk-pin': {
      roles: ADMIN,
      input: { params: { id: employee.id }, body: { siteId: site.id } },
    },
    'PUT /kiosk-pin': { roles: STAFF, input: { body: { pin: '402917' } } },
    'POST /kiosk/pair': { roles: 'anyone', input: { body: { code } } },
    'GET /kiosk/state': { roles: ['kiosk'] },
  };
};
export default cases;
