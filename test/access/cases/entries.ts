import { EVERYONE, NEW_ID, PLANNERS, STAFF, type Cases } from '../case';
import { FORTNIGHT } from '../world';

const VALIDATORS = [...PLANNERS, 'client' as const];

const cases: Cases = async ({
  firm,
  entry,
  addEntry,
  employee,
  site,
  mission,
  client,
  segment,
}) => {
  const validated = await firm.validate(await addEntry('12'));
  const settled = await firm.validate(await addEntry('13'));
  const disputed = await firm.punch(employee, {
    id: settled.id,
    clockIn: settled.clockIn,
    clockOut: '2027-01-13T19:00:00Z',
  });

  const seen = ({ id, version }) => ({ id, version });
  const on = ({ id, version }, more = {}) => ({
    params: { id },
    body: { version, reason: 'Checked', ...more },
  });
  const skipped = ({ done }) => done.length === 0;
  const place = { siteId: site.id, missionId: mission.id };
  const times = { clockIn: '2027-01-14T09:00:00Z', clockOut: '2027-01-14T17:00:00Z', breakMin: 0 };
  const query = {
    ...FORTNIGHT,
    userId: employee.id,
    siteId: site.id,
    clientId: client.id,
    segmentId: segment.id,
  };

  return {
    'GET /time-entries': { roles: EVERYONE, input: { query } },
    'GET /time-entries/summary': { roles: EVERYONE, input: { query } },
    'GET /time-entries/:id': { roles: EVERYONE, input: { params: { id: entry.id } } },
    'GET /time-entries/:id/history': { roles: EVERYONE, input: { params: { id: entry.id } } },
    'PUT /time-entries/:id': {
      roles: [...STAFF, 'kiosk'],
      input: (me) => ({
        params: { id: NEW_ID },
        body: {
          ...times,
          siteId: site.id,
          userId: ['manager', 'kiosk'].includes(me.role) ? employee.id : me.id,
        },
      }),
      servesDeactivated: true,
    },
    'PATCH /time-entries/:id': {
      roles: STAFF,
      input: on(entry, place),
      // They may only put right their own rejected entries.
      refusals: { payroll: 'forbidden', employee: 'wrong_status' },
    },
    'POST /time-entries': {
      roles: PLANNERS,
      input: { body: { ...times, ...place, userId: employee.id, reason: 'No phone' } },
    },
    'POST /time-entries/:id/validate': { roles: VALIDATORS, input: on(entry) },
    'POST /time-entries/:id/reject': { roles: VALIDATORS, input: on(entry) },
    'POST /time-entries/:id/reopen': { roles: VALIDATORS, input: on(validated) },
    'POST /time-entries/:id/dismiss-conflict': { roles: PLANNERS, input: on(disputed) },
    'POST /time-entries/validate': {
      roles: VALIDATORS,
      input: { body: { entries: [seen(entry)] } },
      skipped,
    },
    'POST /time-entries/reopen': {
      roles: VALIDATORS,
      input: { body: { entries: [seen(validated)] } },
      skipped,
    },
  };
};
export default cases;
