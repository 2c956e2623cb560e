import { accountRoutes } from '@timesheet/core/api/accounts';
import { clientRoutes } from '@timesheet/core/api/clients';
import { companyRoutes } from '@timesheet/core/api/company';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addMinutes } from '@timesheet/core/time/instants';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import {
  newAddress,
  PASSWORD,
  problemOf,
  realAccounts,
} from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/server';
import { spend } from '../../db/throttle';
import { withCounters } from './guesses';

const server = await startTestServer();
const second = await startTestServer({
  databaseUrl: server.databaseUrl,
  settings: { signUpClosed: true },
});
const { signUp, signIn, join } = realAccounts(server);

async function attempt(email, password, remoteAddress, { app } = server) {
  const body = { email, password };
  return (await app.inject({ method: 'POST', url: '/auth/signin', body, remoteAddress }))
    .statusCode;
}

test('sign-up makes a company and its admin, with an Argon2id hash and a token of 30 days', async () => {
  const { token, user, company } = await signUp({ email: ' Ada.Moss@Example.com ' });
  expect(user).toMatchObject({ role: 'admin', email: 'ada.moss@example.com' });
  expect(company).toMatchObject({
    mode: 'direct',
    timeZone: 'UTC',
    currency: 'EUR',
    rules: 'none',
  });
  const claims = decodeJwt(token);
  expect(claims).toMatchObject({
    sub: user.id,
    companyId: company.id,
    role: 'admin',
    clientId: null,
  });
  expect(claims.exp - claims.iat).toBe(30 * 24 * 3600);
  const stored = await server.database.inCompany(company.id, (db) =>
    db.selectFrom('users').selectAll().executeTakeFirst(),
  );
  expect(stored.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('sign-up picks the working-time rules of the time zone', async () => {
  expect((await signUp({ timeZone: 'Europe/Paris' })).company.rules).toBe('france');
});

test('a server with sign-up closed says so, and still takes invites', async () => {
  const there = realAccounts(second);
  expect(await second.api(accountRoutes.service)).toMatchObject({ signUpOpen: false });
  expect(await problemOf(there.signUp())).toBe('sign_up_closed');
  expect((await there.join(await signUp())).user.role).toBe('employee');
});

test('one address signs up 1,000 companies a day at most', async () => {
  const limit = { key: 'sign-up 192.0.2.9', max: 999, windowMin: 60 };
  await withCounters(server, (counters) => spend(counters, limit, 999));
  const body = { companyName: 'New', name: 'Ada', email: newAddress(), password: PASSWORD };
  const next = async () =>
    (
      await server.app.inject({
        method: 'POST',
        url: '/auth/signup',
        body,
        remoteAddress: '192.0.2.9',
      })
    ).statusCode;
  expect([await next(), await next()]).toEqual([200, 429]);
});

test.each([
  ['seven77', 'password_too_short'],
  ['Password123', 'password_too_common'],
  ['azertyuiop', 'password_too_common'],
  ['éééééééééé', 'password_too_common'],
  ['HarbourCleaning2027!', 'password_too_common'],
  ['ada-moss-1990', 'password_too_common'],
  ['only lower case words', 'accepted'],
  ['73920184655102', 'accepted'],
  ['長い'.repeat(64), 'accepted'],
])('the password %s is %s', async (password, outcome) => {
  expect(await problemOf(signUp({ password }))).toBe(outcome);
});

test('an address fits in any letter case, and a password only exactly as chosen', async () => {
  const { user } = await signUp();
  expect((await signIn(user.email.toUpperCase())).user.id).toBe(user.id);
  for (const password of [`${PASSWORD} `, PASSWORD.toUpperCase()]) {
    expect(await problemOf(signIn(user.email, { password }))).toBe('wrong_credentials');
  }
  expect(await problemOf(signIn(newAddress()))).toBe('wrong_credentials');
});

test('a temp with several agencies chooses among those that the password fits', async () => {
  const email = newAddress();
  const [north, south] = [
    await signUp({ companyName: 'North' }),
    await signUp({ companyName: 'South' }),
  ];
  await join(north, { email });
  const atSouth = await join(south, { email });
  const elsewhere = await signUp({ email, password: 'another secret phrase' });

  const refusal = await signIn(email).catch((error) => error);
  expect([refusal.status, refusal.code]).toEqual([409, 'choose_company']);
  expect(refusal.details.companies.map(({ name }) => name)).toEqual(['North', 'South']);
  expect((await signIn(email, { companyId: south.company.id })).user.id).toBe(atSouth.user.id);
  expect(await problemOf(signIn(email, { companyId: elsewhere.company.id }))).toBe(
    'wrong_credentials',
  );

  await south.api(peopleRoutes.update, { params: atSouth.user, body: { active: false } });
  expect((await signIn(email)).company.name).toBe('North');
  expect(await problemOf(signIn(email, { companyId: south.company.id }))).toBe('deactivated');
});

test('a client user is shut out while the company is not an agency', async () => {
  const admin = await signUp({ mode: 'agency' });
  const client = await admin.api(clientRoutes.create, { body: { name: 'Kestrel' } });
  const supervisor = await join(admin, { role: 'client', clientId: client.id });
  expect(decodeJwt(supervisor.token).clientId).toBe(client.id);
  await admin.api(companyRoutes.update, { body: { mode: 'direct' } });
  expect(await problemOf(supervisor.api(accountRoutes.session))).toBe('unauthenticated');
  expect(await problemOf(signIn(supervisor.user.email))).toBe('client_access_off');
});

test('ten wrong passwords, even at once and over two processes, stop that address for 15 minutes', async () => {
  const { email } = (await signUp()).user;
  const statuses = await Promise.all(
    Array.from({ length: 24 }, (_, n) =>
      attempt(email, `guess ${n}`, '192.0.2.1', n % 2 ? server : second),
    ),
  );
  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
  expect(statuses.filter((status) => status === 429)).toHaveLength(14);
  expect(await attempt(email, PASSWORD, '192.0.2.1')).toBe(429);
  expect(await attempt(email, PASSWORD, '192.0.2.2')).toBe(200);
  server.clock.now = addMinutes(server.clock.now, 15);
  expect(await attempt(email, PASSWORD, '192.0.2.1')).toBe(200);
});

test('guessing from many addresses stops at 50, which signing in to a namesake does not reset', async () => {
  const { email } = (await signUp()).user;
  await signUp({ email, password: 'the guesser’s own' });
  await Promise.all(
    Array.from({ length: 49 }, (_, n) => attempt(email, 'guess', `198.51.100.${n}`)),
  );
  expect(await attempt(email, 'the guesser’s own', '198.51.100.200')).toBe(200);
  expect(await attempt(email, 'guess', '198.51.100.201')).toBe(401);
  expect(await attempt(email, 'guess', '198.51.100.202')).toBe(429);
});

test('a crew behind one address signs in however many failures come from it', async () => {
  const site = '203.0.113.7';
  const admin = await signUp();
  const [worker, target] = [await join(admin), await join(admin)];
  await Promise.all(Array.from({ length: 105 }, () => attempt(newAddress(), 'guess', site)));

  expect(await attempt(worker.user.email, 'a slip of the thumb', site)).toBe(401);
  for (let n = 0; n < 5; n++) expect(await attempt(worker.user.email, PASSWORD, site)).toBe(200);
  const guesses = [];
  for (let n = 0; n < 4; n++) guesses.push(await attempt(target.user.email, 'guess', site));
  expect(guesses).toEqual([401, 401, 401, 429]);
});
