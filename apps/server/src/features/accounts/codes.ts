import { hash, randomInt } from 'node:crypto';
import { ApiError } from '@timesheet/core/api/error';
import { addMinutes, toInstant, type Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { withCompany, type CompanyContext, type Services } from '../../http/context';

const LIFETIME_MIN = { invite: 7 * 24 * 60, confirm: 7 * 24 * 60, reset: 60 };
export type Purpose = keyof typeof LIFETIME_MIN;

/** Crockford's base 32, which has no two characters that look alike on paper. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Groups of four characters, 20 random bits each. */
export function randomCode(groups: number): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}

/** Forgives case, spacing, and O or I typed for 0 or 1. */
export function hashCode(typed: string): string {
  const code = typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return hash('sha256', code);
}

export interface IssuedCode<User> {
  user: User;
  code: string;
  expiresAt: Instant;
}

export async function issueCodes<User extends { id: string }>(
  { db, now }: CompanyContext,
  purpose: Purpose,
  users: User[],
): Promise<IssuedCode<User>[]> {
  const expiresAt = addMinutes(now, LIFETIME_MIN[purpose]);
  const issued = users.map((user) => ({ user, code: randomCode(4), expiresAt }));
  await sql`
    INSERT INTO one_time_codes (user_id, code_hash, purpose, expires_at)
    SELECT *, ${purpose}, ${expiresAt}
    FROM unnest(${users.map(({ id }) => id)}::uuid[], ${issued.map(({ code }) => hashCode(code))}::text[])
    ON CONFLICT (company_id, user_id, purpose)
    DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`.execute(db);
  return issued;
}

export async function voidCodes({ db }: CompanyContext, userIds: string[]): Promise<void> {
  await db.deleteFrom('oneTimeCodes').where(isAnyOf('userId', userIds)).execute();
}

const badCode = (): ApiError => new ApiError('bad_code', { field: 'code' });

/**
 * Runs `work` for the holder of a live code, in their company. The code's row stays locked
 * meanwhile, so that once `work` has voided it a simultaneous request finds none.
 */
export async function withCode<Result>(
  services: Services,
  { purpose, code }: { purpose: Purpose; code: string },
  work: (ctx: CompanyContext, userId: string) => Promise<Result>,
): Promise<Result> {
  const isLive = sql<boolean>`
    code_hash = ${hashCode(code)} AND purpose = ${purpose} AND expires_at > ${toInstant(services.now())}`;
  const found = await services.database.acrossCompanies((db) =>
    db.selectFrom('oneTimeCodes').select('companyId').where(isLive).executeTakeFirst(),
  );
  if (!found) throw badCode();

  return withCompany(services, found.companyId, async (ctx) => {
    const held = await ctx.db
      .selectFrom('oneTimeCodes')
      .select('userId')
      .where(isLive)
      .forUpdate()
      .executeTakeFirst();
    if (!held) throw badCode();
    return work(ctx, held.userId);
  });
}
