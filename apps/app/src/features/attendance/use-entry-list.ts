import { entryRoutes, type Entry, type EntryFilter } from '@timesheet/core/api/entries';
import { useApiPages } from '../../api/queries';

interface EntryList {
  data: Entry[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => void;
  loadMore: () => void;
}

/** Newest first, except that among entries to validate the flagged ones come before the others. */
export function useEntryList(filter: EntryFilter): EntryList {
  const isSplit = filter.status === 'submitted' && filter.flagged === undefined;
  const query = { ...filter, order: 'desc', warnings: true } as const;
  const first = useApiPages(entryRoutes.list, {
    query: isSplit ? { ...query, flagged: true } : query,
  });
  const clean = useApiPages(
    entryRoutes.list,
    { query: { ...query, flagged: false } },
    { enabled: isSplit },
  );
  const error = first.error ?? clean.error;
  const refetch = (): void => void Promise.all([first.refetch(), isSplit && clean.refetch()]);
  if (!isSplit || !first.data || first.hasNextPage) return { ...first, error, refetch };

  // The two lists are read at different moments, so an entry that gained a flag can be in both.
  const flaggedIds = new Set(first.data.map(({ id }) => id));
  const rest = clean.data?.filter(({ id }) => !flaggedIds.has(id));
  return { ...clean, data: rest && [...first.data, ...rest], error, refetch };
}
