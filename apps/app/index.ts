import 'intl-pluralrules';
import '@timesheet/core/time/zone-data';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import { readDevice } from './src/platform/device';
import { connectivity } from './src/platform/native/connectivity';
import { files } from './src/platform/native/files';
import { haptics } from './src/platform/native/haptics';
import { location } from './src/platform/native/location';
import { notifications } from './src/platform/native/notifications';
import { server, tokens } from './src/platform/native/server';
import { openStore } from './src/platform/native/store';
import type { Platform } from './src/platform/platform';

const platform: Platform = {
  connectivity,
  device: readDevice(),
  files,
  haptics,
  location,
  newId: randomUUID,
  notifications,
  server,
  store: openStore(),
  tokens,
};

registerRootComponent(() => createElement(App, { platform }));
