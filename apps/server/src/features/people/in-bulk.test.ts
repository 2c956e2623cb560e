import { activityRoutes } from '@timesheet/core/api/activity';
import { peopleRoutes } from '@timesheet/core/api/people';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';
import { withActor } from '../../http/authenticate';
import { createTokens } from '../../http/tokens';
import { createPeople } from './create-people';
import { updatePeople } from './update-people';

const server = await startTestServer();
const tokens = await createTokens(server.settings.jwtSecret, server.now);
const services = { ...server, tokens, mailer: null, hints: { publish() {} } };

const asAdmin = (firm, work) => withActor(services, firm.admin.token, { roles: ['admin'] }, work);
const create = (firm, people) =>
  asAdmin(firm, (ctx) =>
    createPeople(
      ctx,
      people.map((person) => ({ name: 'Temp', role: 'employee', ...person })),
    ),
  );
const update = (firm, updates) => asAdmin(firm, (ctx) => updatePeople(ctx, updates));
const employeesOf = async ({ admin }) =>
  (await admin.api(peopleRoutes.list, { query: { role: 'employee', limit: 5000 } })).items;

test('one bad row refuses them all, and is named by its position', async () => {
  const firm = await createFirm(server);
  const rows = [{ email: 'a@example.com' }, {}, {}, { email: 'a@example.com' }];
  await expect(create(firm, rows)).rejects.toMatchObject({
    problem: 'email_taken',
    details: { field: 'email', index: 3 },
  });
  expect(await employeesOf(firm)).toEqual([]);
});

test('two people can swap their addresses and payroll numbers', async () => {
  const firm = await createFirm(server);
  const [first, second] = ['1', '2'].map((n) => ({ email: `${n}@example.com`, payrollNumber: n }));
  const [ana, ben] = await create(firm, [
    { ...first, name: 'Ana' },
    { ...second, name: 'Ben' },
  ]);
  await update(firm, [
    { id: ana, ...second },
    { id: ben, ...first },
  ]);
  expect(await employeesOf(firm)).toMatchObject([second, first]);
});

test('any names, and 2,000 namesakes, get distinct sign-in names that any keyboard can type', async () => {
  const firm = await createFirm(server);
  const names = fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), 300);
  await create(
    firm,
    [...names, ...Array.from({ length: 2000 }, () => 'Li Wei')].map((name) => ({ name })),
  );
  const signInNames = (await employeesOf(firm)).map(({ signInName }) => signInName);
  expect(new Set(signInNames).size).toBe(2300);
  expect(signInNames.filter((name) => !/^[a-z]+(\.[a-z]+)?\d{3,8}$/.test(name))).toEqual([]);
});

test('the audit trail holds each change of role, sites, rate and status, and no repeat', async () => {
  const firm = await createFirm(server);
  const [id] = await create(firm, [{}]);
  for (const change of [
    { role: 'manager' },
    { siteIds: [firm.site.id] },
    { hourlyCost: '20.00' },
    { active: false },
  ]) {
    await update(firm, [{ id, ...change }]);
    await update(firm, [{ id, ...change }]);
  }
  const { items } = await firm.admin.api(activityRoutes.list, {
    query: { kind: 'admin', userId: id },
  });
  expect(items.map(({ change }) => change).reverse()).toMatchObject([
    { type: 'person.added', role: 'employee' },
    { type: 'person.role_changed', from: 'employee', to: 'manager' },
    { type: 'person.sites_changed' },
    { type: 'rate.changed', amount: '20.00' },
    { type: 'person.deactivated' },
  ]);
  expect(new Set(items.map(({ actorId }) => actorId))).toEqual(new Set([firm.admin.id]));
});
