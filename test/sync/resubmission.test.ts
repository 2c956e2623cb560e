import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { expect, test } from 'vitest';
import { resubmissionKind } from '../../apps/app/src/features/hours/resubmission-kind';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/server';

const CLOCK_IN = '2027-01-13T09:00:00.000Z';
const CORRECTED_CLOCK_OUT = '2027-01-13T16:00:00.000Z';

const server = await startTestServer();

async function createRejectedEntry() {
  const firm = await createFirm(server);
  const worker = await firm.addPerson('employee');
  const entry = await firm.punch(worker, { clockIn: CLOCK_IN, clockOut: '2027-01-13T17:00:00Z' });
  const params = { id: entry.id };
  const { version } = await firm.admin.api(decisionRoutes.reject, {
    params,
    body: { version: entry.version, reason: 'You left at 16:00' },
  });
  const correction = {
    version,
    reason: 'Agreed',
    clockIn: CLOCK_IN,
    clockOut: CORRECTED_CLOCK_OUT,
    breakMin: 30,
  };
  const record = { id: entry.id, payload: { entryId: entry.id, correction, label: '' } };
  return {
    version,
    sendResubmission: () => resubmissionKind.send(worker.api, record, server.clock.now),
    getEntry: () => worker.api(entryRoutes.get, { params }),
    correctAsAdmin: (body) =>
      firm.admin.api(entryRoutes.correct, {
        params,
        body: { version, reason: 'Gate log', ...body },
      }),
  };
}

test('a resubmission that is sent twice succeeds both times and is applied once', async () => {
  const { version, sendResubmission, getEntry } = await createRejectedEntry();
  await sendResubmission();
  await sendResubmission();

  expect(await getEntry()).toMatchObject({
    status: 'submitted',
    clockOut: CORRECTED_CLOCK_OUT,
    version: version + 1,
  });
});

test('a resubmission is refused when a manager has corrected the entry to other times', async () => {
  const { sendResubmission, getEntry, correctAsAdmin } = await createRejectedEntry();
  const clockOut = '2027-01-13T15:00:00.000Z';
  await correctAsAdmin({ clockOut });

  await expect(sendResubmission()).rejects.toMatchObject({ problem: 'stale_version' });
  expect(await getEntry()).toMatchObject({ clockOut });
});
