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

/** Anyone can sign up, so a stranger must not be able to send much through this server. */
const DAILY_CAPS_UNTIL_CONFIRMED = { invites: 20, account: 10, notices: 20 };

/**
 * Sends once the transaction has committed, and again later if SMTP is down. Sends none and answers
 * false when mail is off or over the cap. Each kind has its own, so that notices never use up invites.
 */
export async function queueMail(
  ctx: CompanyContext,
  mails: Mail[],
  kind: keyof typeof DAILY_CAPS_UNTIL_CONFIRMED = 'notices',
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
  await enqueue(ctx.db, sendMail, mails);
  return true;
}
