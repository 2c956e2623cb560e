import { clientRoutes } from '@timesheet/core/api/clients';
import { clockRoutes } from '@timesheet/core/api/clock';
import { entryRoutes } from '@timesheet/core/api/entries';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createFirm(server);
const yard = await firm.addSite({ name: 'Yard' });
const leader = await firm.addPerson('manager', { siteIds: [firm.site.id], phone: '0639980000' });
const at = (time) => `2027-01-14T${time}:00.000Z`;
const DAY = { clockIn: at('09:00'), clockOut: at('17:00') };
const idsOf = (items) => items.map(({ id }) => id);

test('a device is given two weeks of its own published shifts, their sites first, and whom to call', async () => {
  const [worker, colleague] = [await firm.addPerson('employee'), await firm.addPerson('employee')];
  await firm.addPerson('manager');
  await firm.addSite({ name: 'Annex' });
  const shift = await planShift(firm, worker, '2027-01-29 09:00 17:00');
  await planShift(firm, worker, '2027-01-18 09:00 17:00', { status: 'planned' });
  await planShift(firm, colleague, '2027-01-18 09:00 17:00');

  const { shifts, sites } = await worker.api(clockRoutes.plan);
  expect(idsOf(shifts)).toEqual([shift.id]);
  expect(sites.map(({ name }) => name)).toEqual(['Depot', 'Annex', 'Yard']);
  expect(sites[0].leader).toEqual({ id: leader.id, name: leader.name, phone: '0639980000' });
});

test('the clock’s entries are the caller’s alone, and hold an open one of any age', async () => {
  const manager = await firm.addPerson('manager');
  await firm.punch(await firm.addPerson('employee'), DAY);
  await firm.punch(manager, { clockIn: '2026-05-04T09:00:00Z', clockOut: '2026-05-04T17:00:00Z' });
  const own = [
    await firm.punch(manager, { clockIn: '2026-06-01T09:00:00Z' }),
    await firm.punch(manager, DAY),
  ];
  expect(idsOf((await manager.api(clockRoutes.entries)).items)).toEqual(idsOf(own));
});

test('an entry records who punched, and its worker can close what the leader opened', async () => {
  const worker = await firm.addPerson('employee');
  const { id } = await firm.punch(leader, { userId: worker.id, clockIn: DAY.clockIn });
  const crew = await leader.api(clockRoutes.crew, { params: firm.site });
  expect(idsOf(crew.people)).toContain(worker.id);
  expect(idsOf(crew.entries)).toContain(id);

  expect(await firm.punch(worker, { id, ...DAY })).toMatchObject({
    userId: worker.id,
    punchedByName: leader.name,
    workedMin: 480,
  });
  const history = await worker.api(entryRoutes.history, { params: { id } });
  expect(history.items.map(({ actorName }) => actorName)).toEqual([leader.name, worker.name]);
});

test('only a team leader punches for others, for staff alone, and at their own sites', async () => {
  const worker = await firm.addPerson('employee');
  const stranger = (await createFirm(server)).admin;
  const atYard = await firm.punch(worker, { siteId: yard.id, clockIn: DAY.clockIn });
  const problemWith = (by, more = {}) =>
    problemOf(firm.punch(by, { ...DAY, userId: worker.id, ...more }));

  expect(await problemWith(await firm.addPerson('employee'))).toBe('forbidden');
  expect(await problemWith(await firm.addPerson('payroll'))).toBe('forbidden');
  expect(await problemWith(leader, { siteId: yard.id })).toBe('not_found');
  expect(await problemWith(leader, { id: atYard.id })).toBe('not_found');
  expect(await problemWith(leader, { userId: stranger.id })).toBe('not_found');
});

test('a worker who punched beside their leader is flagged twice and paid once', async () => {
  const worker = await firm.addPerson('employee');
  await firm.punch(leader, { userId: worker.id, ...DAY });
  await firm.punch(worker, { clockIn: at('08:58'), clockOut: at('17:03') });

  const { items } = await worker.api(clockRoutes.entries);
  expect(items.map(({ flags }) => flags.includes('overlap'))).toEqual([true, true]);
  await firm.validate(items[0]);
  expect(await problemOf(firm.validate(items[1]))).toBe('entry_overlap');
});

test('a leader’s punch for someone deactivated meanwhile arrives, flagged', async () => {
  const worker = await firm.addPerson('employee', { deactivatedAt: at('18:00') });
  expect((await firm.punch(leader, { userId: worker.id, ...DAY })).flags).toContain(
    'after_deactivation',
  );
});

test('travel is paid, and its site’s client neither sees it nor is billed for it', async () => {
  const client = await firm.admin.api(clientRoutes.create, {
    body: { name: 'Norda', billRate: '40' },
  });
  const site = await firm.addSite({ name: 'Zone Norda', clientId: client.id });
  const supervisor = await firm.addPerson('client', { clientId: client.id });
  const worker = await firm.addPerson('employee');
  await firm.admin.api(peopleRoutes.update, { params: worker, body: { hourlyCost: '20' } });
  const work = await firm.punch(worker, {
    siteId: site.id,
    clockIn: at('08:00'),
    clockOut: at('11:00'),
  });
  const travel = await firm.punch(worker, {
    siteId: site.id,
    kind: 'travel',
    clockIn: at('11:00'),
    clockOut: at('11:30'),
  });

  const validated = await firm.validate(travel);
  expect(validated).toMatchObject({ kind: 'travel', workedMin: 30, cost: '10.00', flags: [] });
  expect(Number(validated.rebillAmount)).toBe(0);
  expect(idsOf((await supervisor.api(entryRoutes.list, { query: {} })).items)).toEqual([work.id]);
  expect(await problemOf(supervisor.api(entryRoutes.get, { params: travel }))).toBe('not_found');
});

test('a claimed entry and a typed end are flagged as such', async () => {
  const worker = await firm.addPerson('employee');
  const claimed = await firm.punch(worker, {
    ...DAY,
    typed: 'entry',
    note: 'Flat battery',
    inLat: null,
  });
  expect(claimed).toMatchObject({
    status: 'submitted',
    flags: ['unplanned', 'claimed'],
    note: 'Flat battery',
  });

  const { id, clockIn } = await firm.punch(worker, { clockIn: at('18:00') });
  expect(
    (await firm.punch(worker, { id, clockIn, clockOut: at('19:00'), typed: 'clock_out' })).flags,
  ).toContain('typed_end');
});
