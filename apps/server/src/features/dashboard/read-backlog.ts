import type { Backlog } from '@timesheet/core/api/dashboard';
import { LONG_ENTRY_MIN } from '@timesheet/core/entries/assess';
import { ADMINS, hasRole, OFFICE, PAYROLL, PLANNERS, type Role } from '@timesheet/core/roles';
import { addDays } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../http/context';
import { staffScope } from '../absences/scope';
import { entryScope } from '../entries/scope';
import { shiftScope } from '../shifts/scope';
import { siteScope } from '../sites/scope';

const LOOK_AHEAD_DAYS = 28;
/** A rejection that nobody has answered by then is taken as final. */
const REJECTED_FOR_DAYS = 31;

type Sql = RawBuilder<unknown>;

/** For each kind, the most urgent first: who acts on it, and a query for the date of each case. */
function casesOf({
  actor,
  company,
  now,
}: Context): Record<Backlog['kind'], [readonly Role[], Sql]> {
  const today = dateIn(now, company.timeZone);
  const entries = (condition: Sql): Sql =>
    sql`SELECT work_date FROM time_entries WHERE ${entryScope(actor)} AND ${condition}`;
  const comingShifts = (condition: Sql): Sql => sql`
    SELECT work_date FROM shifts
    WHERE ${shiftScope(actor, { from: addDays(today, -1), to: addDays(today, LOOK_AHEAD_DAYS) })}
      AND ${siteScope(actor, 'shifts.siteId')} AND end_at > ${now} AND ${condition}`;
  return {
    conflicts: [PLANNERS, entries(sql`'conflict' = ANY (flags)`)],
    forgotten: [
      OFFICE,
      entries(sql`clock_out IS NULL AND clock_in < ${addMinutes(now, -LONG_ENTRY_MIN)}`),
    ],
    submitted: [OFFICE, entries(sql`status = 'submitted'`)],
    absences: [
      PLANNERS,
      sql`SELECT from_date FROM absences WHERE status = 'requested' AND ${staffScope(actor, 'absences.userId')}`,
    ],
    handovers: [
      PLANNERS,
      comingShifts(
        sql`status = 'published' AND id IN (SELECT shift_id FROM shift_offers WHERE taker_id IS NOT NULL)`,
      ),
    ],
    openShifts: [PLANNERS, comingShifts(sql`status = 'published' AND user_id IS NULL`)],
    drafts: [PLANNERS, comingShifts(sql`(status = 'planned' OR pending IS NOT NULL)`)],
    periods: [
      PAYROLL,
      sql`SELECT end_date FROM pay_periods WHERE locked_at IS NULL AND end_date < ${today}`,
    ],
    missingCosts: [
      ADMINS,
      sql`SELECT ${today}::date FROM users WHERE role = 'employee' AND active
        AND NOT EXISTS (SELECT FROM rates WHERE kind = 'cost' AND user_id = users.id)`,
    ],
    rejected: [
      OFFICE,
      entries(sql`status = 'rejected' AND work_date >= ${addDays(today, -REJECTED_FOR_DAYS)}`),
    ],
  };
}

export async function readBacklog(ctx: Context): Promise<Backlog[]> {
  const counts = Object.entries(casesOf(ctx))
    .filter(([, [roles]]) => hasRole(ctx.actor, roles))
    .map(
      ([kind, [, dates]], rank) => sql`
        SELECT ${sql.lit(rank)} AS rank, ${sql.lit(kind)} AS kind, count(*), min(day) AS "from", max(day) AS "to"
        FROM (${dates}) AS cases (day) HAVING count(*) > 0`,
    );
  const { rows } = await sql<Backlog>`${sql.join(counts, sql` UNION ALL `)} ORDER BY rank`.execute(
    ctx.db,
  );
  return rows;
}
