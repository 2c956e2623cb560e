import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';
import type { DeviceStore } from '../../apps/app/src/platform/store';
import { createSessionStore } from '../../apps/app/src/session/session-store';
import { RECORD_KINDS } from '../../apps/app/src/sync/kinds';
import { createOutbox } from '../../apps/app/src/sync/outbox';

export const FIXTURES = new URL('fixtures/', import.meta.url);
export const NOW = '2027-01-14T20:00:00.000Z';
export const loginOf = (name: string) => ({
  email: `${name}@example.com`,
  password: 'seven green lorries',
});

globalThis.navigator ??= {};

export const outboxOn = (store: DeviceStore, actorId: string, call) =>
  createOutbox({
    actorId,
    store,
    call,
    kinds: RECORD_KINDS,
    now: () => NOW,
    schedule: () => () => {},
  });

export const offline = () => Promise.reject(new TypeError('Offline'));

export const sessionsOn = (store: DeviceStore) =>
  createSessionStore({
    store,
    server: { url: '', fetch: offline },
    tokens: { read: () => null, keep: async () => {} },
  });

/** The browser's databases as IndexedDB has them, whatever the app's own store makes of them. */
export async function dumpIndexedDb() {
  const dump = [];
  for (const { name, version } of await indexedDB.databases()) {
    const database = await openDB(name);
    const stores = [];
    for (const storeName of database.objectStoreNames) {
      const { store } = database.transaction(storeName);
      stores.push({ name: storeName, keyPath: store.keyPath, rows: await store.getAll() });
    }
    dump.push({ name, version, stores });
  }
  return dump;
}

export async function loadIndexedDb(dump) {
  globalThis.indexedDB = new IDBFactory();
  for (const { name, version, stores } of dump) {
    const database = await openDB(name, version, {
      upgrade(created) {
        for (const { name: storeName, keyPath, rows } of stores) {
          const store = created.createObjectStore(storeName, { keyPath });
          for (const row of rows) void store.add(row);
        }
      },
    });
    database.close();
  }
}
