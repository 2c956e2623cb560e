import { entryRoutes } from '@timesheet/core/api/entries';
import { weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { endings, planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

async function setUp() {
  const firm = await createFirm(server);
  const manager = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  const worker = await firm.addPerson('employee');
  const plan = (day, more = {}, person = worker) =>
    planShift(firm, person, `2027-01-${day} 09:00 17:00`, { breakMin: 60, ...more });
  const read = async () =>
    (await manager.api(weekSheetRoutes.read, { query: { from: '2027-01-11' } })).items;
  const fill = (shifts, validate = false) => {
    const entries = shifts.map((shift) => ({
      ...shift,
      clockIn: shift.start,
      clockOut: shift.end,
      reason: 'No phone',
    }));
    return manager.api(weekSheetRoutes.fill, { body: { entries, validate } });
  };
  const entries = async () => (await worker.api(entryRoutes.list, { query: {} })).items;
  return { firm, manager, worker, plan, read, fill, entries };
}

test('the sheet offers the published shifts at a manager’s sites that ended with no hours', async () => {
  const { firm, worker, plan, read } = await setUp();
  const monday = await plan(11);
  await plan(12);
  await firm.punch(worker, { clockIn: '2027-01-12T10:00:00Z', clockOut: '2027-01-12T12:00:00Z' });
  await plan(13, { siteId: (await firm.addSite()).id });
  await plan(14, { status: 'planned' });
  await plan(15);

  expect(await read()).toMatchObject([
    {
      id: worker.id,
      unfilled: [{ id: monday.id }],
      recorded: [{ workDate: '2027-01-12', workedMin: 120 }],
    },
  ]);
});

test('a filled sheet gives entries on their shifts, validated except for the manager’s own', async () => {
  const { manager, plan, read, fill, entries } = await setUp();
  const shifts = [await plan(11), await plan(12), await plan(11, {}, manager)];

  expect(await fill(shifts, true)).toEqual({ added: 3, validated: 2 });
  expect(await entries()).toMatchObject(
    shifts
      .slice(0, 2)
      .map(({ id }) => ({ shiftId: id, workedMin: 420, status: 'validated', flags: ['manual'] })),
  );
  expect(await read()).toEqual([]);
});

test('a sheet sent twice is saved once, and one that meets recorded hours saves nothing', async () => {
  const { plan, fill, entries } = await setUp();
  const [monday, tuesday] = [await plan(11), await plan(12)];

  expect(await endings([fill([monday]), fill([monday])])).toEqual(['hours_already_recorded', 'ok']);
  expect(await problemOf(fill([tuesday, monday]))).toBe('hours_already_recorded');
  expect(await entries()).toHaveLength(1);
});

test('a sheet that holds the same hours twice saves nothing', async () => {
  const { manager, plan, fill, entries } = await setUp();
  const [monday, managersShift] = [await plan(11), await plan(11, {}, manager)];

  expect(await problemOf(fill([monday, managersShift, monday]))).toBe('hours_already_recorded');
  expect(await entries()).toEqual([]);
});
