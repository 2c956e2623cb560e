import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

// Node cannot import the registry, which depends on React Native, so it is parsed as text.
const REGISTRY_URL = new URL('../../../apps/app/src/navigation/screens.ts', import.meta.url);

export const SCREENS = [
  ...readFileSync(REGISTRY_URL, 'utf8').matchAll(/path: '(.*)',[^]*?roles: (.*),/g),
].map(([, path = '', roles = '']) => ({ path, isPublic: /public|signedOut/.test(roles) }));

/** Navigates to `/app/${path}` through the History API, without reloading the app. */
export function navigateInApp(page: Page, path: string) {
  return page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, `/app/${path}`);
}
