import { sql } from 'kysely';
import { spend } from '../db/throttle';
import type { CompanyContext } from '../http/context';
import type { Mail } from '../ports/mailer';
import { enqueue, type Job } from './job';

export const sendMail: Job<Mail> = {
  name: 'send_mail',
  async run({ mailer }, mail) {
    if (!mailer) throw new Error('Mail is off in this process');
    await mailer.send(mail);
  },
};

/**
 * A mail that has used all its attempts, such as one to a mistyped address, would otherwise keep
 * its recipient and text in the queue, and the `jobs_failing` metric above 0.
 */
export const deleteFailedMail: Job = {
  name: 'delete_failed_mail',
  schedule: '25 3 * * *',
  async run({ database }) {
    await database.acrossCompanies((db) =>
      sql`
        SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(
          SELECT id FROM graphile_worker.jobs
          WHERE task_identifier = ${sendMail.name} AND attempts >= max_attempts))`.execute(db),
    );
  },
};

type MailKind = 'account' | 'invites' | 'notices';

/** Anyone can sign up, so a stranger must not be able to send much through this server. */
const DAILY_CAPS_UNTIL_CONFIRMED: Record<MailKind, number> = {
  account: 10,
  invites: 20,
  notices: 20,
};

/** A reset link expires in an hour, so it must not queue behind 10,000 schedule mails. */
const JOB_PRIORITIES: Record<MailKind, number> = { account: 0, invites: 1, notices: 2 };

/**
 * Sends once the transaction has committed, and again later if SMTP is down. Sends none and answers
 * false when mail is off or over the cap. Each kind has its own, so that notices never use up invites.
 */
export async function queueMail(
  ctx: CompanyContext,
  mails: Mail[],
  kind: MailKind = 'notices',
): Promise<boolean> {
  if (!ctx.services.mailer) return false;
  if (mails.length === 0) return true;
  const { id, emailConfirmed } = ctx.company;
  const cap = {
    key: `mail ${kind} ${id}`,
    max: DAILY_CAPS_UNTIL_CONFIRMED[kind],
    windowMin: 24 * 60,
  };
  if (!emailConfirmed && !(await spend(ctx, cap, mails.length))) return false;
  await enqueue(ctx.db, sendMail, mails, JOB_PRIORITIES[kind]);
  return true;
}
