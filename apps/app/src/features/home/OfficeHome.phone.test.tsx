import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { entryRoutes } from '@timesheet/core/api/entries';
import { siteRoutes } from '@timesheet/core/api/sites';
import { randomUUID } from 'node:crypto';
import { createCompany } from '../../../../../test/phone/company';
import { apiAs, createPhone } from '../../../../../test/phone/phone';

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(/^(button|link|tab)$/, { name }));

test('an admin pins a new site where they stand, then drags the pin', async () => {
  const { admin, adminToken } = await createCompany();
  const location = { locate: async () => ({ lat: 48.5, lng: 2.25 }) };
  await createPhone({ token: adminToken, location }).open();
  for (const name of ['More', 'Sites', 'Add site', 'Use my position']) await press(name);
  await screen.findByDisplayValue('48.5, 2.25');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Quarry');
  await fireEvent(await screen.findByText('Quarry'), 'dragEnd', {
    nativeEvent: { lngLat: [2.251, 48.501] },
  });
  await press('Save');

  await waitFor(async () => {
    const { items } = await admin(siteRoutes.list, { query: { search: 'Quarry' } });
    expect(items).toMatchObject([{ lat: 48.501, lng: 2.251, radiusM: 150 }]);
  });
});

test('the dashboard draws its chart and lists who is clocked in', async () => {
  const { adminToken, employee, site } = await createCompany();
  const body = { siteId: site.id, clockIn: new Date().toISOString() };
  await apiAs(employee.token)(entryRoutes.punch, { params: { id: randomUUID() }, body });
  await createPhone({ token: adminToken }).open();
  for (const name of ['More', 'Dashboard']) await press(name);

  const chart = await screen.findByLabelText(/^Chart of actual/);
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(chart.queryAll(({ type }) => type === 'RNSVGPath').length).toBeGreaterThan(1);
  expect(await screen.findByText('1 of 1 in')).toBeOnTheScreen();
});
