import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/Screen';
import { NEXT_REFERRAL_STEPS } from '@/constants/referrals';
import { useReferralStatusAction } from '@/hooks/useReferrals';
import type { Referral } from '@/types/api';
import { isReferralOpen } from '@/utils/referrals';

/** The receiver's next steps. */
export function ReferralStatusFooter({ referral }: { referral: Referral }): ReactNode {
  const statusAction = useReferralStatusAction(referral);
  const nextStep = NEXT_REFERRAL_STEPS[referral.status];
  if (!isReferralOpen(referral)) return null;
  return (
    <ScreenFooter>
      {nextStep && <Button label={nextStep.label} onPress={() => statusAction.run(nextStep.status)} />}
      <Row>
        <Button label="Won" variant="secondary" fill onPress={() => statusAction.run('closedWon')} />
        <Button label="Mark as lost" variant="secondary" fill onPress={() => statusAction.run('closedLost')} />
      </Row>
    </ScreenFooter>
  );
}
