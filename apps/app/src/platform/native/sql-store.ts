import {
  completeTable,
  keyRangeOf,
  TABLE_NAMES,
  type DeviceStore,
  type Row,
  type Table,
  type TableName,
} from '../store';

interface SqlTransaction {
  execute: (sql: string, params?: string[]) => Promise<{ rows: Record<string, unknown>[] }>;
}

/** The part of an op-sqlite database that the store uses. Transactions run one at a time. */
export interface SqlHandle {
  executeSync: (sql: string) => unknown;
  transaction: (work: (transaction: SqlTransaction) => Promise<void>) => Promise<void>;
}

function sqlTable(database: SqlHandle, name: TableName): Table {
  async function select(transaction: SqlTransaction, range: [string, string]): Promise<Row[]> {
    const { rows } = await transaction.execute(
      `SELECT key, value FROM ${name} WHERE key BETWEEN ? AND ? ORDER BY key`,
      range,
    );
    return rows.map(({ key, value }) => [String(key), String(value)]);
  }

  // There is one connection: a read outside the queue could see a write that is then rolled back.
  async function read(range: [string, string]): Promise<Row[]> {
    let rows: Row[] = [];
    await database.transaction(async (transaction) => {
      rows = await select(transaction, range);
    });
    return rows;
  }

  return completeTable({
    get: async (key) => (await read([key, key]))[0]?.[1] ?? null,
    list: (prefix) => read(keyRangeOf(prefix)),
    change: (prefixes, edit) =>
      database.transaction(async (transaction) => {
        const rows: Row[][] = [];
        for (const prefix of prefixes) rows.push(await select(transaction, keyRangeOf(prefix)));
        for (const [key, value] of edit(rows.flat())) {
          await (value === null
            ? transaction.execute(`DELETE FROM ${name} WHERE key = ?`, [key])
            : transaction.execute(`REPLACE INTO ${name} (key, value) VALUES (?, ?)`, [key, value]));
        }
      }),
  });
}

export function createSqlStore(database: SqlHandle): DeviceStore {
  // A punch shown as saved must outlive a flat battery.
  database.executeSync('PRAGMA synchronous = EXTRA');
  for (const name of TABLE_NAMES) {
    database.executeSync(
      `CREATE TABLE IF NOT EXISTS ${name} (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
    );
  }
  return {
    kv: sqlTable(database, 'kv'),
    outbox: sqlTable(database, 'outbox'),
    // A phone runs one copy of the app.
    watchOutbox: () => () => {},
  };
}
