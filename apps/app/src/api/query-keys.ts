import type { Query, QueryClient } from '@tanstack/react-query';
import type { Route } from '@timesheet/core/api/route';
import type { Topic } from '@timesheet/core/api/topics';

interface Read {
  path: string;
  topics: readonly Topic[];
  /** One answer, pages loaded on demand, or every page's items. */
  shape: 'one' | 'pages' | 'list';
  input: object;
}

export function queryKeyOf(route: Route, input: object = {}, shape: Read['shape'] = 'one'): [Read] {
  return [{ path: route.path, topics: route.topics, shape, input }];
}

function dependsOn(query: Query, topics: readonly Topic[]): boolean {
  const [read] = query.queryKey as [Partial<Read>?];
  return read?.topics?.some((topic) => topics.includes(topic)) ?? false;
}

/**
 * Refetches what depends on the topics. A read under way may predate the change, so it is repeated
 * once it ends. Cancelling it instead would let a stream of changes starve a slow read.
 */
export async function refreshTopics(client: QueryClient, topics: readonly Topic[]): Promise<void> {
  const predicate = (query: Query): boolean => dependsOn(query, topics);
  const underWay = client.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await client.invalidateQueries({ predicate }, { cancelRefetch: false });
  await client.invalidateQueries(
    { predicate: (query) => underWay.includes(query) },
    { cancelRefetch: false },
  );
}
