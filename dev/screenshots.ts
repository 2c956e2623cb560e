// Retakes the pictures in docs/screenshots, from a new demo on a fixed Thursday morning.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import type { Role } from '@timesheet/core/roles';
import { dropDatabase, scratchDatabaseUrl } from './database';
import { ZONE } from './demo/cast';
import { createDevServer } from './dev-server';
import { PROJECT_ROOT } from './environment';
import { LOOPBACK } from './free-port';
import { chromiumPath } from './programs';
import { ensureWebBuild, WEB_ROOT } from './web-build';

const NOW = new Date('2027-01-14T09:56:00Z');
const DESKTOP = { viewport: { width: 1440, height: 900 } };
const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, deviceScaleFactor: 1.5 };
const AT_CORBAS = { latitude: 45.6745, longitude: 4.9221 };

interface Picture {
  name: string;
  role: Role;
  path: string;
  /** Words that tell the screen has its data. */
  shows: string;
  prepare?: (page: Page) => Promise<void>;
}

async function startTheShift(page: Page): Promise<void> {
  await page.getByText('tasks to do').waitFor();
  await page.getByRole('button', { name: 'Clock in', exact: true }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByText('pending sync').waitFor({ state: 'hidden' });
  await page.clock.fastForward('02:44:00');
}

const openFlaggedEntry = (page: Page): Promise<void> => page.getByText('Off-site 500').click();

const PICTURES: Picture[] = [
  { name: 'schedule', role: 'manager', path: 'schedule', shows: 'Bastien Roux' },
  {
    name: 'attendance',
    role: 'manager',
    path: 'attendance',
    shows: 'Clocked out',
    prepare: openFlaggedEntry,
  },
  { name: 'dashboard', role: 'admin', path: 'dashboard', shows: 'Order picking' },
  { name: 'payroll', role: 'payroll', path: 'payroll', shows: 'Bastien Roux' },
  { name: 'client', role: 'client', path: '', shows: 'Corbas Hub' },
  { name: 'phone-home', role: 'employee', path: '', shows: 'tasks to do' },
  { name: 'phone-hours', role: 'employee', path: 'hours', shows: 'Fix and resubmit' },
  { name: 'phone-on-shift', role: 'employee', path: '', shows: '1 of 3', prepare: startTheShift },
];

ensureWebBuild();
const url = scratchDatabaseUrl();
const server = await createDevServer(url, { webRoot: WEB_ROOT }, () => NOW);
const baseURL = await server.listen({ host: LOOPBACK, port: 0 });
const browser = await chromium.launch({ executablePath: chromiumPath() });

async function take({ name, role, path, shows, prepare }: Picture): Promise<void> {
  const page = await browser.newPage({
    ...(role === 'employee' ? PHONE : DESKTOP),
    baseURL,
    locale: 'en-GB',
    timezoneId: ZONE,
    geolocation: AT_CORBAS,
    permissions: ['geolocation', 'notifications'],
  });
  await page.clock.setSystemTime(NOW);
  await page.request.get(`/dev/as/${role}`);
  await page.goto(`/app/${path}`);
  await prepare?.(page);
  await page.getByText(shows).first().waitFor();
  await page
    .getByRole('progressbar', { name: 'Loading', exact: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(2000);
  await page.screenshot({
    path: join(PROJECT_ROOT, 'docs', 'screenshots', `${name}.webp`),
    quality: 85,
  });
  await page.close();
}

try {
  for (const picture of PICTURES) await take(picture);
} finally {
  await browser.close();
  await server.close();
  await dropDatabase(url);
}
