import { TOTP } from 'otpauth';
import { PASSWORD, realAccounts } from '../../support/accounts';
import { field, mainMenu, press, signIn } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';

async function setUpTwoStep(page, clock) {
  await press(page, 'Set up');
  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Continue');
  const secret = await page.getByText(/^[A-Z2-7]{32}$/).innerText();
  await field(page, 'Verification code').fill(
    new TOTP({ secret }).generate({ timestamp: Date.parse(clock.now) }),
  );
  await press(page, 'Turn on');
  const recoveryCodes = (await page.getByText(/(\w{4}-){5}\w{4}/).innerText()).split('\n');
  await press(page, 'I have saved them');
  return recoveryCodes;
}

test('an admin turns on two-step sign-in, uses a recovery code, and signs a lost device out', async ({
  server,
  open,
}) => {
  const admin = await realAccounts(server).signUp();
  const desktop = await open(admin, '/app/account');
  const recoveryCodes = await setUpTwoStep(desktop, server.clock);
  expect(recoveryCodes).toHaveLength(8);

  const phone = await open(null, '/app', PHONE);
  await signIn(phone, admin.user.email);
  await field(phone, 'Verification code').fill('WRONG');
  await press(phone, 'Sign in');
  await expect(phone.getByRole('alert')).toContainText('This code is wrong');
  await field(phone, 'Verification code').fill(recoveryCodes[0]);
  await press(phone, 'Sign in');
  await expect(mainMenu(phone)).toBeVisible();

  await press(desktop, 'Sign out');
  await field(desktop, 'Current password').fill(PASSWORD);
  await desktop.keyboard.press('Enter');
  await expect(phone.getByText('You were signed out')).toBeVisible();
});

test('once a company requires two-step sign-in, payroll can only set it up', async ({
  server,
  open,
}) => {
  const { signUp, join } = realAccounts(server);
  const admin = await signUp();
  const clerk = await open(await join(admin, { role: 'payroll' }), '/app/people');
  const office = await open(admin, '/app/settings');
  const requirement = office.getByRole('switch', { name: 'Require two-step sign-in' });
  await requirement.click();
  await press(office, 'My account');
  await setUpTwoStep(office, server.clock);
  await mainMenu(office).getByRole('link', { name: 'Settings' }).click();
  await requirement.click();

  await expect(clerk.getByText('Set it up below to continue.')).toBeVisible();
  await setUpTwoStep(clerk, server.clock);
  await expect(clerk.getByRole('group', { name: 'Profile' })).toBeVisible();
  await mainMenu(clerk).getByRole('link', { name: 'People' }).click();
  await expect(clerk.getByRole('row', { name: /Ada Moss/ })).toBeVisible();
});

test('markup that got into a page could run no script and apply no style', async ({
  server,
  page,
}) => {
  await page.goto(`${server.url}/app`);
  await expect(field(page, 'Password')).toBeVisible();
  await expect(page.addScriptTag({ content: 'window.injected = true' })).rejects.toThrow(
    /Content Security Policy/,
  );
  await expect(page.addStyleTag({ content: 'input { display: none }' })).rejects.toThrow(
    /Content Security Policy/,
  );
  expect(await page.evaluate('window.injected')).toBeUndefined();
});
