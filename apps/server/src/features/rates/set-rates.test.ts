import { clientRoutes } from '@timesheet/core/api/clients';
import { entryRoutes } from '@timesheet/core/api/entries';
import { rateRoutes } from '@timesheet/core/api/rates';
import { siteRoutes } from '@timesheet/core/api/sites';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

async function firmWithClient(billRate) {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const params = { id: (await api(clientRoutes.create, { body: { name: 'Norda', billRate } })).id };
  const moveSite = (clientId) =>
    api(siteRoutes.update, { params: { id: firm.site.id }, body: { clientId } });
  await moveSite(params.id);
  return {
    ...firm,
    moveSite,
    work: (date) =>
      firm.punch(firm.admin, { clockIn: `${date}T08:00:00Z`, clockOut: `${date}T16:00:00Z` }),
    setRate: (body) => api(clientRoutes.update, { params, body }),
    history: async () => (await api(rateRoutes.ofClient, { params })).items,
    amounts: async () =>
      (await api(entryRoutes.list, { query: {} })).items.map((entry) => entry.rebillAmount),
  };
}

test('a change of rate runs from its date and leaves earlier hours alone', async () => {
  const firm = await firmWithClient('30.00');
  await firm.work('2026-01-20');
  await firm.work('2026-02-02');
  await firm.setRate({ billRate: '35', effectiveFrom: '2026-02-01' });
  await firm.setRate({ billRate: '35,00' });
  expect(await firm.amounts()).toEqual(['240.00', '280.00']);
  expect(await firm.history()).toEqual([
    { amount: '35.00', effectiveFrom: '2026-02-01' },
    { amount: '30.00', effectiveFrom: null },
  ]);
});

test('a missing rate shows as missing, and the first rate covers all the past', async () => {
  const firm = await firmWithClient(undefined);
  await firm.work('2026-01-20');
  expect(await firm.amounts()).toEqual([null]);
  await firm.setRate({ billRate: '30.00' });
  expect(await firm.amounts()).toEqual(['240.00']);
});

test('a change never starts on a locked date, and never reprices a locked entry', async () => {
  const firm = await firmWithClient('30.00');
  await firm.work('2026-01-20');
  await firm.inDatabase((db) =>
    db
      .insertInto('payPeriods')
      .values({ startDate: '2026-01-01', endDate: '2026-01-31', lockedAt: server.clock.now })
      .execute(),
  );
  await expect(firm.setRate({ billRate: '35', effectiveFrom: '2026-01-15' })).rejects.toMatchObject(
    { code: 'period_locked' },
  );
  await firm.setRate({ billRate: '35', effectiveFrom: '2025-12-01' });
  expect(await firm.amounts()).toEqual(['240.00']);
});

test('punches that race a change of rate all end at the new rate', async () => {
  const firm = await firmWithClient('30.00');
  const days = Array.from({ length: 16 }, (_, day) => `2026-03-${day + 10}`);
  await Promise.all([
    ...days.slice(0, 8).map(firm.work),
    firm.setRate({ billRate: '40', effectiveFrom: '2026-03-01' }),
    ...days.slice(8).map(firm.work),
  ]);
  expect(await firm.amounts()).toEqual(days.map(() => '320.00'));
});

test('a site changes client, and its hours their price, only until some are validated', async () => {
  const firm = await firmWithClient('30.00');
  const entry = await firm.work('2026-01-20');
  const other = await firm.admin.api(clientRoutes.create, {
    body: { name: 'Alvea', billRate: '20' },
  });
  await firm.moveSite(other.id);
  expect(await firm.amounts()).toEqual(['160.00']);
  await firm.validate(entry);
  await expect(firm.moveSite(null)).rejects.toMatchObject({ code: 'site_has_history' });
});
