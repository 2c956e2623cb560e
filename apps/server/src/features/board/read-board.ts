import type { Board, BoardQuery } from '@timesheet/core/api/board';
import { notFound } from '@timesheet/core/api/error';
import type { PlanShift } from '@timesheet/core/api/plan';
import { byId, unique } from '@timesheet/core/lists';
import { isPlannedWithin } from '@timesheet/core/shifts/edits';
import { covers } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { equalsIfGiven, isAnyOf, matches } from '../../db/expressions';
import type { Actor, Context } from '../../http/context';
import { loadHolidays } from '../labour/holidays';
import { isUnpublishedRow, placedOn, readPlan } from '../shifts/read-plan';
import { shiftScope } from '../shifts/scope';
import { hasUnseenChanges } from '../shifts/seen';
import { hasSite, siteScope } from '../sites/scope';
import { readMembers, withWork } from '../staffing/roster';
import { reviewPlan } from './review-plan';

const MAX_PEOPLE = 1000;

/** People who match the search come first, then those who have shifts here. */
async function choosePeople(
  { db, actor }: Context,
  query: BoardQuery,
): Promise<{ id: string; unseen: boolean }[]> {
  const isPlanned = sql<boolean>`users.id IN (
    SELECT coalesce((pending_values ->> 'userId')::uuid, user_id) FROM shifts
    WHERE ${shiftScope(actor, query)} AND shifts.status <> 'cancelled'
      AND ${equalsIfGiven('siteId', query.siteId)}) IS TRUE`;
  const people = db
    .selectFrom('users')
    .select(['id', hasUnseenChanges('users.id', query).as('unseen')])
    .where('role', '<>', 'client')
    .where(sql<boolean>`(active OR ${isPlanned})`)
    .limit(MAX_PEOPLE + 1);
  return (query.search ? people.orderBy(matches('sortName', query.search), 'desc') : people)
    .orderBy(isPlanned, 'desc')
    .orderBy('sortName')
    .execute();
}

/** A shift that someone is moving away from the actor's sites shows as it is published. */
function asSeenBy(actor: Actor, shift: PlanShift): PlanShift | [] {
  if (!hasSite(actor, (shift.was ?? shift).siteId)) return [];
  return hasSite(actor, shift.siteId)
    ? shift
    : { ...shift, ...shift.was, state: 'published', was: null };
}

async function readPlaces(
  { db, actor }: Context,
  shifts: PlanShift[],
): Promise<Pick<Board, 'sites' | 'missions'>> {
  const places = shifts.flatMap((shift) => (shift.was ? [shift, shift.was] : shift));
  const sites = await db
    .selectFrom('sites')
    .leftJoin('siteBudgets', 'siteId', 'sites.id')
    .select(['id', 'name', 'timeZone', 'weeklyAmount as weeklyBudget'])
    .where(siteScope(actor, 'id'))
    .where(sql<boolean>`(active OR ${isAnyOf('id', unique(places.map(({ siteId }) => siteId)))})`)
    .orderBy('sortName')
    .execute();
  const missionIds = unique(places.flatMap(({ missionId }) => missionId ?? []));
  return {
    sites,
    missions: await db
      .selectFrom('missions')
      .select(['id', 'title'])
      .where(isAnyOf('id', missionIds))
      .execute(),
  };
}

async function countUnpublished({ db, actor }: Context): Promise<number> {
  const { count } = await db
    .selectFrom('shifts')
    .select(db.fn.countAll<number>().as('count'))
    .where(isUnpublishedRow)
    .where(siteScope(actor, 'siteId'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function readBoard(ctx: Context, query: BoardQuery): Promise<Board> {
  const { db, actor } = ctx;
  if (query.siteId && !hasSite(actor, query.siteId)) notFound('siteId');
  const candidates = await choosePeople(ctx, query);
  const chosen = byId(candidates.slice(0, MAX_PEOPLE));
  const people = await readMembers(ctx, query, isAnyOf('id', [...chosen.keys()]));
  const [{ members, shifts: assigned }, open, unpublishedCount] = await Promise.all([
    withWork(ctx, query, people),
    readPlan(db, placedOn(query), sql`user_id IS NULL`),
    countUnpublished(ctx),
  ]);

  const everywhere = [...byId([...assigned, ...open]).values()];
  const shifts = everywhere
    .flatMap((shift) => asSeenBy(actor, shift))
    .filter(({ workDate, was }) => covers(query, workDate) || (was && covers(query, was.workDate)));
  await loadHolidays(
    ctx.services.scripts,
    members.map(({ terms }) => terms),
    members.flatMap(({ jobs }) => jobs),
  );

  return {
    ...(await readPlaces(ctx, shifts)),
    ...reviewPlan(members, new Set(shifts.map(({ id }) => id)), ctx.now),
    shifts,
    people: members.map(({ id, name, contractMin, isOffice, limits, rates, inScope }) => {
      const unseen = inScope && chosen.get(id)?.unseen === true;
      return { id, name, contractMin, isOffice, limits, rates, unseen };
    }),
    truncated: candidates.length > MAX_PEOPLE,
    elsewhere: everywhere.filter(
      (shift) =>
        shift.userId &&
        isPlannedWithin(query, shift) &&
        !hasSite(actor, (shift.was ?? shift).siteId),
    ),
    absences: members.flatMap(({ absences, inScope }) =>
      absences
        .filter(({ from, to }) => from <= query.to && to >= query.from)
        .map(({ kind, ...absence }) => (inScope ? { ...absence, kind } : absence)),
    ),
    unpublishedCount,
  };
}
