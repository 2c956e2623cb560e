import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { planShift } from '../../support/planning';
import {
  addWorkerOnShift,
  at,
  button,
  entriesOf,
  FIELD_PHONE,
  goOffline,
  timesOf,
} from '../support/field';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('a reminder comes offline when the shift has ended, and goes with the clock-out', async ({
  firm,
  open,
}) => {
  const phone = await open(await addWorkerOnShift(firm), '/app', {
    ...FIELD_PHONE,
    permissions: ['notifications'],
  });
  const notified = () =>
    phone.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
    );
  await goOffline(phone);
  await button(phone, 'Clock in').click();
  await expect(button(phone, 'Clock out')).toBeEnabled();

  await phone.clock.fastForward('03:16:00');
  await phone.getByRole('link', { name: 'Hours' }).click();
  await expect(phone.getByRole('alert')).toContainText('You are still clocked in');
  await expect.poll(notified).toEqual(['Your shift ended at 23:00.']);
  await button(phone, 'Open').click();
  await button(phone, 'I left earlier').click();
  await button(phone, 'Save').click();
  await expect(phone.getByText('Clocked out at 23:00')).toBeVisible();
  await expect.poll(notified).toEqual([]);
});

test('a forgotten clock-out takes two taps, and the new day starts at the first', async ({
  firm,
  open,
  setTime,
}) => {
  const worker = await firm.addPerson('employee');
  const monday = await planShift(firm, worker, '2027-01-11 09:00 17:00');
  await planShift(firm, worker, '2027-01-12 09:00 17:00');
  await firm.punch(worker, { clockIn: monday.start, shiftId: monday.id });
  await setTime(at('09:05', 12));
  const phone = await open(worker, '/app', { ...PHONE, ...ON_SITE });
  await expect(
    phone.getByText('Your clock has been running since Mon 11 Jan, 09:00'),
  ).toBeVisible();

  await button(phone, 'Clock in').click();
  await expect(phone.getByRole('textbox', { name: 'End time' })).toHaveValue('17:00');
  await setTime(at('09:07', 12));
  await button(phone, 'Save').click();

  await expect
    .poll(async () => (await entriesOf(firm)).map(timesOf))
    .toEqual(['09:00-17:00', '09:05-']);
  expect((await entriesOf(firm))[0]).toMatchObject({ workedMin: 480, flags: ['typed_end'] });
});

test('a worker claims a missed shift offline, is told of a change and a rejection, and resubmits', async ({
  firm,
  open,
}) => {
  const worker = await firm.addPerson('employee');
  const manager = await firm.addPerson('manager', { name: 'Paul Garnier' });
  const shift = await planShift(firm, worker, '2027-01-13 09:00 17:00', { breakMin: 60 });
  const phone = await open(worker, '/app/hours', PHONE);
  await button(phone, 'Add missed hours').click();
  await phone.context().setOffline(true);
  await phone.getByLabel('What happened?').fill('Flat battery');
  await button(phone, 'Send to my manager').click();
  await expect(button(phone, /Wed 13 Jan/)).toContainText(/7.00\sh.*Pending sync/);
  await phone.context().setOffline(false);
  await expect
    .poll(() => entriesOf(firm))
    .toMatchObject([
      { shiftId: shift.id, workedMin: 420, flags: ['claimed'], note: 'Flat battery' },
    ]);

  async function asManager(route, body) {
    const [{ id, version }] = await entriesOf(firm);
    await manager.api(route, { params: { id }, body: { version, ...body } });
  }
  await phone.getByRole('link', { name: 'Home' }).click();
  await asManager(entryRoutes.correct, {
    clockOut: at('16:00', 13),
    reason: 'The gate log says 16:00',
  });
  await expect(phone.getByText('Paul Garnier changed your hours of Wed 13 Jan')).toBeVisible();
  await expect(
    phone.getByText(/Before: 09:00–17:00.*7.00\sh\s+After: 09:00–16:00.*6.00\sh/),
  ).toBeVisible();
  await button(phone, 'Got it').click();

  await asManager(decisionRoutes.reject, { reason: 'You took no break' });
  await button(phone, 'Review').click();
  await expect(phone.getByText('Paul Garnier: “You took no break”')).toBeVisible();
  await button(phone, 'Fix and resubmit').click();
  await phone.getByRole('textbox', { name: 'Break' }).fill('0');
  await phone.getByRole('textbox', { name: 'Reason' }).fill('That is right');
  await phone.getByRole('dialog').getByRole('button', { name: 'Resubmit' }).click();
  await expect(button(phone, /Wed 13 Jan/)).toContainText(/7.00\sh.*Waiting/);
  await button(phone, /Wed 13 Jan/).click();
  await expect(phone.getByRole('dialog')).toContainText('The gate log says 16:00');
});
