import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const toMigration = (file: string): Migration => ({
    up: async (db) => {
      await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await readdir(FOLDER)).map((file) => [file, toMigration(file)]));
}

/** Takes system connections, so that a data migration sees every company's rows. */
export async function migrate(pool: pg.Pool): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error as Error;
}
