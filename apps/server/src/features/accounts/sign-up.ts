import { randomUUID } from 'node:crypto';
import type { SignedIn, SignUp } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import { ruleSetForZone } from '@timesheet/core/labour/rule-set-names';
import { recordEvents } from '../../db/events';
import { spend } from '../../db/throttle';
import { COMPANY_COLUMNS, inTransaction, type Services } from '../../http/context';
import type { Http } from '../../http/feature';
import { withCounters } from './guesses';
import { mailCode } from './mailed-codes';
import { hashNewPassword } from './passwords';
import { startSession } from './sessions';

export async function signUp(services: Services, form: SignUp, http: Http): Promise<SignedIn> {
  if (services.settings.signUpClosed) throw new ApiError('sign_up_closed');
  const perAddress = { key: `sign-up ${http.request.ip}`, max: 1000, windowMin: 24 * 60 };
  if (!(await withCounters(services, (counters) => spend(counters, perAddress)))) {
    throw new ApiError('rate_limited');
  }

  const { companyName, name, email, language, mode, currency, timeZone = 'UTC' } = form;
  const passwordHash = await hashNewPassword(form.password, [companyName, name, email]);

  return inTransaction(services, randomUUID(), async (transaction) => {
    const company = await transaction.db
      .insertInto('companies')
      .values({ name: companyName, mode, currency, timeZone, rules: ruleSetForZone(timeZone) })
      .returning(COMPANY_COLUMNS)
      .executeTakeFirstOrThrow();
    const ctx = { ...transaction, company };
    const admin = await ctx.db
      .insertInto('users')
      .values({ role: 'admin', name, email, language, passwordHash })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordEvents({ ...ctx, actor: admin }, [
      { userId: admin.id, change: { type: 'person.added', role: 'admin' } },
    ]);
    await mailCode(ctx, 'confirm', admin.id);
    return startSession(ctx, admin.id, http);
  });
}
