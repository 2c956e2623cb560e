import { peopleRoutes } from '@timesheet/core/api/people';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { planShift } from '../../support/planning';
import { downloadFrom } from '../support/download';
import { expect, PHONE, test } from '../support/fixtures';

const at = (day: number, time: string) => `2027-01-${day}T${time}:00Z`;

test('the dashboard starts at zero, follows the day live, and leads to the entries behind a figure', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/dashboard');
  const tile = (name: RegExp) => page.getByRole('button', { name });
  await expect(tile(/^Hours/)).toContainText('0.00 h');
  await expect(tile(/^Cost/)).toContainText('€0');

  const docks = await firm.admin.api(segmentRoutes.create, { body: { name: 'Docks', code: 'D' } });
  const yard = await firm.addSite({ name: 'Yard', segmentId: docks.id });
  const [amira, bastien] = [
    await firm.addPerson('employee', { name: 'Amira' }),
    await firm.addPerson('employee', { name: 'Bastien' }),
  ];
  for (const { id } of [amira, bastien]) {
    await firm.admin.api(peopleRoutes.update, { params: { id }, body: { hourlyCost: '20' } });
  }
  const shift = await planShift(firm, amira, '2027-01-13 09:00 17:00', { siteId: yard.id });
  await firm.punch(amira, {
    siteId: yard.id,
    shiftId: shift.id,
    clockIn: at(13, '09:00'),
    clockOut: at(13, '18:00'),
  });
  await firm.punch(bastien, { clockIn: at(12, '09:00'), clockOut: at(12, '11:00') });
  await planShift(firm, bastien, '2027-01-14 19:00 23:00');

  const rightNow = page.getByRole('group', { name: 'Right now' });
  await expect(rightNow).toContainText(/Bastien.*No punch received/);
  await firm.punch(bastien, { clockIn: at(14, '19:55') });
  await expect(rightNow).toContainText(/Bastien.*since 19:55/);
  await expect(tile(/^Hours/)).toContainText(/11\.00.h.*vs 8\.00 planned/);
  await expect(page.getByRole('group', { name: 'Cumulative cost' })).toContainText(
    /Actual €220.*Projected €300.*Forecast €240/,
  );

  await page.getByRole('combobox', { name: 'Site' }).click();
  await page.getByRole('option', { name: 'Yard' }).click();
  await expect(tile(/^Cost/)).toContainText('€180');
  await page.getByRole('tab', { name: 'By person' }).click();
  await expect(page).toHaveURL(/by=person/);
  await page.reload();
  await expect(page.getByRole('row', { name: /Amira/ })).toContainText(/9\.00.h.*100%.*€180\.00/);
  await expect(page.getByRole('row', { name: /Bastien/ })).toBeHidden();

  await page.getByRole('button', { name: 'Export' }).click();
  const { bytes } = await downloadFrom(page.getByRole('menuitem', { name: 'By segment' }));
  expect(bytes.toString()).toContain('Docks,8.00,9.00,');

  await page.goto('/app/dashboard');
  await page
    .getByRole('group', { name: 'Cost by segment' })
    .getByRole('button', { name: /Unassigned/ })
    .click();
  await expect(page.getByRole('row', { name: /Bastien/ })).toContainText('2.00 h');
  await expect(page.getByRole('row', { name: /Amira/ })).toBeHidden();
});

test('Home leads a manager to what awaits them, and Activity tells who did what', async ({
  firm,
  open,
}) => {
  const manager = await firm.addPerson('manager', { name: 'Paul' });
  const [amira, bastien] = [
    await firm.addPerson('employee', { name: 'Amira' }),
    await firm.addPerson('employee', { name: 'Bastien' }),
  ];
  await firm.punch(amira, { clockIn: at(13, '09:00'), clockOut: at(13, '17:00') });
  await planShift(firm, bastien, '2027-01-18 09:00 17:00');

  const page = await open(manager, '/app', PHONE);
  await page.getByRole('button', { name: '1 entry to validate' }).click();
  await page.getByRole('button', { name: 'Validate', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.goto('/app/dashboard/activity');
  const events = page.getByRole('button', { name: /Depot/ });
  await expect(events).toHaveText([
    /Paul validated an entry/,
    /Bastien · 1 shift added/,
    /Amira clocked in and out/,
  ]);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('combobox', { name: 'Person' }).click();
  await page.getByRole('option', { name: 'Amira' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(events).toHaveCount(2);
  await page.getByRole('tab', { name: 'Punches' }).click();
  await expect(events).toHaveText([/Amira clocked in and out/]);
});

test('a company with no client or segment has no dashboard tab for them', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/dashboard');
  await expect(page.getByRole('group', { name: 'Cumulative cost' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Overview', 'By person', 'By site']);

  await firm.admin.api(segmentRoutes.create, { body: { name: 'Docks', code: 'D' } });
  await expect(page.getByRole('tab')).toHaveText([
    'Overview',
    'By person',
    'By site',
    'By segment',
  ]);
});

test('a company with no segment sees its cost by site', async ({ firm, open }) => {
  const amira = await firm.addPerson('employee');
  await firm.admin.api(peopleRoutes.update, { params: amira, body: { hourlyCost: '20' } });
  await firm.punch(amira, { clockIn: at(12, '09:00'), clockOut: at(12, '11:00') });

  const page = await open(firm.admin, '/app/dashboard');
  await expect(page.getByRole('group', { name: 'Cost by site' })).toContainText('Depot€40');
});
