import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { accountRoutes, type Account } from '@timesheet/core/api/accounts';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createQueryClient } from '../api/query-client';
import { queryKeyOf } from '../api/query-keys';
import { keepSavingReads, restoreReads } from '../api/saved-reads';
import { ApiContext } from '../api/use-api';
import { usePlatform } from '../platform/platform';
import { SessionContext, useSessionActions, useSessionState } from './session';

const RENEW_EVERY_MS = 6 * 3_600_000;

const rightsOf = ({ role, clientId, siteIds }: Account): string =>
  [role, clientId, siteIds?.join() ?? 'all'].join(' ');

/** As a query, the session is checked again on a live hint, on reconnecting and on coming back. */
function SessionCheck(): null {
  const { verify } = useSessionActions();
  const { session, mustRevoke = false } = useSessionState();
  useQuery({
    queryKey: queryKeyOf(accountRoutes.session),
    queryFn: () => verify().then(() => null),
    enabled: session !== null || mustRevoke,
    refetchInterval: RENEW_EVERY_MS,
    staleTime: 0,
  });
  return null;
}

interface ReadsProps {
  userId: string | undefined;
  scope: string;
  children: ReactNode;
}

function Reads({ userId, scope, children }: ReadsProps): ReactNode {
  const { kv } = usePlatform().store;
  const { clientFor } = useSessionActions();
  const [call] = useState(() => clientFor(userId));
  const [client] = useState(createQueryClient);
  const [isRestored, setRestored] = useState(!userId);

  // A layout effect stops at once on sign-out, before the saved reads are erased.
  useLayoutEffect(() => {
    if (!userId) return undefined;
    void restoreReads(client, kv, { userId, scope }).then(() => setRestored(true));
    return keepSavingReads(client, kv, { userId, scope });
  }, [client, kv, scope, userId]);

  return (
    isRestored && (
      <QueryClientProvider client={client}>
        <SessionCheck />
        <ApiContext value={call}>{children}</ApiContext>
      </QueryClientProvider>
    )
  );
}

/** Everything inside starts afresh when the user or their rights change, cached reads included. */
export function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const { session } = useSessionState();
  const userId = session?.user.id;
  const scope = session ? rightsOf(session.user) : '';
  return (
    <SessionContext value={session}>
      <Reads key={`${userId} ${scope}`} userId={userId} scope={scope}>
        {children}
      </Reads>
    </SessionContext>
  );
}
