import { createPayrollFirm } from '../../support/payroll';
import { pdfText } from '../../support/pdf';
import { submitDialog } from '../support/dialog';
import { downloadFrom } from '../support/download';
import { expect, PHONE, test } from '../support/fixtures';

test('a clerk carries a leftover, adjusts, locks and exports to Silae, and the worker gets the PDF', async ({
  server,
  open,
}) => {
  const firm = await createPayrollFirm(server, { rules: 'france' });
  const ann = await firm.hire('Ann Lee');
  const leftover = await firm.submitted(ann, '2026-12-07 09:00 14:00');
  await firm.validatedDays(ann, '2026-12-08', 4, '08:00 17:00', { breakMin: 60 });
  await firm.lock(await firm.period('2026-12-07', '2026-12-13'));
  await firm.validated(ann, '2026-12-14 09:00 12:00');

  const page = await open(firm.clerk, '/app/payroll');
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await expect(page.getByRole('group', { name: 'Left unpaid' })).toBeVisible();
  await button('New period').click();
  await submitDialog(page, 'New period', 'Create period');
  await expect(page.getByRole('heading', { name: '14 – 20 Dec 2026' })).toBeVisible();

  await button(/1 entry left unpaid/).click();
  await button('Carry all').click();
  await expect(page.getByRole('dialog').getByText(/Carried/)).toBeVisible();
  await submitDialog(page, /left unpaid/, 'Close');
  await firm.validate(leftover);

  await page.getByRole('row', { name: /Ann Lee Adjusted 6\.00 2\.00 8\.00/ }).click();
  await expect(page.getByText('Adjustment: carried hours')).toBeVisible();
  await expect(page.getByText('Adjustment: week recounted')).toBeVisible();
  await button('Add adjustment').click();
  await page.getByText('Take hours off').click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('0.5');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Long lunch');
  await submitDialog(page, 'Add adjustment');
  await expect(page.getByText('Adjustment: correction')).toBeVisible();

  await button('Lock period').click();
  await expect(page.getByRole('dialog').getByText('France')).toBeVisible();
  await submitDialog(page, /^Lock/, 'Lock period');
  await expect(button('Undo lock')).toBeVisible();

  await button('Export').click();
  await page.getByRole('menuitem', { name: /Payroll software/ }).click();
  await button('Download').click();
  await expect(page.getByText('Ann Lee: no usable payroll number.')).toBeVisible();
  await button('Set numbers').click();
  await page.getByRole('textbox', { name: 'Ann Lee' }).fill('00017');
  await submitDialog(page, 'Payroll numbers');
  const silae = await downloadFrom(button('Download'));
  expect(silae.bytes.toString()).toContain(
    '00017;HS-HN;5.50;14/12/2026;20/12/2026\r\n00017;HS-HS25;2.00;',
  );

  const phone = await open(ann, '/app/hours', PHONE);
  await phone.getByRole('button', { name: /My timesheets/ }).click();
  const pdf = await downloadFrom(phone.getByRole('button', { name: /14 – 20 Dec 2026/ }));
  expect(await pdfText(pdf)).toMatch(/Long lunch.*Total paid 7:30/);
});
