import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '@timesheet/server/db/database';
import { createServer, type ServerOptions } from '@timesheet/server/server';
import type { PhoneUpdates } from '@timesheet/server/settings';
import { createScriptRunner } from '@timesheet/server/subprocess/script-runner';
import { serveMetrics } from './metrics';
import { createNominatim } from './nominatim';
import { readSettings, type Environment } from './settings';
import { stopGracefully } from './shutdown';
import { createSmtpMailer } from './smtp-mailer';

const FATAL_LEVEL = 60;

function outsideServices(env: Environment): Pick<ServerOptions, 'mailer' | 'geocoder'> {
  const domain = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost';
  const from = env.MAIL_FROM ?? `Timesheet Planning <no-reply@${domain}>`;
  const userAgent = `TimesheetPlanning (${domain})`;
  return {
    mailer: env.SMTP_URL ? createSmtpMailer(env.SMTP_URL, from) : null,
    geocoder: env.GEOCODER_URL ? createNominatim({ url: env.GEOCODER_URL, userAgent }) : null,
  };
}

function phoneUpdates({ UPDATES_DIR, UPDATES_KEY_FILE }: Environment): PhoneUpdates | undefined {
  if (!UPDATES_DIR || !UPDATES_KEY_FILE) return undefined;
  const signingKey = createPrivateKey(readFileSync(UPDATES_KEY_FILE));
  if (signingKey.asymmetricKeyType !== 'rsa')
    throw new Error('UPDATES_KEY_FILE must hold an RSA key.');
  return { folder: resolve(UPDATES_DIR), signingKey };
}

async function start(env: Environment): Promise<void> {
  const database = await openDatabase(env.DATABASE_URL, env.DATABASE_POOL_SIZE);
  const server = await createServer({
    ...outsideServices(env),
    database,
    scripts: createScriptRunner((name) => [
      fileURLToPath(new URL(`scripts/${name}.js`, import.meta.url)),
    ]),
    now: () => new Date(),
    settings: {
      jwtSecret: env.JWT_SECRET,
      publicUrl: env.PUBLIC_URL,
      trustProxy: env.TRUST_PROXY,
      mapStyleUrl: env.MAP_STYLE_URL,
      signUpClosed: env.SIGN_UP === 'closed',
      logLevel: env.LOG_LEVEL,
      phoneUpdates: phoneUpdates(env),
      webRoot: fileURLToPath(new URL('web', import.meta.url)),
    },
  });
  if (env.METRICS_PORT) {
    await serveMetrics(server, database, { host: env.METRICS_HOST, port: env.METRICS_PORT });
  }
  stopGracefully(server, database);
  await server.listen({ host: env.HOST, port: env.PORT });
}

/** In the log's own format, and without the error's other fields, which may quote a row. */
function crash(error: Error & { code?: string }): never {
  const { message, code, stack } = error;
  console.error(
    JSON.stringify({ level: FATAL_LEVEL, time: Date.now(), msg: message || code, stack }),
  );
  process.exit(1);
}

process.on('uncaughtException', crash);
await start(readSettings(process.env));
