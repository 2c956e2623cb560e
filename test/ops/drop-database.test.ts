import { expect, test } from 'vitest';
import { databaseName, dropDatabase, runSql } from '../../dev/database';
import { startCluster } from './support/cluster';

const cluster = await startCluster();

test('a plain owner drops a test database while autovacuum is working on it', async () => {
  const url = await cluster.createDatabase();
  const isThisDatabase = `datname = '${databaseName(url)}'`;
  await runSql(
    url,
    `CREATE TABLE slow_to_vacuum
     WITH (autovacuum_vacuum_cost_delay = 100, autovacuum_vacuum_cost_limit = 1)
     AS SELECT generate_series(1, 100000)`,
  );
  await cluster.asSuperuser('ALTER SYSTEM SET autovacuum_naptime = 1');
  await cluster.asSuperuser('SELECT pg_reload_conf()');
  await expect
    .poll(() =>
      cluster.asSuperuser(
        `SELECT FROM pg_stat_activity WHERE ${isThisDatabase} AND query LIKE 'autovacuum:%slow_to_vacuum'`,
      ),
    )
    .toHaveLength(1);

  await dropDatabase(url);

  expect(await cluster.asSuperuser(`SELECT FROM pg_database WHERE ${isThisDatabase}`)).toEqual([]);
});
