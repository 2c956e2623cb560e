import type { NamedListRequest, Page } from '@timesheet/core/api/paging';
import type { HeldSkill, Skill } from '@timesheet/core/api/skills';
import { isAnyOf, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import type { Db } from '../../db/transaction';

export function listSkills(db: Db, query: NamedListRequest): Promise<Page<Skill>> {
  const skills = db
    .selectFrom('skills')
    .select(['id', 'name', 'sortName'])
    .where(matches('sortName', query.search));
  return paginate(skills, byName('skills'), query);
}

export function readHeldSkills(
  db: Db,
  userIds: string[],
): Promise<(HeldSkill & { userId: string })[]> {
  return db
    .selectFrom('personSkills')
    .innerJoin('skills', 'skills.id', 'skillId')
    .select(['userId', 'id', 'name', 'expiresOn'])
    .where(isAnyOf('userId', userIds))
    .orderBy('sortName')
    .execute();
}

export function readRequiredSkills(
  db: Db,
  missionIds: string[],
): Promise<(Skill & { missionId: string })[]> {
  return db
    .selectFrom('missionSkills')
    .innerJoin('skills', 'skills.id', 'skillId')
    .select(['missionId', 'id', 'name'])
    .where(isAnyOf('missionId', missionIds))
    .orderBy('sortName')
    .execute();
}
