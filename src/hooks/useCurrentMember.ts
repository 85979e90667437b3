import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useMemberContext } from '@/context/MemberContext';
import { getCurrentMember } from '@/services/api/members';
import { showWarning } from '@/services/feedback';
import type { CurrentMember } from '@/types/api';

export const currentMemberKey = ['currentMember'] as const;

export function useCurrentMemberQuery(): UseQueryResult<CurrentMember> {
  return useQuery({ queryKey: currentMemberKey, queryFn: getCurrentMember, meta: PERSISTED });
}

export function useCurrentMember(): CurrentMember {
  return useMemberContext().member;
}

/** Today's date in the time zone of the member's chapter. */
export function useToday(): string {
  return useMemberContext().today;
}

/** Computed from the date, so it also holds offline. */
export function useIsMembershipExpired(): boolean {
  const { member, today } = useMemberContext();
  return member.membershipExpiry < today;
}

/**
 * Returns a function that runs an action which leads to a write, such as opening a form, or shows the
 * expiry message instead. With `scope` "admin" a Super Admin passes, because their admin rights do not expire.
 */
export function useRunIfActive(scope: 'member' | 'admin' = 'member'): (action: () => unknown) => void {
  const { role } = useCurrentMember();
  const isBlocked = useIsMembershipExpired() && !(scope === 'admin' && role === 'superAdmin');
  return (action) => {
    if (isBlocked) showWarning(MEMBERSHIP_EXPIRED_MESSAGE);
    else action();
  };
}
