import type { UseQueryResult } from '@tanstack/react-query';
import type { Route, RouteInput, RouteOutput } from '@timesheet/core/api/route';
import { useEffect, useState } from 'react';
import { useApiQuery } from './queries';

const REST_MS = 30_000;

/**
 * For a read that takes seconds in a large company, where punches never stop. After a costly answer
 * it rests before catching up, rather than keep the server busy for as long as it is on screen.
 */
export function usePacedQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  isCostly: (answer: RouteOutput<R>) => boolean,
): UseQueryResult<RouteOutput<R>> {
  const [isResting, setResting] = useState(false);
  const query = useApiQuery<Route>(route, input, { enabled: !isResting }) as UseQueryResult<
    RouteOutput<R>
  >;
  const restsUntil =
    query.data !== undefined && isCostly(query.data) ? query.dataUpdatedAt + REST_MS : 0;

  const [restedFor, setRestedFor] = useState(restsUntil);
  if (restsUntil !== restedFor) {
    setRestedFor(restsUntil);
    setResting(restsUntil > 0);
  }

  useEffect(() => {
    const timer = setTimeout(() => setResting(false), Math.max(restsUntil - Date.now(), 0));
    return () => clearTimeout(timer);
  }, [restsUntil]);
  return query;
}
