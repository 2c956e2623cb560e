import type { Absence, NewAbsence } from '@timesheet/core/api/absences';
import { ApiError } from '@timesheet/core/api/error';
import { unique } from '@timesheet/core/lists';
import { mayDecideLeave } from '@timesheet/core/shifts/absences';
import { datesIn, type DateRange } from '@timesheet/core/time/dates';
import { holdDates, takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { notify } from '../notices/notify';
import { notifyPlanners } from '../shifts/notify-planners';
import { getAbsence } from './read-absences';
import { findOwnPerson } from './scope';

type Decision = Exclude<Absence['status'], 'requested'>;

/** Approved hours are paid, so a locked period's cannot change. */
async function assertUnlocked({ db }: Context, range: DateRange): Promise<void> {
  if ((await holdDates(db, datesIn(range))).size > 0) throw new ApiError('period_locked');
}

/** Tells the managers of a request, or the person of a decision. */
async function notifyOfAbsence(ctx: Context, id: string): Promise<Absence> {
  const absence = await getAbsence(ctx, id);
  const { userId, userName, from, to, status, declineReason } = absence;
  const sites = await ctx.db
    .selectFrom('shifts')
    .select(['siteId', 'status'])
    .distinct()
    .where('userId', '=', userId)
    .execute();
  const siteIds = unique(sites.map(({ siteId }) => siteId));
  // A draft does not put the user in a manager's scope, so that manager could not decide.
  const decidingSiteIds = sites
    .filter((shift) => shift.status !== 'planned')
    .map(({ siteId }) => siteId);
  if (status === 'requested')
    await notifyPlanners(ctx, decidingSiteIds, { kind: 'leave_requested', userName, from, to });
  else
    await notify(ctx, [
      { userId, content: { kind: `leave_${status}`, from, to, reason: declineReason } },
    ]);
  ctx.announce('absences', {
    userIds: [userId],
    siteIds: siteIds.length > 0 ? siteIds : undefined,
  });
  return absence;
}

export async function createAbsence(
  ctx: Context,
  { from, to, ...absence }: NewAbsence,
): Promise<Absence> {
  const { db, actor } = ctx;
  await takeTurn(db, 'absences');
  await findOwnPerson(ctx, absence.userId, 'userId');
  const approved = mayDecideLeave(actor, absence.userId);
  await assertUnlocked(ctx, { from, to });
  const { id } = await db
    .insertInto('absences')
    .values({
      ...absence,
      fromDate: from,
      toDate: to,
      status: approved ? 'approved' : 'requested',
      decidedBy: approved ? actor.id : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return notifyOfAbsence(ctx, id);
}

export async function decideAbsence(
  ctx: Context,
  id: string,
  status: Decision,
  declineReason = '',
): Promise<Absence> {
  const { db, actor } = ctx;
  await takeTurn(db, 'absences');
  const absence = await getAbsence(ctx, id);
  const undoesApproval = absence.status === 'approved' && status === 'cancelled';
  if (absence.status !== 'requested' && !undoesApproval) throw new ApiError('wrong_status');

  const isOwn = absence.userId === actor.id;
  const withdraws = isOwn && status === 'cancelled' && !undoesApproval;
  if (!withdraws && !mayDecideLeave(actor, absence.userId))
    throw new ApiError(isOwn ? 'absence_own' : 'forbidden');
  if (status === 'approved' || undoesApproval) await assertUnlocked(ctx, absence);

  await db
    .updateTable('absences')
    .set({ status, declineReason, decidedBy: actor.id })
    .where('id', '=', id)
    .execute();
  return notifyOfAbsence(ctx, id);
}
