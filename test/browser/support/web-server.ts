import { openDatabase } from '@timesheet/server/db/database';
import { createServer, type ServerOptions } from '@timesheet/server/server';
import { freePort, LOOPBACK } from '../../../dev/free-port';
import { createGazetteer } from '../../../dev/gazetteer/gazetteer';
import { localApi } from '../../../dev/local-api';
import { createMailbox } from '../../../dev/mailbox';
import { sourceScripts } from '../../../dev/source-scripts';
import { WEB_ROOT } from '../../../dev/web-build';

export interface Overrides extends Partial<Pick<ServerOptions, 'mailer' | 'geocoder'>> {
  settings?: Partial<ServerOptions['settings']>;
}

/** Runs at real speed from the instant that it was last set to. */
export function createRunningClock() {
  let aheadMs = 0;
  return {
    get now() {
      return new Date(Date.now() + aheadMs).toISOString();
    },
    set now(instant: string) {
      aheadMs = Date.parse(instant) - Date.now();
    },
  };
}

/** The real server with the built web app, on a free port. */
export async function startWebServer(
  databaseUrl: string,
  clock: { now: string },
  overrides: Overrides = {},
) {
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const database = await openDatabase(databaseUrl);
  const mailbox = createMailbox();
  const now = () => new Date(clock.now);
  const settings = {
    jwtSecret: 'a-secret-for-tests-of-at-least-32-characters',
    publicUrl: url,
    webRoot: WEB_ROOT,
    ...overrides.settings,
  };
  const standIns = { mailer: mailbox, geocoder: createGazetteer(), ...overrides };
  const app = await createServer({ ...standIns, database, scripts: sourceScripts, now, settings });
  await app.listen({ host: LOOPBACK, port });

  async function close() {
    app.server.closeAllConnections();
    await app.close();
    await database.close();
  }
  return {
    url,
    app,
    database,
    databaseUrl,
    mailbox,
    clock,
    now,
    settings,
    api: localApi(app),
    close,
  };
}

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;
