import { peopleRoutes } from '@timesheet/core/api/people';
import { newAddress, PASSWORD, realAccounts } from '../../support/accounts';
import { workbook } from '../../support/imports';
import { shiftsSeenBy } from '../../support/planning';
import { field, press } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseFile } from './choose-file';

const FIRST_NAMES = 'Amira Bastien Chloé Diego Elise Farid Hana Ibrahim Julie Lucas'.split(' ');
const LAST_NAMES =
  'Adam Blanc Costa Diallo Evans Faure Gomez Henry Ito Jones Khan Lopez Moss Novak Okoro Petit Quinn Roux Sato Tran'.split(
    ' ',
  );
const STAFF = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => [first, last]));

const asFile = async (name, sheets) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: await workbook(sheets),
});

test('a company goes from sign-up to 200 people and a published week from two workbooks', async ({
  open,
  server,
}) => {
  const staffList = await asFile('staff.xlsx', {
    Staff: [
      ['Staff list'],
      [],
      ['First name', 'Surname', 'Email', 'Hourly rate'],
      ...STAFF.map((name, index) => [...name, `staff${index}@example.test`, 15 + index / 20]),
    ],
  });
  const days = [18, 19, 20, 21, 22].map((day) => ({
    value: new Date(Date.UTC(2027, 0, day)),
    format: 'ddd dd/mm',
  }));
  const rota = await asFile('rota.xlsx', {
    Key: [['M = morning, N = night']],
    'Week 3': [
      [null, ...days],
      ...STAFF.map(([first, last]) => [
        `${last.toUpperCase()} ${first}`,
        'M',
        'M',
        'OFF',
        '9h-17h',
        'N',
      ]),
    ],
  });

  const email = newAddress();
  const page = await open(null, '/app/sign-up');
  await field(page, 'Company name').fill('Harbour Cleaning');
  await field(page, 'Your name').fill('Ada Lovell');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create company');

  await press(page, 'Import people');
  await chooseFile(page, staffList);
  await press(page, 'Import 200 people');
  await expect(page.getByText('Import finished')).toBeVisible();
  await press(page, 'Import shifts');
  await chooseFile(page, rota);
  for (const [code, times] of [
    ['M', '6-14'],
    ['N', '22h-6h'],
  ]) {
    const answer = field(page, `Which times does “${code}” stand for?`);
    await answer.fill(times);
    await answer.press('Enter');
    await expect(answer).toBeHidden();
  }
  await field(page, 'Name of a new site').fill('Harbour');
  await press(page, 'Create');
  await press(page, 'Import 800 shifts');
  await press(page, 'Review and publish');
  await press(page, 'Publish 800 changes');

  const admin = await realAccounts(server).signIn(email);
  await expect
    .poll(async () => (await shiftsSeenBy(admin, { status: 'published' })).length)
    .toBe(800);
  expect(await admin.api(peopleRoutes.headcount)).toEqual({
    active: 201,
    notInvited: 200,
    awaited: 0,
  });
  expect(server.mailbox.messages.filter(({ to }) => to.startsWith('staff'))).toEqual([]);
});
