import { ApiError } from '@timesheet/core/api/error';
import { sql } from 'kysely';
import { TOTP } from 'otpauth';
import { recordEvents } from '../../db/events';
import type { CompanyContext } from '../../http/context';
import { hashCode } from '../accounts/codes';
import { guess, wrongGuesses } from '../accounts/guesses';

interface Factor {
  userId: string;
  totpSecret: string;
  enabled: boolean;
}

export function findFactor({ db }: CompanyContext, userId: string): Promise<Factor | undefined> {
  return db
    .selectFrom('secondFactors')
    .select(['userId', 'totpSecret', 'enabled'])
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

/** Takes the code of this half-minute or of one beside it, once. */
async function spendAppCode(
  { db, now }: CompanyContext,
  factor: Factor,
  token: string,
): Promise<boolean> {
  const totp = new TOTP({ secret: factor.totpSecret });
  const timestamp = Date.parse(now);
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) return false;
  const step = totp.counter({ timestamp }) + drift;
  const { numUpdatedRows } = await db
    .updateTable('secondFactors')
    .set({ lastStep: step })
    .where('userId', '=', factor.userId)
    .where('lastStep', '<', step)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function spendRecoveryCode(
  ctx: CompanyContext,
  { userId }: Factor,
  code: string,
): Promise<boolean> {
  const codeHash = hashCode(code);
  const { numUpdatedRows } = await ctx.db
    .updateTable('secondFactors')
    .set({ recoveryCodeHashes: sql`array_remove(recovery_code_hashes, ${codeHash})` })
    .where('userId', '=', userId)
    .where(sql<boolean>`${codeHash} = ANY(recovery_code_hashes)`)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return false;
  await recordEvents({ ...ctx, actor: { id: userId } }, [
    { userId, change: { type: 'account.recovery_code_used' } },
  ]);
  return true;
}

export async function assertCodeFits(
  ctx: CompanyContext,
  factor: Factor,
  typed: string,
): Promise<void> {
  const code = typed.replace(/\s/g, '');
  const spendCode = /^\d{6}$/.test(code) ? spendAppCode : spendRecoveryCode;
  // Six digits would fall within a year at ten tries every quarter of an hour.
  const limits = [
    wrongGuesses(`second factor ${factor.userId}`, 5),
    { key: `second factor by day ${factor.userId}`, max: 20, windowMin: 24 * 60 },
  ];
  if (await guess(ctx.services, limits, () => spendCode(ctx, factor, code))) return;
  ctx.services.log.info({ userId: factor.userId }, 'second factor refused');
  throw new ApiError('wrong_second_factor', { field: 'secondFactor' });
}

/** Passes for a person who has two-step sign-in off. */
export async function assertSecondFactor(
  ctx: CompanyContext,
  userId: string,
  typed: string | undefined,
): Promise<void> {
  const factor = await findFactor(ctx, userId);
  if (!factor?.enabled) return;
  if (!typed) throw new ApiError('second_factor_required');
  await assertCodeFits(ctx, factor, typed);
}
