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

/** The people who are planned, or have worked, at the actor's sites. */
export function personScope(actor: Actor, userColumn: string): RawBuilder<boolean> {
  if (!actor.siteIds) return sql`true`;
  const appearsIn = (table: string): RawBuilder<boolean> => sql`EXISTS (
    SELECT FROM ${sql.table(table)} AS there
    WHERE there.user_id = ${sql.ref(userColumn)} AND ${siteScope(actor, 'there.siteId')})`;
  return sql`(${appearsIn('shifts')} OR ${appearsIn('timeEntries')})`;
}

/** The clients that own one of the actor's sites. */
export function clientScope(actor: Actor, clientColumn: string): RawBuilder<boolean> {
  if (!actor.siteIds) return sql`true`;
  return sql`${sql.ref(clientColumn)} IN (SELECT client_id FROM sites AS own WHERE ${siteScope(actor, 'own.id')})`;
}
