import { entryRoutes } from '@timesheet/core/api/entries';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addClient, LAST_WEEK } from '../../support/billing';
import { pdfText } from '../../support/pdf';
import { planShift } from '../../support/planning';
import { choose, field, press } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { downloadFrom } from '../support/download';
import { FIELD_PHONE, goOffline, restart } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

const DAYS = ['18', '19', '20', '21', '22'].map((day) => `2027-01-${day}`);

test('a week goes from offline punches, through the client’s validation, to an issued statement', async ({
  firm,
  open,
  server,
  setTime,
}) => {
  test.slow();
  const client = await addClient(firm, 'Kestrel', '30');
  const supervisor = await client.addUser({ name: 'Nora Quist' });
  const amira = await firm.addPerson('employee', { name: 'Amira Haddad' });
  await firm.admin.api(peopleRoutes.update, { params: amira, body: { hourlyCost: '20' } });
  for (const day of DAYS)
    await planShift(firm, amira, `${day} 09:00 17:00`, { siteId: client.site.id });

  let phone = await open(amira, '/app', FIELD_PHONE);
  await test.step('the temp clocks five days with no signal', async () => {
    await expect(phone.getByText('09:00–17:00').first()).toBeVisible();
    await goOffline(phone);
    for (const day of DAYS) {
      await setTime(`${day}T09:00:00Z`);
      phone = await restart(phone);
      await phone.clock.setFixedTime(`${day}T09:00:00Z`);
      await press(phone, 'Clock in');
      await expect(phone.getByText('You are on site')).toBeVisible();
      await setTime(`${day}T17:00:00Z`);
      phone = await restart(phone);
      await phone.clock.setFixedTime(`${day}T17:00:00Z`);
      await press(phone, 'Clock out');
      await expect(phone.getByText('Clocked out at 17:00')).toBeVisible();
    }
    await setTime('2027-01-25T07:00:00Z');
    await phone.context().setOffline(false);
    const closed = async () =>
      (await amira.api(entryRoutes.list, { query: { status: 'submitted' } })).items;
    await expect.poll(closed).toHaveLength(5);
  });

  const desk = await open(firm.admin, `/app/clients/${client.id}`);
  await test.step('the agency sets the terms and chases the client', async () => {
    await press(desk, 'Edit terms');
    await field(desk, 'Order reference').fill('PO-4471');
    await desk.getByRole('group', { name: 'In a week' }).getByRole('button').click();
    await field(desk, 'Above').fill('35');
    await field(desk, 'Surcharge').fill('25');
    await submitDialog(desk, 'Billing terms');
    await expect(desk.getByText('Over 35.00 h a week')).toBeVisible();
    await desk.getByRole('link', { name: 'Billing' }).click();
    await desk.getByRole('tab', { name: 'Validations' }).click();
    await expect(desk.getByRole('row', { name: /Kestrel/ })).toContainText('5 overdue');
    await press(desk, 'Send a reminder');
  });

  const mail = () => server.mailbox.messages.find(({ to }) => to === supervisor.email);
  await expect.poll(mail).toBeDefined();
  const theirs = await open(supervisor, /\/app\/\S+/.exec(mail().text)[0], PHONE);
  await test.step('the client disputes Friday, and the temp accepts in one tap', async () => {
    const friday = theirs.getByRole('button', { name: /Amira Haddad, Fri 22 Jan/ });
    await friday.click();
    await press(theirs, 'Reject');
    await press(theirs, 'Left earlier');
    await field(theirs, 'Clock-out').fill('15');
    await submitDialog(theirs, 'Reject entry', 'Reject');
    await press(theirs, 'Validate 4 without flags');

    await phone.goto('/app/hours?date=2027-01-22');
    await press(phone, 'Accept these times');
    await expect(friday).toHaveAccessibleName(/6\.00.h/);
    await friday.click();
    await press(theirs, 'Validate 6.00 h');
    await expect(theirs.getByRole('button', { name: /Amira Haddad.*Validated/ })).toHaveCount(5);
  });

  await test.step('the agency previews, issues, and sees its margin', async () => {
    await desk.getByRole('tab', { name: 'To bill' }).click();
    await desk.getByRole('row', { name: /Kestrel/ }).click();
    await expect(desk.getByRole('row', { name: /Amira/ })).toHaveText([
      /Hours38:00€30\.00\/h€1,140\.00/,
      /Overtime \+25%3:00€7\.50\/h€22\.50/,
    ]);
    await press(desk, 'Issue statement');
    await desk.getByRole('dialog').getByRole('button', { name: 'Issue statement' }).click();
    await expect(desk.getByRole('heading', { name: 'ST-00001' })).toBeVisible();
    await press(desk, 'Back');
    await expect(desk.getByText('Nothing to bill for these dates')).toBeVisible();
    await desk.getByRole('tab', { name: 'Margin' }).click();
    await expect(desk.getByRole('row', { name: /Kestrel/ })).toContainText(
      '€1,162.50€760.00€402.50',
    );
  });

  await theirs.getByRole('link', { name: 'Home' }).click();
  await theirs.getByRole('button', { name: /ST-00001/ }).click();
  const text = await pdfText(
    await downloadFrom(theirs.getByRole('button', { name: 'Download PDF' })),
  );
  for (const part of ['PO-4471', '1,162.50', '09:00–15:00', 'Nora Quist'])
    expect(text).toContain(part);
});

test('a client validates 200 clean entries in two clicks from Home, and the flagged one stays', async ({
  firm,
  open,
}) => {
  test.slow();
  const client = await addClient(firm, 'Kestrel', '30');
  await Promise.all(
    Array.from({ length: 100 }, async () => {
      const temp = await firm.addPerson('employee');
      for (const day of ['04', '05'])
        await client.punchAsPlanned(temp, `2027-01-${day} 09:00 17:00`);
    }),
  );
  await client.punch(await firm.addPerson('employee'), '2027-01-06 09:00 17:00');

  const page = await open(await client.addUser(), '/app', PHONE);
  await page.getByRole('button', { name: /201 entries to validate/ }).click();
  await press(page, 'Validate 200 without flags');
  await expect(page.getByRole('link', { name: 'Attendance, 1 waiting' })).toBeVisible();
});

test('a wrong statement is voided, repriced with a person’s own rate, reissued and sent to Xero', async ({
  firm,
  open,
}) => {
  const [client, other] = [
    await addClient(firm, 'Kestrel', '30'),
    await addClient(firm, 'Norda', '20'),
  ];
  const amira = await firm.addPerson('employee', { name: 'Amira Haddad' });
  await client.work(amira, '2027-01-04 09:00 17:00');
  await other.work(amira, '2027-01-05 09:00 17:00');
  const page = await open(
    firm.admin,
    `/app/billing/statements/${(await client.issue(LAST_WEEK)).id}`,
  );

  await press(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Void statement' }).click();
  await field(page, 'Reason').fill('Wrong rate');
  await submitDialog(page, 'Void statement', 'Void statement');
  await expect(page.getByRole('main')).toContainText('Wrong rate');

  await page.goto(`/app/clients/${client.id}`);
  await press(page, 'Add a special rate');
  await page.getByRole('radio', { name: 'Person' }).click();
  await choose(page, 'Person', 'Amira Haddad');
  await field(page, 'Rate').fill('35,5');
  await page.getByLabel('From', { exact: true }).fill('2027-01-01');
  await submitDialog(page, 'Add a special rate');
  await expect(page.getByRole('group', { name: 'Special rates' })).toContainText('€35.50/h');

  await page.getByRole('link', { name: 'Billing' }).click();
  await press(page, 'Issue 2 statements');
  await expect(page.getByText('€444.00 for 4 – 10 Jan 2027')).toBeVisible();
  await submitDialog(page, 'Issue 2 statements', 'Issue 2 statements');
  await expect(page.getByRole('row', { name: /ST-/ })).toHaveText([
    /00003.*€160/,
    /00002.*€284/,
    /00001.*Void/,
  ]);

  await press(page, 'Export for Xero');
  await field(page, 'Tax rate').fill('No VAT');
  const { bytes } = await downloadFrom(page.getByRole('button', { name: 'Download', exact: true }));
  expect(bytes.toString().match(/ST-\d+/g)).toEqual(['ST-00002', 'ST-00003']);
});
