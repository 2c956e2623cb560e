import { absenceRoutes, type Absence, type AbsenceKind } from '@timesheet/core/api/absences';
import { availabilityRoutes, type DayLimit } from '@timesheet/core/api/availability';
import { boardRoutes } from '@timesheet/core/api/board';
import { noticeRoutes } from '@timesheet/core/api/notices';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { skillRoutes } from '@timesheet/core/api/skills';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { addDays, type LocalDate } from '@timesheet/core/time/dates';
import type { PersonKey } from './cast';
import type { Demo } from './demo';
import { BANQUET, ON_THE_ROTA, PACKING, PICKING, STANDS } from './rota';
import { shiftOf } from './shifts';

/** Monday is 1. */
const nextWeek = (demo: Demo, weekday: number): LocalDate => addDays(demo.thisWeek.to, weekday);

async function seedSkills(demo: Demo): Promise<void> {
  const { people, missions, today } = demo;
  const grant = (person: PersonKey, name: string, expiresOn: LocalDate | null): Promise<unknown> =>
    people.paul.api(skillRoutes.grant, {
      params: { id: people[person].id },
      body: { name, expiresOn },
    });
  await people.paul.api(skillRoutes.require, {
    params: { id: missions.loading.id },
    body: { name: 'Forklift licence' },
  });
  for (const person of ['bastien', 'karim', 'lucas', 'tomasz'] as const)
    await grant(person, 'Forklift licence', addDays(today, 400));
  await grant('rafael', 'Forklift licence', nextWeek(demo, 5));
  for (const person of ['amira', 'farid', 'maya'] as const) await grant(person, 'First aid', null);
}

async function seedAvailability({ people }: Demo): Promise<void> {
  const set = (person: PersonKey, limits: DayLimit[]): Promise<unknown> =>
    people[person].api(availabilityRoutes.set, {
      params: { id: people[person].id },
      body: { limits },
    });
  await set('chloe', [{ weekday: 2, hours: null }]);
  await set('julie', [
    { weekday: 1, hours: { from: '18:00', to: '23:30' } },
    { weekday: 4, hours: null },
  ]);
}

async function seedLeave(demo: Demo): Promise<void> {
  const { paul, elise } = demo.people;
  const ask = (
    person: PersonKey,
    kind: AbsenceKind,
    first: number,
    last: number,
    note: string,
  ): Promise<Absence> => {
    const { id: userId, api } = demo.people[person];
    const dates = { from: nextWeek(demo, first), to: nextWeek(demo, last) };
    return api(absenceRoutes.create, {
      body: { userId, kind, note, ...dates, weekdays: [1, 2, 3, 4, 5], dailyMin: 420 },
    });
  };
  const { id, from, to } = await ask('elise', 'paid_leave', 3, 5, 'My sister’s wedding');
  await paul.api(absenceRoutes.approve, { params: { id } });
  const { items } = await paul.api(shiftRoutes.list, { query: { from, to, userId: elise.id } });
  for (const shift of items) {
    await paul.api(shiftRoutes.update, {
      params: { id: shift.id },
      body: { version: shift.version, userId: null },
    });
  }
  await ask('farid', 'unpaid', 5, 5, 'Moving house');
  await ask('amira', 'paid_leave', 15, 19, '');
}

/** Drafts that wait to be published, open shifts, and a hand-over. */
async function seedChanges(demo: Demo): Promise<void> {
  const { paul, hana, maya } = demo.people;
  const [friday, saturday] = [nextWeek(demo, 5), nextWeek(demo, 6)];
  for (const draft of [
    shiftOf(demo, 'diego', saturday, PACKING),
    shiftOf(demo, 'ibrahim', saturday, STANDS),
  ]) {
    await paul.api(shiftRoutes.create, { body: { ...draft, status: 'planned' } });
  }
  await paul.api(shiftRoutes.create, {
    body: { ...shiftOf(demo, 'noah', saturday, PICKING), userId: null },
  });

  const { items } = await maya.api(shiftRoutes.list, {
    query: { from: friday, to: friday, userId: maya.id },
  });
  for (const { id } of items) {
    await maya.api(staffingRoutes.offer, { params: { id } });
    await hana.api(staffingRoutes.claim, { params: { id } });
  }
}

export async function seedPlanning(demo: Demo): Promise<void> {
  const { people, missions } = demo;
  for (const step of [seedSkills, seedAvailability, seedLeave, seedChanges]) await step(demo);

  const templates = {
    'Morning picking': PICKING,
    'Early packing': PACKING,
    'Evening banquet': BANQUET,
  };
  for (const [name, { mission, start, end, breakMin }] of Object.entries(templates)) {
    const { id: missionId, siteId } = missions[mission];
    await people.paul.api(boardRoutes.saveTemplate, {
      body: { name, siteId, missionId, startTime: start, endTime: end, breakMin },
    });
  }
  await people.paul.api(boardRoutes.setBudget, {
    params: { id: missions.picking.siteId },
    body: { weeklyBudget: '5400' },
  });
  await people.paul.api(boardRoutes.setBudget, {
    params: { id: missions.stands.siteId },
    body: { weeklyBudget: '2400' },
  });

  // Everyone but Noah has looked at their schedule.
  for (const { api } of ON_THE_ROTA.filter((person) => person !== 'noah').map(
    (person) => people[person],
  )) {
    const { items } = await api(noticeRoutes.list, { query: { read: false } });
    const ids = items.flatMap(({ id, content }) => (content.kind === 'schedule_changed' ? id : []));
    await api(noticeRoutes.markRead, { body: { ids } });
  }
}
