import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { createPayrollFirm } from '../../../../../test/support/payroll';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

async function lockUnpricedEntry() {
  const firm = await createPayrollFirm(server);
  const ann = await firm.hire('Ann Lee', null);
  const entry = await firm.submitted(ann, '2026-06-01 09:00 17:00');
  const june = await firm.lock(await firm.period('2026-06-01', '2026-06-30'));
  const setRate = () =>
    firm.admin.api(peopleRoutes.update, { params: ann, body: { hourlyCost: '20' } });
  return { firm, entry, june, setRate };
}

test.each([
  ['unlocked', payPeriodRoutes.unlock],
  ['carried', payPeriodRoutes.carry],
])('an entry that is %s takes the rate that was set while it was locked', async (_name, route) => {
  const { firm, entry, june, setRate } = await lockUnpricedEntry();
  await setRate();

  await firm.clerk.api(route, { params: june, body: {} });

  expect(await firm.validate(entry)).toMatchObject({ cost: '160.00' });
});

test('unlocking the period that paid a carried entry gives it the rate set meanwhile', async () => {
  const { firm, entry, june, setRate } = await lockUnpricedEntry();
  await firm.clerk.api(payPeriodRoutes.carry, { params: june, body: {} });
  await firm.validate(entry);
  const july = await firm.lock(await firm.period('2026-07-01', '2026-07-31'));
  await setRate();

  await firm.clerk.api(payPeriodRoutes.unlock, { params: july });

  expect(await firm.reread(entry)).toMatchObject({ cost: '160.00' });
});

test('a correction that earns only a premium reports a missing rate', async () => {
  const firm = await createPayrollFirm(server, { rules: 'us-california' });
  const ann = await firm.hire('Ann Lee', null);
  const june = await firm.period('2026-06-01', '2026-06-30');

  await firm.clerk.api(payPeriodRoutes.addCorrection, {
    params: june,
    body: {
      userId: ann.id,
      date: '2026-05-04',
      category: 'mealPremium',
      minutes: 60,
      reason: 'Late meal',
    },
  });

  expect((await firm.sheet(june, ann)).figures.missingRate).toBe(true);
});
