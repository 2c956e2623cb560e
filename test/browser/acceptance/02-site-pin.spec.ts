import { siteRoutes } from '@timesheet/core/api/sites';
import { expect, test } from '../support/fixtures';

test('check 2: a site created with an address gets its pin on the map and a radius of 150 m', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/sites');
  await page.getByRole('button', { name: 'Add site' }).click();
  const editor = page.getByRole('dialog', { name: 'New site' });
  await editor.getByLabel('Name').fill('Harbour Office');
  await editor.getByLabel('Address').fill('4 quai du Port, Marseille');
  await page.keyboard.press('Tab');

  await expect(editor.getByRole('img', { name: 'Pin of Harbour Office' })).toBeInViewport();
  await expect(editor.getByLabel('Radius')).toHaveValue('150');
  await editor.getByRole('button', { name: 'Save' }).click();

  await expect(editor).toBeHidden();
  await expect(page.getByRole('img', { name: 'Pin of Harbour Office' })).toBeInViewport();
  await expect(page.getByRole('row', { name: /Harbour Office/ })).toContainText('150 m');
  const { items } = await firm.admin.api(siteRoutes.list, { query: { search: 'Harbour' } });
  expect(items).toMatchObject([
    { radiusM: 150, lat: expect.closeTo(43.3, 1), lng: expect.closeTo(5.38, 1) },
  ]);
});
