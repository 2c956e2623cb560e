import { approvalRoutes } from '@timesheet/core/api/approvals';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { expect, test } from 'vitest';
import { runSql } from '../../../../../dev/database';
import { problemOf } from '../../../../../test/support/accounts';
import { addClient, LAST_WEEK } from '../../../../../test/support/billing';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';
import { enqueue } from '../../jobs/job';
import { remindClientsWeekly } from './remind-clients';

const server = await startTestServer();

/** A temp works 4 h for one client and 3 h for another. */
async function agency(columns = {}) {
  const firm = await createFirm(server, columns);
  const [client, rival] = [
    await addClient(firm, 'Kestrel', '30'),
    await addClient(firm, 'Rival', '25'),
  ];
  const worker = await firm.addPerson('employee');
  const entry = await client.punchAsPlanned(worker, '2027-01-04 08:00 12:00');
  await rival.punchAsPlanned(worker, '2027-01-04 13:00 16:00');
  return { firm, client, rival, worker, entry, supervisor: await client.addUser() };
}

const jobsHaveRun = () =>
  expect.poll(() => runSql(server.databaseUrl, 'SELECT FROM graphile_worker.jobs')).toEqual([]);
const mailsTo = ({ email }) => server.mailbox.messages.filter(({ to }) => to === email);

test('a client’s week holds its own hours and plans, and the shifts that got no punch', async () => {
  const { firm, client, rival, worker, supervisor } = await agency();
  await planShift(firm, worker, '2027-01-05 08:00 12:00', { siteId: client.site.id });
  await planShift(firm, worker, '2027-01-06 08:00 12:00', {
    siteId: client.site.id,
    status: 'planned',
  });
  await rival.punch(await firm.addPerson('employee'), '2027-01-05 08:00 12:00');

  const { items } = await supervisor.api(approvalRoutes.week, { query: { date: '2027-01-07' } });
  expect(items).toMatchObject([{ id: worker.id, entries: [{ workedMin: 240 }] }]);
  expect(
    items[0].shifts.map(({ workDate, unpunched }) => `${workDate} ${unpunched}`).toSorted(),
  ).toEqual(['2027-01-04 false', '2027-01-05 true']);
  expect((await supervisor.api(approvalRoutes.waitingWeeks)).items).toEqual([
    { ...LAST_WEEK, count: 1, workedMin: 240 },
  ]);
});

test('proposed times must make sense, and go once the entry is corrected', async () => {
  const { worker, entry, supervisor } = await agency();
  const reject = (clockOut) =>
    supervisor.api(decisionRoutes.reject, {
      params: entry,
      body: {
        version: entry.version,
        reason: 'Left earlier',
        proposal: { clockIn: entry.clockIn, clockOut, breakMin: 0 },
      },
    });
  expect(await problemOf(reject('2027-01-04T07:00:00Z'))).toBe('end_before_start');
  const { version, proposal } = await reject('2027-01-04T11:00:00Z');
  const body = { ...proposal, version, reason: 'Accepted' };
  expect(await worker.api(entryRoutes.correct, { params: entry, body })).toMatchObject({
    status: 'submitted',
    workedMin: 180,
    proposal: null,
  });
});

test('the agency sees who is overdue, and reminds only those who have something to validate', async () => {
  const { firm, client, rival, worker, supervisor } = await agency();
  const annex = await firm.addSite({ clientId: client.id });
  const atAnnex = await client.addUser({ siteIds: [annex.id] });
  await client.punch(worker, '2027-01-12 08:00 09:00');
  const remind = (params) => firm.admin.api(approvalRoutes.remind, { params });

  expect(await remind(client)).toEqual({ sent: 1 });
  expect(await problemOf(remind(client))).toBe('just_reminded');
  expect(await problemOf(remind(rival))).toBe('nobody_to_remind');
  expect((await firm.admin.api(approvalRoutes.backlog)).items).toMatchObject([
    {
      clientName: 'Kestrel',
      count: 2,
      overdueCount: 1,
      hasUsers: true,
      remindedAt: server.clock.now,
    },
    { clientName: 'Rival', count: 1, overdueCount: 1, hasUsers: false, remindedAt: null },
  ]);

  await jobsHaveRun();
  expect(mailsTo(atAnnex)).toEqual([]);
  const [{ text }] = mailsTo(supervisor);
  expect(text).toContain('1 entry, 4.00\u00a0h\nhttp://timesheet.test/app/week?date=2027-01-04');
  expect(text).not.toMatch(/Rival|3\.00|7\.00|€/);
});

test('the weekly mail goes once, on Monday morning, in the user’s language, if something waits', async () => {
  const { firm, client, rival } = await agency({ timeZone: 'America/Montreal' });
  const french = await client.addUser({ language: 'fr' });
  const leaver = await client.addUser({ deactivatedAt: server.clock.now });
  const upToDate = await rival.addUser();
  for (const entry of (await upToDate.api(entryRoutes.list, { query: {} })).items)
    await firm.validate(entry);

  async function mailsAfterRunAt(instant) {
    server.clock.now = instant;
    await firm.inDatabase((db) => enqueue(db, remindClientsWeekly, [{}]));
    await jobsHaveRun();
    return mailsTo(french).map(({ subject }) => subject);
  }
  expect(await mailsAfterRunAt('2027-01-18T12:05:00.000Z')).toEqual([]);
  expect(await mailsAfterRunAt('2027-01-18T13:05:00.000Z')).toEqual([
    'Heures à valider pour Test Firm',
  ]);
  expect(await mailsAfterRunAt('2027-01-19T13:05:00.000Z')).toHaveLength(1);
  expect([...mailsTo(leaver), ...mailsTo(upToDate)]).toEqual([]);
});
