import type { DayLimit } from '@timesheet/core/api/availability';
import type { BoardPerson } from '@timesheet/core/api/board';
import type { DatedValues, PlanShift } from '@timesheet/core/api/plan';
import { byId, groupBy, unique } from '@timesheet/core/lists';
import type { Job, Profile } from '@timesheet/core/shifts/concerns';
import { isInPlan } from '@timesheet/core/shifts/edits';
import { covers, weekOf, widen, type DateRange } from '@timesheet/core/time/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { readAbsencesOn } from '../absences/absence-days';
import { staffScope } from '../absences/scope';
import { readEarlierWeeks } from '../labour/read-warnings';
import { loadTerms } from '../labour/rulebook';
import { placedOn, readPlan } from '../shifts/plan-rows';
import { readHeldSkills, readRequiredSkills } from '../skills/read-skills';

export interface Member extends Profile, Omit<BoardPerson, 'unseen'> {
  /** Whether the actor may know their rates, and why they are away. */
  inScope: boolean;
}

/** Working-time rules need whole weeks, and the rest on either side of them. */
function weeksAround({ from, to }: DateRange, weekStartsOn: number): DateRange {
  return widen({ from: weekOf(from, weekStartsOn).from, to: weekOf(to, weekStartsOn).to }, 2);
}

type Placed = Omit<DatedValues, 'userId' | 'note'> & { id: string };

export async function asJobs<Shift extends Placed>(
  { db, company }: Context,
  shifts: Shift[],
): Promise<(Shift & Job)[]> {
  const siteIds = unique(shifts.map(({ siteId }) => siteId));
  const sites = byId(
    await db.selectFrom('sites').select(['id', 'timeZone']).where(isAnyOf('id', siteIds)).execute(),
  );
  const skills = await readRequiredSkills(
    db,
    unique(shifts.flatMap(({ missionId }) => missionId ?? [])),
  );
  const required = groupBy(skills, ({ missionId }) => missionId);
  return shifts.map((shift) => ({
    workedMin: shift.plannedMin,
    timeZone: sites.get(shift.siteId)?.timeZone ?? company.timeZone,
    requires: required.get(shift.missionId ?? '') ?? [],
    ...shift,
  }));
}

function byPerson<Row extends { userId: string | null }>(rows: Row[]): Map<string | null, Row[]> {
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
  const skills = byPerson(await readHeldSkills(db, userIds));
  const absences = byPerson(
    await readAbsencesOn(db, weeksAround(range, company.weekStartsOn), userIds),
  );
  const rates = byPerson(
    await db
      .selectFrom('rates')
      .select(['userId', 'effectiveFrom as from', 'amount'])
      .where('kind', '=', 'cost')
      .where(isAnyOf('userId', userIds))
      .orderBy('effectiveFrom', (order) => order.desc().nullsLast())
      .execute(),
  );
  const termsFor = await loadTerms(ctx);

  return users.map((user) => ({
    skills: skills.get(user.id) ?? [],
    absences: absences.get(user.id) ?? [],
    rates: user.inScope ? (rates.get(user.id) ?? []) : undefined,
    terms: termsFor(user),
    jobs: [],
    earlierWeeks: [],
    ...user,
  }));
}

/** Adds people's work around some dates, at every site. This is the costly part to read. */
export async function withWork(
  ctx: Context,
  range: DateRange,
  people: Member[],
): Promise<{ members: Member[]; shifts: PlanShift[] }> {
  const userIds = people.map(({ id }) => id);
  const around = weeksAround(range, ctx.company.weekStartsOn);
  const shifts = await readPlan(ctx.db, placedOn(around, userIds));
  const planned = shifts.filter((shift) => isInPlan(shift) && covers(around, shift.workDate));
  const jobs = byPerson(await asJobs(ctx, planned));
  const weeksOf = await readEarlierWeeks(
    ctx,
    userIds,
    around.from,
    people.map(({ terms }) => terms),
  );
  const members = people.map((person) => ({
    ...person,
    jobs: jobs.get(person.id) ?? [],
    earlierWeeks: weeksOf(person.id),
  }));
  return { members, shifts };
}
