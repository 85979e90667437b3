import type {
  AdminMemberDetail,
  AdminMemberPage,
  AuditEvent,
  CreateMember,
  Member,
  Page,
  QueryOf,
  ReminderResult,
  RenewMemberships,
} from '@/types/api';

import { sendRequest } from './client';

export function listAdminMembers(params: QueryOf<'listAdminMembers'>): Promise<AdminMemberPage> {
  return sendRequest({ url: '/admin/members', params });
}

export function getAdminMember(id: string): Promise<AdminMemberDetail> {
  return sendRequest({ url: `/admin/members/${id}` });
}

export function listMemberHistory(id: string, cursor?: string): Promise<Page<AuditEvent>> {
  return sendRequest({ url: `/admin/members/${id}/history`, params: { cursor } });
}

export function createMember(member: CreateMember): Promise<Member> {
  return sendRequest({ method: 'post', url: '/members', data: member });
}

export function resendInvitation(id: string): Promise<void> {
  return sendRequest({ method: 'post', url: `/admin/members/${id}/invitation` });
}

export function revokeAccess(id: string): Promise<void> {
  return sendRequest({ method: 'post', url: `/admin/members/${id}/revoke` });
}

export function restoreAccess(id: string): Promise<void> {
  return sendRequest({ method: 'post', url: `/admin/members/${id}/restore` });
}

export function renewMemberships(body: RenewMemberships): Promise<void> {
  return sendRequest({ method: 'post', url: '/admin/members/renewals', data: body });
}

export function sendUnsentInvitations(chapterId: string): Promise<void> {
  return sendRequest({ method: 'post', url: '/admin/members/invitations', data: { chapterId } });
}

export function sendRenewalReminders(memberIds: string[]): Promise<ReminderResult> {
  return sendRequest({ method: 'post', url: '/admin/members/reminders', data: { memberIds } });
}
