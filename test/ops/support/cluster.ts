import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';
import { runSql, withDatabaseName } from '../../../dev/database';
import { LOOPBACK } from '../../../dev/free-port';
import { findProgram } from '../../../dev/programs';
import { SetupError } from '../../../dev/setup-error';
import { reservePort } from './ports';

export const run = promisify(execFile);

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65_534;

export function postgresPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  const places = versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', 'initdb'));
  const initdb = findProgram(['initdb'], places);
  if (initdb) return dirname(realpathSync(initdb));
  throw new SetupError('PostgreSQL’s programs were not found: put the folder of initdb on PATH.');
}

/** Call at the top of a test file: a PostgreSQL of its own, to stop and break, removed afterwards. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'timesheet-cluster-'));
  const port = await reservePort();
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) await chown(folder, NOBODY, NOBODY);

  const program = (name: string, ...args: string[]) =>
    run(join(postgresPrograms(), name), ['--pgdata=data', ...args], { cwd: folder, ...user });
  const start = () =>
    program('pg_ctl', 'start', '--log=log', '-o', `-h ${LOOPBACK} -p ${port} -k ''`);
  /** No checkpoint and no goodbye, as in a crash. */
  const stopHard = () => program('pg_ctl', 'stop', '--mode=immediate');
  const superuserUrl = `postgres://postgres@${LOOPBACK}:${port}/postgres`;
  const asSuperuser = (sql: string, database = 'postgres') =>
    runSql(withDatabaseName(superuserUrl, database), sql);

  await program(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  afterAll(async () => {
    await stopHard();
    await rm(folder, { recursive: true });
  });

  return {
    start,
    stopHard,
    superuserUrl,
    asSuperuser,
    /** An empty database whose owner has no other right, as on a managed host. */
    async createDatabase() {
      const name = `firm_${randomBytes(4).toString('hex')}`;
      await asSuperuser(`CREATE ROLE ${name} LOGIN`);
      await asSuperuser(`CREATE DATABASE ${name} OWNER ${name}`);
      return `postgres://${name}:database-password@${LOOPBACK}:${port}/${name}`;
    },
  };
}
