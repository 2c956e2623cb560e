import { gzipSync } from 'node:zlib';
import { addWorkerOnShift } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

test('an employee’s first load, typeface and data included, is under 450 kB gzipped', async ({
  firm,
  open,
}) => {
  const page = await open(await addWorkerOnShift(firm), 'about:blank', PHONE);
  const bodies = [];
  page.on('response', (response) => bodies.push(response.body()));
  await page.goto('/app', { waitUntil: 'networkidle' });
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();
  await page.evaluate(async () => (await document.fonts.load('1em "Inter Variable"')).length);

  const bytes = (await Promise.all(bodies)).reduce((sum, body) => sum + gzipSync(body).length, 0);
  expect(bytes).toBeGreaterThan(200_000);
  expect(bytes).toBeLessThan(450_000);
});
