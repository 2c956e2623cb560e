import type { Page } from '@playwright/test';
import { accountRoutes } from '@timesheet/core/api/accounts';
import type { Language } from '@timesheet/core/languages';
import type { Role } from '@timesheet/core/roles';
import { openDatabase } from '@timesheet/server/db/database';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/database';
import { emailOf, FACES, PASSWORD } from '../../../dev/demo/cast';
import { seedDemo } from '../../../dev/demo/seed';
import { localApi } from '../../../dev/local-api';
import { seriousViolations } from '../support/axe';
import { expect, PHONE, START, test as base } from '../support/fixtures';
import { navigateInApp, SCREENS } from '../support/screens';
import { createRunningClock, startWebServer, type WebServer } from '../support/web-server';
import { DIALOGS, openDialog } from './dialogs';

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

async function waitUntilLoaded(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ }), name).toHaveCount(
    0,
  );
}

async function check(page: Page, name: string) {
  await waitUntilLoaded(page, name);
  expect.soft(await seriousViolations(page), name).toEqual([]);
}

async function signInAs(server: WebServer, role: Role, language: Language) {
  const person = await server.api(accountRoutes.signIn, {
    body: { email: emailOf(FACES[role]), password: PASSWORD },
  });
  await localApi(server.app, person.token)(accountRoutes.updateProfile, { body: { language } });
  return person;
}

// In turn, so that the demo agency is seeded once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

for (const [role, { name, language, device }] of VISITS) {
  test(`axe finds no serious violation on any screen of the ${role} (${name})`, async ({
    server,
    open,
  }) => {
    const page = await open(await signInAs(server, role, language), '/app', device);
    const title = page.getByRole('heading', { level: 1 }).first();
    await expect(title).toBeVisible();

    let checked = 0;
    for (const path of [
      ...SCREENS.flatMap((screen) => (screen.isPublic ? [] : screen.path)),
      ...Object.keys(PANELS),
    ]) {
      for (const address of await addressesOf(page, path)) {
        await navigateInApp(page, address);
        await waitUntilLoaded(page, address);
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

for (const [layout, device] of [
  ['desktop', {}],
  ['phone', { ...PHONE, colorScheme: 'dark' }],
] as const) {
  for (const role of ['admin', 'employee'] as const) {
    test(`axe finds no serious violation in the main dialogs of the ${role} (${layout})`, async ({
      server,
      open,
    }) => {
      const page = await open(await signInAs(server, role, 'en'), '/app', device);
      await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();

      for (const { path, controls, phoneControls = controls } of DIALOGS[role]) {
        await navigateInApp(page, (await addressesOf(page, path)).at(-1)!);
        const dialog = await openDialog(page, layout === 'phone' ? phoneControls : controls);
        await check(page, `${path}, ${controls.at(-1)}`);
        await dialog.getByRole('button', { name: 'Close', exact: true }).click();
        await expect(dialog).toBeHidden();
      }
    });
  }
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
