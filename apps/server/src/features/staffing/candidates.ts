import { notFound } from '@timesheet/core/api/error';
import type { Candidate, CandidateQuery } from '@timesheet/core/api/staffing';
import { only } from '@timesheet/core/lists';
import { priceMinutes } from '@timesheet/core/money/amounts';
import { concernsOfTaking, fitConcerns, isBusy } from '@timesheet/core/shifts/concerns';
import { hourlyCostOf } from '@timesheet/core/shifts/costs';
import { dated } from '@timesheet/core/shifts/edits';
import { contractLeft, rankCandidates } from '@timesheet/core/shifts/ranking';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { equalsIfGiven, isAnyOf, matches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { checkValues, toError } from '../shifts/check-edit';
import { readReferences } from '../shifts/references';
import { readOwnPlan } from '../shifts/save-many';
import { asJobs, readRoster, withEarlierWeeks } from './roster';

const SHOWN = 30;
/** The working-time rules cost the most to run, so only this many of the best go through them. */
const SHORTLIST = 200;
const FAMILIAR_DAYS = 90;

async function countRecentShifts(
  { db, now, company }: Context,
  siteId: string,
): Promise<Map<string | null, number>> {
  const today = dateIn(now, company.timeZone);
  const counts = await db
    .selectFrom('shifts')
    .select(['userId', db.fn.countAll<number>().as('count')])
    .where(({ between }) => between('workDate', addDays(today, -FAMILIAR_DAYS), today))
    .where(({ and }) => and({ siteId, status: 'published' }))
    .where('endAt', '<=', now)
    .groupBy('userId')
    .execute();
  return new Map(counts.map(({ userId, count }) => [userId, count]));
}

export async function listCandidates(ctx: Context, query: CandidateQuery): Promise<Candidate[]> {
  const { shiftId, userId, search } = query;
  const values = { ...query, userId: userId ?? null, missionId: query.missionId ?? null, note: '' };
  const references = await readReferences(ctx, [values]);
  const fault = checkValues(ctx.actor, values, references, values);
  if (fault) throw toError(fault);
  const filled =
    shiftId && ((await readOwnPlan(ctx, isAnyOf('id', [shiftId])))[0] ?? notFound('shiftId'));

  const job = only(
    await asJobs(ctx, [
      { ...dated(values, references.zoneOf(values.siteId)), id: shiftId ?? 'new' },
    ]),
  );
  const day = { from: job.workDate, to: job.workDate };
  const { members } = await readRoster(
    ctx,
    day,
    equalsIfGiven('active', true),
    equalsIfGiven('id', userId),
    matches('sortName', search),
  );
  const recentShifts = await countRecentShifts(ctx, job.siteId);

  const assessed = members.map((member) => {
    const rate = hourlyCostOf(member, job.workDate);
    return {
      ...member,
      concerns: fitConcerns(member, job),
      leftMin: contractLeft(member, job),
      siteShifts: recentShifts.get(member.id) ?? 0,
      cost: member.inScope
        ? rate && priceMinutes(job.plannedMin, rate, ctx.company.currency)
        : undefined,
    };
  });
  const holderId = filled ? filled.userId : null;
  const free = userId
    ? assessed
    : assessed.filter(({ id, concerns }) => id !== holderId && !isBusy(concerns));
  const shortlist = await withEarlierWeeks(
    ctx,
    day,
    rankCandidates(free, job.plannedMin).slice(0, SHORTLIST),
  );
  const checked = shortlist.map((member) => ({
    ...member,
    concerns: concernsOfTaking(member, job),
  }));
  return rankCandidates(checked, job.plannedMin).slice(0, SHOWN);
}
