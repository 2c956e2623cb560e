import { createContext, use } from 'react';
import type { Connectivity } from './connectivity';
import type { Device } from './device';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Locator } from './location';
import type { Notifications } from './notifications';
import type { ServerLink, TokenVault } from './server';
import type { DeviceStore } from './store';

/** Everything that differs between a phone and a browser. Each entry point hands in its own. */
export interface Platform {
  connectivity: Connectivity;
  device: Device;
  files: Files;
  haptics: Haptics;
  location: Locator;
  newId: () => string;
  notifications: Notifications;
  server: ServerLink;
  store: DeviceStore;
  tokens: TokenVault;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('The platform is used outside <App>');
  return platform;
}
