import { siteRoutes } from '@timesheet/core/api/sites';
import { seriousViolations } from '../support/axe';
import { expect, test } from '../support/fixtures';

test('a dialog with a picker over 10,000 records works by keyboard alone', async ({
  firm,
  open,
}) => {
  const clients = Array.from({ length: 10_000 }, (_, index) => ({
    name: `Client ${10_000 + index}`,
  }));
  await firm.inDatabase((db) => db.insertInto('clients').values(clients).execute());
  const page = await open(firm.admin, '/app/sites');
  const { keyboard } = page;
  const add = page.getByRole('button', { name: 'Add site' });
  const editor = page.getByRole('dialog', { name: 'New site' });
  await add.press('Enter');

  await expect(editor.getByLabel('Name')).toBeFocused();
  await keyboard.press('Enter');
  await expect(editor.getByLabel('Name')).toHaveAccessibleDescription('This is required.');
  expect(await seriousViolations(page)).toEqual([]);
  await keyboard.type('Quarry');

  // Backwards from the first control, the focus stays in the dialog.
  await keyboard.press('Shift+Tab');
  await keyboard.press('Shift+Tab');
  await expect(editor.getByRole('button', { name: 'Save' })).toBeFocused();

  const picker = editor.getByRole('combobox', { name: 'Client' });
  await picker.press('ArrowDown');
  await expect(page.getByRole('option', { name: 'Client 10000' })).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await keyboard.press('Escape');
  await expect(picker).toBeFocused();
  await keyboard.press('Space');
  await expect(page.getByRole('dialog', { name: 'Client' }).getByRole('searchbox')).toBeFocused();
  await keyboard.type('client 1999');
  await expect(page.getByRole('option')).toHaveCount(10);
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await expect(picker).toBeFocused();
  await expect(picker).toHaveText('Client 19991');

  await editor.getByLabel('Name').press('Enter');
  await expect(add).toBeFocused();
  const { items } = await firm.admin.api(siteRoutes.list, { query: { search: 'Quarry' } });
  expect(items).toMatchObject([{ clientName: 'Client 19991' }]);

  await page
    .getByRole('complementary')
    .getByRole('button', { name: 'More actions' })
    .press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Make a copy' })).toBeFocused();
  expect(await seriousViolations(page)).toEqual([]);
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await expect(page.getByRole('row', { name: /Quarry/ })).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).press('Enter');
  await expect(page.getByRole('row', { name: /Quarry/ })).toBeVisible();
});
