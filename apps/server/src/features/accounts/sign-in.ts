import type { SignedIn, SignIn } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import { isUsedUp, spend } from '../../db/throttle';
import { withCompany, type Services } from '../../http/context';
import type { Http } from '../../http/feature';
import { assertSecondFactor } from '../security/second-factor';
import { guess, withCounters, wrongGuesses } from './guesses';
import { withPassword } from './passwords';
import { findAccounts, type Candidate } from './read-account';
import { startSession } from './sessions';

/**
 * Failures count per account and network address, so that neither a stranger elsewhere nor a
 * colleague on the same Wi-Fi locks anyone out, and per account, against guessing from many places.
 * An address with many failures gets fewer tries at each account, but never none.
 */
async function provenAccounts(services: Services, form: SignIn, ip: string): Promise<Candidate[]> {
  const fromAddress = wrongGuesses(`sign-in from ${ip}`, 100);
  const isNoisy = await withCounters(services, (counters) => isUsedUp(counters, fromAddress));
  const limits = [
    wrongGuesses(`sign-in from ${ip} as ${form.email}`, isNoisy ? 3 : 10),
    wrongGuesses(`sign-in as ${form.email}`, 50),
  ];

  let proven: Candidate[] = [];
  const isRight = await guess(services, limits, async () => {
    proven = await withPassword(
      await findAccounts(services, form.email, form.companyId),
      form.password,
    );
    return proven.length > 0;
  });
  if (!isRight) await withCounters(services, (counters) => spend(counters, fromAddress));
  return proven;
}

export async function signIn(services: Services, form: SignIn, http: Http): Promise<SignedIn> {
  const { ip, log } = http.request;
  const proven = await provenAccounts(services, form, ip);
  const [account] = proven;
  if (!account) {
    log.info({ ip }, 'sign-in refused');
    throw new ApiError('wrong_credentials');
  }
  const companies = proven
    .filter(({ active }) => active)
    .map(({ companyId, companyName }) => ({ id: companyId, name: companyName }));
  if (companies.length > 1) throw new ApiError('choose_company', { companies });

  return withCompany(services, account.companyId, async (ctx) => {
    // A password that was replaced while it was being checked must not open a session.
    const unchanged = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw new ApiError('wrong_credentials');
    await assertSecondFactor(ctx, account.id, form.secondFactor);
    return startSession(ctx, account.id, http);
  });
}
