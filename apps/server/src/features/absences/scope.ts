import { notFound } from '@timesheet/core/api/error';
import { hasRole, OFFICE, PLANNERS } from '@timesheet/core/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Actor, Context } from '../../http/context';
import { personScope } from '../sites/scope';

/** Whose absences, availability and skills the actor may read. */
export function staffScope(actor: Actor, userColumn: string): RawBuilder<boolean> {
  const self = sql<boolean>`${sql.ref(userColumn)} = ${actor.id}`;
  return hasRole(actor, OFFICE) ? sql`(${self} OR ${personScope(actor, userColumn)})` : self;
}

/** A member of staff whom the actor looks after: themselves, or for a planner, their people. */
export async function findOwnPerson(
  { db, actor }: Context,
  userId: string,
  field?: string,
): Promise<{ contractMin: number | null }> {
  if (userId !== actor.id && !hasRole(actor, PLANNERS)) notFound(field);
  const person = await db
    .selectFrom('users')
    .select('contractMin')
    .where('id', '=', userId)
    .where('role', '<>', 'client')
    .where(staffScope(actor, 'users.id'))
    .executeTakeFirst();
  return person ?? notFound(field);
}
