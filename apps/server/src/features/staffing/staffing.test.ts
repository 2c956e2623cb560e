import { availabilityRoutes } from '@timesheet/core/api/availability';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { skillRoutes } from '@timesheet/core/api/skills';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { describe, expect, it } from 'vitest';
import type { Member } from '../../../../../test/support/firm';
import {
  addAbsence,
  addMission,
  createCrew,
  endings,
  noticesOf,
  planShift,
  shiftsSeenBy,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const TUESDAY = '2027-01-19 09:00 17:00';

const claim = (person: Member, { id }: { id: string }) =>
  person.api(staffingRoutes.claim, { params: { id } });
const vacanciesOf = async (person: Member) => (await person.api(staffingRoutes.vacancies)).items;

it('ranks who can take a shift, says why not, and lets only those with no concern claim it', async () => {
  const { firm, manager, ana, ben } = await createCrew(server, { rules: 'france' });
  const mission = await addMission(firm);
  await manager.api(skillRoutes.require, { params: mission, body: { name: 'Forklift' } });
  const hire = async (name: string, expiresOn: string | null = null, contractMin = 2100) => {
    const person = await firm.addPerson('employee', { name, contractMin });
    await manager.api(skillRoutes.grant, {
      params: { id: person.id },
      body: { name: 'FORKLIFT', expiresOn },
    });
    return person;
  };
  const [regular, dear, cheap] = [
    await hire('Regular', '2027-01-19'),
    await hire('Dear'),
    await hire('Thrifty'),
  ];
  const [short, away, tired] = [
    await hire('Part-time', null, 300),
    await hire('Away'),
    await hire('Tired'),
  ];
  const [student, expired] = [await hire('Student'), await hire('Expired', '2027-01-18')];
  const costs = [
    { userId: dear.id, amount: '30' },
    { userId: cheap.id, amount: '20' },
  ];
  await firm.inDatabase((db) =>
    db
      .insertInto('rates')
      .values(costs.map((cost) => ({ ...cost, kind: 'cost' })))
      .execute(),
  );
  await planShift(firm, regular, '2027-01-11 09:00 12:00');
  await planShift(firm, tired, '2027-01-18 19:00 23:30');
  await planShift(firm, ben, TUESDAY);
  await addAbsence(manager, away, '2027-01-19');
  await student.api(availabilityRoutes.set, {
    params: { id: student.id },
    body: { limits: [{ weekday: 2, hours: { from: '14', to: '22' } }] },
  });
  const open = await planShift(firm, null, TUESDAY, { missionId: mission.id, breakMin: 60 });

  const { start, end, siteId, breakMin } = open;
  const { items } = await manager.api(staffingRoutes.candidates, {
    query: { start, end, siteId, breakMin, missionId: mission.id, shiftId: open.id },
  });
  const concernsOf = ({ id }: Member) => items.find((candidate) => candidate.id === id)?.concerns;
  expect(items.slice(0, 4)).toMatchObject([
    { name: 'Regular', siteShifts: 1, leftMin: 2100, cost: null },
    { name: 'Thrifty', cost: '140.00' },
    { name: 'Dear' },
    { name: 'Part-time', concerns: [] },
  ]);
  expect(concernsOf(ben)).toBeUndefined();
  expect(concernsOf(away)).toEqual([{ kind: 'absent' }]);
  expect(concernsOf(student)).toMatchObject([{ kind: 'unavailable' }]);
  expect(concernsOf(ana)).toEqual([{ kind: 'skill', name: 'Forklift', expiredOn: null }]);
  expect(concernsOf(expired)).toMatchObject([{ expiredOn: '2027-01-18' }]);
  expect(concernsOf(tired)).toMatchObject([{ warning: { code: 'daily_rest', actualMin: 570 } }]);

  for (const person of [ana, ben, away, student, expired, tired]) {
    expect(await vacanciesOf(person)).toEqual([]);
    await expect(claim(person, open)).rejects.toMatchObject({ code: 'shift_not_eligible' });
  }
  expect(await vacanciesOf(short)).toMatchObject([{ id: open.id }]);
});

describe('claiming', () => {
  it.each([1, 3])(
    'gives %i like open shifts to exactly that many of 12 who race',
    async (places) => {
      const { firm, manager, ana } = await createCrew(server);
      for (let place = 0; place < places; place += 1) await planShift(firm, null, TUESDAY);
      const racers = await Promise.all(
        Array.from({ length: 12 }, () => firm.addPerson('employee')),
      );
      const [listed, ...others] = await vacanciesOf(ana);

      expect(others).toEqual([]);
      expect(await endings(racers.map((racer) => claim(racer, listed!)))).toEqual([
        ...Array(places).fill('ok'),
        ...Array(12 - places).fill('shift_taken'),
      ]);
      expect(await noticesOf(manager)).toMatchObject(Array(places).fill({ kind: 'shift_claimed' }));
    },
  );

  it('never gives a draft, a started shift or a colleague’s shift', async () => {
    const { firm, ana, ben } = await createCrew(server);
    await expect(
      claim(ana, await planShift(firm, null, TUESDAY, { status: 'planned' })),
    ).rejects.toMatchObject({ status: 404 });
    await expect(
      claim(ana, await planShift(firm, null, '2027-01-14 19:00 23:00')),
    ).rejects.toMatchObject({ code: 'shift_taken' });
    await expect(claim(ana, await planShift(firm, ben, TUESDAY))).rejects.toMatchObject({
      code: 'shift_taken',
    });
    expect(await vacanciesOf(ana)).toEqual([]);
  });
});

describe('a hand-over', () => {
  async function request() {
    const crew = await createCrew(server);
    const shift = await planShift(crew.firm, crew.ana, TUESDAY, { note: 'For Ana' });
    const params = { id: shift.id };
    await expect(crew.ben.api(staffingRoutes.offer, { params })).rejects.toMatchObject({
      status: 404,
    });
    await crew.ana.api(staffingRoutes.offer, { params });
    expect(JSON.stringify(await vacanciesOf(crew.ben))).not.toContain('Ana');
    await claim(crew.ben, shift);
    return { ...crew, shift, params, decision: { params, body: { takerId: crew.ben.id } } };
  }

  it('moves the shift only once a manager approves, and tells both people', async () => {
    const { firm, manager, ana, ben, shift, decision } = await request();
    await expect(claim(await firm.addPerson('employee'), shift)).rejects.toMatchObject({
      code: 'shift_taken',
    });
    expect(await shiftsSeenBy(manager)).toMatchObject([{ userName: 'Ana' }]);
    expect(await vacanciesOf(ben)).toMatchObject([{ requested: true }]);

    await manager.api(staffingRoutes.approve, decision);
    expect(await shiftsSeenBy(manager)).toMatchObject([{ userName: 'Ben' }]);
    expect((await noticesOf(ana))[0]).toMatchObject({ removed: 1 });
    expect((await noticesOf(ben))[0]).toMatchObject({ added: 1 });
  });

  it('leaves the shift with its person when declined', async () => {
    const { manager, ben, decision } = await request();
    await manager.api(staffingRoutes.decline, decision);
    expect(await shiftsSeenBy(manager)).toMatchObject([{ userName: 'Ana' }]);
    expect(await noticesOf(ben)).toMatchObject([{ kind: 'handover_declined' }]);
  });

  it('cannot be approved once the taker has withdrawn', async () => {
    const { manager, ben, params, decision } = await request();
    await ben.api(staffingRoutes.withdraw, { params });
    await expect(manager.api(staffingRoutes.approve, decision)).rejects.toMatchObject({
      code: 'stale_version',
    });
  });

  it('lapses when the shift changes', async () => {
    const { manager, shift, params } = await request();
    await manager.api(shiftRoutes.update, {
      params,
      body: { version: shift.version, breakMin: 30 },
    });
    expect((await manager.api(staffingRoutes.offers)).items).toEqual([]);
  });
});
