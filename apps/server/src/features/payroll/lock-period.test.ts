import { clientRoutes } from '@timesheet/core/api/clients';
import { companyRoutes } from '@timesheet/core/api/company';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { siteRoutes } from '@timesheet/core/api/sites';
import { addDays } from '@timesheet/core/time/dates';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createPayrollFirm, on } from '../../../../../test/support/payroll';
import { startTestServer } from '../../../../../test/support/server';
import { holdDates } from '../../db/locks';
import { anonymiseInPayroll } from './frozen-sheets';

const server = await startTestServer();

async function setUp(columns = {}) {
  const firm = await createPayrollFirm(server, columns);
  return {
    firm,
    ann: await firm.hire('Ann Lee'),
    june: await firm.period('2026-06-01', '2026-06-30'),
  };
}

test('periods never overlap, and end on or after their start', async () => {
  const { firm, june } = await setUp();
  expect(await problemOf(firm.period('2026-06-30', '2026-07-15'))).toBe('period_overlap');
  expect(await problemOf(firm.period('2026-07-15', '2026-07-01'))).toBe('end_before_start');
  await firm.clerk.api(payPeriodRoutes.remove, on(june));
  expect(await firm.period('2026-06-30', '2026-06-30')).toMatchObject({ locked: false });
});

test('the export has a row for each validated entry, by person and clock-in, in the site’s time', async () => {
  const { firm, ann, june } = await setUp({ timeZone: 'Asia/Dubai' });
  const client = await firm.admin.api(clientRoutes.create, {
    body: { name: 'Acme, Inc', billRate: '48.00' },
  });
  const segment = await firm.admin.api(segmentRoutes.create, {
    body: { name: 'Cleaning', code: 'CL' },
  });
  await firm.admin.api(siteRoutes.update, {
    ...on(firm.site),
    body: { clientId: client.id, segmentId: segment.id },
  });
  const unrated = await firm.validated(
    await firm.hire('Émile Roy', null),
    '2026-06-01 09:00 09:46',
  );
  const night = await firm.validated(ann, '2026-06-30 22:00 06:00');
  const day = await firm.validated(ann, '2026-06-02 09:00 17:00', { breakMin: 60 });
  await firm.submitted(ann, '2026-06-03 09:00 17:00');
  await firm.validated(ann, '2026-07-01 09:00 17:00');

  const draft = await firm.csv(june);
  expect(await firm.lock(june)).toMatchObject({
    locked: true,
    totals: { people: 2, cost: '300.00', missingRate: true },
  });
  expect(await firm.csv(june)).toBe(draft);
  expect(draft.split('\r\n')).toEqual([
    '\uFEFFemployee,work_date,clock_in,clock_out,break_min,worked_min,hours,site,segment,client,cost,rebill_amount,paid_break_min,carried,payroll_number,entry_id',
    `Ann Lee,2026-06-02,2026-06-02 09:00,2026-06-02 17:00,60,420,7.00,Depot,Cleaning,"Acme, Inc",140.00,336.00,0,no,,${day.id}`,
    `Ann Lee,2026-06-30,2026-06-30 22:00,2026-07-01 06:00,0,480,8.00,Depot,Cleaning,"Acme, Inc",160.00,384.00,0,no,,${night.id}`,
    `Émile Roy,2026-06-01,2026-06-01 09:00,2026-06-01 09:46,0,46,0.77,Depot,Cleaning,"Acme, Inc",,36.80,0,no,,${unrated.id}`,
    '',
  ]);
});

test('a locked export stays the same whatever is renamed or repriced, until someone is anonymised', async () => {
  const { firm, ann, june } = await setUp({ rules: 'france' });
  await firm.validatedDays(ann, '2026-06-01', 5, '08:00 17:00');
  await firm.lock(june);
  const exports = () =>
    Promise.all(
      (['entries', 'detail', 'summary'] as const).map((layout) => firm.csv(june, { layout })),
    );
  const before = await exports();

  await firm.admin.api(peopleRoutes.update, {
    ...on(ann),
    body: { name: 'Ann Roy', hourlyCost: '99', payrollNumber: '7' },
  });
  await firm.admin.api(peopleRoutes.update, { ...on(firm.admin), body: { name: 'New Boss' } });
  await firm.admin.api(siteRoutes.update, {
    ...on(firm.site),
    body: { name: 'Quay', timeZone: 'Asia/Tokyo' },
  });
  await firm.admin.api(companyRoutes.update, { body: { rules: 'us-california', weekStartsOn: 3 } });
  expect(await exports()).toEqual(before);

  for (const { id } of [ann, firm.admin]) {
    await server.database.acrossCompanies((db) =>
      anonymiseInPayroll(db, { companyId: firm.id, id, name: 'Gone' }),
    );
  }
  expect(await exports()).toEqual(
    before.map((csv) => csv.replaceAll('Ann Lee', 'Gone').replaceAll(firm.admin.name, 'Gone')),
  );
});

test('no side door changes a locked period: correcting, moving, adding, deciding in bulk or deleting', async () => {
  const { firm, ann, june } = await setUp();
  const { api } = firm.admin;
  const paid = await firm.validated(ann, '2026-06-01 09:00 17:00');
  const left = await firm.submitted(ann, '2026-06-02 09:00 17:00');
  const later = await firm.submitted(ann, '2026-07-02 09:00 17:00');
  await firm.lock(june);
  const totals = () => api(entryRoutes.summary, { query: { to: june.end } });
  const before = await totals();
  const times = (date) => ({
    clockIn: `${date}T09:00:00Z`,
    clockOut: `${date}T12:00:00Z`,
    reason: 'Because',
  });
  const move = (entry, date) =>
    api(entryRoutes.correct, { ...on(entry), body: { version: entry.version, ...times(date) } });

  const attempts = [
    move(paid, '2026-06-01'),
    move(left, '2026-07-05'),
    move(later, '2026-06-05'),
    firm.validate(left),
    api(decisionRoutes.reopen, { ...on(paid), body: { version: paid.version } }),
    api(decisionRoutes.reject, { ...on(left), body: { version: left.version, reason: 'No' } }),
    api(entryRoutes.create, {
      body: { userId: ann.id, siteId: firm.site.id, breakMin: 0, ...times('2026-06-09') },
    }),
    api(peopleRoutes.update, {
      ...on(ann),
      body: { hourlyCost: '30', effectiveFrom: '2026-06-01' },
    }),
    firm.away(ann, '2026-06-10'),
    api(payPeriodRoutes.remove, on(june)),
  ];
  expect(await Promise.all(attempts.map(problemOf))).toEqual(attempts.map(() => 'period_locked'));
  expect(await api(decisionRoutes.validateMany, { body: { entries: [left] } })).toEqual({
    done: [],
    skipped: [{ id: left.id, problem: 'period_locked' }],
  });
  await expect(firm.inDatabase((db) => db.deleteFrom('timeEntries').execute())).rejects.toThrow(
    'not allowed',
  );
  await expect(
    firm.inDatabase((db) => db.updateTable('paySheets').set({ name: 'X' }).execute()),
  ).rejects.toThrow('not allowed');
  const reopening = firm.inDatabase((db) =>
    db
      .updateTable('timeEntries')
      .set({ carried: true, status: 'submitted' })
      .where('id', '=', paid.id)
      .execute(),
  );
  await expect(reopening).rejects.toMatchObject({ constraint: 'period_locked' });
  expect(await totals()).toEqual(before);
});

test('a lock can be undone until its export is first downloaded; a draft does not count', async () => {
  const { firm, ann, june } = await setUp();
  const entry = await firm.validated(ann, '2026-06-01 09:00 17:00');
  const late = await firm.submitted(ann, '2026-06-02 09:00 17:00');
  await firm.csv(june);
  await firm.lock(june, { carry: true });
  expect(await firm.clerk.api(payPeriodRoutes.unlock, on(june))).toMatchObject({
    locked: false,
    totals: null,
  });
  expect(await firm.reread(entry)).toMatchObject({ locked: false, paid: false });
  expect(await firm.validate(late)).toMatchObject({ carried: false });

  await firm.lock(june);
  expect(await firm.rows(june)).toHaveLength(2);
  expect(await problemOf(firm.clerk.api(payPeriodRoutes.unlock, on(june)))).toBe('period_exported');
});

test('what a lock leaves is listed as unpaid until it is carried, validated and paid at its own date’s rate', async () => {
  const { firm, ann, june } = await setUp();
  const left = await firm.submitted(ann, '2026-06-02 09:00 17:00');
  await firm.lock(june);
  await firm.admin.api(peopleRoutes.update, {
    ...on(ann),
    body: { hourlyCost: '30', effectiveFrom: '2026-07-01' },
  });
  const unpaid = async () =>
    (
      await firm.clerk.api(payPeriodRoutes.findings, {
        params: { id: june.id, check: 'unpaid' },
        query: {},
      })
    ).items;
  expect(await unpaid()).toMatchObject([
    { id: left.id, name: 'Ann Lee', minutes: 480, carried: false },
  ]);

  expect(await firm.clerk.api(payPeriodRoutes.carry, { ...on(june), body: {} })).toEqual({
    carried: 1,
  });
  await firm.validate(left);
  expect(await unpaid()).toMatchObject([{ status: 'validated', carried: true }]);

  const [july, august] = [
    await firm.period('2026-07-01', '2026-07-31'),
    await firm.period('2026-08-01', '2026-08-31'),
  ];
  await Promise.all([firm.lock(july), firm.lock(july), firm.lock(august)]);
  expect(await firm.rows(june)).toEqual([]);
  expect([...(await firm.rows(july)), ...(await firm.rows(august))]).toMatchObject([
    { work_date: '2026-06-02', cost: '160.00', carried: 'yes' },
  ]);
  expect(await unpaid()).toEqual([]);
});

test('no write slips into a period being locked', async () => {
  const firm = await createPayrollFirm(server);
  const people = await Promise.all(['A', 'B', 'C'].map((name) => firm.hire(name)));
  for (let round = 0; round < 12; round++) {
    const date = addDays('2026-03-01', round);
    const period = await firm.period(date, date);
    const calls: (() => Promise<unknown>)[] = [];
    for (const person of people) {
      const waiting = await firm.submitted(person, `${date} 06:00 08:00`);
      const decided = await firm.validated(person, `${date} 09:00 12:00`);
      calls.push(
        () => firm.validate(waiting),
        () =>
          firm.admin.api(decisionRoutes.reopen, {
            ...on(decided),
            body: { version: decided.version },
          }),
        () => firm.submitted(person, `${date} 13:00 17:00`),
      );
    }
    calls.splice(round % calls.length, 0, () => firm.lock(period));
    const results = await Promise.allSettled(calls.map((call) => call()));
    const problems = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.problem : [],
    );
    expect(problems.filter((problem) => problem !== 'period_locked')).toEqual([]);

    const { items } = await firm.admin.api(entryRoutes.list, { query: { from: date, to: date } });
    const idsOf = (entries: typeof items) => entries.map(({ id }) => id).sort();
    const exported = (await firm.rows(period)).map((row) => String(row.entry_id)).sort();
    expect(items).toHaveLength(9);
    expect(idsOf(items.filter(({ status }) => status === 'validated'))).toEqual(exported);
    expect(idsOf(items.filter(({ paid }) => paid))).toEqual(exported);
  }
});

test('a lock waits for a write on its dates and shows its progress, while punches on other dates go on', async () => {
  const { firm, ann, june } = await setUp();
  const progress = async () =>
    (await firm.clerk.api(payPeriodRoutes.lockProgress, on(june))).percent;
  const { locking } = await firm.inDatabase(async (db) => {
    await holdDates(db, ['2026-06-10']);
    const started = { locking: firm.lock(june) };
    await expect.poll(progress, { timeout: 10_000 }).toBe(0);
    expect(await firm.submitted(ann, '2026-07-01 09:00 17:00')).toMatchObject({ carried: false });
    return started;
  });
  expect(await locking).toMatchObject({ locked: true });
  expect(await progress()).toBeNull();
});
