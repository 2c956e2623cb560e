import { clientRoutes } from '@timesheet/core/api/clients';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { describe, expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const firm = await createFirm(server);
const at = (time, day = 11) => new Date(`2027-01-${day}T${time}Z`).toISOString();
const DAY = { clockIn: at('09:00'), clockOut: at('17:00') };
const reason = 'Checked with the site';
const act = (by, route, { id, version }, body = {}) =>
  by.api(route, { params: { id }, body: { version, reason, ...body } });
const read = (by, { id }, route = entryRoutes.get) => by.api(route, { params: { id } });
const refusal = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );

describe('decisions', () => {
  test('a decision names the version that was seen, and a rejection needs a reason', async () => {
    const entry = await firm.punch(await firm.addPerson('employee'), DAY);
    expect(await refusal(act(firm.admin, decisionRoutes.reject, entry, { reason: '  ' }))).toBe(
      'invalid',
    );
    const validated = await firm.validate(entry);
    expect(validated).toMatchObject({ status: 'validated', validatedBy: firm.admin.id });
    expect(await refusal(firm.validate(entry))).toBe('stale_version');
    expect(await refusal(act(firm.admin, entryRoutes.correct, validated))).toBe('wrong_status');
    expect(await act(firm.admin, decisionRoutes.reopen, validated)).toMatchObject({
      status: 'submitted',
    });
  });

  test('only an admin validates their own hours', async () => {
    const manager = await firm.addPerson('manager');
    expect(await refusal(firm.validate(await firm.punch(manager, DAY), manager))).toBe('forbidden');
    expect(await refusal(firm.validate(await firm.punch(firm.admin, DAY)))).toBe('accepted');
  });

  test('of two overlapping entries both are flagged and one can be validated, in bulk too', async () => {
    const worker = await firm.addPerson('employee');
    const first = await firm.punch(worker, DAY);
    const second = await firm.punch(worker, { clockIn: at('16:00'), clockOut: at('18:00') });
    expect((await read(worker, first)).flags).toContain('overlap');
    expect(
      await firm.admin.api(decisionRoutes.validateMany, { body: { entries: [first, second] } }),
    ).toEqual({
      done: [{ id: first.id, version: 2 }],
      skipped: [{ id: second.id, problem: 'entry_overlap' }],
    });
    await firm.validate(
      await act(firm.admin, entryRoutes.correct, second, { clockIn: at('17:00') }),
    );
    expect((await read(worker, first)).flags).not.toContain('overlap');
  });

  test('an entry that ends before it starts must be corrected first', async () => {
    const entry = await firm.punch(await firm.addPerson('employee'), {
      ...DAY,
      clockOut: at('08:00'),
    });
    expect(await refusal(firm.validate(entry))).toBe('entry_needs_correction');
  });
});

describe('corrections', () => {
  test('a worker corrects an entry only once it is rejected, and sees its whole history', async () => {
    const worker = await firm.addPerson('employee');
    const entry = await firm.punch(worker, DAY);
    const fix = { clockOut: at('15:30') };
    expect(await refusal(act(worker, entryRoutes.correct, entry, fix))).toBe('wrong_status');
    const rejected = await act(firm.admin, decisionRoutes.reject, entry);
    expect(await act(worker, entryRoutes.correct, rejected, fix)).toMatchObject({
      status: 'submitted',
      workedMin: 390,
      rejectReason: null,
    });
    expect((await read(worker, entry, entryRoutes.history)).items).toMatchObject([
      { actorId: worker.id, change: { type: 'entry.punched' } },
      { actorName: firm.admin.name, change: { type: 'entry.rejected', reason } },
      {
        change: { type: 'entry.corrected', before: { workedMin: 480 }, after: { workedMin: 390 } },
      },
    ]);
  });

  test('a correction leaves no hidden seconds, and a replay does not undo it', async () => {
    const worker = await firm.addPerson('employee');
    const punched = { clockIn: at('13:00:50'), clockOut: at('14:00:05') };
    const entry = await firm.punch(worker, punched);
    const corrected = await act(firm.admin, entryRoutes.correct, entry, {
      clockIn: at('13:00'),
      clockOut: at('14:00'),
    });
    expect(corrected.workedMin).toBe(60);
    expect(corrected).toMatchObject(await firm.punch(worker, { id: entry.id, ...punched }));
  });

  test('the clock-out still arrives after the clock-in was corrected', async () => {
    const worker = await firm.addPerson('employee');
    const open = await firm.punch(worker, { clockIn: DAY.clockIn });
    await act(firm.admin, entryRoutes.correct, open, { clockIn: at('09:30') });
    expect(await firm.punch(worker, { id: open.id, ...DAY })).toMatchObject({
      workedMin: 450,
      flags: ['unplanned', 'edited'],
    });
  });

  test('the real clock-out after a manager closed and validated is kept as a conflict', async () => {
    const worker = await firm.addPerson('employee');
    const open = await firm.punch(worker, { clockIn: DAY.clockIn });
    await firm.validate(
      await act(firm.admin, entryRoutes.correct, open, { clockOut: at('16:00') }),
    );
    const late = { id: open.id, ...DAY, clockOut: at('19:00') };
    const entry = await firm.punch(worker, late);
    expect(entry).toMatchObject({
      status: 'validated',
      workedMin: 420,
      flags: ['unplanned', 'conflict', 'edited'],
    });
    expect((await read(worker, entry, entryRoutes.history)).items.at(-1).change).toEqual({
      type: 'entry.conflict',
      facts: [{ type: 'clock_out', at: at('19:00') }],
    });
    await act(firm.admin, decisionRoutes.dismissConflict, entry);
    expect((await firm.punch(worker, late)).flags).not.toContain('conflict');
  });
});

describe('a locked period', async () => {
  const locked = await createFirm(server);
  const [worker, forgetful, other] = await Promise.all(
    [1, 2, 3].map(() => locked.addPerson('employee')),
  );
  const submitted = await locked.punch(worker, DAY);
  const outside = await locked.punch(worker, {
    clockIn: at('09:00', 13),
    clockOut: at('17:00', 13),
  });
  const leftOpen = await locked.punch(forgetful, { clockIn: DAY.clockIn });
  const alsoOpen = await locked.punch(other, { clockIn: DAY.clockIn });
  await locked.inDatabase((db) =>
    db
      .insertInto('payPeriods')
      .values({ startDate: '2027-01-10', endDate: '2027-01-12', lockedAt: server.clock.now })
      .execute(),
  );

  test('refuses corrections, decisions, manual entries and moves in or out', async () => {
    const manual = { userId: worker.id, siteId: locked.site.id, ...DAY, breakMin: 0, reason };
    const attempts = [
      act(locked.admin, entryRoutes.correct, submitted, { breakMin: 5 }),
      act(locked.admin, entryRoutes.correct, submitted, {
        clockIn: at('09:00', 14),
        clockOut: at('10:00', 14),
      }),
      act(locked.admin, entryRoutes.correct, outside, { clockIn: at('09:00', 12) }),
      locked.validate({ ...submitted, version: 99 }),
      locked.admin.api(entryRoutes.create, { body: manual }),
    ];
    expect(await Promise.all(attempts.map(refusal))).toEqual(attempts.map(() => 'period_locked'));
  });

  test('is guarded by the database itself', async () => {
    const rewrite = locked.inDatabase((db) =>
      db.updateTable('timeEntries').set({ workedMin: 1 }).where('id', '=', submitted.id).execute(),
    );
    await expect(rewrite).rejects.toMatchObject({ constraint: 'period_locked' });
  });

  test('refuses a new time on a closed entry once, and keeps it in the history', async () => {
    const upload = { id: submitted.id, ...DAY, clockOut: at('16:00') };
    expect(await refusal(locked.punch(worker, upload))).toBe('period_locked');
    expect(await locked.punch(worker, upload)).toMatchObject({
      ...DAY,
      locked: true,
      flags: ['unplanned', 'conflict'],
    });
  });

  test('stores and carries a late punch, a late clock-out and a manager’s closing', async () => {
    const late = [
      await locked.punch(worker, { clockIn: at('09:00', 10), clockOut: at('17:00', 10) }),
      await locked.punch(forgetful, { id: leftOpen.id, ...DAY }),
      await act(locked.admin, entryRoutes.correct, alsoOpen, { clockOut: DAY.clockOut }),
    ];
    for (const entry of late) {
      expect(entry.flags).toContain('after_lock');
      expect(await locked.validate(entry)).toMatchObject({
        carried: true,
        locked: false,
        workedMin: 480,
      });
    }
  });
});

test('a client sees only the hours at its sites, with no money and no coordinates', async () => {
  const worker = await firm.addPerson('employee');
  const client = await firm.admin.api(clientRoutes.create, { body: { name: 'A', billRate: '30' } });
  const site = await firm.addSite({ clientId: client.id });
  const supervisor = await firm.addPerson('client', { clientId: client.id });
  const theirs = await firm.punch(worker, {
    siteId: site.id,
    clockIn: at('08:00'),
    clockOut: at('12:00'),
  });
  const elsewhere = await firm.punch(worker, { clockIn: at('13:00'), clockOut: at('16:00') });

  const { items } = await supervisor.api(entryRoutes.list, { query: {} });
  expect(items.map(({ id }) => id)).toEqual([theirs.id]);
  expect(Object.keys(items[0]).filter((key) => /cost|bill|lat$|lng|position/i.test(key))).toEqual(
    [],
  );
  expect((await supervisor.api(entryRoutes.summary, { query: {} })).groups).toMatchObject([
    { workedMin: 240 },
  ]);
  expect(await refusal(firm.validate(elsewhere, supervisor))).toBe('not_found');

  await act(firm.admin, entryRoutes.correct, elsewhere, { siteId: site.id });
  expect(JSON.stringify(await read(supervisor, elsewhere, entryRoutes.history))).not.toContain(
    firm.site.id,
  );
});

test('pages cover every entry once, in either direction', async () => {
  for (const order of ['asc', 'desc']) {
    const whole = await firm.admin.api(entryRoutes.list, { query: { order } });
    const paged = [];
    let cursor;
    do {
      const page = await firm.admin.api(entryRoutes.list, { query: { order, limit: 3, cursor } });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).toEqual(whole.items);
  }
  expect(await refusal(firm.admin.api(entryRoutes.list, { query: { cursor: 'nonsense' } }))).toBe(
    'invalid',
  );
});
