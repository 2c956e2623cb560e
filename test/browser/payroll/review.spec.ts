import { createPayrollFirm } from '../../support/payroll';
import { field } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { expect, PHONE, test } from '../support/fixtures';
import type { WebServer } from '../support/web-server';

async function createOpenPeriod(server: WebServer) {
  const firm = await createPayrollFirm(server);
  const [ann, bob] = [await firm.hire('Ann Lee'), await firm.hire('Bob Roy')];
  await firm.validated(ann, '2027-01-05 09:00 17:00');
  await firm.validated(bob, '2027-01-05 09:00 12:00');
  const period = await firm.period('2027-01-04', '2027-01-10');
  return { clerk: firm.clerk, ann, path: `/app/payroll/${period.id}` };
}

test('all missing payroll numbers are entered in one form', async ({ server, open }) => {
  const { clerk, path } = await createOpenPeriod(server);
  const page = await open(clerk, path);
  await page.getByRole('button', { name: /2 people with no payroll number/ }).click();
  await field(page, 'Ann Lee').fill('17');
  await field(page, 'Bob Roy').fill('18');
  await submitDialog(page, 'Payroll numbers');

  await expect(page.getByText('Everyone has a payroll number')).toBeVisible();
});

test('a duplicate payroll number is reported beside its field', async ({ server, open }) => {
  const { clerk, path } = await createOpenPeriod(server);
  const page = await open(clerk, path);
  await page.getByRole('button', { name: /2 people with no payroll number/ }).click();
  await field(page, 'Ann Lee').fill('17');
  await field(page, 'Bob Roy').fill('17');
  await field(page, 'Bob Roy').press('Enter');

  await expect(field(page, 'Bob Roy')).toHaveAccessibleDescription(
    'Someone else has this payroll number.',
  );
});

test('the person panel steps to the next person', async ({ server, open }) => {
  const { clerk, ann, path } = await createOpenPeriod(server);
  const page = await open(clerk, `${path}?person=${ann.id}`);
  await page.getByRole('button', { name: 'Next person' }).click();

  await expect(page.getByRole('complementary', { name: 'Bob Roy' })).toContainText(
    'Total cost€60.00',
  );
});

test('the person sheet leads to that person’s entries on a phone', async ({ server, open }) => {
  const { clerk, ann, path } = await createOpenPeriod(server);
  const page = await open(clerk, `${path}?person=${ann.id}`, PHONE);
  await submitDialog(page, 'Ann Lee', 'View entries');

  await expect(page.getByRole('heading', { name: 'Attendance' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tue 5 Jan/ })).toHaveText([/Ann Lee/]);
});

test('the first period is proposed around the earliest entry', async ({ server, open }) => {
  const firm = await createPayrollFirm(server);
  await firm.validated(await firm.hire('Ann Lee'), '2026-12-08 09:00 17:00');
  const page = await open(firm.clerk, '/app/payroll');
  await page.getByRole('button', { name: 'New period' }).click();

  await expect(page.getByLabel('First day')).toHaveValue('2026-12-01');
});
