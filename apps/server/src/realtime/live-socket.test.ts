import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { clientRoutes } from '@timesheet/core/api/clients';
import { companyRoutes } from '@timesheet/core/api/company';
import { messageRoutes } from '@timesheet/core/api/messages';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { runSql } from '../../../../dev/database';
import { createFirm } from '../../../../test/support/firm';
import { startTestServer } from '../../../../test/support/server';

// Writes go to one server and sockets to another, with only the database between them.
const writer = await startTestServer();
const reader = await startTestServer({ databaseUrl: writer.databaseUrl });
const address = `${await reader.app.listen({ host: '127.0.0.1', port: 0 })}/live`;
const soon = (read) => expect.poll(read, { timeout: 15_000 });

async function listen({ token }) {
  const socket = new WebSocket(address);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  const heard = [];
  socket.on('message', (frame) => heard.push(...JSON.parse(frame).topics));
  return { heard, closed: once(socket, 'close').then(([code]) => code) };
}

test('a punch is told, across servers, only to those who may see it', async () => {
  const firm = await createFirm(writer);
  const { id: clientId } = await firm.admin.api(clientRoutes.create, { body: { name: 'Norda' } });
  const elsewhere = await firm.addSite({ clientId });
  const worker = await firm.addPerson('employee');
  const concerned = await Promise.all([worker, firm.admin].map(listen));
  const others = [
    await listen(await firm.addPerson('employee')),
    await listen(await firm.addPerson('manager', { siteIds: [elsewhere.id] })),
    await listen(await firm.addPerson('client', { clientId })),
  ];
  const stranger = await listen((await createFirm(writer)).admin);

  await firm.punch(worker, { clockIn: '2027-01-14T09:00:00Z' });
  // Everyone hears this later change, so by then they have heard all that they will of the punch.
  await firm.admin.api(companyRoutes.update, { body: { name: 'Renamed' } });
  for (const { heard } of [...concerned, ...others]) await soon(() => heard).toContain('company');
  for (const { heard } of concerned) expect(heard).toContain('entries');
  for (const { heard } of [...others, stranger]) expect(heard).not.toContain('entries');
});

test.each([
  ['deactivation', { active: false }],
  ['a change of role', { role: 'employee' }],
])('%s closes the person’s socket', async (_what, body) => {
  const firm = await createFirm(writer);
  const manager = await firm.addPerson('manager');
  const { closed } = await listen(manager);
  await firm.admin.api(peopleRoutes.update, { params: manager, body });
  expect(await closed).toBe(4401);
});

test('a bad token and another website are turned away', async () => {
  const forged = new WebSocket(address, { headers: { authorization: 'Bearer nonsense' } });
  expect((await once(forged, 'close'))[0]).toBe(4401);
  const foreign = new WebSocket(address, { origin: 'https://elsewhere.example' });
  await expect(once(foreign, 'open')).rejects.toThrow('403');
});

test('when the listening connection is lost, sockets catch up and hints flow again', async () => {
  const firm = await createFirm(writer);
  const worker = await firm.addPerson('employee');
  const { heard } = await listen(worker);
  await runSql(
    writer.databaseUrl,
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN hints'",
  );
  await soon(() => heard).toContain('shifts');

  heard.length = 0;
  await firm.admin.api(messageRoutes.send, {
    params: { id: worker.id, messageId: randomUUID() },
    body: { body: 'Back' },
  });
  await soon(() => heard).toContain('messages');
});
