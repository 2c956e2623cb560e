import { expect, PHONE, test } from '../support/fixtures';

test('check 11: a manager’s message reaches an employee on another server within 2 s, with no refresh', async ({
  firm,
  open,
  startServer,
}) => {
  const manager = await firm.addPerson('manager', { name: 'Paul Garnier' });
  const employee = await firm.addPerson('employee', { name: 'Amira Haddad' });
  const phone = await open(employee, '/app/messages', {
    ...PHONE,
    baseURL: (await startServer()).url,
  });
  await expect(phone.getByText('No messages yet')).toBeVisible();

  const desk = await open(manager, '/app/messages');
  await desk.getByRole('button', { name: 'New message' }).first().click();
  await desk.getByRole('button', { name: 'Message Amira Haddad' }).click();
  await desk.getByRole('textbox', { name: 'Message' }).fill('Use gate B today');
  await desk.keyboard.press('Enter');

  const thread = phone.getByRole('button', { name: /Paul Garnier.*Use gate B today/ });
  await expect(thread).toBeVisible({ timeout: 2000 });
  await expect(phone.getByText('Paul Garnier: Use gate B today')).toBeVisible();

  await thread.click();
  await phone.getByRole('textbox', { name: 'Message' }).fill('Noted');
  await phone.getByRole('button', { name: 'Send' }).click();
  await expect(desk.getByRole('log').getByText('Noted')).toBeVisible({ timeout: 2000 });
});
