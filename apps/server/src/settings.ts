import type { KeyObject } from 'node:crypto';

export interface PhoneUpdates {
  folder: string;
  /** The RSA key whose certificate is built into the phone app. */
  signingKey: KeyObject;
}

export interface Settings {
  jwtSecret: string;
  /** Where people reach the app, with no trailing slash. Links are never built from headers. */
  publicUrl?: string;
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges, between commas. */
  trustProxy?: string;
  mapStyleUrl?: string;
  /** True refuses new companies; invites still work. */
  signUpClosed?: boolean;
  /** The folder of the built web app. Without it only the API is served. */
  webRoot?: string;
  phoneUpdates?: PhoneUpdates;
  logLevel?: 'info' | 'warn' | 'error' | 'silent';
}
