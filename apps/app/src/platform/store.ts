export type Row = [key: string, value: string];

/** Text by key, on disk. A write that resolves has been committed; one that fails changed nothing. */
export interface Table {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  delete: (key: string) => Promise<void>;
  /** The rows whose key starts with the prefix, in key order. */
  list: (prefix: string) => Promise<Row[]>;
  /**
   * Reads the rows under the prefixes and writes what `edit` returns, in one transaction that no
   * other tab can come between. A null value deletes its row.
   */
  change: (prefixes: string[], edit: (rows: Row[]) => Write[]) => Promise<void>;
}

export type Write = [key: string, value: string | null];

export interface DeviceStore {
  /** What the server can give again: the session, cached reads, preferences. */
  kv: Table;
  /** What may exist nowhere else. Only the outbox writes here. */
  outbox: Table;
  /** Reports another tab's writes to the outbox. Returns the way to stop. */
  watchOutbox: (report: () => void) => () => void;
}

export const TABLE_NAMES = ['kv', 'outbox'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** The first and last key that can start with a prefix. */
export function keyRangeOf(prefix: string): [string, string] {
  return [prefix, `${prefix}\uffff`];
}

/** Every write goes through `change`, so an adapter has one path to make durable. */
export function completeTable(table: Pick<Table, 'get' | 'list' | 'change'>): Table {
  return {
    ...table,
    set: (key, value) => table.change([], () => [[key, value]]),
    delete: (key) => table.change([], () => [[key, null]]),
  };
}
