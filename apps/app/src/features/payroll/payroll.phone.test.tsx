import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { createCompany } from '../../../../../test/phone/company';
import { createPhone } from '../../../../../test/phone/phone';

// An open dialog's button comes before the screen's pinned one of the same name.
const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

test('a clerk reviews, locks and shares a period from a phone', async () => {
  const { admin, site, employee, addPerson } = await createCompany();
  const times = { clockIn: '2026-06-01T09:00:00Z', clockOut: '2026-06-01T17:00:00Z', breakMin: 60 };
  const entry = await admin(entryRoutes.create, {
    body: { ...times, userId: employee.id, siteId: site.id, reason: 'No phone' },
  });
  await admin(decisionRoutes.validate, { params: entry, body: { version: entry.version } });
  await admin(payPeriodRoutes.create, { body: { start: '2026-06-01', end: '2026-06-07' } });

  const phone = createPhone({ token: (await addPerson('Sophie Lambert', 'payroll')).token });
  await phone.open();
  await press('link', 'Payroll');
  await press('button', /To lock/);
  expect(await screen.findByText('1 person with no hourly cost')).toBeOnTheScreen();
  expect(await screen.findByText('7.00 h')).toBeOnTheScreen();

  await press('button', 'Lock period');
  await screen.findByText(/its figures are frozen/);
  await press('button', 'Lock period');
  await screen.findByRole('button', { name: 'Undo lock' });
  await press('button', 'Export');
  await press('menuitem', /Entries \(CSV\)/);
  await waitFor(() =>
    expect(phone.savedFiles).toMatchObject([
      { name: 'payroll-entries-2026-06-01-to-2026-06-07.csv' },
    ]),
  );
});
