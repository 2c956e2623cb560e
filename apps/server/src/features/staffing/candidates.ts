import { notFound } from '@timesheet/core/api/error';
import type { Candidate, CandidateQuery, Concern } from '@timesheet/core/api/staffing';
import type { Terms } from '@timesheet/core/labour/work';
import { byId, getOrAdd, only } from '@timesheet/core/lists';
import { priceMinutes, type Money } from '@timesheet/core/money/amounts';
import {
  concernsOfTaking,
  fitConcerns,
  getInherentConcerns,
  isBusy,
  type Job,
} from '@timesheet/core/shifts/concerns';
import { hourlyCostOf } from '@timesheet/core/shifts/costs';
import { dated } from '@timesheet/core/shifts/edits';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { getContractLeftMin, rankCandidates } from '@timesheet/core/shifts/ranking';
import { addDays, weekOf } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type Expression, type SqlBool } from 'kysely';
import { equalsIfGiven, inBatches, isAnyOf, matches } from '../../db/expressions';
import type { Context } from '../../http/context';
import { checkValues, toError } from '../shifts/check-edit';
import { readOwnPlan } from '../shifts/read-plan';
import { readReferences } from '../shifts/references';
import { readJobs, readMembers, withWork, type Member } from './roster';

const MAX_CANDIDATES = 30;
/** The first batch is usually enough. When it is not, nearly everyone has a warning. */
const FIRST_BATCH_SIZE = 50;
const LATER_BATCH_SIZE = 500;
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

/**
 * Each user's planned minutes in the job's week, and whether a shift overlaps the job. Shifts with
 * an unpublished change are left out, so neither figure is ever an overestimate.
 */
async function readWeekLoads(
  { db, company }: Context,
  job: Job,
): Promise<Map<string, { minutes: number; busy: boolean }>> {
  const week = weekOf(job.workDate, company.weekStartsOn);
  const loads = await db
    .selectFrom('shifts')
    .select([
      sql<string>`user_id`.as('id'),
      db.fn.sum<number>('plannedMin').as('minutes'),
      sql<boolean>`bool_or(start_at < ${job.end} AND end_at > ${job.start})`.as('busy'),
    ])
    .where(({ between }) => between('workDate', week.from, week.to))
    .where('status', '<>', 'cancelled')
    .where('pending', 'is', null)
    .where('userId', 'is not', null)
    .groupBy('userId')
    .execute();
  return byId(loads);
}

interface Assessment extends Candidate {
  member: Member;
}

/** `extraMin` is planned time in the job's week that `member.jobs` does not hold. */
type AssessMember = (member: Member, concerns: Concern[], extraMin?: number) => Assessment;

async function createAssessor(
  ctx: Context,
  job: Job,
  query: CandidateQuery,
): Promise<AssessMember> {
  const { currency, weekStartsOn } = ctx.company;
  const week = weekOf(job.workDate, weekStartsOn);
  const recentShifts = await countRecentShifts(ctx, query.siteId, query.userId);
  const costsByRate = new Map<Money, Money>();
  return (member, concerns, extraMin = 0) => {
    const rate = hourlyCostOf(member, job.workDate);
    const cost =
      rate && getOrAdd(costsByRate, rate, () => priceMinutes(job.workedMin, rate, currency));
    const leftMin = getContractLeftMin(member, week, job.id);
    return {
      id: member.id,
      name: member.name,
      isOffice: member.isOffice,
      member,
      concerns,
      leftMin: leftMin === null ? null : leftMin - extraMin,
      siteShifts: recentShifts.get(member.id) ?? 0,
      cost: member.inScope ? cost : undefined,
    };
  };
}

/** Reads the members' shifts and runs the working-time rules on them, which is the slow part. */
async function assessInFull(
  ctx: Context,
  job: Job,
  people: Member[],
  assessMember: AssessMember,
): Promise<Assessment[]> {
  const { members } = await withWork(ctx, rangeOf([job]), people);
  return members.map((member) => assessMember(member, concernsOfTaking(member, job)));
}

/**
 * Ranks everyone on an optimistic estimate, then assesses them in full in that order. It stops when
 * the next estimate cannot beat the last candidate kept, since a full assessment only ranks lower.
 */
async function findBestCandidates(
  ctx: Context,
  job: Job,
  condition: Expression<SqlBool>,
  assessMember: AssessMember,
): Promise<Assessment[]> {
  const loads = await readWeekLoads(ctx, job);
  const busyIds = [...loads].filter(([, { busy }]) => busy).map(([id]) => id);
  const isFree = sql<boolean>`NOT ${isAnyOf('id', busyIds)}`;
  const members = await readMembers(ctx, rangeOf([job]), condition, isFree);
  const concernsByTerms = new Map<Terms, Concern[]>();
  const estimates = members.map((member) => {
    const { id, terms } = member;
    const inherent = getOrAdd(concernsByTerms, terms, () => getInherentConcerns(job, terms));
    return assessMember(member, [...fitConcerns(member, job), ...inherent], loads.get(id)?.minutes);
  });
  const ranked = rankCandidates(estimates, job.workedMin);
  const batches = [
    ranked.slice(0, FIRST_BATCH_SIZE),
    ...inBatches(ranked.slice(FIRST_BATCH_SIZE), LATER_BATCH_SIZE),
  ];

  let best: Assessment[] = [];
  const mergeWithBest = (others: Assessment[]): Assessment[] =>
    rankCandidates([...best, ...others], job.workedMin).slice(0, MAX_CANDIDATES);
  for (const batch of batches) {
    const canImprove = mergeWithBest(batch).some((candidate) => batch.includes(candidate));
    if (!canImprove) break;
    const people = batch.map(({ member }) => member);
    const assessed = await assessInFull(ctx, job, people, assessMember);
    best = mergeWithBest(assessed.filter(({ concerns }) => !isBusy(concerns)));
  }
  return best;
}

export async function listCandidates(ctx: Context, query: CandidateQuery): Promise<Candidate[]> {
  const { shiftId, userId, search } = query;
  const values = { ...query, userId: userId ?? null, missionId: query.missionId ?? null, note: '' };
  const references = await readReferences(ctx, [values]);
  const fault = checkValues(ctx.actor, values, references, values);
  if (fault) throw toError(fault);
  const stored = shiftId
    ? ((await readOwnPlan(ctx, isAnyOf('id', [shiftId])))[0] ?? notFound('shiftId'))
    : null;

  const shift = { ...dated(values, references.zoneOf(values.siteId)), id: shiftId ?? 'new' };
  const job = only(await readJobs(ctx, [shift]));
  const assessMember = await createAssessor(ctx, job, query);
  if (userId) {
    const people = await readMembers(ctx, rangeOf([job]), isAnyOf('id', [userId]));
    return assessInFull(ctx, job, people, assessMember);
  }
  const isEligible = sql<boolean>`active AND ${matches('sortName', search)}
    AND id IS DISTINCT FROM ${stored?.userId ?? null}`;
  return findBestCandidates(ctx, job, isEligible, assessMember);
}
