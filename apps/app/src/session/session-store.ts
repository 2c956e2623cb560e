import { accountRoutes, type Session } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import type { CallApi } from '@timesheet/core/api/route';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createApiClient } from '../api/client';
import { savedReadsKey } from '../api/saved-reads';
import type { Platform } from '../platform/platform';
import { recall, remember } from '../platform/remember';

export interface SessionState {
  session: Session | null;
  /** Why the server ended the last session. */
  endedBy?: Problem;
  /** Signed out with no network: the credentials are still good, and must not sign anyone back in. */
  mustRevoke?: true;
}

export interface SessionStore {
  state: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Reads the session kept on the device. With none, it asks the server, which may know a cookie. */
  restore: () => Promise<void>;
  /** Asks the server who we are, renews the token, and ends the session if it is refused. */
  verify: () => Promise<void>;
  start: (signedIn: Session & { token?: string }) => Promise<void>;
  signOut: () => Promise<void>;
  /** Runs a task before a session ends, while its credentials still work. Returns the way to stop. */
  beforeEnd: (task: () => Promise<unknown>) => () => void;
  /** An API client that acts as that user and nobody else. */
  clientFor: (userId: string | undefined) => CallApi;
}

const KEY = 'session';
/** How long a person is kept waiting for a network that may never answer. */
const PATIENCE_MS = 3000;

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;

function waitBriefly(work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void work.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Who is signed in. Only the server's 401 or the user ends a session, and neither touches the outbox. */
export function createSessionStore({
  server,
  tokens,
  store,
}: Pick<Platform, 'server' | 'tokens' | 'store'>): SessionStore {
  const connection = { serverUrl: server.url, fetch: server.fetch, token: tokens.read };
  const call = createApiClient(connection);
  const listeners = new Set<() => void>();
  const lastTasks = new Set<() => Promise<unknown>>();
  let state: SessionState = { session: null };
  /** Rises at each sign-in and sign-out, so that an answer to an earlier question is ignored. */
  let era = 0;
  let doubt: Promise<void> | undefined;

  async function become(next: SessionState): Promise<void> {
    const leaverId = state.session?.user.id;
    state = replaceEqualDeep(state, next);
    for (const listener of listeners) listener();
    await remember(store.kv, KEY, { ...state, endedBy: undefined });
    if (leaverId && leaverId !== state.session?.user.id) {
      await remember(store.kv, savedReadsKey(leaverId), null);
    }
  }

  const adopt: SessionStore['start'] = async ({ token, user, company, service }) => {
    await Promise.all([
      token && tokens.keep(token),
      become({ session: { user, company, service } }),
    ]);
  };

  const runLastTasks = (): Promise<unknown> =>
    Promise.allSettled([...lastTasks].map((task) => task()));

  async function forget(endedBy?: Problem): Promise<void> {
    await Promise.all([tokens.clear(), become({ session: null, endedBy })]);
  }

  async function verify(): Promise<void> {
    const asked = era;
    try {
      if (state.mustRevoke) {
        await call(accountRoutes.signOut);
        if (asked === era) await forget();
      } else {
        const answer = await call(accountRoutes.session);
        if (asked === era) await adopt(answer);
      }
    } catch (error) {
      if (!isRefusal(error) || asked !== era) return;
      // A deactivated person's device may still hand in what it recorded.
      if (error.problem === 'deactivated') await runLastTasks();
      if (asked === era) await forget(state.session ? error.problem : state.endedBy);
    }
  }

  return {
    state: () => state,
    verify,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    beforeEnd(task) {
      lastTasks.add(task);
      return () => lastTasks.delete(task);
    },
    async restore() {
      state = (await recall<SessionState>(store.kv, KEY)) ?? state;
      if (!state.session) await waitBriefly(verify());
    },
    start(signedIn) {
      era++;
      return adopt(signedIn);
    },
    async signOut() {
      await waitBriefly(runLastTasks());
      era++;
      await become({ session: null, mustRevoke: true });
      await verify();
    },
    clientFor(actorId) {
      const callAs = createApiClient({ ...connection, actorId });
      return (route, ...args) =>
        callAs(route, ...args).catch((error: unknown) => {
          if (isRefusal(error) && route.roles !== 'public') {
            doubt ??= verify().finally(() => (doubt = undefined));
          }
          throw error;
        });
    },
  };
}
