import type { ActivityKind } from '@timesheet/core/api/activity';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../http/context';
import { entryScope } from '../entries/scope';
import { siteScope } from '../sites/scope';

/**
 * An event's type is `subject.verb`. The planner has statistics for a prefix match; without them it
 * expects few rows, and sorts all of a site's events instead of reading one page from an index.
 */
function isAbout(...subjects: string[]): RawBuilder<boolean> {
  const matches = subjects.map((subject) => sql`events.type ^@ ${sql.lit(`${subject}.`)}`);
  return sql`(${sql.join(matches, sql` OR `)})`;
}

const isFieldWork = isAbout('entry', 'plan', 'task');
const isPunch = sql<boolean>`events.type IN ('entry.punched', 'entry.conflict')`;

const KINDS: Record<ActivityKind, RawBuilder<boolean>> = {
  punches: isPunch,
  decisions: sql`${isAbout('entry')} AND NOT ${isPunch}`,
  plan: sql`events.entry_id IS NULL AND ${isAbout('plan')}`,
  tasks: sql`events.entry_id IS NULL AND ${isAbout('task')}`,
  admin: sql`events.entry_id IS NULL AND NOT ${isFieldWork}`,
};

export function isOfKind(kind: ActivityKind | undefined): RawBuilder<boolean> {
  return kind ? KINDS[kind] : isFieldWork;
}

/** For events joined to their entry. A new subject is the admin's alone until it is named here. */
export function eventScope(actor: Actor): RawBuilder<boolean> {
  switch (actor.role) {
    case 'admin':
      return sql`true`;
    case 'payroll':
      return sql`(${isFieldWork} OR ${isAbout('rate', 'period', 'statement')})`;
    case 'manager':
      // An entry can move: both where it was then and where it is now must be theirs.
      return sql`${isFieldWork}
        AND (${siteScope(actor, 'events.siteId')} OR events.user_id = ${actor.id})
        AND (events.entry_id IS NULL OR ${entryScope(actor)})`;
    default:
      return sql`false`;
  }
}
