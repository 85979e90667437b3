import { createHmac } from 'node:crypto';

import { createSigner, createVerifier, TokenError } from 'fast-jwt';

import type { MemberRole } from '../database/schema.generated.js';
import { createUnauthorizedError } from './errors.js';

const ACCESS_TOKEN_LIFETIME = '15m';

export interface AccessTokenClaims {
  memberId: string;
  chapterId: string;
  role: MemberRole;
}

export interface TokenSigner {
  signAccessToken(claims: AccessTokenClaims): string;
  /** Throws a 401 for a token that is malformed, forged or expired. */
  verifyAccessToken(token: string): AccessTokenClaims;
  /** The keyed hash under which a sign-in code or a refresh token is stored. */
  hashSecret(secret: string): string;
}

export function createTokenSigner(jwtSecret: string): TokenSigner {
  const signToken = createSigner({ key: jwtSecret, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFETIME });
  const verifyToken = createVerifier({ key: jwtSecret, algorithms: ['HS256'], requiredClaims: ['exp'] });
  return {
    signAccessToken: ({ memberId, chapterId, role }) => signToken({ sub: memberId, memberId, chapterId, role }),
    verifyAccessToken(token) {
      try {
        return verifyToken(token);
      } catch (error) {
        throw error instanceof TokenError ? createUnauthorizedError() : error;
      }
    },
    hashSecret: (secret) => createHmac('sha256', jwtSecret).update(`stored-secret:${secret}`).digest('base64url'),
  };
}
