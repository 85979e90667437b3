import { useState, type ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { InductionApproval } from '@/components/inductions/InductionApproval';
import { AdminMemberRow } from '@/components/memberAdmin/AdminMemberRow';
import { MemberFilterChips } from '@/components/memberAdmin/MemberFilterChips';
import { MembersHeader } from '@/components/memberAdmin/MembersHeader';
import { SelectionFooter } from '@/components/memberAdmin/SelectionFooter';
import { UnsentInvitations } from '@/components/memberAdmin/UnsentInvitations';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { MEMBER_FILTERS, type ListFilter } from '@/constants/memberFilters';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useAdminMembers } from '@/hooks/useAdminMembers';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { usePendingInductions } from '@/hooks/useInductions';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useLeaderGuard } from '@/hooks/useLeaderGuard';
import { useMemberSelection } from '@/hooks/useMemberSelection';
import type { AdminMember } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function AdminMembersScreen({ route, navigation }: ScreenProps<'AdminMembers'>): ReactNode {
  useLeaderGuard();
  const { id: chapterId } = useAdminChapter();
  const runIfActive = useRunIfActive('admin');
  const isNarrow = useIsNarrowScreen();
  const filter = route.params?.filter ?? 'all';
  const setFilter = (newFilter: ListFilter): void => navigation.setParams({ filter: newFilter });
  const [search, setSearch] = useState('');
  const query = useAdminMembers({ chapterId, filter, search });
  const pendingInductions = usePendingInductions(chapterId);
  const selection = useMemberSelection({ chapterId, filter, search });

  const counts = query.firstPage?.counts;
  const isSearching = search.trim() !== '';
  const showsTasks = !isSearching && !selection.isActive && (filter === 'all' || filter === 'invited');
  const hasApprovals = showsTasks && filter === 'invited' && pendingInductions.length > 0;
  const notEmailedCount = showsTasks ? (counts?.notEmailed ?? 0) : 0;
  const tasks = (hasApprovals || notEmailedCount > 0) && (
    <>
      {hasApprovals &&
        pendingInductions.map((induction) => <InductionApproval key={induction.id} induction={induction} />)}
      {notEmailedCount > 0 && <UnsentInvitations chapterId={chapterId} memberCount={notEmailedCount} />}
    </>
  );

  const noMatches: EmptyStateProps = {
    icon: 'search',
    title: 'No one matches',
    message: 'Search by name, business, speciality, email or phone.',
    action:
      filter === 'all'
        ? { label: 'Show everyone', onPress: () => setSearch('') }
        : { label: 'Search all members', onPress: () => setFilter('all') },
  };

  function openInviteForm(): void {
    navigation.navigate('InviteMember', { filterAfterSave: filter === 'all' ? 'all' : 'invited' });
  }

  function pressMember(member: AdminMember): void {
    if (selection.isActive) selection.toggleMember(member);
    else navigation.navigate('AdminMember', { memberId: member.id });
  }

  return (
    <Screen
      header={
        <MembersHeader selection={selection} matchCount={counts?.[filter]} onShowRevoked={() => setFilter('revoked')} />
      }
      controls={
        <>
          <AdminExpiryBanner />
          <SearchField placeholder="Search members" value={search} onChange={setSearch} />
          <MemberFilterChips value={filter} counts={counts} onChange={setFilter} />
        </>
      }
    >
      <QueryList
        key={filter}
        isGrouped
        query={query}
        header={tasks}
        getKey={({ id }) => id}
        renderItem={(member) => (
          <AdminMemberRow
            member={member}
            isSelected={selection.isActive ? selection.members.some(({ id }) => id === member.id) : undefined}
            onPress={() => pressMember(member)}
            onLongPress={() => runIfActive(() => selection.toggleMember(member))}
          />
        )}
        empty={isSearching ? noMatches : MEMBER_FILTERS[filter].empty}
      />
      {selection.isActive ? (
        <SelectionFooter selection={selection} />
      ) : (
        <ScreenFooter>
          <Row align="stretch">
            <Button
              fill
              variant="secondary"
              icon="document-attach-outline"
              label={isNarrow ? 'Import' : 'Import roster'}
              accessibilityLabel="Import roster"
              onPress={() => runIfActive(() => navigation.navigate('RosterImport'))}
            />
            <Button fill icon="person-add" label="Invite" onPress={() => runIfActive(openInviteForm)} />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}
