import { entryRoutes } from '@timesheet/core/api/entries';
import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { timesheetRoutes } from '@timesheet/core/api/timesheets';
import type { RuleSetName } from '@timesheet/core/labour/rule-set-names';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { addDays, weekdayOf } from '@timesheet/core/time/dates';
import { expect, test } from 'vitest';
import examples from '../../../../../packages/core/src/labour/fixtures/worked-examples.json';
import { problemOf } from '../../../../../test/support/accounts';
import type { Member } from '../../../../../test/support/firm';
import { createPayrollFirm, on } from '../../../../../test/support/payroll';
import { pdfText } from '../../../../../test/support/pdf';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const timesheet = (viewer: Member, { id }: Member, query = JUNE) =>
  viewer.api(timesheetRoutes.get, { params: { userId: id }, query });

test.each(examples)('$id through the API: $title', async (example) => {
  const { zone, weekStart, options } = example;
  const name = example.pack as RuleSetName;
  const firm = await createPayrollFirm(server, {
    rules: name,
    timeZone: zone,
    weekStartsOn: weekdayOf(weekStart),
  });
  const ann = await firm.hire('Ann Lee');
  await firm.admin.api(ruleSetRoutes.save, {
    params: { name },
    body: { ...STATUTORY_RULES[name], dayStartsAt: options?.dayStartsAt ?? '00:00' },
  });
  await firm.admin.api(ruleSetRoutes.setForPerson, {
    ...on(ann),
    body: {
      rules: null,
      employedSince: options?.employedSince,
      optedOutOfAverage: options?.optOut48,
      firstMealWaived: options?.firstMealWaiver,
    },
  });
  for (const entry of example.entries)
    await firm.punch(ann, { ...entry, clockIn: entry.in, clockOut: entry.out });
  for (const { date, type } of example.absences ?? []) {
    await firm.away(ann, date, type === 'paidLeave' ? 'paid_leave' : 'public_holiday');
  }

  const sheet = await timesheet(firm.clerk, ann, { from: weekStart, to: addDays(weekStart, 139) });
  const { byWeek: _weeks, grossCents: _gross, violations, ...figures } = example.expect;
  expect({ ...sheet, ...sheet.minutes }).toMatchObject(figures);
  expect(sheet.warnings.map(({ code, date }) => ({ code: code.toUpperCase(), date }))).toEqual(
    violations,
  );
});

test('a range that starts mid-week still counts the whole week, and the weeks before it for an average', async () => {
  const firm = await createPayrollFirm(server, { rules: 'france' });
  await firm.admin.api(ruleSetRoutes.save, {
    params: { name: 'france' },
    body: { ...STATUTORY_RULES.france, averageWeeks: 3 },
  });
  const ann = await firm.hire('Ann Lee');
  for (const monday of ['2026-06-01', '2026-06-08', '2026-06-15'])
    await firm.validatedDays(ann, monday, 5, '08:00 18:00', { breakMin: 60 });
  const friday = { from: '2026-06-19', to: '2026-06-19' };
  const warnings = [{ code: 'avg_weekly_max', date: '2026-06-01', actualMin: 2700 }];
  for (let again = 0; again < 3; again++) {
    expect(await timesheet(firm.clerk, ann, friday)).toMatchObject({
      minutes: { regular: 0, ot125: 420, ot150: 120 },
      premiumCost: '55.00',
      warnings,
    });
  }
  const { items } = await firm.admin.api(entryRoutes.list, {
    query: { ...friday, warnings: true },
  });
  expect(items).toMatchObject([{ warnings }]);
});

test('an admin edits the night window, premiums and holidays, and a person can have their own set', async () => {
  const firm = await createPayrollFirm(server, { rules: 'uk' });
  const ann = await firm.hire('Ann Lee');
  await firm.admin.api(ruleSetRoutes.setForPerson, { ...on(ann), body: { rules: 'france' } });
  await firm.validated(ann, '2026-07-14 01:00 09:00');
  await firm.validated(ann, '2026-07-19 10:00 12:00', { kind: 'travel' });
  const july = () => timesheet(firm.clerk, ann, { from: '2026-07-01', to: '2026-07-31' });
  const statutory = {
    rules: 'france',
    holidayMin: 480,
    sundayMin: 120,
    travelMin: 120,
    premiumCost: '0.00',
  };
  expect(await july()).toMatchObject(statutory);

  const params = { name: 'france' } as const;
  const save = (changes) =>
    firm.admin.api(ruleSetRoutes.save, { params, body: { ...STATUTORY_RULES.france, ...changes } });
  await save({
    night: { from: '0', to: '6' },
    nightPercent: 20,
    holidayPercent: 50,
    removedHolidays: ['2026-07-14'],
    addedHolidays: ['2026-07-19'],
  });
  expect(await july()).toMatchObject({ nightMin: 300, holidayMin: 120, premiumCost: '40.00' });
  expect(await problemOf(save({ holidayRegion: 'ZZ' }))).toBe('bad_region');
  expect(
    await problemOf(save({ weeklyOvertime: STATUTORY_RULES.france.weeklyOvertime.toReversed() })),
  ).toBe('tiers_not_rising');
  await firm.admin.api(ruleSetRoutes.reset, { params });
  expect(await july()).toMatchObject(statutory);
});

test('a worker sees their own hours without money, and a manager only those at their sites', async () => {
  const firm = await createPayrollFirm(server);
  const [ann, bob] = [await firm.hire('Ann Lee'), await firm.hire('Bob Roy')];
  const elsewhere = await firm.addSite({ name: 'Elsewhere' });
  const manager = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  await firm.validated(ann, '2026-06-01 08:00 12:00');
  await firm.validated(ann, '2026-06-01 13:00 16:00', { siteId: elsewhere.id });

  const own = await timesheet(ann, ann);
  expect(own.minutes).toEqual({ regular: 420 });
  expect(own).not.toHaveProperty('cost');
  expect(await timesheet(manager, ann)).toMatchObject({ workedMin: 240, cost: '80.00' });
  expect(
    await pdfText(
      await manager.api(timesheetRoutes.pdf, { params: { userId: ann.id }, query: JUNE }),
    ),
  ).not.toContain('Elsewhere');
  expect(await problemOf(timesheet(bob, ann))).toBe('not_found');
  expect(await problemOf(timesheet(manager, bob))).toBe('not_found');
});

test('once a period is locked, the worker downloads a PDF with site times, validator and changes, and no money', async () => {
  const firm = await createPayrollFirm(server);
  const [ann, bob] = [await firm.hire('Łucja Nguyễn', '23.45'), await firm.hire('Bob Roy')];
  const dubai = await firm.addSite({ timeZone: 'Asia/Dubai' });
  const entry = await firm.submitted(ann, '2026-06-01 05:00 14:00', { siteId: dubai.id });
  const body = { version: entry.version, clockOut: '2026-06-01T13:00:00Z', reason: 'Left at five' };
  const validator = await firm.addPerson('admin', { name: 'Zoe Marsh' });
  await firm.validate(await firm.admin.api(entryRoutes.correct, { ...on(entry), body }), validator);
  const june = await firm.period(JUNE.from, JUNE.to);
  const download = (viewer: Member) =>
    viewer.api(timesheetRoutes.periodPdf, { params: { id: june.id, userId: ann.id } });
  expect(await problemOf(download(ann))).toBe('not_found');

  await firm.lock(june);
  expect((await ann.api(timesheetRoutes.paidPeriods, { query: {} })).items).toMatchObject([
    { id: june.id, minutes: { regular: 480 } },
  ]);
  const text = await pdfText(await download(ann));
  for (const expected of [
    'Łucja Nguyễn',
    '09:00–17:00 8:00 8:00 Zoe Marsh',
    'Corrected from 09:00–18:00',
    'Left at five',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/23\.45|187\.60/);
  expect(await problemOf(download(bob))).toBe('not_found');
});
