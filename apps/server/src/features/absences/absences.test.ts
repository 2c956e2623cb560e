import { absenceRoutes } from '@timesheet/core/api/absences';
import { availabilityRoutes } from '@timesheet/core/api/availability';
import { expect, it } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import {
  addAbsence,
  createCrew,
  NEXT_WEEK,
  noticesOf,
  planShift,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';
import { readAbsenceDays } from './absence-days';

const server = await startTestServer();

it('counts the hours of leave on working days, once a manager approves it', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const { id } = await addAbsence(ana, ana, '2027-01-22', '2027-01-25');
  const days = () => firm.inDatabase((db) => readAbsenceDays(db, NEXT_WEEK));
  expect(await days()).toEqual([]);
  expect(await noticesOf(manager)).toMatchObject([{ kind: 'leave_requested', userName: 'Ana' }]);

  await manager.api(absenceRoutes.approve, { params: { id } });
  expect(await days()).toEqual([
    { userId: ana.id, date: '2027-01-22', kind: 'paid_leave', minutes: 420 },
  ]);
  expect(await noticesOf(ana)).toMatchObject([{ kind: 'leave_approved' }]);
  await expect(ana.api(absenceRoutes.cancel, { params: { id } })).rejects.toMatchObject({
    status: 403,
  });
});

it('refuses dates that are already asked for, until that request is declined with its reason', async () => {
  const { manager, ana } = await createCrew(server);
  const { id } = await addAbsence(ana, ana, '2027-01-18', '2027-01-20');
  await expect(addAbsence(ana, ana, '2027-01-20')).rejects.toMatchObject({
    code: 'absence_overlap',
  });
  await manager.api(absenceRoutes.decline, { params: { id }, body: { reason: 'Stocktaking' } });
  expect(await noticesOf(ana)).toMatchObject([{ kind: 'leave_declined', reason: 'Stocktaking' }]);
  await expect(manager.api(absenceRoutes.approve, { params: { id } })).rejects.toMatchObject({
    code: 'wrong_status',
  });
  expect(await addAbsence(ana, ana, '2027-01-20')).toMatchObject({ status: 'requested' });
});

it('leaves a manager’s own leave to someone else', async () => {
  const { firm, manager } = await createCrew(server);
  const { id } = await addAbsence(manager, manager, '2027-01-18');
  await expect(manager.api(absenceRoutes.approve, { params: { id } })).rejects.toMatchObject({
    problem: 'absence_own',
  });
  expect(await noticesOf(firm.admin)).toMatchObject([{ kind: 'leave_requested' }]);
});

it('hides absences and availability from colleagues, and from the managers of other sites', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const { id } = await addAbsence(manager, ana, '2027-01-18');
  for (const other of [ben, await firm.addPerson('manager', { siteIds: [firm.site.id] })]) {
    expect((await other.api(absenceRoutes.list, { query: { userId: ana.id } })).items).toEqual([]);
    await expect(other.api(absenceRoutes.cancel, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(
      other.api(availabilityRoutes.get, { params: { id: ana.id } }),
    ).rejects.toMatchObject({ status: 404 });
    await expect(addAbsence(other, ana, '2027-02-01')).rejects.toMatchObject({ status: 404 });
  }
});

it('changes no absence in a locked pay period', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const { id } = await addAbsence(manager, ana, '2027-01-05');
  await firm.inDatabase((db) =>
    db
      .insertInto('payPeriods')
      .values({ startDate: '2027-01-04', endDate: '2027-01-10', lockedAt: server.clock.now })
      .execute(),
  );
  await expect(addAbsence(manager, ben, '2027-01-08', '2027-01-12')).rejects.toMatchObject({
    code: 'period_locked',
  });
  await expect(manager.api(absenceRoutes.cancel, { params: { id } })).rejects.toMatchObject({
    code: 'period_locked',
  });
});

it('sends a request to the admin, not to a manager who has only drafted a shift for the person', async () => {
  const firm = await createFirm(server);
  const manager = await firm.addPerson('manager', { siteIds: [firm.site.id] });
  const ana = await firm.addPerson('employee');
  await planShift(firm, ana, '2027-01-18 09:00 17:00', { status: 'planned' });

  await addAbsence(ana, ana, '2027-01-20');

  expect(await noticesOf(manager)).toEqual([]);
  expect(await noticesOf(firm.admin)).toMatchObject([{ kind: 'leave_requested' }]);
});
