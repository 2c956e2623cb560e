import { accountRoutes } from '@timesheet/core/api/accounts';
import { companyRoutes } from '@timesheet/core/api/company';
import { peopleRoutes } from '@timesheet/core/api/people';
import { securityRoutes } from '@timesheet/core/api/security';
import { addMinutes } from '@timesheet/core/time/instants';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { PASSWORD, problemOf, realAccounts } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/server';
import { sweepAccounts } from './sweep';

const OWN_ORIGIN = 'https://timesheet.test';
const server = await startTestServer({ settings: { publicUrl: OWN_ORIGIN } });
const { enter, signUp, signIn, join } = realAccounts(server);

const stateOf = ({ api }) => problemOf(api(accountRoutes.session));
const passDays = (days) => (server.clock.now = addMinutes(server.clock.now, days * 24 * 60));
const signInWith = (email, headers) =>
  server.app.inject({
    method: 'POST',
    url: '/auth/signin',
    headers,
    body: { email, password: PASSWORD },
  });

test('a token lasts 30 days, and use renews it', async () => {
  const first = await signUp();
  passDays(29);
  const renewed = enter(await first.api(accountRoutes.session));
  passDays(2);
  expect([await stateOf(first), await stateOf(renewed)]).toEqual(['unauthenticated', 'accepted']);
});

test('a session in constant use ends after a year', async () => {
  let device = await signUp();
  for (let month = 0; month < 13; month++) {
    passDays(28);
    device = enter(await device.api(accountRoutes.session));
  }
  passDays(2);
  expect(await stateOf(device)).toBe('unauthenticated');
});

test('a sign-in in a browser ends the session whose cookie it replaces', async () => {
  const [first, second] = [await signUp(), await signUp()];
  await signInWith(second.user.email, {
    origin: OWN_ORIGIN,
    cookie: `__Host-session=${first.token}`,
  });
  expect([await stateOf(first), await stateOf(second)]).toEqual(['unauthenticated', 'accepted']);
});

test('reactivating someone who left over 14 days ago does not wake their old devices', async () => {
  const admin = await signUp();
  const leaver = await join(admin);
  const setActive = (active) =>
    admin.api(peopleRoutes.update, { params: leaver.user, body: { active } });
  await setActive(false);
  passDays(15);
  await sweepAccounts.run(server);
  await setActive(true);
  expect(await stateOf(leaver)).toBe('unauthenticated');
});

test('signing out revokes every token of that device and no other', async () => {
  const phone = await signUp();
  const renewed = enter(await phone.api(accountRoutes.session));
  const laptop = await signIn(phone.user.email);
  await phone.api(accountRoutes.signOut);
  expect(await Promise.all([phone, renewed, laptop].map(stateOf))).toEqual([
    'unauthenticated',
    'unauthenticated',
    'accepted',
  ]);
});

test('a token that is unsigned, signed with another key, or meant for another service is refused', async () => {
  const claims = decodeJwt((await signUp()).token);
  const signed = (secret, changes) =>
    new SignJWT({ ...claims, ...changes })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.from(secret));
  const { jwtSecret } = server.settings;
  const tokens = [
    new UnsecuredJWT(claims).encode(),
    await signed('x'.repeat(32)),
    await signed(jwtSecret, { aud: 'other' }),
    await signed(jwtSecret),
  ];
  const states = await Promise.all(tokens.map((token) => stateOf(enter({ token }))));
  expect(states).toEqual(['unauthenticated', 'unauthenticated', 'unauthenticated', 'accepted']);
});

test('a token has the rights of its holder’s present role, not of the role that it names', async () => {
  const owner = await signUp();
  const deputy = await join(owner, { role: 'admin' });
  await owner.api(peopleRoutes.update, { params: deputy.user, body: { role: 'employee' } });
  expect(await problemOf(deputy.api(companyRoutes.update, { body: { name: 'Mine' } }))).toBe(
    'forbidden',
  );
  await owner.api(peopleRoutes.update, { params: deputy.user, body: { active: false } });
  expect(await stateOf(deputy)).toBe('deactivated');
});

test('a browser’s token stays in a cookie that scripts can neither read nor trade', async () => {
  const { user } = await signUp();
  const [cookie] = (await signInWith(user.email, { origin: OWN_ORIGIN })).cookies;
  expect(cookie).toMatchObject({
    name: '__Host-session',
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
    path: '/',
  });

  const cookies = { [cookie.name]: cookie.value };
  const session = await server.app.inject({ url: '/auth/session', cookies });
  expect(session.json().user.id).toBe(user.id);
  expect(session.json()).not.toHaveProperty('token');
  expect(session.cookies[0].maxAge).toBe(30 * 24 * 3600);

  const signedOut = await server.app.inject({ method: 'POST', url: '/auth/signout', cookies });
  expect(signedOut.cookies[0]).toMatchObject({ value: '', maxAge: 0 });
});

test('another website can neither use the cookie nor sign the browser in', async () => {
  const { token, user } = await signUp();
  const cookies = { '__Host-session': token };
  const rename = { method: 'PATCH', url: '/company', body: { name: 'Renamed' }, cookies };
  const answers = await Promise.all([
    server.app.inject({ ...rename, headers: { origin: 'https://other.test' } }),
    server.app.inject({ ...rename, headers: { origin: 'https://timesheet.test.other.test' } }),
    server.app.inject({ ...rename, headers: { origin: 'null' } }),
    server.app.inject({ url: '/users', cookies, headers: { 'sec-fetch-site': 'cross-site' } }),
    server.app.inject({ url: '/users', cookies, headers: { 'sec-fetch-site': 'same-site' } }),
    signInWith(user.email, { origin: 'https://other.test' }),
  ]);
  expect(answers.map((answer) => answer.json().problem)).toEqual(answers.map(() => 'cross_site'));
  const own = await server.app.inject({
    ...rename,
    headers: { origin: OWN_ORIGIN, 'sec-fetch-site': 'same-origin' },
  });
  expect(own.statusCode).toBe(200);
});

test('a person sees their own devices, and signs one or all the others out with their password', async () => {
  const here = await signUp();
  const colleague = await join(here);
  const on = async (agent) =>
    enter((await signInWith(here.user.email, { 'user-agent': agent })).json());
  const laptop = await on(
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
  );
  const phone = await on('okhttp/4.12.0');

  const { items } = await here.api(securityRoutes.devices, { query: {} });
  expect(
    items.map(({ browser, system, current }) => `${browser} ${system} ${current}`).sort(),
  ).toEqual(['Firefox Windows false', 'null Android false', 'null null true']);

  const signOut = (who, body) =>
    problemOf(
      who.api(securityRoutes.signOutDevices, { body: { currentPassword: PASSWORD, ...body } }),
    );
  const deviceId = items.find(({ system }) => system === 'Android').id;
  expect(await signOut(here, { deviceId, currentPassword: 'not it' })).toBe('wrong_password');
  expect(await signOut(colleague, { deviceId })).toBe('not_found');
  await signOut(here, { deviceId });
  expect([await stateOf(phone), await stateOf(laptop)]).toEqual(['unauthenticated', 'accepted']);
  await signOut(here, {});
  expect(await Promise.all([laptop, here, colleague].map(stateOf))).toEqual([
    'unauthenticated',
    'accepted',
    'accepted',
  ]);
});

test('an admin signs out someone whose phone is lost', async () => {
  const admin = await signUp();
  const worker = await join(admin);
  await admin.api(securityRoutes.signOutPerson, { params: worker.user });
  expect(await stateOf(worker)).toBe('unauthenticated');
});
