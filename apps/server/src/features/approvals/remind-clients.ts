import { ApiError } from '@timesheet/core/api/error';
import { groupBy, unique } from '@timesheet/core/lists';
import { weekOf } from '@timesheet/core/time/dates';
import { addMinutes } from '@timesheet/core/time/instants';
import { dateIn, instantAt } from '@timesheet/core/time/zones';
import { sql, type NotNull } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { CompanyContext, Context } from '../../http/context';
import { forEachCompany, type Job } from '../../jobs/job';
import { queueMail } from '../../jobs/mail';
import { getClient } from '../clients/read-clients';
import { reminderMail } from './reminder-mail';
import { byWeek, isRemindable, readWaitingDays } from './waiting';

const WEEKLY_MAIL_TIME = '08:00';
/** How late the weekly mail still goes out, when the server was down on Monday morning. */
const CATCH_UP_MIN = 48 * 60;
const QUIET_AFTER_REMINDER_MIN = 60;

/** Mails each user about their own sites, if anything waits there. Null when mail cannot go out. */
async function mailClients(ctx: CompanyContext, clientIds: string[]): Promise<number | null> {
  const { db, company, now } = ctx;
  if (company.mode !== 'agency' || clientIds.length === 0) return 0;
  const waiting = groupBy(
    await readWaitingDays(db, isAnyOf('clientId', clientIds)),
    ({ clientId }) => clientId,
  );
  const users = await db
    .selectFrom('users')
    .select(['name', 'email', 'language', 'clientId', 'siteIds'])
    .where(isRemindable)
    .$narrowType<{ email: NotNull }>()
    .execute();

  const due = users.flatMap((user) => {
    const days = waiting
      .get(user.clientId)
      ?.filter(({ siteId }) => user.siteIds?.includes(siteId) ?? true);
    return days?.length ? { user, weeks: byWeek(days, company.weekStartsOn) } : [];
  });
  if (
    !(await queueMail(
      ctx,
      due.map(({ user, weeks }) => reminderMail(ctx, user, weeks)),
    ))
  )
    return null;
  await sql`
    INSERT INTO validation_reminders (client_id, sent_at)
    SELECT unnest(${unique(due.map(({ user }) => user.clientId))}::uuid[]), ${now}
    ON CONFLICT (company_id, client_id) DO UPDATE SET sent_at = excluded.sent_at`.execute(db);
  return due.length;
}

export async function remindClient(ctx: Context, clientId: string): Promise<{ sent: number }> {
  await takeTurn(ctx.db, 'reminders');
  await getClient(ctx, clientId);
  const recent = await ctx.db
    .selectFrom('validationReminders')
    .select('sentAt')
    .where('clientId', '=', clientId)
    .where('sentAt', '>', addMinutes(ctx.now, -QUIET_AFTER_REMINDER_MIN))
    .executeTakeFirst();
  if (recent) throw new ApiError('just_reminded');

  const sent = await mailClients(ctx, [clientId]);
  if (!sent) throw new ApiError(sent === null ? 'reminder_not_sent' : 'nobody_to_remind');
  return { sent };
}

async function sendMondayMail(ctx: CompanyContext): Promise<void> {
  const { db, company, now } = ctx;
  const monday = weekOf(dateIn(now, company.timeZone), 1).from;
  const due = instantAt(monday, WEEKLY_MAIL_TIME, company.timeZone);
  if (now < due || now > addMinutes(due, CATCH_UP_MIN)) return;
  const { rows } = await sql<{ clientId: string }>`
    INSERT INTO validation_reminders AS reminder (client_id, monday)
    SELECT id, ${monday} FROM clients WHERE active
    ON CONFLICT (company_id, client_id) DO UPDATE SET monday = excluded.monday
      WHERE reminder.monday IS DISTINCT FROM excluded.monday
    RETURNING client_id`.execute(db);
  await mailClients(
    ctx,
    rows.map(({ clientId }) => clientId),
  );
}

export const remindClientsWeekly: Job<void> = {
  name: 'remind_clients',
  schedule: '5 * * * *',
  run: (services) => forEachCompany(services, sendMondayMail),
};
