import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@timesheet/core/api/entries';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFirm, SITE_POSITION } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createFirm(server);
const at = (time, day = 11) => `2027-01-${day}T${time}:00.000Z`;
const DAY = { clockIn: at('09:00'), clockOut: at('17:00') };
const entriesOf = async (member) => (await member.api(entryRoutes.list, { query: {} })).items;
const historyOf = async ({ id }) =>
  (await firm.admin.api(entryRoutes.history, { params: { id } })).items.map(({ change }) => change);

test('clocking out moves an entry from open to submitted, and the server derives the rest', async () => {
  const worker = await firm.addPerson('employee');
  const open = await firm.punch(worker, {
    clockIn: DAY.clockIn,
    status: 'validated',
    workedMin: 999,
  });
  expect(open).toMatchObject({ status: 'open', workedMin: 0, distanceM: 0, flags: ['unplanned'] });
  const closed = await firm.punch(worker, { id: open.id, ...DAY, breakMin: 60 });
  expect(closed).toMatchObject({ status: 'submitted', workedMin: 420, workDate: '2027-01-11' });
  expect(closed).not.toHaveProperty('cost');
});

test('20 simultaneous clock-ins give one open entry, which the refusals name', async () => {
  const worker = await firm.addPerson('employee');
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => firm.punch(worker, { clockIn: DAY.clockIn })),
  );
  const entries = await entriesOf(worker);
  expect(entries).toHaveLength(1);
  const refusals = results.filter((result) => result.status === 'rejected');
  expect(refusals.map(({ reason }) => [reason.code, reason.details.entryId])).toEqual(
    Array.from({ length: 19 }, () => ['entry_already_open', entries[0].id]),
  );
});

test('20 simultaneous replays give one entry, one line of history and no error', async () => {
  const worker = await firm.addPerson('employee');
  const upload = { id: randomUUID(), clockIn: DAY.clockIn };
  await Promise.all(Array.from({ length: 20 }, () => firm.punch(worker, upload)));
  expect(await entriesOf(worker)).toMatchObject([{ version: 1 }]);
  expect(await historyOf(upload)).toHaveLength(1);
});

test('the states of a day give the same entry in any order, repeats included', async () => {
  const pause = { start: at('12:00'), end: at('12:45') };
  const states = [
    { clockIn: DAY.clockIn, inLat: null, revision: 1 },
    { clockIn: DAY.clockIn, breaks: [{ start: pause.start }], revision: 2 },
    { ...DAY, breaks: [pause], revision: 3 },
    { ...DAY, breaks: [pause], breakMin: 50, note: 'First', revision: 4 },
    { ...DAY, breaks: [pause], breakMin: 30, note: 'Second', revision: 5 },
  ];
  const orders = fc.shuffledSubarray([...states, ...states], { minLength: 10 });
  await fc.assert(
    fc.asyncProperty(orders, async (uploads) => {
      const worker = await firm.addPerson('employee');
      const id = randomUUID();
      for (const upload of uploads) await firm.punch(worker, { id, ...upload });
      expect(await entriesOf(worker)).toMatchObject([
        { ...DAY, breaks: [pause], workedMin: 450, note: 'Second', flags: ['unplanned'] },
      ]);
    }),
    { numRuns: 15 },
  );
});

test('the earliest clock-in is kept, and the other shows as a conflict', async () => {
  const worker = await firm.addPerson('employee');
  const { id } = await firm.punch(worker, { clockIn: at('09:00') });
  const entry = await firm.punch(worker, { id, clockIn: at('08:30') });
  expect(entry).toMatchObject({ clockIn: at('08:30'), flags: ['unplanned', 'conflict'] });
  expect(await historyOf(entry)).toContainEqual({
    type: 'entry.conflict',
    facts: [{ type: 'clock_in', at: at('09:00') }],
  });
});

test.each([
  [
    '500 m from the site',
    { outLat: SITE_POSITION.lat + 0.0045, outLng: SITE_POSITION.lng },
    'off_site',
    { distanceM: 500 },
  ],
  [
    'with no position',
    { inLat: null, inLng: null },
    'no_location',
    { distanceM: null, inLat: null },
  ],
  ['that ends before it starts', { clockOut: at('08:00') }, 'end_before_start', { workedMin: 0 }],
  ['of over 16 hours', { clockOut: at('09:05', 12) }, 'too_long', { workedMin: 1445 }],
  ['from a device with a wrong clock', { sentAt: at('20:06', 14) }, 'clock_skew', DAY],
  [
    'in the future',
    { clockIn: at('19:00', 14), clockOut: at('20:06', 14) },
    'clock_skew',
    { workedMin: 66 },
  ],
])('a punch %s is kept and flagged', async (_what, fields, flag, expected) => {
  const entry = await firm.punch(await firm.addPerson('employee'), { ...DAY, ...fields });
  expect(entry).toMatchObject(expected);
  expect(entry.flags).toContain(flag);
});

test('a stale shift link is dropped and flagged', async () => {
  const entry = await firm.punch(await firm.addPerson('employee'), {
    ...DAY,
    shiftId: randomUUID(),
  });
  expect(entry).toMatchObject({ shiftId: null, flags: ['unplanned', 'stale_shift'] });
});

test('in, out, in within a second leaves one closed entry and one that can be closed', async () => {
  const worker = await firm.addPerson('employee');
  await firm.punch(worker, {
    clockIn: '2027-01-11T09:00:00.100Z',
    clockOut: '2027-01-11T09:00:00.400Z',
  });
  const { id, clockIn } = await firm.punch(worker, { clockIn: '2027-01-11T09:00:00.700Z' });
  await firm.punch(worker, { id, clockIn, clockOut: DAY.clockOut });
  expect(await entriesOf(worker)).toMatchObject([
    { workedMin: 0 },
    { workedMin: 480, flags: ['unplanned'] },
  ]);
});

test.each([
  ['Europe/Paris', '2026-10-25T23:15:00+01:00', '2026-10-25'],
  ['Asia/Dubai', '2027-01-10T21:00:00Z', '2027-01-11'],
])('the work date is the date at the site in %s', async (timeZone, clockIn, workDate) => {
  const site = await firm.addSite({ timeZone });
  const entry = await firm.punch(await firm.addPerson('employee'), { siteId: site.id, clockIn });
  expect(entry.workDate).toBe(workDate);
});

test('nobody uploads onto a colleague’s entry, or at another company’s site', async () => {
  const { id } = await firm.punch(await firm.addPerson('employee'), DAY);
  const other = await firm.addPerson('employee');
  await expect(firm.punch(other, { id, ...DAY })).rejects.toMatchObject({ status: 404 });
  const siteId = (await createFirm(server)).site.id;
  await expect(firm.punch(other, { ...DAY, siteId })).rejects.toMatchObject({ status: 404 });
});

test('a company that has switched location off stores none and flags nobody for it', async () => {
  const discreet = await createFirm(server, { locationEnabled: false });
  const entry = await discreet.punch(discreet.admin, DAY);
  expect(entry).toMatchObject({ inLat: null, distanceM: null, flags: ['unplanned'] });
});

test('a deactivated person can upload for 14 days, flagged, and do nothing else', async () => {
  const leaver = await firm.addPerson('employee', { deactivatedAt: '2027-01-01T00:00:00Z' });
  expect((await firm.punch(leaver, DAY)).flags).toContain('after_deactivation');
  await expect(entriesOf(leaver)).rejects.toMatchObject({ status: 401 });
  const longGone = await firm.addPerson('employee', { deactivatedAt: '2026-12-31T00:00:00Z' });
  await expect(firm.punch(longGone, DAY)).rejects.toMatchObject({ status: 401 });
});
