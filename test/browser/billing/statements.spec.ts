import { missionRoutes } from '@timesheet/core/api/missions';
import { statementRoutes } from '@timesheet/core/api/statements';
import { addClient, LAST_WEEK } from '../../support/billing';
import { choose, press } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';

test('To bill warns of dates skipped since the last statement', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  const worker = await firm.addPerson('employee');
  await client.work(worker, '2026-12-22 09:00 17:00');
  await client.issue({ from: '2026-12-21', to: '2026-12-27' });
  await client.work(worker, '2026-12-29 09:00 11:00');

  const page = await open(firm.admin, '/app/billing');
  await expect(
    page.getByText(/No statement covers the validated hours of .*29 Dec 2026/),
  ).toBeVisible();
  await press(page, 'Show those dates');

  await expect(page.getByRole('row', { name: /Kestrel/ })).toContainText('€60.00');
  await expect(page.getByText('No statement covers')).toBeHidden();
});

test('each older gap between statements can be selected for billing', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  const worker = await firm.addPerson('employee');
  await client.work(worker, '2026-12-15 09:00 10:00');
  await client.work(worker, '2026-12-22 09:00 17:00');
  await client.work(worker, '2026-12-29 09:00 11:00');
  await client.work(worker, '2027-01-05 09:00 17:00');
  await client.issue({ from: '2026-12-21', to: '2026-12-27' });
  await client.issue(LAST_WEEK);

  const page = await open(firm.admin, '/app/billing');
  await expect(page.getByText('the validated hours of 2 other periods')).toBeVisible();
  await press(page, 'Show those dates');
  await page.getByRole('menuitem', { name: /15 Dec 2026/ }).click();

  await expect(page.getByRole('row', { name: /Kestrel/ })).toContainText('€30.00');
  await expect(page.getByRole('button', { name: 'Issue 1 statement' })).toBeVisible();
});

test('the “No mission” row of Margin opens only its own entries', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  const addWorker = (name: string) => firm.addPerson('employee', { name });
  const mission = await firm.admin.api(missionRoutes.create, {
    body: { title: 'Picking', siteId: client.site.id },
  });
  await client.work(await addWorker('Ann Lee'), '2027-01-05 09:00 17:00');
  const missionEntry = await client.punchAsPlanned(
    await addWorker('Bob Roy'),
    '2027-01-05 09:00 17:00',
    { missionId: mission.id },
  );
  await firm.validate(missionEntry);
  const ownSiteEntry = await firm.punch(await addWorker('Cara Dunn'), {
    clockIn: '2027-01-05T09:00:00.000Z',
    clockOut: '2027-01-05T12:00:00.000Z',
  });
  await firm.validate(ownSiteEntry);

  const page = await open(firm.admin, '/app/billing?tab=margin&by=mission');
  await page.getByRole('row', { name: /No mission/ }).click();

  await expect(page.getByRole('row', { name: /Ann Lee|Bob Roy|Cara Dunn/ })).toHaveText([
    /Ann Lee/,
  ]);
});

test('the client filter limits which statements are issued', async ({ firm, open }) => {
  for (const name of ['Kestrel', 'Norda']) {
    const client = await addClient(firm, name, '30');
    await client.work(await firm.addPerson('employee'), '2027-01-05 09:00 17:00');
  }
  const page = await open(firm.admin, '/app/billing');
  await choose(page, 'Client', 'Norda');

  await expect(page.getByRole('row', { name: /Kestrel|Norda/ })).toHaveText([/Norda/]);
  await expect(page.getByRole('button', { name: 'Issue 1 statement' })).toBeVisible();
});

test('a void statement leads to a new preview of its dates', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  await client.work(await firm.addPerson('employee'), '2026-12-22 09:00 17:00');
  const { id } = await client.issue({ from: '2026-12-21', to: '2026-12-27' });
  await firm.admin.api(statementRoutes.void, { params: { id }, body: { reason: 'Wrong order' } });

  const page = await open(firm.admin, `/app/billing/statements/${id}`);
  await press(page, 'Bill these dates again');
  await press(page, 'Issue statement');

  await expect(page.getByRole('dialog')).toContainText('€240.00 for 21 – 27 Dec 2026');
});

test('the margin by person is searched without accents', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  for (const name of ['Amira', 'Chloé']) {
    await client.work(await firm.addPerson('employee', { name }), '2027-01-05 09:00 17:00');
  }
  const page = await open(firm.admin, '/app/billing?tab=margin&by=person');
  await page.getByRole('searchbox').fill('chloe');

  await expect(page.getByRole('row', { name: /Amira|Chloé/ })).toHaveText([/Chloé/]);
});

test('Validations leads to an invitation for a client that has no user', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  await client.punch(await firm.addPerson('employee'), '2027-01-05 09:00 17:00');

  const page = await open(firm.admin, '/app/billing?tab=validations');
  await press(page, 'Invite a user');

  await expect(page.getByRole('dialog').getByRole('combobox', { name: 'Client' })).toHaveText(
    'Kestrel',
  );
});

test('the week on a phone leads to the flagged entries once no clean entry waits', async ({
  firm,
  open,
}) => {
  const client = await addClient(firm, 'Kestrel', '30');
  await client.punch(await firm.addPerson('employee'), '2027-01-05 09:00 17:00');

  const page = await open(await client.addUser(), `/app/week?date=${LAST_WEEK.from}`, PHONE);
  await press(page, 'Review 1 flagged');

  await expect(page.getByRole('button', { name: 'Validate', exact: true })).toBeVisible();
});

test('a long statement is searched by person', async ({ firm, open }) => {
  const client = await addClient(firm, 'Kestrel', '30');
  for (let index = 10; index < 60; index++) {
    await client.work(
      await firm.addPerson('employee', { name: `Temp ${index}` }),
      '2027-01-05 09:00 17:00',
    );
  }
  const page = await open(firm.admin, `/app/billing/clients/${client.id}`);
  await page.getByRole('searchbox').fill('Temp 59');

  await expect(page.getByRole('row', { name: /Temp/ })).toHaveText([/Temp 59/]);
});
