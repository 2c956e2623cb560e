import { randomUUID } from 'node:crypto';
import { clientRoutes } from '@timesheet/core/api/clients';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { missionRoutes } from '@timesheet/core/api/missions';
import { peopleRoutes } from '@timesheet/core/api/people';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { siteRoutes } from '@timesheet/core/api/sites';
import { createFirm, type Member } from '../support/firm';
import { planShift } from '../support/planning';
import type { TestServer } from '../support/server';

export type Caller = Member & { role: string };

/** The week of the world's `entry`, and the next, which holds its `shift`. */
export const FORTNIGHT = { from: '2027-01-11', to: '2027-01-24' };

/** Each world's cost differs, so that a leaked one is recognised. */
let lastCost = 100;

/**
 * An agency with a client's site, where `callers` work, and a second one for the `outsiders`: a
 * manager narrowed to it, its client's user, and an employee who shares no site with the first.
 */
export async function createWorld(server: TestServer) {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const named = (kind: string) => `${kind} ${randomUUID().slice(0, 8)}`;
  const add = async (role, columns = {}): Promise<Caller> => ({
    ...(await firm.addPerson(role, columns)),
    role,
  });
  const addClient = () =>
    api(clientRoutes.create, { body: { name: named('Client'), billRate: '48.63' } });

  const [client, otherClient] = [await addClient(), await addClient()];
  const segment = await api(segmentRoutes.create, { body: { name: named('Segment'), code: 'S1' } });
  const site = await api(siteRoutes.update, {
    params: firm.site,
    body: { name: named('Site'), clientId: client.id, segmentId: segment.id },
  });
  const otherSite = await firm.addSite({ name: named('Site'), clientId: otherClient.id });
  const mission = await api(missionRoutes.create, {
    body: { siteId: site.id, title: named('Mission'), tasks: [{ label: 'Sweep' }] },
  });

  const pairing = await api(kioskRoutes.create, {
    body: { siteId: site.id, name: named('Kiosk') },
  });
  const { id, name, token } = await server.api(kioskRoutes.pair, { body: pairing });

  const callers = {
    admin: { ...firm.admin, role: 'admin' },
    manager: await add('manager', { siteIds: [site.id] }),
    payroll: await add('payroll'),
    employee: await add('employee'),
    client: await add('client', { clientId: client.id }),
    kiosk: { role: 'kiosk', id, name, token },
  };
  const outsiders = {
    manager: await add('manager', { siteIds: [otherSite.id] }),
    employee: await add('employee'),
    client: await add('client', { clientId: otherClient.id }),
  };
  const leaver = await add('admin', { deactivatedAt: server.clock.now });

  const { employee } = callers;
  const hourlyCost = `${++lastCost}.37`;
  await api(peopleRoutes.update, { params: employee, body: { hourlyCost } });
  const shift = await planShift(firm, employee, '2027-01-18 09:00 17:00', {
    missionId: mission.id,
  });
  /** A submitted entry of the employee's, on a day of January 2027. */
  const addEntry = (day: string) =>
    firm.punch(employee, {
      clockIn: `2027-01-${day}T09:00:00Z`,
      clockOut: `2027-01-${day}T17:00:00Z`,
    });
  const entry = await addEntry('11');

  const records = { client, segment, site, mission, shift, entry, hourlyCost };
  return {
    server,
    firm,
    api,
    callers,
    outsiders,
    leaver,
    employee,
    otherClient,
    otherSite,
    addEntry,
    ...records,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
