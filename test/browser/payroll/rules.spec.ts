import { createPayrollFirm } from '../../support/payroll';
import { submitDialog } from '../support/dialog';
import { expect, test } from '../support/fixtures';

test('an admin chooses and edits rules, and sees them in attendance, payroll and the dashboard', async ({
  server,
  open,
}) => {
  const firm = await createPayrollFirm(server);
  const [ann, bob] = [await firm.hire('Ann Lee'), await firm.hire('Bob Roy')];
  for (const person of [ann, bob])
    await firm.submitted(person, '2027-01-12 11:00 23:00', { breakMin: 60 });
  await firm.period('2027-01-11', '2027-01-17');

  const page = await open(firm.admin, '/app/settings/rules');
  const choose = async (set: string) => {
    await page.getByRole('combobox', { name: 'Rule set' }).click();
    await page.getByRole('option', { name: set, exact: true }).click();
  };
  await choose('France');
  await page.getByRole('button', { name: 'Use for the company' }).click();
  await expect(page.getByText('The company’s set')).toBeVisible();

  const firstThreshold = page
    .getByRole('group', { name: 'In a week', exact: true })
    .getByRole('textbox')
    .first();
  await firstThreshold.fill('50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Each threshold must be higher')).toBeVisible();
  await firstThreshold.fill('10');
  await page.getByRole('textbox', { name: 'Night starts' }).fill('8pm');
  await page.getByRole('textbox', { name: 'Extra pay at night' }).fill('20');
  await page.getByLabel('Another date').fill('2027-01-12');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Edited')).toBeVisible();

  await page.goto(`/app/people/${bob.id}`);
  await page.getByRole('button', { name: 'Choose rules' }).click();
  await choose('No rules');
  await submitDialog(page, 'Working-time rules');

  await page.goto('/app/attendance');
  await expect(page.getByRole('row', { name: /Ann Lee/ })).toContainText('Day too long');
  await expect(page.getByRole('row', { name: /Bob Roy/ })).not.toContainText('Day too long');
  await page.getByText('Day too long').click();
  await expect(page.getByText('11 h of work in one day; the limit is 10 h.')).toBeVisible();

  await page.goto('/app/payroll');
  await expect(
    page.getByRole('row', { name: /Ann Lee.* 10\.00 1\.00 3\.00 11\.00 11\.00 €20\.00 €237\.00/ }),
  ).toBeVisible();
  await expect(page.getByText('€440.00 base + €17.00 premiums = €457.00')).toBeVisible();

  await page.goto('/app/dashboard');
  await expect(page.getByText('Premiums add €17.00 to the actual cost')).toBeVisible();
});
