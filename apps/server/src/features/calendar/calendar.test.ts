import { calendarRoutes } from '@timesheet/core/api/calendar';
import { expect, it } from 'vitest';
import { createCrew, planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

it('serves a person’s own published shifts, with their reminder, to whoever has the address', async () => {
  const { firm, ana, ben } = await createCrew(server);
  const { id } = await planShift(firm, ana, '2027-01-18 09:00 17:00', {
    note: 'Gate B\nEND:VEVENT',
  });
  await planShift(firm, ana, '2027-01-19 09:00 17:00', { status: 'planned' });
  await planShift(firm, ben, '2027-01-18 09:00 17:00');
  const { path } = await ana.api(calendarRoutes.create, { body: { reminderMin: 30 } });

  const lines = (await server.app.inject(path)).body.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${id}`,
      'DTSTART:20270118T090000Z',
      'SUMMARY:Depot',
      'TRIGGER:-PT30M',
    ]),
  );
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
});

it('changes the reminder without changing the address', async () => {
  const { firm, ana } = await createCrew(server);
  await planShift(firm, ana, '2027-01-18 09:00 17:00');
  const { path } = await ana.api(calendarRoutes.create, { body: { reminderMin: 30 } });
  await ana.api(calendarRoutes.update, { body: { reminderMin: 60 } });

  expect((await server.app.inject(path)).body).toContain('TRIGGER:-PT1H');
});

it('ends an address when it is replaced, revoked, or its person is deactivated', async () => {
  const { firm, ana } = await createCrew(server);
  const newAddress = async () =>
    (await ana.api(calendarRoutes.create, { body: { reminderMin: null } })).path;
  const statusOf = async (path: string) => (await server.app.inject(path)).statusCode;

  const [first, second] = [await newAddress(), await newAddress()];
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  await ana.api(calendarRoutes.revoke);
  expect(await statusOf(second)).toBe(404);
  const third = await newAddress();
  await firm.inDatabase((db) =>
    db
      .updateTable('users')
      .set({ deactivatedAt: server.clock.now })
      .where('id', '=', ana.id)
      .execute(),
  );
  expect(await statusOf(third)).toBe(404);
});
