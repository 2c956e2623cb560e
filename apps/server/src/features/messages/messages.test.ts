import { randomUUID } from 'node:crypto';
import { clientRoutes } from '@timesheet/core/api/clients';
import { MAX_ATTACHMENT_BYTES, messageRoutes } from '@timesheet/core/api/messages';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createFirm(server);
const people = (...roles) =>
  Promise.all(roles.map((role) => firm.addPerson(role, { phone: '+33 6 39 98 00 01' })));
const send = (from, { id }, body, messageId = randomUUID()) =>
  from.api(messageRoutes.send, { params: { id, messageId }, body: { body } });
const read = async (by, { id }, query = {}) =>
  (await by.api(messageRoutes.list, { params: { id }, query })).items;
const unread = async (member) => (await member.api(messageRoutes.unread)).count;
const team = (by, members) =>
  by.api(messageRoutes.createTeam, {
    body: { title: 'Night crew', memberIds: members.map(({ id }) => id) },
  });

test('two people who write at once, with repeats, share one thread and each message arrives once', async () => {
  const [ana, bob] = await people('payroll', 'employee');
  const [first, second] = [randomUUID(), randomUUID()];
  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [send(ana, bob, 'Hello', first), send(bob, ana, 'Hi', second)]),
  );
  expect((await read(ana, bob)).map(({ number }) => number)).toEqual([2, 1]);
  expect((await bob.api(messageRoutes.threads, { query: {} })).items).toMatchObject([
    { id: ana.id, kind: 'direct', title: ana.name, unread: 1 },
  ]);
});

test('after its recipient is deactivated, a repeat succeeds and a new message is refused', async () => {
  const [ana, bob] = await people('manager', 'employee');
  const sent = await send(ana, bob, 'Hello');
  await firm.admin.api(peopleRoutes.update, { params: bob, body: { active: false } });

  expect(await send(ana, bob, 'Hello', sent.id)).toEqual(sent);
  await expect(send(ana, bob, 'Are you there?')).rejects.toMatchObject({ status: 404 });
});

test('unread counts follow what was read, and not what one sent', async () => {
  const [ana, bob] = await people('manager', 'employee');
  const seen = await send(ana, bob, 'One');
  await send(ana, bob, 'Two');
  await send(bob, ana, 'Written offline');
  await bob.api(messageRoutes.markRead, { params: ana, body: seen });
  expect(await bob.api(messageRoutes.unread)).toMatchObject({ count: 1, latest: { id: ana.id } });
  await bob.api(messageRoutes.markRead, { params: ana, body: { number: 99 } });
  await send(ana, bob, 'Three');
  expect(await unread(bob)).toBe(1);
});

test('only members read or write a team thread, admins included', async () => {
  const [ana, bob, eve] = await people('manager', 'employee', 'employee');
  const crew = await team(ana, [bob]);
  await send(bob, crew, 'Gate B is shut');
  for (const outsider of [eve, firm.admin]) {
    await expect(read(outsider, crew)).rejects.toMatchObject({ status: 404 });
    await expect(send(outsider, crew, 'Hello')).rejects.toMatchObject({ status: 404 });
  }

  const swap = { params: crew, body: { title: 'Day crew', memberIds: [eve.id] } };
  await expect(bob.api(messageRoutes.updateTeam, swap)).rejects.toMatchObject({ status: 403 });
  await ana.api(messageRoutes.updateTeam, swap);
  await expect(read(bob, crew)).rejects.toMatchObject({ status: 404 });
  expect([await read(eve, crew), await unread(eve)]).toMatchObject([
    [{ body: 'Gate B is shut' }],
    0,
  ]);
});

test('someone who leaves a team can no longer read it', async () => {
  const [ana, bob] = await people('manager', 'employee');
  const crew = await team(ana, [bob]);
  await bob.api(messageRoutes.leaveTeam, { params: crew });

  await expect(read(bob, crew)).rejects.toMatchObject({ status: 404 });
});

test('an attachment reaches members only, as a download that cannot open as a page', async () => {
  const [ana, bob] = await people('manager', 'employee');
  const params = { id: (await team(ana, [bob])).id, messageId: randomUUID() };
  const attach = (query, body) =>
    ana.api(messageRoutes.sendAttachment, {
      params,
      query: { name: 'plan.html', type: 'application/pdf', ...query },
      body,
    });
  const bytes = Buffer.from('<script>alert(1)</script>');
  await expect(attach({ type: 'text/html' }, bytes)).rejects.toMatchObject({
    problem: 'bad_attachment',
  });
  await expect(attach({}, new Uint8Array(MAX_ATTACHMENT_BYTES + 1))).rejects.toMatchObject({
    status: 413,
  });
  await attach({}, bytes);

  const { headers, rawPayload } = await server.app.inject({
    url: `/threads/${params.id}/attachments/${params.messageId}`,
    headers: { authorization: `Bearer ${bob.token}` },
  });
  expect(rawPayload).toEqual(bytes);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename=plan.html.pdf',
    'x-content-type-options': 'nosniff',
  });
  await expect(firm.admin.api(messageRoutes.attachment, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('attachments past 200 MB from one person in a day are refused', async () => {
  const [sender, recipient] = await people('manager', 'employee');
  const sendAttachment = (byteCount) =>
    sender.api(messageRoutes.sendAttachment, {
      params: { id: recipient.id, messageId: randomUUID() },
      query: { name: 'plan.pdf', type: 'application/pdf' },
      body: new Uint8Array(byteCount),
    });
  for (let fileCount = 0; fileCount < 20; fileCount++) await sendAttachment(MAX_ATTACHMENT_BYTES);
  await expect(sendAttachment(1)).rejects.toMatchObject({ problem: 'attachment_quota_exceeded' });
});

test('a client user talks with the planners of their sites only, and gets no phone number', async () => {
  const agency = await createFirm(server);
  const { id: clientId } = await agency.admin.api(clientRoutes.create, { body: { name: 'Norda' } });
  const site = await agency.addSite({ clientId });
  const supervisor = await agency.addPerson('client', { clientId });
  const planner = await agency.addPerson('manager', {
    siteIds: [site.id],
    phone: '+33 6 39 98 00 02',
  });
  const stranger = await agency.addPerson('manager', { siteIds: [agency.site.id] });
  const temp = await agency.addPerson('employee');

  expect((await supervisor.api(messageRoutes.contacts, { query: {} })).items).toEqual([
    { id: agency.admin.id, name: agency.admin.name, role: 'admin' },
    { id: planner.id, name: planner.name, role: 'manager' },
  ]);
  await send(planner, supervisor, 'Two more tomorrow');
  expect(await unread(supervisor)).toBe(1);
  for (const refused of [
    () => send(supervisor, temp, 'Hello'),
    () => send(temp, supervisor, 'Hello'),
    () => send(stranger, supervisor, 'Hello'),
    () => team(planner, [supervisor]),
  ]) {
    await expect(refused()).rejects.toMatchObject({ status: 404 });
  }
});
