import {
  addWorkerOnShift,
  at,
  button,
  entriesOf,
  goOffline,
  restart,
  timesOf,
} from '../support/field';
import { expect, test } from '../support/fixtures';

const TABLET = {
  viewport: { width: 1024, height: 768 },
  hasTouch: true,
  serviceWorkers: 'allow' as const,
};

test('a kiosk is paired, takes PIN punches offline, throttles guesses, and hands all in once revoked', async ({
  firm,
  open,
  setTime,
}) => {
  await addWorkerOnShift(firm);
  const desk = await open(firm.admin, '/app/settings/kiosks');
  await button(desk, 'Add a kiosk').click();
  await desk.getByRole('combobox', { name: 'Site' }).click();
  await desk.getByRole('option', { name: 'Depot' }).click();
  await desk.getByRole('textbox', { name: 'Name' }).fill('Gate B');
  await button(desk, 'Save').click();
  const code = await desk.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await button(desk, 'Done').click();
  await button(desk, 'Give a PIN, Amira Haddad').click();
  const pin = await desk.getByText(/^\d{6}$/).innerText();
  await button(desk, 'Done').click();

  // Whoever sets the tablet up must not stay signed in on it.
  let tablet = await open(await firm.addPerson('admin'), '/app/kiosk', TABLET);
  await tablet.getByLabel('Pairing code').fill(code);
  await button(tablet, 'Pair this device').click();
  await expect(tablet.getByText('Tap your name')).toBeVisible();
  await expect.poll(() => tablet.context().cookies()).toEqual([]);
  await goOffline(tablet, ['pinHash']);

  tablet = await restart(tablet, '/');
  await button(tablet, /Amira Haddad/).click();
  for (const digit of pin) await button(tablet, digit).click();
  await button(tablet, 'Clock in').click();
  await expect(tablet.getByText(/^Clocked in at 20:0/)).toBeVisible();
  await button(tablet, /Amira Haddad.*On shift/).click();
  for (const complaint of [
    'Wrong PIN',
    'Wrong PIN',
    'Wrong PIN',
    'Wrong PIN',
    'Too many wrong PINs',
  ]) {
    await tablet.keyboard.type('000000');
    await expect(tablet.getByRole('alert')).toContainText(complaint);
  }

  tablet = await restart(tablet);
  await button(tablet, /Amira Haddad/).click();
  await tablet.keyboard.type(pin);
  await expect(tablet.getByRole('alert')).toContainText('Too many wrong PINs');
  await setTime(at('23:00'));
  await tablet.keyboard.type(pin);
  await button(tablet, 'Clock out').click();
  await expect(tablet.getByText('Clocked out at 23:00')).toBeVisible();
  await expect(button(tablet, '1 pending sync')).toBeVisible();

  await button(desk, 'Revoke').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(desk.getByRole('row', { name: /Gate B/ })).toContainText('Revoked');
  expect(await entriesOf(firm)).toEqual([]);
  await tablet.context().setOffline(false);
  await expect(tablet.getByText('An admin has revoked this kiosk.')).toBeVisible();
  await expect
    .poll(() => entriesOf(firm))
    .toMatchObject([{ punchedByName: 'Gate B', flags: ['revoked_kiosk'] }]);
  expect(timesOf((await entriesOf(firm))[0])).toMatch(/^20:0\d-23:00$/);
});
