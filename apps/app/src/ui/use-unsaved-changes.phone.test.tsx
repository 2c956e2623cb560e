import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany } from '../../../../test/phone/company';
import { createPhone } from '../../../../test/phone/phone';

const PASTE_LABEL = 'Cells copied from a spreadsheet';

async function pressControl(name: string, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(async () => {
  const { adminToken } = await createCompany();
  await createPhone({ token: adminToken }).open();
  await pressControl('Import shifts');
  await fireEvent.changeText(await screen.findByLabelText(PASTE_LABEL), 'Ann Lee');
});

test('“Keep editing” cancels Back and keeps the input', async () => {
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('Ann Lee');
});

test('“Discard” opens the pressed tab', async () => {
  await pressControl('More', 'link');
  await pressControl('Discard');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
