import { definePublicRoute } from '../../http/defineRoute.js';
import { limitByIpAddress } from './rateLimits.js';
import { refreshTokenSchema, requestCodeSchema, tokenPairSchema, verifyCodeSchema } from './schemas.js';
import { endSession, refreshSession } from './sessionService.js';
import { requestCode, verifyCode } from './signInService.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'requestCode',
    summary: 'Email a six-digit sign-in code to an invited address',
    method: 'post',
    path: '/auth/code',
    body: requestCodeSchema,
    handler: async ({ dependencies, ipAddress, body }) => {
      await limitByIpAddress(dependencies, ipAddress);
      await requestCode(dependencies, body.email);
    },
  }),
  definePublicRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for tokens',
    method: 'post',
    path: '/auth/verify',
    body: verifyCodeSchema,
    response: tokenPairSchema,
    handler: async ({ dependencies, ipAddress, body }) => {
      await limitByIpAddress(dependencies, ipAddress);
      return verifyCode(dependencies, body.email, body.code);
    },
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    method: 'post',
    path: '/auth/refresh',
    body: refreshTokenSchema,
    response: tokenPairSchema,
    handler: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'endSession',
    summary: 'Revoke a refresh token and the others of its session',
    method: 'post',
    path: '/auth/sign-out',
    body: refreshTokenSchema,
    handler: ({ dependencies, body }) => endSession(dependencies, body.refreshToken),
  }),
];
