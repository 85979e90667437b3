import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { listAdminMembers } from '@/services/api/memberAdmin';
import { playSelectionHaptic } from '@/services/feedback';
import type { AdminMember } from '@/types/api';

import type { AdminMemberQuery } from './useAdminMembers';
import { useAsyncAction } from './useAsyncAction';

export interface MemberSelection {
  isActive: boolean;
  members: AdminMember[];
  /** Enters selection mode with no one selected. */
  reset(): void;
  toggleMember(member: AdminMember): void;
  /** Selects every match of the query, on pages that have not loaded too. */
  selectAll(): void;
  exit(): void;
}

/** The selection mode of the Members list. It lasts across searches and filters, and going back ends it. */
export function useMemberSelection(query: AdminMemberQuery): MemberSelection {
  const [members, setMembers] = useState<AdminMember[]>();
  const isActive = members !== undefined;
  const exit = (): void => setMembers(undefined);
  usePreventRemove(isActive, exit);

  const { run: selectAll } = useAsyncAction(async () => {
    const matches = await fetchAllMembers(query);
    setMembers((previous) => previous && matches);
  });

  function toggleMember(member: AdminMember): void {
    playSelectionHaptic();
    setMembers((previous = []) => {
      const others = previous.filter(({ id }) => id !== member.id);
      return others.length < previous.length ? others : [...previous, member];
    });
  }

  return { isActive, members: members ?? [], reset: () => setMembers([]), toggleMember, selectAll, exit };
}

async function fetchAllMembers(query: AdminMemberQuery, cursor?: string): Promise<AdminMember[]> {
  const { items, nextCursor } = await listAdminMembers({ ...query, cursor });
  return nextCursor ? [...items, ...(await fetchAllMembers(query, nextCursor))] : items;
}
