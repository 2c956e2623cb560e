import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { recall, remember } from '../platform/remember';
import type { Table } from '../platform/store';

/** Raise it when an answer changes shape in a way that screens cannot read from an old copy. */
const FORMAT = 1;
const KEEP_MS = 35 * 24 * 3_600_000;
const KEEP_UNSAVED_MS = 5 * 60_000;
const SAVE_DELAY_MS = 100;

// In characters of JSON. Small and large reads have a budget each, so that browsing big tables
// never pushes out the few shifts and sites that clocking needs.
const SMALL_READ = 50_000;
const BUDGET = 500_000;

interface SavedReads {
  /** The rights under which they were read. */
  scope: string;
  format: number;
  state: DehydratedState;
}

export const savedReadsKey = (userId: string): string => `reads:${userId}`;

const sizes = new WeakMap<object, number>();

function sizeOf(data: object): number {
  const size = sizes.get(data) ?? JSON.stringify(data).length;
  sizes.set(data, size);
  return size;
}

/** The most recent reads that fit the budgets. */
function worthSaving(queries: Query[]): Set<Query> {
  const left = { small: BUDGET, large: BUDGET };
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return new Set(
    newestFirst.filter(({ meta, state: { data, dataUpdatedAt } }) => {
      if (!meta?.persist || !data || Date.now() - dataUpdatedAt > KEEP_MS) return false;
      const size = sizeOf(data);
      const budget = size <= SMALL_READ ? 'small' : 'large';
      if (size > left[budget]) return false;
      left[budget] -= size;
      return true;
    }),
  );
}

/** Also frees the memory of reads that are neither saved nor in use. */
function snapshot(client: QueryClient): DehydratedState {
  const saved = worthSaving(client.getQueryCache().getAll());
  client.removeQueries({
    predicate: (query) =>
      !saved.has(query) &&
      query.getObserversCount() === 0 &&
      query.state.fetchStatus === 'idle' &&
      Date.now() - query.state.dataUpdatedAt > KEEP_UNSAVED_MS,
  });
  const { queries } = dehydrate(client, { shouldDehydrateQuery: (query) => saved.has(query) });
  // A failed refresh does not make the last good answer worthless.
  const healthy = { status: 'success', error: null, fetchFailureReason: null } as const;
  return {
    mutations: [],
    queries: queries.map((query) => ({
      ...query,
      state: { ...query.state, ...healthy, isInvalidated: true },
    })),
  };
}

interface Owner {
  userId: string;
  scope: string;
}

export async function restoreReads(client: QueryClient, kv: Table, owner: Owner): Promise<void> {
  const saved = await recall<SavedReads>(kv, savedReadsKey(owner.userId));
  if (saved?.format === FORMAT && saved.scope === owner.scope) hydrate(client, saved.state);
}

/** Keeps a user's reads on the device, so that the app starts offline. Returns the way to stop. */
export function keepSavingReads(
  client: QueryClient,
  kv: Table,
  { userId, scope }: Owner,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    const reads: SavedReads = { scope, format: FORMAT, state: snapshot(client) };
    void remember(kv, savedReadsKey(userId), reads);
  }
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
