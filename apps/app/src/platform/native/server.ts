import * as SecureStore from 'expo-secure-store';
import type { ServerLink, TokenVault } from '../server';

const url = process.env.EXPO_PUBLIC_SERVER_URL;
if (!url) throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the server’s address');

export const server: ServerLink = {
  url: url.replace(/\/$/, ''),
  fetch: (address, init) => fetch(address, { ...init, credentials: 'omit' }),
  openSocket: (address) => new WebSocket(address),
};

const KEY = 'token';
/** Readable while the phone is locked in a pocket, so that punches still leave. */
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let token = SecureStore.getItem(KEY, ACCESS);

export const tokens: TokenVault = {
  read: () => token,
  keep(next) {
    token = next;
    return SecureStore.setItemAsync(KEY, next, ACCESS);
  },
  clear() {
    token = null;
    return SecureStore.deleteItemAsync(KEY, ACCESS);
  },
};
