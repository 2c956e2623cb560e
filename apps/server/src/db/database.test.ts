import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { startTestServer } from '../../../../test/support/server';
import { readInBatches } from './cursor';
import { openDatabase } from './database';
import { prepare } from './prepare';

const server = await startTestServer();
const [firm, other] = [await createFirm(server), await createFirm(server)];

test('a transaction neither reads nor writes another company’s rows', async () => {
  expect(await firm.inDatabase((db) => db.selectFrom('sites').select('id').execute())).toEqual([
    { id: firm.site.id },
  ]);
  const intrusion = firm.inDatabase((db) =>
    db.insertInto('clients').values({ companyId: other.id, name: 'X' }).execute(),
  );
  await expect(intrusion).rejects.toThrow('row-level security');
});

test('the company is an index condition although queries do not name it', async () => {
  const { rows } = await firm.inDatabase(async (db) => {
    await sql`SET LOCAL enable_seqscan = off`.execute(db);
    return sql`EXPLAIN SELECT FROM clients WHERE id = ${firm.id}`.execute(db);
  });
  expect(JSON.stringify(rows)).toMatch(/Index Cond: \(\(company_id =/);
});

test('entries cannot be deleted, nor history rewritten', async () => {
  await firm.punch(firm.admin, { clockIn: '2027-01-11T09:00:00Z' });
  for (const statement of [
    'DELETE FROM time_entries',
    'DELETE FROM events',
    'UPDATE events SET at = now()',
  ]) {
    await expect(firm.inDatabase((db) => sql.raw(statement).execute(db))).rejects.toThrow(
      'is not allowed',
    );
  }
});

test('a query builder is useless once its transaction has ended', async () => {
  const { db } = await firm.inDatabase((open) => Promise.resolve({ db: open }));
  await expect(db.selectFrom('sites').selectAll().execute()).rejects.toThrow('had ended');
});

test('a swallowed error is not reported as a commit', async () => {
  const work = firm.inDatabase((db) => sql`SELECT 1 / 0`.execute(db).catch(() => null));
  await expect(work).rejects.toThrow('rolled back');
});

const divide = prepare((db, { divisor }: { divisor: number }) =>
  db.selectNoFrom(sql<number>`10 / ${divisor}::int`.as('quotient')),
);

test('prepared queries started together run in call order', async () => {
  const writeSetting = prepare((db, { value }: { value: string }) =>
    db.selectNoFrom(sql`set_config('app.test', ${value}, true)`.as('value')),
  );
  const readSetting = prepare((db) =>
    db.selectNoFrom(sql`current_setting('app.test')`.as('settingValue')),
  );
  const [, rows] = await firm.inDatabase((db) =>
    Promise.all([
      writeSetting(db, { value: 'first' }),
      readSetting(db, {}),
      writeSetting(db, { value: 'second' }),
    ]),
  );
  expect(rows).toEqual([{ settingValue: 'first' }]);
});

test('a query pipelined behind a failed one reports the original error', async () => {
  const work = firm.inDatabase((db) =>
    Promise.all([divide(db, { divisor: 0 }).catch(() => null), divide(db, { divisor: 2 })]),
  );
  await expect(work).rejects.toThrow('division by zero');
});

test('a query first prepared in a failed transaction works afterwards', async () => {
  const selectOne = prepare((db) => db.selectNoFrom(sql`1`.as('one')));
  const rows = await firm.inDatabase(async (db) => {
    await sql`SAVEPOINT before_failure`.execute(db);
    await Promise.allSettled([divide(db, { divisor: 0 }), selectOne(db, {}), selectOne(db, {})]);
    await sql`ROLLBACK TO before_failure`.execute(db);
    return selectOne(db, {});
  });
  expect(rows).toEqual([{ one: 1 }]);
});

test.each([
  { rowCount: 0, expectedSizes: [] },
  { rowCount: 1000, expectedSizes: [1000] },
  { rowCount: 2001, expectedSizes: [1000, 1000, 1] },
])('a cursor reads $rowCount rows in batches', async ({ rowCount, expectedSizes }) => {
  const batchSizes: number[] = [];
  await firm.inDatabase(async (db) => {
    const query = db.selectFrom(sql`generate_series(1, ${rowCount}::int)`.as('series')).selectAll();
    for await (const batch of readInBatches(db, query)) batchSizes.push(batch.length);
  });
  expect(batchSizes).toEqual(expectedSizes);
});

test('a table of company data without row-level security stops the start-up', async () => {
  await server.database.systemPool.query('CREATE TABLE careless (company_id uuid)');
  await expect(openDatabase(server.databaseUrl)).rejects.toThrow('not active on careless');
});
