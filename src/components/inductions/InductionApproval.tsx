import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Induction } from '@/types/api';
import { formatDate } from '@/utils/dates';

import { InductionDecisionButtons } from './InductionDecisionButtons';

/** Says who inducted a member whose invite awaits approval, and lets a leader decide. */
export function InductionApproval({ induction }: { induction: Induction }): ReactNode {
  const { inductedBy, newMember, email, date } = induction;
  return (
    <Card>
      <SectionLabel>Induction to approve</SectionLabel>
      <AppText color="textSecondary">
        {`${inductedBy.fullName} inducted ${newMember.fullName} on ${formatDate(date)}. Approving sends the invitation to ${email}.`}
      </AppText>
      <InductionDecisionButtons induction={induction} />
    </Card>
  );
}
