import { activityRoutes } from '@timesheet/core/api/activity';
import { companyRoutes } from '@timesheet/core/api/company';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { problemOf, realAccounts } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const change = ({ admin }, body) => admin.api(companyRoutes.update, { body });

test('settings change one at a time, and for one company', async () => {
  const [firm, other] = [await createFirm(server), await createFirm(server)];
  await change(firm, { weekStartsOn: 7 });
  expect(await change(firm, { timeZone: 'America/Chicago' })).toMatchObject({
    weekStartsOn: 7,
    timeZone: 'America/Chicago',
  });
  expect(await change(other, {})).toMatchObject({ weekStartsOn: 1, timeZone: 'UTC' });
  expect(await problemOf(change(firm, { timeZone: 'Mars/Olympus' }))).toBe('bad_time_zone');
});

test('a new currency rounds amounts anew, until hours have been validated', async () => {
  const firm = await createFirm(server);
  const worker = await firm.addPerson('employee');
  await firm.admin.api(peopleRoutes.update, { params: worker, body: { hourlyCost: '1000' } });
  await firm.punch(worker, { clockIn: '2027-01-11T09:00:00Z', clockOut: '2027-01-11T09:10:00Z' });

  await change(firm, { currency: 'jpy' });
  const [entry] = (await firm.admin.api(entryRoutes.list, { query: {} })).items;
  expect(entry.cost).toBe('167');
  await firm.validate(entry);
  expect(await problemOf(change(firm, { currency: 'EUR' }))).toBe('currency_in_use');
  expect(await problemOf(change(firm, { currency: 'JPY', name: 'Renamed' }))).toBe('accepted');
});

test('the set-up checklist follows what the company has done', async () => {
  const { signUp, invite } = realAccounts(server);
  const admin = await signUp();
  const nothing = { hasSite: false, hasPeople: false, hasShift: false, hasEntry: false };
  expect(await admin.api(companyRoutes.setUpProgress)).toEqual(nothing);
  await invite(admin);
  expect(await admin.api(companyRoutes.setUpProgress)).toEqual({ ...nothing, hasPeople: true });
});

test('the audit trail names who changed a setting, and who locked and unlocked a period', async () => {
  const firm = await createFirm(server);
  const clerk = await firm.addPerson('payroll');
  await change(firm, { locationEnabled: false, mode: 'agency' });
  const params = await clerk.api(payPeriodRoutes.create, {
    body: { start: '2027-01-04', end: '2027-01-10' },
  });
  await clerk.api(payPeriodRoutes.lock, { params, body: {} });
  await clerk.api(payPeriodRoutes.unlock, { params });

  const { items } = await firm.admin.api(activityRoutes.list, { query: { kind: 'admin' } });
  expect(items).toMatchObject([
    { actorId: clerk.id, change: { type: 'period.unlocked' } },
    { actorId: clerk.id, change: { type: 'period.locked' } },
    { actorId: firm.admin.id, change: { setting: 'locationEnabled', value: false } },
  ]);
});
