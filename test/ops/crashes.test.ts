import { peopleRoutes } from '@timesheet/core/api/people';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { databaseName } from '../../dev/database';
import { LOOPBACK } from '../../dev/free-port';
import { startSmtp } from '../support/smtp';
import { startCluster } from './support/cluster';
import { signUp } from './support/company';
import { reservePort } from './support/ports';
import { startProcess } from './support/process';
import { startPunching } from './support/punch-load';

const cluster = await startCluster();
const INVITE = { body: { name: 'Amira', role: 'employee', email: 'amira@example.com' } };

/** Each entry is stored as acknowledged, with both of its punches in its history exactly once. */
async function expectStored(url: string, acknowledged: object[]) {
  const stored = await cluster.asSuperuser(
    `SELECT id, clock_in AS "clockIn", clock_out AS "clockOut",
       (SELECT count(*)::int FROM events WHERE entry_id = time_entries.id) AS punches
     FROM time_entries ORDER BY id`,
    databaseName(url),
  );
  expect(stored).toEqual(acknowledged.map((entry) => ({ ...entry, punches: 2 })));
}

test('servers killed with SIGKILL under load lose no acknowledged punch', async () => {
  const settings = { DATABASE_URL: await cluster.createDatabase() };
  const servers = await Promise.all([startProcess(settings), startProcess(settings)]);
  const load = await startPunching(servers);
  for (const victim of [0, 1]) {
    await load.goesOn();
    await servers[victim].stop('SIGKILL');
    servers[victim] = await startProcess(settings);
  }
  await load.goesOn();

  expect(load.state.failures).toBeGreaterThan(0);
  await expectStored(settings.DATABASE_URL, await load.finish());
});

test('after PostgreSQL is stopped hard, punches, sockets and mail resume by themselves', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const DATABASE_URL = await cluster.createDatabase();
  const server = await startProcess({ DATABASE_URL, SMTP_URL: smtp.url });
  const load = await startPunching([server]);
  const { topics } = await server.listen(load.token);
  await load.goesOn();

  await cluster.stopHard();
  try {
    expect(await server.health()).toBe(503);
    await expect.poll(() => load.state.failures).toBeGreaterThan(600);
    expect(await server.gauge('live_sockets')).toBe(1);
  } finally {
    await cluster.start();
  }
  await load.goesOn();
  await expectStored(DATABASE_URL, await load.finish());
  expect(await server.health()).toBe(200);

  topics.length = 0;
  await server.as(load.token)(peopleRoutes.invite, INVITE);
  await expect.poll(() => topics).toContain('people');
  await expect
    .poll(() => smtp.received.flatMap(({ recipients }) => recipients))
    .toContain(INVITE.body.email);
  await expect.poll(() => server.gauge('db_connections_busy')).toBe(0);
});

test('mail written while SMTP is down goes out later, once, even across a restart', async () => {
  const port = await reservePort();
  const settings = {
    DATABASE_URL: await cluster.createDatabase(),
    SMTP_URL: `smtp://${LOOPBACK}:${port}`,
  };
  const first = await startProcess(settings);
  const { code } = await first.as((await signUp(first)).token)(peopleRoutes.invite, INVITE);
  await expect.poll(() => first.gauge('jobs_failing')).toBe(2);
  await first.stop('SIGTERM');
  expect(first.log.join()).not.toContain(code);

  const second = await startProcess(settings);
  const smtp = await startSmtp({ port });
  onTestFinished(smtp.close);
  await expect.poll(() => second.gauge('jobs_failing')).toBe(0);
  expect(smtp.received.filter(({ text }) => text.includes(code))).toHaveLength(1);
});

test('on SIGTERM a punch under way is finished and answered before the process exits', async () => {
  const DATABASE_URL = await cluster.createDatabase();
  const server = await startProcess({ DATABASE_URL });
  const { token, punchADay } = await signUp(server);
  const { socket } = await server.listen(token);
  const obstacle = new pg.Client(DATABASE_URL);
  await obstacle.connect();
  await obstacle.query('BEGIN; LOCK time_entries');

  const punch = punchADay();
  await expect
    .poll(() => obstacle.query('SELECT FROM pg_locks WHERE NOT granted'))
    .not.toMatchObject({ rowCount: 0 });
  expect(await server.gauge('db_connections_busy')).toBeGreaterThan(0);
  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  expect(await server.health().catch(() => 503)).toBe(503);
  await obstacle.end();

  expect(await punch).toMatchObject({ workedMin: 480 });
  expect(await exitCode).toBe(0);
});
