import { skillRoutes } from '@timesheet/core/api/skills';
import { addMission, createCrew, noticesOf, planShift } from '../../support/planning';
import { expect, PHONE, test } from '../support/fixtures';
import { button, cellOf, NEXT_WEEK, rowOf } from './board';

test('an open shift is claimed, then handed over to a colleague with a manager’s approval', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  await planShift(firm, null, '2027-01-18 09:00 17:00');
  const board = await open(manager, NEXT_WEEK);
  const [first, second] = [
    await open(ana, NEXT_WEEK, PHONE),
    await open(ben, '/app/schedule/open', PHONE),
  ];

  await button(first, '1 shift you can take').click();
  await button(first, 'Take this shift').click();
  await button(first.getByRole('dialog'), 'Take this shift').click();
  await expect(cellOf(board, 'Ana')).toContainText('09:00–17:00');
  await expect(second.getByText('No open shifts for you')).toBeVisible();

  await button(first, 'Back').click();
  await first.getByRole('button', { name: /09:00–17:00/ }).click();
  await button(first, 'Offer to colleagues').click();
  await button(second, 'Ask for this shift').click();
  await expect(first.getByText('Ben has asked for this shift.')).toBeVisible();

  await button(board, '1 request').click();
  await button(board.getByRole('row', { name: /Ana to Ben/ }), 'Approve').click();
  await expect(first.getByText('No shifts this week')).toBeVisible();
  await second.goto('/app/notifications');
  await second.getByRole('button', { name: /New: Mon 18 Jan, 09:00–17:00/ }).click();
  await expect(second.getByText('8.00 h planned')).toBeVisible();
});

test('leave and availability show on the board, and planning against them warns in words', async ({
  server,
  open,
}) => {
  const { manager, ana } = await createCrew(server);
  const phone = await open(ana, NEXT_WEEK, PHONE);
  await button(phone, 'Availability').click();
  await phone
    .getByRole('group', { name: 'Monday' })
    .getByRole('radio', { name: 'Not at all' })
    .click();
  await button(phone, 'Save').click();
  await button(phone, 'Time off').click();
  await button(phone, 'Ask for time off').click();
  await phone.getByLabel('First day').fill('2027-01-20');
  await phone.getByLabel('Last day').fill('2027-01-22');
  await button(phone, 'Send the request').click();

  const board = await open(manager, NEXT_WEEK);
  await button(board, '1 request').click();
  await button(board, 'Approve').click();
  await expect(phone.getByText('Approved')).toBeVisible();
  await button(board, 'Back').click();
  await expect(rowOf(board, 'Ana')).toContainText(
    /21\.00 \/ 35\sh.*Unavailable.*Paid leave.*21\.00\sh/,
  );

  await cellOf(board, 'Ana').click();
  await expect(board.getByText('They are not available on Mondays.')).toBeVisible();
  await board.getByLabel('Date').fill('2027-01-21');
  await expect(board.getByText('They have an approved absence during this shift.')).toBeVisible();
  await button(board, 'Who can take this?').click();
  await button(board, 'Assign Ben').click();
  await button(board, 'Save and publish').click();
  await expect(cellOf(board, 'Ben', 'Thu')).toContainText('09:00–17:00');
});

test('an employee gets a calendar address, and turns it off', async ({ server, open, request }) => {
  const { firm, ana } = await createCrew(server);
  await planShift(firm, ana, '2027-01-18 09:00 17:00');
  const phone = await open(ana, '/app/schedule', PHONE);

  await button(phone, 'Add to my calendar').click();
  await button(phone, 'Create my address').click();
  const address = await phone.getByText(/calendar\.ics/).innerText();
  expect(await (await request.get(address)).text()).toContain('DTSTART:20270118T090000Z');
  await button(phone, 'Turn off').click();
  await expect(button(phone, 'Create my address')).toBeVisible();
  expect((await request.get(address)).status()).toBe(404);
});

test('next week shows offline although it was never opened', async ({ server, open }) => {
  const { firm, ana } = await createCrew(server);
  for (const day of [15, 18]) await planShift(firm, ana, `2027-01-${day} 09:00 ${day}:00`);
  const phone = await open(ana, '/app', PHONE);
  await expect(phone.getByText(/09:00\s?–\s?15:00/)).toBeVisible();
  await phone.getByRole('link', { name: 'Schedule' }).click();
  await expect(button(phone, 'Next week')).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, 'Next week').click();
  await expect(phone.getByRole('button', { name: /09:00–18:00/ })).toBeVisible();
});

test('a person with no punch is replaced from the dashboard in 3 clicks', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  await planShift(firm, ana, '2027-01-14 19:00 23:00');
  const page = await open(manager, '/app/dashboard');

  await page.getByRole('button', { name: /Ana.*No punch received/ }).click();
  await page.getByRole('menuitem', { name: 'Find a replacement' }).click();
  await button(page, 'Assign Ben').click();

  await expect(page.getByText('Ben now has this shift')).toBeVisible();
  expect(await noticesOf(ben)).toMatchObject([{ kind: 'schedule_changed', added: 1 }]);
});

test('a mission’s required skill warns until the person has it', async ({ server, open }) => {
  const { firm, manager, ana } = await createCrew(server);
  const mission = await addMission(firm);
  await planShift(firm, ana, '2027-01-18 09:00 17:00', { missionId: mission.id });
  const board = await open(manager, NEXT_WEEK);

  const page = await open(manager, `/app/missions/${mission.id}`);
  await button(page, 'Add a skill').click();
  await page.getByRole('textbox', { name: 'Skill' }).fill('Forklift');
  await button(page, 'Save').click();
  await expect(
    board.getByRole('button', { name: /requires Forklift, which they do not have/ }),
  ).toBeVisible();

  await page.goto(`/app/people/${ana.id}`);
  await button(page, 'Add a skill').click();
  await button(page, 'Forklift').click();
  await page.getByLabel('Valid until').fill('2027-01-18');
  await button(page, 'Save').click();
  await expect(page.getByText('Expires soon')).toBeVisible();
  await expect(button(board, '1 warning')).toBeHidden();
});

test('undoing a skill’s removal restores its expiry date', async ({ server, open }) => {
  const { firm, ana } = await createCrew(server);
  await firm.admin.api(skillRoutes.grant, {
    params: ana,
    body: { name: 'Forklift', expiresOn: '2028-03-01' },
  });
  const page = await open(firm.admin, `/app/people/${ana.id}`);
  const skills = page.getByRole('group', { name: 'Skills' });
  await button(skills, 'Remove Forklift').click();
  await expect(skills).toContainText('None yet');

  await button(page, 'Undo').click();

  await expect(skills).toContainText(/Forklift.*Until 1 Mar 2028/);
});
