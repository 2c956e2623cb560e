import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addMinutes } from '@timesheet/core/time/instants';
import { expect, test } from 'vitest';
import { newAddress, problemOf, realAccounts } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const withoutMail = realAccounts(await startTestServer({ mailer: null }));
const { signUp, signIn, invite, accept, join, takeMail } = realAccounts(server);

const stateOf = async (admin, { user }) =>
  (await admin.api(peopleRoutes.get, { params: user })).inviteState;
const inviteAgain = (admin, { user }) => admin.api(peopleRoutes.inviteAgain, { params: user });
const add = (admin, fields) =>
  admin.api(peopleRoutes.create, { body: { name: 'Temp', role: 'employee', ...fields } });

test('an invite is mailed in the person’s language, and stored only as a hash', async () => {
  const admin = await signUp();
  const invited = await invite(admin, { name: 'Inès Morel', language: 'fr' });
  const mail = await takeMail(invited.user.email, /^Rejoignez Harbour Cleaning/);
  expect(mail.text).toContain(`http://timesheet.test/app/invite?code=${invited.code}`);
  expect(invited).toMatchObject({ mailed: true, user: { inviteState: 'invited' } });
  const stored = await server.database.inCompany(admin.company.id, (db) =>
    db.selectFrom('oneTimeCodes').selectAll().execute(),
  );
  expect(JSON.stringify(stored)).not.toContain(invited.code.slice(0, 9));

  expect(await server.api(accountRoutes.previewInvite, { body: mail })).toEqual({
    name: 'Inès Morel',
    companyName: 'Harbour Cleaning',
    signInWith: invited.user.email,
  });
  await accept(mail.code);
  expect(await stateOf(admin, invited)).toBe('joined');
  expect(await problemOf(inviteAgain(admin, invited))).toBe('already_joined');
});

test('a code that is used five times at once lets one in', async () => {
  const { code } = await invite(await signUp());
  const outcomes = await Promise.all(Array.from({ length: 5 }, () => problemOf(accept(code))));
  expect(outcomes.sort()).toEqual(['accepted', 'bad_code', 'bad_code', 'bad_code', 'bad_code']);
});

test('a code dies after 7 days, at a new invite, at a change of address and at deactivation', async () => {
  const admin = await signUp();
  const [late, resent, moved, left] = await Promise.all([1, 2, 3, 4].map(() => invite(admin)));
  await inviteAgain(admin, resent);
  await admin.api(peopleRoutes.update, { params: moved.user, body: { email: newAddress() } });
  await admin.api(peopleRoutes.update, { params: left.user, body: { active: false } });
  for (const { code } of [resent, moved, left])
    expect(await problemOf(accept(code))).toBe('bad_code');
  expect(await problemOf(inviteAgain(admin, left))).toBe('reactivate_first');

  server.clock.now = addMinutes(server.clock.now, 7 * 24 * 60);
  expect([await problemOf(accept(late.code)), await stateOf(admin, late)]).toEqual([
    'bad_code',
    'expired',
  ]);
  expect((await accept((await inviteAgain(admin, late)).code)).user.id).toBe(late.user.id);
});

test('someone with no e-mail gets a sign-in name, and a new invite when they forget their password', async () => {
  const admin = await signUp();
  const invited = await invite(admin, { name: 'Zoé N’Diaye', email: undefined });
  const { signInName } = invited.user;
  expect([signInName, invited.mailed]).toEqual([
    expect.stringMatching(/^zoe\.ndiaye\d{3}$/),
    false,
  ]);

  const asTyped = invited.code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  const lostPhone = await accept(asTyped);
  expect((await signIn(signInName.toUpperCase())).user.id).toBe(invited.user.id);

  await accept((await inviteAgain(admin, invited)).code, { password: 'walnut ferry lantern' });
  expect(await problemOf(signIn(signInName))).toBe('wrong_credentials');
  expect(await problemOf(lostPhone.api(accountRoutes.session))).toBe('unauthenticated');
});

test('with mail off, codes are handed over, also for a forgotten password', async () => {
  const admin = await withoutMail.signUp();
  expect(admin.service.mailEnabled).toBe(false);
  expect(await inviteAgain(admin, await withoutMail.join(admin))).toMatchObject({ mailed: false });
  expect(await problemOf(inviteAgain(admin, admin))).toBe('already_joined');
  await add(admin, { email: newAddress() });
  expect(await admin.api(peopleRoutes.inviteAll)).toMatchObject({
    mailed: 0,
    toHandOver: { length: 1 },
  });
});

test('"invite all" reaches those who were never invited, once', async () => {
  const admin = await signUp();
  await Promise.all([join(admin), invite(admin)]);
  const [mailed, handed, left] = [
    await add(admin, { email: newAddress() }),
    await add(admin, {}),
    await add(admin, {}),
  ];
  await admin.api(peopleRoutes.update, { params: left, body: { active: false } });

  expect(await admin.api(peopleRoutes.inviteAll)).toMatchObject({
    mailed: 1,
    toHandOver: [{ user: { id: handed.id } }],
  });
  expect((await accept((await takeMail(mailed.email, /^Join/)).code)).user.id).toBe(mailed.id);
  expect(await admin.api(peopleRoutes.inviteAll)).toEqual({ mailed: 0, toHandOver: [] });
});

test('"invite all again" replaces the codes of those who have not joined', async () => {
  const admin = await signUp();
  await join(admin);
  await add(admin, {});
  const first = await invite(admin, { email: undefined });

  expect(await admin.api(peopleRoutes.inviteAllAgain)).toMatchObject({
    mailed: 0,
    toHandOver: [{ user: { id: first.user.id } }],
  });
  expect(await problemOf(accept(first.code))).toBe('bad_code');
});

test('a company mails 20 invites a day until an admin has confirmed their address', async () => {
  const admin = await signUp();
  const invites = await Promise.all(Array.from({ length: 22 }, () => invite(admin)));
  expect(invites.filter(({ mailed }) => mailed)).toHaveLength(20);
  await add(admin, { email: newAddress() });
  expect(await problemOf(admin.api(peopleRoutes.inviteAll))).toBe('confirm_email_first');

  const confirm = (body) => problemOf(server.api(accountRoutes.confirmEmail, { body }));
  expect(await confirm(invites[0])).toBe('bad_code');
  await takeMail(admin.user.email, /^Confirm/);
  await admin.api(accountRoutes.resendConfirmation);
  expect(await confirm(await takeMail(admin.user.email, /^Confirm/))).toBe('accepted');
  expect(await admin.api(peopleRoutes.inviteAll)).toMatchObject({ mailed: 1 });
});
