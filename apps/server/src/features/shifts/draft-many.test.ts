import { planRoutes } from '@timesheet/core/api/plan';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { describe, expect, it } from 'vitest';
import type { Firm } from '../../../../../test/support/firm';
import {
  addAbsence,
  boardOf,
  createCrew,
  planShift,
  shiftsSeenBy,
  shiftValues,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

function repeat(firm: Firm, userIds: (string | null)[], more = {}) {
  const pattern = {
    from: '2027-01-18',
    until: '2027-01-22',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '9',
    endTime: '17h',
    breakMin: 60,
  };
  return firm.admin.api(planRoutes.repeat, {
    body: { userIds, siteId: firm.site.id, ...pattern, ...more },
  });
}

describe('repeating a shift', () => {
  it('previews what it would skip and why, then drafts the rest', async () => {
    const { firm, manager, ana, ben } = await createCrew(server);
    await planShift(firm, ana, '2027-01-19 16:00 20:00');
    await addAbsence(manager, ben, '2027-01-22');
    const expected = {
      count: 18,
      skipped: [
        { userName: 'Ana', problem: 'shift_overlap' },
        { userName: 'Ben', problem: 'shift_on_leave' },
      ],
    };

    expect(await repeat(firm, [ana.id, ben.id, null, null], { preview: true })).toMatchObject(
      expected,
    );
    expect(await shiftsSeenBy(manager, { status: 'planned' })).toEqual([]);
    expect(await repeat(firm, [ana.id, ben.id, null, null])).toMatchObject(expected);
    expect(await shiftsSeenBy(manager, { status: 'planned' })).toHaveLength(18);
  });

  it('ends a night shift on the next day', async () => {
    const { firm, manager, ana } = await createCrew(server);
    await repeat(firm, [ana.id], {
      from: '2026-08-03',
      until: '2026-08-03',
      startTime: '22:00',
      endTime: '06:00',
      breakMin: 0,
    });
    expect(await shiftsSeenBy(manager, { from: '2026-08-01' })).toMatchObject([
      { end: '2026-08-04T06:00:00.000Z', plannedMin: 480 },
    ]);
  });

  it('leaves an edited shift alone when its series is extended', async () => {
    const { firm, manager, ana } = await createCrew(server);
    const evening = { startTime: '19:15', endTime: '19:45', breakMin: 0 };
    await repeat(firm, [ana.id], { ...evening, until: '2027-01-18' });
    const { id, version, seriesId } = (await boardOf(manager)).shifts[0]!;
    await manager.api(shiftRoutes.update, {
      params: { id },
      body: { version, ...shiftValues(firm, ana, '2027-01-18 18:30 19:00') },
    });

    await repeat(firm, [ana.id], { ...evening, until: '2027-01-19', seriesId });
    expect((await shiftsSeenBy(manager)).map(({ start }) => start.slice(8, 16))).toEqual([
      '18T18:30',
      '19T19:15',
    ]);
  });

  it('refuses more than it can do at once', async () => {
    const { firm } = await createCrew(server);
    await expect(
      repeat(firm, Array(600).fill(null), { until: '2027-12-31' }),
    ).rejects.toMatchObject({ problem: 'too_many_shifts' });
    await expect(repeat(firm, [null], { until: '2999-01-01' })).rejects.toMatchObject({
      problem: 'range_too_long',
    });
  });

  it('changes or removes the following shifts, of one person or of everyone', async () => {
    const { firm, manager, ana, ben } = await createCrew(server);
    await repeat(firm, [ana.id, ben.id]);
    const following = async (date: string, change: object | null, everyone: boolean) => {
      const shift = (await boardOf(manager)).shifts.find(
        ({ userId, workDate }) => userId === ana.id && workDate === date,
      )!;
      const body = { version: shift.version, values: change && { ...shift, ...change }, everyone };
      await manager.api(planRoutes.editFollowing, { params: { id: shift.id }, body });
    };
    const breaksOf = async (userId: string) =>
      (await shiftsSeenBy(manager, { userId })).map(({ breakMin }) => breakMin);

    await following('2027-01-20', { breakMin: 30 }, false);
    await following('2027-01-22', null, true);
    expect(await breaksOf(ana.id)).toEqual([60, 60, 30, 30]);
    expect(await breaksOf(ben.id)).toEqual([60, 60, 60, 60]);
  });
});

describe('copying a week', () => {
  it('keeps wall-clock times across a clock change', async () => {
    const { firm, manager, ana } = await createCrew(server);
    const paris = await firm.addSite({ timeZone: 'Europe/Paris' });
    await planShift(firm, ana, '2026-03-23 08:00 16:00', { siteId: paris.id });
    await manager.api(planRoutes.copyWeek, { body: { from: '2026-03-23', to: '2026-04-01' } });
    expect(await shiftsSeenBy(manager, { from: '2026-03-30' })).toMatchObject([
      { start: '2026-03-30T07:00:00.000Z', status: 'planned' },
    ]);
  });

  it('skips a leaver, and adds nothing the second time, open shifts included', async () => {
    const { firm, manager, ana, ben } = await createCrew(server);
    for (const person of [ana, ben, null, null])
      await planShift(firm, person, '2027-01-11 09:00 17:00');
    await firm.inDatabase((db) =>
      db
        .updateTable('users')
        .set({ deactivatedAt: server.clock.now })
        .where('id', '=', ben.id)
        .execute(),
    );
    const copy = () =>
      manager.api(planRoutes.copyWeek, { body: { from: '2027-01-11', to: '2027-01-18' } });
    expect(await copy()).toMatchObject({
      count: 3,
      skipped: [{ userName: 'Ben', problem: 'shift_person_inactive' }],
    });
    expect(await copy()).toMatchObject({ count: 0 });
  });
});
