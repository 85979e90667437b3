export type MemberAdminParamList = {
  AdminMembers: { filter?: 'all' | 'active' | 'expiring' | 'expired' | 'invited' } | undefined;
  AdminMember: { memberId: string };
  InviteMember: undefined;
};
