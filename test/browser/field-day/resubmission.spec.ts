import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { at, button, entriesOf, FIELD_PHONE, goOffline, restart } from '../support/field';
import { expect, test } from '../support/fixtures';

async function createRejectedEntry(firm, worker) {
  const { id, version } = await firm.punch(worker, {
    clockIn: at('09:00', 13),
    clockOut: at('17:00', 13),
  });
  return firm.admin.api(decisionRoutes.reject, {
    params: { id },
    body: { version, reason: 'You left at 16:00' },
  });
}

async function resubmitOffline(phone) {
  await goOffline(phone);
  await button(phone, 'Fix and resubmit').click();
  const dialog = phone.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Clock-out' }).fill('16:00');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill('That is right');
  await dialog.getByRole('button', { name: 'Resubmit' }).click();
  await expect(dialog).toBeHidden();
}

test('a rejected entry is resubmitted offline, and is sent after a restart', async ({
  firm,
  open,
}) => {
  const worker = await firm.addPerson('employee');
  await createRejectedEntry(firm, worker);
  let phone = await open(worker, '/app/hours', FIELD_PHONE);
  await resubmitOffline(phone);
  phone = await restart(phone, '/app/hours');
  await expect(button(phone, /Wed 13 Jan/)).toContainText(/7.00\sh.*09:00–16:00.*Pending sync/);

  await phone.context().setOffline(false);
  await expect(button(phone, /Wed 13 Jan/)).toContainText('Waiting');
  expect(await entriesOf(firm)).toMatchObject([{ status: 'submitted', workedMin: 420 }]);
});

test('a resubmission that a manager’s correction preceded says so, and offers no retry', async ({
  firm,
  open,
}) => {
  const worker = await firm.addPerson('employee');
  const { id, version } = await createRejectedEntry(firm, worker);
  const phone = await open(worker, '/app/hours', FIELD_PHONE);
  await resubmitOffline(phone);
  await firm.admin.api(entryRoutes.correct, {
    params: { id },
    body: { version, clockOut: at('15:00', 13), reason: 'Gate log' },
  });
  await phone.context().setOffline(false);

  await phone.getByRole('link', { name: 'Home' }).click();
  await button(phone, '1 needs attention').click();
  await expect(phone.getByRole('dialog')).toContainText('changed before your correction arrived');
  await expect(button(phone, 'Try again')).toBeHidden();
});
