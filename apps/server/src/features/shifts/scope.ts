import type { DateRange } from '@timesheet/core/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../http/context';
import { siteScope } from '../sites/scope';

function visibleTo(actor: Actor, { from, to }: DateRange): RawBuilder<boolean> {
  const published = sql<boolean>`shifts.status = 'published'`;
  const atTheirSites = siteScope(actor, 'shifts.siteId');
  switch (actor.role) {
    case 'admin':
      return sql`true`;
    case 'manager':
      return sql`(${atTheirSites} OR (${published} AND shifts.user_id = ${actor.id}))`;
    case 'payroll':
      return published;
    case 'client':
    case 'kiosk':
      return sql`${published} AND ${atTheirSites}`;
    case 'employee':
      return sql`${published} AND shifts.user_id IS NOT NULL AND shifts.site_id IN (
        SELECT site_id FROM shifts AS own
        WHERE own.user_id = ${actor.id} AND own.status = 'published'
          AND own.work_date BETWEEN ${from} AND ${to})`;
  }
}

/**
 * The shifts of these work dates that the actor may see, drafts and cancelled ones included for a
 * planner. The dates are part of it because they decide who an employee's colleagues are.
 */
export function shiftScope(actor: Actor, range: DateRange): RawBuilder<boolean> {
  return sql`(shifts.work_date BETWEEN ${range.from} AND ${range.to} AND ${visibleTo(actor, range)})`;
}
