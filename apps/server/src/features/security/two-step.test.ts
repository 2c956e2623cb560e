import { accountRoutes } from '@timesheet/core/api/accounts';
import { companyRoutes } from '@timesheet/core/api/company';
import { peopleRoutes } from '@timesheet/core/api/people';
import { securityRoutes } from '@timesheet/core/api/security';
import { addMinutes } from '@timesheet/core/time/instants';
import { expect, test } from 'vitest';
import {
  authenticatorOf,
  PASSWORD,
  problemOf,
  realAccounts,
} from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const { signUp, signIn, join, accept, takeMail } = realAccounts(server);

const proof = { currentPassword: PASSWORD };
const passMinutes = (minutes) => (server.clock.now = addMinutes(server.clock.now, minutes));
const signInWith = ({ user }, secondFactor) => problemOf(signIn(user.email, { secondFactor }));
const listPeople = ({ api }) => problemOf(api(peopleRoutes.list, { query: {} }));

async function turnOn({ api }) {
  const codeAt = await authenticatorOf({ api });
  const freshCode = () => codeAt(passMinutes(1));
  return {
    freshCode,
    ...(await api(securityRoutes.enableTwoStep, { body: { secondFactor: freshCode() } })),
  };
}

test('two-step sign-in is off until the password and a first code are given', async () => {
  const admin = await signUp();
  const start = (currentPassword) =>
    problemOf(admin.api(securityRoutes.startTwoStep, { body: { currentPassword } }));
  expect([await start('not it'), await start(PASSWORD)]).toEqual(['wrong_password', 'accepted']);
  const other = await signIn(admin.user.email);

  await turnOn(admin);
  expect(await signInWith(admin)).toBe('second_factor_required');
  expect(await listPeople(other)).toBe('unauthenticated');
  expect(await start(PASSWORD)).toBe('wrong_status');
});

test('an app code works once, and not after a minute and a half', async () => {
  const admin = await signUp();
  const { freshCode } = await turnOn(admin);
  const code = freshCode();
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => signInWith(admin, `${code.slice(0, 3)} ${code.slice(3)}`)),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'wrong_second_factor', 'wrong_second_factor']);
  const stale = freshCode();
  passMinutes(1.5);
  expect(await signInWith(admin, stale)).toBe('wrong_second_factor');
});

test('a recovery code works once, and renewing them voids the rest', async () => {
  const admin = await signUp();
  const {
    recoveryCodes: [first, second],
    freshCode,
  } = await turnOn(admin);
  expect(await signInWith(admin, first.toLowerCase())).toBe('accepted');
  expect(await signInWith(admin, first)).toBe('wrong_second_factor');
  const renewed = await admin.api(securityRoutes.renewRecoveryCodes, {
    body: { ...proof, secondFactor: freshCode() },
  });
  expect(await signInWith(admin, second)).toBe('wrong_second_factor');
  expect(await signInWith(admin, renewed.recoveryCodes[0])).toBe('accepted');
});

test('codes can be guessed five times in 15 minutes, and 20 times in a day', async () => {
  const admin = await signUp();
  await turnOn(admin);
  const triesInWindows = [];
  for (let window = 0; window < 5; window++) {
    const outcomes = await Promise.all(Array.from({ length: 6 }, () => signInWith(admin, 'WRONG')));
    triesInWindows.push(outcomes.filter((outcome) => outcome !== 'rate_limited').length);
    passMinutes(15);
  }
  expect(triesInWindows).toEqual([5, 5, 5, 5, 0]);
});

test('a password reset does not get round the second step', async () => {
  const admin = await signUp();
  const { freshCode } = await turnOn(admin);
  await server.api(accountRoutes.requestReset, { body: admin.user });
  const { code } = await takeMail(admin.user.email, /^Reset/);
  const reset = (secondFactor) =>
    problemOf(
      server.api(accountRoutes.resetPassword, {
        body: { code, secondFactor, password: 'walnut ferry lantern' },
      }),
    );
  expect([await reset(), await reset('WRONG')]).toEqual([
    'second_factor_required',
    'wrong_second_factor',
  ]);
  expect(await signInWith(admin, freshCode())).toBe('accepted');
  expect(await reset(freshCode())).toBe('accepted');
});

test('a new invite does not get round it either', async () => {
  const admin = await signUp();
  const worker = await join(admin, { email: null });
  await turnOn(worker);
  const { code } = await admin.api(peopleRoutes.inviteAgain, { params: worker.user });
  expect(await problemOf(accept(code))).toBe('second_factor_required');
});

test('turning it off takes both factors, or another admin, and the owner is told', async () => {
  const admin = await signUp();
  const clerk = await join(admin, { role: 'payroll' });
  const { freshCode } = await turnOn(admin);
  await turnOn(clerk);

  expect(await problemOf(admin.api(securityRoutes.resetTwoStep, { params: admin.user }))).toBe(
    'forbidden',
  );
  await admin.api(securityRoutes.resetTwoStep, { params: clerk.user });
  await takeMail(clerk.user.email, /^Two-step sign-in is off/);

  const disable = (secondFactor) =>
    problemOf(admin.api(securityRoutes.disableTwoStep, { body: { ...proof, secondFactor } }));
  expect([await disable('WRONG'), await disable(freshCode())]).toEqual([
    'wrong_second_factor',
    'accepted',
  ]);
  expect([await signInWith(admin), await signInWith(clerk)]).toEqual(['accepted', 'accepted']);
});

test('a company that requires it serves admins and payroll nothing until they have set it up', async () => {
  const admin = await signUp();
  const [clerk, manager] = [
    await join(admin, { role: 'payroll' }),
    await join(admin, { role: 'manager' }),
  ];
  const demand = () =>
    problemOf(admin.api(companyRoutes.update, { body: { twoStepRequired: true } }));
  expect(await demand()).toBe('own_two_step_first');
  await turnOn(admin);
  expect(await demand()).toBe('accepted');

  expect(await Promise.all([admin, clerk, manager].map(listPeople))).toEqual([
    'accepted',
    'two_step_required',
    'accepted',
  ]);
  expect((await clerk.api(accountRoutes.session)).user.mustSetUpTwoStep).toBe(true);
  await turnOn(clerk);
  expect(await listPeople(clerk)).toBe('accepted');
});

test('a punch arrives even from someone who has yet to set it up', async () => {
  const firm = await createFirm(server);
  await firm.inDatabase((db) =>
    db.updateTable('companies').set({ twoStepRequired: true }).execute(),
  );
  expect(await firm.punch(firm.admin, { clockIn: server.clock.now })).toMatchObject({
    status: 'open',
  });
});
