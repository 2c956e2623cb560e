import type { Page } from '@playwright/test';
import { createPayrollFirm } from '../../support/payroll';
import { choose, field, press } from '../support/accounts';
import { submitDialog } from '../support/dialog';
import { downloadFrom } from '../support/download';
import { expect, test as base } from '../support/fixtures';

const test = base.extend<{ clerkPage: Page }>({
  /** The export dialog of a locked week with 40 regular hours, 2.5 of overtime and 7 of leave. */
  clerkPage: async ({ server, open }, use) => {
    const firm = await createPayrollFirm(server, { rules: 'us-federal' });
    const worker = await firm.hire('Zoé Lee', '20.00', { payrollNumber: '17' });
    await firm.validatedDays(worker, '2026-12-07', 5, '08:00 17:30', { breakMin: 60 });
    await firm.away(worker, '2026-12-12');
    await firm.lock(await firm.period('2026-12-07', '2026-12-13'));
    const page = await open(firm.clerk, '/app/payroll');
    await press(page, 'Export');
    await page.getByRole('menuitem', { name: /Payroll software/ }).click();
    await use(page);
  },
});

async function downloadLines(page: Page) {
  const { bytes } = await downloadFrom(page.getByRole('button', { name: 'Download', exact: true }));
  return bytes.toString().trimEnd().split('\r\n');
}

test('the DATEV file holds the typed numbers and wage types', async ({ clerkPage: page }) => {
  await choose(page, 'Software', 'DATEV LODAS');
  await field(page, 'Adviser number (Beraternummer)').fill('1111111');
  await field(page, 'Client number (Mandantennummer)').fill('22222');
  await page.getByRole('textbox', { name: /^Regular/ }).fill('100');
  await page.getByRole('textbox', { name: /^Overtime/ }).fill('200');
  await page.getByRole('textbox', { name: /^Paid leave/ }).fill('300');

  expect(await downloadLines(page)).toEqual(
    expect.arrayContaining([
      'BeraterNr=1111111',
      'MandantenNr=22222',
      '1;01.12.2026;17;100;1;40,00;;',
      '1;01.12.2026;17;200;1;2,50;;',
      '1;01.12.2026;17;300;1;7,00;;',
    ]),
  );
});

test('the ADP file holds the typed company code and hours code', async ({ clerkPage: page }) => {
  await field(page, 'Company code').fill('ab1');
  await page.getByRole('textbox', { name: /^Paid leave/ }).fill('V');

  expect(await downloadLines(page)).toEqual([
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
    'AB1,26121301,000017,40.00,2.50,V,7.00',
  ]);
});

test('the Gusto file needs no settings', async ({ clerkPage: page }) => {
  await choose(page, 'Software', 'Gusto');
  await expect(page.getByText('Gusto matches people by name')).toBeVisible();

  expect(await downloadLines(page)).toEqual([
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
    'Lee,Zoé,,17,40.00,2.50,0.00',
  ]);
});

test('closing the dialog asks before it discards typed codes', async ({ clerkPage: page }) => {
  await field(page, 'Company code').fill('AB1');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await submitDialog(page, 'Discard your changes?', 'Keep editing');

  await expect(field(page, 'Company code')).toHaveValue('AB1');
});
