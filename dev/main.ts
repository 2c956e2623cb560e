import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { databaseUrl, dropDatabase, ensureDatabase, openDevDatabase } from './database';
import { PROJECT_ROOT, setting } from './environment';
import { APP_ROOT, EXPO_CLI, EXPO_ENVIRONMENT } from './expo';
import { freePort, LOOPBACK } from './free-port';
import { openFrontDoor } from './front-door';
import { SetupError } from './setup-error';

const TSX_CLI = createRequire(import.meta.url).resolve('tsx/cli');

function lanAddress(): string {
  const card = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal);
  if (card) return card.address;
  throw new SetupError('This computer is on no network: connect it, or leave out --lan.');
}

/** The child ends when this process does, and the other way round. */
function runAlongside(args: string[], cwd: string, env: NodeJS.ProcessEnv = {}): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    // Metro's banner names its own port, which is not the address to open.
    stdio: ['ignore', cwd === APP_ROOT ? 'ignore' : 'inherit', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
}

async function firstAnswer(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
    if (response) return response.text();
    await setTimeout(200);
  }
}

async function firstBundle(metro: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await firstAnswer(metro))?.[1];
  await firstAnswer(`${metro}${script}`);
}

async function main(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const { lan, reset } = parseArgs({ options: { lan: flag, reset: flag } }).values;
  const port = Number(setting('PORT') ?? 3000);
  const address = `http://${lan ? lanAddress() : LOOPBACK}:${port}`;
  const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
  const behind = { api: `http://${LOOPBACK}:${apiPort}`, metro: `http://${LOOPBACK}:${metroPort}` };
  await openFrontDoor({ host: lan ? '0.0.0.0' : LOOPBACK, port }, behind);

  await ensureDatabase(databaseUrl());
  if (reset) await dropDatabase(databaseUrl());
  await (await openDevDatabase(databaseUrl())).close();

  console.log('Bundling the app; the first time takes a minute…');
  runAlongside([EXPO_CLI, 'start', '--localhost', '--port', `${metroPort}`], APP_ROOT, {
    ...EXPO_ENVIRONMENT,
    EXPO_PACKAGER_PROXY_URL: address,
    EXPO_PUBLIC_SERVER_URL: address,
  });
  runAlongside(
    [TSX_CLI, 'watch', '--clear-screen=false', 'dev/api.ts', `${apiPort}`, address],
    PROJECT_ROOT,
  );
  await Promise.all([firstBundle(behind.metro), firstAnswer(`${behind.api}/health`)]);
  console.log(`\n  Ready: ${address}/dev\n`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
