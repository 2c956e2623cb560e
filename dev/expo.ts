import { createRequire } from 'node:module';
import { join } from 'node:path';
import { PROJECT_ROOT } from './environment';

export const APP_ROOT = join(PROJECT_ROOT, 'apps', 'app');
export const EXPO_CLI = createRequire(join(APP_ROOT, 'package.json')).resolve('expo/bin/cli');

/** Expo then needs no network, no account and no window. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
