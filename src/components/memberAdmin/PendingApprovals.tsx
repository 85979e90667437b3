import type { ReactNode } from 'react';

import { InductionApproval } from '@/components/inductions/InductionApproval';
import { useAdminMembers } from '@/hooks/useAdminMembers';

export function PendingApprovals({ chapterId }: { chapterId: string }): ReactNode {
  const { data: members } = useAdminMembers({ chapterId, filter: 'pendingApproval' });
  return members?.map(({ id }) => <InductionApproval key={id} memberId={id} />);
}
