import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useMemberInduction } from '@/hooks/useInductions';
import { formatDate } from '@/utils/dates';

import { InductionDecisionButtons } from './InductionDecisionButtons';

/** Says who inducted a member whose invite awaits approval, and lets a leader decide. */
export function InductionApproval({ memberId }: { memberId: string }): ReactNode {
  const query = useMemberInduction(memberId);
  if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />;

  const { inductedBy, newMember, email, date } = query.data;
  return (
    <Card>
      <SectionLabel>Induction to approve</SectionLabel>
      <AppText color="textSecondary">
        {`${inductedBy.fullName} inducted ${newMember.fullName} on ${formatDate(date)}. Approving sends the invitation to ${email}.`}
      </AppText>
      <InductionDecisionButtons induction={query.data} />
    </Card>
  );
}
