import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addMinutes } from '@timesheet/core/time/instants';
import { expect, test } from 'vitest';
import {
  newAddress,
  PASSWORD,
  problemOf,
  realAccounts,
} from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const { signUp, signIn, invite, takeMail } = realAccounts(server);

const NEW_PASSWORD = 'walnut ferry lantern';
const askForReset = (email) => server.api(accountRoutes.requestReset, { body: { email } });
const reset = (code, password = NEW_PASSWORD) =>
  problemOf(server.api(accountRoutes.resetPassword, { body: { code, password } }));

async function resetMail(email) {
  await askForReset(email);
  return takeMail(email, /^Reset/);
}

test('a reset link works once, signs every device out, and the owner is told', async () => {
  const { user, api } = await signUp();
  const { code, text } = await resetMail(user.email);
  expect(text).toContain(`http://timesheet.test/app/reset?code=${code}`);
  expect(await reset(code, 'password1')).toBe('password_too_common');
  expect(await reset(code)).toBe('accepted');
  expect(await reset(code)).toBe('bad_code');

  expect(await problemOf(api(accountRoutes.session))).toBe('unauthenticated');
  expect(await problemOf(signIn(user.email))).toBe('wrong_credentials');
  expect(await problemOf(signIn(user.email, { password: NEW_PASSWORD }))).toBe('accepted');
  await takeMail(user.email, /password .* was changed/);
});

test('a reset link dies after an hour or at the next request, and no other code stands for it', async () => {
  const admin = await signUp();
  const [older, newer] = [await resetMail(admin.user.email), await resetMail(admin.user.email)];
  expect(await reset(older.code)).toBe('bad_code');
  expect(await reset((await takeMail(admin.user.email, /^Confirm/)).code)).toBe('bad_code');
  expect(await reset((await invite(admin)).code)).toBe('bad_code');
  server.clock.now = addMinutes(server.clock.now, 60);
  expect(await reset(newer.code)).toBe('bad_code');
});

test('asking for resets tells nothing about an address, and cannot flood it', async () => {
  const [{ user }, stranger] = [await signUp(), newAddress()];
  for (let n = 0; n < 6; n++)
    expect(await askForReset(user.email)).toEqual(await askForReset(stranger));
  await expect
    .poll(() => server.database.systemPool.query('SELECT FROM graphile_worker.jobs'))
    .toMatchObject({ rowCount: 0 });
  const resets = server.mailbox.messages.filter(({ subject }) => subject.startsWith('Reset'));
  expect(resets.map(({ to }) => to)).toEqual([user.email, user.email, user.email]);
});

test('changing a password takes the current one, and signs the other devices out', async () => {
  const here = await signUp();
  const there = await signIn(here.user.email);
  const pending = await resetMail(here.user.email);
  const change = (currentPassword) =>
    problemOf(
      here.api(accountRoutes.changePassword, { body: { currentPassword, password: NEW_PASSWORD } }),
    );

  expect([await change('not this one'), await change(PASSWORD)]).toEqual([
    'wrong_password',
    'accepted',
  ]);
  expect(await problemOf(here.api(accountRoutes.session))).toBe('accepted');
  expect(await problemOf(there.api(accountRoutes.session))).toBe('unauthenticated');
  expect(await reset(pending.code)).toBe('bad_code');

  for (let n = 0; n < 9; n++) await change('a guess');
  expect(await change(NEW_PASSWORD)).toBe('rate_limited');
});

test('an admin changes their own address only with their password, and the old one is told', async () => {
  const { user, api } = await signUp();
  const change = (currentPassword) =>
    problemOf(
      api(peopleRoutes.update, { params: user, body: { email: newAddress(), currentPassword } }),
    );
  expect([await change(), await change('not it'), await change(PASSWORD)]).toEqual([
    'own_email_needs_password',
    'wrong_password',
    'accepted',
  ]);
  await takeMail(user.email, /no longer uses this address/);
});
