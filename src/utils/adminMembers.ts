import { MEMBER_STATUS_PILLS, ROLE_LABELS } from '@/constants/members';
import type { AdminMember, MemberAction, MemberRole } from '@/types/api';
import type { Tone } from '@/types/ui';

import { formatDate, formatDayDistance, toDateString } from './dates';
import { formatCount } from './text';

export function isAllowed(member: AdminMember, action: MemberAction): boolean {
  return member.allowedActions.includes(action);
}

export function isOffice(role: MemberRole): boolean {
  return role !== 'member' && role !== 'superAdmin';
}

export function getStatusPill(member: AdminMember): { label: string; tone: Tone } {
  if (member.accessRevokedAt) return { label: 'Revoked', tone: 'neutral' };
  if (member.isPendingApproval) return { label: 'To approve', tone: 'violet' };
  if (member.isExpiring) return { label: formatDaysLeft(member.daysUntilExpiry), tone: 'warning' };
  if (member.status === 'invited' && !member.invitedAt) return { label: 'Added', tone: 'neutral' };
  return MEMBER_STATUS_PILLS[member.status];
}

function formatDaysLeft(daysUntilExpiry: number): string {
  return daysUntilExpiry === 0 ? 'Last day' : `${formatCount(daysUntilExpiry, 'day')} left`;
}

/** "Invited 2 days ago", or that no invitation has been emailed. */
export function formatInvitation({ invitedAt }: AdminMember, today: string): string {
  return invitedAt
    ? `Invited ${formatDayDistance(toDateString(new Date(invitedAt)), today)}`
    : 'No invitation sent yet';
}

/** The line under a member's name in a list, such as "VP · until 30 Sep 2027". */
export function formatMembership(member: AdminMember, today: string): string {
  if (member.accessRevokedAt) return `Access revoked ${formatDate(member.accessRevokedAt)}`;
  if (member.isPendingApproval) return 'New induction';
  if (member.status === 'invited' && member.role === 'member') return formatInvitation(member, today);

  const prefix = member.status === 'expired' ? 'Expired' : 'Until';
  const date = formatDate(member.membershipExpiry);
  return member.role === 'member'
    ? `${prefix} ${date}`
    : `${ROLE_LABELS[member.role]} · ${prefix.toLowerCase()} ${date}`;
}
