import type { Page } from '@playwright/test';
import { entryRoutes } from '@timesheet/core/api/entries';
import type { Firm } from '../../support/firm';
import { planShift } from '../../support/planning';
import { expect, ON_SITE, PHONE } from './fixtures';

/** A phone on which the app installs itself, and so can start with no network. */
export const FIELD_PHONE = { ...PHONE, ...ON_SITE, serviceWorkers: 'allow' as const };

export const at = (time: string, day = 14) => `2027-01-${day}T${time}:00.000Z`;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Someone whose shift starts as the test does. */
export async function addWorkerOnShift(firm: Firm) {
  const worker = await firm.addPerson('employee', { name: 'Amira Haddad' });
  await planShift(firm, worker, '2027-01-14 20:00 23:00');
  return worker;
}

export function keptOnDevice() {
  return new Promise<string>((resolve) => {
    const opening = indexedDB.open('timesheet');
    // Opened before the app has created it, the database would be left without its tables.
    opening.addEventListener('upgradeneeded', () => opening.transaction.abort());
    opening.addEventListener('error', (event) => {
      event.preventDefault();
      resolve('');
    });
    opening.addEventListener('success', () => {
      const reading = opening.result.transaction('kv').objectStore('kv').getAll();
      reading.addEventListener('success', () => resolve(JSON.stringify(reading.result)));
    });
  });
}

/** Has a long timeout, because the worker first caches the whole app. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 60_000 },
  );
}

/** Cuts the network once the app is installed and has kept each of these texts. */
export async function goOffline(page: Page, kept = ['/clock/plan', '/clock/entries']) {
  await waitForServiceWorker(page);
  for (const text of kept) await expect.poll(() => page.evaluate(keptOnDevice)).toContain(text);
  await page.context().setOffline(true);
}

/** Closes the app, and starts it again on the same device. */
export async function restart(page: Page, path = '/app') {
  const device = page.context();
  await page.close();
  const reopened = await device.newPage();
  await reopened.goto(path);
  return reopened;
}

export async function entriesOf(firm: Firm) {
  return (await firm.admin.api(entryRoutes.list, { query: {} })).items;
}

/** `08:00-16:00`: punches fall some seconds after the time that a test sets. */
export const timesOf = ({ clockIn, clockOut }) =>
  `${clockIn.slice(11, 16)}-${clockOut?.slice(11, 16) ?? ''}`;
