import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/database';
import { createFirm, SITE_POSITION, type Firm } from '../../support/firm';
import { createRunningClock, startWebServer, type Overrides, type WebServer } from './web-server';

export { expect };

/** Every test starts on this Thursday evening, on the server and in its browsers. */
export const START = '2027-01-14T20:00:00.000Z';

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };

export const ON_SITE = {
  permissions: ['geolocation'],
  geolocation: { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng },
};

interface TestFixtures {
  /** A new company with an admin and a site. */
  firm: Firm;
  /** Opens a path on a device of its own, signed in as that person, or signed out with null. */
  open: (
    person: { token: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Moves the clocks of the server and of every device. Timers do not fire on the way. */
  setTime: (instant: string) => Promise<void>;
  /** Another server on the same database. Give its `url` to `open` as `baseURL`. */
  startServer: (overrides?: Overrides) => Promise<WebServer>;
  devices: BrowserContext[];
}

export const test = base.extend<TestFixtures, { server: WebServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const url = scratchDatabaseUrl();
      await ensureDatabase(url);
      try {
        const server = await startWebServer(url, createRunningClock());
        await use(server);
        await server.close();
      } finally {
        await dropDatabase(url);
      }
    },
    { scope: 'worker' },
  ],

  devices: [
    async ({ server }, use) => {
      server.clock.now = START;
      const devices: BrowserContext[] = [];
      await use(devices);
      await Promise.all(devices.map((device) => device.close()));
    },
    { auto: true },
  ],

  firm: async ({ server }, use) => use(await createFirm(server)),

  open: async ({ browser, server, devices }, use) => {
    const crashes: Error[] = [];
    await use(async (person, path = '/app', options = {}) => {
      const device = await browser.newContext({ baseURL: server.url, ...options });
      devices.push(device);
      device.on('weberror', (crash) => crashes.push(crash.error()));
      device.on('console', (line) => {
        if (line.text().includes('Content Security Policy')) crashes.push(new Error(line.text()));
      });
      await device.clock.setSystemTime(server.clock.now);
      // Filling the worker's cache for every device would take longer than most tests do.
      if (options.serviceWorkers !== 'allow') {
        await device.addInitScript('delete Navigator.prototype.serviceWorker');
      }
      if (person) {
        const cookie = { name: 'session', value: person.token, httpOnly: true };
        await device.addCookies([{ ...cookie, url: server.url }]);
      }
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    expect(crashes, 'uncaught errors in a page').toEqual([]);
  },

  setTime: ({ server, devices }, use) =>
    use(async (instant) => {
      server.clock.now = instant;
      await Promise.all(devices.map((device) => device.clock.setSystemTime(instant)));
    }),

  startServer: async ({ server }, use) => {
    const started: WebServer[] = [];
    await use(async (overrides) => {
      const other = await startWebServer(server.databaseUrl, server.clock, overrides);
      started.push(other);
      return other;
    });
    await Promise.all(started.map((other) => other.close()));
  },
});
