import { CompanyChanges, type Company } from '@timesheet/core/api/company';
import { ApiError } from '@timesheet/core/api/error';
import { PAYROLL } from '@timesheet/core/roles';
import { sql } from 'kysely';
import * as v from 'valibot';
import { recordEvents } from '../../db/events';
import { lockPrices } from '../../db/locks';
import { COMPANY_COLUMNS, type Context } from '../../http/context';
import { getAccount } from '../accounts/read-account';
import { repriceEntries } from '../rates/reprice-entries';

const SETTINGS = v.keyof(CompanyChanges).options;

/** Nothing is converted: this is for putting a wrong first choice right. */
async function changeCurrency(ctx: Context, currency: string): Promise<void> {
  await lockPrices(ctx.db);
  const validated = ctx.db
    .selectFrom('timeEntries')
    .select('id')
    .where('status', '=', 'validated')
    .limit(1);
  if (await validated.executeTakeFirst())
    throw new ApiError('currency_in_use', { field: 'currency' });
  await repriceEntries({ ...ctx, company: { ...ctx.company, currency } }, sql`true`);
}

async function requireTwoStep(ctx: Context): Promise<void> {
  const { twoStepEnabled } = await getAccount(ctx, ctx.actor.id);
  if (!twoStepEnabled) throw new ApiError('own_two_step_first', { field: 'twoStepRequired' });
  const concerned = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('role', 'in', PAYROLL)
    .execute();
  ctx.announce('account', { userIds: concerned.map(({ id }) => id) });
}

export async function updateCompany(ctx: Context, changes: CompanyChanges): Promise<Company> {
  const { db, company } = ctx;
  const changed = SETTINGS.flatMap((setting) => {
    const value = changes[setting] ?? company[setting];
    return value === company[setting] ? [] : { setting, value };
  });
  if (changed.length === 0) return company;
  if (changes.currency && changes.currency !== company.currency)
    await changeCurrency(ctx, changes.currency);
  if (changes.twoStepRequired && !company.twoStepRequired) await requireTwoStep(ctx);

  await recordEvents(
    ctx,
    changed.map((change) => ({ change: { type: 'company.changed', ...change } })),
  );
  ctx.announce('company');
  return db
    .updateTable('companies')
    .set(changes)
    .returning(COMPANY_COLUMNS)
    .executeTakeFirstOrThrow();
}
