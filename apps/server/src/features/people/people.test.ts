import { accountRoutes } from '@timesheet/core/api/accounts';
import { clientRoutes } from '@timesheet/core/api/clients';
import { messageRoutes } from '@timesheet/core/api/messages';
import { peopleRoutes } from '@timesheet/core/api/people';
import { rateRoutes } from '@timesheet/core/api/rates';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

const add = ({ admin }, fields = {}) =>
  admin.api(peopleRoutes.create, { body: { name: 'Temp', role: 'employee', ...fields } });
const change = ({ admin }, { id }, body) =>
  admin.api(peopleRoutes.update, { params: { id }, body });
const addClient = ({ admin }, name = 'Kestrel') =>
  admin.api(clientRoutes.create, { body: { name } });
const seenBy = async (member, query = {}) => (await member.api(peopleRoutes.list, { query })).items;
const namesSeenBy = async (member, query) => (await seenBy(member, query)).map(({ name }) => name);

test('people are paged by name, and found by any words of a name, an address or a payroll number', async () => {
  const firm = await createFirm(server);
  await add(firm, { name: 'Zoé Petit', payrollNumber: 'M-0042' });
  await add(firm, { name: 'élodie Marchand', email: 'em@harbour.example' });
  await add(firm, { name: 'Farid 100% Benali' });

  const query = { role: 'employee', limit: 2 };
  const first = await firm.admin.api(peopleRoutes.list, { query });
  expect(first.items.map(({ name }) => name)).toEqual(['élodie Marchand', 'Farid 100% Benali']);
  expect(await namesSeenBy(firm.admin, { ...query, cursor: first.nextCursor })).toEqual([
    'Zoé Petit',
  ]);
  for (const [search, name] of [
    ['PETIT zoe', 'Zoé Petit'],
    ['m-0042', 'Zoé Petit'],
    ['em@harb', 'élodie Marchand'],
    ['%', 'Farid 100% Benali'],
  ]) {
    expect(await namesSeenBy(firm.admin, { search })).toEqual([name]);
  }
});

test('an address and a payroll number are unique within a company, and only there', async () => {
  const [firm, other] = [await createFirm(server), await createFirm(server)];
  const fields = { email: 'ben@example.com', payrollNumber: '7' };
  const ben = await add(firm, fields);
  expect(await problemOf(add(firm, { email: 'BEN@example.com' }))).toBe('email_taken');
  expect(await problemOf(change(firm, await add(firm), { payrollNumber: '7' }))).toBe(
    'payroll_number_taken',
  );
  expect(await problemOf(change(firm, ben, fields))).toBe('accepted');
  expect(await problemOf(add(other, fields))).toBe('accepted');
});

test('a field left out stays, null clears it, and losing the address gives a sign-in name', async () => {
  const firm = await createFirm(server);
  const ben = await add(firm, {
    name: '王伟',
    email: 'ben@example.com',
    phone: '+44 20 7946 0000',
    contractMin: 2100,
  });
  expect(await change(firm, ben, { email: null, contractMin: 0 })).toEqual({
    ...ben,
    email: null,
    contractMin: 0,
    signInName: expect.stringMatching(/^staff\d{3}$/),
  });
});

test('a first hourly cost covers the past, and a later one runs from its date', async () => {
  const firm = await createFirm(server);
  const ben = await add(firm, { hourlyCost: '30' });
  expect(
    await change(firm, ben, { hourlyCost: '35,5', effectiveFrom: '2027-02-01' }),
  ).toMatchObject({ hourlyCost: '30.00' });
  expect((await firm.admin.api(rateRoutes.ofPerson, { params: ben })).items).toEqual([
    { amount: '35.50', effectiveFrom: '2027-02-01' },
    { amount: '30.00', effectiveFrom: null },
  ]);
});

test('a company keeps one active admin who has a password, also when two step down at once', async () => {
  const firm = await createFirm(server);
  await add(firm, { role: 'admin' });
  expect(await problemOf(change(firm, firm.admin, { active: false }))).toBe('last_admin');
  expect(await problemOf(change(firm, firm.admin, { role: 'manager' }))).toBe('last_admin');

  const admins = [firm.admin, await firm.addPerson('admin')];
  const outcomes = await Promise.all(
    admins.map((admin) => problemOf(change({ admin }, admin, { role: 'manager' }))),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'last_admin']);
});

test('a client user needs a client and agency mode, and is never made from a member of staff', async () => {
  const [agency, direct] = [await createFirm(server), await createFirm(server, { mode: 'direct' })];
  const asClient = { role: 'client', clientId: (await addClient(agency)).id };
  expect(await problemOf(add(agency, { role: 'client' }))).toBe('client_required');
  expect(
    await problemOf(add(direct, { ...asClient, clientId: (await addClient(direct)).id })),
  ).toBe('agency_mode_required');
  expect(await problemOf(change(agency, await agency.addPerson('employee'), asClient))).toBe(
    'staff_cannot_become_client',
  );

  const hired = await add(agency, { ...asClient, siteIds: [agency.site.id] });
  expect(hired).toMatchObject({ clientName: 'Kestrel', siteIds: [agency.site.id] });
  expect(await change(agency, hired, { role: 'employee' })).toMatchObject({
    clientId: null,
    siteIds: null,
  });
});

test.each([
  ['hours', (firm, { id }) => firm.punch(firm.admin, { userId: id, clockIn: server.clock.now })],
  ['a shift', (firm, person) => planShift(firm, person, '2027-01-18 09:00 17:00')],
  [
    'a team thread',
    ({ admin }, { id }) =>
      admin.api(messageRoutes.createTeam, { body: { title: 'Crew', memberIds: [id] } }),
  ],
])(
  'someone who has not joined but has %s cannot become a client user',
  async (_name, addRecord) => {
    const firm = await createFirm(server);
    const person = await add(firm);
    await addRecord(firm, person);
    const asClient = { role: 'client', clientId: (await addClient(firm)).id };
    expect(await problemOf(change(firm, person, asClient))).toBe('staff_cannot_become_client');
  },
);

test('someone added as staff by mistake can become a client user', async () => {
  const firm = await createFirm(server);
  const asClient = { role: 'client', clientId: (await addClient(firm)).id };
  expect(await change(firm, await add(firm), asClient)).toMatchObject(asClient);
});

test('a narrowed manager sees all the staff, but costs and client users only at their sites', async () => {
  const firm = await createFirm(server);
  const manager = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  const near = await firm.addPerson('employee', { name: 'Near' });
  await change(firm, near, { hourlyCost: '20' });
  await firm.punch(near, { clockIn: server.clock.now });
  await add(firm, { name: 'Far', hourlyCost: '99' });
  await add(firm, { role: 'client', clientId: (await addClient(firm)).id });

  const [far, seen] = await seenBy(manager, { role: 'employee' });
  expect(seen).toMatchObject({ name: 'Near', hourlyCost: '20.00' });
  expect(far).not.toHaveProperty('hourlyCost');
  expect(await seenBy(manager, { role: 'client' })).toEqual([]);
});

test('people change their own phone and language, and nothing else', async () => {
  const firm = await createFirm(server);
  const worker = await firm.addPerson('employee');
  const body = {
    language: 'fr',
    phone: '06 39 98 00 00',
    role: 'admin',
    name: 'Boss',
    hourlyCost: '99',
    id: firm.admin.id,
  };
  await worker.api(accountRoutes.updateProfile, { body });
  expect(await firm.admin.api(peopleRoutes.get, { params: worker })).toMatchObject({
    language: 'fr',
    phone: '06 39 98 00 00',
    role: 'employee',
    name: worker.name,
    hourlyCost: null,
  });
});
