import { missionRoutes } from '@timesheet/core/api/missions';
import { planShift } from '../../support/planning';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('a manager writes a mission, an employee ticks it offline, and its progress follows live', async ({
  firm,
  open,
  setTime,
}) => {
  const office = await open(await firm.addPerson('manager'), '/app/missions');
  await expect(office.getByText('No missions yet')).toBeVisible();
  await office.getByRole('button', { name: 'Add mission' }).click();
  await expect(office.getByRole('combobox', { name: 'Site' })).toHaveText('Depot');
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByText('This is required.')).toBeVisible();
  await office.getByRole('textbox', { name: 'Title' }).fill('Stand build');
  await office.getByRole('textbox', { name: 'Planned hours' }).fill('8');
  await office.getByRole('textbox', { name: 'Instructions' }).fill('Helmets stay on.');
  await office.getByRole('button', { name: 'Add task' }).click();
  for (const [index, label] of ['Sweep up', 'Raise the frame'].entries()) {
    await expect(office.getByRole('textbox', { name: `Task ${index + 1}` })).toBeFocused();
    await office.keyboard.type(`${label}\n`);
  }
  await office.getByRole('checkbox', { name: 'On every shift' }).first().click();
  await office.getByRole('button', { name: 'Actions for task 2' }).click();
  await office.getByRole('menuitem', { name: 'Move up' }).click();
  await office.getByRole('button', { name: 'Save' }).click();
  await office.getByText('0 of 1 done · 1 on every shift').click();

  const [mission] = (await firm.admin.api(missionRoutes.list, { query: {} })).items;
  const amira = await firm.addPerson('employee', { name: 'Amira Haddad' });
  await planShift(firm, amira, '2027-01-14 20:00 22:00', { missionId: mission.id });
  const phone = await open(amira, '/app', { ...PHONE, ...ON_SITE });
  await expect(phone.getByText('Next: Raise the frame')).toBeVisible();
  await phone.context().setOffline(true);
  await setTime('2027-01-14T20:01:00Z');
  await phone.getByRole('button', { name: 'Clock in', exact: true }).click();
  await expect(phone.getByText('Helmets stay on.')).toBeVisible();
  await phone.getByRole('checkbox', { name: 'Raise the frame' }).click();
  await phone.getByRole('checkbox', { name: 'Sweep up' }).press('Space');
  await expect(phone.getByText('2 of 2 done')).toBeVisible();
  await expect(phone.getByText('3 pending sync')).toBeVisible();
  await expect(office.getByRole('checkbox', { name: 'Raise the frame' })).not.toBeChecked();

  await phone.context().setOffline(false);
  await expect(office.getByRole('checkbox', { name: 'Raise the frame' })).toBeChecked();
  await expect(office.getByRole('group', { name: 'Latest shifts' })).toContainText('1 of 1 done');
  await office.getByRole('checkbox', { name: 'Raise the frame' }).click();
  await expect(phone.getByRole('checkbox', { name: 'Raise the frame' })).not.toBeChecked();

  await setTime('2027-01-14T22:01:00Z');
  await phone.getByRole('button', { name: 'Clock out', exact: true }).click();
  await expect(office.getByRole('group', { name: 'Hours used' })).toContainText(
    /2\.00.*8\.00.*25%/,
  );
});

test('a new mission starts at the site that the list is filtered to', async ({ firm, open }) => {
  const yard = await firm.addSite({ name: 'Yard' });
  const page = await open(firm.admin, `/app/missions?siteId=${yard.id}`);

  await page.getByRole('button', { name: 'Add mission' }).click();

  await expect(page.getByRole('dialog').getByRole('combobox', { name: 'Site' })).toHaveText('Yard');
});
