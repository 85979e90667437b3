import type { TokenPair } from '@/types/api';

import { sendPublicRequest } from './client';

export function requestCode(email: string): Promise<void> {
  return sendPublicRequest({ method: 'post', url: '/auth/code', data: { email } });
}

export function verifyCode(email: string, code: string): Promise<TokenPair> {
  return sendPublicRequest({ method: 'post', url: '/auth/verify', data: { email, code } });
}

export function refreshSession(refreshToken: string): Promise<TokenPair> {
  return sendPublicRequest({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
}

export function endSession(refreshToken: string): Promise<void> {
  return sendPublicRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken } });
}
