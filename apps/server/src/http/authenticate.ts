import { ApiError } from '@timesheet/core/api/error';
import type { Route } from '@timesheet/core/api/route';
import type { ActorRole } from '@timesheet/core/roles';
import { minutesBetween, type Instant } from '@timesheet/core/time/instants';
import { sql } from 'kysely';
import { prepared, type Db } from '../db/transaction';
import { COMPANY_COLUMNS, inTransaction, type Context, type Services } from './context';
import type { Claims } from './tokens';

/** How long a deactivated person's device may still hand in what it recorded. */
const GRACE_MIN = 14 * 24 * 60;

const actorSiteIds = sql<string[] | null>`CASE users.role
  WHEN 'manager' THEN users.site_ids
  WHEN 'client' THEN ARRAY(
    SELECT id FROM sites
    WHERE client_id = users.client_id AND (users.site_ids IS NULL OR id = ANY(users.site_ids)))
  END`;

const clientAccessIsOn = sql<boolean>`(users.role <> 'client' OR (
  companies.mode = 'agency' AND (SELECT active FROM clients WHERE id = users.client_id)))`;

async function identify(
  db: Db,
  claims: Claims,
  now: Instant,
): Promise<Pick<Context, 'actor' | 'company'>> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('companies', 'companies.id', 'sessions.companyId')
    .select(COMPANY_COLUMNS)
    .select(['users.name as userName', 'users.role', 'users.clientId', 'users.language'])
    .select(['users.deactivatedAt', actorSiteIds.as('siteIds')])
    .where('sessions.id', '=', claims.sid)
    .where('users.id', '=', claims.sub)
    .where(clientAccessIsOn)
    .$call(prepared)
    .executeTakeFirst();
  if (!row || (row.deactivatedAt && minutesBetween(row.deactivatedAt, now) > GRACE_MIN)) {
    throw new ApiError('unauthenticated');
  }

  const { userName, role, clientId, language, deactivatedAt, siteIds, ...company } = row;
  const person = { id: claims.sub, name: userName, role, clientId, language, siteIds };
  return { company, actor: { ...person, active: !deactivatedAt, sessionId: claims.sid } };
}

interface Access extends Pick<Route, 'acceptsDeactivated'> {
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
    const { actor, company } = await identify(ctx.db, claims, ctx.now);
    if (!actor.active && !access.acceptsDeactivated) throw new ApiError('deactivated');
    if (!access.roles.includes(actor.role)) throw new ApiError('forbidden');
    return work({ ...ctx, actor, company });
  });
}
