import { shiftRoutes } from '@timesheet/core/api/shifts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { createCrew, planShift, shiftsSeenBy } from '../../support/planning';
import { downloadFrom } from '../support/download';
import { expect, test } from '../support/fixtures';
import { button, cellOf, NEXT_WEEK, rowOf } from './board';

const MONDAY = '2027-01-18 09:00 17:00';
const TIMES = '09:00–17:00';

test('a drag shows before the server answers, and is undone; with a modifier it copies', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  await firm.admin.api(peopleRoutes.update, { params: ben, body: { hourlyCost: '20' } });
  await planShift(firm, ana, MONDAY);
  const page = await open(manager, NEXT_WEEK);
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/shifts/edits', (route) => released.then(() => route.continue()));

  await cellOf(page, 'Ana').dragTo(cellOf(page, 'Ben', 'Wed'));
  await expect(cellOf(page, 'Ben', 'Wed')).toContainText(TIMES);
  await expect(rowOf(page, 'Ben')).toContainText('8.00 / 35 h');
  await expect(cellOf(page, 'Assigned shift hours', 'Wed')).toContainText('€160.00');
  release();

  await button(page, 'Undo').click();
  await expect(cellOf(page, 'Ana')).toContainText(TIMES);
  await expect(page.getByRole('button', { name: /^Publish/ })).toBeHidden();

  await page.keyboard.down('Control');
  await cellOf(page, 'Ana').dragTo(cellOf(page, 'Ana', 'Tue'));
  await page.keyboard.up('Control');
  await button(page, 'Publish 1 change').click();
  await expect
    .poll(() => shiftsSeenBy(ana))
    .toMatchObject([{ workDate: '2027-01-18' }, { workDate: '2027-01-19' }]);
});

test('a drop that is refused, or made offline, goes back and says why', async ({
  server,
  open,
}) => {
  const { firm, manager, ana, ben } = await createCrew(server);
  await planShift(firm, ana, MONDAY);
  await planShift(firm, ben, '2027-01-18 12:00 20:00');
  const page = await open(manager, NEXT_WEEK);

  await cellOf(page, 'Ana').dragTo(cellOf(page, 'Ben'));
  await expect(page.getByText('This person already has a shift at that time.')).toBeVisible();
  await expect(cellOf(page, 'Ana')).toContainText(TIMES);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing what was last received.')).toBeVisible();
  await cellOf(page, 'Ana').dragTo(cellOf(page, 'Ana', 'Fri'));
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(cellOf(page, 'Ana')).toContainText(TIMES);
});

test('the keyboard selects, copies, moves, deletes and undoes, and pastes into another week', async ({
  server,
  open,
}) => {
  const { firm, manager, ana } = await createCrew(server);
  await planShift(firm, ana, MONDAY);
  await planShift(firm, ana, '2027-01-19 10:00 18:00');
  const page = await open(manager, NEXT_WEEK);
  const press = async (keys: string) => {
    for (const key of keys.split(' ')) await page.getByRole('grid').press(key);
  };

  await press('ArrowDown Shift+ArrowRight Control+c ArrowDown Home Control+v');
  await expect(cellOf(page, 'Ben', 'Tue')).toContainText('10:00–18:00');
  await press('ArrowRight Alt+ArrowRight Alt+ArrowRight');
  await expect(cellOf(page, 'Ben', 'Thu')).toContainText('10:00–18:00');
  await press('Delete');
  await expect(rowOf(page, 'Ben')).not.toContainText('10:00–18:00');
  await press('Control+z Control+z Control+z');
  await expect(cellOf(page, 'Ben', 'Tue')).toContainText('10:00–18:00');

  await button(page, 'Next week').click();
  await expect(page.getByRole('columnheader', { name: 'Thursday 28 January' })).toBeVisible();
  await cellOf(page, 'Ben', 'Thu').click();
  await button(page, 'Paste here').click();
  await expect(cellOf(page, 'Ben', 'Fri')).toContainText('10:00–18:00');
  await expect
    .poll(() => shiftsSeenBy(manager, { to: '2027-01-31', status: 'planned' }))
    .toHaveLength(4);

  await press('Enter');
  await expect(page.getByRole('dialog', { name: 'Edit shift' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('grid')).toBeFocused();
});

test('on the day’s timeline a shift slides to another time, by mouse and by keyboard', async ({
  server,
  open,
}) => {
  const { firm, manager, ana } = await createCrew(server);
  await planShift(firm, ana, MONDAY);
  const page = await open(manager, `${NEXT_WEEK}&unit=day`);
  const day = cellOf(page, 'Ana');
  const hour = (await day.boundingBox()).width / 14;

  await day.dragTo(day, {
    sourcePosition: { x: 5 * hour, y: 20 },
    targetPosition: { x: 6.1 * hour, y: 20 },
  });
  await expect(day).toContainText('10:00–18:00');
  await page.keyboard.press('Alt+ArrowLeft');
  await expect(day).toContainText('09:45–17:45');
});

test('a rest warning says why, and one click puts it right', async ({ server, open }) => {
  const { firm, manager, ana } = await createCrew(server, { rules: 'france' });
  await planShift(firm, ana, '2027-01-18 18:00 23:00');
  await planShift(firm, ana, '2027-01-19 06:00 10:00', { status: 'planned' });
  const page = await open(manager, NEXT_WEEK);

  await page.getByRole('button', { name: /Only 7\sh of rest/ }).click();
  await button(page, 'Start at 10:00').click();
  await expect(cellOf(page, 'Ana', 'Tue')).toContainText('10:00–14:00');
  await expect(button(page, '1 warning')).toBeHidden();
});

test('a site’s forecast stands against its budget as shifts move between sites', async ({
  server,
  open,
}) => {
  const { firm, manager, ana } = await createCrew(server);
  await firm.admin.api(peopleRoutes.update, { params: ana, body: { hourlyCost: '20' } });
  await firm.addSite({ name: 'Plant' });
  await planShift(firm, ana, MONDAY);
  const page = await open(manager, `${NEXT_WEEK}&by=sites`);

  await button(page, 'Weekly budget of Plant').click();
  await page.getByRole('textbox', { name: 'Weekly budget' }).fill('100');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(rowOf(page, 'Plant')).toContainText('0% of €100.00');
  await cellOf(page, 'Depot').dragTo(cellOf(page, 'Plant'));
  await expect(rowOf(page, 'Plant')).toContainText('€60.00 over budget');
});

test('the form shows the shift rules, and never overwrites another planner', async ({
  server,
  open,
}) => {
  const { firm, manager, ana } = await createCrew(server);
  const { id, version } = await planShift(firm, ana, MONDAY);
  const page = await open(manager, NEXT_WEEK);
  await cellOf(page, 'Ana').click();
  const form = page.getByRole('dialog', { name: 'Edit shift' });

  await form.getByLabel('End').fill('2');
  await expect(form).toContainText('A shift lasts 16 hours at most.');
  await form.getByLabel('Start').fill('22h');
  await expect(form).toContainText('4.00 h planned · ends the next day');

  await firm.admin.api(shiftRoutes.update, { params: { id }, body: { version, breakMin: 45 } });
  await button(form, 'Save and publish').click();
  await expect(form.getByRole('alert')).toContainText('Someone changed this meanwhile');
  expect(await shiftsSeenBy(ana)).toMatchObject([{ breakMin: 45, plannedMin: 435 }]);
});

test('payroll reads the published schedule and prints it, but cannot plan', async ({
  server,
  open,
}) => {
  const { firm, ana } = await createCrew(server);
  await planShift(firm, ana, MONDAY);
  await planShift(firm, ana, '2027-01-19 09:00 17:00', { status: 'planned' });
  const page = await open(await firm.addPerson('payroll'), NEXT_WEEK);

  await cellOf(page, 'Ana').click();
  await expect(cellOf(page, 'Ana', 'Tue')).toBeEmpty();
  await expect(page.getByRole('dialog').or(button(page, 'Add shift'))).toBeHidden();
  const rota = await downloadFrom(button(page, 'Print the rota'));
  expect(rota.name).toBe('rota-2027-01-18.pdf');
});

test('the warning about a missing rate opens the person who lacks it', async ({ server, open }) => {
  const { firm, ana } = await createCrew(server);
  await planShift(firm, ana, MONDAY);
  const page = await open(firm.admin, NEXT_WEEK);

  await button(page, '1 shift has no rate').click();

  await expect(page.getByRole('heading', { name: 'Ana', exact: true })).toBeVisible();
});

test('a planner’s board has a legend', async ({ firm, open }) => {
  const page = await open(firm.admin, NEXT_WEEK);

  await expect(page.getByRole('group', { name: 'Legend' })).toHaveText(/Published.*Draft/);
});
