import { peopleRoutes } from '@timesheet/core/api/people';
import { PASSWORD } from '../../support/accounts';
import { pdfText } from '../../support/pdf';
import { field, mainMenu, press, signIn } from '../support/accounts';
import { downloadFrom } from '../support/download';
import { expect, PHONE, test } from '../support/fixtures';

const printedText = async (page) =>
  pdfText(await downloadFrom(page.getByRole('button', { name: 'Download to print' })));

test('someone with no e-mail joins from a printed invite, and gets a new one for a forgotten password', async ({
  firm,
  open,
}) => {
  const office = await open(firm.admin, '/app/people?add=1');
  await field(office, 'Name').fill('Boubacar Sow');
  await press(office, 'Invite');
  await expect(office.getByRole('img', { name: 'QR code of the invite' })).toBeVisible();
  const sheet = (await printedText(office)).replaceAll(' ', '');
  const [code] = /([A-Z\d]{4}-){3}[A-Z\d]{4}/.exec(sheet);
  const [signInName] = /boubacar\.sow\d{3}/.exec(sheet);
  await press(office, 'Done');

  const phone = await open(null, '/app', PHONE);
  await press(phone, 'I have an invite code');
  await field(phone, 'Invite code').fill('AAAA-BBBB');
  await press(phone, 'Continue');
  await expect(phone.getByRole('alert')).toContainText('This code is wrong');
  await field(phone, 'Invite code').fill(code.toLowerCase().replaceAll('-', ' '));
  await press(phone, 'Continue');
  await expect(field(phone, 'You will sign in with')).toHaveValue(signInName);
  await field(phone, 'New password').fill(PASSWORD);
  await press(phone, 'Join');
  await expect(phone.getByText('No shift today')).toBeVisible();

  await office.getByRole('row', { name: /Boubacar Sow.*Joined/ }).click();
  await press(office, 'New invite');
  await press(office, 'Invite');
  const newPhone = await open(
    null,
    await office.getByText(/\/app\/invite\?code=/).innerText(),
    PHONE,
  );
  await field(newPhone, 'New password').fill('walnut ferry lantern');
  await press(newPhone, 'Join');

  await expect(phone.getByText('You were signed out').last()).toBeVisible();
  await signIn(phone, signInName, 'walnut ferry lantern');
  await expect(mainMenu(phone)).toBeVisible();
});

test('"Invite all" gives a sheet for each person with no e-mail, in their language', async ({
  firm,
  open,
}) => {
  for (const [name, language] of [
    ['Daria Kowalczyk', 'en'],
    ['Inès Carvalho', 'fr'],
  ]) {
    await firm.admin.api(peopleRoutes.create, { body: { name, language, role: 'employee' } });
  }
  const office = await open(firm.admin, '/app/people');
  await press(office, 'Invite all (2)');
  await press(office, 'Invite');
  expect(await printedText(office)).toMatch(
    /Daria Kowalczyk.*Choose a password.*Inès Carvalho.*Choisissez un mot de passe/s,
  );
});
