import { peopleRoutes } from '@timesheet/core/api/people';
import { privacyRoutes } from '@timesheet/core/api/privacy';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runSql } from '../../../../../dev/database';
import { givePasswords, PASSWORD, problemOf } from '../../../../../test/support/accounts';
import { createPayrollFirm } from '../../../../../test/support/payroll';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();

/** Ann worked a day in June, which Max validated. Both have left. */
async function createFirmWithLeavers() {
  const firm = await createPayrollFirm(server);
  await givePasswords(firm);
  const ann = await firm.hire('Ann Lee');
  const max = await firm.addPerson('manager', { name: 'Max Roy' });
  await firm.validate(await firm.submitted(ann, '2026-06-01 09:00 17:00'), max);
  for (const params of [ann, max]) {
    await firm.admin.api(peopleRoutes.update, { params, body: { active: false } });
  }
  const anonymise = (params) =>
    firm.admin.api(privacyRoutes.anonymise, { params, body: { currentPassword: PASSWORD } });
  return { firm, ann, max, anonymise };
}

const listBlockedSessions = () =>
  runSql(
    server.databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

test('anonymising is refused until the person’s hours are locked and exported', async () => {
  const { firm, ann, anonymise } = await createFirmWithLeavers();
  const june = await firm.period('2026-06-01', '2026-06-30');
  expect(await problemOf(anonymise(ann))).toBe('person_has_unpaid_hours');

  await firm.lock(june);
  expect(await problemOf(anonymise(ann))).toBe('person_has_unpaid_hours');

  await firm.csv(june);
  expect(await problemOf(anonymise(ann))).toBe('accepted');
});

test('hours from before the first pay period do not prevent anonymising', async () => {
  const { firm, ann, anonymise } = await createFirmWithLeavers();
  await firm.period('2026-07-01', '2026-07-31');
  expect(await problemOf(anonymise(ann))).toBe('accepted');
});

test('a period that is locked while its validator is anonymised does not keep their name', async () => {
  const { firm, max, anonymise } = await createFirmWithLeavers();
  const june = await firm.period('2026-06-01', '2026-06-30');

  // The table lock pauses the period lock between reading the name and writing the sheet.
  const requests = await firm.inDatabase(async (db) => {
    await sql`LOCK pay_sheets IN SHARE MODE`.execute(db);
    const locking = firm.lock(june);
    await expect.poll(listBlockedSessions).toHaveLength(1);
    const anonymising = anonymise(max);
    await expect.poll(listBlockedSessions).toHaveLength(2);
    return [locking, anonymising];
  });
  await Promise.all(requests);

  const csv = await firm.csv(june, { layout: 'detail' });
  expect(csv).toContain('Former employee');
  expect(csv).not.toContain(max.name);
});
