import { unzipSync } from 'fflate';
import { givePasswords, PASSWORD } from '../../support/accounts';
import { field, press } from '../support/accounts';
import { downloadFrom } from '../support/download';
import { expect, PHONE, test } from '../support/fixtures';

async function downloadTable(page, button, table) {
  const { bytes } = await downloadFrom(page.getByRole('button', { name: button }));
  return Buffer.from(unzipSync(bytes)[`tables/${table}.csv`]).toString();
}

test('a leaver takes their data and is anonymised, then the company takes its own and closes', async ({
  firm,
  open,
}) => {
  const leaver = await firm.addPerson('employee', { name: 'Noor Haddad' });
  await givePasswords(firm);
  const entry = await firm.punch(leaver, {
    clockIn: '2027-01-11T09:00:00Z',
    clockOut: '2027-01-11T17:00:00Z',
  });
  await firm.validate(entry);

  const phone = await open(leaver, '/app/account', PHONE);
  expect(await downloadTable(phone, 'Download my data', 'time_entries')).toContain(entry.id);

  const page = await open(firm.admin, `/app/people/${leaver.id}`);
  await press(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await press(page, 'Anonymise');
  await field(page, 'Your password').fill(PASSWORD);
  await press(page, 'Anonymise');
  await expect(page.getByRole('heading', { name: /^Former employee/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeHidden();

  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Company data/ }).click();
  const people = await downloadTable(page, 'Download everything', 'users');
  expect(people).toContain('Former employee');
  expect(people).not.toContain('Noor');

  await press(page, 'Close the company');
  await field(page, 'Type “Test Firm” to confirm').fill('Test Firm');
  await field(page, 'Your password').fill(PASSWORD);
  await press(page, 'Erase everything');
  await expect(page.getByText('The company is closed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
