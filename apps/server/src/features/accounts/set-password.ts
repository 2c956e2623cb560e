import type {
  InvitePreview,
  PasswordByCode,
  PasswordChange,
  SignedIn,
} from '@timesheet/core/api/accounts';
import { recordEvents } from '../../db/events';
import type { CompanyContext, Context, Services } from '../../http/context';
import type { Http } from '../../http/feature';
import { queueMail } from '../../jobs/mail';
import { assertSecondFactor } from '../security/second-factor';
import { withCode } from './codes';
import { warningMails } from './mails';
import { assertOwnPassword, hashNewPassword } from './passwords';
import { getAccount } from './read-account';
import { endOtherSessions, endSessions, startSession } from './sessions';

const EVENT_TYPES = {
  invite: 'account.joined',
  reset: 'account.password_reset',
  change: 'account.password_changed',
} as const;

async function setPassword(
  ctx: CompanyContext,
  userId: string,
  way: keyof typeof EVENT_TYPES,
  { password, language }: Pick<PasswordByCode, 'password' | 'language'>,
): Promise<void> {
  const { db, company } = ctx;
  const user = await getAccount(ctx, userId);
  const passwordHash = await hashNewPassword(password, [company.name, user.name, user.email]);
  await db
    .deleteFrom('oneTimeCodes')
    .where('userId', '=', userId)
    .where('purpose', '<>', 'confirm')
    .execute();
  await db.updateTable('users').set({ passwordHash, language }).where('id', '=', userId).execute();
  await recordEvents({ ...ctx, actor: user }, [{ userId, change: { type: EVENT_TYPES[way] } }]);
  if (way === 'invite') ctx.announce('people');
  else await queueMail(ctx, warningMails(ctx, 'passwordChanged', [user]), 'account');
}

export function previewInvite(services: Services, code: string): Promise<InvitePreview> {
  return withCode(services, { purpose: 'invite', code }, async (ctx, userId) => {
    const { name, email, signInName } = await getAccount(ctx, userId);
    return { name, companyName: ctx.company.name, signInWith: email ?? signInName ?? '' };
  });
}

/** A code stands for the password only: it never gets round two-step sign-in. */
export function setPasswordByCode(
  services: Services,
  purpose: 'invite' | 'reset',
  form: PasswordByCode,
  http: Http,
): Promise<SignedIn> {
  return withCode(services, { purpose, code: form.code }, async (ctx, userId) => {
    await setPassword(ctx, userId, purpose, form);
    await assertSecondFactor(ctx, userId, form.secondFactor);
    await endSessions(ctx, userId);
    return startSession(ctx, userId, http);
  });
}

export async function changePassword(ctx: Context, form: PasswordChange): Promise<void> {
  await assertOwnPassword(ctx, form.currentPassword);
  await setPassword(ctx, ctx.actor.id, 'change', form);
  await endOtherSessions(ctx);
}
