import { webcrypto } from 'node:crypto';
import type { ActorRole } from '@timesheet/core/roles';
import { errors, jwtVerify, SignJWT } from 'jose';

export const TOKEN_LIFETIME_S = 30 * 24 * 3600;
/** Keeps out a token that another program signed with the same secret. */
const AUDIENCE = 'timesheet';

export interface Claims {
  sub: string;
  /** The session's id: deleting that row revokes the token. */
  sid: string;
  companyId: string;
  role: ActorRole;
  clientId: string | null;
}

export interface Tokens {
  sign(claims: Claims): Promise<string>;
  /** Null for a token that is malformed, forged or expired. */
  verify(token: string): Promise<Claims | null>;
}

export async function createTokens(secret: string, now: () => Date): Promise<Tokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await webcrypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, [
    'sign',
    'verify',
  ]);
  return {
    sign(claims) {
      const issuedAt = Math.floor(now().getTime() / 1000);
      return new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
        .setAudience(AUDIENCE)
        .setIssuedAt(issuedAt)
        .setExpirationTime(issuedAt + TOKEN_LIFETIME_S)
        .sign(key);
    },
    async verify(token) {
      try {
        const options = { algorithms: ['HS256'], audience: AUDIENCE, currentDate: now() };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
