import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { openDatabase } from '@timesheet/server/db/database';
import { createServer } from '@timesheet/server/server';
import { databaseUrl, dropDatabase, ensureDatabase, runSql, withDatabaseName } from '../../dev/database';
import { localApi } from '../../dev/local-api';
import { simulate } from './simulate';

function readArguments() {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' }, punches: { type: 'string', default: '100000' } } });
  if (!/^\d{1,15}$/.test(values.seed) || !/^[1-9]\d*$/.test(values.punches)) {
    throw new Error('Usage: npm run simulate -- --seed N --punches N, with whole numbers.');
  }
  return { seed: Number(values.seed), punches: Number(values.punches) };
}

async function run(url: string, { seed, punches }) {
  const database = await openDatabase(url);
  const clock = { now: new Date().toISOString() };
  const services = { database, now: () => new Date(clock.now), settings: { jwtSecret: randomBytes(32).toString('hex') } };
  const app = await createServer({ ...services, mailer: null, geocoder: null });
  const startedAt = Date.now();
  let isStopping = false;
  process.on('SIGINT', () => (isStopping = true));
  function onProgress(done: number) {
    if (isStopping) throw new Error('Stopped.');
    process.stderr.write(`\r${done} of ${punches} punches`);
  }

  try {
    const tally = await simulate({ ...services, app, clock, api: localApi(app) }, { seed, punches, onProgress });
    console.log('\n');
    for (const name of Object.keys(tally).sort()) console.log(String(tally[name]).padStart(8), name);
    console.log(`\nSeed ${seed}: nothing was lost or doubled, and everyone could clock (${Math.round((Date.now() - startedAt) / 1000)} s).`);
  } finally {
    await app.close();
    await database.close();
  }
}

try {
  const options = readArguments();
  const name = `timesheet_simulation_${randomBytes(4).toString('hex')}`;
  const url = withDatabaseName(databaseUrl(), name);
  await ensureDatabase(url);
  // The database is thrown away, so it need not wait for the disk.
  await runSql(url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  await run(url, options).finally(() => dropDatabase(url));
} catch (error) {
  console.error(`\n${error.message}`);
  process.exit(1);
}
