import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany } from '../../../../../test/phone/company';
import { createPhone } from '../../../../../test/phone/phone';

test('an employee chooses a kiosk PIN in My account', async () => {
  const { employee } = await createCompany();
  await createPhone({ token: employee.token }).open();
  await fireEvent.press(await screen.findByRole('link', { name: 'More' }));
  await fireEvent.press(await screen.findByText('My account'));
  await fireEvent.press(await screen.findByText('Kiosk PIN'));
  await fireEvent.changeText(await screen.findByLabelText('New PIN (6 digits)'), '271828');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));

  expect(await screen.findByText('Your PIN is saved.')).toBeOnTheScreen();
});
