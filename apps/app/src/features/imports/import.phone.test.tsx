import { fireEvent, screen } from '@testing-library/react-native';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { createCompany } from '../../../../../test/phone/company';
import { createPhone } from '../../../../../test/phone/phone';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a rota picked on the phone becomes drafts once its question is answered', async () => {
  const { admin, adminToken } = await createCompany();
  const bytes = Buffer.from('Name,Date,Start,End\nAmira Haddad,25/01/2027,9h,17h');
  const files = {
    save: jest.fn(),
    pick: async () => ({ name: 'rota.csv', type: 'text/csv', uri: '', bytes }),
  };
  await createPhone({ token: adminToken, files }).open();

  for (const button of ['Import shifts', 'Choose a file', 'Use Depot', 'Import 1 shift'])
    await press(button);
  await screen.findByText('Import finished');
  const { items } = await admin(shiftRoutes.list, {
    query: { from: '2027-01-25', to: '2027-01-25' },
  });
  expect(items).toMatchObject([{ userName: 'Amira Haddad', status: 'planned', plannedMin: 480 }]);
});
