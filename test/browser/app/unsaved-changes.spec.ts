import type { Page } from '@playwright/test';
import { planShift } from '../../support/planning';
import { field, press } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { expect, PHONE, test } from '../support/fixtures';

const QUESTION = 'Discard your changes?';

function clickMenuLink(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

function expectScreen(page: Page, name: string) {
  return expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

function getNameField(page: Page) {
  return field(page, 'Company name');
}

/** Opens Settings from People, so that the browser's history has a previous entry. */
async function editCompanyName(page: Page) {
  await clickMenuLink(page, 'People');
  await expectScreen(page, 'People');
  await clickMenuLink(page, 'Settings');
  await getNameField(page).fill('Brightside');
}

test('“Keep editing” cancels a menu link and keeps the input', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/settings/rules?set=france');
  await field(page, 'Night starts').fill('20:00');
  await clickMenuLink(page, 'People');
  await submitDialog(page, QUESTION, 'Keep editing');

  await expect(field(page, 'Night starts')).toHaveValue('20:00');
});

test('“Discard” follows the menu link', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await clickMenuLink(page, 'Sites');
  await submitDialog(page, QUESTION, 'Discard');

  await expectScreen(page, 'Sites');
  await expect(page).toHaveURL('/app/sites');
});

test('saved rules are left without a question', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/settings/rules?set=france');
  await field(page, 'Night starts').fill('8pm');
  await field(page, 'Night starts').press('Enter');
  await expect(page.getByText('Rules saved.')).toBeVisible();
  await clickMenuLink(page, 'People');

  await expectScreen(page, 'People');
});

test('saved settings are left without a question', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await press(page, 'Save');
  await expect(page.getByText('Settings saved.')).toBeVisible();
  await clickMenuLink(page, 'Sites');

  await expectScreen(page, 'Sites');
});

test('“Keep editing” cancels the browser’s Back and restores the URL', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await page.goBack();
  await submitDialog(page, QUESTION, 'Keep editing');

  await expect(getNameField(page)).toHaveValue('Brightside');
  await expect(page).toHaveURL('/app/settings');
});

test('“Discard” completes the browser’s Back', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await page.goBack();
  await submitDialog(page, QUESTION, 'Discard');

  await expectScreen(page, 'People');
  await expect(page).toHaveURL('/app/people');
});

test('the browser asks before it closes a page with unsaved input', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
});

test('an editor covered by a linked screen keeps its input', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await page.getByRole('button', { name: /^Audit/ }).click();
  await expect(page).toHaveURL(/activity/);
  await page.goBack();

  await expect(getNameField(page)).toHaveValue('Brightside');
});

test('signing out with unsaved input asks once', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await editCompanyName(page);
  await page.getByRole('button', { name: `${firm.admin.name},` }).click();
  await press(page, 'Sign out');
  await submitDialog(page, QUESTION, 'Discard');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/app');
});

test('the browser’s Back asks before it discards a dialog’s input', async ({ firm, open }) => {
  const page = await open(firm.admin);
  await clickMenuLink(page, 'Missions');
  await page.getByRole('button', { name: 'Add mission' }).first().click();
  await field(page, 'Title').fill('Picking');
  await page.goBack();
  await submitDialog(page, QUESTION, 'Keep editing');

  await expect(field(page, 'Title')).toHaveValue('Picking');
});

test('Back asks before it discards hours edited in Fill from the plan', async ({ firm, open }) => {
  const worker = await firm.addPerson('employee', { name: 'Amira' });
  await planShift(firm, worker, '2027-01-12 09:00 17:00');
  const page = await open(firm.admin, '/app/attendance/fill', PHONE);
  await page.getByRole('button', { name: /^Tue 12/ }).click();
  await field(page, 'Clock-out').fill('18');
  await submitDialog(page, 'Amira', 'Apply');
  await press(page, 'Back');
  await submitDialog(page, QUESTION, 'Keep editing');

  await expect(page.getByRole('button', { name: 'Tue 12 · 09:00–18:00' })).toBeVisible();
});

test('the menu asks before it discards cells pasted for an import', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/import');
  await page.getByRole('textbox').fill('Ann Lee');
  await clickMenuLink(page, 'Sites');
  await submitDialog(page, QUESTION, 'Keep editing');

  await expect(page.getByRole('textbox')).toHaveValue('Ann Lee');
});
