import { notFound } from '@timesheet/core/api/error';
import type { HeldSkill, Skill } from '@timesheet/core/api/skills';
import type { DeleteResult } from 'kysely';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { findOwnPerson } from '../absences/scope';
import { findMission } from '../missions/read-missions';

async function findOrAdd(db: Db, name: string): Promise<Skill> {
  await takeTurn(db, 'skills');
  return db
    .insertInto('skills')
    .values({ name })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'sortName'])
        .doUpdateSet(({ ref }) => ({ name: ref('skills.name') })),
    )
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

/** Removes a use of a skill, and the skill with its last use, so that a typing slip leaves no trace. */
async function release(
  db: Db,
  skillId: string,
  removal: { executeTakeFirst: () => Promise<DeleteResult> },
): Promise<void> {
  await takeTurn(db, 'skills');
  if ((await removal.executeTakeFirst()).numDeletedRows === 0n) notFound('skillId');
  const uses = db
    .selectFrom('personSkills')
    .select('skillId')
    .where('skillId', '=', skillId)
    .unionAll(db.selectFrom('missionSkills').select('skillId').where('skillId', '=', skillId));
  await db.deleteFrom('skills').where('id', '=', skillId).where('id', 'not in', uses).execute();
}

export async function grantSkill(
  ctx: Context,
  userId: string,
  { name, expiresOn }: Omit<HeldSkill, 'id'>,
): Promise<Skill> {
  await findOwnPerson(ctx, userId);
  const skill = await findOrAdd(ctx.db, name);
  await ctx.db
    .insertInto('personSkills')
    .values({ userId, skillId: skill.id, expiresOn })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'userId', 'skillId']).doUpdateSet({ expiresOn }),
    )
    .execute();
  ctx.announce('skills', { userIds: [userId] });
  return skill;
}

export async function revokeSkill(ctx: Context, userId: string, skillId: string): Promise<void> {
  await findOwnPerson(ctx, userId);
  await release(
    ctx.db,
    skillId,
    ctx.db.deleteFrom('personSkills').where(({ and }) => and({ userId, skillId })),
  );
  ctx.announce('skills', { userIds: [userId] });
}

export async function requireSkill(ctx: Context, missionId: string, name: string): Promise<Skill> {
  await findMission(ctx, missionId);
  const skill = await findOrAdd(ctx.db, name);
  await ctx.db
    .insertInto('missionSkills')
    .values({ missionId, skillId: skill.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  ctx.announce('skills');
  return skill;
}

export async function waiveSkill(ctx: Context, missionId: string, skillId: string): Promise<void> {
  await findMission(ctx, missionId);
  await release(
    ctx.db,
    skillId,
    ctx.db.deleteFrom('missionSkills').where(({ and }) => and({ missionId, skillId })),
  );
  ctx.announce('skills');
}
