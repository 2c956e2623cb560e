import { planShift } from '../../support/planning';
import { at, button, entriesOf, FIELD_PHONE, goOffline, restart, timesOf } from '../support/field';
import { expect, test } from '../support/fixtures';

test('a day on three sites, with a break and paid travel, after two weeks with no network', async ({
  firm,
  open,
  setTime,
}) => {
  const worker = await firm.addPerson('employee');
  const yard = await firm.addSite({ name: 'Yard', lat: 45.8 });
  await firm.addSite({ name: 'Annex', lat: 45.9 });
  await planShift(firm, worker, '2027-01-29 08:00 10:00');
  await planShift(firm, worker, '2027-01-29 10:30 14:00', { siteId: yard.id });
  let phone = await open(worker, '/app', FIELD_PHONE);
  await goOffline(phone);
  await setTime(at('07:55', 29));
  phone = await restart(phone);
  async function tap(time: string, name: string | RegExp, outcome: string) {
    await expect(button(phone, /^Clock (in|out)$/)).toBeEnabled();
    await setTime(at(time, 29));
    await button(phone, name).click();
    await expect(phone.getByText(outcome)).toBeVisible();
  }
  async function driveTo(latitude: number) {
    await expect(button(phone, 'Clock out')).toBeEnabled();
    await phone.context().setGeolocation({ ...FIELD_PHONE.geolocation, latitude });
  }

  await tap('08:00', 'Clock in', 'Clocked in at 08:00');
  await tap('10:00', /^Next site/, 'Left at 10:00');
  await driveTo(45.8);
  await tap('10:30', 'Arrive, Yard', 'Clocked in at 10:30');
  await tap('12:00', 'Break', 'On break since 12:00');
  await tap('12:45', 'End break', '45 min break');
  await tap('14:00', /^Next site/, 'Left at 14:00');
  await driveTo(45.9);
  await tap('14:20', 'Annex', 'Clocked in at 14:20');
  await tap('17:00', 'Clock out', 'Clocked out at 17:00');
  await expect(phone.getByRole('group', { name: /^Clocked out/ })).toContainText(
    /Whole day8.25\sh/,
  );

  await button(phone, 'Correct break or add note').click();
  await phone.getByLabel('Break taken').fill('600');
  await button(phone, 'Save').click();
  await expect(phone.getByText('The break is longer than')).toBeVisible();
  await phone.getByLabel('Break taken').fill('10');
  await phone.getByRole('textbox', { name: 'Note' }).fill('Called in for a leak');
  await button(phone, 'Save').click();
  await button(phone, '5 pending sync').click();
  await expect(phone.getByText('Saved on this device', { exact: true })).toHaveCount(5);

  await phone.context().setOffline(false);
  await expect(phone.getByText('Everything is sent')).toBeVisible();
  const entries = await entriesOf(firm);
  expect(
    entries.map((entry) =>
      [entry.kind, entry.siteName, timesOf(entry), entry.breakMin, ...entry.flags].join(' '),
    ),
  ).toEqual([
    'work Depot 08:00-10:00 0',
    'travel Depot 10:00-10:30 0',
    'work Yard 10:30-14:00 45',
    'travel Yard 14:00-14:20 0',
    'work Annex 14:20-17:00 10 unplanned',
  ]);
  expect(entries[4].note).toBe('Called in for a leak');
});
