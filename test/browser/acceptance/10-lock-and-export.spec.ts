import { entryRoutes } from '@timesheet/core/api/entries';
import { createPayrollFirm, on } from '../../support/payroll';
import { downloadFrom } from '../support/download';
import { expect, test } from '../support/fixtures';

test('check 10: payroll locks a period, its entries cannot be edited, and the CSV lists the validated hours', async ({
  server,
  open,
}) => {
  const firm = await createPayrollFirm(server);
  const ann = await firm.hire('Ann Lee');
  const validated = await firm.validated(ann, '2027-01-04 09:00 17:00', { breakMin: 60 });
  const waiting = await firm.submitted(ann, '2027-01-05 09:00 12:00');

  const manager = await open(
    await firm.addPerson('manager'),
    `/app/attendance?entry=${waiting.id}`,
  );
  await expect(manager.getByRole('button', { name: 'Edit' })).toBeVisible();

  const page = await open(firm.clerk, '/app/payroll');
  await expect(page.getByText('No pay periods yet')).toBeVisible();
  await page.getByRole('button', { name: 'New period' }).click();
  await page.getByRole('button', { name: 'Create period' }).click();
  await expect(page.getByText('1 entry still to validate')).toBeVisible();
  await page.getByRole('button', { name: 'Lock period' }).click();
  const question = page.getByRole('dialog', { name: 'Lock 1 – 31 Jan 2027?' });
  await question.getByRole('checkbox', { name: /Carry what is left/ }).click();
  await question.getByRole('button', { name: 'Lock period' }).click();
  await expect(page.getByRole('button', { name: 'Undo lock' })).toBeVisible();

  await expect(manager.getByRole('button', { name: 'Edit' })).toBeHidden();
  for (const entry of [validated, waiting]) {
    const body = { version: entry.version, breakMin: 0, reason: 'No break' };
    await expect(firm.admin.api(entryRoutes.correct, { ...on(entry), body })).rejects.toMatchObject(
      { code: 'period_locked' },
    );
  }

  await page.getByRole('button', { name: 'Export' }).click();
  const { bytes } = await downloadFrom(page.getByRole('menuitem', { name: /Entries \(CSV\)/ }));
  const [, ...rows] = bytes.toString().trim().split('\r\n');
  expect(rows).toEqual([
    expect.stringContaining(
      'Ann Lee,2027-01-04,2027-01-04 09:00,2027-01-04 17:00,60,420,7.00,Depot',
    ),
  ]);
  await expect(page.getByRole('button', { name: 'Undo lock' })).toBeHidden();
});
