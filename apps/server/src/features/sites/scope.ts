import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Actor } from '../../http/context';

export function hasSite(actor: Actor, siteId: string): boolean {
  return actor.siteIds?.includes(siteId) ?? true;
}

/** `hasSite` as a condition on a column. An employee has every site, since they may punch at any. */
export function siteScope(actor: Actor, siteColumn: string): RawBuilder<boolean> {
  return actor.siteIds ? isAnyOf(siteColumn, actor.siteIds) : sql`true`;
}

/**
 * The people who are planned, or have worked, at the actor's sites. A draft does not count: a
 * manager could make one for anyone, look, and delete it with no trace.
 */
export function personScope(actor: Actor, userColumn: string): RawBuilder<boolean> {
  if (!actor.siteIds) return sql`true`;
  const isTheirs = sql`there.user_id = ${sql.ref(userColumn)} AND ${siteScope(actor, 'there.siteId')}`;
  return sql`(
    EXISTS (SELECT FROM shifts AS there WHERE ${isTheirs} AND there.status <> 'planned')
    OR EXISTS (SELECT FROM time_entries AS there WHERE ${isTheirs}))`;
}

/** The clients that own one of the actor's sites. */
export function clientScope(actor: Actor, clientColumn: string): RawBuilder<boolean> {
  if (!actor.siteIds) return sql`true`;
  return sql`${sql.ref(clientColumn)} IN (SELECT client_id FROM sites AS own WHERE ${siteScope(actor, 'own.id')})`;
}
