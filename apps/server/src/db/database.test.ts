import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../test/support/firm';
import { startTestServer } from '../../../../test/support/server';
import { openDatabase } from './database';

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

test('a table of company data without row-level security stops the start-up', async () => {
  await server.database.systemPool.query('CREATE TABLE careless (company_id uuid)');
  await expect(openDatabase(server.databaseUrl)).rejects.toThrow('not active on careless');
});
