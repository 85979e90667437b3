import type {
  CurrentMember,
  Member,
  MemberOptions,
  MemberPage,
  MemberProfile,
  QueryOf,
  UpdateMember,
} from '@/types/api';

import { sendRequest } from './client';

export function getCurrentMember(): Promise<CurrentMember> {
  return sendRequest({ url: '/members/me' });
}

export function getMemberOptions(): Promise<MemberOptions> {
  return sendRequest({ url: '/members/options' });
}

export function searchMembers(params: QueryOf<'searchMembers'>): Promise<MemberPage> {
  return sendRequest({ url: '/members', params });
}

export function getMemberProfile(id: string): Promise<MemberProfile> {
  return sendRequest({ url: `/members/${id}` });
}

export function updateMember(id: string, changes: UpdateMember): Promise<Member> {
  return sendRequest({ method: 'patch', url: `/members/${id}`, data: changes });
}
