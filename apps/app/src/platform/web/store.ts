import { openDB, type IDBPDatabase } from 'idb';
import {
  completeTable,
  keyRangeOf,
  TABLE_NAMES,
  type DeviceStore,
  type Row,
  type Table,
  type TableName,
} from '../store';

interface Stored {
  key: string;
  value: string;
}
type Database = IDBPDatabase<Record<TableName, { key: string; value: Stored }>>;

const rangeOf = (prefix: string): IDBKeyRange => IDBKeyRange.bound(...keyRangeOf(prefix));
const toRow = ({ key, value }: Stored): Row => [key, value];

/** Connects on first use, and again after the browser has closed or refused the connection. */
function connector(name: string): () => Promise<Database> {
  let connection: Promise<Database> | null = null;
  const forget = (): void => {
    connection = null;
  };
  return () => {
    connection ??= openDB(name, 1, {
      upgrade(database) {
        for (const table of TABLE_NAMES) database.createObjectStore(table, { keyPath: 'key' });
      },
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  };
}

function idbTable(connect: () => Promise<Database>, name: TableName, wrote?: () => void): Table {
  return completeTable({
    get: async (key) => (await (await connect()).get(name, key))?.value ?? null,
    list: async (prefix) => (await (await connect()).getAll(name, rangeOf(prefix))).map(toRow),
    async change(prefixes, edit) {
      const { store, done } = (await connect()).transaction(name, 'readwrite', {
        durability: 'strict',
      });
      async function readThenWrite(): Promise<unknown[]> {
        const found = await Promise.all(prefixes.map((prefix) => store.getAll(rangeOf(prefix))));
        return Promise.all(
          edit(found.flat().map(toRow)).map(([key, value]) =>
            value === null ? store.delete(key) : store.put({ key, value }),
          ),
        );
      }
      // A full disk shows only at the commit, after every write has seemed to succeed.
      const [writes] = await Promise.all([readThenWrite(), done]);
      if (writes.length > 0) wrote?.();
    },
  });
}

export function openStore(name = 'timesheet'): DeviceStore {
  const connect = connector(name);
  const otherTabs = new BroadcastChannel(`${name}-outbox`);
  let persistence: Promise<boolean> | undefined;

  return {
    kv: idbTable(connect, 'kv'),
    outbox: idbTable(connect, 'outbox', () => {
      otherTabs.postMessage('changed');
      // Asked once there is something to lose. Pages served over plain HTTP have no `storage`.
      persistence ??= navigator.storage?.persist();
    }),
    watchOutbox(report) {
      otherTabs.addEventListener('message', report);
      return () => otherTabs.removeEventListener('message', report);
    },
  };
}
