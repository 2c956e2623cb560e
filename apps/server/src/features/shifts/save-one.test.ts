import { clientRoutes } from '@timesheet/core/api/clients';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { describe, expect, it } from 'vitest';
import {
  createCrew,
  endings,
  planShift,
  shiftsSeenBy,
  shiftValues,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const MONDAY = '2027-01-18 09:00 17:00';

describe('saving one shift', () => {
  it('publishes it, with its planned minutes and names', async () => {
    const { firm, ana } = await createCrew(server);
    await planShift(firm, ana, MONDAY, { breakMin: 60 });
    expect(await shiftsSeenBy(ana)).toMatchObject([
      {
        plannedMin: 420,
        status: 'published',
        userName: 'Ana',
        siteName: 'Depot',
        workDate: '2027-01-18',
      },
    ]);
  });

  it('dates it in the zone of its site, also on the long day of a clock change', async () => {
    const { firm, ana } = await createCrew(server);
    const paris = await firm.addSite({ timeZone: 'Europe/Paris' });
    const dateOf = async (when: string) =>
      (await planShift(firm, ana, when, { siteId: paris.id })).workDate;
    expect(await dateOf('2026-10-25 22:15 22:45')).toBe('2026-10-25');
    expect(await dateOf('2026-10-25 23:15 23:45')).toBe('2026-10-26');
  });

  it.each([
    ['2027-01-18 09:00 09:00', 0, 'end_before_start', 'end'],
    ['2027-01-18 06:00 22:01', 0, 'shift_too_long', 'end'],
    ['2027-01-18 09:00 10:00', 61, 'shift_break_too_long', 'breakMin'],
    ['2027-01-18 09:00 10:00', -1, 'bad_minutes', 'breakMin'],
  ])('refuses %s with a break of %i min', async (when, breakMin, problem, field) => {
    const { firm, ana } = await createCrew(server);
    await expect(planShift(firm, ana, when, { breakMin })).rejects.toMatchObject({
      status: 400,
      problem,
      details: { field },
    });
  });

  it('accepts 16 hours, shifts that touch, and open shifts at the same time', async () => {
    const { firm, ana } = await createCrew(server);
    await planShift(firm, ana, '2027-01-18 06:00 22:00');
    await planShift(firm, ana, '2027-01-18 22:00 06:00');
    await planShift(firm, null, MONDAY);
    await planShift(firm, null, MONDAY);
    expect(await shiftsSeenBy(firm.admin)).toHaveLength(4);
    await expect(planShift(firm, ana, '2027-01-19 05:59 09:00')).rejects.toMatchObject({
      code: 'shift_overlap',
    });
  });

  it('keeps one of 20 overlapping shifts sent at once', async () => {
    const { firm, ana } = await createCrew(server);
    const results = await endings(Array.from({ length: 20 }, () => planShift(firm, ana, MONDAY)));
    expect(results).toEqual(['ok', ...Array(19).fill('shift_overlap')]);
  });

  it.each(['planned', 'published'] as const)(
    'has the database itself refuse a %s shift that overlaps',
    async (status) => {
      const { firm, ana } = await createCrew(server);
      const { start, end, workDate, siteId } = await planShift(firm, ana, MONDAY);
      const twin = {
        userId: ana.id,
        siteId,
        startAt: start,
        endAt: end,
        workDate,
        breakMin: 0,
        plannedMin: 480,
        status,
      };
      await expect(
        firm.inDatabase((db) => db.insertInto('shifts').values(twin).execute()),
      ).rejects.toMatchObject({
        constraint: 'shift_overlap',
      });
    },
  );

  it('refuses a change made from an older version', async () => {
    const { firm, ana } = await createCrew(server);
    const { id, version } = await planShift(firm, ana, MONDAY);
    const change = (breakMin: number) =>
      firm.admin.api(shiftRoutes.update, { params: { id }, body: { version, breakMin } });
    expect(await change(30)).toMatchObject({ plannedMin: 450, status: 'published' });
    await expect(change(45)).rejects.toMatchObject({ code: 'stale_version' });
  });

  it('deletes a draft, and cancels a published shift so that its time is free again', async () => {
    const { firm, ana } = await createCrew(server);
    for (const status of ['published', 'planned']) {
      const { id } = await planShift(firm, ana, MONDAY, { status });
      await firm.admin.api(shiftRoutes.remove, { params: { id } });
    }
    expect(await shiftsSeenBy(firm.admin)).toEqual([]);
    expect(await shiftsSeenBy(firm.admin, { status: 'cancelled' })).toHaveLength(1);
  });

  it('checks every id against the company and the planner’s sites', async () => {
    const { firm, ana } = await createCrew(server);
    const other = await createCrew(server);
    const elsewhere = await firm.addSite();
    const manager = await firm.addPerson('manager', { siteIds: [elsewhere.id] });
    const gone = await firm.addPerson('employee', { deactivatedAt: server.clock.now });
    const { id } = await planShift(firm, ana, MONDAY);
    const missing = (field?: string) => ({ status: 404, details: field ? { field } : {} });

    await expect(planShift(firm, other.ana, MONDAY)).rejects.toMatchObject(missing('userId'));
    await expect(planShift(firm, null, MONDAY, { missionId: id })).rejects.toMatchObject(
      missing('missionId'),
    );
    await expect(
      manager.api(shiftRoutes.create, { body: shiftValues(firm, null, MONDAY) }),
    ).rejects.toMatchObject(missing('siteId'));
    await expect(manager.api(shiftRoutes.remove, { params: { id } })).rejects.toMatchObject(
      missing(),
    );
    await expect(planShift(firm, gone, MONDAY)).rejects.toMatchObject({
      problem: 'shift_person_inactive',
    });
  });
});

it('shows each role its own share of the schedule', async () => {
  const { firm, ana, ben } = await createCrew(server);
  const acme = await firm.admin.api(clientRoutes.create, {
    body: { name: 'Acme', billRate: '30' },
  });
  const plant = await firm.addSite({ name: 'Plant', clientId: acme.id });
  await planShift(firm, ana, MONDAY, { note: 'Gate B' });
  await planShift(firm, ben, '2027-01-19 09:00 17:00', { note: 'For Ben alone' });
  await planShift(firm, ben, '2027-01-20 09:00 17:00', { siteId: plant.id, note: 'Agency only' });
  await planShift(firm, ana, '2027-01-21 09:00 17:00', { siteId: plant.id, status: 'planned' });
  const seenBy = async (viewer: typeof ana) =>
    (await shiftsSeenBy(viewer)).map(({ userName, siteName, note }) =>
      [userName, siteName, note].join(' ').trim(),
    );

  expect(await seenBy(ana)).toEqual(['Ana Depot Gate B', 'Ben Depot']);
  expect(await seenBy(await firm.addPerson('client', { clientId: acme.id }))).toEqual([
    'Ben Plant',
  ]);
  expect(await seenBy(await firm.addPerson('manager', { siteIds: [plant.id] }))).toEqual([
    'Ben Plant Agency only',
    'Ana Plant',
  ]);
  expect(await seenBy(await firm.addPerson('payroll'))).toHaveLength(3);
  expect(await shiftsSeenBy(ana, { status: 'planned' })).toEqual([]);
});
