import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { noticeRoutes } from '@timesheet/core/api/notices';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const firm = await createFirm(await startTestServer());
const at = (time, day = 11) => `2027-01-${day}T${time}:00.000Z`;

test('a worker is told of every rejection and change by someone else, with before and after', async () => {
  const worker = await firm.addPerson('employee');
  const { admin } = firm;
  const act = (by, route, { id, version }, more = {}) =>
    by.api(route, { params: { id }, body: { version, reason: 'Checked', ...more } });

  let entry = await firm.punch(worker, { clockIn: at('09:00'), clockOut: at('17:00') });
  entry = await act(admin, decisionRoutes.reject, entry);
  entry = await act(worker, entryRoutes.correct, entry, { clockOut: at('16:30') });
  await act(admin, entryRoutes.correct, entry, { clockOut: at('16:00'), breakMin: 30 });
  entry = await firm.punch(worker, { id: entry.id, clockIn: at('09:00'), clockOut: at('19:00') });
  await firm.validate(await act(admin, decisionRoutes.dismissConflict, entry));
  const person = { userId: worker.id, reason: 'No phone' };
  await admin.api(entryRoutes.create, {
    body: {
      ...person,
      siteId: firm.site.id,
      clockIn: at('09:00', 12),
      clockOut: at('12:00', 12),
      breakMin: 0,
    },
  });
  const period = await admin.api(payPeriodRoutes.create, {
    body: { start: '2027-01-11', end: '2027-01-17' },
  });
  await admin.api(payPeriodRoutes.addCorrection, {
    params: period,
    body: { ...person, date: '2027-01-04', category: 'regular', minutes: -15 },
  });

  const { items } = await worker.api(noticeRoutes.list, { query: {} });
  expect(items.map(({ content }) => content).reverse()).toMatchObject([
    { kind: 'hours_rejected', byName: admin.name, reason: 'Checked', after: { workedMin: 480 } },
    {
      kind: 'hours_corrected',
      before: { clockOut: at('16:30'), workedMin: 450 },
      after: { clockOut: at('16:00'), workedMin: 390 },
    },
    { kind: 'punch_dismissed', entryId: entry.id },
    { kind: 'hours_added', workDate: '2027-01-12', after: { workedMin: 180 } },
    { kind: 'hours_adjusted', workDate: '2027-01-04', minutes: -15 },
  ]);
});
