import { activityRoutes } from '@timesheet/core/api/activity';
import { entryRoutes } from '@timesheet/core/api/entries';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createFirm(server, { timeZone: 'Europe/Paris' });
const yard = await firm.addSite({ name: 'Yard' });
const [ann, bob] = [
  await firm.addPerson('employee', { name: 'Ann' }),
  await firm.addPerson('employee', { name: 'Bob' }),
];
const day = { clockIn: '2027-01-14T08:00:00Z', clockOut: '2027-01-14T16:00:00Z' };

await firm.admin.api(peopleRoutes.update, { params: { id: ann.id }, body: { hourlyCost: '20' } });
await planShift(firm, ann, '2027-01-18 09:00 17:00');
const annsEntry = await firm.punch(ann, day);
const bobsEntry = await firm.punch(bob, day);
// Half past midnight in Paris.
server.clock.now = '2027-01-14T23:30:00.000Z';
await firm.validate(annsEntry);
await firm.admin.api(entryRoutes.correct, {
  params: { id: bobsEntry.id },
  body: { version: bobsEntry.version, reason: 'Wrong site', siteId: yard.id },
});

async function feed(query: object, { api } = firm.admin, cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await api(activityRoutes.list, {
    query: { ...query, cursor, limit: 2 },
  });
  const rest = nextCursor ? await feed(query, { ...firm.admin, api }, nextCursor) : [];
  return [...items.map(({ change, userName }) => `${userName} ${change.type}`), ...rest];
}

test('activity runs from the latest event back', async () => {
  expect(await feed({})).toEqual([
    'Bob entry.corrected',
    'Ann entry.validated',
    'Bob entry.punched',
    'Ann entry.punched',
    'Ann plan.changed',
  ]);
});

test('it narrows by kind, person, site and the company’s dates', async () => {
  expect(await feed({ kind: 'punches', userId: bob.id })).toEqual(['Bob entry.punched']);
  expect(await feed({ kind: 'plan' })).toEqual(['Ann plan.changed']);
  expect(await feed({ kind: 'admin' })).toEqual(['Ann rate.changed']);
  expect(await feed({ siteId: yard.id })).toEqual(['Bob entry.corrected']);
  expect(await feed({ from: '2027-01-15' })).toEqual(await feed({ kind: 'decisions' }));
  expect(await feed({ to: '2027-01-14' })).toHaveLength(3);
});

test('a manager sees their own sites, nothing of where an entry was moved from or to, and no audit trail', async () => {
  const ofYard = await firm.addPerson('manager', { siteIds: [yard.id] });
  const ofDepot = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  expect(await feed({}, ofYard)).toEqual(['Bob entry.corrected']);
  expect(JSON.stringify(await ofYard.api(activityRoutes.list, { query: {} }))).not.toContain(
    firm.site.id,
  );
  expect(await feed({ userId: bob.id }, ofDepot)).toEqual([]);
  expect(await feed({ kind: 'admin' }, ofDepot)).toEqual([]);
});
