import { newAddress, PASSWORD, realAccounts } from '../../support/accounts';
import { field, mainMenu, press } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('check 1: signing up a company lands its admin on Home, with every list empty', async ({
  server,
  open,
}) => {
  const email = newAddress();
  const page = await open(null, '/', { timezoneId: 'Europe/London' });
  await press(page, 'Create a company');
  await field(page, 'Company name').fill('Harbour Cleaning');
  await field(page, 'Your name').fill('Ada Moss');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create company');

  const checklist = page.getByRole('group', { name: 'Get started' });
  await expect(checklist).toContainText('0 of 4 done');
  await expect(checklist).toContainText('Europe/London · GBP · working-time rules: Great Britain');
  await expect(page).toHaveURL(/\/app$/);

  const visit = (name) => mainMenu(page).getByRole('link', { name }).click();
  for (const [name, emptyWords] of [
    ['Sites', 'No sites yet – add one'],
    ['Schedule', 'Every shift takes place at a site'],
    ['Attendance', 'Nothing to validate'],
    ['Missions', 'No missions yet'],
    ['Messages', 'No messages yet'],
    ['Payroll', 'No pay periods yet'],
  ]) {
    await visit(name);
    await expect(page.getByText(emptyWords)).toBeVisible();
  }
  await visit('Settings');
  await page.getByRole('button', { name: /^Clients/ }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await visit('People');
  await expect(page.getByRole('row')).toHaveText([/^Name/, /Ada Moss/]);

  await visit('Home');
  await expect(page.getByText('Confirm your e-mail address')).toBeVisible();
  await page.goto((await realAccounts(server).takeMail(email, /^Confirm/)).link);
  await press(page, 'Confirm');
  await expect(checklist).toBeVisible();
  await expect(page.getByText('Confirm your e-mail address')).toBeHidden();
});
