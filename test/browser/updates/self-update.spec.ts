import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { entryRoutes } from '@timesheet/core/api/entries';
import { WEB_ROOT } from '../../../dev/web-build';
import { waitForServiceWorker } from '../support/field';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('a new release waits until the app is idle, and keeps an unsent punch', async ({
  firm,
  open,
  startServer,
}, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  await cp(WEB_ROOT, webRoot, { recursive: true });
  const { url, database } = await startServer({ settings: { webRoot, logLevel: 'silent' } });
  const page = await open(await firm.addPerson('employee'), '/app', {
    ...PHONE,
    ...ON_SITE,
    baseURL: url,
    serviceWorkers: 'allow',
  });
  await waitForServiceWorker(page);
  await expect(page.getByText('No shift today')).toBeVisible();
  let reloads = 0;
  page.on('load', () => reloads++);

  const { inCompany } = database;
  database.inCompany = () => Promise.reject(new Error('The database is down'));
  await page.getByRole('button', { name: 'Clock in', exact: true }).click();
  await page.getByRole('option', { name: 'Depot' }).click();
  await expect(page.getByText('1 pending sync')).toBeVisible();
  await appendFile(join(webRoot, 'sw.js'), '\n// The next release');
  // The browser merges an update check into one in progress, which may have read the old file.
  const checkForUpdate = () =>
    page.evaluate(async () => {
      document.dispatchEvent(new Event('visibilitychange'));
      return (await navigator.serviceWorker.ready).waiting?.state;
    });
  await expect.poll(checkForUpdate).toBe('installed');
  await page.clock.runFor('01:00');
  await expect(page.getByText('1 pending sync')).toBeVisible();
  expect(reloads).toBe(0);

  await page.clock.fastForward('10:00');
  await expect.poll(() => reloads).toBe(1);
  await expect(page.getByText('1 pending sync')).toBeVisible();

  database.inCompany = inCompany;
  await page.reload();
  const entries = async () => (await firm.admin.api(entryRoutes.list, { query: {} })).items;
  await expect
    .poll(entries)
    .toMatchObject([{ status: 'open', clockIn: expect.stringContaining('T20:0') }]);
});
