import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAsyncAction, useConfirmedAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useApproveInduction, useRejectInduction } from '@/hooks/useInductions';
import type { Induction } from '@/types/api';

/** A leader's Reject and Approve buttons for an induction that awaits approval. */
export function InductionDecisionButtons({ induction }: { induction: Induction }): ReactNode {
  const runIfActive = useRunIfActive('admin');
  const { mutateAsync: approveInduction } = useApproveInduction(induction.id);
  const { mutateAsync: rejectInduction } = useRejectInduction(induction.id);
  const approval = useAsyncAction(() => approveInduction());
  const rejection = useConfirmedAction(
    {
      title: 'Reject this induction?',
      message: `${induction.newMember.fullName} won’t be invited, and ${induction.inductedBy.fullName} will lose the points it earned.`,
      confirmLabel: 'Reject',
      isDestructive: true,
    },
    () => rejectInduction(),
  );

  return (
    <Row>
      <Button
        label="Reject"
        icon="close"
        variant="danger"
        fill
        isLoading={rejection.isRunning}
        isDisabled={approval.isRunning}
        onPress={() => runIfActive(rejection.run)}
      />
      <Button
        label="Approve"
        icon="checkmark"
        fill
        isLoading={approval.isRunning}
        isDisabled={rejection.isRunning}
        onPress={() => runIfActive(approval.run)}
      />
    </Row>
  );
}
