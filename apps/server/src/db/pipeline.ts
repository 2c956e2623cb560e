import { getOrAdd } from '@timesheet/core/lists';
import pg from 'pg';

export interface Statement {
  text: string;
  values?: unknown[];
  /** The connection caches the plan of a named statement. */
  name?: string;
}

export interface StatementResult extends Pick<pg.QueryResult, 'command' | 'rowCount'> {
  rows: unknown[];
}

export type SendStatement = (statement: Statement) => Promise<StatementResult>;

const IN_FAILED_TRANSACTION = '25P02';

const fieldNames = new Map<string, string>();

export function toCamelCase(columnName: string): string {
  return getOrAdd(fieldNames, columnName, () =>
    columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
  );
}

function mapRows({ fields, rows }: Partial<pg.QueryArrayResult<unknown[]>>): unknown[] {
  // The result of a text with several statements has neither property.
  if (!fields || !rows?.length) return [];
  const keys = fields.map(({ name }) => toCamelCase(name));
  // V8 stores a wide object as a slow hash table if it is built key by key, but not if it is copied.
  const emptyRow: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/**
 * Sends each statement without waiting for earlier results. PostgreSQL runs them in call order,
 * and those sent in the same tick share one round trip. Rows come back with camelCase keys.
 */
export function createPipeline(client: pg.PoolClient): SendStatement {
  const socket = client.connection.stream;
  let abortCause: unknown;
  return async ({ text, values, name }) => {
    socket.cork();
    process.nextTick(() => socket.uncork());
    try {
      const result = await client.query({ text, values, name, rowMode: 'array' });
      return { command: result.command, rowCount: result.rowCount, rows: mapRows(result) };
    } catch (error) {
      // Statements queued behind a failed one fail too. Each must report the original error.
      const isSecondary = error instanceof pg.DatabaseError && error.code === IN_FAILED_TRANSACTION;
      if (!isSecondary) abortCause = error;
      throw abortCause ?? error;
    }
  };
}
