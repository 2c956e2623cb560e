import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { PASSWORD } from '../../support/accounts';
import { mainMenu, press, signIn, signOutFromMenu } from '../support/accounts';
import { addWorkerOnShift, button, entriesOf, keptOnDevice } from '../support/field';
import { expect, ON_SITE, PHONE, test } from '../support/fixtures';

test('a link leads to its screen after signing in, and Back retraces the steps', async ({
  open,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const body = { companyName: 'Tessier', name: 'Claire', email, password: PASSWORD };
  await server.api(accountRoutes.signUp, { body });
  const page = await open(null, '/app/attendance?status=rejected');
  await signIn(page, email);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Rejected');

  await page.getByRole('link', { name: 'People' }).click();
  await expect(page).toHaveTitle('People · Timesheet Planning');
  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Rejected');
  expect(await page.evaluate(keptOnDevice)).not.toContain('eyJ');

  await page.goto('/app/no/such/place');
  await press(page, 'Go to Home');
  await expect(page).toHaveTitle('Home · Timesheet Planning');
});

test('signing out offline erases what was read, and the cookie signs nobody back in', async ({
  firm,
  open,
}) => {
  await firm.addPerson('employee', { name: 'Amira Haddad' });
  const page = await open(firm.admin, '/app/people');
  await expect.poll(() => page.evaluate(keptOnDevice)).toContain('Amira Haddad');

  await page.context().setOffline(true);
  await signOutFromMenu(page);
  await expect.poll(() => page.evaluate(keptOnDevice)).not.toMatch(/Amira Haddad|Test Firm/);

  const later = await page.context().newPage();
  await page.close();
  await later.context().setOffline(false);
  await later.goto('/app');
  await expect(later.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect
    .poll(() => firm.admin.api(accountRoutes.session).catch(({ status }) => status))
    .toBe(401);
});

test('a tab left open never sends its punches as the next person to use the browser', async ({
  firm,
  open,
  server,
}) => {
  const amira = await addWorkerOnShift(firm);
  const page = await open(amira, '/app', { ...PHONE, ...ON_SITE });
  const handTo = ({ token }) =>
    page.context().addCookies([{ name: 'session', value: token, httpOnly: true, url: server.url }]);
  await expect(button(page, 'Clock in')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Clock in').click();
  await expect(page.getByText('1 pending sync')).toBeVisible();

  await handTo(await firm.addPerson('employee', { name: 'Farid Benali' }));
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Hello, Farid' })).toBeVisible();
  expect(await entriesOf(firm)).toEqual([]);

  await page.goto('about:blank');
  await handTo(amira);
  await page.goto('/app');
  await expect.poll(() => entriesOf(firm)).toMatchObject([{ userId: amira.id }]);
});

test('a role change and a deactivation take effect on an open screen', async ({ firm, open }) => {
  const manager = await firm.addPerson('manager');
  const page = await open(manager, '/app/attendance');
  const change = (body) => firm.admin.api(peopleRoutes.update, { params: manager, body });
  await expect(page.getByText('Nothing to validate')).toBeVisible();

  await change({ role: 'employee' });
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expect(mainMenu(page)).not.toContainText('Attendance');
  await change({ active: false });
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
