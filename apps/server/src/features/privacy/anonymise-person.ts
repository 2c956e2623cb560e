import { ApiError } from '@timesheet/core/api/error';
import { privacyRoutes } from '@timesheet/core/api/privacy';
import type { PasswordProof } from '@timesheet/core/api/security';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { lockPeople, takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { assertOwnPassword } from '../accounts/passwords';
import { entryIsLocked } from '../entries/entry-rows';
import { getPerson } from '../people/read-people';
import { scrubPerson } from './scrub-person';

const WORDS = {
  en: { someone: 'Former employee', removedText: '[message erased]' },
  fr: { someone: 'Ancien salarié', removedText: '[message effacé]' },
};

async function hasUndecidedHours(db: Db, userId: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM time_entries WHERE user_id = ${userId} AND status IN ('open', 'submitted')
    LIMIT 1`.execute(db);
  return rows.length > 0;
}

/**
 * Without a name or a payroll number such hours could not be paid, and their period's payroll file
 * would be refused. Hours from before the company's first pay period do not count.
 */
async function hasUnexportedHours(db: Db, userId: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM time_entries
    WHERE user_id = ${userId} AND status = 'validated' AND NOT ${entryIsLocked}
      AND work_date >= (SELECT min(start_date) FROM pay_periods)
    UNION ALL SELECT FROM pay_sheets JOIN pay_periods ON pay_periods.id = period_id
    WHERE user_id = ${userId} AND exported_at IS NULL
    LIMIT 1`.execute(db);
  return rows.length > 0;
}

export async function anonymisePerson(
  ctx: Context,
  id: string,
  proof: PasswordProof,
): Promise<void> {
  const { actor, company, now, services } = ctx;
  // A period being locked, or a statement being issued, would commit the name after the scrub.
  await takeTurn(ctx.db, 'payroll');
  await takeTurn(ctx.db, 'statements');
  await lockPeople(ctx.db, [id]);
  const person = await getPerson(ctx, id);
  if (person.anonymised) throw new ApiError('person_anonymised');
  if (person.active) throw new ApiError('person_still_active');
  if (await hasUndecidedHours(ctx.db, id)) throw new ApiError('person_has_waiting_hours');
  if (await hasUnexportedHours(ctx.db, id)) throw new ApiError('person_has_unpaid_hours');
  await assertOwnPassword(ctx, proof.currentPassword);

  const { someone, removedText } = WORDS[actor.language];
  // The tag keeps two of them apart in a report.
  const name = `${someone} ${id.slice(0, 6).toUpperCase()}`;
  await services.database.acrossCompanies(async (db) => {
    await sql`SELECT set_config('app.company', ${company.id}, true)`.execute(db);
    await scrubPerson(db, {
      companyId: company.id,
      id,
      formerName: person.name,
      name,
      removedText,
      now,
    });
    await recordEvents({ db, now, actor }, [{ userId: id, change: { type: 'person.anonymised' } }]);
  });
  for (const topic of privacyRoutes.anonymise.topics) ctx.announce(topic);
}
