import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type KyselyPlugin,
  type PostgresPoolClient,
} from 'kysely';
import type pg from 'pg';
import { createPipeline, type SendStatement } from './pipeline';
import type { DB } from './schema.generated';

/** A query builder bound to one open transaction. */
export type Db = Kysely<DB> & { sendStatement: SendStatement };

const camelCase = new CamelCasePlugin();
/** Converts identifiers in queries only: the pipeline already returns camelCase rows. */
const snakeCaseQueries: KyselyPlugin = {
  transformQuery: (args) => camelCase.transformQuery(args),
  transformResult: ({ result }) => Promise.resolve(result),
};

function createDb(sendStatement: SendStatement): Db {
  const query = (text: string, values: unknown[]): unknown => sendStatement({ text, values });
  const connection = { query, release: () => undefined } as PostgresPoolClient;
  const dialect = new PostgresDialect({
    pool: { connect: () => Promise.resolve(connection), end: () => Promise.resolve() },
  });
  return Object.assign(new Kysely<DB>({ dialect, plugins: [snakeCaseQueries] }), { sendStatement });
}

/** Unlike in Kysely's transactions, `beginSql` shares a round trip with the first query of `work`. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  beginSql: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const sendStatement = createPipeline(client);
  let hasEnded = false;
  const db = createDb((statement) => {
    // The connection may be serving another company by now.
    if (hasEnded) throw new Error('A query ran after its transaction had ended');
    return sendStatement(statement);
  });

  let isBroken = false;
  try {
    const runWork = async (): Promise<Result> => work(db);
    const [, result] = await Promise.all([sendStatement({ text: beginSql }), runWork()]).finally(
      () => (hasEnded = true),
    );
    const { command } = await client.query('COMMIT');
    // PostgreSQL answers a COMMIT that follows a swallowed error with ROLLBACK, not with an error.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
