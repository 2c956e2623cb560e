import { notFound } from '@timesheet/core/api/error';
import type { Candidate, CandidateQuery, Concern } from '@timesheet/core/api/staffing';
import { only } from '@timesheet/core/lists';
import { priceMinutes } from '@timesheet/core/money/amounts';
import { concernsOfTaking, fitConcerns, isBusy, type Job } from '@timesheet/core/shifts/concerns';
import { hourlyCostOf } from '@timesheet/core/shifts/costs';
import { dated } from '@timesheet/core/shifts/edits';
import { contractLeft, rankCandidates } from '@timesheet/core/shifts/ranking';
import { addDays, weekOf } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql } from 'kysely';
import { equalsIfGiven, isAnyOf, matches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { checkValues, toError } from '../shifts/check-edit';
import { readReferences } from '../shifts/references';
import { readOwnPlan } from '../shifts/save-many';
import { asJobs, readMembers, withWork, type Member } from './roster';

const SHOWN = 30;
/** The working-time rules cost the most to run, so only this many of the best go through them. */
const SHORTLIST = 200;
const FAMILIAR_DAYS = 90;

async function countRecentShifts(
  { db, now, company }: Context,
  siteId: string,
  onlyOf: string | undefined,
): Promise<Map<string | null, number>> {
  const today = dateIn(now, company.timeZone);
  const counts = await db
    .selectFrom('shifts')
    .select(['userId', db.fn.countAll<number>().as('count')])
    .where(({ between }) => between('workDate', addDays(today, -FAMILIAR_DAYS), today))
    .where(({ and }) => and({ siteId, status: 'published' }))
    .where('endAt', '<=', now)
    .where(equalsIfGiven('userId', onlyOf))
    .groupBy('userId')
    .execute();
  return new Map(counts.map(({ userId, count }) => [userId, count]));
}

/** Each person's week in two figures, which is enough to choose whose shifts to read in full. */
async function readWeekLoads(
  { db, company }: Context,
  job: Job,
): Promise<Map<string | null, { minutes: number; busy: boolean }>> {
  const week = weekOf(job.workDate, company.weekStartsOn);
  const loads = await db
    .selectFrom('shifts')
    .select([
      'userId',
      db.fn.sum<number>('plannedMin').as('minutes'),
      sql<boolean>`bool_or(pending IS NULL AND start_at < ${job.end} AND end_at > ${job.start})`.as(
        'busy',
      ),
    ])
    .where(({ between }) => between('workDate', week.from, week.to))
    .where('status', '<>', 'cancelled')
    .groupBy('userId')
    .execute();
  return new Map(loads.map((load) => [load.userId, load]));
}

export async function listCandidates(ctx: Context, query: CandidateQuery): Promise<Candidate[]> {
  const { shiftId, userId, search } = query;
  const values = { ...query, userId: userId ?? null, missionId: query.missionId ?? null, note: '' };
  const references = await readReferences(ctx, [values]);
  const fault = checkValues(ctx.actor, values, references, values);
  if (fault) throw toError(fault);
  const filled = shiftId
    ? ((await readOwnPlan(ctx, isAnyOf('id', [shiftId])))[0] ?? notFound('shiftId'))
    : null;

  const job = only(
    await asJobs(ctx, [
      { ...dated(values, references.zoneOf(values.siteId)), id: shiftId ?? 'new' },
    ]),
  );
  const day = { from: job.workDate, to: job.workDate };
  const everyone = await readMembers(
    ctx,
    day,
    equalsIfGiven('id', userId),
    equalsIfGiven('active', userId ? undefined : true),
    matches('sortName', search),
  );
  const recentShifts = await countRecentShifts(ctx, job.siteId, userId);
  const assess = (
    member: Member,
    concerns: Concern[],
    otherMin = 0,
  ): Candidate & { member: Member } => {
    const { id, name, isOffice, inScope } = member;
    const [rate, leftMin] = [hourlyCostOf(member, job.workDate), contractLeft(member, job)];
    return {
      id,
      name,
      isOffice,
      member,
      concerns,
      leftMin: leftMin === null ? null : leftMin - otherMin,
      siteShifts: recentShifts.get(id) ?? 0,
      cost: inScope ? rate && priceMinutes(job.plannedMin, rate, ctx.company.currency) : undefined,
    };
  };

  async function shortlist(): Promise<Member[]> {
    const loads = await readWeekLoads(ctx, job);
    const free = everyone.filter(({ id }) => id !== filled?.userId && !loads.get(id)?.busy);
    const assessed = free.map((member) =>
      assess(member, fitConcerns(member, job), loads.get(member.id)?.minutes),
    );
    return rankCandidates(assessed, job.plannedMin)
      .slice(0, SHORTLIST)
      .map(({ member }) => member);
  }

  const { members } = await withWork(ctx, day, userId ? everyone : await shortlist());
  const checked = members.map((member) => assess(member, concernsOfTaking(member, job)));
  if (userId) return checked;
  return rankCandidates(
    checked.filter(({ concerns }) => !isBusy(concerns)),
    job.plannedMin,
  ).slice(0, SHOWN);
}
