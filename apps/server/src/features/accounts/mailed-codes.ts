import { spend } from '../../db/throttle';
import { withCompany, type CompanyContext, type Services } from '../../http/context';
import { enqueue, type Job } from '../../jobs/job';
import { queueMail } from '../../jobs/mail';
import { issueCodes, withCode } from './codes';
import { codeMails } from './mails';
import { findAccounts, getAccount } from './read-account';

/** Answers false when nothing went out, as when someone tries to flood a stranger's inbox. */
export async function mailCode(
  ctx: CompanyContext,
  purpose: 'reset' | 'confirm',
  userId: string,
): Promise<boolean> {
  const user = await getAccount(ctx, userId);
  // A temp's accounts share an address, and each gets its own reset link.
  const recipient = purpose === 'reset' ? userId : user.email;
  if (!(await spend(ctx, { key: `${purpose} ${recipient}`, max: 3, windowMin: 15 }))) return false;
  return queueMail(ctx, codeMails(ctx, purpose, await issueCodes(ctx, purpose, [user])), 'account');
}

export const mailResetLinks: Job<{ email: string }> = {
  name: 'mail_reset_links',
  async run(services, { email }) {
    for (const { id, companyId, active } of await findAccounts(services, email)) {
      if (active) await withCompany(services, companyId, (ctx) => mailCode(ctx, 'reset', id));
    }
  },
};

/** Leaves even the look-up to a job, so that the answer takes as long for an unknown address. */
export async function requestReset({ mailer, database }: Services, email: string): Promise<void> {
  if (mailer) await database.acrossCompanies((db) => enqueue(db, mailResetLinks, [{ email }]));
}

/** The link stays good until it expires: opening it twice is no error. */
export function confirmEmail(services: Services, code: string): Promise<void> {
  return withCode(services, { purpose: 'confirm', code }, async ({ db, announce }) => {
    await db.updateTable('companies').set({ emailConfirmed: true }).execute();
    announce('company');
  });
}
