import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import { createCompany } from '../../../../../test/phone/company';
import { createPhone } from '../../../../../test/phone/phone';

const ALWAYS = { from: '2000-01-01', to: '2999-01-01' };

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

test('an employee takes an open shift', async () => {
  const { admin, site, employee } = await createCompany();
  const start = addMinutes(toInstant(Date.now()), 24 * 60);
  await admin(shiftRoutes.create, {
    body: { userId: null, siteId: site.id, start, end: addMinutes(start, 240), breakMin: 0 },
  });
  await createPhone({ token: employee.token }).open();

  await press('Schedule', 'link');
  await press('1 shift you can take');
  await press('Take this shift');
  await screen.findByText('Take this shift?');
  await press('Take this shift');

  expect(await screen.findByText('No open shifts for you')).toBeOnTheScreen();
  expect((await admin(shiftRoutes.list, { query: ALWAYS })).items).toMatchObject([
    { userId: employee.id },
  ]);
});

test('a planner drafts a shift and publishes it', async () => {
  const { admin, adminToken } = await createCompany();
  await createPhone({ token: adminToken }).open();

  await press('Schedule', 'link');
  await screen.findByText('No shifts on these dates');
  await press('Add shift');
  await fireEvent.changeText(await screen.findByLabelText('Start'), '930');
  await press('Save as draft');
  await waitFor(() => expect(screen.queryByLabelText('Start')).toBeNull());
  await press('Publish 1 change');

  await screen.findByText('1 change published');
  expect((await admin(shiftRoutes.list, { query: ALWAYS })).items).toMatchObject([
    { status: 'published', plannedMin: 390 },
  ]);
});
