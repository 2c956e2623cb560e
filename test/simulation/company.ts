import { clockRoutes } from '@timesheet/core/api/clock';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { createFirm } from '../support/firm';
import { createDevice, type DeviceSettings } from './device';
import type { Network } from './network';
import type { Stage } from './simulate';

const WORKERS = 3;

/** Workers with a phone and a two-tab browser each, their team leader's phone, and a kiosk. */
export async function createCompany(stage: Stage, network: Network) {
  const { server, dice } = stage;
  const firm = await createFirm(server);
  const sites = [firm.site, await firm.addSite({ name: 'Yard' })];
  const leader = await firm.addPerson('manager', { id: dice.uuid() });
  const workers = [];
  while (workers.length < WORKERS)
    workers.push(await firm.addPerson('employee', { id: dice.uuid() }));

  const { code } = await firm.admin.api(kioskRoutes.create, {
    body: { siteId: firm.site.id, name: 'Gate' },
  });
  const kiosk = await server.api(kioskRoutes.pair, { body: { code } });

  const own = (worker, tabCount: number): DeviceSettings => ({
    use: 'own',
    owner: worker,
    people: [worker],
    tabCount,
    readEntries: async (call) => (await call(clockRoutes.entries)).items,
  });
  const settings: DeviceSettings[] = [
    ...workers.flatMap((worker) => [own(worker, 1), own(worker, 2)]),
    {
      use: 'crew',
      owner: leader,
      people: [leader, ...workers],
      tabCount: 1,
      readEntries: async (call) => [
        ...(await call(clockRoutes.crew, { params: { id: firm.site.id } })).entries,
        ...(await call(clockRoutes.entries)).items,
      ],
    },
    {
      use: 'kiosk',
      owner: kiosk,
      people: workers,
      tabCount: 1,
      readEntries: async (call) => (await call(kioskRoutes.state)).entries,
    },
  ];

  return {
    ...stage,
    network,
    firm,
    sites,
    workers,
    kiosk,
    devices: settings.map((each) => createDevice(stage, network, each)),
    /** Deactivated workers, and the kiosk once revoked. */
    shutOut: new Set<string>(),
    /** Each punch that a screen showed as saved, as `entry type time`. */
    promised: new Set<string>(),
    firstUnlockedDate: server.clock.now.slice(0, 10),
  };
}

export type Company = Awaited<ReturnType<typeof createCompany>>;
