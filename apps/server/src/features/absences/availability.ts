import type { availabilityRoutes, DayLimit } from '@timesheet/core/api/availability';
import type { RouteOutput } from '@timesheet/core/api/route';
import { jsonb } from '../../db/expressions';
import type { Context } from '../../http/context';
import { findOwnPerson } from './scope';

type Availability = RouteOutput<typeof availabilityRoutes.get>;

export async function getAvailability(ctx: Context, userId: string): Promise<Availability> {
  const { contractMin } = await findOwnPerson(ctx, userId);
  const row = await ctx.db
    .selectFrom('availabilities')
    .select('limits')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { limits: row?.limits ?? [], contractMin };
}

export async function setAvailability(
  ctx: Context,
  userId: string,
  limits: DayLimit[],
): Promise<Availability> {
  const { contractMin } = await findOwnPerson(ctx, userId);
  await ctx.db
    .insertInto('availabilities')
    .values({ userId, limits: jsonb(limits) })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'userId']).doUpdateSet({ limits: jsonb(limits) }),
    )
    .execute();
  ctx.announce('absences', { userIds: [userId] });
  return { limits, contractMin };
}
