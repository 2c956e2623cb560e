import type { Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import type { Db } from '../../db/transaction';
import { anonymiseInStatements } from '../billing/anonymise';
import { anonymiseInPayroll } from '../payroll/frozen-sheets';
import { tablesWhere } from './tables';

interface Leaver {
  companyId: string;
  id: string;
  formerName: string;
  name: string;
  /** Stands in for each of their messages. */
  removedText: string;
  now: Instant;
}

const NOTE_FACTS = '$.facts[*] ? (@.type == "note")';

/** Notes and reasons can say anything about a person. Times, minutes and amounts stay. */
async function scrubWork(db: Db, { companyId, id }: Leaver): Promise<void> {
  const theirs = sql<boolean>`company_id = ${companyId} AND user_id = ${id}`;
  await db
    .updateTable('timeEntries')
    .set({
      note: null,
      inPosition: null,
      outPosition: null,
      rejectReason: sql`left(reject_reason, 0)`,
    })
    .where(theirs)
    .execute();
  await db.updateTable('absences').set({ note: '', declineReason: '' }).where(theirs).execute();
  await db.updateTable('shifts').set({ note: '' }).where(theirs).execute();
  await sql`
    UPDATE shifts SET pending_values = pending_values || '{"note": ""}'
    WHERE company_id = ${companyId} AND pending = 'changed' AND pending_values ->> 'userId' = ${id}`.execute(
    db,
  );
  await sql`UPDATE events SET change = change || '{"reason": ""}' WHERE ${theirs} AND change ? 'reason'`.execute(
    db,
  );
  await sql`
    UPDATE events
    SET change = jsonb_set(change, '{facts}', jsonb_path_query_array(change, '$.facts[*] ? (@.type != "note")'))
    WHERE ${theirs} AND change @? ${NOTE_FACTS}::jsonpath`.execute(db);
}

async function scrubConversations(
  db: Db,
  { companyId, id, formerName, name, removedText }: Leaver,
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ body: removedText, attachment: null, attachmentType: null })
    .where((eb) => eb.and({ companyId, senderId: id }))
    .execute();
  // Other people's notices hold the name alone, with no id.
  await sql`
    UPDATE notices SET content = content || (
      SELECT jsonb_object_agg(key, ${name}::text) FROM jsonb_each_text(content)
      WHERE key IN ('userName', 'byName') AND value = ${formerName})
    WHERE company_id = ${companyId} AND ${formerName} IN (content ->> 'userName', content ->> 'byName')`.execute(
    db,
  );
}

/** Rewrites history, so it takes a system connection. That sees every company: each step names its own. */
export async function scrubPerson(systemDb: Db, leaver: Leaver): Promise<void> {
  const { companyId, id, name, now } = leaver;
  await systemDb
    .updateTable('users')
    .set({
      name,
      anonymisedAt: now,
      email: null,
      signInName: null,
      passwordHash: null,
      phone: null,
      payrollNumber: null,
    })
    .where((eb) => eb.and({ companyId, id }))
    .execute();
  for (const table of tablesWhere(({ onAnonymising }) => onAnonymising === 'delete')) {
    await sql`DELETE FROM ${sql.table(table)} WHERE company_id = ${companyId} AND user_id = ${id}`.execute(
      systemDb,
    );
  }
  for (const scrub of [scrubWork, scrubConversations, anonymiseInPayroll, anonymiseInStatements]) {
    await scrub(systemDb, leaver);
  }
}
