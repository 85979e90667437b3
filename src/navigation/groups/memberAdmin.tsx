import { FORM_OPTIONS, SHEET_OPTIONS, Stack } from '@/navigation/navigators';
import { AdminMemberScreen } from '@/screens/memberAdmin/AdminMemberScreen';
import { AdminMembersScreen } from '@/screens/memberAdmin/AdminMembersScreen';
import { EditMemberScreen } from '@/screens/memberAdmin/EditMemberScreen';
import { InviteMemberScreen } from '@/screens/memberAdmin/InviteMemberScreen';
import { MemberHistoryScreen } from '@/screens/memberAdmin/MemberHistoryScreen';
import { RenewMembershipsScreen } from '@/screens/memberAdmin/RenewMembershipsScreen';
import { TransferRoleScreen } from '@/screens/memberAdmin/TransferRoleScreen';
import { RosterImportScreen } from '@/screens/roster/RosterImportScreen';

export const memberAdminScreens = (
  <>
    <Stack.Screen name="AdminMembers" component={AdminMembersScreen} />
    <Stack.Screen name="AdminMember" component={AdminMemberScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditMember" component={EditMemberScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="RenewMemberships" component={RenewMembershipsScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="TransferRole" component={TransferRoleScreen} />
    <Stack.Screen name="MemberHistory" component={MemberHistoryScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
  </>
);
