import type { ClockEntry, ClockPerson } from '@timesheet/core/api/clock';
import type { CallApi } from '@timesheet/core/api/route';
import { toInstant } from '@timesheet/core/time/instants';
import { createApiClient } from '../../apps/app/src/api/client';
import { knownEntries, type ServerEntries } from '../../apps/app/src/features/clock/known-entries';
import { punchKind } from '../../apps/app/src/features/clock/punch-kind';
import { createSqlStore } from '../../apps/app/src/platform/native/sql-store';
import type { Table } from '../../apps/app/src/platform/store';
import { readEveryonesRecords } from '../../apps/app/src/sync/ledger';
import { createOutbox } from '../../apps/app/src/sync/outbox';
import { recordsOfKind } from '../../apps/app/src/sync/record';
import { openSqliteHandle } from '../support/sqlite-handle';
import type { Network } from './network';
import type { Stage } from './simulate';

export interface DeviceSettings {
  use: 'own' | 'crew' | 'kiosk';
  owner: { id: string; token: string };
  /** Those for whom it punches. */
  people: ClockPerson[];
  tabCount: number;
  readEntries: (call: CallApi) => Promise<ClockEntry[]>;
}

export const MISHAPS = ['killed before a commit', 'killed after a commit', 'full disk'] as const;

const never = new Promise<never>(() => {});

/** The app's own outbox, store and API client, on hardware that the simulation controls. */
export function createDevice({ server, count }: Stage, network: Network, settings: DeviceSettings) {
  const handle = openSqliteHandle();
  const disk = createSqlStore(handle);
  const watchers = new Set<() => void>();
  const state = {
    isOnline: true,
    clockErrorMs: 0,
    token: settings.owner.token,
    /** Befalls the next write to the store. */
    mishap: null as (typeof MISHAPS)[number] | null,
    lastRead: { items: [], readAtMs: 0 } as ServerEntries,
  };
  const timers = new Set<() => void>();
  const now = () => toInstant(Date.parse(server.clock.now) + state.clockErrorMs);

  function openTab() {
    let isAlive = true;
    let ownWatcher: () => void;
    function kill() {
      isAlive = false;
      outbox.stop();
    }

    const change: Table['change'] = async (prefixes, edit) => {
      if (!isAlive) return never;
      const { mishap } = state;
      state.mishap = null;
      if (mishap) count(mishap);
      if (mishap === 'full disk') throw new Error('database or disk is full');
      if (mishap !== 'killed before a commit') await disk.outbox.change(prefixes, edit);
      if (mishap) kill();
      if (!isAlive) return never;
      for (const report of watchers) if (report !== ownWatcher) network.delay(report);
    };
    function watchOutbox(report: () => void) {
      watchers.add((ownWatcher = report));
      return () => void watchers.delete(report);
    }

    const call = createApiClient({
      serverUrl: '',
      token: () => state.token,
      fetch: (url, init) =>
        state.isOnline ? network.fetch(url, init) : Promise.reject(new TypeError('Offline')),
    });
    const outbox = createOutbox({
      actorId: settings.owner.id,
      store: { ...disk, outbox: { ...disk.outbox, change }, watchOutbox },
      kinds: [punchKind],
      call,
      now,
      schedule(task) {
        timers.add(task);
        return () => timers.delete(task);
      },
    });
    void outbox.start();

    return {
      outbox,
      kill,
      isAlive: () => isAlive,
      /** What its screen shows of a person. */
      entriesOf: ({ id }: ClockPerson) =>
        knownEntries(state.lastRead, recordsOfKind(punchKind, outbox.records()))
          .map(({ local }) => local)
          .filter(({ userId }) => userId === id),
      refresh: () =>
        settings.readEntries(call).then(
          (items) => void (state.lastRead = { items, readAtMs: Date.parse(now()) }),
          () => {},
        ),
    };
  }

  const tabs = Array.from({ length: settings.tabCount }, openTab);
  return {
    ...settings,
    state,
    tabs,
    now,
    reopenKilledTabs() {
      for (const [place, tab] of tabs.entries()) if (!tab.isAlive()) tabs[place] = openTab();
    },
    hasTimers: () => timers.size > 0,
    fireTimers() {
      const due = [...timers];
      timers.clear();
      for (const task of due) task();
    },
    recordsOnDisk: async () => recordsOfKind(punchKind, await readEveryonesRecords(disk.outbox)),
    scrap() {
      for (const tab of tabs) tab.kill();
      handle.close();
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
export type Tab = Device['tabs'][number];
