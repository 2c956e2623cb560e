import { ApiError } from '@timesheet/core/api/error';
import type { Route } from '@timesheet/core/api/route';
import type { ActorRole } from '@timesheet/core/roles';
import { minutesBetween, type Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { prepare } from '../db/prepare';
import type { Db } from '../db/transaction';
import { COMPANY_COLUMNS, inTransaction, type Context, type Services } from './context';
import type { Claims } from './tokens';

/** How long a deactivated person's device, or a revoked kiosk, may still hand in what it recorded. */
export const GRACE_MIN = 14 * 24 * 60;

const actorSiteIds = sql<string[] | null>`CASE users.role
  WHEN 'manager' THEN users.site_ids
  WHEN 'client' THEN ARRAY(
    SELECT id FROM sites
    WHERE client_id = users.client_id AND (users.site_ids IS NULL OR id = ANY(users.site_ids)))
  END`;

export const clientAccessIsOn = sql<boolean>`(users.role <> 'client' OR (
  companies.mode = 'agency' AND (SELECT active FROM clients WHERE id = users.client_id)))`;

export const twoStepEnabled = sql<boolean>`EXISTS (
  SELECT FROM second_factors WHERE user_id = users.id AND enabled)`;

export const mustSetUpTwoStep = sql<boolean>`(
  companies.two_step_required AND users.role IN ('admin', 'payroll') AND NOT ${twoStepEnabled})`;

type Identity = Pick<Context, 'actor' | 'company'> & { lacksTwoStep?: boolean };

const isPastGrace = (endedAt: Instant | null, now: Instant): boolean =>
  endedAt !== null && minutesBetween(endedAt, now) > GRACE_MIN;

async function identifyKiosk(db: Db, { sub: id }: Claims, now: Instant): Promise<Identity> {
  const row = await db
    .selectFrom('kiosks')
    .innerJoin('companies', 'companies.id', 'kiosks.companyId')
    .select(COMPANY_COLUMNS)
    .select(['kiosks.name as kioskName', 'kiosks.siteId', 'kiosks.revokedAt'])
    .where('kiosks.id', '=', id)
    .executeTakeFirst();
  if (!row || isPastGrace(row.revokedAt, now)) throw new ApiError('unauthenticated');

  const { kioskName: name, siteId, revokedAt, ...company } = row;
  const kiosk = { id, name, role: 'kiosk', clientId: null, language: 'en', sessionId: id } as const;
  return { company, actor: { ...kiosk, siteIds: [siteId], active: true, revokedAt } };
}

const selectSession = prepare((db, claims: Claims) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('companies', 'companies.id', 'sessions.companyId')
    .select(COMPANY_COLUMNS)
    .select(['users.name as userName', 'users.role', 'users.clientId', 'users.language'])
    .select([
      'users.deactivatedAt',
      actorSiteIds.as('siteIds'),
      mustSetUpTwoStep.as('lacksTwoStep'),
    ])
    .where('sessions.id', '=', claims.sid)
    .where('users.id', '=', claims.sub)
    .where(clientAccessIsOn),
);

async function identifyUser(db: Db, claims: Claims, now: Instant): Promise<Identity> {
  const [row] = await selectSession(db, claims);
  if (!row || isPastGrace(row.deactivatedAt, now)) {
    throw new ApiError('unauthenticated');
  }

  const { userName, role, clientId, language, deactivatedAt, siteIds, lacksTwoStep, ...company } =
    row;
  const person = { id: claims.sub, name: userName, role, clientId, language, siteIds };
  return {
    company,
    lacksTwoStep,
    actor: { ...person, active: !deactivatedAt, sessionId: claims.sid },
  };
}

interface Access extends Pick<Route, 'acceptsDeactivated' | 'beforeTwoStep'> {
  roles: readonly ActorRole[];
}

/** Runs `work` in one transaction as the token's holder, if their present state allows it. */
export async function withActor<Result>(
  services: Services,
  token: string | undefined,
  access: Access,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const claims = token && (await services.tokens.verify(token));
  if (!claims) throw new ApiError('unauthenticated');

  return inTransaction(services, claims.companyId, async (ctx) => {
    const identify = claims.role === 'kiosk' ? identifyKiosk : identifyUser;
    const { actor, company, lacksTwoStep } = await identify(ctx.db, claims, ctx.now);
    if (!actor.active && !access.acceptsDeactivated) throw new ApiError('deactivated');
    if (actor.revokedAt && !access.acceptsDeactivated) throw new ApiError('kiosk_revoked');
    if (!access.roles.includes(actor.role)) throw new ApiError('forbidden');
    // Recorded time must arrive whatever the state of the account.
    if (lacksTwoStep && !access.beforeTwoStep && !access.acceptsDeactivated) {
      throw new ApiError('two_step_required');
    }
    return work({ ...ctx, actor, company });
  });
}
