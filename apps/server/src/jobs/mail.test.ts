import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { startTestServer } from '../../../../test/support/server';
import { deleteFailedMail, queueMail, sendMail } from './mail';

const mailer = { send: vi.fn() };
const firm = await createFirm(await startTestServer({ mailer }));
const serverWithFailingMail = await startTestServer({
  mailer: { send: () => Promise.reject(new Error('550 No such mailbox')) },
  settings: { logLevel: 'error' },
});

const createMail = (subject) => ({ to: 'ada@example.com', subject, text: 'Hello' });

test('an account mail does not wait for the notices that were queued before it', async () => {
  const smtp = new EventEmitter();
  const noticesAccepted = once(smtp, 'accept');
  onTestFinished(() => void smtp.emit('accept'));
  mailer.send.mockImplementation(({ subject }) => subject === 'Schedule' && noticesAccepted);

  await firm.inDatabase(async (db) => {
    const ctx = { db, company: { emailConfirmed: true }, services: { mailer } };
    await queueMail(ctx, Array(20).fill(createMail('Schedule')), 'notices');
    await queueMail(ctx, [createMail('Reset')], 'account');
  });

  await expect.poll(() => mailer.send).toHaveBeenCalledWith(createMail('Reset'));
});

test('a mail is deleted once it has used all its attempts, and not before', async () => {
  const { systemPool } = serverWithFailingMail.database;
  for (const maxAttempts of [1, 25]) {
    await systemPool.query('SELECT graphile_worker.add_job($1, $2, max_attempts => $3)', [
      sendMail.name,
      createMail('Invite'),
      maxAttempts,
    ]);
  }
  const listFailedJobs = async () =>
    (
      await systemPool.query(
        'SELECT max_attempts FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
      )
    ).rows;
  await expect.poll(listFailedJobs).toHaveLength(2);

  await deleteFailedMail.run(serverWithFailingMail);

  expect(await listFailedJobs()).toEqual([{ max_attempts: 25 }]);
});
