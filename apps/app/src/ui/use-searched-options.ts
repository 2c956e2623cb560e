import type { Page } from '@timesheet/core/api/paging';
import type { Route, RouteInput, RouteOutput } from '@timesheet/core/api/route';
import { useState } from 'react';
import { NetworkError } from '../api/client';
import { useApiPages } from '../api/queries';
import type { Option, OptionSource } from './OptionList';
import { useTypingPause } from './SearchField';

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;
type QueryOf<R extends Route> = RouteInput<R> extends { query: infer Query } ? Query : never;

/** Options from a list route that takes `search`, a page at a time. Spread it into a select. */
export function useSearchedOptions<R extends Route>(
  route: R,
  query: QueryOf<R> & object,
  toOption: (item: ItemOf<R>) => Option,
): OptionSource {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useTypingPause(typed, search, setSearch);
  const input = { query: search === '' ? query : { ...query, search } } as RouteInput<Route>;
  const pages = useApiPages<Route>(route, input, { keepPrevious: true, persist: search === '' });
  const options = (pages.data ?? []).map(toOption);
  // Search results say nothing about the size of the whole list.
  const isFiltered = search !== '' || pages.isPlaceholderData;
  return {
    options,
    hasAny: isFiltered || options.length > 0,
    hasMultiple: isFiltered || options.length > 1,
    onSearch: setTyped,
    onEndReached: pages.loadMore,
    loading: pages.isPending || pages.isPlaceholderData || typed !== search,
    loadError: pages.isPaused ? new NetworkError('offline') : pages.error,
  };
}
