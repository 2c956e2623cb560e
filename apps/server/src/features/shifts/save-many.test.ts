import { noticeRoutes } from '@timesheet/core/api/notices';
import { planRoutes, type ShiftEdit } from '@timesheet/core/api/plan';
import { expect, it, vi } from 'vitest';
import type { Member } from '../../../../../test/support/firm';
import {
  boardOf,
  createCrew,
  endings,
  noticesOf,
  planShift,
  shiftsSeenBy,
  shiftValues,
} from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const MONDAY = '2027-01-18 09:00 17:00';
const TUESDAY = '2027-01-19 09:00 17:00';

const edit = (planner: Member, edits: ShiftEdit[], publish = false) =>
  planner.api(planRoutes.edit, { body: { edits, publish } });
const publish = (planner: Member, shifts?: { id: string; version: number }[]) =>
  planner.api(planRoutes.publish, { body: { shifts } });

it('keeps a change from staff until it is published', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const moved = await planShift(firm, ana, MONDAY);
  const removed = await planShift(firm, ana, TUESDAY);
  await edit(manager, [
    { ...moved, values: shiftValues(firm, ben, TUESDAY) },
    { ...removed, values: null },
  ]);

  expect(await shiftsSeenBy(ana)).toMatchObject([
    { userName: 'Ana', start: moved.start },
    { id: removed.id },
  ]);
  expect(await boardOf(manager)).toMatchObject({
    unpublishedCount: 2,
    shifts: [{ state: 'changed', userId: ben.id, was: { userId: ana.id } }, { state: 'removed' }],
  });

  expect(await publish(manager)).toEqual({ count: 2, skipped: [], unsentMailCount: 0 });
  expect(await shiftsSeenBy(firm.admin)).toMatchObject([
    { id: moved.id, userName: 'Ben', workDate: '2027-01-19' },
  ]);
});

it('tells only the people affected, once, and shows who has not yet looked', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const zoe = await firm.addPerson('employee', { name: 'Zoé', language: 'fr' });
  for (const when of [MONDAY, TUESDAY]) await planShift(firm, ana, when, { status: 'planned' });
  await planShift(firm, zoe, MONDAY, { status: 'planned' });
  await planShift(firm, ben, '2027-01-11 09:00 17:00', { status: 'planned' });
  await Promise.all([publish(manager), publish(firm.admin)]);

  expect(await noticesOf(ana)).toMatchObject([{ kind: 'schedule_changed', added: 2 }]);
  expect(await noticesOf(ben)).toEqual([]);
  const mailsTo = ({ email }: Member) =>
    server.mailbox.messages.filter(({ to }) => to === email).map(({ text }) => text);
  await vi.waitFor(() => {
    expect(mailsTo(ana)).toEqual([
      expect.stringMatching(/New: Tuesday,? 19 January, 09:00–17:00, Depot/),
    ]);
    expect(mailsTo(zoe)).toEqual([expect.stringContaining('lundi 18 janvier')]);
  }, 10_000);

  const unseen = async () =>
    (await boardOf(manager)).people.filter((person) => person.unseen).map(({ name }) => name);
  expect(await unseen()).toEqual(['Ana', 'Zoé']);
  await ana.api(noticeRoutes.markRead, { body: {} });
  expect(await unseen()).toEqual(['Zoé']);
  expect(await zoe.api(noticeRoutes.unread)).toEqual({ count: 1 });
});

it('lets two people swap shifts of the same time', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const [first, second] = [await planShift(firm, ana, MONDAY), await planShift(firm, ben, MONDAY)];
  await edit(manager, [
    { ...first, values: shiftValues(firm, ben, MONDAY) },
    { ...second, values: shiftValues(firm, ana, MONDAY) },
  ]);
  expect(await publish(manager)).toMatchObject({ count: 2 });
  expect(await shiftsSeenBy(ben, { userId: ben.id })).toMatchObject([{ id: first.id }]);
});

it('saves a swap whose two edits fall in different write batches', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const [first, second] = [await planShift(firm, ana, MONDAY), await planShift(firm, ben, MONDAY)];
  const openShifts = Array.from({ length: 1000 }, () => ({
    id: crypto.randomUUID(),
    values: shiftValues(firm, null, TUESDAY),
  }));
  const edits = [
    { ...first, values: shiftValues(firm, ben, MONDAY) },
    ...openShifts,
    { ...second, values: shiftValues(firm, ana, MONDAY) },
  ];
  expect(await edit(manager, edits, true)).toMatchObject({ count: 1002 });
});

it('drafts into a place that a change frees, but never publishes the draft without that change', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const old = await planShift(firm, ana, MONDAY);
  await edit(manager, [{ ...old, values: shiftValues(firm, ana, TUESDAY) }]);
  const draft = await planShift(firm, ana, MONDAY, { status: 'planned' });

  await expect(planShift(firm, ana, TUESDAY)).rejects.toMatchObject({ code: 'shift_overlap' });
  expect(await publish(manager, [draft])).toMatchObject({
    count: 0,
    skipped: [{ problem: 'shift_overlaps_published', userName: 'Ana' }],
  });
  expect(await publish(manager)).toEqual({ count: 2, skipped: [], unsentMailCount: 0 });
});

it('takes an action back with the edits that it answered', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const published = await planShift(firm, ana, MONDAY);
  const draft = await planShift(firm, ana, TUESDAY, { status: 'planned' });
  const { undo } = await edit(manager, [
    { ...published, values: shiftValues(firm, ben, MONDAY) },
    { ...draft, values: null },
  ]);
  await edit(manager, undo);
  expect((await boardOf(manager)).shifts).toMatchObject([
    { id: published.id, userId: ana.id, state: 'published' },
    { id: draft.id, state: 'draft' },
  ]);
});

it('never lets one planner overwrite, or publish, what they have not seen', async () => {
  const { firm, manager, ana, ben } = await createCrew(server);
  const draft = await planShift(firm, ana, MONDAY, { status: 'planned' });
  expect(
    await endings([
      edit(manager, [{ ...draft, values: shiftValues(firm, ben, MONDAY) }]),
      edit(firm.admin, [{ ...draft, values: shiftValues(firm, ana, TUESDAY) }]),
    ]),
  ).toEqual(['ok', 'stale_version']);
  expect(await publish(manager, [draft])).toMatchObject({
    count: 0,
    skipped: [{ problem: 'stale_version' }],
  });
});

it('saves none of the edits when one is refused', async () => {
  const { firm, manager, ana } = await createCrew(server);
  const edits = [TUESDAY, MONDAY, MONDAY].map((when) => ({
    id: crypto.randomUUID(),
    values: shiftValues(firm, ana, when),
  }));
  await expect(edit(manager, edits)).rejects.toMatchObject({ code: 'shift_overlap' });
  expect(await shiftsSeenBy(manager)).toEqual([]);
});

it('publishes only the sites of a narrowed manager', async () => {
  const { firm, ana } = await createCrew(server);
  const narrowed = await firm.addPerson('manager', { siteIds: [(await firm.addSite()).id] });
  const draft = await planShift(firm, ana, MONDAY, { status: 'planned' });
  expect(await publish(narrowed)).toEqual({ count: 0, skipped: [], unsentMailCount: 0 });
  expect(await publish(narrowed, [draft])).toEqual({ count: 0, skipped: [], unsentMailCount: 0 });
  await expect(edit(narrowed, [{ ...draft, values: null }])).rejects.toMatchObject({ status: 404 });
});
