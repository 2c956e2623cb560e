import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Page } from '@timesheet/core/api/paging';
import type { CallApi, Route, RouteArgs, RouteInput, RouteOutput } from '@timesheet/core/api/route';
import { queryKeyOf } from './query-keys';
import { useApiClient } from './use-api';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
  /** False for what must not be kept on the device, or is useless later. */
  persist?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

type ReadArgs<R extends Route> =
  [] extends RouteArgs<R>
    ? [input?: RouteInput<R>, options?: ReadOptions]
    : [input: RouteInput<R>, options?: ReadOptions];

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

interface QuerySettings extends Omit<ReadOptions, 'keepPrevious' | 'persist'> {
  placeholderData: typeof keepPreviousData | undefined;
  meta: { persist: boolean };
}

function settingsOf({ keepPrevious, persist = true, ...rest }: ReadOptions = {}): QuerySettings {
  return {
    ...rest,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { persist },
  };
}

/** The hooks' signatures have checked the input, and name the answer's type. */
function read<Answer>(
  call: CallApi,
  route: Route,
  input: object = {},
  paging?: object,
): Promise<Answer> {
  const { query } = input as { query?: object };
  const paged = { ...input, query: { ...paging, ...query } } as RouteInput<Route>;
  return call(route, paged) as Promise<Answer>;
}

export function useApiQuery<R extends Route>(
  route: R,
  ...[input, options]: ReadArgs<R>
): UseQueryResult<RouteOutput<R>> {
  const call = useApiClient();
  return useQuery({
    queryKey: queryKeyOf(route, input),
    queryFn: () => read<RouteOutput<R>>(call, route, input),
    ...settingsOf(options),
  });
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list read a page at a time. `data` holds the items so far, and `loadMore` asks for the next. */
export function useApiPages<R extends Route>(
  route: R,
  ...[input, options]: ReadArgs<R>
): UseInfiniteQueryResult<ItemOf<R>[]> & { loadMore: () => void } {
  const call = useApiClient();
  const pages = useInfiniteQuery({
    queryKey: queryKeyOf(route, input, 'pages'),
    queryFn: ({ pageParam }) => read<Page<ItemOf<R>>>(call, route, input, { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<ItemOf<R>>,
    ...settingsOf(options),
  });
  const loadMore = (): void => {
    if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
  };
  return { ...pages, loadMore };
}

export async function readAll<R extends Route>(
  call: CallApi,
  route: R,
  input?: RouteInput<R>,
  cursor?: string,
): Promise<ItemOf<R>[]> {
  const { items, nextCursor } = await read<Page<ItemOf<R>>>(call, route, input, {
    cursor,
    limit: MAX_PAGE_SIZE,
  });
  return nextCursor ? items.concat(await readAll(call, route, input, nextCursor)) : items;
}

/** Every item of a list that the input bounds, such as a week's shifts. */
export function useApiList<R extends Route>(
  route: R,
  ...[input, options]: ReadArgs<R>
): UseQueryResult<ItemOf<R>[]> {
  const call = useApiClient();
  return useQuery({
    queryKey: queryKeyOf(route, input, 'list'),
    queryFn: () => readAll(call, route, input),
    ...settingsOf(options),
  });
}
