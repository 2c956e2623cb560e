import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { followDevice } from './api/query-client';
import { Navigation } from './navigation/Navigation';
import { PlatformContext, type Platform } from './platform/platform';
import { recall } from './platform/remember';
import { PREFERENCES_KEY, type Preferences } from './preferences/preferences';
import { PreferencesProvider } from './preferences/PreferencesProvider';
import { SessionStoreContext } from './session/session';
import { createSessionStore, type SessionStore } from './session/session-store';

interface Started {
  sessions: SessionStore;
  preferences: Preferences | null;
}

async function start(platform: Platform): Promise<Started> {
  followDevice(platform.connectivity);
  const sessions = createSessionStore(platform);
  sessions.subscribe(() => {
    if (!sessions.state().session) platform.notifications.replace([]).catch(console.warn);
  });
  const [preferences] = await Promise.all([
    recall<Preferences>(platform.store.kv, PREFERENCES_KEY),
    sessions.restore(),
  ]);
  return { sessions, preferences };
}

export function App({ platform }: { platform: Platform }): ReactNode {
  const [started, setStarted] = useState<Started | null>(null);
  useEffect(() => void start(platform).then(setStarted), [platform]);
  if (!started) return null;

  return (
    <PlatformContext value={platform}>
      <SessionStoreContext value={started.sessions}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider saved={started.preferences}>
            <Navigation />
          </PreferencesProvider>
        </SafeAreaProvider>
      </SessionStoreContext>
    </PlatformContext>
  );
}
