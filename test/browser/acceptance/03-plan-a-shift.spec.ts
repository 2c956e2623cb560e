import { button } from '../planning/board';
import { choose } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';

test('check 3: a shift of 09:00–17:00 with a 60-minute break shows to the employee as 7.00 h planned', async ({
  firm,
  open,
}) => {
  const employee = await open(
    await firm.addPerson('employee', { name: 'Amira' }),
    '/app/schedule',
    PHONE,
  );
  await expect(employee.getByText('No shifts this week')).toBeVisible();

  const manager = await open(await firm.addPerson('manager'), '/app/schedule');
  await button(manager, 'Add shift').click();
  const form = manager.getByRole('dialog', { name: 'Add shift' });
  await choose(manager, 'Person', 'Amira');
  await form.getByLabel('Date').fill('2027-01-15');
  await form.getByLabel('Start').fill('9');
  await form.getByLabel('End').fill('5 pm');
  await form.getByLabel('Break').fill('60');
  await button(form, 'Save and publish').click();

  await expect(
    employee.getByRole('button', { name: /09:00–17:00.*7\.00\sh.*Depot/ }),
  ).toBeVisible();
  await expect(employee.getByText('7.00 h planned')).toBeVisible();
});
