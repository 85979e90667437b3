import type { MemberFilter } from '@/types/api';
import type { IconName } from '@/types/ui';

/** Invites that await approval or their email are listed under `invited`. */
export type ListFilter = Exclude<MemberFilter, 'pendingApproval' | 'notEmailed'>;

export const MEMBER_FILTERS: Record<
  ListFilter,
  { label: string; empty: { icon: IconName; title: string; message: string } }
> = {
  all: {
    label: 'All',
    empty: {
      icon: 'people',
      title: 'No members yet',
      message: 'Import your roster from a spreadsheet, or invite members one by one.',
    },
  },
  active: {
    label: 'Active',
    empty: { icon: 'people', title: 'No active members', message: 'A member becomes active when they first sign in.' },
  },
  expiring: {
    label: 'Expiring',
    empty: { icon: 'hourglass', title: 'No renewals coming up', message: 'No membership ends in the next 30 days.' },
  },
  expired: {
    label: 'Expired',
    empty: {
      icon: 'checkmark-done',
      title: 'No expired memberships',
      message: 'Everyone in the chapter is up to date.',
    },
  },
  invited: {
    label: 'Invited',
    empty: {
      icon: 'mail',
      title: 'No open invites',
      message: 'People you invite are listed here until they first sign in.',
    },
  },
  revoked: {
    label: 'Revoked',
    empty: {
      icon: 'ban',
      title: 'No revoked members',
      message: 'When someone leaves, revoke their access from their page. You can restore it here.',
    },
  },
};
