import { ApiError, notFound } from '@timesheet/core/api/error';
import { editOf } from '@timesheet/core/shifts/edits';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { notifyPlanners } from '../shifts/notify-planners';
import { saveOne, takeShift } from '../shifts/save-one';
import { toLine } from './offers';
import { filterClaimable, readVacant, getEquivalenceKey } from './vacancies';

/** The plan's lock serialises claims, so exactly one person gets each shift. */
export async function claimShift(ctx: Context, id: string): Promise<void> {
  const { db, actor } = ctx;
  const target = await takeShift(ctx, id);
  if (target.state === 'draft') notFound();
  const vacant = await readVacant(
    ctx,
    sql`shifts.work_date = ${target.workDate} AND shifts.site_id = ${target.siteId}`,
  );
  const vacancy =
    vacant.find((shift) => shift.id === id) ??
    vacant.find(
      (shift) => !shift.offered && getEquivalenceKey(shift) === getEquivalenceKey(target),
    );
  if (!vacancy) throw new ApiError('shift_taken');
  if (vacancy.requested) return;
  if ((await filterClaimable(ctx, [vacancy])).length === 0)
    throw new ApiError('shift_not_eligible');

  const shift = await takeShift(ctx, vacancy.id);
  if (vacancy.offered) {
    await db
      .updateTable('shiftOffers')
      .set({ takerId: actor.id })
      .where('shiftId', '=', shift.id)
      .execute();
    ctx.announce('vacancies', { siteIds: [shift.siteId] });
  } else {
    await saveOne(ctx, editOf(shift, { ...shift, userId: actor.id }), true);
  }
  await notifyPlanners(ctx, [shift.siteId], {
    kind: vacancy.offered ? 'handover_requested' : 'shift_claimed',
    userName: actor.name,
    shift: toLine(vacancy),
  });
}
