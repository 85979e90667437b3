import type { ReactNode } from 'react';

import { InductionApproval } from '@/components/inductions/InductionApproval';
import { DetailsSection } from '@/components/memberAdmin/DetailsSection';
import { HistorySection } from '@/components/memberAdmin/HistorySection';
import { InviteCard } from '@/components/memberAdmin/InviteCard';
import { MemberFooter, RevokeButton } from '@/components/memberAdmin/MemberActions';
import { MembershipHero } from '@/components/memberAdmin/MembershipHero';
import { ReminderSection } from '@/components/memberAdmin/ReminderSection';
import { RoleSection } from '@/components/memberAdmin/RoleSection';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { HeroSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useAdminMember, type CachedAdminMember } from '@/hooks/useAdminMembers';
import { usePendingInductions } from '@/hooks/useInductions';
import { useLeaderGuard } from '@/hooks/useLeaderGuard';
import type { ScreenProps } from '@/types/navigation';
import { isAllowed } from '@/utils/adminMembers';

const skeleton = (
  <>
    <HeroSkeleton height={164} />
    <RowsSkeleton count={5} />
  </>
);

export function AdminMemberScreen({ route, navigation }: ScreenProps<'AdminMember'>): ReactNode {
  useLeaderGuard();
  const query = useAdminMember(route.params.memberId);
  const { data } = query;
  const adminChapter = useAdminChapter();
  const pendingInduction = usePendingInductions(data?.chapterId ?? adminChapter.id).find(
    ({ newMemberId }) => newMemberId === route.params.memberId,
  );

  function openEditor(member: CachedAdminMember): void {
    navigation.navigate('EditMember', { member, emailRestriction: member.emailRestriction ?? undefined });
  }

  const editButton = data && isAllowed(data, 'edit') && (
    <IconButton icon="create-outline" label="Edit details" onPress={() => openEditor(data)} />
  );

  return (
    <Screen header={<ScreenHeader title="Member" trailing={editButton} />}>
      <QueryContent query={query} skeleton={skeleton}>
        {(member) => (
          <>
            <MembershipHero member={member} />
            {member.restriction ? (
              <Banner tone="neutral" icon="lock-closed-outline" message={member.restriction} />
            ) : null}
            {pendingInduction && <InductionApproval induction={pendingInduction} />}
            {isAllowed(member, 'sendInvitation') && <InviteCard member={member} onEdit={() => openEditor(member)} />}
            {isAllowed(member, 'remind') && <ReminderSection member={member} />}
            <RoleSection member={member} />
            <DetailsSection member={member} />
            <HistorySection member={member} query={query} />
            {isAllowed(member, 'revoke') && !member.isPendingApproval && <RevokeButton member={member} />}
          </>
        )}
      </QueryContent>
      {data && <MemberFooter member={data} />}
    </Screen>
  );
}
