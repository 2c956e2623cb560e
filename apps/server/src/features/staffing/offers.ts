import { ApiError, notFound } from '@timesheet/core/api/error';
import type { PlanShift } from '@timesheet/core/api/plan';
import type { ShiftLine } from '@timesheet/core/api/plan-notices';
import type { Offer } from '@timesheet/core/api/staffing';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { editOf } from '@timesheet/core/shifts/edits';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';
import { readSavedShift, selectShifts } from '../shifts/read-shifts';
import { saveOne, takeShift } from '../shifts/save-one';
import { lockPlan } from '../shifts/save-shifts';
import { siteScope } from '../sites/scope';

export function toLine({ start, end, timeZone, siteName }: ShiftLine): ShiftLine {
  return { start, end, timeZone, siteName };
}

export async function listOffers({ db, actor, now }: Context): Promise<Offer[]> {
  const plansThere = hasRole(actor, PLANNERS) ? siteScope(actor, 'shifts.siteId') : sql`false`;
  const rows = await selectShifts(db)
    .innerJoin('shiftOffers', 'shiftId', 'shifts.id')
    .leftJoin('users as taker', 'taker.id', 'takerId')
    .select(['takerId', 'taker.name as takerName'])
    .where('shifts.startAt', '>', now)
    .where(sql<boolean>`(shifts.user_id = ${actor.id} OR ${plansThere})`)
    .orderBy('shifts.startAt')
    .execute();
  return rows.map(({ takerId, takerName, ...shift }) => ({ shift, takerId, takerName }));
}

/** A published shift that is the actor's own, or that they have asked to take over. */
async function takeInvolved(
  { db, actor }: Context,
  id: string,
): Promise<{ siteId: string; startAt: string; userId: string | null }> {
  await lockPlan(db);
  const shift = await db
    .selectFrom('shifts')
    .leftJoin('shiftOffers', 'shiftId', 'shifts.id')
    .select(['siteId', 'startAt', 'userId'])
    .where(({ and }) => and({ id, status: 'published' }))
    .where(({ or }) => or({ userId: actor.id, takerId: actor.id }))
    .executeTakeFirst();
  return shift ?? notFound();
}

export async function offerShift(ctx: Context, shiftId: string): Promise<void> {
  const shift = await takeInvolved(ctx, shiftId);
  if (shift.userId !== ctx.actor.id) notFound();
  if (shift.startAt <= ctx.now) throw new ApiError('shift_started');
  await ctx.db
    .insertInto('shiftOffers')
    .values({ shiftId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  ctx.announce('vacancies', { siteIds: [shift.siteId] });
}

export async function withdrawFromOffer(ctx: Context, shiftId: string): Promise<void> {
  const { db, actor } = ctx;
  const shift = await takeInvolved(ctx, shiftId);
  if (shift.userId === actor.id)
    await db.deleteFrom('shiftOffers').where('shiftId', '=', shiftId).execute();
  else
    await db
      .updateTable('shiftOffers')
      .set({ takerId: null })
      .where('shiftId', '=', shiftId)
      .execute();
  ctx.announce('vacancies', { siteIds: [shift.siteId] });
}

/** Ends the offer, provided that its taker is still the one whom the manager saw. */
async function closeOffer(
  ctx: Context,
  shiftId: string,
  takerId: string,
): Promise<{ shift: PlanShift; takerName: string }> {
  const shift = await takeShift(ctx, shiftId);
  const taker =
    (await ctx.db
      .selectFrom('users')
      .select('name')
      .where('id', '=', takerId)
      .executeTakeFirst()) ?? notFound('takerId');
  const closed = await ctx.db
    .deleteFrom('shiftOffers')
    .where(({ and }) => and({ shiftId, takerId }))
    .returning('shiftId')
    .executeTakeFirst();
  if (!closed) throw new ApiError('stale_version');
  ctx.announce('vacancies', { siteIds: [shift.siteId] });
  return { shift, takerName: taker.name };
}

export async function approveHandover(
  ctx: Context,
  shiftId: string,
  takerId: string,
): Promise<void> {
  const { shift } = await closeOffer(ctx, shiftId, takerId);
  if (shift.state !== 'published') throw new ApiError('shift_has_change');
  if (shift.start <= ctx.now) throw new ApiError('shift_started');
  await saveOne(ctx, editOf(shift, { ...shift, userId: takerId }), true);
}

export async function declineHandover(
  ctx: Context,
  shiftId: string,
  takerId: string,
): Promise<void> {
  const { takerName } = await closeOffer(ctx, shiftId, takerId);
  const shift = await readSavedShift(ctx.db, shiftId);

  const content = {
    kind: 'handover_declined',
    userName: takerName,
    shift: toLine(shift),
  } as const;
  await notify(
    ctx,
    [takerId, shift.userId ?? []].flat().map((userId) => ({ userId, content })),
  );
}
