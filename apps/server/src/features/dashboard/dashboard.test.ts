import { dashboardRoutes } from '@timesheet/core/api/dashboard';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { createFirm, type Firm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const at = (day: number, time: string) => `2027-01-${day}T${time}:00Z`;

async function hire(firm: Firm, name: string) {
  const person = await firm.addPerson('employee', { name });
  await firm.admin.api(peopleRoutes.update, {
    params: { id: person.id },
    body: { hourlyCost: '20' },
  });
  return person;
}

test('an empty dashboard is all zeros', async () => {
  const { admin } = await createFirm(server);
  expect(await admin.api(dashboardRoutes.totals, { query: JANUARY })).toMatchObject({
    plannedMin: 0,
    workedMin: 0,
    forecastCost: '0.00',
    actualCost: '0.00',
    projectedCost: '0.00',
    days: [],
    segments: [],
  });
  expect(await admin.api(dashboardRoutes.rightNow, { query: {} })).toEqual({
    clockedIn: 0,
    awaited: 0,
    missed: 0,
    sites: [],
  });
  expect((await admin.api(dashboardRoutes.backlog)).items).toEqual([]);
});

test.each([
  ['2027-02-01', 'end_before_start'],
  ['1990-01-01', 'range_too_long'],
])('a range from %s to January is refused as %s', async (from, problem) => {
  const { admin } = await createFirm(server);
  await expect(
    admin.api(dashboardRoutes.totals, { query: { ...JANUARY, from } }),
  ).rejects.toMatchObject({ problem, status: 400 });
});

test('the projection counts each shift once: as worked, as still to come, or not at all', async () => {
  const firm = await createFirm(server);
  const [leftEarly, stayingLate, absent] = [
    await hire(firm, 'A'),
    await hire(firm, 'B'),
    await hire(firm, 'C'),
  ];
  const running = await planShift(firm, leftEarly, '2027-01-14 14:00 22:00');
  await firm.punch(leftEarly, {
    shiftId: running.id,
    clockIn: at(14, '14:00'),
    clockOut: at(14, '15:00'),
  });
  const over = await planShift(firm, stayingLate, '2027-01-14 17:00 19:00');
  await firm.punch(stayingLate, { shiftId: over.id, clockIn: at(14, '17:00') });
  await planShift(firm, absent, '2027-01-13 09:00 17:00');
  await planShift(firm, absent, '2027-01-15 09:00 13:00');

  expect(await firm.admin.api(dashboardRoutes.totals, { query: JANUARY })).toMatchObject({
    forecastCost: '440.00',
    actualCost: '20.00',
    remainingMin: 360,
    projectedCost: '140.00',
  });
});

test('right now lists who is in, and first those from whom no punch has been received', async () => {
  const firm = await createFirm(server);
  const yard = await firm.addSite({ name: 'Yard' });
  const planned = async (name: string, times: string, more = {}) => {
    const person = await firm.addPerson('employee', { name });
    await planShift(firm, person, `2027-01-14 ${times}`, more);
    return person;
  };
  await firm.punch(await planned('Unlinked', '18:00 23:00'), { clockIn: at(14, '17:55') });
  await firm.punch(await planned('Gone home', '08:00 12:00'), {
    clockIn: at(14, '08:00'),
    clockOut: at(14, '12:00'),
  });
  await planned('Awaited', '19:00 23:00', { siteId: yard.id });
  await planned('Missed', '06:00 14:00', { siteId: yard.id });
  await planned('Later', '21:00 23:00');
  await planned('Draft', '19:00 23:00', { status: 'planned' });

  const all = await firm.admin.api(dashboardRoutes.rightNow, { query: {} });
  expect(all).toMatchObject({ clockedIn: 1, awaited: 1, missed: 1 });
  expect(
    all.sites.map(({ name, people }) => [
      name,
      people.map(({ userName, state }) => `${userName} ${state}`),
    ]),
  ).toEqual([
    ['Yard', ['Awaited awaited', 'Missed missed']],
    ['Depot', ['Unlinked in']],
  ]);
  const manager = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  expect(await manager.api(dashboardRoutes.rightNow, { query: {} })).toMatchObject({
    clockedIn: 1,
    awaited: 0,
    missed: 0,
    sites: [{ name: 'Depot' }],
  });
});

test('statistics page in any order, and download with punctuality and no live formula', async () => {
  const firm = await createFirm(server);
  const [formula, emile, zoe] = [
    await firm.addPerson('employee', { name: '=Ann' }),
    await hire(firm, 'Émile'),
    await hire(firm, 'Zoe'),
  ];
  for (const [person, day, clockIn] of [
    [formula, 11, '09:00'],
    [emile, 11, '09:30'],
    [emile, 12, '09:00'],
    [zoe, 11, '09:10'],
  ] as const) {
    const shift = await planShift(firm, person, `2027-01-${day} 09:00 17:00`);
    await firm.punch(person, {
      shiftId: shift.id,
      clockIn: at(day, clockIn),
      clockOut: at(day, '17:00'),
    });
  }
  await planShift(firm, null, '2027-01-20 09:00 17:00');
  const query = { ...JANUARY, by: 'person' } as const;
  async function names(more: object, cursor?: string): Promise<unknown[]> {
    const { items, nextCursor } = await firm.admin.api(dashboardRoutes.statistics, {
      query: { ...query, ...more, cursor, limit: 1 },
    });
    return [items[0]?.name, ...(nextCursor ? await names(more, nextCursor) : [])];
  }
  expect(await names({})).toEqual([null, '=Ann', 'Émile', 'Zoe']);
  expect(await names({ order: 'hours', plan: false })).toEqual(['Émile', '=Ann', 'Zoe']);
  expect(await names({ search: 'emi' })).toEqual(['Émile']);

  const file = await firm.admin.api(dashboardRoutes.statisticsFile, { query });
  expect(Buffer.from(file.bytes).toString().split('\r\n').slice(2, 4)).toEqual([
    "'=Ann,8.00,8.00,480,480,,,0.00,1,1,0,100",
    'Émile,16.00,15.50,960,930,320.00,310.00,0.00,2,0,1,50',
  ]);
});

test('the backlog holds what each role can act on, at its own sites', async () => {
  const firm = await createFirm(server);
  const yard = await firm.addSite({ name: 'Yard' });
  const person = await firm.addPerson('employee');
  await firm.punch(person, { clockIn: at(11, '09:00'), clockOut: at(11, '17:00') });
  await firm.punch(person, {
    siteId: yard.id,
    clockIn: at(12, '09:00'),
    clockOut: at(12, '17:00'),
  });
  await firm.punch(person, { clockIn: at(13, '09:00') });
  await planShift(firm, null, '2027-01-18 09:00 17:00', { siteId: yard.id });
  await planShift(firm, person, '2027-01-18 09:00 17:00', { status: 'planned' });
  const backlogOf = async ({ api } = firm.admin) =>
    (await api(dashboardRoutes.backlog)).items.map(({ kind, count }) => `${count} ${kind}`);

  expect(await backlogOf()).toEqual([
    '1 forgotten',
    '2 submitted',
    '1 openShifts',
    '1 drafts',
    '1 missingCosts',
  ]);
  expect(await backlogOf(await firm.addPerson('manager', { siteIds: [yard.id] }))).toEqual([
    '1 submitted',
    '1 openShifts',
  ]);
  expect(await backlogOf(await firm.addPerson('payroll'))).toEqual(['1 forgotten', '2 submitted']);
});
