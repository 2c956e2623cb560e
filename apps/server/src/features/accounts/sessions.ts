import type { Account, Service, Session, SignedIn } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import { addMinutes, type Instant } from '@timesheet/core/time/instants';
import { sql, type Expression } from 'kysely';
import type { CompanyContext, Context, Services } from '../../http/context';
import { setSessionCookie, tokenOf } from '../../http/credentials';
import type { Http } from '../../http/feature';
import { TOKEN_LIFETIME_S } from '../../http/tokens';
import { getAccount } from './read-account';

const MAX_USER_AGENT_LENGTH = 300;
/** However much it is used, a session is not renewed beyond this. */
const MAX_SESSION_AGE_MIN = 365 * 24 * 60;

/** A session last renewed before this has no live token left. */
export const oldestLiveRenewal = (now: Instant): Instant => addMinutes(now, -TOKEN_LIFETIME_S / 60);

export function describeService({ settings, mailer, geocoder }: Services): Service {
  return {
    signUpOpen: !settings.signUpClosed,
    mailEnabled: mailer !== null,
    geocodingEnabled: geocoder !== null,
    mapStyleUrl: settings.mapStyleUrl ?? null,
    publicUrl: settings.publicUrl ?? null,
  };
}

function signToken({ services }: CompanyContext, user: Account, sid: string): Promise<string> {
  const { id: sub, companyId, role, clientId } = user;
  return services.tokens.sign({ sub, sid, companyId, role, clientId });
}

/** A browser holds one cookie. Once a sign-in has replaced it, this ends the session that it held. */
export async function replacingSession(
  services: Services,
  { request }: Http,
  signingIn: Promise<SignedIn>,
): Promise<SignedIn> {
  const signedIn = await signingIn;
  const token = request.headers.origin && tokenOf(request, services.settings);
  const claims = token && (await services.tokens.verify(token));
  if (!claims) return signedIn;
  const { companyId, sid, sub } = claims;
  await services.database.acrossCompanies((db) =>
    db.deleteFrom('sessions').where('companyId', '=', companyId).where('id', '=', sid).execute(),
  );
  services.hints.publish([{ companyId, topic: 'account', userIds: [sub] }]);
  return signedIn;
}

/** Signs in a person who has proved who they are, if their account is open. */
export async function startSession(
  ctx: CompanyContext,
  userId: string,
  { request, reply }: Http,
): Promise<SignedIn> {
  const { db, now, company, services } = ctx;
  const user = await getAccount(ctx, userId);
  if (!user.active) throw new ApiError('deactivated');
  if (!user.admitted) throw new ApiError('client_access_off');

  const userAgent = request.headers['user-agent']?.slice(0, MAX_USER_AGENT_LENGTH);
  const session = await db
    .insertInto('sessions')
    .values({ userId, userAgent, createdAt: now, renewedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await signToken(ctx, user, session.id);
  setSessionCookie(reply, token, services.settings);
  ctx.announce('account', { userIds: [userId] });
  request.log.info({ companyId: company.id, userId, ip: request.ip }, 'signed in');
  return { token, user, company, service: describeService(services) };
}

export async function renewSession(
  ctx: Context,
  { request, reply }: Http,
): Promise<Session & { token?: string }> {
  const { db, now, actor, company, services } = ctx;
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ renewedAt: now })
    .where('id', '=', actor.sessionId)
    .where('createdAt', '>', addMinutes(now, -MAX_SESSION_AGE_MIN))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new ApiError('unauthenticated');
  const user = await getAccount(ctx, actor.id);
  const session = { user, company, service: describeService(services) };
  const token = await signToken(ctx, user, actor.sessionId);
  // A script on the page must not be able to trade the cookie for a token that it can carry off.
  if (request.headers.authorization) return { ...session, token };
  setSessionCookie(reply, token, services.settings);
  return session;
}

/** Revokes a person's sessions, closes their sockets, and says how many there were. */
export async function endSessions(
  { db, announce }: CompanyContext,
  userId: string,
  which: Expression<boolean> = sql`true`,
): Promise<number> {
  const ended = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where(which)
    .returning('id')
    .execute();
  announce('account', { userIds: [userId] });
  return ended.length;
}

export function endOtherSessions(ctx: Context): Promise<number> {
  return endSessions(ctx, ctx.actor.id, sql`id <> ${ctx.actor.sessionId}`);
}

export async function signOut(ctx: Context, { reply }: Http): Promise<void> {
  await endSessions(ctx, ctx.actor.id, sql`id = ${ctx.actor.sessionId}`);
  setSessionCookie(reply, null, ctx.services.settings);
}
