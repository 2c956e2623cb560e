import { randomBytes } from 'node:crypto';
import { openDatabase, type Database } from '@timesheet/server/db/database';
import { withDefaultUser } from '@timesheet/server/db/pool';
import pg from 'pg';
import { setting } from './environment';
import { SetupError } from './setup-error';

const DEFAULT_URL = 'postgres://127.0.0.1:5432/timesheet_dev';
const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/timesheet_dev';
const UNREACHABLE = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT', 'ENOENT', '57P03'];
const LOGIN_REFUSED = ['28000', '28P01'];
const NO_SUCH_DATABASE = '3D000';
const NO_PRIVILEGE = '42501';
const CREATED_MEANWHILE = ['42P04', '23505'];

export function databaseUrl(): string {
  const address = setting('DATABASE_URL') ?? DEFAULT_URL;
  if (!/^postgres(ql)?:\/\//.test(address) || !URL.canParse(address)) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address: write it as ${EXAMPLE_URL}.`);
  }
  return withDefaultUser(address);
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = encodeURIComponent(name);
  return other.href;
}

/** An address beside the dev database, for one that is made, used and dropped. */
export function scratchDatabaseUrl(): string {
  return withDatabaseName(databaseUrl(), `timesheet_test_${randomBytes(4).toString('hex')}`);
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runSql(url, 'select 1').catch(async (error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      await runSql(withDatabaseName(url, 'postgres'), `create database ${quotedName(url)}`);
    });
  } catch (error) {
    if (!CREATED_MEANWHILE.includes(codeOf(error))) throw explainDatabaseError(error, url);
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function openDevDatabase(url: string): Promise<Database> {
  await ensureDatabase(url);
  return openDatabase(url).catch((error: unknown) => {
    throw explainDatabaseError(error, url);
  });
}

export async function dropDatabase(url: string): Promise<void> {
  const serverUrl = withDatabaseName(url, 'postgres');
  const statement = `drop database if exists ${quotedName(url)}`;
  try {
    await runSql(serverUrl, `${statement} with (force)`);
  } catch (error) {
    if (codeOf(error) !== NO_PRIVILEGE) throw error;
    // FORCE refuses a plain owner while autovacuum is connected, whereas a plain DROP cancels it.
    await runSql(serverUrl, statement);
  }
}

/** Runs SQL on a connection of its own, outside the product's pool and company scope. */
export async function runSql<Row extends pg.QueryResultRow>(
  url: string,
  sql: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Turns the failures that a newcomer meets into a sentence; any other error is left as it is. */
function explainDatabaseError(error: unknown, url: string): unknown {
  const { host, port, user } = new pg.Client({ connectionString: url });
  const code = codeOf(error);
  const message = error instanceof Error ? error.message : '';
  if (UNREACHABLE.includes(code) || message === 'timeout expired') {
    return new SetupError(
      `PostgreSQL does not answer at ${host}:${port}: start it, or put its address in .env as DATABASE_URL.`,
    );
  }
  // With no password to give, node-postgres stops in its SASL exchange, before any code is sent.
  if (LOGIN_REFUSED.includes(code) || message.startsWith('SASL')) {
    return new SetupError(
      `PostgreSQL refused the login of "${user}": put one that it accepts in .env, as DATABASE_URL=${EXAMPLE_URL}.`,
    );
  }
  if (code === NO_PRIVILEGE) {
    return new SetupError(
      `PostgreSQL says "${message}": have its administrator run ALTER ROLE "${user}" CREATEDB, and name in DATABASE_URL a database that is new or that this role owns.`,
    );
  }
  return error;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(databaseName(url));
}

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
