import { clientRoutes } from '@timesheet/core/api/clients';
import { exportRoutes, importRoutes } from '@timesheet/core/api/imports';
import { peopleRoutes } from '@timesheet/core/api/people';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { importer, sample } from '../../../../../test/support/imports';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

async function setUp() {
  const firm = await createFirm(server);
  const { api } = firm.admin;
  const staff = async () =>
    (await api(peopleRoutes.list, { query: {} })).items.filter(({ id }) => id !== firm.admin.id);
  const add = (name, more = {}) =>
    api(peopleRoutes.create, { body: { name, role: 'employee', ...more } });
  return { firm, api, staff, add, ...importer(firm.admin, 'people') };
}

const THE_THREE = [
  {
    name: 'Ana D’Souza',
    email: null,
    role: 'employee',
    phone: '+33 6 39 98 00 03',
    hourlyCost: '17.25',
    payrollNumber: '00019',
  },
  {
    name: 'Éloïse Lecœur',
    email: 'eloise@example.test',
    role: 'employee',
    hourlyCost: '18.50',
    payrollNumber: '00017',
  },
  {
    name: 'Jürgen Weiß',
    email: 'juergen@example.test',
    role: 'manager',
    phone: null,
    hourlyCost: '24.00',
    payrollNumber: '00018',
  },
];

test.each(['people-clean.csv', 'people-french-excel.csv', 'people-unicode-text.txt'])(
  '%s gives the same three people, uninvited, and the clean file then changes nothing',
  async (name) => {
    const { upload, staff } = await setUp();
    expect(await upload(sample(name), { preview: true })).toEqual({
      created: 3,
      updated: 0,
      unchanged: 0,
    });
    expect(await staff()).toEqual([]);

    await upload(sample(name));
    expect(await staff()).toMatchObject(
      THE_THREE.map((person) => ({ ...person, inviteState: 'not_invited' })),
    );
    expect(await upload(sample('people-clean.csv'))).toEqual({
      created: 0,
      updated: 0,
      unchanged: 3,
    });
  },
);

test('bad rows are all named, with column and cause, and the good row is not written', async () => {
  const { upload, staff } = await setUp();
  await expect(upload(sample('people-bad-rows.csv'))).rejects.toMatchObject({
    status: 400,
    code: 'invalid',
    details: {
      rows: [
        { row: 3, column: 'email', message: expect.stringContaining('e-mail address such as') },
        { row: 4, column: 'email', message: 'Same e-mail address as row 2.' },
        { row: 5, column: 'hourly_cost', message: expect.stringContaining('amount') },
      ],
    },
  });
  expect(await staff()).toEqual([]);
});

test('a rule that only saving checks undoes the rows already written', async () => {
  const { add, errors, staff } = await setUp();
  await add('Ana Silva', { hourlyCost: '10' });
  expect(await errors('Name,Role,Cost\nAna Silva,,20\nBo Chen,Client,')).toEqual([
    [3, 'Name', 'client_required'],
  ]);
  expect(await staff()).toMatchObject([{ hourlyCost: '10.00' }]);
});

test('an empty cell erases nothing, and the preview shows what a cell replaces', async () => {
  const { upload, save, staff } = await setUp();
  await upload(sample('people-clean.csv'));
  const { preview } = await save(
    'Matricule;Nom;E-mail;Rôle;Téléphone;Coût\n00017;;;;;19\n00018;;;;;',
  );
  expect(preview).toMatchObject([
    { row: 2, action: 'updated', cells: { hourlyCost: '19.00' }, was: { hourlyCost: '18.50' } },
    { row: 3, action: 'unchanged' },
  ]);
  expect(await staff()).toMatchObject([
    THE_THREE[0],
    { ...THE_THREE[1], hourlyCost: '19.00' },
    THE_THREE[2],
  ]);
});

test('what a spreadsheet does to numbers and names is not taken for a change', async () => {
  const { upload, errors } = await setUp();
  await upload(sample('people-clean.csv'));
  expect(await upload('name;phone;payroll no\nLECOEUR, ELOISE;33639980001;17')).toMatchObject({
    unchanged: 1,
  });
  expect(await errors('name;phone\nBo Chen;3,364E+10')).toEqual([
    [2, 'phone', 'import_rounded_number'],
  ]);
});

test('a payroll number follows a new name or a new address, but not both', async () => {
  const { upload, errors } = await setUp();
  await upload(sample('people-clean.csv'));
  const file = (line) => `name,email,payroll number\n${line}`;
  expect(await errors(file('Noor Haddad,noor@example.test,00017'))).toEqual([
    [2, 'payroll number', 'import_number_of_another'],
  ]);
  expect(await errors(file('Noor Haddad,,00019'))).toEqual([
    [2, 'payroll number', 'import_number_of_another'],
  ]);
  expect(await errors(file('Ana D’Souza,eloise@example.test,00019'))).toEqual([
    [2, 'email', 'import_email_of_another'],
  ]);
  expect(
    await upload(
      file('Éloïse Martin,eloise@example.test,00017\nJürgen Weiß,jw@example.test,00018'),
    ),
  ).toMatchObject({ created: 0, updated: 2 });
});

test('a name that two people bear is asked about', async () => {
  const { add, save, errors, api } = await setUp();
  await add('Sam Lee', { email: 'one@example.test' });
  const second = await add('Sam Lee', { email: 'two@example.test' });
  const file = 'Name,Cost\nSam Lee,21';

  const {
    saved,
    questions: [question],
  } = await save(file);
  expect(saved).toBe(false);
  expect(question.options.map(({ detail }) => detail).sort()).toEqual([
    'one@example.test',
    'two@example.test',
  ]);
  expect(await save(file, { [question.id]: second.id })).toMatchObject({ saved: true, updated: 1 });
  expect(await api(peopleRoutes.get, { params: second })).toMatchObject({ hourlyCost: '21.00' });

  expect(await save('Name,E-mail\nSam Lee,three@example.test')).toMatchObject({
    saved: true,
    created: 1,
  });
  expect(await errors('Name\nBo Chen\nbo chen')).toEqual([[3, 'Name', 'import_same_person']]);
});

test('an unknown role is asked about once, and columns can be matched by hand', async () => {
  const { review, save, staff } = await setUp();
  const file = 'Mitarbeiter;Funktion;Phone\nAna Silva;Cleaner;n/a\nBo Chen;cleaner;ask Ana';
  expect(await review(file)).toMatchObject({
    missingFields: ['name'],
    columns: [
      { field: null, samples: ['Ana Silva', 'Bo Chen'] },
      { field: null },
      { field: 'phone' },
    ],
  });

  const columns = { 'column:0': 'name', 'column:1': 'role', 'column:2': 'none' };
  expect((await review(file, columns)).questions).toMatchObject([
    { id: 'role:cleaner', suggestion: 'employee' },
  ]);
  await save(file, { ...columns, 'role:cleaner': 'manager' });
  expect(await staff()).toMatchObject([{ role: 'manager' }, { role: 'manager', phone: null }]);
});

test('the same file sent five times at once creates its people once', async () => {
  const { upload, staff } = await setUp();
  await Promise.all(Array.from({ length: 5 }, () => upload('Name\nAna Silva\nBo Chen')));
  expect(await staff()).toHaveLength(2);
});

test('a manager cannot import people, and an admin cannot import away their own access', async () => {
  const { firm, errors } = await setUp();
  const manager = importer(await firm.addPerson('manager'), 'people');
  await expect(manager.review('Name\nAna Silva')).rejects.toMatchObject({ status: 403 });
  expect(await errors(`E-mail,Role\n${firm.admin.email},Manager`)).toEqual([
    [2, 'Role', 'import_own_access'],
  ]);
});

test.each(['fr', 'en'])(
  'an export in %s imports as all unchanged, and into another company as the same people',
  async (language) => {
    const [here, there] = [await setUp(), await setUp()];
    const client = await here.api(clientRoutes.create, { body: { name: 'Kestrel' } });
    await there.api(clientRoutes.create, { body: { name: 'Kestrel' } });
    await here.upload(sample('people-clean.csv'));
    await here.add('=Ivy "I." O’Neil; Jr', {
      role: 'manager',
      siteIds: [here.firm.site.id],
      hourlyCost: '18.125',
      contractMin: 2230,
      language: 'fr',
    });
    await here.add('Kim Client', {
      role: 'client',
      clientId: client.id,
      email: 'kim@example.test',
    });
    await here.api(peopleRoutes.update, {
      params: await here.add('Lou Gone'),
      body: { active: false },
    });
    const exported = async () =>
      (await here.api(exportRoutes.people, { query: { language } })).bytes;

    await there.upload(await exported());
    const comparable = (people) =>
      people
        .filter(({ role }) => role !== 'admin')
        .map((person) => ({
          ...person,
          id: null,
          signInName: null,
          clientId: null,
          siteIds: person.siteIds?.length,
        }));
    expect(comparable(await there.staff())).toEqual(comparable(await here.staff()));

    await here.add('Sam Lee', { hourlyCost: '11' });
    await here.add('Sam Lee', { hourlyCost: '12' });
    expect(await here.upload(await exported())).toEqual({ created: 0, updated: 0, unchanged: 9 });
  },
);

test.each(['fr', 'en'])('the templates in %s import as they are', async (language) => {
  const { firm, api } = await setUp();
  for (const kind of ['people', 'clients', 'sites', 'shifts']) {
    const { bytes } = await api(importRoutes.template, { query: { kind, language } });
    const { columns, ...outcome } = await importer(firm.admin, kind).save(bytes);
    expect(outcome).toMatchObject({ saved: true, created: 1 });
    expect(columns.filter(({ field }) => !field)).toEqual([]);
  }
});

test.each([
  'First name,Last name,E-mail\n,Lecœur,eloise@example.test',
  'First name,E-mail\nÉloïse,eloise@example.test',
])('half a name does not replace the whole one: %j', async (file) => {
  const { add, upload } = await setUp();
  await add('Éloïse Lecœur', { email: 'eloise@example.test' });

  expect(await upload(file)).toEqual({ created: 0, updated: 0, unchanged: 1 });
});

test('a row that fills only unused columns is left out, and listed', async () => {
  const { review } = await setUp();

  expect(await review('Line,Name,Checked\n1,Ana Lima,TRUE\n2,,FALSE')).toMatchObject({
    created: 1,
    errors: [],
    skippedRows: [3],
  });
});

test.each(['#REF!', '#DIV/0!', '#NOM?', '#####'])(
  'the spreadsheet error %s is not saved as a payroll number',
  async (text) => {
    const { errors } = await setUp();

    expect(await errors(`Name,Payroll number\nAna Lima,${text}`)).toEqual([
      [2, 'Payroll number', 'import_formula_error'],
    ]);
  },
);
