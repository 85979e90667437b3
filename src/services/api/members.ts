import type { CurrentMember, MemberOptions } from '@/types/api';

import { sendRequest } from './client';

export function getCurrentMember(): Promise<CurrentMember> {
  return sendRequest({ url: '/members/me' });
}

export function getMemberOptions(): Promise<MemberOptions> {
  return sendRequest({ url: '/members/options' });
}
