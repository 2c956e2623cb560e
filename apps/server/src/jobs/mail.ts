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

/** Sends once the transaction has committed, and again later if SMTP is down. With mail off, does nothing. */
export async function queueMail(ctx: CompanyContext, mails: Mail[]): Promise<void> {
  if (ctx.services.mailer && mails.length > 0) await enqueue(ctx.db, sendMail, mails);
}
