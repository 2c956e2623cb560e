import { once } from 'node:events';
import { get } from 'node:http';
import { accountRoutes } from '@timesheet/core/api/accounts';
import { dashboardRoutes } from '@timesheet/core/api/dashboard';
import { decisionRoutes } from '@timesheet/core/api/decisions';
import { entryRoutes } from '@timesheet/core/api/entries';
import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { peopleRoutes } from '@timesheet/core/api/people';
import { privacyRoutes } from '@timesheet/core/api/privacy';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { COMPANY_NAME, emailOf, PASSWORD } from '../../../../../dev/demo/cast';
import { seedDemo } from '../../../../../dev/demo/seed';
import { problemOf, realAccounts } from '../../../../../test/support/accounts';
import { createFirm } from '../../../../../test/support/firm';
import { importer } from '../../../../../test/support/imports';
import { copyTemplate, NOW, startTestServer } from '../../../../../test/support/server';
import { openDatabase } from '../../db/database';
import { companyTables } from './catalogue';
import { TABLE_POLICIES } from './tables';

// The demo uses every feature, so these tests meet each new table with real rows in it.
const databaseUrl = await copyTemplate();
const database = await openDatabase(databaseUrl);
const companyId = await seedDemo(database, NOW).finally(() => database.close());
const server = await startTestServer({ databaseUrl });
const { signIn } = realAccounts(server);
const admin = await signIn(emailOf('claire'), { password: PASSWORD });
const amira = await signIn(emailOf('amira'), { password: PASSWORD });
const neighbour = await createFirm(server, { name: 'Next Door Ltd' });
await neighbour.addPerson('employee', { name: amira.user.name });
const tables = await server.database.acrossCompanies(companyTables);

const inDemo = (work) => server.database.inCompany(companyId, work);
const PRIVATE_WORDS = 'between the two of us';
await inDemo((db) =>
  sql`
    UPDATE messages SET body = ${PRIVATE_WORDS}, attachment = 'photo', attachment_type = 'image/png'
    WHERE sender_id = ${amira.user.id}
      AND thread_id NOT IN (SELECT thread_id FROM thread_members WHERE user_id = ${admin.user.id})`.execute(
    db,
  ),
);

/** A company's rows, as text by table. */
const dump = (id) =>
  server.database.inCompany(id, async (db) => {
    const texts = {};
    for (const { name } of tables) {
      const { rows } =
        await sql`SELECT each::text AS line FROM ${sql.table(name)} AS each ORDER BY 1`.execute(db);
      if (rows.length > 0) texts[name] = rows.map(({ line }) => line).join('\n');
    }
    return texts;
  });

const unzip = ({ bytes }) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name,
      Buffer.from(content).toString(),
    ]),
  );
const rowsOf = (csv) => parse(csv, { columns: true, bom: true });
const holding = (texts, pattern) => Object.keys(texts).filter((name) => texts[name].match(pattern));

test('every table has a policy in tables.ts, which says what archives and anonymising do with it', async () => {
  expect(Object.keys(TABLE_POLICIES).sort()).toEqual(tables.map(({ name }) => name).sort());

  const { rows } = await inDemo((db) =>
    sql`SELECT tablename FROM pg_tables WHERE schemaname = current_schema()`.execute(db),
  );
  const ofNoCompany = rows
    .map(({ tablename }) => tablename)
    .filter((name) => !TABLE_POLICIES[name] && !name.includes('migration'));
  expect(ofNoCompany).toEqual(['throttles']);
});

test('the company’s archive holds every row, but no secret, no one else’s conversation and no other company', async () => {
  const files = unzip(await admin.api(privacyRoutes.companyArchive));
  for (const { name } of tables) {
    const { secret, derived, companyRows } = TABLE_POLICIES[name];
    if (companyRows) continue;
    const {
      rows: [{ count }],
    } = await inDemo((db) => sql`SELECT count(*) FROM ${sql.table(name)}`.execute(db));
    const file = files[`tables/${name}.csv`];
    expect(file && rowsOf(file).length, name).toBe(secret || derived ? undefined : count);
  }
  expect(rowsOf(files['tables/messages.csv'])).not.toEqual([]);
  expect(holding(files, /\$argon2|_hash|secret/)).toEqual([]);
  expect(
    holding(files, new RegExp(`${PRIVATE_WORDS}|^photo$|Next Door|${neighbour.admin.id}`)),
  ).toEqual([]);
  for (const kind of ['people', 'sites', 'clients']) {
    expect(await importer(admin, kind).upload(files[`lists/${kind}.csv`])).toMatchObject({
      created: 0,
      updated: 0,
    });
  }
});

test('a person’s own data holds their hours and messages, and no cost, draft or colleague', async () => {
  const files = unzip(await amira.api(privacyRoutes.ownArchive));
  const { items } = await amira.api(entryRoutes.list, {
    query: { from: '2026-11-01', to: '2027-01-31', limit: 5000 },
  });
  expect(
    rowsOf(files['tables/time_entries.csv'])
      .map(({ id }) => id)
      .sort(),
  ).toEqual(items.map(({ id }) => id).sort());
  expect(rowsOf(files['tables/users.csv'])).toMatchObject([{ email: emailOf('amira') }]);
  expect(holding(files, PRIVATE_WORDS)).toEqual(['tables/messages.csv']);
  expect(holding(files, /^photo$/)[0]).toMatch(/^attachments\/.*\.png$/);
  expect(holding(files, /\$argon2|_hash|cost|bill_?rate|rate\.changed|,planned\r/i)).toEqual([]);
  expect(holding(files, emailOf('claire'))).toEqual([]);
});

test('more dropped archives than there are connections do not hold up the next download', async () => {
  const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const headers = { authorization: `Bearer ${admin.token}` };
  for (let dropped = 0; dropped < 6; dropped++) {
    const [response] = await once(
      get(url + privacyRoutes.companyArchive.path, { headers }),
      'response',
    );
    expect(response.statusCode).toBe(200);
    response.destroy();
  }
  expect(unzip(await admin.api(privacyRoutes.ownArchive))).toHaveProperty(['README.txt']);
});

test.each(['amira', 'paul'])(
  'anonymising %s leaves no trace of them in any table, and every total as it was',
  async (key) => {
    const { api } = admin;
    const {
      items: [person],
    } = await api(peopleRoutes.list, { query: { search: emailOf(key) } });
    const anonymise = (currentPassword = PASSWORD) =>
      problemOf(api(privacyRoutes.anonymise, { params: person, body: { currentPassword } }));
    const range = { from: '2026-11-01', to: '2027-01-31' };
    const [{ siteId }] = (await api(entryRoutes.list, { query: range })).items;
    const own = await signIn(emailOf(key), { password: PASSWORD });
    await own.api(entryRoutes.punch, {
      params: { id: crypto.randomUUID() },
      body: {
        siteId,
        clockIn: '2027-01-14T02:00:00Z',
        clockOut: '2027-01-14T02:30:00Z',
        inLat: 12.345678,
        inLng: 4,
        note: 'Left for a biopsy',
      },
    });

    expect(await anonymise()).toBe('person_still_active');
    await api(peopleRoutes.update, { params: person, body: { active: false } });
    expect(await anonymise()).toBe('person_has_waiting_hours');
    for (const entry of (
      await api(entryRoutes.list, { query: { ...range, userId: person.id, status: 'submitted' } })
    ).items) {
      await api(decisionRoutes.reject, {
        params: entry,
        body: { version: entry.version, reason: 'At the biopsy' },
      });
    }
    for (const params of (await api(payPeriodRoutes.list, { query: {} })).items) {
      await api(payPeriodRoutes.lock, { params, body: { carry: true } });
      await api(payExportRoutes.csv, { params, query: {} });
    }
    expect(await anonymise('not the password')).toBe('wrong_password');

    const totals = async () => {
      const { workedMin, actualCost, plannedMin, forecastCost } = await api(
        dashboardRoutes.totals,
        { query: range },
      );
      const paid = await inDemo((db) =>
        db
          .selectFrom('paySheets')
          .select('figures')
          .orderBy('periodId')
          .orderBy('userId')
          .execute(),
      );
      return { workedMin, actualCost, plannedMin, forecastCost, paid };
    };
    const traces = new RegExp(
      [
        person.name,
        `\\b${person.email}`,
        person.phone.slice(1),
        'biopsy',
        '12\\.345678',
        PRIVATE_WORDS,
      ].join('|'),
      'i',
    );
    const [before, nextDoor] = [await totals(), await dump(neighbour.id)];
    expect(holding(await dump(companyId), traces)).toEqual(
      expect.arrayContaining(['users', 'time_entries', 'events']),
    );

    expect(await anonymise()).toBe('accepted');
    expect(holding(await dump(companyId), traces)).toEqual([]);
    expect(await totals()).toEqual(before);
    expect(await dump(neighbour.id)).toEqual(nextDoor);
    expect(await problemOf(own.api(accountRoutes.session))).toBe('unauthenticated');
    expect(
      await problemOf(api(peopleRoutes.update, { params: person, body: { active: true } })),
    ).toBe('person_anonymised');
  },
);

test('closing the company shuts everyone out at once, then erases every row of its own and no other', async () => {
  const close = (companyName, currentPassword) =>
    problemOf(admin.api(privacyRoutes.closeCompany, { body: { companyName, currentPassword } }));
  const nextDoor = await dump(neighbour.id);
  expect(await close('Another name', PASSWORD)).toBe('wrong_company_name');
  expect(await close(COMPANY_NAME, 'not the password')).toBe('wrong_password');

  expect(await close(COMPANY_NAME, PASSWORD)).toBe('accepted');
  expect(await problemOf(admin.api(accountRoutes.session))).toBe('unauthenticated');
  await expect(signIn(emailOf('claire'), { password: PASSWORD })).rejects.toMatchObject({
    status: 401,
  });
  await expect.poll(async () => Object.keys(await dump(companyId)), { interval: 500 }).toEqual([]);
  expect(await dump(neighbour.id)).toEqual(nextDoor);
});
