import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { MemberProfile } from '@/types/api';

type Reason = Exclude<MemberProfile['listing'], 'listed'>;

const MESSAGES: Record<Reason, string> = {
  pendingApproval: 'Their profile will appear once a chapter leader approves their induction.',
  revoked: 'They’re no longer a member. What you logged together stays in your Activity.',
  deleted: 'They have left, and their details were deleted. What you logged together stays in your Activity.',
};

/** Takes the place of the profile of someone who is not in the directory. */
export function UnlistedProfile({ fullName, reason }: { fullName: string; reason: Reason }): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="person"
      tone="neutral"
      title={fullName}
      message={MESSAGES[reason]}
      action={{ label: 'Open the directory', onPress: () => openTab({ screen: 'Directory' }) }}
    />
  );
}
