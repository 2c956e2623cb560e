import { entryRoutes } from '@timesheet/core/api/entries';
import { addClient } from '../../support/billing';
import { press } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('8. a client sees only the temps at its own sites, and validates an entry with one tap', async ({
  firm,
  open,
}) => {
  const [client, rival] = [
    await addClient(firm, 'Kestrel', '30'),
    await addClient(firm, 'Norda', '28'),
  ];
  const [amira, hana, farid] = await Promise.all(
    ['Amira Haddad', 'Hana Sato', 'Farid Benali'].map((name) =>
      firm.addPerson('employee', { name }),
    ),
  );
  const entry = await client.punchAsPlanned(amira, '2027-01-13 08:00 12:00');
  await rival.punchAsPlanned(amira, '2027-01-13 13:00 16:00');
  await rival.punchAsPlanned(farid, '2027-01-13 09:00 17:00');
  const supervisor = await client.addUser();

  const page = await open(supervisor);
  await expect(page.getByRole('group', { name: 'Waiting for you' })).toContainText('4.00 h');
  await firm.punch(hana, { siteId: client.site.id, clockIn: '2027-01-14T19:30:00Z' });
  await expect(page.getByRole('group', { name: 'Right now' })).toContainText('Hana Sato');

  await page.getByRole('link', { name: 'Schedule' }).click();
  const screen = page.getByRole('main');
  await expect(screen).toContainText('08:00–12:00');
  await expect(screen).toContainText('Amira Haddad');
  await expect(screen).not.toContainText(/Farid|Norda|13:00/);
  await expect(page.getByRole('button', { name: /Add shift|Publish/ })).toHaveCount(0);

  await page.getByRole('link', { name: 'Attendance, 1 waiting' }).click();
  await press(page, 'Validate');
  await expect(page.getByText('Nothing to validate')).toBeVisible();
  expect(await firm.admin.api(entryRoutes.get, { params: entry })).toMatchObject({
    status: 'validated',
    validatedBy: supervisor.id,
  });
});
