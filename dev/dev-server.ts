import type { Database } from '@timesheet/server/db/database';
import { createServer, type Server } from '@timesheet/server/server';
import type { Settings } from '@timesheet/server/settings';
import { openDevDatabase, runSql } from './database';
import { seedDemo } from './demo/seed';
import { setting } from './environment';
import { createGazetteer } from './gazetteer/gazetteer';
import { createMailbox } from './mailbox';
import { serveDevPage } from './page/serve-dev-page';
import { sourceScripts } from './source-scripts';

/** The demo is noted only once it is whole, so a seeding that was cut short starts afresh. */
async function seedOnce(url: string, database: Database, now: Date): Promise<string> {
  await runSql(
    url,
    'CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.demo (id uuid)',
  );
  const [seeded] = await runSql<{ id: string }>(url, 'SELECT id FROM dev.demo');
  if (seeded) return seeded.id;
  console.log('Seeding the demo agency…');
  const id = await seedDemo(database, now.toISOString());
  await runSql(url, `INSERT INTO dev.demo VALUES ('${id}')`);
  return id;
}

/** The real server with the stand-ins, the demo and the dev page. */
export async function createDevServer(
  url: string,
  settings: Pick<Settings, 'publicUrl' | 'webRoot'>,
  now = (): Date => new Date(),
): Promise<Server> {
  const database = await openDevDatabase(url);
  const demoId = await seedOnce(url, database, now());
  const mailbox = createMailbox();
  const server = await createServer({
    database,
    mailer: mailbox,
    geocoder: createGazetteer(),
    scripts: sourceScripts,
    now,
    settings: {
      jwtSecret: 'for development only, where anyone may sign in as anyone',
      mapStyleUrl: setting('MAP_STYLE_URL'),
      ...settings,
    },
  });
  serveDevPage(server, mailbox, demoId);
  return server;
}
