import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { siteRoutes } from '@timesheet/core/api/sites';
import { apiAs } from './phone';

const password = 'seven green lorries';

/** A new company on the test run's server, with a site and an employee who has joined. */
export async function createCompany() {
  const founder = await apiAs()(accountRoutes.signUp, {
    body: {
      companyName: 'Tessier',
      name: 'Claire',
      email: `${randomUUID()}@example.com`,
      password,
    },
  });
  const admin = apiAs(founder.token);
  const site = await admin(siteRoutes.create, {
    body: { name: 'Depot', address: '1 Quay Road', lat: 45.75, lng: 4.85 },
  });
  async function addPerson(name: string, role = 'employee') {
    const { code } = await admin(peopleRoutes.invite, { body: { name, role } });
    const { user, token } = await apiAs()(accountRoutes.acceptInvite, { body: { code, password } });
    return { ...user, token };
  }
  return {
    admin,
    adminToken: founder.token,
    site,
    addPerson,
    employee: await addPerson('Amira Haddad'),
  };
}
