import { decisionRoutes } from '@timesheet/core/api/decisions';
import { missionRoutes } from '@timesheet/core/api/missions';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { taskRoutes } from '@timesheet/core/api/tasks';
import { hueNumberOf } from '@timesheet/core/missions/hue-number';
import { nextTick, withTicks } from '@timesheet/core/missions/ticks';
import { addMinutes } from '@timesheet/core/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemOf } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { planShift } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const MORNING = '2027-01-14T09:00:00.000Z';

async function setUp() {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const [ana, ben] = [await firm.addPerson('employee'), await firm.addPerson('employee')];
  const mission = await api(missionRoutes.create, {
    body: {
      siteId: firm.site.id,
      title: 'Stand build',
      plannedMin: 6000,
      tasks: [{ label: 'Mark the floor' }, { label: 'Sweep', repeats: true }],
    },
  });
  const plan = (person, day: string, more = {}) =>
    planShift(firm, person, `2027-01-${day} 09:00 17:00`, { missionId: mission.id, ...more });
  const tick = (person, task, shift, body = {}) =>
    person.api(taskRoutes.tick, {
      params: task,
      body: { shiftId: shift?.id, done: true, at: MORNING, ...body },
    });
  const boxes = async (person) =>
    (await person.api(taskRoutes.checklists)).items.map(({ tasks }) =>
      tasks.map(({ done }) => done),
    );
  const update = (body) => api(missionRoutes.update, { params: mission, body });
  const [once, repeating] = mission.tasks;
  return { firm, api, ana, ben, mission, once, repeating, plan, tick, boxes, update };
}

test('a task done once is done for everyone, and one that repeats only on its shift', async () => {
  const { api, ana, ben, mission, once, repeating, plan, tick, boxes } = await setUp();
  const [today] = [await plan(ana, '14'), await plan(ana, '15'), await plan(ben, '13')];
  await tick(ana, once, today);
  await tick(ana, repeating, today);

  expect(await boxes(ana)).toEqual([
    [true, true],
    [true, false],
  ]);
  expect(await boxes(ben)).toEqual([[true, false]]);
  expect((await api(missionRoutes.rounds, { params: mission, query: {} })).items).toMatchObject([
    { userName: ana.name, doneTaskIds: [repeating.id] },
    { userName: ben.name, doneTaskIds: [] },
  ]);
});

test('the latest tick wins, in whatever order and however often ticks arrive', async () => {
  const { ana, plan, tick, boxes, update } = await setUp();
  const shift = await plan(ana, '14');
  const arrivals = fc.array(fc.nat(7), { minLength: 1, maxLength: 10 });
  const states = fc.array(fc.boolean(), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(arrivals, states, fc.boolean(), async (minutes, doneAt, repeats) => {
      const [task] = (await update({ tasks: [{ label: 'Count', repeats }] })).tasks;
      await Promise.all(
        minutes.map((minute) =>
          tick(ana, task, shift, { done: doneAt[minute], at: addMinutes(MORNING, minute) }),
        ),
      );
      expect(await boxes(ana)).toEqual([[doneAt[Math.max(...minutes)]]]);
    }),
    { numRuns: 20 },
  );
});

test('a wrong device clock neither pins a task nor keeps its owner from unticking it', async () => {
  const { ana, ben, once, plan, tick } = await setUp();
  await Promise.all([plan(ana, '14'), plan(ben, '14')]);
  const ticked = await tick(ana, once, null, { at: '2030-01-01T00:00:00Z' });
  expect(ticked).toMatchObject({ done: true, tickedAt: server.clock.now, tickedBy: ana.name });

  const untick = nextTick(ticked, null, '2020-01-01T00:00:00.000Z');
  expect(withTicks([ticked], null, [untick])).toMatchObject([{ done: false }]);
  expect(await tick(ben, once, null, untick)).toMatchObject({ done: false });
});

test('a replayed tick is recorded once in the activity', async () => {
  const { firm, ana, once, plan, tick } = await setUp();
  const shift = await plan(ana, '14');
  await Promise.all(Array.from({ length: 5 }, () => tick(ana, once, shift)));
  const events = await firm.inDatabase((db) =>
    db.selectFrom('events').select('change').where('type', '=', 'task.ticked').execute(),
  );
  expect(events).toEqual([{ change: { type: 'task.ticked', label: once.label, done: true } }]);
});

test('an employee reaches a mission only through a published shift of their own', async () => {
  const { api, ana, ben, mission, once, repeating, plan, tick, boxes } = await setUp();
  const anas = await plan(ana, '14');
  await plan(ben, '15', { status: 'planned' });
  await api(shiftRoutes.remove, { params: await plan(ben, '16') });
  expect(await boxes(ben)).toEqual([]);
  expect(await problemOf(ben.api(missionRoutes.get, { params: mission }))).toBe('not_found');
  expect(await problemOf(tick(ben, once, null))).toBe('not_found');

  await plan(ben, '14');
  expect(await problemOf(tick(ben, repeating, anas))).toBe('not_found');
  expect(await problemOf(tick(ben, repeating, null))).toBe('required');
  const fields = Object.keys(await ben.api(missionRoutes.get, { params: mission }));
  expect(fields.filter((field) => /segment|planned|progress/.test(field))).toEqual([]);
});

test('progress counts tasks done, and submitted and validated hours only', async () => {
  const { firm, api, ana, once, plan, tick } = await setUp();
  const work = async (day: string, finished = true) => {
    const { id, start, end } = await plan(ana, day);
    return firm.punch(ana, { shiftId: id, clockIn: start, clockOut: finished ? end : null });
  };
  await firm.validate(await work('11'));
  await work('12');
  const rejected = await work('13');
  await api(decisionRoutes.reject, {
    params: rejected,
    body: { version: rejected.version, reason: 'No' },
  });
  await work('14', false);
  await tick(ana, once, null);

  const { items } = await api(missionRoutes.list, { query: { progress: true } });
  expect(items).toMatchObject([
    {
      plannedMin: 6000,
      progress: { workedMin: 960, taskCount: 1, doneCount: 1, repeatingCount: 1 },
    },
  ]);
});

test('editing the checklist keeps ticks through renames and moves', async () => {
  const { firm, once, repeating, tick, update } = await setUp();
  await tick(firm.admin, once, null);
  const edited = await update({ tasks: [{ label: 'Unload' }, { ...once, label: 'Mark out' }] });
  expect(edited.tasks).toMatchObject([
    { label: 'Unload', done: false },
    { id: once.id, label: 'Mark out', done: true },
  ]);
  expect((await update({ title: 'Stands' })).tasks).toEqual(edited.tasks);
  expect((await update({ tasks: [{ ...once, repeats: true }] })).tasks[0].done).toBe(false);
  expect(await problemOf(update({ tasks: [repeating] }))).toBe('not_found');
  expect(await problemOf(update({ tasks: [once, once] }))).toBe('not_found');
});

test('a company’s missions take the hues in turn', async () => {
  const { firm, api, mission } = await setUp();
  const next = await api(missionRoutes.create, { body: { siteId: firm.site.id, title: 'Rooms' } });
  expect([mission.id, next.id].map(hueNumberOf)).toEqual([0, 1]);
});

test('a mission moves to another site only while nothing is planned on it', async () => {
  const { firm, ana, plan, update } = await setUp();
  const annex = await firm.addSite({ name: 'Annex' });
  expect((await update({ siteId: annex.id })).siteName).toBe('Annex');
  await plan(ana, '15', { siteId: annex.id });
  expect(await problemOf(update({ siteId: firm.site.id }))).toBe('mission_in_use');
});
