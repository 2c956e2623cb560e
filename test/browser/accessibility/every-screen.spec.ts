import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { openDatabase } from '@timesheet/server/db/database';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/database';
import { emailOf, FACES, PASSWORD } from '../../../dev/demo/cast';
import { seedDemo } from '../../../dev/demo/seed';
import { localApi } from '../../../dev/local-api';
import { seriousViolations } from '../support/axe';
import { expect, PHONE, START, test as base } from '../support/fixtures';
import { createRunningClock, startWebServer } from '../support/web-server';

const test = base.extend({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const url = scratchDatabaseUrl();
      await ensureDatabase(url);
      const database = await openDatabase(url);
      await seedDemo(database, START).finally(() => database.close());
      const server = await startWebServer(url, createRunningClock());
      await use(server);
      await server.close();
      await dropDatabase(url);
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

// Read as text, since the registry imports React Native. A new screen is checked without a word here.
const registry = readFileSync(
  new URL('../../../apps/app/src/navigation/screens.ts', import.meta.url),
  'utf8',
);
const SCREENS = [...registry.matchAll(/path: '(.*)',[^]*?roles: (.*),/g)].map(
  ([, path = '', roles = '']) => ({ path, isPublic: /public|signedOut/.test(roles) }),
);

/** For a screen that shows one record, the list to take it from. */
const LISTS: Record<string, string> = {
  'missions/:id': '/missions',
  'messages/:thread?': '/threads',
  'payroll/:id?': '/pay-periods',
  'billing/clients/:id': '/clients',
  'billing/statements/:id': '/statements',
  'people/:id': '/users',
  'clients/:id': '/clients',
};
const PANELS: Record<string, string> = {
  'attendance?entry=:id': '/time-entries?status=submitted',
  'sites?siteId=:id': '/sites',
};

const DESKTOP = { name: 'desktop, light, English', language: 'en', device: {} } as const;
const POCKET = {
  name: 'phone, dark, French',
  language: 'fr',
  device: { ...PHONE, colorScheme: 'dark', locale: 'fr-FR' },
} as const;
const VISITS = [
  ['admin', DESKTOP],
  ['admin', POCKET],
  ['manager', POCKET],
  ['payroll', DESKTOP],
  ['employee', DESKTOP],
  ['employee', POCKET],
  ['client', DESKTOP],
  ['client', POCKET],
] as const;

async function addressesOf(page: Page, path: string) {
  if (!path.includes(':')) return [path];
  const list = { ...LISTS, ...PANELS }[path];
  expect(list, `a list for ${path}`).toBeDefined();
  const id = (await (await page.request.get(list!)).json()).items?.[0]?.id;
  const withRecord = id ? [path.replace(/:\w+\??/, id)] : [];
  return path.endsWith('?') ? [path.replace(/\/:.*/, ''), ...withRecord] : withRecord;
}

/** As by the browser's Forward button, which saves loading the app again. */
function goTo(page: Page, address: string) {
  return page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  }, `/app/${address}`);
}

async function check(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ }), name).toHaveCount(
    0,
  );
  expect.soft(await seriousViolations(page), name).toEqual([]);
}

// In turn, so that the demo agency is seeded once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

for (const [role, { name, language, device }] of VISITS) {
  test(`axe finds no serious violation on any screen of the ${role} (${name})`, async ({
    server,
    open,
  }) => {
    const person = await server.api(accountRoutes.signIn, {
      body: { email: emailOf(FACES[role]), password: PASSWORD },
    });
    await localApi(server.app, person.token)(accountRoutes.updateProfile, { body: { language } });
    const page = await open(person, '/app', device);
    const title = page.getByRole('heading', { level: 1 }).first();
    await expect(title).toBeVisible();

    let checked = 0;
    for (const path of [
      ...SCREENS.flatMap((screen) => (screen.isPublic ? [] : screen.path)),
      ...Object.keys(PANELS),
    ]) {
      for (const address of await addressesOf(page, path)) {
        await goTo(page, address);
        const isAnotherRoles =
          path !== '*' && /^Page (not found|introuvable)$/.test(await title.innerText());
        if (isAnotherRoles) continue;
        await check(page, address);
        checked++;
        if (path in PANELS || role !== 'admin' || name !== DESKTOP.name) continue;
        for (const tab of (await page.getByRole('tab').all()).slice(1)) {
          await tab.click();
          await check(page, `${address}, ${await tab.innerText()}`);
        }
      }
    }
    expect(checked).toBeGreaterThan(8);
  });
}

for (const { name, device } of [DESKTOP, POCKET]) {
  test(`axe finds no serious violation before signing in (${name})`, async ({ open }) => {
    const page = await open(null, '/app', device);
    for (const { path } of SCREENS.filter(({ isPublic }) => isPublic)) {
      await page.goto(`/app/${path}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await check(page, path);
    }
  });
}
