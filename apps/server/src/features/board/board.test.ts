import { boardRoutes } from '@timesheet/core/api/board';
import { clientRoutes } from '@timesheet/core/api/clients';
import { planRoutes } from '@timesheet/core/api/plan';
import { skillRoutes } from '@timesheet/core/api/skills';
import { only } from '@timesheet/core/lists';
import { expect, it } from 'vitest';
import { pdfText } from '../../../../../test/support/pdf';
import {
  addAbsence,
  addMission,
  boardOf,
  createCrew,
  planShift,
  shiftValues,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

it('warns of short rest and prices overtime before a draft is published', async () => {
  const { firm, manager, ana } = await createCrew(server, { rules: 'france' });
  await firm.inDatabase((db) =>
    db.insertInto('rates').values({ kind: 'cost', userId: ana.id, amount: '20' }).execute(),
  );
  for (const day of [18, 19, 20, 21, 22])
    await planShift(firm, ana, `2027-01-${day} 15:30 23:00`, { breakMin: 30 });
  const { id } = await planShift(firm, ana, '2027-01-23 06:00 10:00', { status: 'planned' });

  const { concerns, premiums } = await boardOf(manager);
  expect(concerns).toMatchObject({
    [id]: [{ warning: { code: 'daily_rest', actualMin: 420, limitMin: 660 } }],
  });
  expect(premiums).toEqual({ [id]: '20.00' });
});

it('warns of a missing skill for as long as the mission requires it', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const mission = await addMission(firm);
  const skill = await manager.api(skillRoutes.require, {
    params: mission,
    body: { name: 'First aid' },
  });
  const { id } = await planShift(firm, ana, '2027-01-18 09:00 12:00', { missionId: mission.id });
  expect((await boardOf(manager)).concerns[id]).toMatchObject([
    { kind: 'skill', name: 'First aid' },
  ]);

  await manager.api(skillRoutes.waive, { params: { ...mission, skillId: skill.id } });
  expect((await boardOf(manager)).concerns).toEqual({});
  expect((await manager.api(skillRoutes.list, { query: {} })).items).toEqual([]);
});

it('tells a narrowed manager that people are busy or away, and nothing of other sites', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const secret = await firm.addSite({ name: 'Secret' });
  const narrowed = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  await firm.inDatabase((db) =>
    db.insertInto('rates').values({ kind: 'cost', userId: ana.id, amount: '77.77' }).execute(),
  );
  const hidden = await planShift(firm, ana, '2027-01-18 09:00 17:00', {
    siteId: secret.id,
    note: 'Secret',
  });
  await addAbsence(manager, ana, '2027-01-20');
  const budget = { params: { id: secret.id }, body: { weeklyBudget: '77.77' } };
  await manager.api(boardRoutes.setBudget, budget);
  await manager.api(boardRoutes.saveTemplate, {
    body: { name: 'Early', siteId: secret.id, startTime: '6', endTime: '14', breakMin: 0 },
  });

  const board = await boardOf(narrowed);
  expect(board).toMatchObject({
    shifts: [],
    elsewhere: [{ userId: ana.id, plannedMin: 480 }],
    absences: [{ userId: ana.id }],
  });
  expect(JSON.stringify(board)).not.toMatch(
    new RegExp(`Secret|77\\.77|paid_leave|${secret.id}|${hidden.id}`),
  );
  expect((await narrowed.api(boardRoutes.templates, { query: {} })).items).toEqual([]);
  expect((await manager.api(boardRoutes.templates, { query: {} })).items).toMatchObject([
    { startTime: '06:00' },
  ]);
  await expect(narrowed.api(boardRoutes.setBudget, budget)).rejects.toMatchObject({ status: 404 });
});

it('keeps showing a shift that someone is moving to another site, and protects that change', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const narrowed = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  const shift = await planShift(firm, ana, '2027-01-18 09:00 17:00');
  const values = shiftValues(firm, ana, '2027-01-19 09:00 17:00', {
    siteId: (await firm.addSite()).id,
  });
  await manager.api(planRoutes.edit, { body: { edits: [{ ...shift, values }] } });

  const [seen] = (await boardOf(narrowed)).shifts;
  expect(seen).toMatchObject({ state: 'published', siteId: firm.site.id, workDate: '2027-01-18' });
  await expect(
    narrowed.api(planRoutes.edit, { body: { edits: [{ ...seen!, values: null }] } }),
  ).rejects.toMatchObject({ code: 'shift_moving_away' });
});

it('holds 1,000 people, those with shifts first, and finds the others by search', async () => {
  const { firm, manager } = await createCrew(server);
  const [planned, idle] = [
    await firm.addPerson('employee', { name: 'Zoé' }),
    await firm.addPerson('employee', { name: 'Zack' }),
  ];
  const crowd = Array.from({ length: 1000 }, (_, index) => ({
    role: 'employee' as const,
    name: `Temp ${index}`,
  }));
  await firm.inDatabase((db) => db.insertInto('users').values(crowd).execute());
  await planShift(firm, planned, '2027-01-18 09:00 17:00');

  const board = await boardOf(manager);
  expect([board.truncated, board.people.length]).toEqual([true, 1000]);
  expect(board.people.map(({ id }) => id)).toContain(planned.id);
  expect((await boardOf(manager, { search: 'zack' })).people.map(({ id }) => id)).toContain(
    idle.id,
  );
});

it('prints for a client its own published shifts, in the time of their site', async () => {
  const { firm, ana, ben } = await createCrew(server);
  const acme = await firm.admin.api(clientRoutes.create, {
    body: { name: 'Acme', billRate: '30' },
  });
  const { id: siteId } = await firm.addSite({
    name: 'Marina',
    timeZone: 'Asia/Dubai',
    clientId: acme.id,
  });
  await planShift(firm, ana, '2027-01-18 05:00 09:00', { siteId });
  await planShift(firm, ana, '2027-01-19 09:00 12:00');
  await planShift(firm, ben, '2027-01-18 05:00 09:00', { siteId, status: 'planned' });
  const client = await firm.addPerson('client', { clientId: acme.id });

  const printed = await pdfText(
    await client.api(boardRoutes.rota, { query: { from: '2027-01-18', to: '2027-01-24' } }),
  );
  expect(printed).toMatch(/Ana.*09:00–13:00.*Marina.*4\.00/s);
  expect(printed).not.toMatch(/Ben|Depot/);
});

it('deletes a template', async () => {
  const { firm, manager } = await createCrew(server);
  const listTemplates = async () => (await manager.api(boardRoutes.templates, { query: {} })).items;
  await manager.api(boardRoutes.saveTemplate, {
    body: { name: 'Early', siteId: firm.site.id, startTime: '6', endTime: '14', breakMin: 30 },
  });

  await manager.api(boardRoutes.removeTemplate, { params: only(await listTemplates()) });

  expect(await listTemplates()).toEqual([]);
});
