import type { MemberCategory, MemberRole, MemberStatus } from '@/types/api';
import type { Tone } from '@/types/ui';

export const ROLE_LABELS: Record<MemberRole, string> = {
  member: 'Member',
  president: 'President',
  vp: 'VP',
  treasury: 'Treasury',
  superAdmin: 'Super Admin',
};

export const CATEGORY_LABELS: Record<MemberCategory, string> = {
  retail: 'Retail',
  services: 'Services',
  tech: 'Tech',
  manufacturing: 'Manufacturing',
  other: 'Other',
};

export const MEMBER_STATUS_PILLS: Record<MemberStatus, { label: string; tone: Tone }> = {
  invited: { label: 'Invited', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
};
