import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../http/context';
import { siteScope } from '../sites/scope';

export function isPlannedOnMission(actor: Actor): RawBuilder<boolean> {
  return sql`missions.id IN (
    SELECT mission_id FROM shifts AS own WHERE own.user_id = ${actor.id} AND own.status = 'published')`;
}

/** The office sees the missions of its sites; an employee, those of their own shifts. */
export function missionScope(actor: Actor): RawBuilder<boolean> {
  return actor.role === 'employee'
    ? isPlannedOnMission(actor)
    : siteScope(actor, 'missions.siteId');
}
