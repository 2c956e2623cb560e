import { ApiError } from '@timesheet/core/api/error';
import type {
  FullProof,
  PasswordProof,
  RecoveryCodes,
  TwoStepSecret,
} from '@timesheet/core/api/security';
import { TOTP } from 'otpauth';
import { recordEvents } from '../../db/events';
import type { Context } from '../../http/context';
import { queueMail } from '../../jobs/mail';
import { hashCode, randomCode } from '../accounts/codes';
import { warningMails } from '../accounts/mails';
import { assertOwnPassword } from '../accounts/passwords';
import { getAccount } from '../accounts/read-account';
import { endOtherSessions } from '../accounts/sessions';
import { assertCodeFits, findFactor } from './second-factor';

const RECOVERY_CODE_COUNT = 8;
/** 120 bits, which is enough for a plain hash to keep a code safe for years. */
const RECOVERY_CODE_GROUPS = 6;

async function issueRecoveryCodes(
  ctx: Context,
  type: 'account.two_step_on' | 'account.recovery_codes_renewed',
): Promise<RecoveryCodes> {
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomCode(RECOVERY_CODE_GROUPS),
  );
  await ctx.db
    .updateTable('secondFactors')
    .set({ enabled: true, recoveryCodeHashes: recoveryCodes.map(hashCode) })
    .where('userId', '=', ctx.actor.id)
    .execute();
  await recordEvents(ctx, [{ userId: ctx.actor.id, change: { type } }]);
  return { recoveryCodes };
}

async function assertBothFactors(ctx: Context, proof: FullProof): Promise<void> {
  await assertOwnPassword(ctx, proof.currentPassword);
  const factor = await findFactor(ctx, ctx.actor.id);
  if (!factor?.enabled) throw new ApiError('wrong_status');
  await assertCodeFits(ctx, factor, proof.secondFactor);
}

export async function startTwoStep(ctx: Context, proof: PasswordProof): Promise<TwoStepSecret> {
  await assertOwnPassword(ctx, proof.currentPassword);
  if ((await findFactor(ctx, ctx.actor.id))?.enabled) throw new ApiError('wrong_status');
  const user = await getAccount(ctx, ctx.actor.id);
  // A colon would end the issuer in the URI's label.
  const totp = new TOTP({
    issuer: ctx.company.name.replaceAll(':', ' '),
    label: user.email ?? user.name,
  });
  const totpSecret = totp.secret.base32;
  await ctx.db
    .insertInto('secondFactors')
    .values({ userId: user.id, totpSecret })
    .onConflict((conflict) => conflict.columns(['companyId', 'userId']).doUpdateSet({ totpSecret }))
    .execute();
  return { secret: totpSecret, uri: totp.toString() };
}

export async function enableTwoStep(ctx: Context, code: string): Promise<RecoveryCodes> {
  const factor = await findFactor(ctx, ctx.actor.id);
  if (!factor || factor.enabled) throw new ApiError('wrong_status');
  await assertCodeFits(ctx, factor, code);
  await endOtherSessions(ctx);
  return issueRecoveryCodes(ctx, 'account.two_step_on');
}

export async function renewRecoveryCodes(ctx: Context, proof: FullProof): Promise<RecoveryCodes> {
  await assertBothFactors(ctx, proof);
  return issueRecoveryCodes(ctx, 'account.recovery_codes_renewed');
}

/** Where the company requires two-step sign-in, the person then has to set it up again. */
export async function removeTwoStep(ctx: Context, userId: string): Promise<void> {
  const removed = await ctx.db
    .deleteFrom('secondFactors')
    .where('userId', '=', userId)
    .returning('enabled')
    .executeTakeFirst();
  if (!removed?.enabled) return;
  await recordEvents(ctx, [{ userId, change: { type: 'account.two_step_off' } }]);
  await queueMail(ctx, warningMails(ctx, 'twoStepOff', [await getAccount(ctx, userId)]), 'account');
  ctx.announce('account', { userIds: [userId] });
}

export async function disableTwoStep(ctx: Context, proof: FullProof): Promise<void> {
  await assertBothFactors(ctx, proof);
  await removeTwoStep(ctx, ctx.actor.id);
}
