import {
  addWorkerOnShift,
  at,
  button,
  entriesOf,
  FIELD_PHONE,
  goOffline,
  restart,
} from '../support/field';
import { expect, test } from '../support/fixtures';

test('4. punches made offline outlive a restart, show as pending, and reach the manager on reconnecting', async ({
  firm,
  open,
  setTime,
}) => {
  let phone = await open(await addWorkerOnShift(firm), '/app', FIELD_PHONE);
  await goOffline(phone);
  await button(phone, 'Clock in').click();
  await expect(phone.getByText('You are on site')).toBeVisible();

  await setTime(at('23:00'));
  phone = await restart(phone);
  await expect(phone.getByText('Clocked in at 20:00')).toBeVisible();
  await button(phone, 'Clock out').click();
  await expect(phone.getByText('Clocked out at 23:00')).toBeVisible();

  phone = await restart(phone);
  await expect(button(phone, '1 pending sync')).toBeVisible();
  await phone.getByRole('link', { name: 'Hours' }).click();
  await expect(button(phone, /20:00–23:00/)).toContainText('Pending sync');
  expect(await entriesOf(firm)).toEqual([]);

  const desk = await open(await firm.addPerson('manager'), '/app/attendance');
  await phone.context().setOffline(false);
  await expect(desk.getByRole('row', { name: /Amira Haddad/ })).toContainText('20:00–23:00');
  await expect(button(phone, /20:00–23:00/)).toContainText('Waiting');
  expect(await entriesOf(firm)).toMatchObject([{ status: 'submitted', flags: [] }]);
});
