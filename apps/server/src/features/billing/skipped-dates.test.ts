import { statementRoutes } from '@timesheet/core/api/statements';
import { expect, test } from 'vitest';
import { addClient, LAST_WEEK, THIS_WEEK } from '../../../../../test/support/billing';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const FIRST_WEEK = { from: '2026-12-21', to: '2026-12-27' };
const SECOND_WEEK = { from: '2026-12-28', to: '2027-01-03' };
const WORK_DATE = { from: '2026-12-29', to: '2026-12-29' };

/** The client has statements for `FIRST_WEEK` and `LAST_WEEK`, and none for `SECOND_WEEK`. */
async function createClientWithGap() {
  const firm = await createFirm(server);
  const client = await addClient(firm, 'Kestrel', '30');
  const worker = await firm.addPerson('employee');
  await client.work(worker, '2026-12-22 09:00 17:00');
  await client.issue(FIRST_WEEK);
  await client.work(worker, '2027-01-05 09:00 17:00');
  await client.issue(LAST_WEEK);
  async function listSkippedDates(query = {}) {
    const page = await firm.admin.api(statementRoutes.skippedDates, {
      query: { ...THIS_WEEK, ...query },
    });
    return page.items;
  }
  return { firm, client, worker, listSkippedDates };
}

test('validated hours between two statements are listed from their first to their last date', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-28 09:00 11:00');
  await client.work(worker, '2027-01-03 09:00 11:00');

  expect(await listSkippedDates()).toEqual([SECOND_WEEK]);
});

test('a gap without validated hours is not listed', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.punch(worker, '2026-12-29 09:00 11:00');

  expect(await listSkippedDates()).toEqual([]);
});

test('late hours on billed dates are not listed, since the next statement includes them', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-23 09:00 11:00');

  expect(await listSkippedDates()).toEqual([]);
});

test('a statement of one client does not cover the hours of another', async () => {
  const { firm, worker, listSkippedDates } = await createClientWithGap();
  const otherClient = await addClient(firm, 'Norda', '30');
  await otherClient.work(worker, '2026-12-23 09:00 11:00');

  expect(await listSkippedDates()).toEqual([{ from: '2026-12-23', to: '2026-12-23' }]);
});

test('clientId excludes the hours of other clients', async () => {
  const { firm, client, worker, listSkippedDates } = await createClientWithGap();
  const otherClient = await addClient(firm, 'Norda', '30');
  await otherClient.work(worker, '2026-12-29 09:00 11:00');

  expect(await listSkippedDates({ clientId: client.id })).toEqual([]);
});

test('hours before the first statement are listed after later gaps', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-15 09:00 11:00');
  await client.work(worker, '2026-12-29 09:00 11:00');

  expect(await listSkippedDates()).toEqual([WORK_DATE, { from: '2026-12-15', to: '2026-12-15' }]);
});

test('the selected dates are not listed', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-29 09:00 11:00');

  expect(await listSkippedDates(SECOND_WEEK)).toEqual([]);
});

test('after the selected dates, only hours before the latest statement are listed', async () => {
  const { client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-29 09:00 11:00');
  await client.work(worker, '2027-01-12 09:00 11:00');

  expect(await listSkippedDates(FIRST_WEEK)).toEqual([WORK_DATE]);
});

test('the hours of a voided statement are listed', async () => {
  const { firm, client, worker, listSkippedDates } = await createClientWithGap();
  await client.work(worker, '2026-12-29 09:00 11:00');
  const { id } = await client.issue(SECOND_WEEK);
  await firm.admin.api(statementRoutes.void, { params: { id }, body: { reason: 'Wrong rate' } });

  expect(await listSkippedDates()).toEqual([WORK_DATE]);
});
