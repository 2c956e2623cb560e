import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import Cursor from 'pg-cursor';
import type { DB } from './schema.generated';

/** A query builder bound to one open transaction. */
export type Db = Kysely<DB>;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

const statementNames = new Map<string, string>();

/** A connection keeps the plan of a statement that has a name. */
export function nameStatement(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
}

/** Kysely's own transactions would spend a round trip more: `begin` also sets the company. */
export async function transact<Result>(
  pool: pg.Pool,
  begin: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let ended = false;
  let latest: Promise<unknown> = Promise.resolve();
  const send = (text: string | Cursor, values: unknown[]): unknown => {
    // By now the connection may be serving another company.
    if (ended) throw new Error('A query ran after its transaction had ended');
    return typeof text === 'string'
      ? client.query({ text, values, name: statementNames.get(text) })
      : client.query(text);
  };
  // A connection takes one query at a time, so those started together wait their turn.
  const query: typeof send = (text, values) => {
    const sendThis = (): unknown => send(text, values);
    return typeof text === 'string' ? (latest = latest.then(sendThis, sendThis)) : sendThis();
  };
  const connection = { query, release: () => undefined } as PostgresPoolClient;
  const dialect = new PostgresDialect({
    cursor: Cursor,
    pool: { connect: () => Promise.resolve(connection), end: () => Promise.resolve() },
  });

  let broken = false;
  try {
    await client.query(begin);
    const result = await work(new Kysely<DB>({ dialect, plugins })).finally(() => (ended = true));
    const { command } = await client.query('COMMIT');
    // PostgreSQL answers a COMMIT that follows a swallowed error with a quiet ROLLBACK.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
