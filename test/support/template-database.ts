import { randomBytes } from 'node:crypto';
import { openDatabase } from '@timesheet/server/db/database';
import type { TestProject } from 'vitest/node';
import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  runSql,
  withDatabaseName,
} from '../../dev/database';

declare module 'vitest' {
  interface ProvidedContext {
    templateUrl: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const serverUrl = withDatabaseName(databaseUrl(), 'postgres');
  await ensureDatabase(serverUrl);
  const name = `timesheet_test_${randomBytes(4).toString('hex')}`;
  const url = new URL(withDatabaseName(serverUrl, name));

  const superusers = await runSql(
    serverUrl,
    'SELECT FROM pg_roles WHERE rolname = current_user AND rolsuper',
  );
  const needsOwner = project.name === 'plain-owner' && superusers.length > 0;
  if (needsOwner) {
    const password = randomBytes(16).toString('hex');
    await runSql(serverUrl, `CREATE ROLE ${name} LOGIN CREATEDB PASSWORD '${password}'`);
    url.searchParams.set('user', name);
    url.searchParams.set('password', password);
  }

  await ensureDatabase(url.href);
  await (await openDatabase(url.href)).close();
  project.provide('templateUrl', url.href);

  return async () => {
    const made = await runSql(
      serverUrl,
      `SELECT datname FROM pg_database WHERE datname LIKE '${name}%'`,
    );
    await Promise.all(
      made.map(({ datname }) => dropDatabase(withDatabaseName(serverUrl, datname))),
    );
    if (needsOwner) await runSql(serverUrl, `DROP ROLE ${name}`);
  };
}
