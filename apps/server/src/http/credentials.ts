import '@fastify/cookie';
import { ApiError } from '@timesheet/core/api/error';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { TOKEN_LIFETIME_S } from './tokens';

export const SESSION_COOKIE = 'session';

/** Browsers name the asking page on every write and socket; other programs send no Origin. */
export function assertSameOrigin({ headers }: FastifyRequest, { publicUrl }: Settings): void {
  if (headers.origin === undefined) return;
  const own = [
    `http://${headers.host}`,
    `https://${headers.host}`,
    publicUrl && new URL(publicUrl).origin,
  ];
  if (!own.includes(headers.origin)) throw new ApiError('cross_site');
}

/** The bearer token of a phone or a script, else the browser's cookie. */
export function tokenOf(request: FastifyRequest, settings: Settings): string | undefined {
  const { authorization } = request.headers;
  if (authorization) return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  assertSameOrigin(request, settings);
  return request.cookies[SESSION_COOKIE];
}

/** A null token signs the browser out. */
export function setSessionCookie(
  reply: FastifyReply,
  token: string | null,
  settings: Settings,
): void {
  reply.setCookie(SESSION_COOKIE, token ?? '', {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.publicUrl?.startsWith('https:') ?? false,
    maxAge: token ? TOKEN_LIFETIME_S : 0,
  });
}
