import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { i18n } from './src/i18n/language';
import { readDevice } from './src/platform/device';
import type { Platform } from './src/platform/platform';
import { connectivity } from './src/platform/web/connectivity';
import { files } from './src/platform/web/files';
import { haptics } from './src/platform/web/haptics';
import { location } from './src/platform/web/location';
import { newId } from './src/platform/web/new-id';
import { notifications } from './src/platform/web/notifications';
import { keepInstalledAndUpdated } from './src/platform/web/self-update';
import { server, tokens } from './src/platform/web/server';
import { openStore } from './src/platform/web/store';

const platform: Platform = {
  connectivity,
  device: readDevice(),
  files,
  haptics,
  location,
  newId,
  notifications,
  server,
  store: openStore(),
  tokens,
};

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
registerRootComponent(() => createElement(App, { platform }));

// Only a build has a service worker, and browsers allow one only on HTTPS or this machine.
if (process.env.NODE_ENV === 'production' && 'serviceWorker' in navigator) {
  keepInstalledAndUpdated().catch((error: unknown) => console.warn('No offline start:', error));
}
