import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROLES } from '@timesheet/core/roles';
import { expect, onTestFinished, test } from 'vitest';
import { withDatabaseName } from '../../dev/database';
import { PROJECT_ROOT } from '../../dev/environment';
import { LOOPBACK } from '../../dev/free-port';
import { run, startCluster } from './support/cluster';
import { reservePort } from './support/ports';

const cluster = await startCluster();
const DATABASE_URL = await cluster.createDatabase();

/** `npm run dev` in a process group of its own, as a terminal runs it. */
async function startDev(settings = {}) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    DATABASE_URL,
    PORT: await reservePort(),
    ...settings,
  };
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: PROJECT_ROOT,
    env,
    detached: true,
  });
  const dev = {
    address: `http://${LOOPBACK}:${env.PORT}`,
    output: '',
    exit: once(child, 'close'),
    pressCtrlC: () => process.kill(-child.pid, 'SIGINT'),
    async stillRunning() {
      const { stdout } = await run('ps', ['-A', '-o', 'pgid=,stat=,args=']);
      return stdout.split('\n').filter((line) => new RegExp(`^ *${child.pid} +[^Z ]`).test(line));
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (dev.output += text));
  onTestFinished(async () => {
    if ((await dev.stillRunning())[0]) dev.pressCtrlC();
  });
  return dev;
}

test.each([
  [
    'no PostgreSQL',
    { DATABASE_URL: `postgres://${LOOPBACK}:${await reservePort()}/x` },
    'start it',
  ],
  [
    'a refused login',
    { DATABASE_URL: DATABASE_URL.replace('//firm', '//nobody') },
    'refused the login',
  ],
  ['a missing privilege', { DATABASE_URL: withDatabaseName(DATABASE_URL, 'new') }, 'CREATEDB'],
  ['someone else’s database', { DATABASE_URL: withDatabaseName(DATABASE_URL, 'postgres') }, 'owns'],
  ['a port taken', { PORT: new URL(DATABASE_URL).port }, 'is taken'],
  ['a port that is no number', { PORT: 'http' }, 'put another in .env'],
])('with %s it says what to do in one sentence', async (_case, settings, advice) => {
  const dev = await startDev(settings);
  expect(await dev.exit).toEqual([1, null]);
  expect(dev.output.trim().split('\n')).toEqual([expect.stringContaining(advice)]);
});

test('it prints one address, opens the demo as each role, and Ctrl-C leaves nothing running', async () => {
  const dev = await startDev();
  await expect.poll(() => dev.output, { timeout: 280_000 }).toContain('Ready');
  expect(dev.output.match(/http:\S+/g)).toEqual([`${dev.address}/dev`]);
  const [, script] = /<script src="([^"]+)"/.exec(
    await (await fetch(`${dev.address}/app/sites`)).text(),
  );
  expect(await (await fetch(dev.address + script)).text()).toContain('registerRootComponent');

  for (const role of ROLES) {
    const { headers } = await fetch(`${dev.address}/dev/as/${role}`, { redirect: 'manual' });
    const session = await fetch(`${dev.address}/auth/session`, {
      headers: { cookie: headers.get('set-cookie') },
    });
    expect(await session.json()).toMatchObject({ user: { role } });
  }

  expect((await dev.stillRunning()).length).toBeGreaterThan(3);
  dev.pressCtrlC();
  await dev.exit;
  await expect.poll(dev.stillRunning).toEqual([]);
  expect(dev.output).not.toContain('Force killing');
});
