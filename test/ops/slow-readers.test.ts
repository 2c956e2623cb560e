import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { messageRoutes } from '@timesheet/core/api/messages';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { databaseName } from '../../dev/database';
import { startCluster } from './support/cluster';
import { signUp } from './support/company';
import { startProcess } from './support/process';

const cluster = await startCluster();
/** Far more than the buffers between server and reader hold. */
const COPIES = 60_000;

async function copyTheEntry(database: string) {
  const [{ columns }] = await cluster.asSuperuser(
    `SELECT string_agg(column_name, ',') AS columns FROM information_schema.columns
     WHERE table_name = 'time_entries' AND column_name <> 'id' AND is_generated = 'NEVER'`,
    database,
  );
  await cluster.asSuperuser(
    `SET session_replication_role = replica;
     INSERT INTO time_entries (id, ${columns})
     SELECT gen_random_uuid(), ${columns} FROM time_entries, generate_series(2, ${COPIES});
     UPDATE sites SET name = repeat('Depot ', 33);
     ANALYZE`,
    database,
  );
}

test('a socket that stops reading holds nobody up, and is dropped', async () => {
  const server = await startProcess({ DATABASE_URL: await cluster.createDatabase() });
  const { token } = await signUp(server);
  const api = server.as(token);
  const { id } = await api(peopleRoutes.create, { body: { name: 'Amira', role: 'employee' } });
  const [stalled, reading] = [await server.listen(token), await server.listen(token)];
  stalled.socket.pause();

  for (let sent = 0; sent < 200; sent++) {
    await api(messageRoutes.send, {
      params: { id, messageId: randomUUID() },
      body: { body: 'Hello' },
    });
  }
  await expect.poll(() => reading.topics).toContain('messages');
  await expect.poll(() => server.gauge('live_sockets'), { interval: 2000 }).toBe(1);
  expect(reading.socket.readyState).toBe(reading.socket.OPEN);
});

test('downloads that stall leave room for punches, and abandoned ones leak no connection', async () => {
  const DATABASE_URL = await cluster.createDatabase();
  const server = await startProcess({ DATABASE_URL, DATABASE_POOL_SIZE: 2 });
  const { token, punchADay } = await signUp(server);
  const api = server.as(token);
  const { id, version } = await punchADay();
  await api(decisionRoutes.validate, { params: { id }, body: { version } });
  const period = await api(payPeriodRoutes.create, {
    body: { start: '2025-06-01', end: '2025-06-30' },
  });
  await copyTheEntry(databaseName(DATABASE_URL));

  async function startDownload() {
    const headers = { authorization: `Bearer ${token}` };
    const [response] = await once(
      get(`${server.url}/pay-periods/${period.id}/export.csv`, { headers }),
      'response',
    );
    await once(response, 'readable');
    return response;
  }
  const openTransactions = async () =>
    (
      await cluster.asSuperuser(
        `SELECT FROM pg_stat_activity WHERE usename = '${databaseName(DATABASE_URL)}' AND xact_start IS NOT NULL`,
      )
    ).length;

  for (const date of ['2025-08-01', '2025-08-02', '2025-08-03']) {
    const downloads = [await startDownload(), await startDownload()];
    await expect.poll(openTransactions).toBe(2);
    expect(await punchADay(date)).toMatchObject({ status: 'submitted' });
    for (const download of downloads) download.destroy();
    await expect.poll(openTransactions).toBe(0);
  }

  const { bytes } = await api(payExportRoutes.csv, { params: period, query: {} });
  expect(Buffer.from(bytes).toString().trim().split('\n')).toHaveLength(COPIES + 1);
});
