import type { ClientBacklog, WaitingWeek } from '@timesheet/core/api/approvals';
import { getOrAdd } from '@timesheet/core/lists';
import { weekOf, type LocalDate } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { entryIsLocked } from '../entries/entry-rows';
import { siteScope } from '../sites/scope';

/** Nobody is chased for an entry that a locked period keeps them from validating. */
const isWaiting = sql<boolean>`time_entries.status = 'submitted' AND time_entries.kind = 'work' AND NOT (${entryIsLocked})`;

/** A client's user who has joined and can be mailed. */
export const isRemindable = sql<boolean>`users.role = 'client' AND users.active AND users.email IS NOT NULL
  AND users.password_hash IS NOT NULL AND (SELECT active FROM clients WHERE id = users.client_id)`;

interface WaitingDay {
  clientId: string | null;
  siteId: string;
  workDate: LocalDate;
  count: number;
  workedMin: number;
}

export function readWaitingDays(db: Db, which: Expression<boolean>): Promise<WaitingDay[]> {
  return db
    .selectFrom('timeEntries')
    .innerJoin('sites', 'sites.id', 'timeEntries.siteId')
    .select(['clientId', 'siteId', 'workDate'])
    .select([sql<number>`count(*)`.as('count'), sql<number>`sum(worked_min)`.as('workedMin')])
    .where(isWaiting)
    .where(which)
    .groupBy(['clientId', 'siteId', 'workDate'])
    .orderBy('workDate')
    .execute();
}

export function byWeek(days: WaitingDay[], weekStartsOn: number): WaitingWeek[] {
  const weeks = new Map<LocalDate, WaitingWeek>();
  for (const { workDate, count, workedMin } of days) {
    const dates = weekOf(workDate, weekStartsOn);
    const week = getOrAdd(weeks, dates.from, () => ({ ...dates, count: 0, workedMin: 0 }));
    week.count += count;
    week.workedMin += workedMin;
  }
  return [...weeks.values()];
}

export async function readClientBacklog({
  db,
  actor,
  company,
  now,
}: Context): Promise<ClientBacklog[]> {
  const thisWeek = weekOf(dateIn(now, company.timeZone), company.weekStartsOn);
  const { rows } = await sql<ClientBacklog>`
    WITH backlog AS (
      SELECT client_id, count(*), sum(worked_min) AS worked_min, min(work_date) AS oldest_date,
        count(*) FILTER (WHERE work_date < ${thisWeek.from}) AS overdue_count
      FROM time_entries JOIN sites ON sites.id = site_id
      WHERE ${isWaiting} AND ${siteScope(actor, 'siteId')}
      GROUP BY client_id)
    SELECT backlog.*, clients.name AS client_name, sent_at AS reminded_at,
      client_id IN (SELECT client_id FROM users WHERE ${isRemindable}) AS has_users
    FROM backlog
    LEFT JOIN validation_reminders USING (client_id)
    JOIN clients ON clients.id = client_id
    ORDER BY oldest_date, sort_name`.execute(db);
  return rows;
}
