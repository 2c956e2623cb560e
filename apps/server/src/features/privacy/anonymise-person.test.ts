import { peopleRoutes } from '@timesheet/core/api/people';
import { privacyRoutes } from '@timesheet/core/api/privacy';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runSql } from '../../../../../dev/database';
import { givePasswords, PASSWORD } from '../../../../../test/support/accounts';
import { createPayrollFirm } from '../../../../../test/support/payroll';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

const listBlockedSessions = () =>
  runSql(
    server.databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

test('a period that is locked while someone is anonymised does not keep their name', async () => {
  const firm = await createPayrollFirm(server);
  await givePasswords(firm);
  const ann = await firm.hire('Ann Lee');
  await firm.validated(ann, '2026-06-01 09:00 17:00');
  await firm.admin.api(peopleRoutes.update, { params: ann, body: { active: false } });
  const june = await firm.period('2026-06-01', '2026-06-30');

  // The table lock pauses the period lock between reading the name and writing the sheet.
  const requests = await firm.inDatabase(async (db) => {
    await sql`LOCK pay_sheets IN SHARE MODE`.execute(db);
    const locking = firm.lock(june);
    await expect.poll(listBlockedSessions).toHaveLength(1);
    const anonymising = firm.admin.api(privacyRoutes.anonymise, {
      params: ann,
      body: { currentPassword: PASSWORD },
    });
    await expect.poll(listBlockedSessions).toHaveLength(2);
    return [locking, anonymising];
  });
  await Promise.all(requests);

  expect(await firm.rows(june)).toMatchObject([
    { employee: expect.stringMatching(/^Former employee/) },
  ]);
});
