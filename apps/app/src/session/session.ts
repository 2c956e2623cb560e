import type { Session } from '@timesheet/core/api/accounts';
import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import type { SessionState, SessionStore } from './session-store';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const SessionContext = createContext<Session | null>(null);

/** `start` takes the answer to a sign-in; `signOut` works offline too. */
export function useSessionActions(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('The session is used outside <App>');
  return store;
}

/** For what shows whether or not someone is signed in. */
export function useSessionState(): SessionState {
  const store = useSessionActions();
  return useSyncExternalStore(store.subscribe, store.state);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}

/** Runs a stable function before the session ends, whether the user or the server ends it. */
export function useBeforeSignOut(task: () => Promise<unknown>): void {
  const { beforeEnd } = useSessionActions();
  useEffect(() => beforeEnd(task), [beforeEnd, task]);
}
