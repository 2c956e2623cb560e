import type { Firm } from '../../support/firm';
import { planShift } from '../../support/planning';
import { field, press } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { expect, test } from '../support/fixtures';

async function planUnpunchedShifts(firm: Firm) {
  for (const name of ['Amira', 'Bastien']) {
    await planShift(firm, await firm.addPerson('employee', { name }), '2027-01-12 09:00 17:00');
  }
}

test.beforeEach(({ firm }) => planUnpunchedShifts(firm));

test('a “No punch” tile of the week opens that person in Fill from the plan', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin, '/app/week');
  await page.getByRole('button', { name: /Bastien, Tue 12 Jan, No punch/ }).click();

  await expect(page.getByRole('checkbox', { name: 'Bastien' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Amira' })).toBeHidden();
});

test('a ticked person is saved even when a later search hides them', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/attendance/fill');
  await page.getByRole('checkbox', { name: 'Amira' }).click();
  await page.getByRole('searchbox').fill('Bastien');
  await expect(page.getByRole('checkbox', { name: 'Amira' })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Bastien' }).click();
  await press(page, 'Save and validate');

  await expect(page.getByText('2 entries added.')).toBeVisible();
});

test('changing the week asks before it discards edited hours', async ({ firm, open }) => {
  const page = await open(firm.admin, '/app/attendance/fill?search=Amira');
  await page.getByRole('button', { name: /^Tue 12/ }).click();
  await field(page, 'Clock-out').fill('18');
  await submitDialog(page, 'Amira', 'Apply');

  await press(page, 'Previous week');
  await submitDialog(page, 'Discard your changes?', 'Keep editing');

  await expect(page.getByRole('button', { name: 'Tue 12 · 09:00–18:00' })).toBeVisible();
});
