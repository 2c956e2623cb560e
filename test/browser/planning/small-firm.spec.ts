import { clientRoutes } from '@timesheet/core/api/clients';
import { peopleRoutes } from '@timesheet/core/api/people';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { missionRoutes } from '@timesheet/core/api/missions';
import { createFirm } from '../../support/firm';
import { mainMenu } from '../support/accounts';
import { expect, test as baseTest } from '../support/fixtures';
import { button } from './board';

const test = baseTest.extend({
  firm: async ({ server }, use) => use(await createFirm(server, { mode: 'direct' })),
});

test('Clients and Billing join the menu with the first client', async ({ firm, open }) => {
  const page = await open(firm.admin);
  const clientLinks = mainMenu(page).getByRole('link', { name: /Clients|Billing/ });
  await expect(page.getByRole('group', { name: 'Get started' })).toBeVisible();
  await expect(clientLinks).toHaveCount(0);

  await firm.admin.api(clientRoutes.create, { body: { name: 'Kestrel' } });

  await expect(clientLinks).toHaveText(['Billing', 'Clients']);
});

test('the site form has a picker only for the kinds of record that exist', async ({
  firm,
  open,
}) => {
  await firm.admin.api(segmentRoutes.create, { body: { name: 'Offices', code: 'OF' } });

  const page = await open(firm.admin, '/app/sites?add=1');

  await expect(page.getByRole('combobox', { name: 'Cost segment' })).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Client' })).toBeHidden();
});

test('the client role is not offered without a client', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/people?add=1');

  await page.getByRole('dialog').getByRole('combobox', { name: 'Role' }).click();

  await expect(page.getByRole('option')).toHaveText([
    /^Employee/,
    /^Manager/,
    /^Payroll/,
    /^Admin/,
  ]);
});

test('the shift form gains its mission picker with the first mission', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/schedule?add=1');
  const pickers = page.getByRole('dialog', { name: 'Add shift' }).getByRole('combobox');
  await expect(pickers).toHaveText(['Nobody: an open shift', 'Depot']);

  await firm.admin.api(missionRoutes.create, { body: { siteId: firm.site.id, title: 'Windows' } });

  await expect(pickers).toHaveText(['Nobody: an open shift', 'Depot', 'No mission']);
});

test('the site filter appears with the second site', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/schedule');
  const siteFilter = page.getByRole('combobox', { name: 'Site' });
  await expect(page.getByRole('grid')).toBeVisible();
  await expect(siteFilter).toBeHidden();

  await firm.addSite({ name: 'Yard' });

  await expect(siteFilter).toHaveText('All sites');
});

test('the checklist opens the form for the first shift', async ({ firm, open }) => {
  const page = await open(firm.admin);
  const form = page.getByRole('dialog', { name: 'Add shift' });

  await page.getByRole('button', { name: /^Plan a shift/ }).click();
  await button(form, 'Save and publish').click();

  await expect(form).toBeHidden();
  await expect(page.getByRole('grid')).toContainText('09:00–17:00');
});

test('the checklist offers to invite the people who were only added', async ({ firm, open }) => {
  await firm.admin.api(peopleRoutes.create, { body: { name: 'Ana', role: 'employee' } });

  const page = await open(firm.admin);

  const checklist = page.getByRole('group', { name: 'Get started' });
  await expect(button(checklist, 'Invite all (1)')).toBeVisible();
});
