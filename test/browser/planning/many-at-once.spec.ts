import { createFirm } from '../../support/firm';
import { addAbsence, createCrew, planShift, shiftsSeenBy } from '../../support/planning';
import { choose } from '../support/accounts';
import { expect, PHONE, test } from '../support/fixtures';
import { button, cellOf, NEXT_WEEK } from './board';

test('last week is copied and published in 3 clicks, and the board shows who has looked', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  for (const person of [ana, ben]) {
    for (const day of [11, 12]) await planShift(firm, person, `2027-01-${day} 09:00 17:00`);
  }
  await addAbsence(manager, ben, '2027-01-19');
  const page = await open(manager, NEXT_WEEK);

  await button(page, 'Copy week').click();
  await expect(page.getByRole('dialog')).toContainText(/away that day.*Ben · Tue 19 Jan/);
  await button(page, 'Copy 3 shifts').click();
  await button(page, 'Publish 3 changes').click();

  await expect(button(page, '2 not seen')).toBeVisible();
  const phone = await open(ana, NEXT_WEEK, PHONE);
  await expect(phone.getByText('16.00 h planned')).toBeVisible();
  await expect(phone.getByText('with Ben')).toBeVisible();
  await expect(button(page, '1 not seen')).toBeVisible();
});

test('20 people are planned Monday to Friday for 4 weeks from one form', async ({ firm, open }) => {
  for (let number = 10; number < 30; number += 1)
    await firm.addPerson('employee', { name: `Temp ${number}` });
  const page = await open(firm.admin, NEXT_WEEK);
  const planned = (query = {}) => shiftsSeenBy(firm.admin, { to: '2027-03-01', ...query });

  await button(page, 'Add shift').click();
  await page.getByRole('checkbox', { name: 'Several people or days' }).click();
  await button(page, 'Choose the 20 people on the board').click();
  await page.getByLabel('Until').fill('2027-02-12');
  await expect(page.getByText('400 shifts will be saved as drafts.')).toBeVisible();
  await button(page, 'Save as drafts').click();
  await expect(button(page, 'Publish 100 changes')).toBeVisible();

  await cellOf(page, 'Temp 10', 'Wed').click();
  await page.getByLabel('Break').fill('30');
  await choose(page, 'Apply to', 'This person’s following shifts too');
  await button(page, 'Save as drafts').click();
  await expect(page.getByText('18 changes saved')).toBeVisible();

  await button(page, '300 more unpublished').click();
  await button(page, 'Publish 400 changes').click();
  await expect.poll(() => planned({ status: 'published' })).toHaveLength(400);
  expect((await planned()).filter(({ breakMin }) => breakMin === 30)).toHaveLength(18);
});

test('a shift saved as a template fills the next form', async ({ server, open }) => {
  const { firm, manager, ana } = await createCrew(server);
  await planShift(firm, ana, '2027-01-18 06:00 13:30');
  const page = await open(manager, NEXT_WEEK);

  await cellOf(page, 'Ana').click();
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Save as a template' }).click();
  await page.getByLabel('Name of the new template').fill('Early');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Save as a template' })).toBeHidden();
  await button(page, 'Cancel').click();

  await cellOf(page, 'Ben', 'Tue').click();
  await choose(page, 'Template', 'Early');
  await button(page, 'Save as draft').click();
  await expect(cellOf(page, 'Ben', 'Tue')).toContainText(/06:00–13:30.*Draft/);
});

test('on a phone a manager copies shifts to another day, publishes, and cancels one', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  for (const person of [ana, ben]) await planShift(firm, person, '2027-01-18 09:00 17:00');
  const page = await open(manager, NEXT_WEEK, PHONE);

  await button(page, 'Select shifts').click();
  for (const name of [/^Ana/, /^Ben/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Move or copy').click();
  await page.getByLabel('Date of the first shift').fill('2027-01-20');
  await button(page, 'Copy').click();
  await button(page, 'Publish 2 changes').click();
  await expect(button(page, 'Publish 2 changes')).toBeHidden();

  await page.getByRole('tab', { name: 'Wednesday 20 January, 2 shifts' }).click();
  await page.getByRole('button', { name: /^Ben/ }).click();
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Cancel the shift' }).click();
  await button(page, 'Cancel the shift').click();
  await expect
    .poll(() => shiftsSeenBy(ana, { from: '2027-01-20' }))
    .toMatchObject([{ userName: 'Ana' }]);
});

test('the planner is told when the mail cap holds back a publication’s e-mails', async ({
  server,
  open,
}) => {
  const firm = await createFirm(server, { emailConfirmed: false });
  for (let index = 0; index < 21; index += 1) {
    const person = await firm.addPerson('employee');
    await planShift(firm, person, '2027-01-18 09:00 17:00', { status: 'planned' });
  }
  const page = await open(firm.admin, NEXT_WEEK);

  await button(page, 'Publish 21 changes').click();

  await expect(page.getByText('21 people were told in the app but not by e-mail')).toBeVisible();
});
