import { entryRoutes } from '@timesheet/core/api/entries';
import { addClient } from '../../support/billing';
import { choose, field, press } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { expect, test } from '../support/fixtures';

const staff = (firm, ...names) =>
  Promise.all(names.map((name) => firm.addPerson('employee', { name })));
const row = (page, name) => page.getByRole('row', { name });

test('flagged entries come first, and one tap or all at once can be undone', async ({
  firm,
  open,
}) => {
  const client = await addClient(firm, 'Kestrel', '30');
  const [amira, hana, farid] = await staff(firm, 'Amira Haddad', 'Hana Sato', 'Farid Benali');
  await client.punch(farid, '2027-01-11 09:00 17:00', { inLat: 45.7545 });
  await client.punchAsPlanned(amira, '2027-01-13 09:00 17:00');
  await client.punchAsPlanned(hana, '2027-01-12 09:00 17:00');
  const page = await open(await firm.addPerson('manager'), '/app/attendance');
  const people = row(page, /Amira|Hana|Farid/);
  await expect(people).toContainText([/Farid.*8\.00.h.*Off-site 500.m/, /Amira/, /Hana/]);

  await row(page, /Amira/).getByRole('button', { name: 'Validate' }).click();
  await expect(people).toHaveCount(2);
  await press(page, 'Undo');
  await expect(people).toHaveCount(3);
  await press(page, 'Validate 2 without flags');
  await expect(people).toHaveText([/Farid/]);
  await press(page, 'Undo');
  await expect(page.getByRole('link', { name: 'Attendance, 3 waiting' })).toBeVisible();
  await expect(people).toHaveCount(3);

  await test.step('the keyboard does the same, and the address keeps the place', async () => {
    const panel = page.getByRole('complementary');
    await row(page, /Farid/).press('Enter');
    await expect(panel).toContainText('Clock-in: 500 m from the site');
    await page.keyboard.press('ArrowDown');
    await expect(panel).toContainText('Amira Haddad');
    await page.keyboard.press('v');
    await expect(panel).toContainText('Hana Sato');

    await page.getByRole('tab', { name: 'Validated' }).click();
    await expect(people).toHaveText([/Amira.*Validated/]);
    await expect(page).not.toHaveURL(/entry=/);
    await row(page, /Amira/).click();
    await expect(page).toHaveURL(/entry=/);
    await page.reload();
    await expect(panel).toContainText('Validated by manager');
    await expect(people).toHaveText([/Amira/]);
  });
});

test('a manager closes a forgotten entry, and later settles the conflict with the real clock-out', async ({
  firm,
  open,
}) => {
  const [amira] = await staff(firm, 'Amira Haddad');
  const { id, clockIn } = await firm.punch(amira, { clockIn: '2027-01-13T09:00:40Z' });
  const page = await open(await firm.addPerson('manager'), '/app/attendance?status=open');
  await expect(row(page, /Amira/)).toContainText('No clock-out');
  await press(page, 'Close entry');
  await field(page, 'Clock-out').fill('16');
  await field(page, 'Reason').fill('Forgot to clock out');
  await submitDialog(page, 'Close entry');
  await page.getByRole('tab', { name: 'To validate' }).click();
  await expect(row(page, /Amira/)).toContainText('7.00 h');
  await press(page, 'Validate');
  await expect(page.getByText('Nothing to validate')).toBeVisible();

  await firm.punch(amira, { id, clockIn, clockOut: '2027-01-13T19:00:00Z' });
  await press(page, 'Review');
  await row(page, /Amira/).click();
  const panel = page.getByRole('complementary');
  await expect(panel.getByRole('listitem').last()).toContainText(/19:00.*Clocked out, not applied/);
  await press(page, 'Reopen');
  await press(page, 'Edit');
  await field(page, 'Clock-out').fill('7 pm');
  await field(page, 'Reason').fill('Her phone was right');
  await submitDialog(page, 'Correct entry');
  await expect(panel).toContainText('10:00 = 10.00 h');
  expect((await amira.api(entryRoutes.get, { params: { id } })).flags).not.toContain('conflict');
});

test('hours typed by a manager are in the site’s zone, and may end the next day', async ({
  firm,
  open,
}) => {
  const [amira] = await staff(firm, 'Amira Haddad');
  await firm.addSite({ name: 'Jebel Ali', timeZone: 'Asia/Dubai' });
  const page = await open(firm.admin, '/app/attendance');
  await press(page, 'Add entry');
  await choose(page, 'Person', 'Amira Haddad');
  await choose(page, 'Site', 'Jebel Ali');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-12');
  await field(page, 'Clock-in').fill('22');
  await field(page, 'Clock-out').fill('6h30');
  await field(page, 'Reason').fill('Phone lost');
  await expect(page.getByRole('dialog')).toContainText(/GST|GMT\+4/);
  await submitDialog(page, 'Add entry');

  await expect(row(page, /Amira/)).toContainText(/22:00–06:30.\+1 (GST|GMT\+4).*8\.50.h.*Manual/);
  expect((await amira.api(entryRoutes.list, { query: {} })).items).toMatchObject([
    { clockIn: '2027-01-12T18:00:00.000Z' },
  ]);
});

const WORKDAY = { clockIn: '2027-01-13T09:00:00Z', clockOut: '2027-01-13T17:00:00Z' };

test('the Planned and Break columns stay visible beside the entry panel', async ({
  firm,
  open,
}) => {
  const entry = await firm.punch(await firm.addPerson('employee'), WORKDAY);
  const page = await open(firm.admin, `/app/attendance?entry=${entry.id}`);

  await expect(page.getByRole('complementary')).toBeVisible();
  for (const name of ['Planned', 'Break']) {
    await expect(page.getByRole('columnheader', { name })).toBeVisible();
  }
  await expect(page.getByRole('row').getByRole('button', { name: 'Validate' })).toBeInViewport({
    ratio: 1,
  });
});

test('the entry panel’s shortcuts are inactive while another screen covers it', async ({
  firm,
  open,
}) => {
  const entry = await firm.punch(await firm.addPerson('employee'), WORKDAY);
  const page = await open(firm.admin, `/app/attendance?entry=${entry.id}`);
  const validateButton = page.getByRole('button', { name: 'Validate 8.00 h' });
  await expect(validateButton).toBeVisible();
  await press(page, 'Fill from the plan');
  await expect(page.getByText('Nothing to fill')).toBeVisible();

  await page.keyboard.press('r');
  await press(page, 'Back');

  await expect(validateButton).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('flagged entries are validated together, except one whose minutes are in doubt', async ({
  firm,
  open,
}) => {
  const [amira, hana, farid] = await staff(firm, 'Amira Haddad', 'Hana Sato', 'Farid Benali');
  await firm.punch(amira, WORKDAY);
  await firm.punch(hana, WORKDAY);
  await firm.punch(farid, { ...WORKDAY, clockOut: '2027-01-14T05:00:00Z' });
  const page = await open(firm.admin, '/app/attendance');

  await press(page, 'Validate 2 flagged');
  await expect(page.getByRole('dialog')).toContainText('Unplanned (2)');
  await submitDialog(page, 'Validate 2 flagged', 'Validate');

  await expect(row(page, /Amira|Hana|Farid/)).toHaveText([/Farid.*Over 16 h/]);
});
