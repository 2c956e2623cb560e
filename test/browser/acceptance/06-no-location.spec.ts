import { addWorkerOnShift, button, entriesOf } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

test('6. with location denied, a clock-in is saved with the "no location" flag', async ({
  firm,
  open,
}) => {
  const phone = await open(await addWorkerOnShift(firm), '/app', { ...PHONE, permissions: [] });
  await expect(
    phone.getByText('Your location is read only when you clock in or out.'),
  ).toBeVisible();
  await button(phone, 'Clock in').click();
  await expect(phone.getByText('Saved with no location')).toBeVisible();
  await button(phone, 'Clock out').click();

  const desk = await open(firm.admin, '/app/attendance');
  await expect(desk.getByRole('row', { name: /Amira Haddad/ })).toContainText('No location');
  expect(await entriesOf(firm)).toMatchObject([{ inLat: null, flags: ['no_location'] }]);
});
