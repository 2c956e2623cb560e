import { planShift } from '../../support/planning';
import { at, button, entriesOf, FIELD_PHONE, goOffline, restart, timesOf } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

const NAMES = ['Amira', 'Bastien', 'Chloé', 'Diego', 'Elise', 'Farid', 'Gaëlle'];

test('a leader clocks a crew of 8 through two offline days and a restart, with exceptions', async ({
  firm,
  open,
  setTime,
}) => {
  await setTime(at('07:00'));
  const leader = await firm.addPerson('manager', { name: 'Paul' });
  const workers = await Promise.all(NAMES.map((name) => firm.addPerson('employee', { name })));
  for (const person of [leader, ...workers]) {
    for (const day of [14, 15]) await planShift(firm, person, `2027-01-${day} 08:00 16:00`);
  }
  let phone = await open(leader, '/app', FIELD_PHONE);
  await goOffline(phone, ['/clock/plan', '/clock/entries', '/sites/:id/crew']);
  async function tap(time: string, name: string, outcome: string) {
    await setTime(time);
    await button(phone, name).click();
    await expect(phone.getByText(outcome).last()).toBeVisible();
  }

  await button(phone, 'Crew clock').click();
  await tap(at('08:00'), 'Clock in, 8 people', '8 of 8 clocked in');
  await phone.getByRole('checkbox', { name: /Diego/ }).click();
  await tap(at('12:00'), 'Break, 7 people', 'On break since 12:00');
  await tap(at('12:30'), 'End break, 7 people', '8 people');
  await tap(at('16:00'), 'Clock out, 8 people', 'Clock in');

  await setTime(at('07:55', 15));
  phone = await restart(phone);
  await button(phone, 'Crew clock').click();
  await phone.getByRole('checkbox', { name: /Farid/ }).click();
  await tap(at('08:00', 15), 'Clock in, 7 people', '7 of 8 clocked in');
  await tap(at('08:40', 15), 'Clock in · 1 person', '8 of 8 clocked in');
  await setTime(at('14:00', 15));
  await button(phone, 'Punch for Elise alone').click();
  await phone.getByRole('menuitem', { name: 'Clock out' }).click();
  await expect(phone.getByText('7 of 8 clocked in')).toBeVisible();
  await tap(at('16:00', 15), 'Clock out, 7 people', '16 pending sync');
  expect(await entriesOf(firm)).toEqual([]);

  await phone.context().setOffline(false);
  await expect(button(phone, /pending sync|attention/)).toHaveCount(0);
  const entries = await entriesOf(firm);
  const friday = { Farid: '08:40-16:00', Elise: '08:00-14:00' };
  for (const name of ['Paul', ...NAMES]) {
    const own = entries.filter(({ userName }) => userName === name);
    expect(own.map(timesOf)).toEqual(['08:00-16:00', friday[name] ?? '08:00-16:00']);
    expect(own[0].breaks).toHaveLength(name === 'Diego' ? 0 : 1);
    expect(own[1]).toMatchObject({
      workDate: '2027-01-15',
      shiftId: expect.any(String),
      punchedByName: name === 'Paul' ? null : 'Paul',
    });
  }
});

test('a leader sets one end time for a crew that was never clocked out', async ({ firm, open }) => {
  for (const name of ['Amira', 'Bastien']) {
    const worker = await firm.addPerson('employee', { name });
    const shift = await planShift(firm, worker, '2027-01-13 08:00 16:00');
    await firm.punch(worker, { clockIn: shift.start, shiftId: shift.id });
  }
  const phone = await open(await firm.addPerson('manager'), '/app/crew', PHONE);
  await expect(phone.getByText('2 people were never clocked out.')).toBeVisible();

  await button(phone, 'Set the end time').click();
  await button(phone, 'Save').click();

  await expect
    .poll(async () => (await entriesOf(firm)).map(timesOf))
    .toEqual(['08:00-16:00', '08:00-16:00']);
});

test('a manager fills the week of someone with no phone in three clicks, and can depart from the plan', async ({
  firm,
  open,
}) => {
  for (const name of ['Amira', 'Bastien']) {
    const worker = await firm.addPerson('employee', { name, email: null });
    for (const day of [11, 12, 13])
      await planShift(firm, worker, `2027-01-${day} 09:00 17:00`, { breakMin: 60 });
  }
  const page = await open(await firm.addPerson('manager'), '/app/attendance');
  const minutesOf = async (name) =>
    (await entriesOf(firm))
      .filter(({ userName }) => userName === name)
      .map(({ workedMin, status }) => `${workedMin} ${status}`);

  await button(page, 'Fill from the plan').click();
  await page.getByRole('checkbox', { name: 'Amira' }).click();
  await button(page, 'Save and validate').click();
  await expect(page.getByRole('checkbox', { name: 'Amira' })).toHaveCount(0);
  expect(await minutesOf('Amira')).toEqual(['420 validated', '420 validated', '420 validated']);

  await button(page, /^Mon 11/).click();
  await button(page, 'Did not work').click();
  await button(page, /^Tue 12/).click();
  await page.getByRole('textbox', { name: /clock.out/i }).fill('18');
  await button(page, 'Apply').click();
  await button(page, 'Save').click();
  await expect(page.getByText('2 entries added.')).toBeVisible();
  expect(await minutesOf('Bastien')).toEqual(['480 submitted', '420 submitted']);
});
