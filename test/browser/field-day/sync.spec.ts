import { peopleRoutes } from '@timesheet/core/api/people';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { addWorkerOnShift, at, button, entriesOf, timesOf } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

async function clockInOffline(phone) {
  await expect(button(phone, 'Clock in')).toBeEnabled();
  await phone.context().setOffline(true);
  await button(phone, 'Clock in').click();
  await expect(phone.getByText(/^Clocked in at/)).toBeVisible();
}

test('a punch is confirmed only once its transaction has committed', async ({ firm, open }) => {
  const phone = await open(await addWorkerOnShift(firm), '/app', PHONE);
  const confirmation = phone.getByTestId('punch-confirmation');
  await expect(button(phone, 'Clock in')).toBeEnabled();
  // Keeps a write transaction open, behind which the punch's transaction must queue.
  const blocker = await phone.evaluateHandle(async () => {
    const opening = indexedDB.open('timesheet');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.transaction('outbox', 'readwrite').objectStore('outbox');
    const state = { isBlocking: true };
    function keepTransactionOpen() {
      if (state.isBlocking) store.count().addEventListener('success', keepTransactionOpen);
    }
    keepTransactionOpen();
    return state;
  });
  // With the clock paused, a confirmation stays until the test has seen it.
  await phone.clock.pauseAt(at('20:05'));

  await button(phone, 'Clock in').click();
  await expect(confirmation).toBeHidden();
  await blocker.evaluate((state) => void (state.isBlocking = false));
  await expect(confirmation).toHaveText('Saved');
});

test('with no GPS fix, Clock out tapped three times gives one clock-out and no new entry', async ({
  firm,
  open,
  setTime,
}) => {
  const phone = await open(await addWorkerOnShift(firm), '/app', PHONE);
  await phone.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await button(phone, 'Clock in').click();
  await expect(phone.getByText('Finding your position…')).toBeVisible();
  await phone.context().setOffline(true);

  await setTime(at('23:00'));
  await button(phone, 'Clock out').click({ clickCount: 3, delay: 40 });
  await expect(phone.getByText('Clocked out at 23:00')).toBeVisible();
  await setTime(at('23:40'));
  await phone.context().setOffline(false);
  await expect(phone.getByText('Waiting')).toBeVisible();
  expect((await entriesOf(firm)).map(timesOf)).toEqual(['20:00-23:00']);
});

test('two tabs share one clock offline, and the one that is left sends for both', async ({
  firm,
  open,
}) => {
  const first = await open(await addWorkerOnShift(firm));
  const second = await first.context().newPage();
  await second.goto('/app');
  for (const tab of [first, second]) await expect(button(tab, 'Clock in')).toBeEnabled();
  await first.context().setOffline(true);

  await button(second, 'Clock in').click();
  await button(first, 'Clock out').click();
  await expect(second.getByText(/^Clocked out at/)).toBeVisible();
  await first.close();
  await second.context().setOffline(false);
  await expect.poll(() => entriesOf(firm)).toMatchObject([{ status: 'submitted' }]);
});

test('a store that fails at the commit says so, and shows no punch as saved', async ({
  firm,
  open,
}) => {
  const phone = await open(await addWorkerOnShift(firm), '/app', PHONE);
  await expect(button(phone, 'Clock in')).toBeEnabled();
  await phone.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putThenAbort(value) {
      const request = put.call(this, value);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });

  await button(phone, 'Clock in').click();
  await expect(phone.getByRole('alert')).toContainText('Not saved: this device’s storage is full');
  await expect(phone.getByText(/Clocked in at|pending sync/)).toHaveCount(0);
  expect(await entriesOf(firm)).toEqual([]);
});

test('signing out with an unsent punch warns, keeps it readable, and sends it at the next sign-in', async ({
  firm,
  open,
  server,
}) => {
  const [email, password] = [`${crypto.randomUUID()}@example.com`, 'seven green lorries'];
  const { code } = await firm.admin.api(peopleRoutes.invite, {
    body: { name: 'Amira Haddad', email, role: 'employee' },
  });
  const phone = await open(
    await server.api(accountRoutes.acceptInvite, { body: { code, password } }),
    '/app',
    PHONE,
  );
  await phone.route('**/time-entries/*', (route) =>
    route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await expect(phone.getByText('No shift today')).toBeVisible();
  await button(phone, 'Clock in').click();
  await phone.getByRole('option', { name: /Depot/ }).click();
  await expect(button(phone, '1 pending sync')).toBeVisible();

  await phone.getByRole('link', { name: 'More' }).click();
  await button(phone, 'Sign out').click();
  await expect(phone.getByText('1 record is not sent yet')).toBeVisible();
  await button(phone, 'Sign out anyway').click();
  await button(phone, 'Show').click();
  await expect(phone.getByRole('dialog')).toContainText('Amira Haddad · Depot');
  await button(phone, 'Close').click();

  await phone.unrouteAll();
  await phone.getByLabel('E-mail or sign-in name').fill(email);
  await phone.getByLabel('Password', { exact: true }).fill(password);
  await button(phone, 'Sign in').click();
  await expect
    .poll(() => entriesOf(firm))
    .toMatchObject([{ userName: 'Amira Haddad', status: 'open' }]);
});

test('someone deactivated while offline hands in their hours, flagged, and is then signed out', async ({
  firm,
  open,
}) => {
  const worker = await addWorkerOnShift(firm);
  const phone = await open(worker, '/app', PHONE);
  await clockInOffline(phone);
  await button(phone, 'Clock out').click();
  await expect(phone.getByText(/^Clocked out at/)).toBeVisible();
  await firm.admin.api(peopleRoutes.update, { params: worker, body: { active: false } });
  await phone.context().setOffline(false);

  await expect(button(phone, 'Sign in')).toBeVisible();
  expect(await entriesOf(firm)).toMatchObject([
    { status: 'submitted', flags: expect.arrayContaining(['after_deactivation']) },
  ]);
});

test('a clock-in that another device beat needs attention, and is sent once the first is closed', async ({
  firm,
  open,
}) => {
  const worker = await addWorkerOnShift(firm);
  const phone = await open(worker, '/app', PHONE);
  await clockInOffline(phone);
  await firm.punch(worker, { clockIn: at('08:00') });
  await phone.context().setOffline(false);

  await button(phone, '1 needs attention').click();
  await expect(phone.getByRole('dialog')).toContainText('Another device clocked in first');
  await button(phone, 'Close').click();
  await button(phone, 'Set the end time').click();
  await phone.getByRole('textbox', { name: 'End time' }).fill('12');
  await button(phone, 'Save').click();

  await expect
    .poll(async () => (await entriesOf(firm)).map(timesOf))
    .toEqual(['08:00-12:00', '20:00-']);
  await expect(button(phone, /attention/)).toHaveCount(0);
});
