import { ApiError, notFound } from '@timesheet/core/api/error';
import type { NewCorrection, PayPeriod } from '@timesheet/core/api/pay-periods';
import type { Hours } from '@timesheet/core/payroll/pay-lines';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';
import { hourlyCostOn } from '../rates/rate-on';
import { takeOpenPeriod } from './periods';

/** Each is priced at the rate of the date that it corrects. */
export function readCorrections(
  db: Db,
  periodId: string,
  userIds: string[],
): Promise<(NewCorrection & Hours & { id: string })[]> {
  return db
    .selectFrom('payCorrections')
    .select(['id', 'userId', 'date', 'category', 'minutes', 'reason'])
    .select(
      hourlyCostOn(sql.ref('payCorrections.date'), sql.ref('payCorrections.userId')).as(
        'hourlyCost',
      ),
    )
    .where('periodId', '=', periodId)
    .where(isAnyOf('userId', userIds))
    .orderBy('id')
    .execute();
}

/** As with validation, only an admin decides on their own hours. */
function assertNotOwn({ actor }: Context, { userId }: { userId: string }): void {
  if (userId === actor.id && actor.role !== 'admin')
    throw new ApiError('own_adjustment', { field: 'userId' });
}

async function trace(
  ctx: Context,
  { start, end }: PayPeriod,
  { userId, date, minutes, reason }: Pick<NewCorrection, 'userId' | 'date' | 'minutes' | 'reason'>,
): Promise<void> {
  await recordEvents(ctx, [
    { userId, change: { type: 'period.corrected', start, end, minutes, reason } },
  ]);
  const news = { byName: ctx.actor.name, workDate: date, minutes, reason };
  await notify(ctx, [{ userId, content: { kind: 'hours_adjusted', ...news } }]);
  ctx.announce('payPeriods');
}

export async function addCorrection(
  ctx: Context,
  periodId: string,
  correction: NewCorrection,
): Promise<{ id: string }> {
  const { db } = ctx;
  const period = await takeOpenPeriod(db, periodId);
  const staff = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', correction.userId)
    .where('role', '<>', 'client');
  if (!(await staff.executeTakeFirst())) notFound('userId');
  assertNotOwn(ctx, correction);
  if (correction.date > period.end) throw new ApiError('after_period', { field: 'date' });

  await trace(ctx, period, correction);
  return db
    .insertInto('payCorrections')
    .values({ ...correction, periodId })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function removeCorrection(ctx: Context, periodId: string, id: string): Promise<void> {
  const period = await takeOpenPeriod(ctx.db, periodId);
  const removal = ctx.db
    .deleteFrom('payCorrections')
    .where('id', '=', id)
    .where('periodId', '=', periodId)
    .returningAll();
  const removed = (await removal.executeTakeFirst()) ?? notFound();
  assertNotOwn(ctx, removed);
  await trace(ctx, period, { ...removed, minutes: -removed.minutes });
}
