import { fireEvent, screen } from '@testing-library/react-native';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { createCompany } from '../../../../../test/phone/company';
import { apiAs, createPhone } from '../../../../../test/phone/phone';

const PASSWORD = 'plum kettle harbour';
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('someone with no e-mail joins with a typed code, and signs in on another phone once it is online', async () => {
  const { admin } = await createCompany();
  const { user, code } = await admin(peopleRoutes.invite, {
    body: { name: 'Boubacar Sow', role: 'employee' },
  });

  const first = createPhone();
  await first.open();
  await press('I have an invite code');
  await type('Invite code', code);
  await press('Continue');
  await type('New password', PASSWORD);
  await press('Join');
  await screen.findByText('No shift today');
  await first.close();

  const second = createPhone();
  second.setOnline(false);
  await second.open();
  expect(await screen.findByText("Can't sign in – offline")).toBeOnTheScreen();
  second.setOnline(true);
  await type('E-mail or sign-in name', user.signInName);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('No shift today');
  const session = await apiAs(second.platform.tokens.read())(accountRoutes.session);
  expect(session.user.id).toBe(user.id);
});
