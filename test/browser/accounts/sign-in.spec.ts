import { newAddress, realAccounts } from '../../support/accounts';
import { choose, field, mainMenu, press, signIn, signOutFromMenu } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';

test('a temp with two agencies is told what is wrong, chooses a company, and signs out', async ({
  server,
  open,
}) => {
  const { signUp, join } = realAccounts(server);
  const email = newAddress();
  for (const companyName of ['North Staffing', 'South Staffing'])
    await join(await signUp({ companyName }), { email });
  const page = await open(null, '/app/account');

  await signIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  await page.context().setOffline(true);
  await signIn(page, email);
  await expect(page.getByText("Can't sign in – offline")).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, email);
  await choose(page, 'Which company?', 'South Staffing');
  await press(page, 'Sign in');
  await expect(page.getByRole('group', { name: 'Profile' })).toContainText(
    'Employee · South Staffing',
  );
  expect(await page.evaluate('document.cookie')).toBe('');

  await signOutFromMenu(page);
  await expect(field(page, 'Password')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('a forgotten password is reset from a mailed link, then changed', async ({ server, open }) => {
  const accounts = realAccounts(server);
  const { email } = (await accounts.signUp()).user;
  const page = await open(null, '/app', PHONE);

  await press(page, 'Forgot your password?');
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send the link');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  await page.goto((await accounts.takeMail(email, /^Reset/)).link);
  await field(page, 'New password').fill('password123');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await field(page, 'New password').fill('walnut ferry lantern');
  await page.keyboard.press('Enter');
  await expect(mainMenu(page)).toBeVisible();
  await expect(page).not.toHaveURL(/code=/);

  await page.goto('/app/account');
  await press(page, 'Change password');
  await field(page, 'Current password').fill('walnut ferry lantern');
  await field(page, 'New password').fill('copper meadow violin');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Password changed.')).toBeVisible();
  await accounts.signIn(email, { password: 'copper meadow violin' });
});

test('a server with no mail and closed sign-up says so', async ({ startServer, open, firm }) => {
  const { url: baseURL } = await startServer({ mailer: null, settings: { signUpClosed: true } });
  const visitor = await open(null, '/app/sign-up', { baseURL });
  await expect(visitor.getByText('This server does not take new companies')).toBeVisible();
  await press(visitor, 'I already have an account');
  await press(visitor, 'Forgot your password?');
  await expect(visitor.getByText('This server sends no e-mail')).toBeVisible();

  const admin = await open(firm.admin, '/app/people?add=1', { baseURL });
  await field(admin, 'Name').fill('Ben Okoro');
  await field(admin, 'E-mail').fill(newAddress());
  await press(admin, 'Invite');
  await expect(admin.getByText('Mail is off on this server')).toBeVisible();
  await expect(admin.getByRole('group', { name: 'Invite code' })).toContainText(/(\w{4}-){3}\w{4}/);
});
