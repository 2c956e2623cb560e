import type { Account } from '@timesheet/core/api/accounts';
import type { NotNull } from 'kysely';
import { equalsIfGiven } from '../../db/expressions';
import { clientAccessIsOn, mustSetUpTwoStep, twoStepEnabled } from '../../http/authenticate';
import type { CompanyContext, Services } from '../../http/context';

export function getAccount(
  { db }: CompanyContext,
  userId: string,
): Promise<Account & { admitted: boolean }> {
  return db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select([
      'users.id',
      'companyId',
      'users.name',
      'role',
      'active',
      'email',
      'signInName',
      'phone',
    ])
    .select(['language', 'clientId', 'siteIds', clientAccessIsOn.as('admitted')])
    .select([twoStepEnabled.as('twoStepEnabled'), mustSetUpTwoStep.as('mustSetUpTwoStep')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export interface Candidate {
  id: string;
  companyId: string;
  companyName: string;
  active: boolean;
  passwordHash: string;
}

/** Each costs a hash. The oldest companies come first, so that new sign-ups cannot crowd one out. */
const MAX_ACCOUNTS_PER_LOGIN = 20;

/** The accounts, in any company, that sign in with this address or sign-in name. */
export function findAccounts(
  services: Services,
  login: string,
  companyId?: string,
): Promise<Candidate[]> {
  return services.database.acrossCompanies((db) =>
    db
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .select(['users.id', 'companyId', 'companies.name as companyName', 'active', 'passwordHash'])
      .where(login.includes('@') ? 'email' : 'signInName', '=', login)
      .where('passwordHash', 'is not', null)
      .where(equalsIfGiven('companyId', companyId))
      .orderBy('active', 'desc')
      .orderBy('companies.createdAt')
      .limit(MAX_ACCOUNTS_PER_LOGIN)
      .$narrowType<{ passwordHash: NotNull }>()
      .execute(),
  );
}
