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

/** Employees, then office staff, with what planning must know of them around some dates. */
export async function readRoster(
  ctx: Context,
  range: DateRange,
  ...whom: Expression<SqlBool>[]
): Promise<{ members: Member[]; shifts: PlanShift[] }> {
  const { db, actor, company } = ctx;
  const users = await db
    .selectFrom('users')
    .leftJoin('availabilities', 'userId', 'users.id')
    .select(['id', 'name', 'active', 'contractMin', 'rules', 'labourTerms', 'limits'])
    .select([
      staffScope(actor, 'users.id').as('inScope'),
      sql<boolean>`role <> 'employee'`.as('isOffice'),
    ])
    .where('role', '<>', 'client')
    .where(({ and }) => and(whom))
    .orderBy('isOffice')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const userIds = users.map(({ id }) => id);
  const around = weeksAround(range, company.weekStartsOn);
  const byPerson = <Row extends { userId: string | null }>(
    rows: Row[],
  ): Map<string | null, Row[]> => groupBy(rows, ({ userId }) => userId);

  const shifts = await readPlan(db, placedOn(around, userIds));
  const jobs = byPerson(
    await asJobs(
      ctx,
      shifts.filter((shift) => isInPlan(shift) && covers(around, shift.workDate)),
    ),
  );
  const skills = byPerson(await readHeldSkills(db, userIds));
  const absences = byPerson(await readAbsencesOn(db, around, userIds));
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

  const members = users.map((user) => ({
    ...user,
    limits: user.limits ?? [],
    skills: skills.get(user.id) ?? [],
    absences: absences.get(user.id) ?? [],
    jobs: jobs.get(user.id) ?? [],
    rates: user.inScope ? (rates.get(user.id) ?? []) : undefined,
    terms: termsFor(user),
    earlierWeeks: [],
  }));
  return { members, shifts };
}

/** Adds the months of history that a limit on the average week needs: read it for few people. */
export async function withEarlierWeeks<Person extends Member>(
  ctx: Context,
  range: DateRange,
  people: Person[],
): Promise<Person[]> {
  const weeksOf = await readEarlierWeeks(
    ctx,
    people.map(({ id }) => id),
    weeksAround(range, ctx.company.weekStartsOn).from,
    people.map(({ terms }) => terms),
  );
  return people.map((person) => ({ ...person, earlierWeeks: weeksOf(person.id) }));
}
