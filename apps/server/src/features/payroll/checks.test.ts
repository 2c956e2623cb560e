import { decisionRoutes } from '@timesheet/core/api/decisions';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { expect, test } from 'vitest';
import { createPayrollFirm, on } from '../../../../../test/support/payroll';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createPayrollFirm(server, { rules: 'france' });
const ann = await firm.hire('Ann Lee', '20.00', { payrollNumber: '1' });
const bob = await firm.hire('Bob Roy', null);

await firm.submitted(ann, '2026-11-30 09:00 17:00');
await firm.lock(await firm.period('2026-11-01', '2026-11-30'));
await firm.validated(ann, '2026-12-15 09:00 17:00');
const january = await firm.period('2027-01-01', '2027-01-31');
for (const day of ['04', '05', '06', '20'])
  await planShift(firm, ann, `2027-01-${day} 09:00 17:00`);
await firm.validated(ann, '2027-01-04 09:00 17:00');
await firm.away(ann, '2027-01-06');
await firm.submitted(ann, '2027-01-07 09:00 12:00');
const refused = await firm.submitted(bob, '2027-01-08 09:00 17:00');
await firm.admin.api(decisionRoutes.reject, {
  ...on(refused),
  body: { version: refused.version, reason: 'Absent' },
});
await firm.punch(bob, { clockIn: '2027-01-14T09:00:00Z' });

const checklist = async () => (await firm.clerk.api(payPeriodRoutes.checklist, on(january))).items;

test('the checklist finds each thing that would go unpaid, and says whose it is', async () => {
  const found = (await checklist()).map(({ check, count, examples }) => [
    check,
    count,
    examples[0]?.name,
    examples[0]?.date,
  ]);
  expect(found).toEqual([
    ['submitted', 1, 'Ann Lee', '2027-01-07'],
    ['rejected', 1, 'Bob Roy', '2027-01-08'],
    ['open', 1, 'Bob Roy', '2027-01-14'],
    ['no_punch', 1, 'Ann Lee', '2027-01-05'],
    ['no_rate', 1, 'Bob Roy', null],
    ['no_payroll_number', 1, 'Bob Roy', null],
    ['unpaid', 1, 'Ann Lee', '2026-11-30'],
    ['no_period', 1, 'Ann Lee', '2026-12-15'],
  ]);
  await firm.clerk.api(payExportRoutes.setPayrollNumber, {
    ...on(bob),
    body: { payrollNumber: '2' },
  });
  expect(await checklist()).toContainEqual({ check: 'no_payroll_number', count: 0, examples: [] });
});

test('the review of an open period counts submitted entries and leave, and pages and searches by name', async () => {
  const people = (query) => firm.clerk.api(payPeriodRoutes.people, { ...on(january), query });
  const figures = {
    minutes: { regular: 660, paidLeave: 420 },
    cost: '220.00',
    leaveCost: '140.00',
  };
  const first = await people({ limit: 1 });
  expect(first.items).toMatchObject([
    { name: 'Ann Lee', toValidate: 1, toResolve: 0, hourlyCosts: ['20.00'], figures },
  ]);
  expect((await people({ cursor: first.nextCursor })).items).toMatchObject([
    { name: 'Bob Roy', toResolve: 2 },
  ]);
  expect((await people({ search: 'roy' })).items).toHaveLength(1);
  expect(await firm.clerk.api(payPeriodRoutes.totals, on(january))).toMatchObject({
    totals: figures,
    ruleSet: 'france',
  });
});
