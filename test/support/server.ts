import { randomBytes } from 'node:crypto';
import { openDatabase } from '@timesheet/server/db/database';
import { createServer, type ServerOptions } from '@timesheet/server/server';
import { afterAll, inject } from 'vitest';
import { databaseName, dropDatabase, runSql, withDatabaseName } from '../../dev/database';
import { localApi } from '../../dev/local-api';
import { createMailbox } from '../../dev/mailbox';
import { sourceScripts } from '../../dev/source-scripts';

/** A Thursday evening. The clock stands still until a test sets `server.clock.now`. */
export const NOW = '2027-01-14T20:00:00.000Z';

interface Overrides extends Partial<Pick<ServerOptions, 'mailer' | 'geocoder'>> {
  settings?: Partial<ServerOptions['settings']>;
  /** Another test server's `databaseUrl`, to stand for a second process. */
  databaseUrl?: string;
}

export async function copyTemplate(): Promise<string> {
  const templateUrl = inject('templateUrl');
  const template = databaseName(templateUrl);
  const name = `${template}_${randomBytes(4).toString('hex')}`;
  await runSql(
    withDatabaseName(templateUrl, 'postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${template}`,
  );
  const url = withDatabaseName(templateUrl, name);
  afterAll(() => dropDatabase(url));
  return url;
}

/** Call at the top of a test file: a real server on a database of its own, closed after the file. */
export async function startTestServer(overrides: Overrides = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await copyTemplate());
  const database = await openDatabase(databaseUrl);
  const mailbox = createMailbox();
  const clock = { now: NOW };
  const now = () => new Date(clock.now);
  const settings = {
    jwtSecret: 'a-secret-for-tests-of-at-least-32-characters',
    publicUrl: 'http://timesheet.test',
    ...overrides.settings,
  };
  const app = await createServer({
    database,
    mailer: mailbox,
    geocoder: null,
    scripts: sourceScripts,
    now,
    ...overrides,
    settings,
  });
  afterAll(async () => {
    await app.close();
    await database.close();
  });
  return { app, database, databaseUrl, mailbox, clock, now, settings, api: localApi(app) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
