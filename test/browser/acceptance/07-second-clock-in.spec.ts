import { addWorkerOnShift, button, entriesOf } from '../support/field';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('7. with an entry open, Clock in is blocked with a message, on every device', async ({
  firm,
  open,
}) => {
  const worker = await addWorkerOnShift(firm);
  const phone = await open(worker, '/app', { ...PHONE, ...ON_SITE });
  await button(phone, 'Clock in').click();

  for (const device of [phone, await open(worker)]) {
    await expect(device.getByText('Clocked in at 20:00')).toBeVisible();
    await button(device, 'Clock in, 20:00–23:00').click();
    await expect(device.getByRole('alert')).toContainText('Already clocked in');
  }
  expect(await entriesOf(firm)).toMatchObject([{ status: 'open' }]);
});
