import { accountRoutes } from '@timesheet/core/api/accounts';
import { newAddress, PASSWORD, realAccounts } from '../../support/accounts';
import { choose, field, mainMenu, press } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';

test('an admin invites a manager for one site, raises their cost from a date, and deactivates them', async ({
  server,
  firm,
  open,
}) => {
  const email = newAddress();
  const page = await open(firm.admin, '/app/people');
  await press(page, 'Add a person');
  await field(page, 'Name').fill('Nadia Belkacem');
  await field(page, 'E-mail').fill(firm.admin.email);
  await choose(page, 'Role', /^Manager/);
  await choose(page, 'Sites', 'Depot');
  await page.keyboard.press('Escape');
  await field(page, 'Hourly cost').fill('28,50');
  await press(page, 'Invite');
  await expect(page.getByRole('alert')).toContainText('already has this e-mail address');
  await field(page, 'E-mail').fill(email);
  await press(page, 'Invite');
  const row = page.getByRole('row', { name: /Nadia Belkacem/ });
  await expect(row).toContainText(/Manager · 1 site.*Invited.*€28\.50/);

  const phone = await open(null, (await realAccounts(server).takeMail(email, /^Join/)).link, PHONE);
  await expect(phone.getByRole('heading', { name: 'Welcome, Nadia Belkacem' })).toBeVisible();
  await field(phone, 'New password').fill(PASSWORD);
  await press(phone, 'Join');
  await expect(mainMenu(phone)).toBeVisible();
  await expect(row).toContainText('Joined');

  await row.click();
  const cost = page.getByRole('group', { name: 'Hourly cost' });
  await cost.getByRole('button', { name: 'Change' }).click();
  await field(page, 'Amount per hour').fill('30');
  await page.getByLabel('Applies from').fill('2027-02-01');
  await press(page, 'Save');
  await expect(cost).toContainText(/From 1 Feb 2027Upcoming€30\.00.*From the startCurrent€28\.50/);

  await press(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(phone.getByText('This account has been deactivated')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
});

test('inviting the first client user offers agency mode', async ({ server, open }) => {
  const admin = await realAccounts(server).signUp();
  const page = await open(admin, '/app/clients');
  await press(page, 'Add a client');
  await field(page, 'Name').fill('Kestrel Events');
  await press(page, 'Save');
  await page.getByRole('row', { name: /Kestrel Events.*No rate/ }).click();

  await press(page, 'Invite a user');
  await field(page, 'Name').fill('Marc Delorme');
  await field(page, 'E-mail').fill(newAddress());
  await press(page, 'Invite');
  await press(page, 'Switch and continue');
  await expect(page.getByRole('group', { name: 'Client users' })).toContainText('Marc Delorme');
  expect((await admin.api(accountRoutes.session)).company.mode).toBe('agency');
});

test('an admin changes the company’s settings and keeps its cost segments', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/settings');
  await field(page, 'Company name').fill('Harbour Cleaning');
  await choose(page, 'First day of the week', 'Sunday');
  await choose(page, 'Currency', 'GBP');
  await page.getByRole('combobox', { name: 'Time zone' }).click();
  await page.keyboard.type('london');
  await page.getByRole('option', { name: 'Europe/London' }).click();
  await press(page, 'Save');
  await page.getByRole('switch', { name: 'Record location at punches' }).click();
  await expect
    .poll(async () => (await firm.admin.api(accountRoutes.session)).company)
    .toMatchObject({
      name: 'Harbour Cleaning',
      weekStartsOn: 7,
      currency: 'GBP',
      timeZone: 'Europe/London',
      locationEnabled: false,
    });

  await page.getByRole('button', { name: /^Cost segments/ }).click();
  await press(page, 'Add a segment');
  await field(page, 'Name').fill('Events');
  await field(page, 'Code').fill('EV');
  await page.keyboard.press('Enter');
  await page.getByRole('row', { name: /Events/ }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await press(page, 'Save');
  await expect(page.getByText('No cost segments yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Deactivated' }).click();
  await expect(page.getByRole('row', { name: /Events/ })).toBeVisible();
});
