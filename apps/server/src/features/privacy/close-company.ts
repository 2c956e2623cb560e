import { ApiError } from '@timesheet/core/api/error';
import type { Closure } from '@timesheet/core/api/privacy';
import { titleKey } from '@timesheet/core/imports/text';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../../http/context';
import { enqueue, type Job } from '../../jobs/job';
import { assertOwnPassword } from '../accounts/passwords';
import { companyTables } from './catalogue';
import { tablesWhere } from './tables';

/**
 * Until a table is vacuumed, the foreign-key check for each row of its parent rescans its deleted
 * rows. Above this count that quadratic cost exceeds a vacuum's.
 */
const VACUUM_ABOVE_ROW_COUNT = 50_000;

/** Follows the catalogue, so it misses no table. A transaction each lets a retry go on where it stopped. */
export const eraseCompany: Job<{ companyId: string }> = {
  name: 'erase_company',
  async run({ database }, { companyId }) {
    for (const { name } of await database.acrossCompanies(companyTables)) {
      const owner = sql.ref(name === 'companies' ? 'id' : 'company_id');
      const { numAffectedRows } = await database.acrossCompanies((db) =>
        sql`DELETE FROM ${sql.table(name)} WHERE ${owner} = ${companyId}`.execute(db),
      );
      if (Number(numAffectedRows) > VACUUM_ABOVE_ROW_COUNT) {
        // Truncating would take a lock that blocks the other companies.
        await database.systemPool.query(
          `VACUUM (INDEX_CLEANUP ON, TRUNCATE OFF) ${pg.escapeIdentifier(name)}`,
        );
      }
    }
  },
};

/** Shuts every way in at once. Erasing years of records takes longer, and follows as a job. */
export async function closeCompany(
  ctx: Context,
  { companyName, currentPassword }: Closure,
): Promise<void> {
  const { db, company, now } = ctx;
  if (titleKey(companyName) !== titleKey(company.name))
    throw new ApiError('wrong_company_name', { field: 'companyName' });
  await assertOwnPassword(ctx, currentPassword);

  const everyone = await db
    .updateTable('users')
    .set({ deactivatedAt: now, email: null, signInName: null, passwordHash: null })
    .returning('id')
    .execute();
  for (const table of [...tablesWhere(({ secret }) => secret), 'kiosks']) {
    await sql`DELETE FROM ${sql.table(table)}`.execute(db);
  }
  await enqueue(db, eraseCompany, [{ companyId: company.id }]);
  ctx.announce('account', { userIds: everyone.map(({ id }) => id) });
}
