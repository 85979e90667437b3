import { createHmac, subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { MemberRole } from '../database/schema.generated.js';
import { createUnauthorizedError } from './errors.js';

const ACCESS_TOKEN_LIFETIME = '15m';

export interface AccessTokenClaims {
  memberId: string;
  chapterId: string;
  role: MemberRole;
}

export interface TokenSigner {
  signAccessToken(claims: AccessTokenClaims): Promise<string>;
  /** Throws a 401 for a token that is malformed, forged or expired. */
  verifyAccessToken(token: string): Promise<AccessTokenClaims>;
  /** The keyed hash under which a sign-in code or a refresh token is stored. */
  hashSecret(secret: string): string;
}

export function createTokenSigner(jwtSecret: string): TokenSigner {
  const key = subtle.importKey('raw', Buffer.from(jwtSecret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    async signAccessToken({ memberId, chapterId, role }) {
      return new SignJWT({ memberId, chapterId, role })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(memberId)
        .setIssuedAt()
        .setExpirationTime(ACCESS_TOKEN_LIFETIME)
        .sign(await key);
    },
    async verifyAccessToken(token) {
      try {
        const { payload } = await jwtVerify<AccessTokenClaims>(token, await key, { algorithms: ['HS256'] });
        return payload;
      } catch (error) {
        throw error instanceof errors.JOSEError ? createUnauthorizedError() : error;
      }
    },
    hashSecret: (secret) => createHmac('sha256', jwtSecret).update(`stored-secret:${secret}`).digest('base64url'),
  };
}
