import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { openDatabase } from '@timesheet/server/db/database';
import { createServer } from '@timesheet/server/server';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../dev/database';
import { sourceScripts } from '../../dev/source-scripts';

const url = scratchDatabaseUrl();
await ensureDatabase(url);
const database = await openDatabase(url);
const app = await createServer({
  database,
  mailer: null,
  geocoder: null,
  scripts: sourceScripts,
  now: () => new Date(),
  settings: { jwtSecret: randomBytes(32).toString('hex') },
});
// Jest stalls for long while it compiles, and would then reuse a connection closed meanwhile.
app.server.keepAliveTimeout = 0;
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));

await once(process, 'disconnect');
await app.close();
await database.close();
await dropDatabase(url);
