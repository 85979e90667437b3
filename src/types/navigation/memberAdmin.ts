import type { ListFilter } from '@/constants/memberFilters';
import type { AdminMember } from '@/types/api';

export type MemberAdminParamList = {
  AdminMembers: { filter?: ListFilter } | undefined;
  AdminMember: { memberId: string };
  /** With `filterAfterSave`, a save returns to that list of `AdminMembers`. */
  InviteMember: { filterAfterSave: ListFilter } | undefined;
  EditMember: { member: AdminMember; emailRestriction?: string };
  RenewMemberships: { members: AdminMember[]; callbackId?: string };
  TransferRole: { holder: AdminMember };
  MemberHistory: { memberId: string };
  RosterImport: undefined;
};
