import { ApiError, notFound } from '@timesheet/core/api/error';
import type { Page, PageRequest } from '@timesheet/core/api/paging';
import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import type { Rulebook } from '@timesheet/core/labour/rulebook';
import type { PeriodDates } from '@timesheet/core/payroll/periods';
import { sql, type SelectQueryBuilder } from 'kysely';
import { takeTurn } from '../../db/locks';
import { paginate } from '../../db/paginate';
import type { DB } from '../../db/schema.generated';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { loadRulebook, type Books } from '../labour/rulebook';

function selectPeriods(db: Db): SelectQueryBuilder<DB, 'payPeriods', PayPeriod> {
  return db
    .selectFrom('payPeriods')
    .select(['id', 'startDate as start', 'endDate as end', 'lockedAt', 'exportedAt', 'totals'])
    .select(sql<boolean>`locked_at IS NOT NULL`.as('locked'))
    .select(
      sql<string | null>`(SELECT name FROM users WHERE users.id = locked_by)`.as('lockedByName'),
    );
}

export function listPeriods(db: Db, page: PageRequest): Promise<Page<PayPeriod>> {
  return paginate(selectPeriods(db), [['startDate', 'start', 'date']], { ...page, order: 'desc' });
}

export async function getPeriod(db: Db, id: string): Promise<PayPeriod> {
  return (await selectPeriods(db).where('id', '=', id).executeTakeFirst()) ?? notFound();
}

/** The rules that a locked period froze, or else today's. */
export async function rulebookOf(ctx: Books, { id }: PayPeriod): Promise<Rulebook> {
  const period = await ctx.db
    .selectFrom('payPeriods')
    .select('rulebook')
    .where('id', '=', id)
    .executeTakeFirst();
  return period?.rulebook ?? loadRulebook(ctx);
}

/** Reads a period in order to change it. Periods depend on each other, so a company changes one at a time. */
export async function takePeriod(db: Db, id: string): Promise<PayPeriod> {
  await takeTurn(db, 'payroll');
  return getPeriod(db, id);
}

export async function takeOpenPeriod(db: Db, id: string): Promise<PayPeriod> {
  const period = await takePeriod(db, id);
  if (period.locked) throw new ApiError('period_locked');
  return period;
}

export async function createPeriod(
  { db, announce }: Context,
  { start, end }: PeriodDates,
): Promise<PayPeriod> {
  await takeTurn(db, 'payroll');
  const { id } = await db
    .insertInto('payPeriods')
    .values({ startDate: start, endDate: end })
    .returning('id')
    .executeTakeFirstOrThrow();
  announce('payPeriods');
  return getPeriod(db, id);
}

export async function removePeriod({ db, announce }: Context, id: string): Promise<void> {
  await takeOpenPeriod(db, id);
  await db.deleteFrom('payPeriods').where('id', '=', id).execute();
  announce('payPeriods');
}
