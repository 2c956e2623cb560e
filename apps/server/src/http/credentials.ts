import '@fastify/cookie';
import { ApiError } from '@timesheet/core/api/error';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { TOKEN_LIFETIME_S } from './tokens';

const isHttps = ({ publicUrl }: Settings): boolean => publicUrl?.startsWith('https:') ?? false;

/** The prefix keeps a neighbouring subdomain from planting a cookie of this name. */
const cookieName = (settings: Settings): string =>
  isHttps(settings) ? '__Host-session' : 'session';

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
  // A link or an image sends no Origin, yet a read can have an effect: a first download ends undo.
  if (request.headers['sec-fetch-site']?.endsWith('-site')) throw new ApiError('cross_site');
  return request.cookies[cookieName(settings)];
}

/** A null token signs the browser out. */
export function setSessionCookie(
  reply: FastifyReply,
  token: string | null,
  settings: Settings,
): void {
  reply.setCookie(cookieName(settings), token ?? '', {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: isHttps(settings),
    maxAge: token ? TOKEN_LIFETIME_S : 0,
  });
}
