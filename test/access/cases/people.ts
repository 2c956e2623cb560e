import { peopleRoutes } from '@timesheet/core/api/people';
import { ADMIN, OFFICE, type Cases } from '../case';

const cases: Cases = async ({ api, employee, client, site }) => {
  const { user: newcomer, code } = await api(peopleRoutes.invite, {
    body: { name: 'Newcomer', role: 'employee' },
  });
  const body = { name: 'Sam', role: 'client', clientId: client.id, siteIds: [site.id] };
  const params = { id: employee.id };

  return {
    'GET /users': { roles: OFFICE },
    // A manager may plan anyone, but the person's cost stays hidden.
    'GET /users/:id': { roles: OFFICE, input: { params }, sharedWith: ['manager'] },
    'GET /users/:id/rates': { roles: OFFICE, input: { params } },
    'POST /users': { roles: ADMIN, input: { body } },
    'PATCH /users/:id': { roles: ADMIN, input: { params: { id: newcomer.id }, body } },
    'POST /auth/invite': { roles: ADMIN, input: { body } },
    'POST /users/:id/invite': { roles: ADMIN, input: { params: { id: newcomer.id } } },
    'POST /users/invite-all': { roles: ADMIN },
    'POST /users/invite-all-again': { roles: ADMIN },
    'POST /users/invites.pdf': {
      roles: ADMIN,
      input: { body: { codes: [code], origin: 'http://timesheet.test' } },
    },
    'GET /users/headcount': { roles: ADMIN },
  };
};
export default cases;
