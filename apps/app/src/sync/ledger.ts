import type { Row, Table, Write } from '../platform/store';
import type { OutboxRecord } from './record';

/** The device's store is full or failing. Nothing was saved. */
export class StoreError extends Error {
  constructor(cause: unknown) {
    super('The device could not save this', { cause });
  }
}

interface Changes {
  put?: OutboxRecord[];
  remove?: OutboxRecord[];
}

/** One actor's records on disk, and a copy in memory that shows only what has been committed. */
export interface Ledger {
  /** In lane order. The same array until something changes. */
  records: () => readonly OutboxRecord[];
  subscribe: (listener: () => void) => () => void;
  reload: () => Promise<void>;
  /** `edit` sees the records under the paths as they are on disk, where another tab also writes. */
  change: (paths: string[], edit: (records: OutboxRecord[]) => Changes) => Promise<void>;
}

export const lanePath = ({ kind, lane }: Pick<OutboxRecord, 'kind' | 'lane'>): string =>
  `${kind}/${lane}/`;
export const recordPath = (record: Pick<OutboxRecord, 'kind' | 'lane' | 'id'>): string =>
  `${lanePath(record)}${record.id}/`;

const byPosition = (a: OutboxRecord, b: OutboxRecord): number => a.position - b.position;
const parse = (rows: Row[]): OutboxRecord[] =>
  rows.map(([, json]) => JSON.parse(json) as OutboxRecord).sort(byPosition);

export function createLedger(table: Table, actorId: string): Ledger {
  const keyOf = (path: string): string => `${actorId}/${path}`;
  const listeners = new Set<() => void>();
  const byPath = new Map<string, OutboxRecord>();
  let records: OutboxRecord[] = [];

  function remember({ put = [], remove = [] }: Changes): void {
    for (const record of remove) byPath.delete(recordPath(record));
    for (const record of put) byPath.set(recordPath(record), record);
    if (put.length + remove.length === 0) return;
    records = [...byPath.values()].sort(byPosition);
    for (const listener of listeners) listener();
  }

  function toWrites({ put = [], remove = [] }: Changes): Write[] {
    return [
      ...remove.map((record): Write => [keyOf(recordPath(record)), null]),
      ...put.map((record): Write => [keyOf(recordPath(record)), JSON.stringify(record)]),
    ];
  }

  return {
    records: () => records,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async reload() {
      const put = parse(await table.list(keyOf('')));
      remember({ remove: records, put });
    },
    async change(paths, edit) {
      let changes: Changes = {};
      let editing = false;
      try {
        await table.change(paths.map(keyOf), (rows) => {
          editing = true;
          changes = edit(parse(rows));
          editing = false;
          return toWrites(changes);
        });
      } catch (error) {
        throw editing ? error : new StoreError(error);
      }
      remember(changes);
    },
  };
}

export async function readEveryonesRecords(table: Table): Promise<OutboxRecord[]> {
  return parse(await table.list(''));
}
