import type { DayLimit } from '@timesheet/core/api/availability';
import type { BoardPerson } from '@timesheet/core/api/board';
import type { DatedValues, PlanShift } from '@timesheet/core/api/plan';
import { byId, groupBy, unique } from '@timesheet/core/lists';
import type { Job, Profile } from '@timesheet/core/shifts/concerns';
import { isPlannedWithin } from '@timesheet/core/shifts/edits';
import { weekOf, widen, type DateRange } from '@timesheet/core/time/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { readAbsencesOn } from '../absences/absence-days';
import { staffScope } from '../absences/scope';
import { readEarlierWeeks } from '../labour/read-warnings';
import { loadTerms } from '../labour/rulebook';
import { placedOn, readPlan } from '../shifts/read-plan';
import { readHeldSkills, readRequiredSkills } from '../skills/read-skills';

export interface Member extends Profile, Omit<BoardPerson, 'unseen'> {
  /** Whether the actor may know their rates, and why they are away. */
  inScope: boolean;
}

/** Working-time rules need whole weeks, and the rest on either side of them. */
function weeksAround({ from, to }: DateRange, weekStartsOn: number): DateRange {
  return widen({ from: weekOf(from, weekStartsOn).from, to: weekOf(to, weekStartsOn).to }, 2);
}

type JobShift = Omit<DatedValues, 'userId' | 'note'> & { id: string; userId?: string | null };
type AssignedJob = Job & { userId: string | null };

/** Adds what the rules need to each shift: its site's time zone and its mission's required skills. */
export async function readJobs(
  { db, company }: Context,
  shifts: JobShift[],
): Promise<AssignedJob[]> {
  const siteIds = unique(shifts.map(({ siteId }) => siteId));
  const missionIds = unique(shifts.map(({ missionId }) => missionId)).filter((id) => id !== null);
  const [sites, skills] = await Promise.all([
    db.selectFrom('sites').select(['id', 'timeZone']).where(isAnyOf('id', siteIds)).execute(),
    readRequiredSkills(db, missionIds),
  ]);
  const sitesById = byId(sites);
  const skillsByMission = groupBy(skills, ({ missionId }) => missionId);
  return shifts.map((shift) => ({
    id: shift.id,
    userId: shift.userId ?? null,
    start: shift.start,
    end: shift.end,
    breakMin: shift.breakMin,
    workDate: shift.workDate,
    workedMin: shift.plannedMin,
    timeZone: sitesById.get(shift.siteId)?.timeZone ?? company.timeZone,
    requires: skillsByMission.get(shift.missionId ?? '') ?? [],
  }));
}

function groupByUser<Row extends { userId: string | null }>(
  rows: Row[],
): Map<string | null, Row[]> {
  return groupBy(rows, ({ userId }) => userId);
}

/** Employees, then office staff, with what planning must know of them, but with no work yet. */
export async function readMembers(
  ctx: Context,
  range: DateRange,
  ...whom: Expression<SqlBool>[]
): Promise<Member[]> {
  const { db, actor, company } = ctx;
  const users = await db
    .selectFrom('users')
    .leftJoin('availabilities', 'userId', 'users.id')
    .select(['id', 'name', 'active', 'contractMin', 'rules', 'labourTerms'])
    .select([
      sql<DayLimit[]>`coalesce(limits, '[]')`.as('limits'),
      sql<boolean>`role <> 'employee'`.as('isOffice'),
      staffScope(actor, 'users.id').as('inScope'),
    ])
    .where('role', '<>', 'client')
    .where(({ and }) => and(whom))
    .orderBy('isOffice')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const userIds = users.map(({ id }) => id);
  const [skills, absences, rates, termsFor] = await Promise.all([
    readHeldSkills(db, userIds).then(groupByUser),
    readAbsencesOn(db, weeksAround(range, company.weekStartsOn), userIds).then(groupByUser),
    db
      .selectFrom('rates')
      .select(['userId', 'effectiveFrom as from', 'amount'])
      .where('kind', '=', 'cost')
      .where(isAnyOf('userId', userIds))
      .orderBy('effectiveFrom', (order) => order.desc().nullsLast())
      .execute()
      .then(groupByUser),
    loadTerms(ctx),
  ]);

  return users.map((user) => ({
    id: user.id,
    name: user.name,
    active: user.active,
    isOffice: user.isOffice,
    inScope: user.inScope,
    contractMin: user.contractMin,
    limits: user.limits,
    skills: skills.get(user.id) ?? [],
    absences: absences.get(user.id) ?? [],
    rates: user.inScope ? (rates.get(user.id) ?? []) : undefined,
    terms: termsFor(user),
    jobs: [],
    earlierWeeks: [],
  }));
}

/** Adds people's work around some dates, at every site. This is the costly part to read. */
export async function withWork(
  ctx: Context,
  range: DateRange,
  people: Member[],
): Promise<{ members: Member[]; shifts: PlanShift[] }> {
  const userIds = people.map(({ id }) => id);
  const terms = people.map((person) => person.terms);
  const around = weeksAround(range, ctx.company.weekStartsOn);
  // In this order, PostgreSQL sums the earlier weeks while this process parses the shifts.
  const [shifts, getEarlierWeeks] = await Promise.all([
    readPlan(ctx.db, placedOn(around, userIds)),
    readEarlierWeeks(ctx, userIds, around.from, terms),
  ]);
  const planned = shifts.filter((shift) => isPlannedWithin(around, shift));
  const jobs = groupByUser(await readJobs(ctx, planned));
  const members = people.map((person) => ({
    ...person,
    jobs: jobs.get(person.id) ?? [],
    earlierWeeks: getEarlierWeeks(person.id),
  }));
  return { members, shifts };
}
