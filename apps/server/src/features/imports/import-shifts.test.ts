import { exportRoutes } from '@timesheet/core/api/imports';
import { missionRoutes } from '@timesheet/core/api/missions';
import { peopleRoutes } from '@timesheet/core/api/people';
import { wallClock } from '@timesheet/core/time/zones';
import { expect, test } from 'vitest';
import { realAccounts } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { importer, sample, workbook } from '../../../../../test/support/imports';
import { NEXT_WEEK, planShift, shiftsSeenBy } from '../../../../../test/support/planning';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

async function setUp() {
  const firm = await createFirm(server);
  const depot = await firm.addSite({ name: 'North Depot', timeZone: 'Europe/Paris' });
  const eloise = await firm.addPerson('employee', { name: 'Éloïse Lecœur' });
  await firm.addPerson('manager', { name: 'Jürgen Weiß' });
  const shifts = () => shiftsSeenBy(firm.admin, { from: '2027-01-01', to: '2027-03-31' });
  const plan = async () =>
    (await shifts()).map(
      ({ userName, workDate, start, end, timeZone, plannedMin }) =>
        `${userName?.split(' ')[0] ?? 'Open'} ${workDate.slice(5)} ${wallClock(start, timeZone).time}-${wallClock(end, timeZone).time} ${plannedMin}`,
    );
  return { firm, depot, eloise, shifts, plan, ...importer(firm.admin, 'shifts') };
}

test('an American list arrives as drafts in the site’s zone, and a second time changes nothing', async () => {
  const { upload, shifts } = await setUp();
  await upload(sample('shifts-list-us.csv'));
  expect(await shifts()).toMatchObject([
    {
      start: '2027-01-11T08:00:00.000Z',
      end: '2027-01-11T16:00:00.000Z',
      plannedMin: 420,
      status: 'planned',
    },
    {
      start: '2027-01-13T21:00:00.000Z',
      end: '2027-01-14T05:00:00.000Z',
      plannedMin: 450,
      status: 'planned',
    },
  ]);
  expect(await upload(sample('shifts-list-us.csv'))).toEqual({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
});

test('dates that read two ways are never guessed', async () => {
  const { upload, save, plan } = await setUp();
  const file = sample('shifts-ambiguous-dates.csv');
  expect(await save(file)).toMatchObject({
    saved: false,
    questions: [{ kind: 'dateOrder', row: 2 }],
  });
  await expect(upload(file)).rejects.toThrow(/day or the month/);
  expect(await plan()).toEqual([]);
  await upload(file, { dateOrder: 'month' });
  expect(await plan()).toEqual(['Éloïse 01-02 09:00-17:00 480', 'Éloïse 02-02 09:00-17:00 480']);
});

test('a grid asks for its site, suggesting the one in its title', async () => {
  const { save, depot, plan } = await setUp();
  const file = sample('shifts-grid.csv');
  expect(await save(file)).toMatchObject({
    saved: false,
    questions: [{ id: 'site', suggestion: depot.id }],
    skippedRows: [5],
  });
  await save(file, { site: depot.id });
  expect((await plan()).sort()).toEqual([
    'Jürgen 01-25 22:00-06:00 480',
    'Jürgen 01-27 08:00-12:00 240',
    'Jürgen 01-27 14:00-18:00 240',
    'Éloïse 01-25 09:00-17:00 480',
    'Éloïse 01-26 09:00-17:30 510',
    'Éloïse 01-28 15:00-00:00 540',
  ]);
});

test('a grid of weekdays, first names and codes asks what each means', async () => {
  const { review, save, depot, eloise, plan } = await setUp();
  const file =
    'Semaine du 25/01/2027\n;Lundi;Mardi;Mercredi;Jeudi;Vendredi\nÉloïse;M;N;repos;F;9-5';
  expect((await review(file)).questions).toMatchObject([
    { id: 'week:2', suggestion: '2027-01-25' },
    { id: 'code:m' },
    { id: 'code:n' },
    { id: 'code:f' },
    { id: 'code:9-5', suggestion: '09:00-17:00' },
  ]);
  const answers = {
    'week:2': '2027-01-25',
    'code:m': '06:00-14:00 (20 min)',
    'code:n': '22:00-06:00',
    'code:f': 'none',
    'code:9-5': '09:00-17:00',
    site: depot.id,
  };
  expect((await review(file, answers)).questions.at(-1)).toMatchObject({
    id: 'person:eloise',
    suggestion: eloise.id,
  });
  expect((await review(file, { ...answers, 'week:2': '2027-01-26' })).errors).toMatchObject([
    { problem: 'import_wrong_day' },
  ]);

  await save(file, { ...answers, 'person:eloise': eloise.id });
  expect(await plan()).toEqual([
    'Éloïse 01-25 06:00-14:00 460',
    'Éloïse 01-26 22:00-06:00 480',
    'Éloïse 01-29 09:00-17:00 480',
  ]);
});

test.each([
  [
    'weeks one below the other',
    'Staff,25 Jan,26 Jan,27 Jan\nÉloïse Lecœur,9-17,,\n\nWeek 5\nStaff,1 Feb,2 Feb,3 Feb\nÉloïse Lecœur,,10-18,',
  ],
  [
    'weekdays above the dates',
    ',Mon,Tue,Wed\nName,25/01/2027,02/02/2027,03/02/2027\nÉloïse Lecœur,9-17,10-18,',
  ],
  [
    'weekdays below the dates',
    ',25/01/2027,02/02/2027,03/02/2027\nName,Mon,Tue,Wed\nÉloïse Lecœur,9-17,10-18,',
  ],
  [
    'two columns a day',
    ',25 Jan,,2 Feb,,3 Feb,\nName,Start,End,Start,End,Start,End\nÉloïse Lecœur,09:00,17:00,10:00,18:00,OFF,',
  ],
  [
    'dates and times in one cell',
    'Name,Start,End\nÉloïse Lecœur,25/01/2027 09:00,25/01/2027 17:00\nÉloïse Lecœur,2027-02-02T09:00:00Z,2027-02-02T17:00:00Z',
  ],
  [
    'both times in one cell',
    'Salarié;Jour;Horaires\nLECOEUR Eloise;25/01/27;9h-17h\nLECOEUR Eloise;26/01/27;Repos\nLECOEUR Eloise;02/02/27;10h-18h',
  ],
])('a rota with %s is understood', async (_layout, file) => {
  const { upload, depot, plan } = await setUp();
  await upload(file, { siteId: depot.id });
  expect(await plan()).toEqual(['Éloïse 01-25 09:00-17:00 480', 'Éloïse 02-02 10:00-18:00 480']);
});

test('tables with the same headings are each asked for their week and their site', async () => {
  const { firm, depot, review } = await setUp();
  const table = 'Staff,Mon,Tue\nÉloïse Lecœur,9-17,\n';
  const file = `North Depot: 25/01/2027\n${table}\nDepot: 15/02/2027\n${table}`;
  const { questions } = await review(file, { 'week:2': '2027-01-25', 'week:6': '2027-02-15' });
  expect(questions.map(({ suggestion }) => suggestion)).toEqual([
    '2027-01-25',
    '2027-02-15',
    depot.id,
    firm.site.id,
  ]);
});

test('a workbook’s date and time cells are read, on the sheet that holds shifts', async () => {
  const { upload, plan } = await setUp();
  const time = (minutes) => ({ value: minutes / 1440, format: 'hh:mm' });
  const week = (day) => [
    ['Name', 'Site', 'Date', 'Start', 'End', 'Break'],
    [
      'Éloïse Lecœur',
      'North Depot',
      { value: new Date(day), format: 'mm/dd/yyyy' },
      time(22 * 60 + 10),
      time(6 * 60 + 10),
      time(20),
    ],
  ];
  await upload(
    await workbook({ 'Read me': [['Fill in the next sheet']], Rota: week('2027-03-27') }),
  );
  // The clocks go forward that night.
  expect(await plan()).toEqual(['Éloïse 03-27 22:10-06:10 400']);

  const twoWeeks = await workbook({ 'Week 5': week('2027-02-01'), 'Week 6': week('2027-02-08') });
  await expect(upload(twoWeeks)).rejects.toThrow(/Several sheets/);
  await upload(twoWeeks, { sheet: 'Week 6' });
  expect((await plan())[0]).toBe('Éloïse 02-08 22:10-06:10 460');
});

test('rows keep the rules of the shift form, and one bad row stops them all', async () => {
  const { errors, plan, depot } = await setUp();
  const rows = [
    '18,09:00,17:00,0',
    '18,16:00,20:00,0',
    '19,06:00,23:00,0',
    '20,09:00,10:00,90',
    '21,nine,17:00,0',
    '32,09:00,17:00,0',
    '22,09:00,,0',
  ];
  const file = [
    'Name,Date,Start,End,Break',
    ...rows.map((row) => `Éloïse Lecœur,2027-01-${row}`),
  ].join('\n');
  expect(await errors(file, { site: depot.id })).toEqual([
    [3, 'Start', 'shift_overlap'],
    [4, 'End', 'shift_too_long'],
    [5, 'Break', 'shift_break_too_long'],
    [6, 'Start', 'bad_time'],
    [7, 'Date', 'import_bad_date'],
    [8, 'End', 'required'],
  ]);
  expect(await plan()).toEqual([]);
});

test('a revised rota changes a published shift as a draft, and keeps its break and note', async () => {
  const { firm, eloise, save } = await setUp();
  const published = await planShift(firm, eloise, '2027-01-18 09:00 17:00', {
    breakMin: 30,
    note: 'Gate B',
  });
  const file = 'Name,Site,Date,Start,End,Break\nÉloïse Lecœur,Depot,2027-01-18,10:00,18:00,';
  expect((await save(file)).preview).toMatchObject([
    {
      action: 'updated',
      cells: { start: '10:00', breakMin: '30', note: 'Gate B' },
      was: { start: '09:00', end: '17:00' },
    },
  ]);
  expect(await shiftsSeenBy(eloise)).toMatchObject([{ id: published.id, start: published.start }]);
  expect(await save(file)).toMatchObject({ updated: 0, unchanged: 1 });
});

test('an unknown site can be created with the import, by an admin only, and not by a preview', async () => {
  const { firm, review, save, shifts } = await setUp();
  const file =
    'Name,Site,Date,Start,End\nÉloïse Lecœur,Harbour,2027-01-18,9,17\nNobody Known,harbour,2027-01-18,9,17';
  const answers = { 'site:harbour': 'create:Harbour', 'person:known nobody': 'skip' };
  await expect(
    importer(await firm.addPerson('manager'), 'shifts').save(file, answers),
  ).rejects.toMatchObject({ status: 403 });
  expect(await review(file, answers)).toMatchObject({ created: 1, openQuestionCount: 0 });
  expect(await review(file)).toMatchObject({ openQuestionCount: 2 });
  await save(file, answers);
  expect(await shifts()).toMatchObject([{ siteName: 'Harbour', userName: 'Éloïse Lecœur' }]);
});

test('a manager imports and exports at their own sites only', async () => {
  const { firm, depot, eloise } = await setUp();
  await planShift(firm, eloise, '2027-01-18 09:00 17:00');
  const manager = await firm.addPerson('manager', { siteIds: [depot.id] });
  const { save } = importer(manager, 'shifts');
  const file = 'Name,Site,Date,Start,End\nÉloïse Lecœur,Depot,2027-01-18,10,18';
  expect(await save(file, { 'site:depot': firm.site.id })).toMatchObject({
    saved: false,
    questions: [{ options: [] }],
  });
  expect(await save(file, { 'site:depot': depot.id })).toMatchObject({
    saved: false,
    updated: 0,
    errors: [{ problem: 'shift_overlap' }],
  });
  const { bytes } = await manager.api(exportRoutes.shifts, { query: NEXT_WEEK });
  expect(Buffer.from(bytes).toString()).not.toContain('Éloïse');
});

test.each(['fr', 'en'])(
  'an export in %s, with namesakes and twin open shifts, imports as all unchanged',
  async (language) => {
    const { firm, eloise, upload } = await setUp();
    const namesake = await firm.addPerson('employee', { name: 'Éloïse Lecœur' });
    const mission = await firm.admin.api(missionRoutes.create, {
      body: { siteId: firm.site.id, title: 'Loading' },
    });
    await planShift(firm, eloise, '2027-01-18 22:00 06:00', {
      missionId: mission.id,
      breakMin: 3,
      note: '- Gate "B";\nbring boots',
    });
    for (const person of [namesake, null, null])
      await planShift(firm, person, '2027-01-24 09:00 17:00');
    const { bytes } = await firm.admin.api(exportRoutes.shifts, {
      query: { from: '2027-01-15', to: '2027-01-24', language },
    });
    expect(await upload(bytes)).toEqual({ created: 0, updated: 0, unchanged: 4 });
  },
);

test('publishing mails nobody who was imported and is not yet invited', async () => {
  const { firm, eloise } = await setUp();
  await importer(firm.admin, 'people').upload('Name,E-mail\nNoor Haddad,noor@example.test');
  const { items } = await firm.admin.api(peopleRoutes.list, { query: { search: 'noor' } });
  for (const person of [items[0], eloise]) await planShift(firm, person, '2027-01-18 09:00 17:00');
  await realAccounts(server).takeMail(eloise.email, /schedule/);
  expect(server.mailbox.messages.map(({ to }) => to)).not.toContain('noor@example.test');
});

test('a start of 10 and an end of 2 are asked about, not saved as a 16-hour night', async () => {
  const { save } = await setUp();
  const file = 'Name,Site,Date,Start,End\nÉloïse Lecœur,North Depot,2027-01-25,10,2';

  expect(await save(file)).toMatchObject({
    saved: false,
    questions: [{ kind: 'code', text: '10-2', suggestion: '10:00-14:00' }],
  });
});
