import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { randomUUID } from 'node:crypto';
import { apiAs, createPhone } from '../../../test/phone/phone';

const signUp = () =>
  apiAs()(accountRoutes.signUp, {
    body: {
      companyName: 'Tessier Staffing',
      name: 'Claire Fontaine',
      email: `${randomUUID()}@example.com`,
      password: 'seven green lorries',
    },
  });

const openMore = async () => fireEvent.press(await screen.findByRole('link', { name: 'More' }));

test('the app reopens signed in with no network, in the language that was chosen', async () => {
  const phone = createPhone({ token: (await signUp()).token });
  await phone.open();
  await openMore();
  phone.setOnline(false);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));
  await screen.findByRole('link', { name: 'Plus' });
  await phone.close();

  await phone.open();
  expect(await screen.findByRole('link', { name: 'Accueil' })).toBeOnTheScreen();

  phone.setOnline(true);
  const api = apiAs(phone.platform.tokens.read());
  await waitFor(async () => expect((await api(accountRoutes.session)).user.language).toBe('fr'));
});
