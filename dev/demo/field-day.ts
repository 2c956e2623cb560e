import { randomUUID } from 'node:crypto';
import { entryRoutes, type PunchUpload } from '@timesheet/core/api/entries';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { peopleRoutes } from '@timesheet/core/api/people';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import type { Site } from '@timesheet/core/api/sites';
import { addDays } from '@timesheet/core/time/dates';
import { spanAt, type LocalTime } from '@timesheet/core/time/zones';
import { ZONE } from './cast';
import type { Deed, Demo, DemoPerson } from './demo';
import { PICKING } from './rota';
import { shiftOf } from './shifts';

const KIOSK_PIN = '246810';

type Stint = [site: Site, from: LocalTime, to: LocalTime, more?: Partial<PunchUpload>];

function yesterday(demo: Demo, { api }: DemoPerson, [site, from, to, more]: Stint): Deed {
  const { start, end } = spanAt(addDays(demo.today, -1), from, to, ZONE);
  const body = {
    siteId: site.id,
    inLat: site.lat,
    inLng: site.lng,
    clockIn: start,
    clockOut: end,
    ...more,
  };
  return { at: end, run: () => api(entryRoutes.punch, { params: { id: randomUUID() }, body }) };
}

/** His leader clocked him yesterday, and the days before wait to be filled from the plan. */
async function seedWorkerWithNoPhone(demo: Demo): Promise<void> {
  const { claire, paul } = demo.people;
  const { user } = await claire.api(peopleRoutes.invite, {
    body: { name: 'Joseph Marin', role: 'employee', hourlyCost: '19.40', payrollNumber: '1090' },
  });
  const plan = (daysAgo: number): Promise<{ id: string }> =>
    paul.api(shiftRoutes.create, {
      body: { ...shiftOf(demo, 'paul', addDays(demo.today, -daysAgo), PICKING), userId: user.id },
    });
  await plan(3);
  await plan(2);
  const punched = { userId: user.id, shiftId: (await plan(1)).id };
  await demo.play([yesterday(demo, paul, [demo.sites.corbas, '07:58', '15:33', punched])]);
}

async function seedKiosk({ people, sites }: Demo): Promise<void> {
  await people.claire.api(kioskRoutes.create, {
    body: { siteId: sites.corbas.id, name: 'Gate B tablet' },
  });
  for (const key of ['amira', 'bastien', 'elise', 'karim', 'samira', 'tomasz'] as const) {
    await people[key].api(kioskRoutes.choosePin, { body: { pin: KIOSK_PIN } });
  }
}

export async function seedFieldDay(demo: Demo): Promise<void> {
  const { nadia, gaelle } = demo.people;
  const { bellerive, expo } = demo.sites;
  const claim = {
    typed: 'entry',
    inLat: null,
    note: 'Called back for a late group. My phone was flat.',
  } as const;
  await seedWorkerWithNoPhone(demo);
  await seedKiosk(demo);
  await demo.play([
    yesterday(demo, nadia, [bellerive, '08:45', '11:30']),
    yesterday(demo, nadia, [bellerive, '11:30', '12:05', { kind: 'travel' }]),
    yesterday(demo, nadia, [expo, '12:05', '16:40', { breakMin: 45 }]),
    yesterday(demo, gaelle, [bellerive, '17:00', '19:00', claim]),
  ]);
}
