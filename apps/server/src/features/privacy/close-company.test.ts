import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { startTestServer } from '../../../../../test/support/server';
import { eraseCompany } from './close-company';

const server = await startTestServer();

test('erasing a company vacuums only the tables from which it deleted many rows', async () => {
  const firm = await createFirm(server);
  await firm.inDatabase((db) =>
    sql`
      INSERT INTO notices (user_id, sent_at, content)
      SELECT ${firm.admin.id}, ${server.clock.now}, '{}' FROM generate_series(1, 60000)`.execute(
      db,
    ),
  );

  await eraseCompany.run(server, { companyId: firm.id });

  const { rows } = await server.database.systemPool.query(
    'SELECT relname FROM pg_stat_user_tables WHERE vacuum_count > 0',
  );
  expect(rows).toEqual([{ relname: 'notices' }]);
});
