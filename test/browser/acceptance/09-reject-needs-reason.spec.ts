import { entryRoutes } from '@timesheet/core/api/entries';
import { field, press } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('9. a rejection without a reason is refused', async ({ firm, open }) => {
  const worker = await firm.addPerson('employee', { name: 'Amira Haddad' });
  const params = await firm.punch(worker, {
    clockIn: '2027-01-13T09:00:00Z',
    clockOut: '2027-01-13T17:00:00Z',
  });
  const page = await open(await firm.addPerson('manager'), '/app/attendance');

  await press(page, 'Reject');
  await field(page, 'Reason').fill('   ');
  await press(page, 'Reject');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  expect((await worker.api(entryRoutes.get, { params })).status).toBe('submitted');

  await field(page, 'Reason').fill('You left at 15:30');
  await press(page, 'Reject');
  await page.getByRole('tab', { name: 'Rejected' }).click();
  await expect(page.getByRole('row', { name: /Amira Haddad/ })).toContainText('You left at 15:30');
});
