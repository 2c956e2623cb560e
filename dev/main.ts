import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { spawnChild, stopChildrenOnExit } from './child-processes';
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

function parseOptions(): { lan?: boolean; reset?: boolean } {
  const flag = { type: 'boolean' } as const;
  try {
    return parseArgs({ options: { lan: flag, reset: flag } }).values;
  } catch {
    throw new SetupError('Usage: npm run dev -- [--lan] [--reset]');
  }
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
  const { lan, reset } = parseOptions();
  const port = Number(setting('PORT') ?? 3000);
  const address = `http://${lan ? lanAddress() : LOOPBACK}:${port}`;
  const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
  const behind = { api: `http://${LOOPBACK}:${apiPort}`, metro: `http://${LOOPBACK}:${metroPort}` };
  await openFrontDoor({ host: lan ? '0.0.0.0' : LOOPBACK, port }, behind);

  await ensureDatabase(databaseUrl());
  if (reset) await dropDatabase(databaseUrl());
  await (await openDevDatabase(databaseUrl())).close();

  console.log('Bundling the app; the first time takes a minute…');
  spawnChild([EXPO_CLI, 'start', '--localhost', '--port', `${metroPort}`], {
    cwd: APP_ROOT,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PACKAGER_PROXY_URL: address,
      EXPO_PUBLIC_SERVER_URL: address,
    },
    // Metro's banner names its own port, which is not the address to open.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  spawnChild([TSX_CLI, 'watch', '--clear-screen=false', 'dev/api.ts', `${apiPort}`, address], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await Promise.all([firstBundle(behind.metro), firstAnswer(`${behind.api}/health`)]);
  console.log(`\n  Ready: ${address}/dev\n`);
}

stopChildrenOnExit();
await main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
