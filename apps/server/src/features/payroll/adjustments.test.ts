import { companyRoutes } from '@timesheet/core/api/company';
import { dashboardRoutes } from '@timesheet/core/api/dashboard';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { categoriesIn, NAMED_CATEGORIES, sumMinutes } from '@timesheet/core/labour/categories';
import { countPay } from '@timesheet/core/labour/count-pay';
import { STATUTORY_RULES, USUAL_NIGHT } from '@timesheet/core/labour/statutory-rules';
import { categoryLabel } from '@timesheet/core/labour/words';
import type { Work } from '@timesheet/core/labour/work';
import { sumMoney } from '@timesheet/core/money/amounts';
import { addDays } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createPayrollFirm, on } from '../../../../../test/support/payroll';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

/** July 2026 ends on a Friday. */
async function setUp() {
  const firm = await createPayrollFirm(server, { rules: 'france' });
  const [july, august] = [
    await firm.period('2026-07-01', '2026-07-31'),
    await firm.period('2026-08-01', '2026-08-31'),
  ];
  return { firm, july, august, ann: await firm.hire('Ann Lee') };
}

test('overtime counts the whole week, across sites and a period’s end', async () => {
  const { firm, ann, july, august } = await setUp();
  await firm.validatedDays(ann, '2026-07-27', 5, '09:00 16:00');
  const siteId = (await firm.addSite()).id;
  await firm.validated(ann, '2026-08-01 08:00 18:00', { siteId });
  const premiumsFor = async (siteIds: string[]) =>
    (await firm.addPerson('manager', { siteIds })).api(dashboardRoutes.premiums, {
      query: { from: july.start, to: august.end },
    });
  expect(await premiumsFor([siteId])).toEqual({ premiumCost: '60.00', overtimeMin: 600 });
  expect(await premiumsFor([firm.site.id])).toEqual({ premiumCost: '0.00', overtimeMin: 0 });

  const due = { minutes: { ot125: 480, ot150: 120 }, cost: '200.00', premiumCost: '60.00' };
  expect((await firm.sheet(august, ann)).figures).toMatchObject(due);
  await firm.lock(july);
  expect(await firm.sheet(august, ann)).toMatchObject({ figures: due, adjustments: 0 });
});

test('carried hours, and the overtime they cause in their own week, are adjustments under that week’s rules', async () => {
  const { firm, ann, july, august } = await setUp();
  await firm.validatedDays(ann, '2026-07-07', 4, '09:00 17:00');
  await firm.lock(july);
  await firm.admin.api(companyRoutes.update, { body: { rules: 'none' } });
  await firm.validated(ann, '2026-07-06 09:00 14:00');
  await firm.lock(august);

  expect((await firm.sheet(august, ann)).lines).toMatchObject([
    {
      kind: 'carried',
      date: '2026-07-06',
      workedMin: 300,
      minutes: { regular: 300 },
      cost: '100.00',
    },
    {
      kind: 'recount',
      date: '2026-07-10',
      workedMin: 0,
      minutes: { regular: -120, ot125: 120 },
      premiumCost: '10.00',
    },
  ]);
  expect((await firm.rows(august, { layout: 'detail' })).map((row) => row.Line)).toEqual([
    'Adjustment: carried hours',
    'Adjustment: week recounted',
  ]);
});

test('editing the rules reprices nothing that is paid, and governs from the next whole week', async () => {
  const { firm, ann, july, august } = await setUp();
  await firm.validatedDays(ann, '2026-07-27', 8, '09:00 14:00');
  await firm.lock(july);
  const body = { ...STATUTORY_RULES.france, weeklyOvertime: [{ afterMin: 60, percent: 10 }] };
  await firm.admin.api(ruleSetRoutes.save, { params: { name: 'france' }, body });
  expect(await firm.sheet(august, ann)).toMatchObject({
    adjustments: 0,
    figures: { minutes: { regular: 660, ot110: 240 } },
  });
  expect(await firm.clerk.api(payPeriodRoutes.totals, on(july))).toMatchObject({
    rules: STATUTORY_RULES.france,
  });
});

test('payroll corrects a locked period by a plus or minus in a later one, at the old date’s rate', async () => {
  const { firm, ann, july, august } = await setUp();
  await firm.lock(july);
  await firm.admin.api(peopleRoutes.update, {
    ...on(ann),
    body: { hourlyCost: '40', effectiveFrom: '2026-08-01' },
  });
  const correct = (period, more = {}) =>
    firm.clerk.api(payPeriodRoutes.addCorrection, {
      ...on(period),
      body: {
        userId: ann.id,
        date: '2026-07-10',
        category: 'ot125',
        minutes: -90,
        reason: 'Left early',
        ...more,
      },
    });
  expect(await problemOf(correct(july))).toBe('period_locked');
  expect(await problemOf(correct(august, { reason: ' ' }))).toBe('required');
  expect(await problemOf(correct(august, { date: '2026-09-01' }))).toBe('after_period');
  expect(await problemOf(correct(august, { userId: firm.clerk.id }))).toBe('own_adjustment');
  const mistake = await correct(august, { minutes: 600 });
  await firm.clerk.api(payPeriodRoutes.removeCorrection, {
    params: { id: august.id, correctionId: mistake.id },
  });
  await correct(august);
  expect(await problemOf(firm.clerk.api(payPeriodRoutes.remove, on(august)))).toBe(
    'period_has_corrections',
  );

  await firm.lock(august);
  expect(await firm.rows(august, { layout: 'detail' })).toMatchObject([
    {
      Line: 'Adjustment: correction',
      'Overtime +25% (min)': '-90',
      'Base cost': '-30.00',
      Premiums: '-7.50',
      Reason: 'Left early',
    },
  ]);
});

const FIRST = '2026-06-01';
const DAYS = 18;
const histories = fc.record({
  rules: fc.constantFrom('france', 'us-federal', 'us-california'),
  dayStartsAt: fc.constantFrom('00:00', '12:00'),
  weekStartsOn: fc.integer({ min: 1, max: 7 }),
  raiseOn: fc.integer({ min: 1, max: DAYS }),
  days: fc.array(
    fc.record({
      startHour: fc.constantFrom(10, 14, 20),
      lengthMin: fc.integer({ min: 400, max: 800 }),
      breakMin: fc.constantFrom(0, 15, 45),
      fate: fc.constantFrom(
        'validated',
        'validated',
        'validated',
        'validated late',
        'punched late',
        'leave',
        'off',
      ),
    }),
    { minLength: DAYS, maxLength: DAYS },
  ),
  cuts: fc.uniqueArray(fc.integer({ min: 1, max: DAYS - 1 }), { minLength: 3, maxLength: 3 }),
  lockOrder: fc.oneof(
    fc.constant([0, 1, 2, 3]),
    fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  ),
  relocked: fc.nat(3),
});

test('however entries are split over periods, locked and carried, all exports equal one count over them all', async () => {
  const property = fc.asyncProperty(histories, async (history) => {
    const { weekStartsOn, dayStartsAt } = history;
    const firm = await createPayrollFirm(server, { rules: history.rules, weekStartsOn });
    const rules = {
      ...STATUTORY_RULES[history.rules],
      dayStartsAt,
      night: USUAL_NIGHT,
      nightPercent: 15,
      holidayRegion: null,
    };
    await firm.admin.api(ruleSetRoutes.save, { params: { name: history.rules }, body: rules });
    const ann = await firm.hire('Ann Lee', '17.33');
    const raisedFrom = addDays(FIRST, history.raiseOn);
    await firm.admin.api(peopleRoutes.update, {
      ...on(ann),
      body: { hourlyCost: '21.07', effectiveFrom: raisedFrom },
    });

    const days = history.days.map((day, index) => ({ ...day, date: addDays(FIRST, index) }));
    const work: Work[] = [];
    const punch = async ({ date, startHour, lengthMin, breakMin }: (typeof days)[number]) => {
      const start = `${date}T${startHour}:00:00.000Z`;
      const end = addMinutes(start, lengthMin);
      const entry = await firm.punch(ann, { clockIn: start, clockOut: end, breakMin });
      work.push({ ...entry, start, end, rate: date < raisedFrom ? '17.33' : '21.07' });
      return entry;
    };
    const afterLock = new Map<string, () => Promise<unknown>>();
    for (const day of days) {
      if (day.fate === 'leave') await firm.away(ann, day.date);
      if (day.fate === 'validated') await firm.validate(await punch(day));
      if (day.fate === 'punched late')
        afterLock.set(day.date, async () => firm.validate(await punch(day)));
      if (day.fate === 'validated late') {
        const entry = await punch(day);
        afterLock.set(day.date, () => firm.validate(entry));
      }
    }

    const edges = [0, ...history.cuts.toSorted((a, b) => a - b), DAYS, DAYS + 7];
    const periods = await Promise.all(
      edges
        .slice(1)
        .map((edge, index) => firm.period(addDays(FIRST, edges[index]), addDays(FIRST, edge - 1))),
    );
    for (const period of history.lockOrder.map((index) => periods[index])) {
      await firm.lock(period, { carry: true });
      for (const [date, act] of afterLock)
        if (date >= period.start && date <= period.end) await act();
    }
    await firm.clerk.api(payPeriodRoutes.unlock, on(periods[history.relocked]));
    await firm.lock(periods[history.relocked]);
    await firm.lock(periods[4]);

    const leave = days
      .filter(({ fate }) => fate === 'leave')
      .map(({ date }) => ({ date, category: 'paidLeave' as const, minutes: 420 }));
    const pay = [
      ...countPay(
        work,
        { rules, weekStartsOn, currency: 'EUR', isHoliday: () => false },
        leave,
      ).values(),
    ];
    const expected = sumMinutes([
      ...pay.map(({ minutes }) => minutes),
      { paidLeave: 420 * leave.length },
    ]);
    const rows = (
      await Promise.all(periods.map((period) => firm.rows(period, { layout: 'detail' })))
    ).flat();
    const categories = new Set([...NAMED_CATEGORIES, ...categoriesIn(expected)]);
    const exported = rows.flatMap((row) =>
      [...categories].map((category) => ({
        [category]: Number(row[`${categoryLabel(category, 'en')} (min)`]),
      })),
    );
    expect(sumMinutes(exported)).toEqual(expected);
    expect(
      sumMoney(
        rows.map((row) => row.Premiums),
        'EUR',
      ),
    ).toBe(
      sumMoney(
        pay.map(({ premiumCost }) => premiumCost),
        'EUR',
      ),
    );
    const paidIds = (await Promise.all(periods.map((period) => firm.rows(period))))
      .flat()
      .map((row) => String(row.entry_id));
    expect(paidIds.sort()).toEqual(work.map(({ id }) => id).sort());
  });
  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});
