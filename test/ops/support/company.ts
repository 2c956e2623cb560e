import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { entryRoutes } from '@timesheet/core/api/entries';
import { siteRoutes } from '@timesheet/core/api/sites';
import type { ServerProcess } from './process';

export const PASSWORD = 'seven green lorries';
export const PIN = { lat: 45.674219, lng: 4.922137 };

export async function signUp(server: ServerProcess) {
  const { token, user } = await server.as()(accountRoutes.signUp, {
    body: {
      companyName: 'Tessier',
      name: 'Claire',
      email: 'claire@example.com',
      password: PASSWORD,
    },
  });
  const site = await server.as(token)(siteRoutes.create, {
    body: { name: 'Depot', address: '1 Quay Road', ...PIN },
  });
  const punchADay = (date = '2025-06-02') =>
    server.as(token)(entryRoutes.punch, {
      params: { id: randomUUID() },
      body: { siteId: site.id, clockIn: `${date}T09:00:00Z`, clockOut: `${date}T17:00:00Z` },
    });
  return { token, user, site, punchADay };
}
