import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { render, screen } from '@testing-library/react-native';
import type { DownloadedFile } from '@timesheet/core/api/route';
import { WebSocket } from 'ws';
import { createApiClient } from '../../apps/app/src/api/client';
import { App } from '../../apps/app/src/App';
import { createSqlStore } from '../../apps/app/src/platform/native/sql-store';
import type { Platform } from '../../apps/app/src/platform/platform';
import { openSqliteHandle } from '../support/sqlite-handle';

const serverUrl = String(process.env.TEST_SERVER_URL);

/** Node's own: inside the test, `fetch` is Expo's, which needs a native module. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

/** Calls the test run's real server, signed out or as the token's holder. */
export const apiAs = (token: string | null = null) =>
  createApiClient({ serverUrl, fetch: nodeFetch, token: () => token });

/**
 * A phone with the whole app on it: real SQLite, the real server, and a network that can be cut.
 * With a token it starts signed in. Any adapter can be replaced.
 */
export function createPhone({
  token = null,
  ...adapters
}: { token?: string | null } & Partial<Platform> = {}) {
  let online = true;
  const watchers = new Set<(online: boolean) => void>();
  const savedFiles: DownloadedFile[] = [];
  const platform: Platform = {
    connectivity: {
      watch(report) {
        watchers.add(report);
        report(online);
        return () => watchers.delete(report);
      },
    },
    device: { languageTag: 'en-GB', timeZone: 'UTC', currency: 'EUR' },
    files: { save: async (file) => void savedFiles.push(file), pick: async () => null },
    haptics: { signal() {} },
    location: { locate: async () => null },
    newId: randomUUID,
    notifications: {
      permission: async () => 'denied',
      askPermission: async () => {},
      replace: async () => {},
      onOpen: () => () => {},
    },
    server: {
      url: serverUrl,
      fetch: (url, init) =>
        online ? nodeFetch(url, init) : Promise.reject(new TypeError('Network request failed')),
      openSocket: (url) => new WebSocket(url).on('error', () => {}),
    },
    store: createSqlStore(openSqliteHandle()),
    tokens: {
      read: () => token,
      keep: async (next) => void (token = next),
      clear: async () => void (token = null),
    },
    ...adapters,
  };

  return {
    platform,
    savedFiles,
    /** Starts the app. The store and the token outlive `close`, as on a device. */
    async open() {
      await render(<App platform={platform} />);
      // The app answers a real network, so its updates cannot all happen inside `act`.
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    },
    close: () => screen.unmount(),
    setOnline(next: boolean) {
      online = next;
      for (const report of watchers) report(online);
    },
  };
}
