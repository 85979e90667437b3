import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ESSENTIAL } from '@/config/queryPersister';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useMemberContext } from '@/context/MemberContext';
import { getCurrentMember } from '@/services/api/members';
import { showWarning } from '@/services/feedback';
import type { CurrentMember } from '@/types/api';

export const currentMemberKey = ['currentMember'] as const;

export function useCurrentMemberQuery(): UseQueryResult<CurrentMember> {
  return useQuery({ queryKey: currentMemberKey, queryFn: getCurrentMember, meta: ESSENTIAL });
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

/** True until the member has saved a profile that names a business or a speciality. */
export function useNeedsBusinessDetails(): boolean {
  const { isProfileComplete, businessName, speciality } = useCurrentMember();
  return !isProfileComplete || (businessName === '' && speciality === '');
}

type WriteScope = 'member' | 'admin';

/** Whether expiry blocks the writes in `scope`. A Super Admin's admin rights do not expire. */
export function useIsWriteBlocked(scope: WriteScope): boolean {
  const { role } = useCurrentMember();
  return useIsMembershipExpired() && !(scope === 'admin' && role === 'superAdmin');
}

/** Returns a function that runs an action which leads to a write, or shows the expiry message instead. */
export function useRunIfActive(scope: WriteScope = 'member'): (action: () => unknown) => void {
  const isBlocked = useIsWriteBlocked(scope);
  return (action) => {
    if (isBlocked) showWarning(MEMBERSHIP_EXPIRED_MESSAGE);
    else action();
  };
}
